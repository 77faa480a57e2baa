import { remembering } from '@/src/work/remembering';

import { fold } from '../text';

/** What banks and people write around a shop's name. */
const FILLER = fold(`
	the and for from with card payment purchase debit credit direct contactless visa mastercard maestro
	pos online transfer ref www com ltd inc llc gmbh paypal sumup zettle authorized upi pix sepa
	con para por compra pago tarjeta des les pour avec achat paiement carte prlv vir der die das und mit
	für von kartenzahlung lastschrift auftraggeber empfänger buchungstext per pagamento carta cartão
	het een met van voor betaling betaalautomaat płatność kartą zakup platba kartou plata vásárlás
	αγορά och med kortköp köp køb dankort varekjøp korttiosto osto alışveriş покупка оплата карта для
	شراء קניה thanh toan pembayaran 消费`).split(/\s+/);

const SEPARATORS = /[\s!-&(-/:-@[-`{-~\u00a0-\u00bf\u2010-\u20cf\u3000-\u303f]+/;
// Two characters make a word in Chinese, Japanese and Korean.
const KEYWORD = /^(?:\D{3,}|[\u3040-\ud7af]{2})$/;
/** With fewer shops than this, a word that most rows share may be a favourite shop. */
const ENOUGH_SHOPS = 6;
const SAMPLE = 500;

/** Words that most of a file's shops share, such as the bank's own phrase for a card payment. */
function sharedWords(lists: Iterable<string[]>): Set<string> {
	const counts = new Map<string, number>();
	let shops = 0;
	for (const words of lists) {
		shops++;
		for (const word of words) counts.set(word, (counts.get(word) ?? 0) + 1);
	}
	const shared = [...counts].filter(([, count]) => count >= ENOUGH_SHOPS && count * 2 > shops);
	return new Set(shared.map(([word]) => word));
}

/** Gives the words of a description or a note that can name a shop, in their order. */
export function keywordReader(descriptions: readonly string[]): (text: string) => string[] {
	const filler = new Set(FILLER);
	// Descriptions of one shop mostly differ in their numbers alone.
	const pattern = (text: string): string => text.replace(/\d+/g, '0');
	const wordsOf = remembering((text) => {
		const words = fold(text)
			.replaceAll("'", '')
			.split(SEPARATORS)
			.filter((word) => !filler.has(word));
		const keywords = words.filter((word) => KEYWORD.test(word));
		// H&M and dm have no longer word to go by.
		return keywords.length > 0
			? keywords
			: [words.join('').replaceAll('0', '')].filter(Boolean);
	});
	const lists = descriptions.slice(0, SAMPLE).map((text) => wordsOf(pattern(text)));
	const shared = sharedWords(new Map(lists.map((words) => [words.join(' '), words])).values());
	const keywordsOf = remembering((text) => {
		const words = wordsOf(text);
		const own = words.filter((word) => !shared.has(word));
		return own.length > 0 ? own : words;
	});
	return (text) => keywordsOf(pattern(text));
}

/** A shop goes by its first two keywords, which tell Uber Eats from Uber Trip. */
export function shopOf(keywords: readonly string[]): string {
	return keywords.length > 1 ? `${keywords[0]} ${keywords[1]}` : (keywords[0] ?? '');
}
