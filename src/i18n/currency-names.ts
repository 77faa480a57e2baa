import { numberFormat } from './formats';

// Hermes has no `Intl.DisplayNames`, so the words come from a formatted amount, less its digit.
function unitOf(locale: string, currency: string, currencyDisplay: 'name' | 'symbol'): string {
	const options = {
		style: 'currency',
		currency,
		currencyDisplay,
		minimumFractionDigits: 0,
		maximumFractionDigits: 0,
	} as const;
	return numberFormat(locale, options)
		.format(1)
		.replace(/[\p{Nd}\p{Cf}]/gu, '')
		.trim();
}

export function currencyName(locale: string, currency: string): string {
	const name = unitOf(locale, currency, 'name');
	return name.charAt(0).toLocaleUpperCase(locale) + name.slice(1);
}

export function currencySymbol(locale: string, currency: string): string {
	return unitOf(locale, currency, 'symbol');
}
