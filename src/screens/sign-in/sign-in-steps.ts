import { router } from 'expo-router';
import type { TFunction } from 'i18next';

import { failureText } from '@/src/components/family/failure-text';
import { LIMITS } from '@/src/domain/limits';
import { updateProfile } from '@/src/domain/profile';
import { optionalText } from '@/src/domain/text';
import type { Provider } from '@/src/protocol/calls';
import type { AnsweredAttempt } from '@/src/services/sign-in';
import type { Runtime } from '@/src/store/runtime';
import type { FamilyFailure } from '@/src/sync/failure';

export type SignInOutcome = 'signedIn' | 'cancelled' | FamilyFailure;

export async function signInWith(
	runtime: Runtime,
	provider: Provider,
	invitation?: string
): Promise<SignInOutcome> {
	const { signIn, serverUrl } = runtime.services;
	const begun = await runtime.family.run('beginSignIn', { provider, returnTo: signIn.returnTo });
	if (!begun.ok) return begun.failure;
	const { proof, nonce, authorizeUrl } = begun.value;
	const attempt = { provider, proof, invitation };
	const answer = await signIn
		.ask(attempt, { nonce, authorizeUrl: new URL(authorizeUrl, serverUrl).href })
		.catch(() => 'failed' as const);
	return finishSignIn(runtime, { ...attempt, answer });
}

export async function finishSignIn(
	runtime: Runtime,
	{ provider, proof, invitation, answer }: AnsweredAttempt
): Promise<SignInOutcome> {
	if (answer === 'cancelled') return answer;
	if (answer === 'failed') return 'signInRefused';
	const { store, family } = runtime;
	const name = store.notebook?.profile.displayName || answer.givenName;
	const displayName = optionalText(name?.slice(0, LIMITS.displayNameLength));
	const identity = { provider, proof, idToken: answer.idToken, code: answer.code, displayName };
	const result = await family.run('signIn', identity, invitation);
	if (!result.ok) return result.failure;

	const me = family.state.getState().seat.view?.me;
	if (me) store.commit(updateProfile({ displayName: me.displayName })).catch(() => undefined);
	return 'signedIn';
}

/** Undefined when nothing went wrong. */
export function signInProblem(t: TFunction, outcome: SignInOutcome): string | undefined {
	switch (outcome) {
		case 'signedIn':
		case 'cancelled':
			return undefined;
		case 'notFound':
			return t('parent.signIn.unavailable');
		case 'expired':
			return t('relative.expired.title');
		default:
			return failureText(t, outcome);
	}
}

/** Leaves no sign-in screen behind the Family tab. */
export function enterFamily(): void {
	if (router.canDismiss()) router.dismissAll();
	router.replace('/family');
}
