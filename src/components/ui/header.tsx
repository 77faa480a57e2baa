import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './button';
import { goBack } from './go-back';
import { Text } from './text';
import { useBackButton } from './use-back-button';

/** The large title of a tab. Children go at its end. */
export function TabHeader({ title, children }: { title: string; children?: ReactNode }): ReactNode {
	return (
		<View className="min-h-15 flex-row flex-wrap content-center items-center justify-between gap-x-3 px-5 py-2">
			<Text role="heading" variant="title" className="shrink">
				{title}
			</Text>
			{children}
		</View>
	);
}

type BackHeaderProps = {
	title?: string;
	/** Cuts a title of the user's own short. Ours always show whole. */
	titleLines?: number;
	onBack?: () => void;
	children?: ReactNode;
};

/** The top of a screen that was opened from another. Children go at its end. */
export function BackHeader({
	title,
	titleLines,
	onBack = goBack,
	children,
}: BackHeaderProps): ReactNode {
	const { t } = useTranslation();
	useBackButton(onBack === goBack ? undefined : onBack);
	return (
		<View className="min-h-14 flex-row items-center px-2.5">
			<IconButton label={t('common.back')} icon={ChevronLeft} directional onPress={onBack} />
			<View className="flex-1 flex-row flex-wrap items-center justify-end">
				<View className="grow basis-1/2 px-0.5">
					{title !== undefined && (
						<Text
							role="heading"
							variant="subheading"
							numberOfLines={titleLines}
							maxFontSizeMultiplier={1.4}
						>
							{title}
						</Text>
					)}
				</View>
				{children}
			</View>
		</View>
	);
}
