import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/ui/button';
import { Screen } from '@/src/components/ui/screen';
import { EmptyState } from '@/src/components/ui/states';
import { useRuntime } from '@/src/hooks/use-runtime';

/** A notebook is in one family at most, so a member is stopped before they sign in for nothing. */
export function WithoutSeat({ children }: { children: ReactNode }): ReactNode {
	const { t } = useTranslation();
	const [seatOnArrival] = useState(useRuntime().store.notebook?.membership);
	if (!seatOnArrival) return children;
	return (
		<Screen>
			<EmptyState
				icon={Users}
				title={t('parent.signIn.alreadyIn.title')}
				message={t('parent.signIn.alreadyIn.message')}
			>
				<Button label={t('common.notFound.action')} onPress={() => router.dismissTo('/')} />
			</EmptyState>
		</Screen>
	);
}
