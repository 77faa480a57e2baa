import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import type { Provider } from '@/src/protocol/calls';
import { largestScale, textStyle } from '@/src/theme/type-scale';

import { Touchable } from '../ui/touchable';

/** Apple and Google each ask for a button no smaller than the other's. */
export const PROVIDER_BUTTON = { height: 54, radius: 16 };

type Props = {
	provider: Provider;
	colours: { fill: string; stroke: string; ink: string };
	logo: ReactNode;
	onPress: () => void;
};

/** In the provider's own colours and wording and the system's typeface, whatever Kelumo's look. */
export function ProviderButton({ provider, colours, logo, onPress }: Props): ReactNode {
	const { t } = useTranslation();
	return (
		<Touchable
			onPress={onPress}
			className="flex-row items-center justify-center gap-3 border px-4 py-2"
			style={{
				minHeight: PROVIDER_BUTTON.height,
				borderRadius: PROVIDER_BUTTON.radius,
				backgroundColor: colours.fill,
				borderColor: colours.stroke,
			}}
		>
			<View aria-hidden>{logo}</View>
			<Text
				maxFontSizeMultiplier={largestScale('heading')}
				className="shrink text-center"
				style={{ ...textStyle('system', 'heading', 'medium'), color: colours.ink }}
			>
				{t(`parent.signIn.${provider}`)}
			</Text>
		</Touchable>
	);
}
