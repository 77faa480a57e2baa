import { decimalText } from '@/src/domain/money/amount';
import { categoryName } from '@/src/i18n/names';
import { remembering } from '@/src/work/remembering';
import { inSteps, type Work } from '@/src/work/steps';

import { entryHeader, exportedEntries, typeNames, type ExportJob } from './export-job';

/** Without it, Excel reads the file in a legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';
/** Locales that write a decimal point and still separate lists with semicolons. */
const SEMICOLON_LOCALE = /^ar-|-(CH|LI)$/;
/** Apostrophes count too, so that an import can tell the one that we add from the user's own. */
const FORMULA = /^'*[-=+@\t\r\n]/;
const NEEDS_QUOTES = /[",;\t\r\n]/;

function cell(text: string): string {
	const inert = FORMULA.test(text) ? `'${text}` : text;
	return NEEDS_QUOTES.test(text) ? `"${inert.replaceAll('"', '""')}"` : inert;
}

/** The entries, with the separator and decimal mark that Excel expects in the locale. */
export function* writeCsv({ notebook, range, t, formats }: ExportJob): Work<string> {
	const mark = formats.decimalMark === ',' ? ',' : '.';
	const gap = mark === ',' || SEMICOLON_LOCALE.test(formats.locale) ? ';' : ',';

	// Each piece brings its own separators, since joining strings is most of the work.
	const names = typeNames(t);
	const piece = (text: string): string => gap + cell(text) + gap;
	const types = { spend: piece(names.spend), income: piece(names.income) };
	const currency = gap + notebook.profile.currency;
	const category = remembering(
		(id) => currency + piece(categoryName(t, notebook.categories.get(id)))
	);
	const note = remembering((text) => cell(text) + gap);
	const goal = remembering((id) => cell(notebook.goals.get(id)?.name ?? ''));

	const lines: string[] = [];
	const steps = inSteps(exportedEntries(notebook.entries, range), (entry) => {
		const { type, amountMinor, goalId } = entry;
		const amount = decimalText(type === 'spend' ? -amountMinor : amountMinor, mark);
		const middle =
			entry.source === 'adjustment'
				? piece(names.adjustment) + amount + currency + piece('')
				: types[type] + amount + category(entry.categoryId);
		const line = entry.date + middle + (entry.note ? note(entry.note) : gap);
		lines.push(goalId ? line + goal(goalId) : line);
	});

	const blocks = [BYTE_ORDER_MARK + entryHeader(t).map(cell).join(gap)];
	for (const share of steps) {
		// Joined at once, a step's pieces are dropped before the collector has to move them.
		blocks.push(lines.splice(0).join(LINE_END));
		yield share;
	}
	return [...blocks, ''].join(LINE_END);
}
