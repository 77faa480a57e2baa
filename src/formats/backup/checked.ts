import * as z from 'zod';

import { BackupError } from './problem';

export const FORMAT_VERSION = 1;

export function parseJson(text: string): unknown {
	try {
		return JSON.parse(text);
	} catch {
		throw new BackupError('damaged');
	}
}

export function checked<Value>(schema: z.ZodType<Value>, value: unknown): Value {
	const result = schema.safeParse(value);
	if (!result.success) throw new BackupError('damaged');
	return result.data;
}

const versionSchema = z.object({ version: z.int().positive() });

/** Looks at the version first, since a later one may have any other shape. */
export function readVersioned<Value>(schema: z.ZodType<Value>, text: string): Value {
	const value = parseJson(text);
	if (checked(versionSchema, value).version > FORMAT_VERSION) throw new BackupError('newer');
	return checked(schema, value);
}

export function within(limit: number, size: number): void {
	if (size > limit) throw new BackupError('tooLarge');
}
