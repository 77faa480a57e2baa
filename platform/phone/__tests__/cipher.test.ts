import { nodeCipher } from '@/test/node-cipher';

import { cipher } from '../cipher';

jest.mock('react-native-quick-crypto', () => require('react-native-quick-crypto/jest'));
// expo-crypto's own mock encrypts nothing. This one answers as Android may: with room left over.
jest.mock('expo-crypto', () => {
	const { randomBytes, subtle } = require('node:crypto');
	return {
		AESEncryptionKey: {
			import: (bytes) =>
				subtle.importKey('raw', bytes, 'AES-GCM', false, ['encrypt', 'decrypt']),
		},
		AESSealedData: { fromCombined: (bytes) => ({ bytes, ivSize: 12, tagSize: 16 }) },
		async aesEncryptAsync(plain, key, options) {
			const iv = randomBytes(12);
			const sealed = await subtle.encrypt({ name: 'AES-GCM', iv, ...options }, key, plain);
			return { combined: async () => Uint8Array.of(...iv, ...new Uint8Array(sealed)) };
		},
		async aesDecryptAsync({ bytes }, key, options) {
			const settings = { name: 'AES-GCM', iv: bytes.slice(0, 12), ...options };
			const plain = await subtle.decrypt(settings, key, bytes.slice(12));
			return Uint8Array.of(...new Uint8Array(plain), ...new Uint8Array(16));
		},
	};
});

test('the phone derives the same key and seals the same bytes as any other device', async () => {
	const settings = [Uint8Array.of(1, 2, 3), new Uint8Array(16), 1000] as const;
	const [phone, other] = [
		await cipher.deriveKey(...settings),
		await nodeCipher.deriveKey(...settings),
	];
	const plain = Uint8Array.of(9, 8, 7);

	expect(await other.open(await phone.seal(plain, 'notebook'), 'notebook')).toEqual(plain);
	expect(await phone.open(await other.seal(plain, 'notebook'), 'notebook')).toEqual(plain);
	await expect(phone.open(await other.seal(plain, 'photo-1'), 'photo-2')).rejects.toBeDefined();
});
