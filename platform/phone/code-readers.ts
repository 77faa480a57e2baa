import decodeQR from 'qr/decode.js';
import { useEffect, useEffectEvent, useRef } from 'react';
import { Platform } from 'react-native';
import {
	isScannedCode,
	useObjectOutput,
	type CameraRef,
	type CameraViewProps,
	type ScannedObjectType,
} from 'react-native-vision-camera';

// vision-camera's barcode package is Google's ML Kit, whose usage reports can't be switched off.

/** Returns the props with which a `Camera` reads QR codes. */
type UseCodeReader = (
	onRead: (text: string) => void,
	active: boolean
) => Pick<CameraViewProps, 'outputs' | 'ref'>;

/** A new array would make the output, and with it the camera's session, start again. */
const TYPES: ScannedObjectType[] = ['qr'];

const useSystemReader: UseCodeReader = (onRead) => {
	const output = useObjectOutput({
		types: TYPES,
		onObjectsScanned(objects) {
			for (const { value } of objects.filter(isScannedCode)) if (value) onRead(value);
		},
	});
	return { outputs: [output] };
};

const LOOK_EVERY_MS = 200;
/** Enough for a join code that fills a third of the picture. More would hold up the keyboard. */
const SHORT_SIDE = 480;
/** Looks for a code at half that size, in half the time, and reads it at full size. */
const SEARCH = { nativeLimit: SHORT_SIDE * 0.75 };

/** Rejects until the preview has started, and whenever it shows no code. */
async function readPreview(camera: CameraRef): Promise<string> {
	const snapshot = await camera.takeSnapshot();
	const scale = SHORT_SIDE / Math.min(snapshot.width, snapshot.height);
	const small = await snapshot.resizeAsync(snapshot.width * scale, snapshot.height * scale);
	const { width, height, buffer } = await small.toRawPixelDataAsync();
	for (const image of [snapshot, small]) image.dispose();
	return decodeQR({ width, height, data: new Uint8Array(buffer) }, SEARCH);
}

const useSnapshotReader: UseCodeReader = (onRead, active) => {
	const ref = useRef<CameraRef>(null);
	const read = useEffectEvent(onRead);
	useEffect(() => {
		if (!active) return undefined;
		let looking = true;
		const look = async (): Promise<void> => {
			const text = ref.current && (await readPreview(ref.current).catch(() => undefined));
			if (!looking) return;
			timer = setTimeout(() => void look(), LOOK_EVERY_MS);
			if (text) read(text);
		};
		let timer = setTimeout(() => void look(), LOOK_EVERY_MS);
		return () => {
			looking = false;
			clearTimeout(timer);
		};
	}, [active]);
	return { ref };
};

export const useCodeReader = Platform.OS === 'ios' ? useSystemReader : useSnapshotReader;
