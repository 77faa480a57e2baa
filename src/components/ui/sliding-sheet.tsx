import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLook } from '@/src/theme/look';

import { Backdrop } from './backdrop';
import { IconButton } from './button';
import { Column } from './column';
import { Overlay } from './overlay';
import type { ShownSheetProps } from './sheet';
import { Text } from './text';

export const SLIDE = { duration: 220, easing: Easing.out(Easing.cubic) };
const FULL_HEIGHT = ['100%'];
const TOP_GAP = 48;

export function SlidingSheet({
	open,
	onClose,
	onGone,
	title,
	tall = false,
	children,
}: ShownSheetProps): ReactNode {
	const { t } = useTranslation();
	const { colours } = useLook();
	const insets = useSafeAreaInsets();
	const sheet = useRef<BottomSheet>(null);
	const index = useSharedValue(-1);
	const dimming = useAnimatedStyle(() => ({ opacity: Math.min(1, index.get() + 1) }));

	// A timer ends it, since the sheet reports no closing if it hadn't finished opening.
	const gone = useEffectEvent(onGone);
	useEffect(() => {
		if (open) return sheet.current?.snapToIndex(0);
		sheet.current?.close();
		const timer = setTimeout(gone, SLIDE.duration);
		return () => clearTimeout(timer);
	}, [open]);

	return (
		<Overlay label={title} onClose={onClose}>
			<Animated.View style={[StyleSheet.absoluteFill, dimming]}>
				<Backdrop onPress={onClose} />
			</Animated.View>
			<Column>
				<BottomSheet
					ref={sheet}
					accessible={false}
					accessibilityRole={null}
					accessibilityLabel={null}
					animatedIndex={index}
					animationConfigs={SLIDE}
					backgroundComponent={null}
					handleComponent={null}
					enableDynamicSizing={!tall}
					enablePanDownToClose
					snapPoints={tall ? FULL_HEIGHT : undefined}
					topInset={insets.top + TOP_GAP}
					onClose={() => open && onClose()}
					style={[styles.surface, { backgroundColor: colours.canvas }]}
				>
					<BottomSheetScrollView
						stickyHeaderIndices={[0]}
						keyboardShouldPersistTaps="handled"
					>
						<View className="bg-canvas pt-2">
							<View className="h-1 w-9 self-center rounded-full bg-line" />
							<View className="flex-row items-center pb-1 pe-2.5 ps-5">
								<Text
									role="heading"
									aria-level={2}
									variant="heading"
									className="flex-1 py-2"
								>
									{title}
								</Text>
								<IconButton
									label={t('common.close')}
									icon={X}
									tone="soft"
									onPress={onClose}
								/>
							</View>
						</View>
						<View style={{ paddingBottom: insets.bottom + 16 }}>{children}</View>
					</BottomSheetScrollView>
				</BottomSheet>
			</Column>
		</Overlay>
	);
}

const styles = StyleSheet.create({
	surface: { borderTopLeftRadius: 24, borderTopRightRadius: 24, overflow: 'hidden' },
});
