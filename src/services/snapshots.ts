import type { View } from 'react-native';

export type Snapshots = {
	/** The view as a PNG this many pixels wide, however its parents scale it on the screen. */
	take(view: View, pixelWidth: number): Promise<Uint8Array>;
};
