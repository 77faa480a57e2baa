import type { TFunction } from 'i18next';

import type { Formats } from '@/src/i18n/formats';
import type { Pledge } from '@/src/protocol/family-view';

export function pledgeTitle(t: TFunction, formats: Formats, { from, amountMinor }: Pledge): string {
	return t('teen.pledge.title', {
		name: from.displayName,
		amount: formats.money(amountMinor, { short: true }),
	});
}
