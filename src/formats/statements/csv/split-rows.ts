import Papa from 'papaparse';

import { finish, type Work } from '@/src/work/steps';

import { lineCounter } from '../lines';
import { isHeader, isPayment, type Row } from './row-kinds';

// A comma and a space comes last, for the files that put one before each quote.
const DELIMITERS = [';', '\t', ',', '~|~', '|', '~', ', '];
/** Also the longest row. */
const CHUNK = 32_768;
const SAMPLE = { characters: 12_000, telling: 6 };

function clean(cell: string): string {
	const text = cell.trim();
	const first = text[0];
	if (first !== '=' && first !== "'" && (first !== '"' || cell[0] === '"')) return text;
	// Quotes that follow a space, and the two ways of keeping text from a spreadsheet's formulas.
	return text.replace(/^=?"(.*)"$|^'(?='*[-=+@\t\n])/, '$1').trim();
}

function splitLine(line: string, delimiter: string): string[] {
	const { data, errors } = Papa.parse<string[]>(line, { delimiter, newline: '\n' });
	if (errors.length === 0) return data[0] ?? [];
	return line.split(delimiter).map((cell) => cell.replace(/^"|"$/g, ''));
}

function* split(text: string, delimiter: string): Work<Row[]> {
	const rows: Row[] = [];
	const lineAt = lineCounter(text);
	let at = 0;

	function add(raw: string[], end: number): void {
		// A spreadsheet that expected another separator saves each whole row as one quoted cell.
		const only = raw.length === 1 && text[at] === '"' ? raw[0] : undefined;
		const cells = (only?.includes(delimiter) ? splitLine(only, delimiter) : raw).map(clean);
		if (cells.some(Boolean)) rows.push({ line: lineAt(at), cells });
		at = end;
	}

	/** A stray quote would swallow the rows after it, so there each line stands alone. */
	function addLines(end: number): void {
		for (const line of text.slice(at, end).replace(/\n$/, '').split('\n')) {
			add(splitLine(line.slice(0, CHUNK), delimiter), at + line.length + 1);
		}
	}

	while (at < text.length) {
		const start = at;
		const chunk = text.slice(start, start + CHUNK);
		const isLast = start + CHUNK >= text.length;
		Papa.parse<string[]>(chunk, {
			delimiter,
			newline: '\n',
			step: ({ data, errors, meta }) => {
				// The row that the chunk cuts short starts the next chunk.
				if (meta.cursor >= chunk.length && !isLast) return;
				if (errors.length > 0) addLines(start + meta.cursor);
				else add(data, start + meta.cursor);
			},
		});
		if (at === start) {
			const end = start + chunk.lastIndexOf('\n') + 1;
			addLines(end > start ? end : text.indexOf('\n', start) + 1 || text.length);
		}
		yield Math.min(1, at / text.length);
	}
	return rows;
}

/** How much like a statement the text looks when split this way. */
function fit(sample: string, delimiter: string): number {
	let [telling, score] = [0, 0];
	for (const { cells } of finish(split(sample, delimiter))) {
		if (cells.length < 2) continue;
		score += 0.001;
		const worth = isHeader(cells) ? 2 : Number(isPayment(cells));
		if (worth === 0) continue;
		// Quotes and separators left at the edge of a cell are the marks of a wrong split.
		score += cells.some((cell) => /^[",;]|"$/.test(cell)) ? worth * 0.9 : worth;
		if (++telling === SAMPLE.telling) break;
	}
	return score;
}

/** The file's rows that aren't blank. Title rows mislead a count of separators, so content decides. */
export function splitRows(text: string): Work<Row[]> {
	const sample = text.trimStart().slice(0, SAMPLE.characters);
	const [best] = DELIMITERS.filter((mark) => sample.includes(mark === ', ' ? ', "' : mark))
		.map((delimiter) => ({ delimiter, score: fit(sample, delimiter) }))
		.sort((a, b) => b.score - a.score);
	return split(text, best?.delimiter ?? ',');
}
