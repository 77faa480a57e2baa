import { router, type Href } from 'expo-router';
import Calculator from 'lucide-react-native/icons/calculator';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/src/components/ui/button';
import { useNarrowScreen } from '@/src/components/ui/column';
import { FittedText } from '@/src/components/ui/fitted-text';
import { Strong, Text } from '@/src/components/ui/text';
import { Touchable } from '@/src/components/ui/touchable';
import { monthOf } from '@/src/domain/calendar';
import { roughly } from '@/src/domain/money/amount';
import { overviewOf } from '@/src/domain/overview';
import { useNotebook, useToday } from '@/src/hooks/use-runtime';
import { useFormats } from '@/src/i18n/formats-context';
import { dayName } from '@/src/i18n/names';
import type { Tone } from '@/src/theme/colours';

export function BalanceHeader(): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const today = useToday();
	const narrow = useNarrowScreen();
	const notebook = useNotebook();
	const overview = overviewOf(notebook, today);
	const { balanceMinor, futureMinor, inGoalsMinor, freeMinor, nextPocketMoney, dailyMinor } =
		overview;
	// To a parent, "Set up" would read as the children's pocket money.
	const isParent = notebook.membership?.role === 'parent';
	const month = monthOf(today);
	const monthName = formats.month(month, narrow ? 'short' : 'long');

	return (
		<View className="border-b border-line px-5 pb-2.5 pt-6">
			<View testID="balance" accessible>
				<Text variant="caption" tone="soft">
					{t('home.balance')}
				</Text>
				<FittedText size={42}>{formats.money(balanceMinor)}</FittedText>
			</View>
			<IconButton
				label={t('entry.count.title')}
				icon={Calculator}
				tone="soft"
				className="absolute end-2.5 top-2"
				onPress={() => router.navigate('/count')}
			/>
			{futureMinor !== 0 && (
				<Text variant="caption" tone="soft">
					{t('home.future', { amount: formats.money(futureMinor, { signed: true }) })}
				</Text>
			)}
			{inGoalsMinor > 0 && (
				<Text variant="caption" tone="soft">
					{t('home.inGoals', { amount: formats.money(inGoalsMinor) })}
					{' · '}
					<Strong tone={freeMinor < 0 ? 'danger' : 'ink'}>
						{t('entry.free', { amount: formats.money(freeMinor) })}
					</Strong>
				</Text>
			)}
			{dailyMinor !== undefined && dailyMinor > 0 && (
				<Text variant="caption" tone="saving" weight="medium">
					{t('home.daily', {
						amount: formats.money(roughly(dailyMinor), { short: true }),
					})}
				</Text>
			)}
			<View className="mt-2.5 flex-row flex-wrap justify-between gap-x-2.5 gap-y-1">
				<Figure
					label={t('home.monthIn', { month: monthName })}
					value={formats.money(overview.monthIncomeMinor, { signed: true })}
					tone="income"
					href={{ pathname: '/transactions', params: { month, type: 'income' } }}
				/>
				<Figure
					label={t('home.monthOut', { month: monthName })}
					value={formats.money(-overview.monthSpendMinor)}
					href={{ pathname: '/transactions', params: { month, type: 'spend' } }}
				/>
				{isParent && !nextPocketMoney ? (
					<View />
				) : (
					<Figure
						label={t('common.categories.pocketMoney')}
						value={
							nextPocketMoney
								? dayName(t, formats, nextPocketMoney, 'weekdayShort')
								: t('home.setUp')
						}
						tone={nextPocketMoney ? 'ink' : 'brand'}
						href="/pocket-money"
					/>
				)}
			</View>
		</View>
	);
}

function Figure({
	label,
	value,
	tone,
	href,
}: {
	label: string;
	value: string;
	tone?: Tone;
	href: Href;
}): ReactNode {
	const narrow = useNarrowScreen();
	return (
		<Touchable
			className="min-h-11 max-w-full justify-center"
			onPress={() => router.navigate(href)}
		>
			<Text variant="caption" tone="soft">
				{label}
			</Text>
			<Text variant={narrow ? 'body' : 'subheading'} weight="semibold" tone={tone}>
				{value}
			</Text>
		</Touchable>
	);
}
