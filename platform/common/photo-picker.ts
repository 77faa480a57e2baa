import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';
import { Platform } from 'react-native';

import type { PhotoPicker } from '@/src/services/photos';

/** Sharp in the largest ring on a 3× screen, and under 200 KB even for pure noise. */
const SIDE = 512;
const QUALITY = 0.75;
const MOST_PIXELS = 120_000_000;

/** The manipulator draws the pixels afresh, which leaves the location and all other metadata behind. */
async function smallSquare({ uri, width, height }: ImagePickerAsset): Promise<string> {
	const shorter = Math.min(width, height);
	if (shorter <= 0 || width * height > MOST_PIXELS) throw new Error('Not a usable picture');
	const side = Math.min(shorter, SIDE);

	const context = ImageManipulator.manipulate(uri);
	try {
		context
			.crop({
				originX: Math.floor((width - shorter) / 2),
				originY: Math.floor((height - shorter) / 2),
				width: shorter,
				height: shorter,
			})
			.resize({ width: side, height: side });
		// A canvas would turn the clear parts of a shop's cut-out picture black.
		if (Platform.OS === 'web')
			context.extent({ width: side, height: side, backgroundColor: 'white' });
		const image = await context.renderAsync();
		const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: QUALITY });
		image.release();
		return saved.uri;
	} finally {
		context.release();
	}
}

/** The system's picker hands over one picture, so it needs no permission to read the library. */
export function photoPicker(readBytes: (uri: string) => Promise<Uint8Array>): PhotoPicker {
	return {
		async pick() {
			const { assets } = await launchImageLibraryAsync({
				mediaTypes: 'images',
				allowsEditing: true,
				aspect: [1, 1],
			});
			if (!assets?.[0]) return undefined;
			const uri = await smallSquare(assets[0]);
			return { uri, bytes: await readBytes(uri) };
		},
	};
}
