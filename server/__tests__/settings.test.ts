import { generateKeyPairSync } from 'node:crypto';

import { expect, it } from 'vitest';

import { readSettings } from '../settings';

const GOOD = {
	DATABASE_URL: 'postgres://kelumo:hunter2@db.example/kelumo',
	PUBLIC_URL: 'https://kelumo.example/',
	SMTP_URL: 'smtps://mail.example',
	GOOGLE_CLIENT_IDS: 'web-id, ios-id',
};

const keyOn = (namedCurve: string) =>
	generateKeyPairSync('ec', { namedCurve })
		.privateKey.export({ type: 'pkcs8', format: 'pem' })
		.toString();

const APPLE = {
	APPLE_CLIENT_IDS: 'app.kelumo.web,app.kelumo',
	APPLE_TEAM_ID: 'TEAM123456',
	APPLE_KEY_ID: 'KEY1234567',
	APPLE_PRIVATE_KEY: keyOn('P-256'),
	APPLE_STORAGE_KEY: 'ab'.repeat(32),
};

it('reads Apple’s keys at start, not at the first deletion', () => {
	const { apple } = readSettings({ ...GOOD, ...APPLE });
	expect([apple?.privateKey.type, apple?.storageKey.length]).toEqual(['private', 32]);
	expect(() => readSettings({ ...GOOD, ...APPLE, APPLE_PRIVATE_KEY: keyOn('P-384') })).toThrow(
		'APPLE_PRIVATE_KEY must be'
	);
});

it('expects a proxy in front of an https address, and none in front of an http one', () => {
	expect(readSettings({ ...GOOD, PORT: '' })).toMatchObject({
		PORT: 8080,
		PUBLIC_URL: 'https://kelumo.example',
		TRUSTED_PROXIES: 1,
		MAIL_FROM: 'no-reply@kelumo.example',
		GOOGLE_CLIENT_IDS: ['web-id', 'ios-id'],
	});
	expect(readSettings({ ...GOOD, PUBLIC_URL: 'http://localhost:8080' }).TRUSTED_PROXIES).toBe(0);
});

it('takes the address of a database on a socket', () => {
	const DATABASE_URL = 'postgres:///kelumo?host=/var/run/postgresql';
	expect(readSettings({ ...GOOD, DATABASE_URL })).toMatchObject({ DATABASE_URL });
});

it.each([
	[{ DATABASE_URL: undefined }, 'DATABASE_URL must be an address like postgres://'],
	[{ DATABASE_URL: 'mysql://kelumo:hunter2@db.example' }, 'DATABASE_URL must be'],
	[{ PUBLIC_URL: 'kelumo.example' }, 'PUBLIC_URL must be an address like https://'],
	[{ PUBLIC_URL: 'https://example.com/kelumo' }, 'PUBLIC_URL must have no path'],
	[{ PORT: 'eighty' }, 'PORT must be a whole number'],
	[{ GOOGLE_CLIENT_IDS: '' }, 'APPLE_CLIENT_IDS or GOOGLE_CLIENT_IDS must be set'],
	[{ APPLE_CLIENT_IDS: 'app.kelumo' }, 'APPLE_PRIVATE_KEY must be set with APPLE_CLIENT_IDS'],
	[{ APPLE_PRIVATE_KEY: 'hunter2' }, 'APPLE_PRIVATE_KEY must be the text of the .p8 file'],
	[{ APPLE_STORAGE_KEY: 'hunter2' }, 'APPLE_STORAGE_KEY must be 64 hexadecimal digits'],
	[{ ANDROID_PACKAGE: 'app.kelumo' }, 'ANDROID_CERT_FINGERPRINTS must be set together'],
])('names what is wrong with %j, and quotes no password', (wrong, message) => {
	expect(() => readSettings({ ...GOOD, ...wrong })).toThrow(message);
	expect(() => readSettings({ ...GOOD, ...wrong })).not.toThrow('hunter2');
});
