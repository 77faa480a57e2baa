import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RadioChip } from '@/src/components/ui/chip';
import { Icon } from '@/src/components/ui/icon';
import { Text } from '@/src/components/ui/text';
import type { Question } from '@/src/formats/statements/statement';
import { useFormats } from '@/src/i18n/formats-context';

type Props = { question: Question; onAnswer: (question: Question, option: string) => unknown };

/** Asks by example: one piece of the file, and what each answer would make of it. */
export function QuestionCard({ question, onAnswer }: Props): ReactNode {
	const { t } = useTranslation();
	const { day, money } = useFormats();
	const { kind, options, chosen, outcomes } = question;
	const asked = kind === 'direction' ? 'sign' : kind;
	const title = t(`import.questions.${asked}`, {
		example: question.example || t('import.preview.noDescription'),
	});

	function label(outcome: string | number): string {
		if (typeof outcome === 'string') {
			if (kind === 'currency') return outcome;
			if (outcome === 'keep' || outcome === 'skip') return t(`import.answers.${outcome}`);
			return outcome ? day(outcome, 'long', { year: 'always' }) : t('import.reasons.badDate');
		}
		const size = money(Math.abs(outcome));
		if (asked !== 'sign') return size;
		if (outcome === 0) return t('import.answers.skip');
		return `${t(outcome < 0 ? 'import.preview.out' : 'import.preview.in')} · ${size}`;
	}

	return (
		<View className="gap-3 rounded-card border border-caution p-3.5">
			<View className="flex-row items-center gap-3">
				<Icon glyph={CircleQuestionMark} tone="caution" />
				<Text weight="medium" className="flex-1">
					{title}
				</Text>
			</View>
			<View role="radiogroup" aria-label={title} className="flex-row flex-wrap gap-2">
				{options.map((option, index) => (
					<RadioChip
						key={option}
						active={option === chosen}
						label={label(outcomes[index] ?? option)}
						className="grow justify-center"
						onPress={() => onAnswer(question, option)}
					/>
				))}
			</View>
		</View>
	);
}
