/**
 * ISO 4217 currencies in use, grouped by roughly how many units buy a small snack. The figure
 * only sizes steps and presets; Kelumo never converts.
 */
const BY_SMALL_AMOUNT: [units: number, codes: string][] = [
	[
		1,
		'AUD AWG AZN BAM BBD BHD BMD BND BSD BZD CAD CHF EUR FJD FKP GBP GIP JOD KWD KYD NZD OMR PAB SGD SHP TOP USD',
	],
	[
		5,
		'AED BOB BRL BYN CNY DKK GEL GTQ ILS LYD MYR PEN PGK PLN QAR RON SAR TMT TND TTD WST XCD XCG',
	],
	[10, 'BWP ERN GHS HKD MAD MOP MVR NOK SBD SCR SEK TJS'],
	[20, 'CUP CZK HNL LSL MDL MXN NAD SLE STN SZL THB TWD ZAR ZMW ZWG'],
	[50, 'AFN BTN DOP EGP GMD INR KGS MKD MRU MUR MZN NIO PHP SRD TRY UAH UYU'],
	[100, 'ALL BDT CVE DJF DZD ETB HTG ISK JMD JPY KES LRD NPR RSD RUB SYP VES VUV XPF'],
	[200, 'GYD LKR PKR YER'],
	[500, 'AMD CRC HUF KMF KZT SDG SOS XAF XOF'],
	[1000, 'AOA ARS CLP IQD KPW KRW MWK NGN RWF'],
	[2000, 'BIF CDF MMK MNT TZS'],
	[5000, 'COP KHR MGA PYG SSP UGX'],
	[10_000, 'GNF IDR UZS'],
	[20_000, 'LAK VND'],
	[100_000, 'IRR LBP'],
];

const SMALL_AMOUNTS = new Map(
	BY_SMALL_AMOUNT.flatMap(([units, codes]) =>
		codes.split(' ').map((code) => [code, units] as const)
	)
);

/** Currencies whose everyday prices have no decimals. Kept here so that every device agrees. */
const WHOLE_UNITS = new Set(
	'AFN ALL BIF CLP COP DJF GNF HUF IDR IQD IRR ISK JPY KMF KPW KRW LAK LBP MGA MMK PKR PYG RWF SOS SYP UGX VND VUV XAF XOF XPF YER'.split(
		' '
	)
);

export const CURRENCIES: readonly string[] = [...SMALL_AMOUNTS.keys()].sort();

export function usesWholeUnits(currency: string): boolean {
	return WHOLE_UNITS.has(currency);
}

/** A round amount of about one euro's worth, in hundredths. */
export function smallAmountMinor(currency: string): number {
	return (SMALL_AMOUNTS.get(currency) ?? 1) * 100;
}
