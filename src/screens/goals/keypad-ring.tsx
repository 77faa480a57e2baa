import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GoalRing } from '@/src/components/goals/goal-picture';
import type { Goal } from '@/src/domain/records';
import { usePhotoUri } from '@/src/hooks/use-photo-uri';

/** The header, the amount, the options and the keypad. */
const REST_OF_SCREEN = 690;
const SIZES = { smallest: 64, largest: 120 };

/** The goal as the typed amount would leave it, in whatever room there is above the keypad. */
export function KeypadRing({ goal, savedMinor }: { goal: Goal; savedMinor: number }): ReactNode {
	const photoUri = usePhotoUri(goal.photoId);
	const { top, bottom } = useSafeAreaInsets();
	const room = useWindowDimensions().height - top - bottom - REST_OF_SCREEN;
	if (room < SIZES.smallest) return null;
	return (
		<View className="items-center justify-center" style={{ height: room }}>
			<GoalRing
				icon={goal.icon}
				photoUri={photoUri}
				percent={(savedMinor * 100) / goal.targetMinor}
				size={Math.min(room, SIZES.largest)}
			/>
		</View>
	);
}
