import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { NoteBox } from '@/src/components/fields/note-box';
import { Chip, ChipStrip } from '@/src/components/ui/chip';
import { completeNote } from '@/src/domain/entries/habits';
import { useNotebookAsOpened } from '@/src/hooks/use-runtime';

import type { EntryFieldsProps } from './use-entry-fields';

type Props = EntryFieldsProps & { error?: string; onTyping: (typing: boolean) => void };

export function EntryNote({ fields, onChange, error, onTyping }: Props): ReactNode {
	const { entries } = useNotebookAsOpened();
	// Not tied to the focus: a browser takes that away before a suggestion's press arrives.
	const [suggesting, setSuggesting] = useState(false);
	const suggestions = suggesting ? completeNote(entries, fields.type, fields.note) : [];

	return (
		<>
			<NoteBox
				value={fields.note}
				error={error}
				onTyping={onTyping}
				onChange={(note) => {
					setSuggesting(true);
					onChange({ note });
				}}
			/>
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
