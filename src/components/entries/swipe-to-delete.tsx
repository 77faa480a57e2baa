import { useRecyclingState } from '@shopify/flash-list';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useEffectEvent, useLayoutEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Id } from '@/src/domain/ids';
import { useLook } from '@/src/theme/look';

import { useColumnWidth } from '../ui/column';
import { Icon } from '../ui/icon';

const SLOP = 14;
/** How much of its width a row must travel. A flick counts for the way it would coast. */
const DELETING_SHARE = 0.4;
const COAST_SECONDS = 0.08;
const SLIDE = { duration: 160 };

type Phase = 'resting' | 'held' | 'thrown';

type Props = {
	id: Id;
	/** Resolves to whether the row is gone. If it isn't, it comes back. */
	onDelete: (id: Id) => Promise<boolean>;
	children: (swiping: boolean) => ReactNode;
};

/**
 * A list row that is deleted by a swipe towards the start. The gesture knows no id, so recycling
 * the row doesn't rebuild it, and a row that is recycled mid-swipe lets go without deleting.
 */
export function SwipeToDelete({ id, onDelete, children }: Props): ReactNode {
	const way = useLook().rightToLeft ? 1 : -1;
	const width = useColumnWidth();
	const [phase, setPhase] = useRecyclingState<Phase>('resting', [id]);
	/** Null unless a swipe has hold of the row. */
	const travel = useSharedValue<number | null>(null);
	const slide = useAnimatedStyle(() => ({
		transform: [{ translateX: way * (travel.get() ?? 0) }],
	}));

	const swiping = phase !== 'resting';
	useLayoutEffect(() => (swiping ? () => travel.set(null) : undefined), [swiping, travel]);

	const remove = useEffectEvent(async () => (await onDelete(id)) || setPhase('resting'));
	useEffect(() => {
		if (phase === 'thrown') void remove();
	}, [phase]);

	const hold = (): void => setPhase('held');
	const letGo = (thrown: boolean): void =>
		setPhase((current) => (thrown && current === 'held' ? 'thrown' : 'resting'));
	const pan = Gesture.Pan()
		.withTestId('swipe-to-delete')
		.activeOffsetX(way * SLOP)
		.failOffsetY([-SLOP, SLOP])
		.onStart(() => {
			'worklet';
			travel.set(0);
			scheduleOnRN(hold);
		})
		.onUpdate(({ translationX }) => {
			'worklet';
			if (travel.get() !== null) travel.set(Math.max(0, way * translationX));
		})
		.onEnd(({ translationX, velocityX }, completed) => {
			'worklet';
			if (travel.get() === null) return;
			const reach = way * (translationX + velocityX * COAST_SECONDS);
			const thrown = completed && reach > width * DELETING_SHARE;
			travel.set(
				withTiming(thrown ? width : 0, SLIDE, (finished) => {
					if (finished) scheduleOnRN(letGo, thrown);
				})
			);
		});

	return (
		<>
			{swiping && (
				<View className="absolute inset-0 items-end justify-center bg-danger px-6">
					<Icon glyph={Trash} tone="canvas" size={22} />
				</View>
			)}
			<GestureDetector gesture={pan} touchAction="pan-y">
				<Animated.View style={slide}>
					<View className="bg-canvas">{children(swiping)}</View>
				</Animated.View>
			</GestureDetector>
		</>
	);
}
