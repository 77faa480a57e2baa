import { useEffect, useRef, type ReactNode } from 'react';
import { AppState, Platform, TextInput } from 'react-native';

import { useOverlayOpen } from '../ui/overlay';

export type HardwareKeysProps = {
	/** False while a text field or another screen has the keyboard. */
	listening: boolean;
	/** A character, or `Backspace`. */
	onType: (key: string) => void;
	onPaste: (text: string) => void;
	onSubmit: () => void;
};

/** A phone gives a hardware keyboard's keys only to a text field, so this is one that can't be seen. */
export function HardwareKeys({
	listening,
	onType,
	onPaste,
	onSubmit,
}: HardwareKeysProps): ReactNode {
	const input = useRef<TextInput>(null);
	const seen = useRef('');
	const covered = useOverlayOpen();
	useEffect(() => {
		if (!listening || covered) return undefined;
		input.current?.focus();
		if (Platform.OS !== 'android') return undefined;
		// Android opens its own keyboard for a field that has the focus when the app comes back.
		const leaving = AppState.addEventListener('blur', () => input.current?.blur());
		const returning = AppState.addEventListener('focus', () => input.current?.focus());
		return () => {
			leaving.remove();
			returning.remove();
		};
	}, [listening, covered]);

	return (
		<TextInput
			ref={input}
			testID="hardware-keys"
			aria-hidden
			caretHidden
			disableKeyboardShortcuts
			autoCorrect={false}
			autoComplete="off"
			showSoftInputOnFocus={false}
			submitBehavior="submit"
			className="absolute size-px opacity-0"
			onChangeText={(text) => {
				const added = text.slice(seen.current.length);
				// Android reports no press of a hardware key, so there Backspace shows as less text.
				if (Platform.OS === 'android' && text.length < seen.current.length)
					onType('Backspace');
				seen.current = text;
				if (added.length === 1) onType(added);
				else if (added.length > 1) onPaste(added);
			}}
			onKeyPress={({ nativeEvent: { key } }) =>
				Platform.OS === 'ios' && key === 'Backspace' && onType(key)
			}
			onSubmitEditing={onSubmit}
		/>
	);
}
