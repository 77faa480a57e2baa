import { useTranslation } from 'react-i18next';

import { failureText } from '@/src/components/family/failure-text';
import { showToast } from '@/src/components/ui/toast';
import type { FamilyResult } from '@/src/store/family-store';

import { useServices } from './use-runtime';

/** Says why a family command failed, or `done` if it didn't. Returns whether it worked. */
export function useReport(): (result: FamilyResult<unknown>, done?: string) => boolean {
	const { t } = useTranslation();
	const { feel } = useServices().device;
	return (result, done) => {
		const text = result.ok ? done : failureText(t, result.failure);
		if (text !== undefined) {
			feel(result.ok ? 'success' : 'error');
			showToast({ text, failed: !result.ok });
		}
		return result.ok;
	};
}
