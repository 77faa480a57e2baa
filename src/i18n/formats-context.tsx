import { createContext, use, type ReactNode } from 'react';

import { createFormats, type Formats } from './formats';

export const FormatsContext = createContext<Formats | undefined>(undefined);

export function useFormats(): Formats {
	const formats = use(FormatsContext);
	if (!formats) throw new Error('No language is loaded');
	return formats;
}

/** Shows the amounts inside it in someone else's currency. */
export function CurrencyScope({
	currency,
	children,
}: {
	currency: string;
	children: ReactNode;
}): ReactNode {
	const { locale, today } = useFormats();
	return (
		<FormatsContext value={createFormats(locale, currency, today)}>{children}</FormatsContext>
	);
}
