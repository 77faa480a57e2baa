import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { FieldError } from '@/src/components/fields/field';
import { TextBox } from '@/src/components/fields/text-field';
import { Chip, ChipStrip } from '@/src/components/ui/chip';
import { completeNote } from '@/src/domain/entries/habits';
import { useNotebook } from '@/src/hooks/use-runtime';

import type { EntryFieldsProps } from './use-entry-fields';

type Props = EntryFieldsProps & { error?: string; onTyping: (typing: boolean) => void };

export function EntryNote({ fields, onChange, error, onTyping }: Props): ReactNode {
	const { t } = useTranslation();
	const entries = useNotebook((notebook) => notebook.entries);
	// Not tied to the focus: a browser takes that away before a suggestion's press arrives.
	const [suggesting, setSuggesting] = useState(false);
	const suggestions = suggesting ? completeNote(entries, fields.type, fields.note) : [];

	return (
		<>
			<View className="gap-1.5 px-5">
				<TextBox
					label={t('common.note')}
					placeholder={t('entry.addNote')}
					icon={PencilLine}
					value={fields.note}
					invalid={error !== undefined}
					autoComplete="off"
					enterKeyHint="done"
					onChange={(note) => {
						setSuggesting(true);
						onChange({ note });
					}}
					onFocus={() => onTyping(true)}
					onBlur={() => onTyping(false)}
				/>
				{error !== undefined && <FieldError text={error} />}
			</View>
			{suggestions.length > 0 && (
				<ChipStrip>
					{suggestions.map((note) => (
						<Chip
							key={note}
							label={note}
							onPress={() => {
								setSuggesting(false);
								onChange({ note });
								Keyboard.dismiss();
							}}
						/>
					))}
				</ChipStrip>
			)}
		</>
	);
}
