import type { TFunction } from 'i18next';

import type { FamilyFailure } from '@/src/sync/failure';

export function failureText(t: TFunction, failure: FamilyFailure): string {
	switch (failure) {
		case 'signedOut':
		case 'forbidden':
		case 'outOfStep':
		case 'tooLarge':
		case 'serverFault':
			return t('family.failure.other');
		default:
			return t(`family.failure.${failure}`);
	}
}
