import { cipherWith, KEY_BYTES } from '../common/cipher';

export const cipher = cipherWith(async (password, salt, iterations) => {
	const { pbkdf2 } = await import('react-native-quick-crypto');
	return new Promise((resolve, reject) => {
		pbkdf2(password, salt, iterations, KEY_BYTES, 'sha256', (error, key) =>
			key ? resolve(new Uint8Array(key)) : reject(error)
		);
	});
});
