import { getStringAsync } from 'expo-clipboard';
import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { getLocales } from 'expo-localization';

import type { Device } from '@/src/services/device';

const HAPTICS = {
	tap: selectionAsync,
	success: () => notificationAsync(NotificationFeedbackType.Success),
	error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const device: Device = {
	newId: randomUUID,
	sha256: (text) =>
		digestStringAsync(CryptoDigestAlgorithm.SHA256, text, { encoding: CryptoEncoding.BASE64 }),
	now: () => new Date(),
	locale() {
		const locales = getLocales();
		return {
			languages: locales.map(({ languageTag }) => languageTag),
			region: locales[0].regionCode ?? undefined,
			currency: locales[0].currencyCode ?? undefined,
		};
	},
	feel: (kind) => void HAPTICS[kind]().catch(() => undefined),
	readClipboard: () => getStringAsync(),
};
