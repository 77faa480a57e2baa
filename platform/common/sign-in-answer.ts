import type { SignInAnswer } from '@/src/services/sign-in';

/** Apple's word and Google's. */
const CANCELLATIONS = ['user_cancelled_authorize', 'access_denied'];

function firstNameIn(appleUser: string): string | undefined {
	try {
		const { firstName } = (JSON.parse(appleUser) as { name: { firstName: unknown } }).name;
		return typeof firstName === 'string' ? firstName : undefined;
	} catch {
		return undefined;
	}
}

/** Reads the address to which the server sends a browser after the provider's page. */
export function answerIn(url: string): SignInAnswer {
	const fields = new URLSearchParams(new URL(url).hash.slice(1));
	const idToken = fields.get('id_token');
	const code = fields.get('code') ?? undefined;
	if (idToken) return { idToken, code, givenName: firstNameIn(fields.get('user') ?? '') };
	return CANCELLATIONS.includes(fields.get('error') ?? '') ? 'cancelled' : 'failed';
}
