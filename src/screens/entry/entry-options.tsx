import Calendar from 'lucide-react-native/icons/calendar';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DaySheet } from '@/src/components/fields/day-sheet';
import { GoalSheet } from '@/src/components/goals/goal-sheet';
import { Chip, ChipStrip } from '@/src/components/ui/chip';
import { OptionSheet } from '@/src/components/ui/option-sheet';
import { useSheets } from '@/src/components/ui/use-sheets';
import { allowedEntryDays } from '@/src/domain/entries/actions';
import { openGoals } from '@/src/domain/goals/savings';
import type { Entry } from '@/src/domain/records';
import { REPEAT_PERIODS } from '@/src/domain/schedules/repeats';
import { useNotebook, useToday } from '@/src/hooks/use-runtime';
import { useFormats } from '@/src/i18n/formats-context';
import { dayName } from '@/src/i18n/names';

import { PrivacyChip, PrivacyHint } from '../sharing/entry-privacy';
import type { EntryFieldsProps } from './use-entry-fields';

/** The chips for what most entries leave alone. */
export function EntryOptions({
	fields,
	onChange,
	stored,
}: EntryFieldsProps & { stored?: Entry }): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const today = useToday();
	const goals = useNotebook((notebook) => notebook.goals);
	const contributions = useNotebook((notebook) => notebook.contributions);
	const sheets = useSheets<'date' | 'goal' | 'repeat'>();
	const goal = goals.get(fields.goalId ?? '');
	// Taking an entry out of a goal moves that goal's total too.
	const draft = {
		...fields,
		goalId: fields.goalId ?? stored?.goalId,
		createdAt: stored?.createdAt,
	};

	return (
		<>
			<ChipStrip>
				<Chip
					icon={Calendar}
					label={dayName(t, formats, fields.date, 'weekdayShort')}
					active={fields.date !== today}
					onPress={() => sheets.show('date')}
				/>
				{(goal !== undefined || openGoals(goals).length > 0) && (
					<Chip
						icon={Target}
						label={goal?.name ?? t('common.goal')}
						active={goal !== undefined}
						onPress={() => sheets.show('goal')}
					/>
				)}
				<PrivacyChip draft={draft} onChange={(shared) => onChange({ shared })} />
				{!stored && (
					<Chip
						icon={RepeatIcon}
						label={
							fields.repeat ? t(`common.periods.${fields.repeat}`) : t('entry.repeat')
						}
						active={fields.repeat !== undefined}
						onPress={() => sheets.show('repeat')}
					/>
				)}
			</ChipStrip>
			<PrivacyHint draft={draft} repeats={fields.repeat !== undefined} />
			<DaySheet
				{...sheets.props('date')}
				value={fields.date}
				allowed={allowedEntryDays(today)}
				onChoose={(date) => onChange({ date })}
			/>
			<GoalSheet
				{...sheets.props('goal')}
				title={t(fields.type === 'income' ? 'entry.putIntoGoal' : 'entry.payFromGoal')}
				goals={goals}
				contributions={contributions}
				value={fields.goalId}
				onChoose={(goalId) => onChange({ goalId })}
			/>
			<OptionSheet
				{...sheets.props('repeat')}
				title={t('entry.repeat')}
				options={[
					{ value: undefined, label: t('entry.justOnce') },
					...REPEAT_PERIODS.map((value) => ({
						value,
						label: t(`common.periods.${value}`),
					})),
				]}
				value={fields.repeat}
				onChoose={(repeat) => onChange({ repeat })}
			/>
		</>
	);
}
