import { clsx } from 'clsx';
import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AboveKeyboard } from './above-keyboard';
import { FormScroll } from './form-scroll';
import { ShownErrorsContext, useScrollToError } from './shown-errors';

type Props = {
	/** A `TabHeader` or `BackHeader`. It doesn't scroll. */
	header?: ReactNode;
	/** The main action, under the thumb and above the keyboard. */
	footer?: ReactNode;
	/** False when the content is a list that scrolls by itself. */
	scroll?: boolean;
	/** On a tab, the tab bar clears the home indicator. */
	tab?: boolean;
	/** How often a form has refused to save. Each time, its first error comes into sight. */
	refusals?: number;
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
	refusals = 0,
	className,
	children,
}: Props): ReactNode {
	const insets = useSafeAreaInsets();
	const [footerHeight, setFooterHeight] = useState(0);
	const scroller = useRef<ComponentRef<typeof FormScroll>>(null);
	const content = useRef<View>(null);
	const errors = useScrollToError(refusals, scroller, content);
	const bottom = tab ? 0 : insets.bottom;
	return (
		<View
			className="flex-1 bg-canvas"
			style={{ paddingTop: insets.top, paddingBottom: bottom }}
		>
			{header}
			{scroll ? (
				<FormScroll
					ref={scroller}
					bottomOffset={footerHeight + FIELD_CLEARANCE}
					keyboardShouldPersistTaps="handled"
					contentContainerStyle={{ flexGrow: 1 }}
				>
					<View ref={content} className={clsx('grow pb-4', className)}>
						<ShownErrorsContext value={errors}>{children}</ShownErrorsContext>
					</View>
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
