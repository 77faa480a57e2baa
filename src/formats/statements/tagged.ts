import { remembering } from '@/src/work/remembering';
import { stretch, type Work } from '@/src/work/steps';

import { readAmountColumns, signed } from './amount-column';
import { assemble, joinDescription, markUnusable, type Draft } from './assemble';
import { readDateColumn } from './date-column';
import { settleSign, type SignForm } from './sign';
import type { Question, ReadOptions, SkipReason, Statement } from './statement';
import { directionNamed } from './words/directions';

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
	isCard: boolean;
	skip?: SkipReason;
};

export type TaggedFile = { records: TaggedRecord[] };

/** OFX's own codes for money out. */
const OUT_TYPES = /^(FEE|SRVCHG|CHECK|CASH|DIRECTDEBIT|REPEATPMT)$/;

/** A few banks give all amounts one sign and leave the direction to the type. Else the signs win. */
function signByType(drafts: Draft[], records: TaggedRecord[]): SignForm | undefined {
	const hasMinus = drafts.some(({ amountMinor = 0 }) => amountMinor < 0);
	if (hasMinus && drafts.some(({ amountMinor = 0 }) => amountMinor > 0)) return;
	const directions = records
		.map(({ type = '' }) => type)
		.map(remembering((type) => (OUT_TYPES.test(type) ? -1 : directionNamed(type))));
	if (!directions.includes(-1) || (hasMinus && !directions.includes(1))) return;
	drafts.forEach((draft, index) => {
		const direction = directions[index];
		if (draft.amountMinor && direction)
			draft.amountMinor = Math.abs(draft.amountMinor) * direction;
	});
	return 'doubtful';
}

export function* readTagged({ records }: TaggedFile, options: ReadOptions): Work<Statement> {
	const dateTexts = records.map((record) => record.date ?? '');
	const amountTexts = records.map((record) => record.amount ?? '');
	const dates = yield* stretch(0, 0.3, readDateColumn(dateTexts, options));
	const amounts = yield* stretch(
		0.3,
		0.6,
		readAmountColumns([amountTexts], { currency: records[0]?.currency }, options)
	);
	const drafts = records.map((record, index): Draft => {
		const amount = amounts.columns[0]?.[index];
		const description = joinDescription(record.name, record.memo);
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
	// A card may run its signs the other way from the accounts in the same file.
	const signOf = (ofCards: boolean): Question | undefined => {
		const isOurs = (record?: TaggedRecord): boolean => record?.isCard === ofCards;
		if (!records.some(isOurs)) return;
		const ours = drafts.filter((_, index) => isOurs(records[index]));
		const form = signByType(ours, records.filter(isOurs));
		return settleSign(ours, form ?? (ofCards ? 'unknown' : 'customary'), options);
	};
	const sign = signOf(true) ?? signOf(false);
	return assemble(drafts, [...dates.questions, amounts.question, sign], options);
}
