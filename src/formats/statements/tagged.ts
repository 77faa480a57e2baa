import { stretch, type Work } from '@/src/domain/imports/work';

import { readAmountColumns, signed } from './amount-column';
import { assemble, joinDescription, markUnusable, type Draft } from './assemble';
import { readDateColumn } from './date-column';
import { settleSign } from './sign';
import type { ReadOptions, SkipReason, Statement } from './statement';

/** A payment in OFX or QIF, where tags say which text is which. */
export type TaggedRecord = {
	line: number;
	date?: string;
	amount?: string;
	name?: string;
	memo?: string;
	/** The bank's word for the kind of payment. */
	type?: string;
	category?: string;
	currency?: string;
	skip?: SkipReason;
};

export type TaggedFile = { records: TaggedRecord[]; isCard: boolean };

export function* readTagged(
	{ records, isCard }: TaggedFile,
	options: ReadOptions
): Work<Statement> {
	const dateTexts = records.map((record) => record.date ?? '');
	const amountTexts = records.map((record) => record.amount ?? '');
	const dates = yield* stretch(0, 0.3, readDateColumn(dateTexts, options));
	const amounts = yield* stretch(
		0.3,
		0.6,
		readAmountColumns([amountTexts], records[0]?.currency, options)
	);
	const drafts = records.map((record, index): Draft => {
		const amount = amounts.columns[0]?.[index];
		const description = joinDescription(record.name ?? '', record.memo ?? '');
		return {
			line: record.line,
			cells: [record.date ?? '', description, record.type ?? '', record.amount ?? ''],
			date: dates.days[index],
			amountMinor: amount && signed(amount),
			description,
			category: record.category,
			currency: record.currency,
			skip: record.skip,
		};
	});
	yield* stretch(0.6, 1, markUnusable(drafts, options.today));
	const sign = settleSign(drafts, isCard ? 'unknown' : 'customary', options);
	return assemble(drafts, [dates.question, amounts.question, sign], options);
}
