import Calendar from 'lucide-react-native/icons/calendar';
import Target from 'lucide-react-native/icons/target';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DaySheet } from '@/src/components/fields/day-sheet';
import { NoteBox } from '@/src/components/fields/note-box';
import { useChecks } from '@/src/components/fields/use-checks';
import { FreeToSpend } from '@/src/components/keypad/free-to-spend';
import { IconButton } from '@/src/components/ui/button';
import { Chip, ChipStrip } from '@/src/components/ui/chip';
import { confirm } from '@/src/components/ui/confirm';
import { BackHeader } from '@/src/components/ui/header';
import { Text } from '@/src/components/ui/text';
import { useSheets } from '@/src/components/ui/use-sheets';
import {
	deleteContribution,
	saveContribution,
	type ContributionDraft,
} from '@/src/domain/goals/actions';
import { savedIn, signedContribution } from '@/src/domain/goals/savings';
import { LIMITS } from '@/src/domain/limits';
import { typedText } from '@/src/domain/money/amount';
import { freeToSpend } from '@/src/domain/overview';
import type { Contribution, Goal } from '@/src/domain/records';
import { useDraftId } from '@/src/hooks/use-draft-id';
import { useKeypad } from '@/src/hooks/use-keypad';
import { useLeaveGuard } from '@/src/hooks/use-leave-guard';
import { useNotebook } from '@/src/hooks/use-runtime';
import { useSave } from '@/src/hooks/use-save';
import { useFormats } from '@/src/i18n/formats-context';
import { dayName, savedOfTarget } from '@/src/i18n/names';

import { KeypadScreen } from '../keypad/keypad-screen';
import { KeypadRing } from './keypad-ring';

type Props = { goal: Goal; kind: ContributionDraft['kind']; stored?: Contribution };

export function ContributionForm({ goal, kind, stored }: Props): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const save = useSave();
	const sheets = useSheets<'date'>();
	const id = useDraftId(stored?.id);
	const depositing = kind === 'deposit';
	const action = t(depositing ? 'goals.add' : 'goals.withdraw');

	const freeMinor = useNotebook(freeToSpend);
	const contributions = useNotebook((notebook) => notebook.contributions);
	const savedMinor = savedIn(contributions, goal.id);
	const recorded = contributions.get(id);
	const othersMinor = savedMinor - (recorded ? signedContribution(recorded) : 0);
	const shortcutMinor = depositing ? goal.targetMinor - othersMinor : othersMinor;

	const amount = useKeypad(stored?.amountMinor, {
		maxMinor: Math.min(LIMITS.amountMinor, depositing ? Infinity : othersMinor),
	});
	const afterMinor =
		amount.minor === undefined
			? savedMinor
			: othersMinor + signedContribution({ kind, amountMinor: amount.minor });
	const [date, setDate] = useState(stored?.date ?? formats.today);
	const [note, setNote] = useState(stored?.note ?? '');
	const [typingNote, setTypingNote] = useState(false);
	const noteError = useChecks().text(note, { maxLength: LIMITS.noteLength });
	const corrected =
		stored !== undefined && (amount.minor !== stored.amountMinor || date !== stored.date);
	const leave = useLeaveGuard(corrected || note !== (stored?.note ?? ''));

	const submit = async (amountMinor: number): Promise<void> => {
		const done = stored
			? t('common.saved')
			: t(depositing ? 'goals.contribution.added' : 'goals.contribution.withdrawn', {
					amount: formats.money(amountMinor, { short: true }),
				});
		const draft = { id, goalId: goal.id, kind, amountMinor, date, note };
		if (await save(saveContribution(draft), { done })) leave();
	};

	const askToDelete = async (): Promise<void> => {
		const agreed = await confirm({
			title: t('goals.contribution.deleteQuestion'),
			action: t('common.delete'),
			destructive: true,
		});
		if (
			agreed &&
			(await save(deleteContribution(id), { done: t('goals.contribution.deleted') }))
		)
			leave();
	};

	return (
		<KeypadScreen
			header={
				<BackHeader title={goal.name} titleLines={1}>
					{stored && (
						<IconButton label={t('common.delete')} icon={Trash} onPress={askToDelete} />
					)}
				</BackHeader>
			}
			amount={amount}
			tone={depositing ? 'saving' : 'ink'}
			hint={
				<>
					<Text
						variant="caption"
						weight="medium"
						tone={afterMinor < goal.targetMinor ? 'ink' : 'income'}
						align="center"
					>
						{savedOfTarget(t, formats, {
							savedMinor: afterMinor,
							targetMinor: goal.targetMinor,
						})}
					</Text>
					{!goal.archived && (
						<FreeToSpend
							minor={freeMinor + savedMinor - afterMinor}
							afterThis={amount.minor !== undefined}
						/>
					)}
				</>
			}
			typing={typingNote}
			invalid={noteError !== undefined}
			action={stored ? t('common.save') : action}
			onSubmit={submit}
		>
			<KeypadRing goal={goal} savedMinor={afterMinor} />
			<View className="gap-2.5 pt-2">
				<ChipStrip>
					<Chip
						icon={Calendar}
						label={dayName(t, formats, date, 'weekdayShort')}
						active={date !== formats.today}
						onPress={() => sheets.show('date')}
					/>
					{shortcutMinor > 0 && (
						<Chip
							icon={Target}
							label={t(
								depositing ? 'goals.contribution.rest' : 'goals.contribution.all',
								{
									amount: formats.money(shortcutMinor, { short: true }),
								}
							)}
							onPress={() => amount.paste(typedText(shortcutMinor))}
						/>
					)}
				</ChipStrip>
				<NoteBox
					value={note}
					onChange={setNote}
					error={noteError}
					onTyping={setTypingNote}
				/>
			</View>
			<DaySheet
				{...sheets.props('date')}
				value={date}
				allowed={{ from: LIMITS.earliestDay, to: formats.today }}
				onChoose={setDate}
			/>
		</KeypadScreen>
	);
}
