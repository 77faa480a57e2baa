import { router } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { currentRule } from '@/src/domain/schedules/pocket-money';
import { useNotebook } from '@/src/hooks/use-runtime';
import { useFormats } from '@/src/i18n/formats-context';

import { SettingsRow } from './settings-row';

export function PlanningRows(): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const rule = useNotebook(({ pocketMoneyRules }) => currentRule(pocketMoneyRules));
	const repeatCount = useNotebook(({ repeats }) => repeats.size);
	return (
		<>
			<SettingsRow
				icon={Wallet}
				tone="income"
				title={t('common.categories.pocketMoney')}
				value={rule ? formats.money(rule.amountMinor, { short: true }) : t('home.setUp')}
				onPress={() => router.navigate('/pocket-money')}
			/>
			{repeatCount > 0 && (
				<SettingsRow
					icon={Repeat}
					tone="income"
					title={t('planning.repeats.title')}
					value={formats.number(repeatCount)}
					onPress={() => router.navigate('/repeats')}
				/>
			)}
		</>
	);
}
