import { addMonths, type Day } from '@/src/domain/calendar';
import { LIMITS } from '@/src/domain/limits';
import { remembering } from '@/src/work/remembering';
import { inSteps, type Work } from '@/src/work/steps';

import { choose } from './statement';
import type { Question, ReadOptions, SkipReason, Statement } from './statement';
import { CELL } from './words/cell-words';
import { isCurrencyCode } from './words/currencies';

/** A row of any format, read as far as it could be. */
export type Draft = {
	line: number;
	/** What the file says, shown if the row is skipped. */
	cells: readonly string[];
	date: Day | undefined;
	amountMinor: number | undefined;
	description: string;
	category?: string;
	currency?: string;
	/** From Kelumo's own export, where the description is a note to keep exactly. */
	isOwn?: boolean;
	skip?: SkipReason;
};

// A balance row is a short label. A payment's long description may mention a balance in passing.
export const LONGEST_LABEL = 45;

const MARKED_PENDING = /^pending ?[-:*]|[([]pending[)\]]$/i;

/** Why a row is no payment, if its description says so. */
export function skipNamed(text = ''): SkipReason | undefined {
	if (MARKED_PENDING.test(text)) return 'pending';
	if (text.length > LONGEST_LABEL) return;
	if (CELL.balance.foundIn(text)) return 'balance';
	return CELL.hold.foundIn(text) ? 'pending' : undefined;
}

/** Marks the drafts that can't become entries. */
export function* markUnusable(drafts: readonly Draft[], today: Day): Work<void> {
	const latest = addMonths(today, LIMITS.monthsAhead);
	const labelled = remembering(skipNamed);
	const fault = ({ date, amountMinor, description, isOwn }: Draft): SkipReason | undefined => {
		const label = isOwn ? undefined : labelled(description);
		if (label) return label;
		if (date === undefined) return 'badDate';
		if (amountMinor === undefined) return 'badAmount';
		return date < LIMITS.earliestDay || date > latest ? 'farDate' : undefined;
	};
	yield* inSteps(drafts, (draft) => {
		draft.skip ??= fault(draft);
	});
}

/** The payments' currencies: the reader's own first, then the commonest. */
function currenciesOf(drafts: readonly Draft[], own: string | undefined): string[] {
	const counts = new Map<string, number>();
	for (const { currency, skip } of drafts) {
		if (currency && !skip) counts.set(currency, (counts.get(currency) ?? 0) + 1);
	}
	return [...counts]
		.sort((a, b) => Number(b[0] === own) - Number(a[0] === own) || b[1] - a[1])
		.map(([currency]) => currency);
}

function fitted(text: string): string {
	if (text.length <= LIMITS.noteLength) return text;
	// The cut must not leave half an emoji.
	return text.slice(0, LIMITS.noteLength).replace(/[ \ud800-\udbff]+$/, '');
}

/** One line that fits a note, without padding or control characters. */
export function tidy(text: string): string {
	return fitted(text.replace(/[\s\p{Cc}]{2,}|[\p{Cc}\u00a0]/gu, ' ').trim());
}

/** Sorts marked drafts into rows and skipped rows. Nothing is converted, so one currency is kept. */
export function assemble(
	drafts: readonly Draft[],
	asked: (Question | undefined)[],
	options: ReadOptions
): Statement {
	const questions = asked.flatMap((each) =>
		each ? { ...each, example: tidy(each.example) } : []
	);
	for (const draft of drafts) {
		const size = Math.abs(draft.amountMinor ?? 0);
		draft.skip ??= size === 0 ? 'zero' : size > LIMITS.amountMinor ? 'tooLarge' : undefined;
	}
	const currencies = currenciesOf(drafts, options.currency);
	const chosen = choose(currencies, options.answers?.currency);
	if (currencies.length > 1) {
		questions.push({
			kind: 'currency',
			options: currencies,
			chosen,
			example: '',
			outcomes: [],
		});
	}

	const statement: Statement = { rows: [], skipped: [], questions };
	if (isCurrencyCode(chosen)) statement.currency = chosen;
	for (const draft of drafts) {
		const { line, date, amountMinor, category, currency } = draft;
		if (!draft.skip && date && amountMinor && (!currency || currency === chosen)) {
			const description = draft.isOwn ? fitted(draft.description) : tidy(draft.description);
			statement.rows.push({ line, date, amountMinor, description, category });
		} else {
			const text = tidy(draft.cells.filter(Boolean).join(' · '));
			statement.skipped.push({ line, reason: draft.skip ?? 'otherCurrency', text });
		}
	}
	const hasPayments = statement.rows.length > 0 || drafts.some(({ skip }) => skip === 'leftOut');
	return hasPayments ? statement : { ...statement, questions: [] };
}

/** One description from a name and a memo, which often repeat each other. */
export function joinDescription(name = '', memo = ''): string {
	if (!name || !memo) return name || memo;
	const [a, b] = [name.toLowerCase(), memo.toLowerCase()];
	if (a.includes(b)) return name;
	return b.startsWith(a) || /^[\d\s]+$/.test(name) ? memo : `${name} · ${memo}`;
}
