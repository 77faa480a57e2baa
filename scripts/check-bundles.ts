// Exports the production app for every platform, and fails if a stand-in or a test got into it,
// or a heavy library into what a browser loads first.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT = 'dist/bundles';
const NEVER_SHIPPED = ['dev', 'test', 'e2e', 'bench', 'server'];
const OWN_SERVICES = { ios: 'phone', android: 'phone', web: 'browser' };
const NEVER_FIRST =
	/\/(zod|chardet|react-native-(reanimated|gesture-handler)|@shopify\/flash-list)\//;

function sourcesOf(platform: string, counts: (script: string) => boolean = () => true): string[] {
	const folder = path.join(OUTPUT, '_expo/static/js', platform);
	return readdirSync(folder)
		.filter((name) => name.endsWith('.map') && counts(path.basename(name, '.map')))
		.flatMap(
			(name) =>
				(JSON.parse(readFileSync(path.join(folder, name), 'utf8')) as { sources: string[] })
					.sources
		);
}

const expo = [
	require.resolve('expo/bin/cli'),
	'export',
	'--source-maps',
	'--no-bytecode',
	'--output-dir',
	OUTPUT,
];
execFileSync(process.execPath, expo, { stdio: 'inherit' });

for (const [platform, own] of Object.entries(OWN_SERVICES)) {
	const sources = sourcesOf(platform);
	const unwanted = [...NEVER_SHIPPED, `platform/${own === 'phone' ? 'browser' : 'phone'}`];
	const strays = sources.filter((source) =>
		unwanted.some((folder) => source.startsWith(`/${folder}/`))
	);
	if (!sources.includes(`/platform/${own}/services.ts`))
		throw new Error(`The ${platform} bundle lacks its own services`);
	if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(', ')}`);
	console.log(`${platform}: ${sources.length} modules, none of them a stand-in or a test`);
}

const page = readFileSync(path.join(OUTPUT, 'index.html'), 'utf8');
const first = sourcesOf('web', (script) => page.includes(script));
const heavy = first.find((source) => NEVER_FIRST.test(source));
if (heavy) throw new Error(`A browser loads ${heavy} before its first screen`);
console.log(`web: ${first.length} modules come before the first screen`);
