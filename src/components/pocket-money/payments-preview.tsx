import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { dueDates, upcomingDates, type Schedule } from '@/src/domain/schedules/schedule';
import { useFormats } from '@/src/i18n/formats-context';
import { dayName } from '@/src/i18n/names';

import { Card, SectionLabel } from '../ui/section';
import { Text } from '../ui/text';

const UPCOMING = 3;

type Props = { schedule: Schedule; /** Below zero for a spend. */ amountMinor: number };

/** What a schedule posts at once, and its next dates. */
export function PaymentsPreview({ schedule, amountMinor }: Props): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const { dates, skipped } = dueDates(schedule, formats.today);
	const upcoming = upcomingDates(schedule, formats.today, UPCOMING);
	const [firstDue] = dates;
	return (
		<Card className="gap-4">
			{firstDue !== undefined && (
				<View className="gap-1.5">
					<SectionLabel>{t('planning.addedNow')}</SectionLabel>
					<Payment
						label={
							dates.length === 1
								? dayName(t, formats, firstDue, 'weekdayLong')
								: t('planning.addedSince', {
										count: dates.length,
										date: formats.day(firstDue),
									})
						}
						amountMinor={amountMinor * dates.length}
					/>
					{skipped > 0 && (
						<Text variant="caption" tone="caution">
							{t('planning.skips', { count: skipped })}
						</Text>
					)}
				</View>
			)}
			{upcoming.length > 0 && (
				<View className="gap-1.5">
					<SectionLabel>{t('planning.comingUp')}</SectionLabel>
					{upcoming.map((day) => (
						<Payment
							key={day}
							label={dayName(t, formats, day, 'weekdayLong')}
							amountMinor={amountMinor}
						/>
					))}
				</View>
			)}
		</Card>
	);
}

function Payment({ label, amountMinor }: { label: string; amountMinor: number }): ReactNode {
	const formats = useFormats();
	return (
		<View accessible className="flex-row flex-wrap justify-between gap-x-3">
			<Text variant="small" className="grow basis-1/2">
				{label}
			</Text>
			<Text variant="small" weight="semibold" tone={amountMinor > 0 ? 'income' : 'ink'}>
				{formats.money(amountMinor, { signed: true })}
			</Text>
		</View>
	);
}
