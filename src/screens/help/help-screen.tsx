import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BackHeader } from '@/src/components/ui/header';
import { Icon } from '@/src/components/ui/icon';
import { Row } from '@/src/components/ui/row';
import { Screen } from '@/src/components/ui/screen';
import { Text } from '@/src/components/ui/text';

const TOPICS = ['fast', 'change', 'balance', 'free', 'estimate', 'realMoney', 'newPhone'] as const;

export function HelpScreen(): ReactNode {
	const { t } = useTranslation();
	return (
		<Screen header={<BackHeader title={t('help.title')} />}>
			{TOPICS.map((topic) => (
				<Topic
					key={topic}
					question={t(`help.topics.${topic}.question`)}
					answer={t(`help.topics.${topic}.answer`)}
				/>
			))}
		</Screen>
	);
}

function Topic({ question, answer }: { question: string; answer: string }): ReactNode {
	const [open, setOpen] = useState(false);
	return (
		<View className="border-b border-line px-5 py-2.5">
			<Row
				plain
				title={question}
				aria-expanded={open}
				trailing={<Icon glyph={open ? ChevronUp : ChevronDown} tone="soft" size={18} />}
				onPress={() => setOpen(!open)}
			/>
			{open && (
				<Text tone="soft" className="pb-2 pt-1">
					{answer}
				</Text>
			)}
		</View>
	);
}
