import {
	AppleAuthenticationButton,
	AppleAuthenticationButtonStyle,
	AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import type { ReactNode } from 'react';

import { useLook } from '@/src/theme/look';

import { PROVIDER_BUTTON } from './provider-button';

const STYLES = {
	light: AppleAuthenticationButtonStyle.BLACK,
	dark: AppleAuthenticationButtonStyle.WHITE,
};

export function AppleButton({ onPress }: { onPress: () => void }): ReactNode {
	const { scheme } = useLook();
	return (
		<AppleAuthenticationButton
			buttonType={AppleAuthenticationButtonType.CONTINUE}
			buttonStyle={STYLES[scheme]}
			cornerRadius={PROVIDER_BUTTON.radius}
			style={{ height: PROVIDER_BUTTON.height }}
			onPress={onPress}
		/>
	);
}
