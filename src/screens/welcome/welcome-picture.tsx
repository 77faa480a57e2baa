import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CategoryDisc } from '@/src/components/categories/category-disc';
import { ProgressRing } from '@/src/components/ui/progress';
import { CATEGORY_COLOURS } from '@/src/domain/category-colours';

const { orange, blue, purple, amber, green } = CATEGORY_COLOURS;

const WISHES = [
	{ icon: 'headphones', colour: blue.light, size: 58, place: 'start-0 top-3' },
	{ icon: 'gamepad-2', colour: purple.light, size: 50, place: 'end-2 top-0' },
	{ icon: 'pizza', colour: amber.light, size: 48, place: 'bottom-0 start-2.5' },
	{ icon: 'bike', colour: green.light, size: 64, place: 'bottom-0 end-0' },
];

export function WelcomePicture(): ReactNode {
	return (
		<View aria-hidden className="mb-5 h-45 w-full max-w-74 items-center justify-center">
			<ProgressRing percent={72} tone="brand" size={140} thickness={10}>
				<CategoryDisc category={{ icon: 'piggy-bank', colour: orange.light }} size={114} />
			</ProgressRing>
			{WISHES.map(({ size, place, ...category }) => (
				<View key={category.icon} className={`absolute ${place}`}>
					<CategoryDisc category={category} size={size} />
				</View>
			))}
		</View>
	);
}
