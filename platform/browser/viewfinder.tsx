import { BarcodeDetector } from 'qr/decode.js';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';

import type { ViewfinderProps } from '@/src/services/scanner';

const LOOK_EVERY_MS = 100;

async function scan(
	video: HTMLVideoElement,
	onRead: ViewfinderProps['onRead'],
	signal: AbortSignal
): Promise<void> {
	const stream = await navigator.mediaDevices.getUserMedia({
		video: { facingMode: 'environment', width: { ideal: 1280 } },
	});
	try {
		const detector = new BarcodeDetector({ formats: ['qr_code'] });
		video.srcObject = stream;
		while (!signal.aborted) {
			if (!stream.active) throw new Error('The camera has stopped');
			if (video.readyState >= video.HAVE_CURRENT_DATA) {
				for (const { rawValue } of await detector.detect(video)) onRead(rawValue);
			}
			await new Promise((resolve) => setTimeout(resolve, LOOK_EVERY_MS));
		}
	} finally {
		for (const track of stream.getTracks()) track.stop();
	}
}

export function Viewfinder({ onRead, onProblem }: ViewfinderProps): ReactNode {
	const video = useRef<HTMLVideoElement>(null);
	const read = useEffectEvent(onRead);
	const report = useEffectEvent(onProblem);
	useEffect(() => {
		if (!video.current) return undefined;
		const scanning = new AbortController();
		scan(video.current, (text) => read(text), scanning.signal).catch(({ name }: Error) =>
			report(name === 'NotAllowedError' ? 'refused' : 'unavailable')
		);
		return () => scanning.abort();
	}, []);

	return (
		<video
			ref={video}
			aria-hidden
			autoPlay
			muted
			playsInline
			className="absolute size-full object-cover"
		/>
	);
}
