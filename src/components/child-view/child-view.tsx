import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { Day } from '@/src/domain/calendar';
import type { EntryFilter } from '@/src/domain/entries/search';

import { ChartsPanel } from '../charts/charts-panel';
import { EntryBrowser } from '../entries/entry-browser';
import { Notice } from '../ui/states';
import { PartTabs } from './part-tabs';
import { SharedGoals, type SharedGoalsProps } from './shared-goals';
import { NoSharedEntries, SharedOverview } from './shared-overview';
import { PARTS, usePart } from './use-part';

type Props = SharedGoalsProps & {
	/** The first day of the shared history, unless all of it is shared. */
	from: Day | undefined;
	/** A parent's own controls: under the overview's totals, and under the goals. */
	inOverview?: ReactNode;
	underGoals?: ReactNode;
};

/** All that a child shares, read-only. It fills its parent and scrolls by itself. */
export function ChildView({ from, inOverview, underGoals, ...goals }: Props): ReactNode {
	const { t } = useTranslation();
	const { shared } = goals;
	const [part, setPart] = usePart();
	const [filter, setFilter] = useState<EntryFilter>({});
	const showEntries = (wanted: EntryFilter): void => {
		setFilter(wanted);
		setPart('transactions');
	};

	return (
		<View className="flex-1">
			<PartTabs
				parts={PARTS.map((value) => ({
					value,
					label: t(
						value === 'overview' ? 'parent.child.overview' : `common.tabs.${value}`
					),
				}))}
				value={part}
				onChange={setPart}
			/>
			{part === 'transactions' && shared.entries.size > 0 ? (
				<View className="flex-1 pt-3">
					<EntryBrowser book={shared} filter={filter} onFilter={setFilter} />
				</View>
			) : (
				// A part may hold no control, and a keyboard must still be able to scroll it.
				<ScrollView key={part} tabIndex={0} contentContainerClassName="grow py-4">
					{part === 'overview' && (
						<SharedOverview
							shared={shared}
							from={from}
							onSeeAll={() => showEntries({})}
						>
							{inOverview}
						</SharedOverview>
					)}
					{part === 'transactions' && <NoSharedEntries />}
					{part === 'goals' && (
						<>
							<SharedGoals {...goals} />
							{underGoals}
						</>
					)}
					{part === 'charts' && (
						<>
							<Notice text={t('parent.child.sharedOnly')} className="mx-5 mb-2" />
							<ChartsPanel
								books={shared}
								onOpenEntries={(slice) => showEntries({ ...slice, type: 'spend' })}
							/>
						</>
					)}
				</ScrollView>
			)}
		</View>
	);
}
