import type { Draft } from './assemble';
import { choose, type Question, type ReadOptions } from './statement';
import { CELL } from './words/cell-words';

/**
 * What the file's form says about its signs, before its rows are weighed. Bank accounts show money
 * out below zero by custom; many cards show it above.
 */
export type SignForm = 'proven' | 'customary' | 'unknown' | 'doubtful' | 'reversed';

type Sign = 'asWritten' | 'flipped';

const SAMPLE = 60;
/** This many payments in and none out could still be a bank account's quiet month. */
const QUIET_MONTH = 3;

/** Above zero when words such as "purchase" and "refund" agree with the signs as written. */
function wordVotes(payments: Draft[]): number {
	let votes = 0;
	for (const { cells, amountMinor = 0 } of payments.slice(0, SAMPLE)) {
		const text = cells.join(' ');
		const direction = CELL.receipt.foundIn(text) ? 1 : CELL.purchase.foundIn(text) ? -1 : 0;
		votes += direction * Math.sign(amountMinor);
	}
	return votes;
}

/** Whether the signs can be taken as written, and if not, whether they more likely run backwards. */
function weigh(ins: Draft[], outs: Draft[], form: SignForm): 'settled' | Sign {
	if (form === 'reversed') return 'flipped';
	const votes = wordVotes(ins) + wordVotes(outs);
	const mostlyIn = ins.length > outs.length;
	const clearlyIncome = votes * 2 > Math.min(ins.length, SAMPLE);
	if (form === 'customary') {
		if (mostlyIn && votes < 0) return 'flipped';
		return outs.length > 0 || ins.length <= QUIET_MONTH || clearlyIncome
			? 'settled'
			: 'asWritten';
	}
	if (form === 'unknown' && outs.length > 0) {
		const clearlySpending = outs.length > 2 * ins.length + 2;
		if (votes > 0 || clearlySpending) return 'settled';
		const repays = ({ description }: Draft): boolean => CELL.repayment.foundIn(description);
		if (ins.length > 0 && outs.every(repays) && !ins.some(repays)) return 'flipped';
		if (votes === 0 && !mostlyIn) return 'settled';
	}
	return votes < 0 || (mostlyIn && !clearlyIncome) ? 'flipped' : 'asWritten';
}

/** Asks which way the signs run unless the file settles it, and turns the drafts to the answer. */
export function settleSign(
	drafts: readonly Draft[],
	form: SignForm,
	options: ReadOptions
): Question | undefined {
	if (form === 'proven') return;
	const payments = drafts.filter((draft) => !draft.skip);
	const ins = payments.filter(({ amountMinor = 0 }) => amountMinor > 0);
	const outs = payments.filter(({ amountMinor = 0 }) => amountMinor < 0);
	const likely = weigh(ins, outs, form);
	// A purchase is easier to recognise than a refund from the same shop.
	const sample = (likely === 'flipped' ? ins : outs)[0] ?? payments[0];
	if (!sample?.amountMinor || likely === 'settled') return;

	const signs: Sign[] = [likely, likely === 'flipped' ? 'asWritten' : 'flipped'];
	const chosen = choose(signs, options.answers?.sign);
	const written = sample.amountMinor;
	const outcomes = signs.map((sign) => (sign === 'flipped' ? -written : written));
	if (chosen === 'flipped') {
		for (const payment of payments) payment.amountMinor = -(payment.amountMinor ?? 0);
	}
	return { kind: 'sign', options: signs, chosen, example: sample.description, outcomes };
}
