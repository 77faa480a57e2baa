import { Parser } from 'htmlparser2';

import type { Work } from '@/src/domain/imports/work';

import { lineCounter } from './lines';
import type { Refusal } from './statement';
import type { TaggedFile, TaggedRecord } from './tagged';
import { currencyNamed } from './words/currencies';

const FIELDS = new Map<string, 'date' | 'amount' | 'name' | 'memo' | 'type'>([
	['DTPOSTED', 'date'],
	['DTTRAN', 'date'],
	['TRNAMT', 'amount'],
	['NAME', 'name'],
	['MEMO', 'memo'],
	['TRNTYPE', 'type'],
]);
const CHUNK = 16_384;
/** Unclosed tags count as nesting, and the parser's time grows with its square. */
const DEEPEST = 2000;

/** Reads both generations of OFX as a stream of tags, since the first leaves most of them unclosed. */
export function* scanOfx(text: string): Work<TaggedFile | Refusal> {
	const records: TaggedRecord[] = [];
	const lineAt = lineCounter(text);
	const seen = { card: false, investment: false, error: false };
	let record: TaggedRecord | undefined;
	let currency: string | undefined;
	let inInvestment = false;
	let inForeignCurrency = false;
	let [tag, value, depth] = ['', '', 0];

	function endValue(): void {
		const field = FIELDS.get(tag);
		if (record && field) record[field] ||= value.trim();
		else if (tag === 'CURDEF') currency = currencyNamed(value.trim());
		else if (tag === 'SEVERITY') seen.error ||= /error/i.test(value);
		else if (record && tag === 'CURSYM' && inForeignCurrency) {
			record.currency = currencyNamed(value.trim());
		}
		tag = value = '';
	}

	function open(name: string): void {
		endValue();
		depth++;
		tag = name.toUpperCase();
		if (tag === 'STMTTRN' || tag === 'STMTTRNP') {
			const skip = inInvestment ? 'investment' : tag === 'STMTTRNP' ? 'pending' : undefined;
			records.push((record = { line: lineAt(parser.startIndex), currency, skip }));
		} else if (tag.endsWith('STMTRS')) {
			inInvestment = tag === 'INVSTMTRS';
			seen.investment ||= inInvestment;
			seen.card ||= tag === 'CCSTMTRS';
		} else if (tag.endsWith('CURRENCY')) {
			// Under ORIGCURRENCY the amount has been converted already; under CURRENCY it hasn't.
			inForeignCurrency = tag === 'CURRENCY';
		}
	}

	function close(name: string, implied: boolean): void {
		depth--;
		if (implied) return;
		endValue();
		if (/^(STMTTRNP?|BANKTRANLIST|OFX)$/i.test(name)) record = undefined;
	}

	const parser = new Parser(
		{ onopentagname: open, onclosetag: close, ontext: (piece) => void (value += piece) },
		{ xmlMode: true }
	);
	for (let at = 0; at < text.length; at += CHUNK) {
		parser.write(text.slice(at, at + CHUNK));
		if (depth > DEEPEST) return 'notAStatement';
		yield at / text.length;
	}
	parser.end();
	// A download that stopped inside a payment may have lost the end of its amount.
	if (record) record.skip ??= 'damaged';

	if (records.some(({ skip }) => skip !== 'investment')) {
		for (const each of records) each.date = /^\d{8}/.exec(each.date ?? '')?.[0] ?? each.date;
		return { records, isCard: seen.card };
	}
	return seen.investment ? 'investment' : seen.error ? 'bankError' : 'noPayments';
}
