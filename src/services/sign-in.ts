import type { Provider } from '@/src/protocol/calls';

/** What the app must still know when the provider answers. */
export type SignInAttempt = {
	provider: Provider;
	proof: string;
	/** The token of a second parent's link. */
	invitation?: string;
};

/** Apple adds an authorization code and, on a first sign-in only, the name. Google's token has that. */
export type SignInAnswer =
	| { idToken: string; code?: string; givenName?: string }
	| 'cancelled'
	| 'failed';

export type AnsweredAttempt = SignInAttempt & { answer: SignInAnswer };

export type SignIn = {
	/** Where the server sends a browser that comes back from the provider. */
	returnTo: 'app' | 'web';
	/** Shows Apple's or Google's own sign-in. A browser leaves the page for it. */
	ask(
		attempt: SignInAttempt,
		challenge: { nonce: string; authorizeUrl: string }
	): Promise<SignInAnswer>;
	/** In a browser: the answer that this page was opened with, once, and only if this tab asked. */
	takeAnswer?(): AnsweredAttempt | undefined;
};
