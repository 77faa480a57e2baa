import { APP_PATHS } from '@/src/protocol/links';
import type { AnsweredAttempt, SignIn, SignInAttempt } from '@/src/services/sign-in';

import { answerIn } from '../common/sign-in-answer';

const ATTEMPT = 'kelumo.sign-in.v1';

function collectAnswer(): AnsweredAttempt | undefined {
	if (location.pathname !== APP_PATHS.signedIn) return undefined;
	const answer = answerIn(location.href);
	history.replaceState(null, '', location.pathname);
	const attempt = sessionStorage.getItem(ATTEMPT);
	sessionStorage.removeItem(ATTEMPT);
	return attempt === null ? undefined : { ...(JSON.parse(attempt) as SignInAttempt), answer };
}

// At once, because the router would copy the token into its own history.
let answered = collectAnswer();

export const signIn: SignIn = {
	returnTo: 'web',
	async ask(attempt, { authorizeUrl }) {
		sessionStorage.setItem(ATTEMPT, JSON.stringify(attempt));
		location.assign(authorizeUrl);
		// This page goes on only if Back brings it out of the browser's cache.
		await new Promise((resolve) => addEventListener('pageshow', resolve, { once: true }));
		return 'cancelled';
	},
	takeAnswer() {
		const taken = answered;
		answered = undefined;
		return taken;
	},
};
