import { createPrivateKey, type KeyObject } from 'node:crypto';

import * as z from 'zod';

const list = z
	.string()
	.transform((text) => text.split(',').map((item) => item.trim()))
	.pipe(z.tuple([z.string().min(1)], z.string().min(1, 'has an empty item')));

function address(protocol: RegExp, example: string): z.ZodURL {
	return z.url({ protocol, abort: true, error: `must be an address like ${example}` });
}

function wholeNumber(most: number): z.ZodType<number> {
	const error = `must be a whole number from 0 to ${most}`;
	return z.coerce.number({ error }).int({ error }).min(0, { error }).max(most, { error });
}

const appleId = z.string().regex(/^[A-Z\d]{10}$/, 'must be ten capitals and digits');

function signingKeyIn(pem: string): KeyObject | undefined {
	try {
		const key = createPrivateKey(pem);
		return key.asymmetricKeyDetails?.namedCurve === 'prime256v1' ? key : undefined;
	} catch {
		return undefined;
	}
}

const APPLE_NEEDS = [
	'APPLE_TEAM_ID',
	'APPLE_KEY_ID',
	'APPLE_PRIVATE_KEY',
	'APPLE_STORAGE_KEY',
] as const;

const settingsSchema = z
	.object({
		PORT: wholeNumber(65_535).default(8080),
		HOST: z.string().optional(),
		DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://user:password@host/kelumo'),
		PUBLIC_URL: address(/^https?$/, 'https://kelumo.example')
			.refine((url) => new URL(url).pathname === '/', 'must have no path')
			.transform((url) => new URL(url).origin),
		TRUSTED_PROXIES: wholeNumber(10).optional(),
		SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example'),
		MAIL_FROM: z.email('must be an e-mail address').optional(),
		APPLE_CLIENT_IDS: list.optional(),
		APPLE_TEAM_ID: appleId.optional(),
		APPLE_KEY_ID: appleId.optional(),
		APPLE_PRIVATE_KEY: z
			.string()
			.refine(signingKeyIn, 'must be the text of the .p8 file from Apple')
			.transform(signingKeyIn)
			.optional(),
		APPLE_STORAGE_KEY: z
			.string()
			.regex(
				/^[\da-f]{64}$/i,
				'must be 64 hexadecimal digits, as from `openssl rand -hex 32`'
			)
			.transform((hex) => Buffer.from(hex, 'hex'))
			.optional(),
		GOOGLE_CLIENT_IDS: list.optional(),
		APPLE_APP_ID: z
			.string()
			.regex(/^[A-Z\d]{10}\.\S+$/, 'must be the team id and the bundle id, joined by a dot')
			.optional(),
		ANDROID_PACKAGE: z.string().optional(),
		ANDROID_CERT_FINGERPRINTS: list.optional(),
		LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
	})
	.refine((settings) => settings.APPLE_CLIENT_IDS ?? settings.GOOGLE_CLIENT_IDS, {
		path: ['APPLE_CLIENT_IDS'],
		error: 'or GOOGLE_CLIENT_IDS must be set, or no parent can sign in',
		when: () => true,
	})
	.refine((settings) => !settings.ANDROID_PACKAGE === !settings.ANDROID_CERT_FINGERPRINTS, {
		path: ['ANDROID_PACKAGE'],
		error: 'and ANDROID_CERT_FINGERPRINTS must be set together',
	})
	.superRefine((settings, check) => {
		for (const name of APPLE_NEEDS) {
			if (!settings.APPLE_CLIENT_IDS || settings[name]) continue;
			const message = 'must be set with APPLE_CLIENT_IDS, to revoke deleted accounts';
			check.addIssue({ code: 'custom', path: [name], message });
		}
	})
	.transform(
		({
			APPLE_CLIENT_IDS: clientIds,
			APPLE_TEAM_ID: teamId,
			APPLE_KEY_ID: keyId,
			APPLE_PRIVATE_KEY: privateKey,
			APPLE_STORAGE_KEY: storageKey,
			...settings
		}) => ({
			...settings,
			apple:
				clientIds && teamId && keyId && privateKey && storageKey
					? { clientIds, teamId, keyId, privateKey, storageKey }
					: undefined,
			// The server speaks plain HTTP, so an https address means that a proxy stands in front.
			TRUSTED_PROXIES:
				settings.TRUSTED_PROXIES ?? (settings.PUBLIC_URL.startsWith('https') ? 1 : 0),
			MAIL_FROM: settings.MAIL_FROM ?? `no-reply@${new URL(settings.PUBLIC_URL).hostname}`,
		})
	);

export type Settings = z.infer<typeof settingsSchema>;

/** Throws an error that names every setting that is wrong, and quotes none. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
	const given = Object.entries(environment).filter(([, value]) => value?.trim());
	const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
	if (data) return data;
	const problems = error.issues.map(({ path, message }) => `  ${String(path[0])} ${message}`);
	throw new Error(['Some settings are missing or wrong:', ...problems].join('\n'));
}
