import { signInAsync } from 'expo-apple-authentication';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { GoogleOneTapSignIn } from 'react-native-nitro-google-signin';

import { signIn } from '../sign-in';

jest.mock('expo-apple-authentication', () => ({
	...jest.requireActual('expo-apple-authentication'),
	signInAsync: jest.fn(),
}));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('react-native-nitro-google-signin', () => ({
	GoogleOneTapSignIn: {
		configure: jest.fn(),
		checkPlayServices: jest.fn(),
		presentExplicitSignIn: jest.fn(),
		signOut: jest.fn(),
	},
}));

const apple = signInAsync as jest.Mock;
const browser = openAuthSessionAsync as jest.Mock;
const google = GoogleOneTapSignIn as Record<keyof typeof GoogleOneTapSignIn, jest.Mock>;

const CHALLENGE = { nonce: 'ab12', authorizeUrl: 'https://provider.example/authorize?nonce=ab12' };
const ask = (provider: 'apple' | 'google') => signIn.ask({ provider, proof: 'secret' }, CHALLENGE);

function browserReturns(fields: Record<string, string>) {
	const url = `kelumo://signed-in#${new URLSearchParams(fields).toString()}`;
	browser.mockResolvedValue({ type: 'success', url });
}

beforeEach(() => {
	for (const call of [apple, browser, ...Object.values(google)]) call.mockReset();
	google.signOut.mockResolvedValue(undefined);
	process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID = 'web.apps.googleusercontent.com';
	process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = 'ios.apps.googleusercontent.com';
});

if (Platform.OS === 'ios') {
	test('Apple’s sheet gets the nonce and never the proof, and its one-time name and code are kept', async () => {
		apple.mockResolvedValue({
			identityToken: 'a.b.c',
			authorizationCode: 'c0de',
			fullName: { givenName: 'Alex' },
		});

		expect(await ask('apple')).toEqual({ idToken: 'a.b.c', code: 'c0de', givenName: 'Alex' });
		expect(apple).toHaveBeenCalledWith({ nonce: 'ab12', requestedScopes: [0, 1] });
	});

	test('closing Apple’s sheet is not a failure, and a failure is not a closing', async () => {
		apple.mockRejectedValueOnce({ code: 'ERR_REQUEST_CANCELED' });
		apple.mockRejectedValueOnce({ code: 'ERR_REQUEST_FAILED' });

		expect(await ask('apple')).toBe('cancelled');
		await expect(ask('apple')).rejects.toEqual({ code: 'ERR_REQUEST_FAILED' });
	});
} else {
	test('Apple signs in through the browser, and a name with a space or an accent survives', async () => {
		const user = JSON.stringify({ name: { firstName: 'Anne Zoë', lastName: 'B' } });
		browserReturns({ id_token: 'a.b.c', code: 'c0de', user });

		expect(await ask('apple')).toEqual({
			idToken: 'a.b.c',
			code: 'c0de',
			givenName: 'Anne Zoë',
		});
		expect(browser).toHaveBeenCalledWith(CHALLENGE.authorizeUrl, 'kelumo://signed-in');
		expect(apple).not.toHaveBeenCalled();
	});

	test.each([
		[{ error: 'user_cancelled_authorize' }, 'cancelled'],
		[{ error: 'invalid_request' }, 'failed'],
		[{ id_token: 'a.b.c', user: '{' }, { idToken: 'a.b.c' }],
	])('the browser’s return %j reads as %j', async (fields, answer) => {
		browserReturns(fields);
		expect(await ask('apple')).toEqual(answer);
	});

	test('closing the browser is not a failure', async () => {
		browser.mockResolvedValue({ type: 'dismiss' });
		expect(await ask('apple')).toBe('cancelled');
	});
}

test('a second attempt with Google does not reuse the first one’s nonce', async () => {
	google.presentExplicitSignIn.mockResolvedValueOnce({ type: 'cancelled', data: null });
	google.presentExplicitSignIn.mockResolvedValueOnce({ type: 'success', data: { idToken: 'g' } });

	expect(await ask('google')).toBe('cancelled');
	const again = await signIn.ask(
		{ provider: 'google', proof: '' },
		{ ...CHALLENGE, nonce: 'cd34' }
	);

	expect(again).toEqual({ idToken: 'g' });
	expect(google.configure.mock.calls.map(([{ nonce }]) => nonce)).toEqual(['ab12', 'cd34']);
	expect(google.signOut).toHaveBeenCalledTimes(1);
	expect(browser).not.toHaveBeenCalled();
});

test('a phone without Play services can still sign in with Google, in the browser', async () => {
	google.checkPlayServices.mockRejectedValue({ code: 'PLAY_SERVICES_NOT_AVAILABLE' });
	browserReturns({ id_token: 'g' });

	expect(await ask('google')).toEqual({ idToken: 'g' });
	expect(google.presentExplicitSignIn).not.toHaveBeenCalled();
});

test('a build without Google’s client ids never starts its native sheet', async () => {
	process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID = '';
	browserReturns({ error: 'access_denied' });

	expect(await ask('google')).toBe('cancelled');
	expect(google.configure).not.toHaveBeenCalled();
});
