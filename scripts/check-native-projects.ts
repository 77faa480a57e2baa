// Generates the iOS and Android projects in a temporary folder, offline, and checks what they declare.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
	copyFileSync,
	mkdtempSync,
	readdirSync,
	readFileSync,
	rmSync,
	symlinkSync,
	writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { DomUtils, parseDocument } from 'htmlparser2';

import { BACKUP_FOLDER } from '@/src/db/kept-backups';
import { LANGUAGE_TAGS } from '@/src/i18n/languages';
import { APP_PATHS } from '@/src/protocol/links';
import palette from '@/src/theme/palette.json';

const HOST = 'kelumo.example';
const ANDROID_PERMISSIONS = [
	'ACCESS_NETWORK_STATE',
	'CAMERA',
	'INTERNET',
	'POST_NOTIFICATIONS',
	// Reminders are scheduled again after a restart.
	'RECEIVE_BOOT_COMPLETED',
	'VIBRATE',
];
const IOS_PERMISSIONS = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];

const project = mkdtempSync(path.join(tmpdir(), 'kelumo-native-'));
const android = path.join(project, 'android/app/src/main');
const ios = path.join(project, 'ios/Kelumo');

type Element = ReturnType<typeof DomUtils.getElementsByTagName>[number];

const read = (...file: string[]): string => readFileSync(path.join(...file), 'utf8');
const tags = (name: string, within: string | Element): Element[] =>
	DomUtils.getElementsByTagName(
		name,
		typeof within === 'string' ? parseDocument(within, { xmlMode: true }) : within
	);
const nameOf = ({ attribs }: Element): string => attribs['android:name'] ?? '';

/** Each key of a property list, with the strings in its value. */
function plist(file: string): Record<string, string[]> {
	const entries = tags('key', read(ios, file)).map((key) => [
		DomUtils.textContent(key),
		tags('string', DomUtils.nextElementSibling(key) ?? key).map(DomUtils.textContent),
	]);
	return Object.fromEntries(entries) as Record<string, string[]>;
}

function expo(tool: 'cli' | 'autolinking', ...input: string[]): string {
	return execFileSync(process.execPath, [require.resolve(`expo/bin/${tool}`), ...input], {
		encoding: 'utf8',
		env: {
			...process.env,
			CI: '1',
			EXPO_OFFLINE: '1',
			EXPO_NO_TELEMETRY: '1',
			EXPO_PUBLIC_SERVER_URL: `https://${HOST}`,
		},
	});
}

/** Prebuild edits `package.json`, so it gets a project of its own. */
function generate(): void {
	copyFileSync('package.json', path.join(project, 'package.json'));
	symlinkSync(path.resolve('node_modules'), path.join(project, 'node_modules'), 'junction');
	const config = JSON.stringify(path.resolve('app.config.js'));
	writeFileSync(path.join(project, 'app.config.js'), `module.exports = require(${config});`);
	expo('cli', 'prebuild', project, '--no-install');
}

/** Those of the linked npm packages. What Gradle fetches from Maven can't be seen from here. */
function libraryManifests(): string[] {
	type Linked = { sourceDir: string };
	const linked = (command: string): unknown =>
		JSON.parse(expo('autolinking', command, '--platform', 'android', '--json'));
	const { modules } = linked('resolve') as { modules: { projects: Linked[] }[] };
	const { dependencies } = linked('react-native-config') as {
		dependencies: Record<string, { platforms: { android?: Linked } }>;
	};
	return [
		...modules.flatMap(({ projects }) => projects),
		...Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []),
	].flatMap(({ sourceDir }) =>
		readdirSync(sourceDir, { recursive: true, encoding: 'utf8' })
			.filter((file) => /^src.(main|release).AndroidManifest\w*\.xml$/.test(file))
			.map((file) => read(sourceDir, file))
	);
}

function assertHas(folder: string, files: string[]): void {
	const present = readdirSync(folder, { recursive: true, encoding: 'utf8' });
	assert.deepEqual(
		files.filter((file) => !present.some((name) => name.startsWith(path.normalize(file)))),
		[]
	);
}

const CHECKS: Record<string, () => void> = {
	'Android asks only for the permissions that Kelumo uses'() {
		const declared = [read(android, 'AndroidManifest.xml'), ...libraryManifests()].flatMap(
			(manifest) => tags('uses-permission', manifest)
		);
		const removed = declared
			.filter(({ attribs }) => attribs['tools:node'] === 'remove')
			.map(nameOf);
		assert.deepEqual(
			new Set(declared.map(nameOf).filter((name) => !removed.includes(name))),
			new Set(ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`))
		);
	},

	'Android backs up the automatic backups and nothing else'() {
		const settings =
			tags('application', read(android, 'AndroidManifest.xml'))[0]?.attribs ?? {};
		assert.equal(settings['android:allowBackup'], 'true');
		for (const [section, attribute] of Object.entries({
			'full-backup-content': 'android:fullBackupContent',
			'cloud-backup': 'android:dataExtractionRules',
			'device-transfer': 'android:dataExtractionRules',
		})) {
			const rules = tags(
				section,
				read(android, 'res', `${settings[attribute]?.slice(1)}.xml`)
			);
			assert.deepEqual(
				rules
					.flatMap((each) => tags('include', each))
					.map(({ attribs }) => ({ ...attribs })),
				[{ domain: 'file', path: `${BACKUP_FOLDER}/` }]
			);
		}
	},

	'Android opens the links that the server makes'() {
		const links = tags('intent-filter', read(android, 'AndroidManifest.xml'))
			.filter(({ attribs }) => attribs['android:autoVerify'] === 'true')
			.flatMap((filter) => tags('data', filter))
			.map(({ attribs: data }) => {
				const paths = data['android:path'] ?? `${data['android:pathPrefix']}*`;
				return `${data['android:scheme']}://${data['android:host']}${paths}`;
			});
		const paths = [APP_PATHS.join, `${APP_PATHS.relative}/*`, `${APP_PATHS.parent}/*`];
		assert.deepEqual(
			links,
			paths.map((each) => `https://${HOST}${each}`)
		);
	},

	'Android has its icons and both splash screens'() {
		assertHas(path.join(android, 'res'), [
			'mipmap-xxxhdpi/ic_launcher_foreground',
			'mipmap-xxxhdpi/ic_launcher_monochrome',
			'drawable-xxxhdpi/notification_icon',
			'drawable-xxxhdpi/splashscreen_logo',
			'drawable-night-xxxhdpi/splashscreen_logo',
		]);
		assert.match(read(android, 'res/values/colors.xml'), new RegExp(palette.light.canvas));
		assert.match(read(android, 'res/values-night/colors.xml'), new RegExp(palette.dark.canvas));
	},

	'iOS asks only for the permissions that Kelumo uses, in Kelumo’s words'() {
		const info = plist('Info.plist');
		const asked = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
		assert.deepEqual(asked.sort(), IOS_PERMISSIONS);
		for (const key of asked) assert.match(String(info[key]), /^Kelumo /);
		// Both are for the daily task.
		assert.deepEqual(info.UIBackgroundModes, ['fetch', 'processing']);
	},

	'Both systems know every language, and iOS has its prompts in each'() {
		const languages = new Set(LANGUAGE_TAGS);
		const offered = tags('locale', read(android, 'res/xml/locales_config.xml')).map(nameOf);
		assert.deepEqual(new Set(offered), languages);
		assert.deepEqual(new Set(plist('Info.plist').CFBundleLocalizations), languages);
		for (const language of languages) {
			const prompts = read(ios, `Supporting/${language}.lproj/InfoPlist.strings`);
			// Expo escapes nothing here, so a straight quote in a prompt would break the build.
			const keys = prompts
				.split('\n')
				.map((line) => /^"?(\w+)"? = "[^"]+";$/.exec(line)?.[1]);
			assert.deepEqual(keys, IOS_PERMISSIONS);
		}
	},

	'iOS has app links and Sign in with Apple, and no push'() {
		assert.deepEqual(plist('Kelumo.entitlements'), {
			'com.apple.developer.applesignin': ['Default'],
			'com.apple.developer.associated-domains': [`applinks:${HOST}`],
		});
	},

	'iOS has its icon and both splash screens'() {
		assertHas(ios, [
			'Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024',
			'Images.xcassets/SplashScreenLogo.imageset/image@3x',
			'Images.xcassets/SplashScreenLogo.imageset/dark_image@3x',
			'SplashScreen.storyboard',
		]);
	},
};

try {
	generate();
	for (const [name, check] of Object.entries(CHECKS)) {
		try {
			check();
			console.log(`✓ ${name}`);
		} catch (error) {
			console.error(`✗ ${name}\n${String(error)}`);
			process.exitCode = 1;
		}
	}
} finally {
	rmSync(project, { recursive: true });
}
