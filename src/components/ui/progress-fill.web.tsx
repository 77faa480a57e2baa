import { useLayoutEffect, useRef, type ReactNode, type RefObject } from 'react';

import type { FillProps, RingFillProps } from './progress-fill';

/** The browser moves a fill by itself, so Home needn't wait for Reanimated. */
function useGlide<Drawn extends Element>(
	property: string,
	value: number | string,
	duration: number
): RefObject<Drawn | null> {
	const drawn = useRef<Drawn>(null);
	const shown = useRef(value);
	// A CSS transition wouldn't run for a change that was made behind the keypad.
	useLayoutEffect(() => {
		const frames = [{ [property]: shown.current }, { [property]: value }];
		if (shown.current !== value && !matchMedia('(prefers-reduced-motion)').matches)
			drawn.current?.animate(frames, { duration, easing: 'ease-in-out' });
		shown.current = value;
	}, [property, value, duration]);
	return drawn;
}

export function RingFill({ share, colour, duration, ring }: RingFillProps): ReactNode {
	const length = 2 * Math.PI * ring.r;
	const offset = length * (1 - share);
	const drawn = useGlide<SVGCircleElement>('strokeDashoffset', offset, duration);
	return (
		<circle
			{...ring}
			ref={drawn}
			stroke={colour}
			strokeLinecap={share > 0 ? 'round' : 'butt'}
			strokeDasharray={length}
			strokeDashoffset={offset}
		/>
	);
}

export function BarFill({ share, colour, duration }: FillProps): ReactNode {
	const width = `${share * 100}%`;
	const drawn = useGlide<HTMLDivElement>('width', width, duration);
	return (
		<div ref={drawn} style={{ width, height: '100%', borderRadius: 4, background: colour }} />
	);
}
