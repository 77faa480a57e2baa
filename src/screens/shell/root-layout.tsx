import { DarkTheme, DefaultTheme, LocaleProvider, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Column } from '@/src/components/ui/column';
import { ConfirmHost } from '@/src/components/ui/confirm';
import { OverlayHost } from '@/src/components/ui/overlay';
import { RenderSheetContext } from '@/src/components/ui/sheet';
import { ToastHost } from '@/src/components/ui/toast';
import { useLook } from '@/src/theme/look';

import { LazySheet } from './lazy-sheet';
import { ScreenStack } from './screen-stack';
import { useWarmUp } from './use-on-demand';

export function RootLayout(): ReactNode {
	const { scheme, colours, rightToLeft } = useLook();
	const theme = scheme === 'dark' ? DarkTheme : DefaultTheme;
	useWarmUp();
	return (
		<ThemeProvider
			value={{ ...theme, colors: { ...theme.colors, background: colours.canvas } }}
		>
			<LocaleProvider direction={rightToLeft ? 'rtl' : 'ltr'}>
				<View role="main" className="flex-1 bg-canvas">
					<RenderSheetContext value={(props) => <LazySheet {...props} />}>
						<OverlayHost>
							<Column>
								<ScreenStack />
							</Column>
							<ConfirmHost />
						</OverlayHost>
					</RenderSheetContext>
					<ToastHost />
				</View>
			</LocaleProvider>
		</ThemeProvider>
	);
}
