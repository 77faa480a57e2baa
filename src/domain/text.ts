const NOT_ASCII = /[^ -~]/;
/** Latin, Greek and Cyrillic accents, Hebrew points and Arabic vowel marks. */
const ACCENTS = /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]/g;
/** Letters that people type without their stroke, and that Unicode doesn't take apart. */
const PLAIN_LETTERS: Record<string, string> = {
	ß: 'ss',
	æ: 'ae',
	œ: 'oe',
	ø: 'o',
	ł: 'l',
	đ: 'd',
	ı: 'i',
	ς: 'σ',
	'’': "'",
};

/** Text for matching, without case or accents. */
export function fold(text: string): string {
	if (!NOT_ASCII.test(text)) return text.toLowerCase();
	return text
		.normalize('NFKD')
		.toLowerCase()
		.replace(ACCENTS, '')
		.replace(/[ßæœøłđıς’]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
		.normalize('NFC');
}

const DIGIT = /\p{Nd}/u;

/** Rewrites the digits of any script as 0–9. */
export function latinDigits(text: string): string {
	if (!NOT_ASCII.test(text)) return text;
	return text.replace(/\p{Nd}/gu, (digit) => {
		// Unicode keeps each script's digits together, in order from zero.
		const code = digit.codePointAt(0) ?? 0;
		let value = 0;
		while (DIGIT.test(String.fromCodePoint(code - value - 1))) value++;
		return String(value % 10);
	});
}

/** What to store for a field that may be left empty. */
export function optionalText(text: string | undefined): string | undefined {
	return text?.trim() || undefined;
}
