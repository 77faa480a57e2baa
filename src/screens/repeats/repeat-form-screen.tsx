import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryDisc } from '@/src/components/categories/category-disc';
import { CategorySheet } from '@/src/components/categories/category-sheet';
import { AmountField } from '@/src/components/fields/amount-field';
import { DateField } from '@/src/components/fields/date-field';
import { PickerField } from '@/src/components/fields/picker-field';
import { TextField } from '@/src/components/fields/text-field';
import { GoalSheet } from '@/src/components/goals/goal-sheet';
import { PaymentsPreview } from '@/src/components/pocket-money/payments-preview';
import { Button } from '@/src/components/ui/button';
import { BackHeader } from '@/src/components/ui/header';
import { OptionSheet } from '@/src/components/ui/option-sheet';
import { Screen } from '@/src/components/ui/screen';
import { useSheets } from '@/src/components/ui/use-sheets';
import { categoriesByUse } from '@/src/domain/entries/habits';
import { openGoals } from '@/src/domain/goals/savings';
import { sequence } from '@/src/domain/notebook/action';
import { signedAmount } from '@/src/domain/notebook/ledger';
import type { Repeat } from '@/src/domain/records';
import { postDue } from '@/src/domain/schedules/post-due';
import { REPEAT_PERIODS, saveRepeat } from '@/src/domain/schedules/repeats';
import { useLeaveGuard } from '@/src/hooks/use-leave-guard';
import { useNotebook, useServices } from '@/src/hooks/use-runtime';
import { useSave } from '@/src/hooks/use-save';
import { useSingleFlight } from '@/src/hooks/use-single-flight';
import { categoryName } from '@/src/i18n/names';

import { PrivacyChip } from '../sharing/entry-privacy';
import { NotFoundScreen } from '../shell/lost-screens';
import { useRepeatFields } from './use-repeat-fields';

/** Edits the repeating entry `?id=`. New ones begin on the entry screen. */
export function RepeatFormScreen(): ReactNode {
	const { id = '' } = useLocalSearchParams<{ id?: string }>();
	const stored = useNotebook(({ repeats }) => repeats.get(id));
	return stored ? <RepeatForm stored={stored} /> : <NotFoundScreen />;
}

function RepeatForm({ stored }: { stored: Repeat }): ReactNode {
	const { t } = useTranslation();
	const { device } = useServices();
	const save = useSave();
	const { entries, categories, goals, contributions } = useNotebook();
	const sheets = useSheets<'category' | 'period' | 'goal'>();
	const { fields, onChange, errors, dates, draft, ...form } = useRepeatFields(stored);
	const leave = useLeaveGuard(form.edited);
	const category = categories.get(fields.categoryId);
	const open = openGoals(goals);
	const goal = open.find(({ id }) => id === fields.goalId);
	const goalLabel = t(stored.type === 'income' ? 'entry.putIntoGoal' : 'entry.payFromGoal');
	const privacy = { date: dates.from, shared: fields.shared };

	const submit = useSingleFlight(async () => {
		const repeat = form.require();
		if (!repeat) device.feel('error');
		else if (await save(sequence(saveRepeat(repeat), postDue), { done: t('common.saved') }))
			leave();
	});

	return (
		<Screen
			refusals={form.refusals}
			className="gap-4 px-5 pt-1"
			header={
				<BackHeader title={t('planning.repeats.one')}>
					<PrivacyChip draft={privacy} onChange={(shared) => onChange({ shared })} />
				</BackHeader>
			}
			footer={<Button label={t('common.save')} onPress={submit} />}
		>
			<AmountField
				label={t('common.amount')}
				hint={t('planning.repeats.fromNowOn')}
				value={fields.amount}
				onChange={(amount) => onChange({ amount })}
				error={errors.amount}
			/>
			<TextField
				label={t('common.note')}
				autoComplete="off"
				value={fields.note}
				onChange={(note) => onChange({ note })}
				error={errors.note}
			/>
			<PickerField
				label={t('common.category')}
				value={categoryName(t, category)}
				leading={<CategoryDisc category={category} size={32} />}
				onPress={() => sheets.show('category')}
			/>
			<PickerField
				label={t('planning.howOften')}
				value={t(`common.periods.${fields.period}`)}
				onPress={() => sheets.show('period')}
			/>
			<DateField
				label={t('planning.repeats.nextDate')}
				value={fields.next}
				onChange={(next) => onChange({ next })}
				allowed={dates}
				error={errors.next}
			/>
			{open.length > 0 && (
				<PickerField
					label={goalLabel}
					value={goal?.name ?? t('entry.noGoal')}
					onPress={() => sheets.show('goal')}
				/>
			)}
			{draft && !stored.paused && (
				<PaymentsPreview schedule={draft} amountMinor={signedAmount(draft)} />
			)}

			<CategorySheet
				{...sheets.props('category')}
				categories={categoriesByUse({ entries, categories }, stored.type)}
				value={fields.categoryId}
				onChoose={(categoryId) => onChange({ categoryId })}
			/>
			<OptionSheet
				{...sheets.props('period')}
				title={t('planning.howOften')}
				options={REPEAT_PERIODS.map((value) => ({
					value,
					label: t(`common.periods.${value}`),
				}))}
				value={fields.period}
				onChoose={(period) => onChange({ period })}
			/>
			<GoalSheet
				{...sheets.props('goal')}
				title={goalLabel}
				goals={goals}
				contributions={contributions}
				value={goal?.id}
				onChoose={(goalId) => onChange({ goalId })}
			/>
		</Screen>
	);
}
