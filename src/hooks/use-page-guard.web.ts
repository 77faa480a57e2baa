import { useIsFocused, usePathname } from 'expo-router';
import { useEffect } from 'react';

import { goBack } from '@/src/components/ui/go-back';

let onTraverse: ((event: PopStateEvent) => void) | undefined;

/** Listeners are called in the order of adding, so call this before the router starts. */
export function watchHistory(): void {
	addEventListener('popstate', (event) => onTraverse?.(event));
}

const currentEntry = (): [state: unknown, unused: string, url: string] => [
	history.state,
	'',
	location.href,
];

/** Keeps a reload, or the browser's Back, from dropping unsaved changes without a question. */
export function usePageGuard(unsaved: boolean): void {
	const pathname = usePathname();
	const focused = useIsFocused();

	useEffect(() => {
		if (!unsaved) return undefined;
		const ask = (event: BeforeUnloadEvent): void => event.preventDefault();
		addEventListener('beforeunload', ask);
		return () => removeEventListener('beforeunload', ask);
	}, [unsaved]);

	// The router answers Back by resetting its root, which asks no nested screen. So the form's
	// address is put back, and the form is left as by its own button.
	useEffect(() => {
		if (!unsaved || !focused) return undefined;
		let entry = currentEntry();
		onTraverse = (event) => {
			if (location.pathname === pathname) {
				entry = currentEntry();
				return;
			}
			event.stopImmediatePropagation();
			history.pushState(...entry);
			goBack();
		};
		return () => {
			onTraverse = undefined;
		};
	}, [unsaved, focused, pathname]);
}
