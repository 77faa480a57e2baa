import type { Draft } from '../assemble';
import { choose, type Question, type ReadOptions } from '../statement';
import { HEADER } from '../words/header-words';
import type { MoneyTable } from './money';

type Use = 'included' | 'extra';

/** A payment that has a fee beside it. */
export type Charge = { draft: Draft; fee: number; balance: number | undefined };

const amountIf = (use: Use, { draft, fee }: Charge): number =>
	(draft.amountMinor ?? 0) - (use === 'extra' ? fee : 0);

function provenUse(charges: Charge[], drafts: Draft[], table: MoneyTable): Use | undefined {
	// The balance before a payment may be anywhere, where rows of several currencies are mixed.
	const known = new Set(table.balances);
	const addingUp = (use: Use): number =>
		charges.filter((charge) =>
			[1, -1].some((way) => known.has((charge.balance ?? NaN) + way * amountIf(use, charge)))
		).length;
	const lean = addingUp('extra') - addingUp('included');
	if (lean !== 0) return lean > 0 ? 'extra' : 'included';
	if (HEADER.inclusive.foundIn(table.moneyName)) return 'included';
	// A fee with a row of its own is counted there.
	const amounts = new Set(drafts.map(({ amountMinor }) => amountMinor));
	return charges.every(({ fee }) => amounts.has(-fee)) ? 'included' : undefined;
}

/** Takes the fees off their payments, if the bank hasn't already. */
export function settleFees(
	all: Charge[],
	drafts: Draft[],
	table: MoneyTable,
	options: ReadOptions
): Question | undefined {
	const charges = all.filter(({ draft }) => !draft.skip && draft.amountMinor);
	const [first] = charges;
	const proven = first ? provenUse(charges, drafts, table) : 'included';
	const isSettled = HEADER.settled.foundIn(table.moneyName);
	const likely: Use[] = isSettled ? ['included', 'extra'] : ['extra', 'included'];
	const uses = proven ? [proven] : likely;
	const chosen = choose(uses, options.answers?.fees);
	const outcomes = first ? uses.map((use) => amountIf(use, first)) : [];
	for (const charge of all) {
		// A fee with no amount beside it can't be inside one.
		charge.draft.amountMinor = amountIf(charge.draft.amountMinor ? chosen : 'extra', charge);
	}
	if (!first || proven) return;
	return { kind: 'fees', options: uses, chosen, example: first.draft.description, outcomes };
}
