import { remembering } from '@/src/work/remembering';

import { LONGEST_LABEL, tidy, type Draft } from '../assemble';
import { choose, type Question, type ReadOptions } from '../statement';
import { CELL } from '../words/cell-words';
import { directionHinted, directionNamed } from '../words/directions';
import { TEXT_HEADER } from '../words/header-words';
import { statusesUnder } from '../words/statuses';
import { MOST_KINDS } from './guess-words';
import type { Money } from './money';
import { isBlank } from './survey';

const NO_WORD = '-';

type Group = { word: string; rows: [Draft, ...Draft[]] };

/** The payments by what the file says of them, the commonest word first. */
function groupsOf(drafts: readonly Draft[], wordOf: (draft: Draft) => string | undefined): Group[] {
	const groups = new Map<string, Group>();
	const tidied = remembering((cell) => tidy(cell.normalize()) || NO_WORD);
	for (const draft of drafts) {
		if (draft.skip || !draft.amountMinor) continue;
		const word = tidied(wordOf(draft) ?? '');
		const group = groups.get(word);
		if (group) group.rows.push(draft);
		else groups.set(word, { word, rows: [draft] });
	}
	return [...groups.values()].sort((a, b) => b.rows.length - a.rows.length);
}

/** Asks which way the money went for each word that doesn't say, and turns its rows that way. */
export function settleDirections(
	undirected: readonly Draft[],
	column: number | undefined,
	{ values, likely }: Money,
	{ answers }: ReadOptions
): Question[] {
	const groups = groupsOf(undirected, ({ cells }) => cells[column ?? -1]);
	const hasSpending = values.some((value = 0) => value < 0);
	return groups.flatMap(({ word, rows }, rank) => {
		const isAsked = rank < MOST_KINDS && word !== '/' && !CELL.neutral.is(word);
		// Most rows are spending, so of two kinds the rarer is money in.
		const isSecond = rank === groups.length - 1 && rank === (hasSpending ? 0 : 1);
		const isIn = (directionHinted(word) ?? likely ?? (isSecond ? 1 : -1)) > 0;
		const options = isIn ? (['in', 'out'] as const) : (['out', 'in'] as const);
		const all = [...options, 'skip' as const];
		const chosen = isAsked ? choose(all, answers?.direction?.[word]) : 'skip';
		const turned = (option: typeof chosen, { amountMinor = 0 }: Draft): number =>
			Math.abs(amountMinor) * { in: 1, out: -1, skip: 0 }[option];
		const outcomes = all.map((option) => turned(option, rows[0]));
		for (const row of rows) {
			if (chosen === 'skip') row.skip = isAsked ? 'leftOut' : 'noDirection';
			else row.amountMinor = turned(chosen, row);
		}
		const example = [...new Set([word, rows[0].description])]
			.filter((text) => !isBlank(text))
			.join(' · ');
		return isAsked ? { kind: 'direction', word, options: all, chosen, example, outcomes } : [];
	});
}

function settleKeeping(
	{ word, rows }: Group,
	options: ('keep' | 'skip')[],
	{ answers }: ReadOptions
): Question {
	const chosen = choose(options, answers?.keep?.[word]);
	if (chosen === 'skip') for (const row of rows) row.skip = 'leftOut';
	return { kind: 'keep', word, options, chosen, example: word, outcomes: [] };
}

/** Asks about each unknown status, unless it can only be the word for "booked", and skips as answered. */
export function settleStatuses(
	drafts: readonly Draft[],
	column: number | undefined,
	header: string[],
	options: ReadOptions
): Question[] {
	// A column of types may say "Pending", but its other words aren't statuses.
	if (column === undefined || TEXT_HEADER.type.foundIn(header[column] ?? '')) return [];
	const groups = groupsOf(drafts, ({ cells }) => cells[column]);
	const payments = groups.reduce((sum, { rows }) => sum + rows.length, 0);
	const statusOf = statusesUnder(header[column]);
	const unknown = groups.filter(
		({ word }) => !isBlank(word) && !statusOf(word) && !directionNamed(word)
	);
	const hasBooked = groups.some(({ word }) => statusOf(word));
	const open = unknown.filter(({ rows }) => hasBooked || rows.length * 2 <= payments);
	return open.slice(0, MOST_KINDS).map((group) => {
		const example = [header[column], group.word].filter(Boolean).join(': ');
		return { ...settleKeeping(group, ['keep', 'skip'], options), example };
	});
}

/** Skips the sums that a table starts or ends with, and gives the rows there that may be sums too. */
export function markSums(drafts: readonly Draft[]): Draft[] {
	const payments = drafts.filter(({ skip }) => !skip);
	const total = payments.reduce((sum, { amountMinor = 0 }) => sum + amountMinor, 0);
	return [drafts, [...drafts].reverse()].flatMap((fromEdge) => {
		const edge: Draft[] = [];
		for (const draft of fromEdge) {
			const { description, amountMinor = 0 } = draft;
			const addsUp = amountMinor * 2 === total;
			if (addsUp && CELL.total.starts(description)) draft.skip ??= 'balance';
			const isLabel =
				description.length <= LONGEST_LABEL && CELL.maybeBalance.starts(description);
			// Round amounts add up by chance.
			const isTotal = addsUp && payments.length > 3 && amountMinor % 100 !== 0;
			if (!draft.skip && !isLabel && !isTotal) break;
			edge.push(draft);
		}
		// A block of balances often gives the same figure under two names.
		const known = new Set(edge.map((each) => each.skip === 'balance' && each.amountMinor));
		if (edge.some(({ skip, amountMinor }) => !skip && known.has(amountMinor)))
			for (const draft of edge) draft.skip ??= 'balance';
		return edge;
	});
}

/** Asks about rows that seem to have moved no money, and skips as answered. */
export function settleSuspects(suspects: readonly Draft[], options: ReadOptions): Question[] {
	return groupsOf(suspects, ({ description, date }) => description || date)
		.slice(0, MOST_KINDS)
		.map((group) => settleKeeping(group, ['skip', 'keep'], options));
}
