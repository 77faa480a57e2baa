import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceCard } from '@/src/components/ui/choice';
import { Icon } from '@/src/components/ui/icon';
import { Text } from '@/src/components/ui/text';
import { effectOfChoosing } from '@/src/domain/family/membership';
import type { History } from '@/src/domain/family/records';
import { HISTORIES } from '@/src/domain/family/scope';
import type { Notebook } from '@/src/domain/notebook/notebook';
import { useToday } from '@/src/hooks/use-runtime';
import { useFormats } from '@/src/i18n/formats-context';

import { JoinStep, type StepControls } from './join-step';

const ASSURANCES = [
	['keepPrivate', Lock],
	['seeAnyTime', Eye],
	['changeMind', ShieldCheck],
] as const;

type Props = StepControls & {
	notebook: Notebook | undefined;
	value: History;
	onChange: (history: History) => void;
};

export function HistoryStep({ notebook, value, onChange, ...controls }: Props): ReactNode {
	const { t } = useTranslation();
	const details = useDetails(notebook);
	return (
		<JoinStep title={t('teen.history.title')} intro={t('teen.history.intro')} {...controls}>
			<View role="radiogroup" aria-label={t('teen.history.title')} className="gap-3 px-5">
				{HISTORIES.map((history) => (
					<ChoiceCard
						key={history}
						title={t(`teen.history.${history}`)}
						detail={details[history] ?? t(`teen.history.about.${history}`)}
						checked={history === value}
						onPress={() => onChange(history)}
					/>
				))}
			</View>
			<View className="gap-2.5 px-5 pt-4">
				{ASSURANCES.map(([name, glyph]) => (
					<View key={name} className="flex-row items-center gap-2.5">
						<Icon glyph={glyph} tone="soft" size={18} />
						<Text variant="small" tone="soft" className="flex-1">
							{t(`teen.history.${name}`)}
						</Text>
					</View>
				))}
			</View>
		</JoinStep>
	);
}

/** How much of the past each choice takes along, where it takes any. */
function useDetails(notebook: Notebook | undefined): Partial<Record<History, string>> {
	const { t } = useTranslation();
	const { number } = useFormats();
	const today = useToday();
	const counted = (
		history: History,
		key: 'includesToday' | 'includesAll'
	): string | undefined => {
		const count = notebook && effectOfChoosing(notebook, history, today).shared;
		return count ? t(`teen.history.${key}`, { count, number: number(count) }) : undefined;
	};
	return { fromJoin: counted('fromJoin', 'includesToday'), all: counted('all', 'includesAll') };
}
