import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, View, type TextInput } from 'react-native';

import { FieldError } from './field';
import { TextBox } from './text-field';

type Props = {
	value: string;
	onChange: (note: string) => void;
	error?: string;
	onTyping: (typing: boolean) => void;
};

/** The optional note on a screen with the keypad, which makes way while the note is typed. */
export function NoteBox({ value, onChange, error, onTyping }: Props): ReactNode {
	const { t } = useTranslation();
	const box = useRef<TextInput>(null);
	// Android's Back closes the keyboard but leaves the focus, which would keep the keypad away.
	useEffect(() => {
		if (Platform.OS !== 'android') return undefined;
		const hiding = Keyboard.addListener('keyboardDidHide', () => box.current?.blur());
		return () => hiding.remove();
	}, []);

	return (
		<View className="gap-1.5 px-5">
			<TextBox
				ref={box}
				label={t('common.note')}
				placeholder={t('entry.addNote')}
				icon={PencilLine}
				value={value}
				invalid={error !== undefined}
				autoComplete="off"
				enterKeyHint="done"
				onChange={onChange}
				onFocus={() => onTyping(true)}
				onBlur={() => onTyping(false)}
			/>
			{error !== undefined && <FieldError text={error} />}
		</View>
	);
}
