import { v5 } from 'uuid';

export type Id = string;

/** Stored ids derive from this, so it can never change. */
const NAMESPACE = '6f0c1b0e-52d7-4f0a-9c57-3e8a1d4b7c21';

/** The same parts give the same uuid on every device, which makes a repeated action a no-op. */
export function derivedId(...parts: string[]): Id {
	return v5(parts.join('/'), NAMESPACE);
}
