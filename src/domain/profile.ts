import type { Action } from './notebook/action';
import type { Preferences, Profile } from './records';

/** A new currency only relabels: amounts are hundredths in all of them. */
export function updateProfile(
	fields: Partial<Pick<Profile, 'displayName' | 'currency' | 'language'>>
): Action {
	return ({ profile }) => ({ set: { profile: { ...profile, ...fields } } });
}

export function updatePreferences(fields: Partial<Preferences>): Action {
	return ({ preferences }) => ({ set: { preferences: { ...preferences, ...fields } } });
}
