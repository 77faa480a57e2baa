import { act, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';

import { Viewfinder } from '../viewfinder';

// Only the native halves are replaced: the barcode scanner's own hook runs, and hands back its options.
jest.mock('react-native-nitro-modules', () => ({
	NitroModules: {
		createHybridObject: () => ({ createBarcodeScannerOutput: (options) => options }),
	},
}));
jest.mock('react-native-vision-camera', () => ({ Camera: 'Camera', VisionCamera: {} }));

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

test('asks once, then reads QR codes from the back camera and skips those without text', async () => {
	const { onRead, timesAsked } = await open();
	camera().outputs[0].onBarcodeScanned([{ rawValue: undefined }, { rawValue: 'a link' }]);

	expect(timesAsked).toBe(1);
	expect(camera()).toMatchObject({
		device: { position: 'back' },
		outputs: [{ barcodeFormats: ['qr-code'] }],
	});
	expect(onRead.mock.calls).toEqual([['a link']]);
});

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

test('a bad frame does not end the scan, but a failed camera does', async () => {
	const { onProblem } = await open();
	camera().outputs[0].onError(new Error('Unreadable frame'));
	expect(onProblem).not.toHaveBeenCalled();
	camera().onError(new Error('Camera in use'));
	expect(onProblem).toHaveBeenCalledWith('unavailable');
});

test('typing beside the camera does not restart it', async () => {
	await open();
	const [output] = camera().outputs;
	screen.rerender(<Viewfinder onRead={jest.fn()} onProblem={jest.fn()} />);
	expect(camera().outputs[0]).toBe(output);
});

test('the camera is off while the app is in the background', async () => {
	const subscriptions = jest.spyOn(AppState, 'addEventListener');
	await open();
	expect(camera().isActive).toBe(true);
	AppState.currentState = 'background';
	await act(async () => subscriptions.mock.lastCall[1]('background'));
	expect(camera().isActive).toBe(false);
});
