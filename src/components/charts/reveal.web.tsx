import { useEffectEvent, useLayoutEffect, useRef, type ReactNode, type RefObject } from 'react';

import { REVEAL_MS } from '@/src/theme/motion';

import type { RingCoverProps, RisingProps } from './reveal';

const TIMING = { duration: REVEAL_MS, easing: 'cubic-bezier(0.33, 1, 0.67, 1)' };

/** Plays once, on mounting. Reanimated would run each frame on the thread that is still drawing the screen. */
function useReveal<Drawn extends Element>(
	frames: PropertyIndexedKeyframes
): RefObject<Drawn | null> {
	const drawn = useRef<Drawn>(null);
	const play = useEffectEvent(() => drawn.current?.animate(frames, TIMING));
	useLayoutEffect(() => {
		if (!matchMedia('(prefers-reduced-motion)').matches) play();
	}, []);
	return drawn;
}

export function Rising({ floor, children }: RisingProps): ReactNode {
	const drawn = useReveal<HTMLDivElement>({ transform: ['scaleY(0)', 'none'] });
	return (
		<div
			ref={drawn}
			style={{ position: 'relative', transformOrigin: `50% calc(100% - ${floor}px)` }}
		>
			{children}
		</div>
	);
}

export function RingCover(ring: RingCoverProps): ReactNode {
	const length = 2 * Math.PI * ring.r;
	const drawn = useReveal<SVGCircleElement>({
		strokeDashoffset: [2 * length, length],
		opacity: [1, 1],
	});
	return <circle {...ring} ref={drawn} fill="none" strokeDasharray={length} opacity={0} />;
}
