import { cipherWith, KEY_BYTES } from '../common/cipher';

export const cipher = cipherWith(async (password, salt, iterations) => {
	const { subtle } = crypto;
	const secret = await subtle.importKey('raw', password.slice(), 'PBKDF2', false, ['deriveBits']);
	const settings = { name: 'PBKDF2', hash: 'SHA-256', salt: salt.slice(), iterations };
	return new Uint8Array(await subtle.deriveBits(settings, secret, KEY_BYTES * 8));
});
