import { expect, it } from 'vitest';

import { readSettings } from '../settings';

const GOOD = {
	DATABASE_URL: 'postgres://kelumo:hunter2@db.example/kelumo',
	PUBLIC_URL: 'https://kelumo.example/',
	SMTP_URL: 'smtps://mail.example',
	GOOGLE_CLIENT_IDS: 'web-id, ios-id',
};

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
	[{ ANDROID_PACKAGE: 'app.kelumo' }, 'ANDROID_CERT_FINGERPRINTS must be set together'],
])('names what is wrong with %j, and quotes no password', (wrong, message) => {
	expect(() => readSettings({ ...GOOD, ...wrong })).toThrow(message);
	expect(() => readSettings({ ...GOOD, ...wrong })).not.toThrow('hunter2');
});
