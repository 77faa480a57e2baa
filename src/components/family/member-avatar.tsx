import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CATEGORY_COLOURS } from '@/src/domain/category-colours';
import { tint } from '@/src/theme/colours';
import { useLook } from '@/src/theme/look';

import { Text } from '../ui/text';

const COLOURS = ['orange', 'teal', 'pink', 'indigo', 'blue', 'green', 'purple'] as const;

/** An initial on a tinted disc. The name decides the colour, so it is the same on every phone. */
export function MemberAvatar({ name, size = 44 }: { name: string; size?: number }): ReactNode {
	const { scheme } = useLook();
	const letters = Array.from(name.trim());
	const sum = letters.reduce((total, letter) => total + letter.charCodeAt(0), 0);
	const color = CATEGORY_COLOURS[COLOURS[sum % COLOURS.length] ?? 'stone'][scheme];
	return (
		<View
			aria-hidden
			className="items-center justify-center rounded-full"
			style={{ width: size, height: size, backgroundColor: tint(color) }}
		>
			<Text
				weight="bold"
				align="center"
				allowFontScaling={false}
				style={{ color, fontSize: size * 0.43, lineHeight: size * 0.7 }}
			>
				{letters[0]?.toUpperCase()}
			</Text>
		</View>
	);
}
