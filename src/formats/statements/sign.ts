import type { Draft } from './assemble';
import { choose, type Question, type ReadOptions } from './statement';
import { CELL } from './words/cell-words';

/** What the file's form says about its signs, before its rows are weighed. */
export type SignForm =
	| 'proven'
	/** A bank account's, which shows money out below zero. Many cards show it above. */
	| 'customary'
	/** A seller's, where a sale is money in. */
	| 'takings'
	/** A balance follows the signs, but it may be a card's debt. */
	| 'balanced'
	| 'unknown'
	| 'doubtful'
	| 'reversed';

type Sign = 'asWritten' | 'flipped';

const LIKELY_AS_WRITTEN: Sign[] = ['asWritten', 'flipped'];
const LIKELY_FLIPPED: Sign[] = ['flipped', 'asWritten'];

const SAMPLE = 60;
/** This many payments in and none out could still be a bank account's quiet month. */
const QUIET_MONTH = 3;

/** 1 when a word such as "purchase" or "refund" agrees with the sign as written, -1 when it doesn't. */
function vote({ cells, amountMinor = 0 }: Draft): number {
	const text = cells.join(' ');
	if (CELL.maybeReceipt.foundIn(text)) return amountMinor < 0 ? -1 : 0;
	const direction = CELL.receipt.foundIn(text) ? 1 : CELL.purchase.foundIn(text) ? -1 : 0;
	return direction * Math.sign(amountMinor);
}

const votesOf = (payments: Draft[]): number =>
	payments.slice(0, SAMPLE).reduce((sum, payment) => sum + vote(payment), 0);

const repays = ({ description }: Draft): boolean => CELL.repayment.foundIn(description);

const isThanked = ({ cells }: Draft): boolean => CELL.repaymentReceived.foundIn(cells.join(' '));

/** Whether a row such as "Payment, thank you" is below zero, and no word agrees with its sign. */
function showsCardSigns(ins: Draft[], outs: Draft[]): boolean {
	const [someIn, someOut] = [ins.slice(0, SAMPLE), outs.slice(0, SAMPLE)];
	return (
		ins.length >= outs.length &&
		someOut.some(isThanked) &&
		[...someIn, ...someOut].every((payment) => vote(payment) <= 0)
	);
}

/** The ways that the signs may run, likeliest first. */
function possibleSigns(ins: Draft[], outs: Draft[], form: SignForm): Sign[] {
	if (form === 'reversed') return LIKELY_FLIPPED;
	if (form === 'takings') return outs.length > 0 ? ['asWritten'] : LIKELY_AS_WRITTEN;
	const votes = votesOf(ins) + votesOf(outs);
	const mostlyIn = ins.length > outs.length;
	// With no minus anywhere, any row that doesn't say that it is income may be spending.
	const weighed = Math.min(ins.length, SAMPLE);
	const clearlyIncome = outs.length > 0 ? votes * 2 > weighed : votes === weighed;
	if (form === 'balanced') {
		if (!mostlyIn || votes > 0) return ['asWritten'];
		return votes < 0 ? LIKELY_FLIPPED : LIKELY_AS_WRITTEN;
	}
	if (form === 'customary') {
		if (mostlyIn && votes < 0) return LIKELY_FLIPPED;
		const isOrdinary = outs.length > 0 || ins.length <= QUIET_MONTH || clearlyIncome;
		return isOrdinary ? ['asWritten'] : LIKELY_AS_WRITTEN;
	}
	if (form === 'unknown') {
		const clearlySpending = outs.length > 2 * ins.length + 2;
		if (clearlyIncome || clearlySpending || (votes > 0 && outs.length > 0))
			return ['asWritten'];
		if (showsCardSigns(ins, outs)) return ['flipped'];
		const onlyRepays =
			ins.length > 0 && outs.length > 0 && outs.every(repays) && !ins.some(repays);
		if (onlyRepays) return LIKELY_FLIPPED;
		if (votes === 0 && outs.length > ins.length) return ['asWritten'];
	}
	if (form === 'doubtful' && ins.length === 0 && outs.every(isThanked)) return ['flipped'];
	return votes < 0 || (mostlyIn && !clearlyIncome) ? LIKELY_FLIPPED : LIKELY_AS_WRITTEN;
}

/** Asks which way the signs run unless the file settles it, and turns the drafts to the answer. */
export function settleSign(
	drafts: readonly Draft[],
	form: SignForm,
	options: ReadOptions
): Question | undefined {
	if (form === 'proven') return;
	const payments = drafts.filter((draft) => !draft.skip && draft.amountMinor);
	const ins = payments.filter(({ amountMinor = 0 }) => amountMinor > 0);
	const outs = payments.filter(({ amountMinor = 0 }) => amountMinor < 0);
	const signs = possibleSigns(ins, outs, form);
	// A purchase is easier to recognise than a refund from the same shop.
	const sample = (signs[0] === 'flipped' ? ins : outs)[0] ?? payments[0];
	const written = sample?.amountMinor ?? 0;

	const chosen = choose(signs, options.answers?.sign);
	if (chosen === 'flipped') {
		for (const payment of payments) payment.amountMinor = -(payment.amountMinor ?? 0);
	}
	if (!sample || signs.length < 2) return;
	const outcomes = signs.map((sign) => (sign === 'flipped' ? -written : written));
	return { kind: 'sign', options: signs, chosen, example: sample.description, outcomes };
}
