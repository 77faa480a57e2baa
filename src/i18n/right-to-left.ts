const RIGHT_TO_LEFT_MARK = '\u200f';
const HEBREW_OR_ARABIC = /[\u05d0-\u06ff]/;
/** A messaging app would take a mark beside a link for part of its address. */
const PLACEHOLDER = /\{\{(?!link\})\w+\}\}/g;

/** It takes the direction of its own first letter, and leaves what is around it in order. */
const isolated = (text: string): string => `\u2068${text}\u2069`;

function directed(sentence: string): string {
	const text = sentence.replace(PLACEHOLDER, isolated);
	// A line runs the way of its first letter, which may be a Latin one: of a name, or of "Kelumo".
	const needsMark = text !== sentence || text.search(HEBREW_OR_ARABIC) > 0;
	return needsMark ? RIGHT_TO_LEFT_MARK + text : text;
}

/** Adds the marks that keep mixed text in order, and the region's digits, so that no translator has to. */
export function rightToLeftCatalogue(words: object, number: (value: number) => string): object {
	const entries = Object.entries(words).map(([key, value]: [string, string | object]) => [
		key,
		typeof value === 'string'
			? directed(value.replace(/\d/g, (digit) => number(Number(digit))))
			: rightToLeftCatalogue(value, number),
	]);
	return Object.fromEntries(entries) as object;
}

export function inOrder(parts: readonly string[], separator: string): string {
	return RIGHT_TO_LEFT_MARK + parts.map(isolated).join(separator);
}
