import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { tint, type Tone } from '@/src/theme/colours';
import { useLook } from '@/src/theme/look';

/** Import each from `lucide-react-native/icons/…`: the package's index holds every icon there is. */
export type Glyph = LucideIcon;

type Props = {
	glyph: Glyph;
	tone?: Tone;
	/** A category's colour, in place of a tone. */
	colour?: string;
	size?: number;
};

const MIRRORED = { transform: [{ scaleX: -1 }] };

/** `directional` turns an arrow round in right-to-left languages. */
export function Icon({
	glyph: Drawing,
	tone = 'ink',
	colour,
	size = 20,
	directional = false,
}: Props & { directional?: boolean }): ReactNode {
	const { colours, rightToLeft } = useLook();
	return (
		<View aria-hidden style={directional && rightToLeft ? MIRRORED : undefined}>
			<Drawing color={colour ?? colours[tone]} size={size} />
		</View>
	);
}

/** A line icon on a wash of its own colour. */
export function Disc({ glyph, tone = 'brand', colour, size = 44 }: Props): ReactNode {
	const { colours } = useLook();
	const ink = colour ?? colours[tone];
	return (
		<View
			className="items-center justify-center rounded-full"
			style={{ width: size, height: size, backgroundColor: tint(ink) }}
		>
			<Icon glyph={glyph} colour={ink} size={Math.round(size * 0.46)} />
		</View>
	);
}
