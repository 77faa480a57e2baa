import { CURRENCIES } from '@/src/domain/money/currencies';

/** Older statements and wallets also hold currencies that a notebook can't be kept in. */
const CODES = new Set([...CURRENCIES, 'BGN', 'HRK', 'LTL', 'LVL', 'BTC', 'ETH']);

/** Signs and names, each with its code. One that several currencies share stands for itself. */
const SIGNS = new Map(
	`EUR € eur euro euros, GBP £, USD us$ $us 美元, CAD ca$ c$, AUD a$ au$, NZD nz$, HKD hk$, SGD s$,
	MXN mx$, TWD nt$, BRL r$, INR ₹, KRW ₩ ￦ 원, RUB ₽ руб р rur, UAH ₴ грн, TRY ₺ tl, ILS ₪ שח ש"ח,
	THB ฿ บาท, VND ₫ đ vnđ, IDR rp, PLN zł zl, CZK kč, HUF ft, RON lei, CNY 元 人民币 人民币元 rmb cn¥,
	JPY 円 jp¥, CHF fr sfr, PHP ₱, NGN ₦, MYR rm, ZAR r, KES ksh, BGN лв, SAR رس, AED دإ, EGP جم,
	JOD دا, KWD دك, QAR رق, BHD دب, OMR رع, MAD دم, DZD دج, TND دت, IQD دع, PEN s/, KZT ₸,
	$ $, ¥ ¥ ￥ \\, kr kr, Rs rs`
		.split(/,\s+/)
		.flatMap((group) => {
			const [code = '', ...signs] = group.split(' ');
			return signs.map((sign) => [sign, code] as const);
		})
);

export function currencyNamed(text: string): string | undefined {
	const code = text.toUpperCase();
	// "All" and "Top" are words, though ALL and TOP are currencies.
	const isCode = CODES.has(code) && !/^[A-Z][a-z]/.test(text);
	return isCode ? code : SIGNS.get(text.toLowerCase().replaceAll('.', ''));
}

export function isCurrencyCode(text: string): boolean {
	return CODES.has(text);
}

/** The currency in a header such as `Amount (EUR)`. */
export function currencyInHeader(header: string): string | undefined {
	return header
		.split(/[\s()[\]（）_/-]+/)
		.filter((word) => !/^[A-Z]?[a-z]{0,3}$/.test(word))
		.map(currencyNamed)
		.find(Boolean);
}

export function hasThreeDecimals(currency: string | undefined): boolean {
	return /^(BHD|IQD|JOD|KWD|LYD|OMR|TND)$/.test(currency ?? '');
}
