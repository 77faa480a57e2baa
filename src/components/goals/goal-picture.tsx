import type { ReactNode } from 'react';
import { Image, View } from 'react-native';

import { glyphNamed } from '../named-icons';
import { Disc } from '../ui/icon';
import { ProgressRing } from '../ui/progress';

type Props = { icon: string; photoUri?: string; size: number; reached?: boolean };

/** The goal's icon, with its photo over it once that has loaded. */
export function GoalPicture({ icon, photoUri, size, reached }: Props): ReactNode {
	return (
		<View aria-hidden>
			<Disc glyph={glyphNamed(icon)} tone={reached ? 'income' : 'saving'} size={size} />
			{photoUri !== undefined && (
				<Image
					source={{ uri: photoUri }}
					accessibilityIgnoresInvertColors
					style={{
						position: 'absolute',
						width: size,
						height: size,
						borderRadius: size / 2,
					}}
				/>
			)}
		</View>
	);
}

export function GoalRing({
	percent,
	size,
	...picture
}: Omit<Props, 'reached'> & { percent: number }): ReactNode {
	const thickness = Math.round(size / 14);
	const reached = percent >= 100;
	return (
		<ProgressRing
			percent={percent}
			size={size}
			thickness={thickness}
			tone={reached ? 'income' : 'saving'}
		>
			<GoalPicture {...picture} size={size - 2 * thickness - 6} reached={reached} />
		</ProgressRing>
	);
}
