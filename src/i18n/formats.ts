import { firstDayOf, type Day, type Month } from '@/src/domain/calendar';
import { usesWholeUnits } from '@/src/domain/money/currencies';

import { closestLanguage, LANGUAGES } from './languages';
import { inOrder } from './right-to-left';

export type MoneyStyle = {
	/** Shows a plus on amounts above zero. */
	signed?: boolean;
	/** Leaves out decimals that are all zero. */
	short?: boolean;
};

const DAY_STYLES = {
	/** 8 Jan */
	short: { day: 'numeric', month: 'short' },
	/** 8 January */
	long: { day: 'numeric', month: 'long' },
	/** Fri 8 Jan */
	weekdayShort: { weekday: 'short', day: 'numeric', month: 'short' },
	/** Fri 8 January */
	weekdayLong: { weekday: 'short', day: 'numeric', month: 'long' },
	/** 08/01/2027 */
	numeric: { day: '2-digit', month: '2-digit', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** `year: 'other'`, the default, shows the year unless it is this one. */
type YearChoice = { year?: 'other' | 'always' | 'never' };

/** Numbers, money and dates as one locale writes them. */
export type Formats = {
	locale: string;
	currency: string;
	today: Day;
	decimalMark: string;
	money: (minor: number, style?: MoneyStyle) => string;
	/** With exactly this many decimals, for an amount that is still being typed. */
	typedMoney: (minor: number, decimals: number) => string;
	number: (value: number, decimals?: number) => string;
	/** Rewrites `0`–`9` and `.` as the locale's own. */
	digits: (text: string) => string;
	/** 60 is 60%. */
	percent: (percent: number) => string;
	day: (day: Day, style?: keyof typeof DAY_STYLES, year?: YearChoice) => string;
	month: (month: Month, style?: 'long' | 'short' | 'narrow', year?: YearChoice) => string;
	/** A moment on the device's clock. */
	instant: (instant: Date) => string;
	/** One line of parts, such as a day and a note, that stay in order whatever their scripts. */
	line: (parts: readonly string[], separator?: string) => string;
};

/** Building an `Intl` formatter costs far more than using one, above all on Hermes. */
function builtOnce<Options, Formatter>(
	build: (locale: string, options: Options) => Formatter
): (locale: string, options: Options) => Formatter {
	const built = new Map<string, Formatter>();
	return (locale, options) => {
		const key = locale + JSON.stringify(options);
		let formatter = built.get(key);
		if (!formatter) built.set(key, (formatter = build(locale, options)));
		return formatter;
	};
}

export const numberFormat = builtOnce(
	(locale, options: Intl.NumberFormatOptions) => new Intl.NumberFormat(locale, options)
);
// Kelumo's months are Gregorian, and some Arabic locales default to a lunar calendar.
const dateFormat = builtOnce(
	(locale, options: Intl.DateTimeFormatOptions) =>
		new Intl.DateTimeFormat(
			locale.startsWith('ar') ? `${locale}-u-ca-gregory` : locale,
			options
		)
);

const exactly = (decimals: number): Intl.NumberFormatOptions => ({
	minimumFractionDigits: decimals,
	maximumFractionDigits: decimals,
});

export function createFormats(locale: string, currency: string, today: Day): Formats {
	const { rightToLeft } = LANGUAGES[closestLanguage(locale)];
	const moneyFormats: Intl.NumberFormat[] = [];
	// Hermes formats numbers only. The nearest double to any amount still rounds to its exact hundredths.
	const typedMoney = (minor: number, decimals: number): string =>
		(moneyFormats[decimals] ??= numberFormat(locale, {
			style: 'currency',
			currency,
			...exactly(decimals),
		})).format(minor / 100);
	const number = (value: number, decimals = 0): string =>
		numberFormat(locale, exactly(decimals)).format(value);
	const decimalMark = number(1.5, 1).charAt(1);

	const showsYear = (day: Day, { year = 'other' }: YearChoice = {}): boolean =>
		year === 'always' || (year === 'other' && day.slice(0, 4) !== today.slice(0, 4));
	const date = (day: Day, options: Intl.DateTimeFormatOptions, year?: YearChoice): string =>
		dateFormat(locale, {
			...options,
			...(showsYear(day, year) && { year: 'numeric' }),
			timeZone: 'UTC',
		}).format(Date.parse(day));

	return {
		locale,
		currency,
		today,
		decimalMark,
		digits: (text) =>
			text.replace(/[\d.]/g, (sign) => (sign === '.' ? decimalMark : number(Number(sign)))),
		typedMoney,
		number,
		money(minor, { signed = false, short = false } = {}) {
			const decimals = minor % 100 === 0 && (short || usesWholeUnits(currency)) ? 0 : 2;
			if (minor === 0 || (minor > 0 && !signed)) return typedMoney(Math.abs(minor), decimals);
			// Hermes on iOS has no `signDisplay`, so a plus takes the place where the locale puts a minus.
			return typedMoney(-Math.abs(minor), decimals).replace(/[-−]/, minor < 0 ? '−' : '+');
		},
		percent: (percent) => numberFormat(locale, { style: 'percent' }).format(percent / 100),
		day: (day, style = 'long', year) => date(day, DAY_STYLES[style], year),
		month(month, style = 'long', year) {
			const day = firstDayOf(month);
			// Alone, a Greek month comes out as "of May". Beside a year it has its plain form.
			return locale.startsWith('el') && !showsYear(day, year)
				? date(day, { month: style }, { year: 'always' }).replace(/\s*\d+/, '')
				: date(day, { month: style }, year);
		},
		instant: (instant) =>
			dateFormat(locale, {
				...DAY_STYLES.short,
				year: 'numeric',
				hour: 'numeric',
				minute: '2-digit',
			}).format(instant),
		line: (parts, separator = ' · ') =>
			rightToLeft ? inOrder(parts, separator) : parts.join(separator),
	};
}
