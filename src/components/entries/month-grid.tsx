import { useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';

import { shiftMonth, type Month } from '@/src/domain/calendar';
import type { Ledger } from '@/src/domain/notebook/ledger';
import { useFormats } from '@/src/i18n/formats-context';

import { RadioChip } from '../ui/chip';
import { SectionLabel } from '../ui/section';

const FIRST_YEARS = 2;

type Props = { entries: Ledger; value?: Month; onChoose: (month: Month) => void };

/** A calendar of the years that have entries, newest first. */
export function MonthGrid(props: Props): ReactNode {
	const years = [...new Set(props.entries.pages.map(({ month }) => month.slice(0, 4)))];
	const shown = useDeferredValue(Infinity, FIRST_YEARS);
	return years.slice(0, shown).map((year) => <Year key={year} year={year} {...props} />);
}

function Year({ year, entries, value, onChoose }: Props & { year: string }): ReactNode {
	const formats = useFormats();
	const newest = entries.pages[0]?.month ?? '';
	const months = Array.from({ length: 12 }, (_, index) => shiftMonth(`${year}-01`, index)).filter(
		(month) => month <= newest
	);
	return (
		<View className="gap-1 px-4 pt-3">
			<SectionLabel className="px-1">{formats.digits(year)}</SectionLabel>
			<View role="radiogroup" aria-label={year} className="flex-row flex-wrap">
				{months.map((month) => (
					<View key={month} className="min-w-[25%] p-1">
						<RadioChip
							label={formats.month(month, 'short', { year: 'never' })}
							aria-label={formats.month(month, 'long', { year: 'always' })}
							active={month === value}
							disabled={!entries.page(month)}
							onPress={() => onChoose(month)}
							className="justify-center"
						/>
					</View>
				))}
			</View>
		</View>
	);
}
