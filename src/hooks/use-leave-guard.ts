import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { confirm } from '@/src/components/ui/confirm';
import { goBack } from '@/src/components/ui/go-back';

import { usePageGuard } from './use-page-guard';

/** Asks before a form with unsaved changes is left. Returns the way to leave unasked, after saving. */
export function useLeaveGuard(unsaved: boolean): (navigate?: () => void) => void {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const finished = useRef(false);

	usePageGuard(unsaved);
	usePreventRemove(unsaved, ({ data: { action } }) => {
		if (finished.current) return navigation.dispatch(action);
		void confirm({
			title: t('common.discard.title'),
			message: t('common.discard.message'),
			action: t('common.discard.action'),
			cancel: t('common.discard.cancel'),
			destructive: true,
		}).then((agreed) => agreed && navigation.dispatch(action));
	});

	return (navigate) => {
		if (finished.current) return;
		finished.current = true;
		(navigate ?? goBack)();
	};
}
