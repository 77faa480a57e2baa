export type DeviceLocale = {
	/** Language tags, most wanted first. */
	languages: string[];
	region?: string;
	currency?: string;
};

export type Device = {
	newId: () => string;
	/** Of the text's UTF-8, in base64. */
	sha256: (text: string) => Promise<string>;
	now: () => Date;
	locale: () => DeviceLocale;
	/** Haptic feedback, where the device has any. */
	feel: (kind: 'tap' | 'success' | 'error') => void;
	readClipboard: () => Promise<string>;
};
