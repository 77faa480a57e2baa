import type { ReactNode } from 'react';

import { DayInput, type DayInputProps } from './day-input';
import { Field, type FieldProps } from './field';

/** A browser lets any date be typed, so check the value with `useChecks().day`. */
export function DateField({ hint, error, ...input }: FieldProps & DayInputProps): ReactNode {
	return (
		<Field label={input.label} hint={hint} error={error}>
			<DayInput {...input} />
		</Field>
	);
}
