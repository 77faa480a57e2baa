import type { Id } from '@/src/domain/ids';

/** No 0, O, 1, I or L, and one each of 2 and Z, 5 and S, 6 and G, 8 and B, U and V. */
export const CODE_ALPHABET = '23456789ACDEFHJKMNPQRTVWXY';
export const CODE_LENGTH = 8;
const APP_SCHEME = 'kelumo';

/** The app's own routes that the server sends people to. */
export const APP_PATHS = {
	join: '/join',
	relative: '/r',
	parent: '/p',
	signedIn: '/signed-in',
} as const;

/** Where a phone's browser is sent once Apple or Google has answered. */
export const SIGNED_IN_LINK = `${APP_SCHEME}:/${APP_PATHS.signedIn}`;

/** A scanned code names its family. A typed one doesn't need to. */
export type JoinCode = { joinCode: string; familyId?: Id };

export function normaliseCode(typed: string): string {
	return typed
		.normalize('NFKC')
		.replace(/[\s\u2010-\u2015-]/g, '')
		.toUpperCase();
}

/** In two halves, for reading aloud. */
export function formatCode(code: string): string {
	return `${code.slice(0, CODE_LENGTH / 2)} ${code.slice(CODE_LENGTH / 2)}`;
}

/** What the QR code holds. As a link, it also works from the phone's own camera app. */
export function joinLink(publicUrl: string, familyId: Id, code: string): string {
	return `${publicUrl}${APP_PATHS.join}?family=${familyId}&code=${code}`;
}

/** Undefined for a QR code that isn't Kelumo's. */
export function readJoinLink(text: string): JoinCode | undefined {
	const [, familyId, joinCode] = /\/join\?family=([\da-f-]{36})&code=(\w{8})$/.exec(text) ?? [];
	return joinCode === undefined ? undefined : { familyId, joinCode };
}

export function invitationLink(
	publicUrl: string,
	role: 'parent' | 'relative',
	token: string
): string {
	return `${publicUrl}${APP_PATHS[role]}/${token}`;
}
