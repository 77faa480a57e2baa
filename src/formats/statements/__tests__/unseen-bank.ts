import fc from 'fast-check';

import { addDays } from '@/src/domain/calendar';
import { decimalText } from '@/src/domain/money/amount';

const sometimes = (oneIn: number) => fc.noBias(fc.nat(oneIn - 1)).map((roll) => roll === 1);

const payment = fc.record({
	size: fc.noBias(fc.integer({ min: 300, max: 250_000 })),
	isIn: sometimes(3),
	daysLater: fc.nat(3),
	hasFee: sometimes(4),
	isAbroad: sometimes(4),
	isPending: sometimes(4),
});

const EXTRAS = ['balance', 'fee', 'abroad', 'id', 'status', 'closing', 'iban'] as const;

/** A statement's traps, and which of its words the reader has never met. */
export const unseenBank = fc.record({
	payments: fc.oneof(
		...[2, 6, 12, 90].map((maxLength) =>
			fc.array(payment, { minLength: 1, maxLength, size: 'max' })
		)
	),
	money: fc.constantFrom('signed', 'card', 'sides', 'cardSides', 'kinds', 'cardKinds', 'wallet'),
	extras: fc.subarray([...EXTRAS]),
	order: fc.array(fc.nat(9), { minLength: 12, maxLength: 12 }),
	isNewestFirst: fc.boolean(),
	date: fc.constantFrom('$1-$2-$3', '$3/$2/$1', '$2/$3/$1', '$3.$2.$1'),
	marks: fc.constantFrom('.', ',', '.,', ',.', 'yen'),
	header: fc.constantFrom('partly', 'unknown', 'missing'),
	unknown: fc.array(sometimes(3), { minLength: 30, maxLength: 30 }),
});

export type UnseenBank = typeof unseenBank extends fc.Arbitrary<infer Bank> ? Bank : never;

const WORDS = `Date,Description,Amount,Debit,Credit,Spent,Type,Balance,Fee,Original amount,
	Original currency,Reference,Status,Statement date,IBAN,Withdrawal,Deposit,Completed,Pending`.split(
	/,\s*/
);

/** A word of no language, which is as long as the word that it stands for. */
const scrambled = (word: string) =>
	word.replace(/[a-z]/gi, (letter) => 'qxzjw'.charAt(letter.charCodeAt(0) % 5));

/**
 * Two things are taken as given, because a file without them can be byte for byte another's: most
 * of a card's or wallet's rows are purchases, and most purchases have gone through.
 */
function historyOf({ payments, money, extras, marks }: UnseenBank) {
	const unit = marks === 'yen' ? 100 : 1;
	const count = { ins: 0, outs: 0, pending: 0 };
	let [date, balance] = ['2026-03-04', money.startsWith('card') ? -900_000 : 9_000_000 * unit];
	return payments.map((each, index) => {
		const pending =
			extras.includes('status') && each.isPending && count.pending + 1 < count.outs;
		const isIn =
			each.isIn && !pending && (!/card|wallet/.test(money) || count.ins + 1 < count.outs);
		count[pending ? 'pending' : isIn ? 'ins' : 'outs']++;
		const minor = each.size * unit * (isIn ? 1 : -1);
		const fee = extras.includes('fee') && each.hasFee ? (25 + (index % 20)) * unit : 0;
		if (!pending) balance += minor - fee;
		date = addDays(date, each.daysLater);
		return { ...each, index, date, minor, fee, pending, balance };
	});
}

/** The file, and the rows that a person would find in it. */
export function statementOf(bank: UnseenBank): { file: string; rows: string[] } {
	const { money, extras, marks, header } = bank;
	const history = historyOf(bank);
	if (bank.isNewestFirst) history.reverse();
	type Column = [name: string, cell: (row: (typeof history)[number]) => string];

	const isUnknown = (word: string) => bank.unknown[WORDS.indexOf(word)];
	const say = (word: string) => (isUnknown(word) ? scrambled(word) : word);
	// Under a header that can be read, an unknown column of unknown words may be anything.
	const seemsOneWay = money === 'wallet' || extras.includes('iban');
	const isOnlyClue = (name: string) =>
		(name === 'Status' && ['Completed', 'Pending'].every(isUnknown)) ||
		(name === 'Type' && seemsOneWay && ['Withdrawal', 'Deposit'].every(isUnknown));
	const named = (name: string) =>
		header === 'unknown' ? scrambled(name) : isOnlyClue(name) ? name : say(name);
	const figure = (minor: number) =>
		marks === 'yen'
			? (minor / 100).toLocaleString('en')
			: decimalText(minor, marks[0]).replace(/\B(?=(\d{3})+\D)/g, marks[1] ?? '');
	// A card counts what its holder owes.
	const turn = money.startsWith('card') ? -1 : 1;

	const signed: Column[] = [['Amount', ({ minor }) => figure(minor * turn)]];
	const sides: Column[] = [
		['Debit', ({ minor }) => (minor < 0 ? figure(-minor) : '')],
		['Credit', ({ minor }) => (minor > 0 ? figure(minor) : '')],
	];
	const kinds: Column[] = [
		[money === 'wallet' ? 'Spent' : 'Amount', ({ minor }) => figure(Math.abs(minor))],
		['Type', ({ minor }) => say(minor < 0 ? 'Withdrawal' : 'Deposit')],
	];
	const more: Record<(typeof EXTRAS)[number], Column[]> = {
		balance: [['Balance', (row) => (row.pending ? '' : figure(row.balance * turn))]],
		fee: [['Fee', ({ fee }) => figure(fee)]],
		abroad: [
			['Original amount', (row) => figure(row.minor * turn * (row.isAbroad ? 2 : 1))],
			['Original currency', ({ isAbroad }) => (isAbroad ? 'USD' : 'EUR')],
		],
		id: [['Reference', ({ index }) => String(481_516_234 + 7 * index)]],
		status: [['Status', ({ pending }) => say(pending ? 'Pending' : 'Completed')]],
		closing: [['Statement date', () => '2026-12-31'.replace(/(.+)-(.+)-(.+)/, bank.date)]],
		iban: turn > 0 ? [['IBAN', () => 'DE02120300000000202051']] : [],
	};
	const groups: Column[][] = [
		[['Date', ({ date }) => date.replace(/(.+)-(.+)-(.+)/, bank.date)]],
		[['Description', ({ index }) => `Corner shop number ${index}`]],
		...(/sides/i.test(money) ? sides : /kinds|wallet/i.test(money) ? kinds : signed).map(
			(column) => [column]
		),
		...extras.map((extra) => more[extra]),
	];
	const columns = groups
		.map((group, index) => ({ group, place: bank.order[index] ?? 0 }))
		.sort((a, b) => a.place - b.place)
		.flatMap(({ group }) => group);
	const lines = history.map((row) => columns.map(([, cell]) => cell(row)));
	if (header !== 'missing') lines.unshift(columns.map(([name]) => named(name)));
	return {
		file: lines.map((cells) => cells.join(';')).join('\n'),
		rows: history.flatMap((row) => (row.pending ? [] : `${row.date} ${row.minor - row.fee}`)),
	};
}
