import fc from 'fast-check';
import { expect, it } from 'vitest';

import type { Answers } from '@/src/domain/imports/records';

import { answered } from '../statement';
import { read } from './read';
import { statementOf, unseenBank } from './unseen-bank';

/** The rows that each way of answering gives, so that one question can't excuse another fault. */
function readings(file: string, answers: Answers = {}, done: string[] = []): string[][] {
	const { rows, questions } = read(file, { answers });
	const next = questions.find(({ kind, word }) => !done.includes(`${kind} ${word}`));
	if (!next) return [rows.map(({ date, amountMinor }) => `${date} ${amountMinor}`)];
	return next.options.flatMap((option) =>
		readings(file, answered(answers, next, option), [...done, `${next.kind} ${next.word}`])
	);
}

it('misreads no bank in unknown words without asking about that very thing', () => {
	fc.assert(
		fc.property(unseenBank, (bank) => {
			const { file, rows } = statementOf(bank);
			fc.pre(!read(file).asks.includes('columns'));
			expect(readings(file), file).toContainEqual(rows);
		}),
		{ numRuns: 400 }
	);
});

it('asks about no column or word of the same banks when it knows their words', () => {
	fc.assert(
		fc.property(unseenBank, (bank) => {
			const { file, rows } = statementOf({ ...bank, header: 'partly', unknown: [] });
			expect(read(file).asks.join(), file).not.toMatch(/columns|direction|keep|currency/);
			expect(readings(file), file).toContainEqual(rows);
		}),
		{ numRuns: 150 }
	);
});
