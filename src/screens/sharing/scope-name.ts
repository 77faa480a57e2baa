import type { TFunction } from 'i18next';

import type { Scope } from '@/src/domain/family/records';
import type { Formats } from '@/src/i18n/formats';

/** "From today" and "Nothing past" are true only on the day of choosing. After it they are a date. */
export function scopeName(t: TFunction, formats: Formats, { history, from }: Scope): string {
	return from === undefined || from === formats.today
		? t(`teen.history.${history}`)
		: t('teen.history.since', { date: formats.day(from, 'short') });
}
