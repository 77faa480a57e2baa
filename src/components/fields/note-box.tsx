import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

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
	return (
		<View className="gap-1.5 px-5">
			<TextBox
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
