import { act, render, screen } from '@testing-library/react-native';
import encodeQR from 'qr';
import { AppState, Platform } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';

import { joinLink } from '@/src/protocol/links';

import { Viewfinder } from '../viewfinder';

jest.mock('react-native-vision-camera', () => {
	const { useImperativeHandle } = require('react');
	const { View } = require('react-native');
	return {
		VisionCamera: {},
		Camera({ ref, ...props }) {
			useImperativeHandle(ref, () => ({ takeSnapshot: mockSnapshot }));
			return <View {...props} />;
		},
		useObjectOutput: (options) => options,
		isScannedCode: (object) => 'value' in object,
	};
});

const mockSnapshot = jest.fn();

/** A native image of a QR code, or of a blank wall. */
function pictureOf(text?: string, width = 1_056, height = 900) {
	const modules = text ? encodeQR(text, 'raw', { border: 4, scale: 5 }) : [];
	const isDark = (pixel: number) => modules[Math.floor(pixel / width)]?.[pixel % width];
	return {
		width,
		height,
		dispose: jest.fn(),
		resizeAsync: async (...size: number[]) => pictureOf(text, ...size.map(Math.trunc)),
		async toRawPixelDataAsync() {
			const pixels = new Uint32Array(width * height).map((_, at) =>
				isDark(at) ? 0xff000000 : 0xffffffff
			);
			return { width, height, buffer: pixels.buffer };
		},
	};
}

async function open({
	status = 'not-determined',
	answer = 'authorized',
	cameras = ['back', 'front'],
} = {}) {
	const native = Object.assign(VisionCamera, {
		cameraPermissionStatus: status,
		requestCameraPermission: jest.fn(async () => {
			native.cameraPermissionStatus = answer;
			return answer === 'authorized';
		}),
		createDeviceFactory: async () => ({
			getDefaultCamera: (position) => (cameras.includes(position) ? { position } : undefined),
		}),
	});
	AppState.currentState = 'active';
	const listeners = { onRead: jest.fn(), onProblem: jest.fn() };
	render(<Viewfinder {...listeners} />);
	await act(async () => undefined);
	return { ...listeners, timesAsked: native.requestCameraPermission.mock.calls.length };
}

const camera = () => screen.toJSON()?.props;

test('asks once, then starts the back camera', async () => {
	expect((await open()).timesAsked).toBe(1);
	expect(camera().device).toEqual({ position: 'back' });
});

if (Platform.OS === 'ios') {
	test('reads QR codes with the system’s reader, and skips those without text', async () => {
		const { onRead } = await open();
		camera().outputs[0].onObjectsScanned([{ value: undefined }, { value: 'a link' }]);
		expect([camera().outputs[0].types, onRead.mock.calls]).toEqual([['qr'], [['a link']]]);
	});

	test('typing beside the camera does not restart it', async () => {
		await open();
		const [{ types }] = camera().outputs;
		screen.rerender(<Viewfinder onRead={jest.fn()} onProblem={jest.fn()} />);
		expect(camera().outputs[0].types).toBe(types);
	});
} else {
	test('keeps looking past a preview that isn’t ready or shows no code, until it is closed', async () => {
		jest.useFakeTimers();
		const link = joinLink(
			'https://kelumo.example',
			'6f0c1b0e-52d7-4f0a-9c57-3e8a1d4b7c21',
			'K7QM4XWD'
		);
		const wall = pictureOf();
		mockSnapshot
			.mockReset()
			.mockRejectedValueOnce(new Error('Not ready'))
			.mockResolvedValueOnce(wall)
			.mockResolvedValueOnce(pictureOf(link));
		const { onRead, onProblem } = await open();
		expect(camera().outputs).toBeUndefined();
		await jest.advanceTimersByTimeAsync(700);
		screen.unmount();
		await jest.advanceTimersByTimeAsync(1_000);
		jest.useRealTimers();

		expect([onRead.mock.calls, onProblem.mock.calls]).toEqual([[[link]], []]);
		expect(mockSnapshot).toHaveBeenCalledTimes(3);
		expect(wall.dispose).toHaveBeenCalled();
	});
}

test.each([
	['refused in the dialog', { answer: 'denied' }, 1],
	['refused once on Android, which would let us ask again', { answer: 'not-determined' }, 1],
	['refused earlier', { status: 'denied' }, 0],
	['blocked by parental controls', { status: 'restricted' }, 0],
])('a camera that is %s is reported, and never started', async (_name, phone, asks) => {
	const { onProblem, timesAsked } = await open(phone);

	expect(onProblem.mock.calls).toEqual([['refused']]);
	expect(timesAsked).toBe(asks);
	expect(camera()).toBeUndefined();
});

test('a tablet with only a front camera can still scan', async () => {
	await open({ cameras: ['front'] });
	expect(camera().device).toEqual({ position: 'front' });
});

test('a device without a camera does not crash', async () => {
	const { onProblem } = await open({ cameras: [] });
	expect(onProblem.mock.calls).toEqual([['unavailable']]);
});

test('a camera that fails is reported', async () => {
	const { onProblem } = await open();
	camera().onError(new Error('Camera in use'));
	expect(onProblem).toHaveBeenCalledWith('unavailable');
});

test('the camera is off while the app is in the background', async () => {
	const subscriptions = jest.spyOn(AppState, 'addEventListener');
	await open();
	expect(camera().isActive).toBe(true);
	AppState.currentState = 'background';
	await act(async () => subscriptions.mock.lastCall[1]('background'));
	expect(camera().isActive).toBe(false);
});
