import { vars } from 'nativewind';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { PALETTES, type Palette } from '@/src/theme/colours';
import { useLook } from '@/src/theme/look';

function variablesOf(palette: Palette): Record<string, string> {
	const channels = (hex: string): string =>
		[1, 3, 5].map((at) => Number.parseInt(hex.slice(at, at + 2), 16)).join(' ');
	return vars(
		Object.fromEntries(
			Object.entries(palette).map(([role, hex]) => [`--${role}`, channels(hex)])
		)
	);
}

const VARIABLES = { light: variablesOf(PALETTES.light), dark: variablesOf(PALETTES.dark) };

/** Gives the class names inside it their colours, and the layout its direction. */
export function LookScope({ children }: { children: ReactNode }): ReactNode {
	const { scheme, rightToLeft } = useLook();
	const direction = rightToLeft ? 'rtl' : 'ltr';
	const directed =
		Platform.OS === 'web' ? { dir: direction } : ({ style: { direction } } as const);
	return (
		<View className="flex-1 overflow-hidden" style={VARIABLES[scheme]}>
			<View className="flex-1" {...directed}>
				{children}
			</View>
		</View>
	);
}
