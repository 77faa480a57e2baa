import { SIGNED_IN_LINK } from '@/src/protocol/links';

/**
 * Android hands a sign-in's return to the router as well as to the screen that waits for it. If it
 * has started the app, nothing waits, and the parent begins again.
 */
export function redirectSystemPath(link: { path: string; initial: boolean }): string | null {
	if (!link.path.startsWith(SIGNED_IN_LINK)) return link.path;
	return link.initial ? '/create-family' : null;
}
