import { Tokenizer } from 'htmlparser2';

import type { Work } from '@/src/work/steps';

import { STATEMENT_LIMITS } from './limits';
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
const ignore = (): void => {};

/** Reads both generations of OFX as a stream of tags, since the first leaves most of them unclosed. */
export function* scanOfx(text: string): Work<TaggedFile | Refusal> {
	const records: TaggedRecord[] = [];
	const lineAt = lineCounter(text);
	const seen = { investment: false, error: false };
	const byId = new Map<string, TaggedRecord>();
	const corrections = new Map<TaggedRecord, string>();
	let record: TaggedRecord | undefined;
	let currency: string | undefined;
	let isCard = false;
	let inInvestment = false;
	let inForeignCurrency = false;
	let [tag, value] = ['', ''];

	function endValue(): void {
		const field = FIELDS.get(tag);
		if (record && field) record[field] ||= value.trim();
		else if (tag === 'CURDEF') currency = currencyNamed(value.trim());
		else if (tag === 'SEVERITY') seen.error ||= /error/i.test(value);
		else if (record && tag === 'FITID') byId.set(value.trim(), record);
		else if (record && tag === 'CORRECTFITID') corrections.set(record, value.trim());
		else if (record && tag === 'CORRECTACTION' && /delete/i.test(value))
			record.skip = 'declined';
		else if (record && tag === 'CURSYM' && inForeignCurrency) {
			record.currency = currencyNamed(value.trim());
		}
		tag = value = '';
	}

	function open(start: number, end: number): void {
		endValue();
		tag = text.slice(start, end).toUpperCase();
		if (tag === 'STMTTRN' || tag === 'STMTTRNP') {
			const skip = inInvestment ? 'investment' : tag === 'STMTTRNP' ? 'pending' : undefined;
			records.push((record = { line: lineAt(start), currency, isCard, skip }));
		} else if (tag.endsWith('STMTRS')) {
			inInvestment = tag === 'INVSTMTRS';
			seen.investment ||= inInvestment;
			isCard = tag === 'CCSTMTRS';
		} else if (tag.endsWith('CURRENCY')) {
			// Under ORIGCURRENCY the amount has been converted already; under CURRENCY it hasn't.
			inForeignCurrency = tag === 'CURRENCY';
		}
	}

	function close(start: number, end: number): void {
		endValue();
		if (/^(STMTTRNP?|BANKTRANLIST|OFX)$/i.test(text.slice(start, end))) record = undefined;
	}

	const tokenizer = new Tokenizer(
		{ xmlMode: true },
		{
			onopentagname: open,
			onclosetag: close,
			ontext: (start, end) => (value += text.slice(start, end)),
			oncdata: (start, end, ending) => (value += text.slice(start, end - ending)),
			ontextentity: (code) => (value += String.fromCodePoint(code)),
			onattribdata: ignore,
			onattribend: ignore,
			onattribentity: ignore,
			onattribname: ignore,
			oncomment: ignore,
			ondeclaration: ignore,
			onend: ignore,
			onopentagend: ignore,
			onprocessinginstruction: ignore,
			onselfclosingtag: ignore,
		}
	);
	for (let at = 0; at < text.length; at += CHUNK) {
		tokenizer.write(text.slice(at, at + CHUNK));
		if (records.length > STATEMENT_LIMITS.rows) return 'tooBig';
		yield at / text.length;
	}
	tokenizer.end();
	// A download that stopped inside a payment may have lost the end of its amount.
	if (record) record.skip ??= 'damaged';
	for (const [correction, id] of corrections) {
		const wrong = byId.get(id);
		if (id && wrong && wrong !== correction) wrong.skip = 'declined';
	}

	if (records.some(({ skip }) => skip !== 'investment')) {
		for (const each of records) each.date = /^\d{8}/.exec(each.date ?? '')?.[0] ?? each.date;
		return { records };
	}
	return seen.investment ? 'investment' : seen.error ? 'bankError' : 'noPayments';
}
