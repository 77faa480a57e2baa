import { latinDigits } from '@/src/domain/text';

/** Writes a date or an amount with ASCII digits, marks and spaces, and no direction controls. */
export function plainFigures(text: string): string {
	if (!/[^ -~]/.test(text)) return text;
	return latinDigits(text)
		.replace(/[\uff01-\uff5e]/g, (wide) => wide.normalize('NFKC'))
		.replace(/[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
		.replace(/[\u2010-\u2015\u2212▲△]/g, '-')
		.replace(/[’´٬]/g, "'")
		.replace(/٫/g, '.')
		.replace(/،/g, ',')
		.replace(/\s/g, ' ')
		.trim();
}
