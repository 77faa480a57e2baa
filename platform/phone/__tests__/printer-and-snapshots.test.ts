import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import { printer } from '../printer';
import { snapshots } from '../snapshots';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
	ImageManipulator: { manipulate: jest.fn() },
	SaveFormat: { PNG: 'png' },
}));

beforeEach(() => jest.clearAllMocks());

function cached(name: string, content: string) {
	const file = new File(Paths.cache, name);
	file.create();
	file.write(content);
	return file;
}

test('a PDF is shared under its own name, and no second copy stays in the cache', async () => {
	const printed = cached('3F2A.pdf', '%PDF');
	jest.mocked(printToFileAsync).mockResolvedValue({ uri: printed.uri, numberOfPages: 1 });
	await printer.sharePdf('kelumo-2027', {
		html: '<p>',
		paper: { width: 595, height: 842, margin: 42 },
	});
	const [uri = '', options] = jest.mocked(shareAsync).mock.calls[0] ?? [];

	expect(jest.mocked(printToFileAsync).mock.calls).toMatchObject([
		[{ html: '<p>', width: 595, height: 842, margins: { top: 42, left: 42 } }],
	]);
	expect([new File(uri).name, await new File(uri).text()]).toEqual(['kelumo-2027.pdf', '%PDF']);
	expect(options).toMatchObject({ mimeType: 'application/pdf' });
	expect(printed.exists).toBe(false);
});

describe('a snapshot', () => {
	function manipulator(renderAsync: () => Promise<unknown>) {
		const context = { resize: jest.fn().mockReturnThis(), release: jest.fn(), renderAsync };
		jest.mocked(captureRef).mockResolvedValue('file:///capture.png');
		jest.mocked(ImageManipulator).manipulate.mockReturnValue(context as never);
		return context;
	}

	test('is resized to the width asked for, as a PNG, and leaves no file behind', async () => {
		const resized = cached('resized.png', 'PNG');
		const saveAsync = jest.fn(async () => ({ uri: resized.uri }));
		const { resize } = manipulator(async () => ({ saveAsync, release: jest.fn() }));

		expect([...(await snapshots.take({} as View, 1080))]).toEqual([80, 78, 71]);
		expect(resize).toHaveBeenCalledWith({ width: 1080 });
		expect(saveAsync).toHaveBeenCalledWith({ format: 'png' });
		expect(resized.exists).toBe(false);
	});

	test('that fails still lets go of the capture', async () => {
		manipulator(() => Promise.reject(new Error('Out of memory')));

		await expect(snapshots.take({} as View, 1080)).rejects.toThrow('Out of memory');
		expect(releaseCapture).toHaveBeenCalledWith('file:///capture.png');
	});
});
