import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BackHeader } from '@/src/components/ui/header';
import { Disc, type Glyph } from '@/src/components/ui/icon';
import { Screen } from '@/src/components/ui/screen';
import { useCrampedScreen } from '@/src/components/ui/screen-height';
import { Text } from '@/src/components/ui/text';
import { useAnnouncement } from '@/src/components/ui/use-announcement';

type Props = {
	icon: Glyph;
	title: string;
	message: string;
	footer: ReactNode;
	refusals?: number;
	children?: ReactNode;
};

/** The frame that the question and its endings share. */
export function SupportPage({
	icon,
	title,
	message,
	footer,
	refusals,
	children,
}: Props): ReactNode {
	const { t } = useTranslation();
	const cramped = useCrampedScreen();
	useAnnouncement(title);
	return (
		<Screen
			refusals={refusals}
			header={<BackHeader title={t('donation.title')} />}
			footer={footer}
			className={children ? 'gap-3 px-5' : 'justify-center px-5'}
		>
			<View className="items-center gap-2 pb-4 pt-8">
				{!(cramped && children) && <Disc glyph={icon} size={112} />}
				<Text
					role="heading"
					aria-level={2}
					variant="title"
					align="center"
					className="mt-3 max-w-full"
				>
					{title}
				</Text>
				<Text tone="soft" align="center" className="w-full max-w-84">
					{message}
				</Text>
			</View>
			{children}
		</Screen>
	);
}
