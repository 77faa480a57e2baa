import { inSteps, type Work } from '@/src/work/steps';

import { STATEMENT_LIMITS } from './limits';
import type { Refusal } from './statement';
import type { TaggedFile, TaggedRecord } from './tagged';

// A split's lines (S, E, $) only divide up the amount on T, so they are left out.
const FIELDS = new Map<string, 'date' | 'amount' | 'name' | 'memo' | 'category'>([
	['D', 'date'],
	['T', 'amount'],
	['U', 'amount'],
	['P', 'name'],
	['M', 'memo'],
	['L', 'category'],
]);
/** Blocks that list accounts, categories and the like, where D and T mean other things. */
const LIST =
	/^!(account|type: ?(cat|class|tag|memori[sz]ed|security|prices|budget|invitem|template))/i;

const MOST_LINES = STATEMENT_LIMITS.rows * 10;

export function* scanQif(text: string): Work<TaggedFile | Refusal> {
	const records: TaggedRecord[] = [];
	let block: 'payments' | 'list' | 'investment' = 'payments';
	let record: TaggedRecord | undefined;
	let [isCard, isAccount] = [false, false];
	let codes = '';

	const lines = text.split('\n', MOST_LINES + 1);
	if (lines.length > MOST_LINES) return 'tooBig';
	yield* inSteps(lines, (untrimmed, index) => {
		const line = untrimmed.trim();
		const code = line.charAt(0);
		// A second date or amount starts a new payment, even if the ^ between them is missing.
		if (
			code === '^' ||
			code === '!' ||
			((code === 'D' || code === 'T') && codes.includes(code))
		) {
			record = undefined;
			codes = '';
		}
		if (code === '!' && !/^!(option|clear)/i.test(line)) {
			block = LIST.test(line) ? 'list' : /invst|port/i.test(line) ? 'investment' : 'payments';
			[isCard, isAccount] = [/ccard/i.test(line), /^!account/i.test(line)];
		}
		// Some banks go from an account straight to its payments, with no line for their type.
		if (isAccount && /^D[\d ]+[-/.][\d ]+[-/.'][\d ]+$/.test(line)) block = 'payments';
		const field = FIELDS.get(code);
		if (!field || block === 'list') return;
		if (!record) {
			const skip = block === 'investment' ? block : undefined;
			records.push((record = { line: index + 1, isCard, skip }));
		}
		if (code === 'D' || code === 'T') codes += code;
		record[field] ||= line.slice(1).trim();
	});

	if (records.length > STATEMENT_LIMITS.rows) return 'tooBig';
	if (records.length === 0) return 'noPayments';
	if (records.every(({ skip }) => skip)) return 'investment';
	return { records };
}
