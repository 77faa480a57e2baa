import { useEffect, useEffectEvent, type ReactNode } from 'react';

import type { HardwareKeysProps } from './hardware-keys';

const isMeantElsewhere = ({ target }: Event): boolean =>
	target instanceof Element && target.closest('input, textarea, [aria-modal]') !== null;

export function HardwareKeys({
	listening,
	onType,
	onPaste,
	onSubmit,
}: HardwareKeysProps): ReactNode {
	const type = useEffectEvent(onType);
	const paste = useEffectEvent(onPaste);
	const submit = useEffectEvent(onSubmit);

	useEffect(() => {
		if (!listening) return undefined;
		// Enter saves, unless the person has tabbed to a control, which it then presses.
		let tabbed = false;
		const onKeyDown = (event: KeyboardEvent): void => {
			const { key } = event;
			if (key === 'Tab') tabbed = true;
			if (isMeantElsewhere(event) || event.ctrlKey || event.metaKey) return;
			if (key === 'Enter' && !tabbed) {
				event.preventDefault();
				event.stopPropagation();
				submit();
			} else if (/^(\S|Backspace)$/.test(key)) {
				event.preventDefault();
				tabbed = false;
				type(key);
			}
		};
		const onClipboard = (event: ClipboardEvent): void => {
			if (!isMeantElsewhere(event)) paste(event.clipboardData?.getData('text') ?? '');
		};
		const listeners = new AbortController();
		window.addEventListener('keydown', onKeyDown, { capture: true, signal: listeners.signal });
		window.addEventListener('paste', onClipboard, { signal: listeners.signal });
		return () => listeners.abort();
	}, [listening]);
	return null;
}
