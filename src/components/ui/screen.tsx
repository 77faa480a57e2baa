import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AboveKeyboard } from './above-keyboard';
import { FormScroll } from './form-scroll';

type Props = {
	/** A `TabHeader` or `BackHeader`. It doesn't scroll. */
	header?: ReactNode;
	/** The main action, under the thumb and above the keyboard. */
	footer?: ReactNode;
	/** False when the content is a list that scrolls by itself. */
	scroll?: boolean;
	/** On a tab, the tab bar clears the home indicator. */
	tab?: boolean;
	/** For the content, such as `gap-4 px-5` on a form. */
	className?: string;
	children: ReactNode;
};

/** Room under a focused field for its error message. */
const FIELD_CLEARANCE = 48;

/** The frame of every screen: safe areas, scrolling, and room for the keyboard. */
export function Screen({
	header,
	footer,
	scroll = true,
	tab = false,
	className,
	children,
}: Props): ReactNode {
	const insets = useSafeAreaInsets();
	const [footerHeight, setFooterHeight] = useState(0);
	const bottom = tab ? 0 : insets.bottom;
	return (
		<View
			className="flex-1 bg-canvas"
			style={{ paddingTop: insets.top, paddingBottom: bottom }}
		>
			{header}
			{scroll ? (
				<FormScroll
					bottomOffset={footerHeight + FIELD_CLEARANCE}
					keyboardShouldPersistTaps="handled"
					contentContainerStyle={{ flexGrow: 1 }}
				>
					<View className={clsx('grow pb-4', className)}>{children}</View>
				</FormScroll>
			) : (
				<View className={clsx('flex-1', className)}>{children}</View>
			)}
			{footer ? (
				<AboveKeyboard inset={bottom}>
					<View
						className="gap-2 bg-canvas px-5 pb-4 pt-2"
						onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
					>
						{footer}
					</View>
				</AboveKeyboard>
			) : null}
		</View>
	);
}
