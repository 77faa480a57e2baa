import type { ReactNode } from 'react';

import { currencySymbol } from '@/src/i18n/currency-names';
import { useFormats } from '@/src/i18n/formats-context';

import { Text } from '../ui/text';
import type { FieldProps } from './field';
import { TextField, type TextBoxProps } from './text-field';

/** An amount among other fields, on the system's keyboard. Read it with `useChecks().amount`. */
export function AmountField(props: FieldProps & TextBoxProps): ReactNode {
	const { locale, currency, number } = useFormats();
	return (
		<TextField
			inputMode="decimal"
			autoComplete="off"
			placeholder={number(0)}
			trailing={
				<Text tone="soft" weight="medium" className="px-3">
					{currencySymbol(locale, currency)}
				</Text>
			}
			{...props}
		/>
	);
}
