import type { ReactNode } from 'react';

import { isDay } from '@/src/domain/calendar';
import { fontStyle } from '@/src/theme/fonts';
import { useLook } from '@/src/theme/look';

import type { DayInputProps } from './day-input';

/** The browser's own date field. */
export function DayInput({ label, value, onChange, allowed }: DayInputProps): ReactNode {
	const { scheme, script } = useLook();
	return (
		<input
			type="date"
			aria-label={label}
			value={value ?? ''}
			min={allowed.from}
			max={allowed.to}
			onChange={({ target }) => onChange(isDay(target.value) ? target.value : undefined)}
			className="min-h-12 w-full rounded-field border-2 border-band bg-band px-3 text-[1rem] text-ink focus-within:border-saving"
			style={{ colorScheme: scheme, fontFamily: fontStyle(script, 'regular').fontFamily }}
		/>
	);
}
