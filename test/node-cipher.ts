import { createCipheriv, createDecipheriv, pbkdf2, randomBytes } from 'node:crypto';
import { promisify } from 'node:util';

import type { Cipher } from '@/src/services/cipher';

/** The `Cipher` on Node's own crypto, which shares no code with the phone's or the browser's. */
export const nodeCipher: Cipher = {
	randomBytes: async (length) => new Uint8Array(randomBytes(length)),
	async deriveKey(password, salt, iterations) {
		const key = await promisify(pbkdf2)(password, salt, iterations, 32, 'sha256');
		return {
			async seal(plain, label) {
				const nonce = randomBytes(12);
				const aes = createCipheriv('aes-256-gcm', key, nonce).setAAD(Buffer.from(label));
				const parts = [nonce, aes.update(plain), aes.final(), aes.getAuthTag()];
				return new Uint8Array(Buffer.concat(parts));
			},
			async open(sealed, label) {
				const aes = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, 12))
					.setAAD(Buffer.from(label))
					.setAuthTag(sealed.subarray(-16));
				const parts = [aes.update(sealed.subarray(12, -16)), aes.final()];
				return new Uint8Array(Buffer.concat(parts));
			},
		};
	},
};
