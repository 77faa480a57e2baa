import type { ComponentType } from 'react';

/** `unavailable`: there is no camera, or it won't start. */
export type CameraProblem = 'refused' | 'unavailable';

export type ViewfinderProps = {
	/** Called for every frame that shows a QR code, so many times for one code. */
	onRead: (text: string) => void;
	onProblem: (problem: CameraProblem) => void;
};

export type Scanner = {
	/** A view that fills its parent, asks for the camera, and holds it for as long as it is mounted. */
	load(): Promise<{ Viewfinder: ComponentType<ViewfinderProps> }>;
	/** Absent in a browser, which lets no page open its settings. */
	openSettings?: () => Promise<void>;
};
