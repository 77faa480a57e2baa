import { createHash, randomBytes } from 'node:crypto';

/** Hexadecimal, because chat apps drop a `-` or `_` from the end of a link. */
export function newToken(): string {
	return randomBytes(20).toString('hex');
}

export function hashToken(token: string): string {
	return createHash('sha256').update(token).digest('hex');
}

export function expiryAfter(now: Date, lifeMs: number): Date {
	return new Date(now.getTime() + lifeMs);
}
