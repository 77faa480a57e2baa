import {
	aesDecryptAsync,
	aesEncryptAsync,
	AESEncryptionKey,
	AESSealedData,
	getRandomBytesAsync,
} from 'expo-crypto';

import type { Cipher } from '@/src/services/cipher';

export const KEY_BYTES = 32;

type Pbkdf2 = (...input: Parameters<Cipher['deriveKey']>) => Promise<Uint8Array>;

const labelled = (label: string): { additionalData: Uint8Array } => ({
	additionalData: new TextEncoder().encode(label),
});

/** expo-crypto has no key derivation, so each platform brings its own. */
export function cipherWith(pbkdf2: Pbkdf2): Cipher {
	return {
		randomBytes: getRandomBytesAsync,
		async deriveKey(...input) {
			const key = await AESEncryptionKey.import(await pbkdf2(...input));
			return {
				seal: async (plain, label) =>
					(await aesEncryptAsync(plain, key, labelled(label))).combined(),
				async open(bytes, label) {
					const sealed = AESSealedData.fromCombined(bytes);
					const plain = await aesDecryptAsync(sealed, key, labelled(label));
					// Android returns its whole output buffer, which may be longer than what was written.
					return plain.slice(0, bytes.length - sealed.ivSize - sealed.tagSize);
				},
			};
		},
	};
}
