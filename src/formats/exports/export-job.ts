import type { TFunction } from 'i18next';

import type { DayRange } from '@/src/domain/calendar';
import type { Ledger } from '@/src/domain/notebook/ledger';
import type { Notebook } from '@/src/domain/notebook/notebook';
import type { Entry } from '@/src/domain/records';
import type { Formats } from '@/src/i18n/formats';
import { closestLanguage, LANGUAGES } from '@/src/i18n/languages';

/** Entries in one file. A print engine lays out all of a PDF's pages at once, and these fill 300. */
export const MOST_EXPORTED = { spreadsheet: 100_000, csv: 100_000, pdf: 10_000 };

/** What to export, and in whose words and numbers. */
export type ExportJob = { notebook: Notebook; range: DayRange; t: TFunction; formats: Formats };

/** Oldest first, without the counts that changed nothing. */
export function exportedEntries(entries: Ledger, range: DayRange): Entry[] {
	return entries
		.within(range)
		.filter((entry) => entry.amountMinor > 0)
		.reverse();
}

/** The header of the CSV, and of the spreadsheet's entries. */
export function entryHeader(t: TFunction): string[] {
	return (['date', 'type', 'amount', 'currency', 'category', 'note', 'goal'] as const).map(
		(column) => t(`common.${column}`)
	);
}

/** What the Type column calls each kind of entry. An adjustment has no category. */
export function typeNames(t: TFunction): Record<Entry['type'] | 'adjustment', string> {
	return {
		spend: t('common.types.spend'),
		income: t('common.types.income'),
		adjustment: t('export.adjustment'),
	};
}

export function isRightToLeft({ formats }: ExportJob): boolean {
	return LANGUAGES[closestLanguage(formats.locale)].rightToLeft ?? false;
}
