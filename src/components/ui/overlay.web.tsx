import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Modal } from 'react-native';

import { LookScope } from './look-scope';
import type { OverlayProps } from './overlay';

export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
	return children;
}

/** react-native-web's modal traps the focus, gives it back, and closes on Escape. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
	// The browser's Back would otherwise leave it open over another screen.
	const [openedOver] = useState(usePathname());
	const closeIfLeft = useEffectEvent(() => location.pathname !== openedOver && onClose());
	useEffect(() => {
		const listener = (): unknown => closeIfLeft();
		addEventListener('popstate', listener);
		return () => removeEventListener('popstate', listener);
	}, []);

	return (
		<Modal transparent aria-label={label} onRequestClose={onClose}>
			{/* Takes the first focus, which would otherwise scroll to a control that is still sliding in. */}
			<div tabIndex={-1} />
			<LookScope>{children}</LookScope>
		</Modal>
	);
}
