import { useEffect, useEffectEvent, useState, useSyncExternalStore, type ReactNode } from 'react';
import { AppState, StyleSheet } from 'react-native';
import { Camera, VisionCamera, type CameraDevice } from 'react-native-vision-camera';

import type { CameraProblem, ViewfinderProps } from '@/src/services/scanner';

import { useCodeReader } from './code-readers';

// The library's hooks can't tell "no camera" from "not yet".
async function findCamera(): Promise<CameraDevice | CameraProblem> {
	if (VisionCamera.cameraPermissionStatus === 'not-determined')
		await VisionCamera.requestCameraPermission();
	if (VisionCamera.cameraPermissionStatus !== 'authorized') return 'refused';
	const cameras = await VisionCamera.createDeviceFactory();
	return cameras.getDefaultCamera('back') ?? cameras.getDefaultCamera('front') ?? 'unavailable';
}

function onAppStateChange(listener: () => void): () => void {
	const subscription = AppState.addEventListener('change', listener);
	return () => subscription.remove();
}

export function Viewfinder({ onRead, onProblem }: ViewfinderProps): ReactNode {
	const [device, setDevice] = useState<CameraDevice>();
	const appState = useSyncExternalStore(onAppStateChange, () => AppState.currentState);
	const reader = useCodeReader(onRead, appState === 'active');

	const report = useEffectEvent(onProblem);
	useEffect(() => {
		findCamera().then(
			(found) => (typeof found === 'string' ? report(found) : setDevice(found)),
			() => report('unavailable')
		);
	}, []);

	if (!device) return null;
	return (
		<Camera
			style={StyleSheet.absoluteFill}
			device={device}
			{...reader}
			isActive={appState === 'active'}
			// Android's default surface can't be clipped or drawn over.
			implementationMode="compatible"
			onError={() => onProblem('unavailable')}
		/>
	);
}
