/** AES-256-GCM. Sealed bytes are a random 12-byte nonce, the ciphertext and a 16-byte tag. */
export type CipherKey = {
	/** `label` isn't hidden or stored, but the bytes open only under the same one. */
	seal(plain: Uint8Array, label: string): Promise<Uint8Array>;
	/** Rejects for another key or label, or if any byte has changed. */
	open(sealed: Uint8Array, label: string): Promise<Uint8Array>;
};

export type Cipher = {
	randomBytes(length: number): Promise<Uint8Array>;
	/** PBKDF2 with HMAC-SHA-256, off the JavaScript thread. */
	deriveKey(password: Uint8Array, salt: Uint8Array, iterations: number): Promise<CipherKey>;
};
