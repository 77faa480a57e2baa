import { Platform } from 'react-native';

import { SIGNED_IN_LINK } from '@/src/protocol/links';
import type { SignIn, SignInAnswer } from '@/src/services/sign-in';

import { answerIn } from '../common/sign-in-answer';

type GoogleClients = { webClientId: string; iosClientId?: string };

export async function askInBrowser(authorizeUrl: string): Promise<SignInAnswer> {
	const { openAuthSessionAsync } = await import('expo-web-browser');
	const result = await openAuthSessionAsync(authorizeUrl, SIGNED_IN_LINK);
	return result.type === 'success' ? answerIn(result.url) : 'cancelled';
}

async function askApple(nonce: string): Promise<SignInAnswer> {
	const { AppleAuthenticationScope, signInAsync } = await import('expo-apple-authentication');
	try {
		const { identityToken, authorizationCode, fullName } = await signInAsync({
			nonce,
			requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
		});
		if (!identityToken) return 'failed';
		return {
			idToken: identityToken,
			code: authorizationCode ?? undefined,
			givenName: fullName?.givenName ?? undefined,
		};
	} catch (error) {
		if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return 'cancelled';
		throw error;
	}
}

function googleClients(): GoogleClients | undefined {
	const webClientId = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;
	const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
	if (!webClientId || (Platform.OS === 'ios' && !iosClientId)) return undefined;
	return { webClientId, iosClientId };
}

/** Undefined where Google's sheet can't be shown: without client ids, or without Play services. */
async function askGoogle(nonce: string): Promise<SignInAnswer | undefined> {
	const clients = googleClients();
	if (!clients) return undefined;
	const { GoogleOneTapSignIn: google } = await import('react-native-nitro-google-signin');
	// The library takes the nonce as a setting, so it is set up anew for each attempt.
	google.configure({ ...clients, nonce });
	try {
		await google.checkPlayServices(false);
	} catch {
		return undefined;
	}
	const { type, data } = await google.presentExplicitSignIn();
	if (!data) return type === 'cancelled' ? 'cancelled' : undefined;
	// Kelumo has a session of its own, so Google's tokens needn't stay on the phone.
	await google.signOut().catch(() => undefined);
	return { idToken: data.idToken };
}

export const signIn: SignIn = {
	returnTo: 'app',
	async ask({ provider }, { nonce, authorizeUrl }) {
		if (provider === 'google') return (await askGoogle(nonce)) ?? askInBrowser(authorizeUrl);
		return Platform.OS === 'ios' ? askApple(nonce) : askInBrowser(authorizeUrl);
	},
};
