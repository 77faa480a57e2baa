import { useEffect, useRef, type ReactNode } from 'react';
import { TextInput } from 'react-native';

export type HardwareKeysProps = {
	/** False while a text field or a sheet has the keyboard. */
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
	useEffect(() => {
		if (listening) input.current?.focus();
	}, [listening]);

	return (
		<TextInput
			ref={input}
			testID="hardware-keys"
			aria-hidden
			caretHidden
			autoCorrect={false}
			autoComplete="off"
			showSoftInputOnFocus={false}
			submitBehavior="submit"
			className="absolute size-px opacity-0"
			onChangeText={(text) => {
				const added = text.slice(seen.current.length);
				seen.current = text;
				if (added.length === 1) onType(added);
				else if (added.length > 1) onPaste(added);
			}}
			onKeyPress={({ nativeEvent: { key } }) => key === 'Backspace' && onType(key)}
			onSubmitEditing={onSubmit}
		/>
	);
}
