import type { Cipher } from './cipher';
import type { Device } from './device';
import type { DocumentPicker } from './documents';
import type { DonationService } from './donation';
import type { FileStore } from './files';
import type { KeyValueStore } from './key-value';
import type { Lifecycle } from './lifecycle';
import type { Notifications } from './notifier';
import type { PhotoPicker } from './photos';
import type { Printer } from './printer';
import type { Scanner } from './scanner';
import type { ShareSheet } from './share-sheet';
import type { SignIn } from './sign-in';
import type { Snapshots } from './snapshots';

/** All that the app needs from outside itself. An entry point hands these in. */
export type Services = {
	cipher: Cipher;
	device: Device;
	documents: DocumentPicker;
	/** Absent until there is somewhere to donate. */
	donations?: DonationService;
	files: FileStore;
	/** Small settings that can be lost without harm. */
	flags: KeyValueStore;
	lifecycle: Lifecycle;
	/** Absent in a browser, which can't notify while the app is closed. */
	notifications?: Notifications;
	scanner: Scanner;
	photos: PhotoPicker;
	/** Tokens: on this device only, and in no backup. */
	secrets: KeyValueStore;
	/** The family server. Nothing calls it until someone creates or joins a family. */
	serverUrl: string;
	shareSheet: ShareSheet;
	printer: Printer;
	snapshots: Snapshots;
	signIn: SignIn;
};
