import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { useChecks } from '@/src/components/fields/use-checks';
import { IconButton } from '@/src/components/ui/button';
import { goBack } from '@/src/components/ui/go-back';
import { useCrampedScreen, useRoomyScreen } from '@/src/components/ui/screen-height';
import { Segmented } from '@/src/components/ui/segmented';
import type { Id } from '@/src/domain/ids';
import { LIMITS } from '@/src/domain/limits';
import type { Entry } from '@/src/domain/records';
import { useDeleteEntry } from '@/src/hooks/use-delete-entry';
import { useKeypad } from '@/src/hooks/use-keypad';
import { useLeaveGuard } from '@/src/hooks/use-leave-guard';

import { KeypadScreen } from '../keypad/keypad-screen';
import { EntryCategories } from './entry-categories';
import { EntryHint } from './entry-hint';
import { EntryNote } from './entry-note';
import { EntryOptions } from './entry-options';
import { useEntryFields } from './use-entry-fields';
import { useSaveEntry } from './use-save-entry';

const TYPES = ['spend', 'income'] as const;

export function EntryForm({ stored, categoryId }: { stored?: Entry; categoryId?: Id }): ReactNode {
	const { t } = useTranslation();
	const save = useSaveEntry(stored);
	const askToDelete = useDeleteEntry();
	const roomy = useRoomyScreen();
	const cramped = useCrampedScreen();
	// On the smallest screens the switch takes the empty corner: a second line would hide the note.
	const offCentre = useWindowDimensions().width < 360 && cramped;
	const { fields, initial, onChange } = useEntryFields(stored, categoryId);
	// An imported row may be above what can be typed, and must still be editable.
	const amount = useKeypad(stored?.amountMinor, {
		maxMinor: Math.max(LIMITS.typedAmountMinor, stored?.amountMinor ?? 0),
	});
	const [typingNote, setTypingNote] = useState(false);
	const noteError = useChecks().text(fields.note, { maxLength: LIMITS.noteLength });
	// A few digits are quicker to type again than a question is to answer.
	const leave = useLeaveGuard(
		stored
			? amount.minor !== stored.amountMinor || !shallow(fields, initial)
			: fields.note !== ''
	);
	const { repeat, ...draft } = fields;

	const submit = async (amountMinor: number): Promise<void> => {
		if (await save({ ...draft, amountMinor }, repeat)) leave();
	};

	return (
		<KeypadScreen
			header={
				<View className="flex-row items-center justify-between gap-1 px-2.5 pt-2">
					<IconButton label={t('common.close')} icon={X} onPress={goBack} />
					<View className="max-w-64 flex-1">
						<Segmented
							label={t('common.type')}
							options={TYPES.map((value) => ({
								value,
								label: t(`common.types.${value}`),
							}))}
							value={fields.type}
							onChange={(type) => onChange({ type })}
						/>
					</View>
					<View className={offCentre ? undefined : 'w-11'}>
						{stored && (
							<IconButton
								label={t('common.delete')}
								icon={Trash}
								onPress={async () => (await askToDelete(stored.id)) && leave()}
							/>
						)}
					</View>
				</View>
			}
			amount={amount}
			tone={fields.type === 'income' ? 'income' : 'ink'}
			hint={<EntryHint draft={draft} amountMinor={amount.minor} />}
			typing={typingNote}
			invalid={noteError !== undefined}
			action={t('common.save')}
			onSubmit={submit}
		>
			<View className={roomy ? 'gap-2.5' : 'gap-1.5'}>
				<EntryCategories key={fields.type} fields={fields} onChange={onChange} />
				<EntryOptions fields={fields} onChange={onChange} stored={stored} />
				<EntryNote
					fields={fields}
					onChange={onChange}
					error={noteError}
					onTyping={setTypingNote}
				/>
			</View>
		</KeypadScreen>
	);
}
