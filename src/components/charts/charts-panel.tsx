import ChartPie from 'lucide-react-native/icons/chart-pie';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { monthOf, wholeMonth, type Month } from '@/src/domain/calendar';
import { isBlank, type Books } from '@/src/domain/charts/books';
import { monthSpan } from '@/src/domain/charts/months';
import { limitUses, spendingSlices } from '@/src/domain/charts/spending';
import { openGoals } from '@/src/domain/goals/savings';
import type { Id } from '@/src/domain/ids';
import { useFormats } from '@/src/i18n/formats-context';

import { EmptyState } from '../ui/states';
import { ChangeSentence } from './change-sentence';
import { FlowSection } from './flow-section';
import { LimitsSection } from './limits-section';
import { MonthStepper } from './month-stepper';
import { SavingsSection } from './savings-section';
import { SpendingSection } from './spending-section';

/** Left out, they are this month and all goals. */
export type ChartChoice = { month?: Month; goalId?: Id };

type Props = {
	books: Books;
	onOpenEntries?: (filter: { month: Month; categoryId: Id }) => void;
	onChoose?: (choice: ChartChoice) => void;
	/** The next step when there is nothing to chart. */
	emptyAction?: ReactNode;
};

/** Every chart, from edge to edge. It goes inside something that scrolls. */
export function ChartsPanel({ books, onOpenEntries, onChoose, emptyAction }: Props): ReactNode {
	const { t } = useTranslation();
	const { today } = useFormats();
	const [choice, setChoice] = useState<ChartChoice>({});
	const choose = (change: ChartChoice): void => {
		setChoice({ ...choice, ...change });
		onChoose?.({ ...choice, ...change });
	};

	if (isBlank(books)) {
		return (
			<EmptyState
				icon={ChartPie}
				title={t('charts.empty.title')}
				message={t('charts.empty.message')}
			>
				{emptyAction}
			</EmptyState>
		);
	}
	const month = choice.month ?? monthOf(today);
	const open = onOpenEntries && ((categoryId: Id): void => onOpenEntries({ month, categoryId }));
	return (
		<>
			<MonthStepper
				{...monthSpan(books.entries, today)}
				month={month}
				onChange={(chosen) => choose({ month: chosen })}
			/>
			<SpendingSection
				key={month}
				slices={spendingSlices(books, wholeMonth(month))}
				onOpen={open}
			/>
			<ChangeSentence books={books} month={month} />
			{open && <LimitsSection uses={limitUses(books, month)} onOpen={open} />}
			<FlowSection entries={books.entries} />
			<SavingsSection
				books={books}
				goalId={openGoals(books.goals).find(({ id }) => id === choice.goalId)?.id}
				onChooseGoal={(goalId) => choose({ goalId })}
			/>
		</>
	);
}
