import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import type { Snapshots } from '@/src/services/snapshots';

import { takeBytes } from './take-bytes';

export const snapshots: Snapshots = {
	async take(view, pixelWidth) {
		// At the screen's own density, which differs from phone to phone.
		const capture = await captureRef(view, { format: 'png', result: 'tmpfile' });
		const context = ImageManipulator.manipulate(capture);
		try {
			const image = await context.resize({ width: pixelWidth }).renderAsync();
			const { uri } = await image.saveAsync({ format: SaveFormat.PNG });
			image.release();
			return await takeBytes(uri);
		} finally {
			context.release();
			releaseCapture(capture);
		}
	},
};
