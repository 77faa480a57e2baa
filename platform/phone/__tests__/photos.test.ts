import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { photos } from '../photos';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
	ImageManipulator: { manipulate: jest.fn() },
	SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => ({
	File: jest.fn((uri) => ({ bytes: async () => `the bytes of ${uri}` })),
}));

/** A phone's context has no `extent`. */
function choosePicture(width: number, height: number) {
	const image = {
		saveAsync: jest.fn(async () => ({ uri: 'file:///small.jpg' })),
		release: jest.fn(),
	};
	const context = {
		crop: jest.fn().mockReturnThis(),
		resize: jest.fn().mockReturnThis(),
		renderAsync: jest.fn(async () => image),
		release: jest.fn(),
	};
	jest.spyOn(ImageManipulator, 'manipulate').mockReturnValue(context);
	jest.mocked(launchImageLibraryAsync).mockResolvedValue({
		canceled: false,
		assets: [{ uri: 'file:///original.heic', width, height }],
	});
	return { context, image };
}

test('a wide photo is cut to its middle, not squeezed, and saved as a small JPEG', async () => {
	const { context, image } = choosePicture(4033, 3024);
	await photos.pick();

	expect(context.crop).toHaveBeenCalledWith({
		originX: 504,
		originY: 0,
		width: 3024,
		height: 3024,
	});
	expect(context.resize).toHaveBeenCalledWith({ width: 512, height: 512 });
	expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test('a small photo is not enlarged, but its original, which may hold a location, is never kept', async () => {
	const { context } = choosePicture(200, 200);

	expect(await photos.pick()).toEqual({
		uri: 'file:///small.jpg',
		bytes: 'the bytes of file:///small.jpg',
	});
	expect(context.resize).toHaveBeenCalledWith({ width: 200, height: 200 });
});

test('backing out of the picker is not a failure', async () => {
	jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

	expect(await photos.pick()).toBeUndefined();
});

test('a picture too large to hold in memory is refused before it is decoded', async () => {
	const { context } = choosePicture(20_000, 20_000);

	await expect(photos.pick()).rejects.toThrow('Not a usable picture');
	expect(context.renderAsync).not.toHaveBeenCalled();
});

test('a picture that fails to decode does not keep its native memory', async () => {
	const { context } = choosePicture(800, 600);
	context.renderAsync.mockRejectedValue(new Error('Could not load the image'));

	await expect(photos.pick()).rejects.toThrow('Could not load the image');
	expect(context.release).toHaveBeenCalled();
});
