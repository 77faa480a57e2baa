import { Redirect, router, useIsFocused, useLocalSearchParams, useNavigation } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/src/components/ui/button';
import { goBack } from '@/src/components/ui/go-back';
import { Screen } from '@/src/components/ui/screen';
import { EmptyState } from '@/src/components/ui/states';
import { openGoals } from '@/src/domain/goals/savings';
import { useRuntime } from '@/src/hooks/use-runtime';
import type { JoinCode } from '@/src/protocol/links';

import { CodeStep, type FoundFamily } from './code-step';
import { useJoining } from './join-layout';

/** Works with or without a notebook. The phone's own camera app opens it with `?family=&code=`. */
export function JoinScreen(): ReactNode {
	const { family, code } = useLocalSearchParams<{ family?: string; code?: string }>();
	return <Joining key={code} linked={code ? { joinCode: code, familyId: family } : undefined} />;
}

function Joining({ linked }: { linked?: JoinCode }): ReactNode {
	const { t } = useTranslation();
	const state = useStore(useRuntime().store.state);
	const notebook = state.status === 'ready' ? state.notebook : undefined;
	const { setDraft } = useJoining();
	const navigation = useNavigation();
	const focused = useIsFocused();
	const [unusedLink, setUnusedLink] = useState(linked);

	const begin = (found: FoundFamily): void => {
		if (!navigation.isFocused()) return;
		const goals = notebook ? openGoals(notebook.goals) : [];
		setDraft({
			found,
			displayName: found.seatOf ?? notebook?.profile.displayName ?? '',
			history: 'none',
			visibleGoalIds: goals.filter((goal) => goal.visibleToFamily).map(({ id }) => id),
		});
		router.navigate(found.seatOf === null ? '/join/name' : '/join/seat');
	};
	// Back from the next step must not follow the link again.
	if (!focused && unusedLink) setUnusedLink(undefined);

	if (!notebook && state.status !== 'empty') return <Redirect href="/" />;
	// The camera is off behind the later steps.
	if (!focused) return null;
	if (notebook?.membership) {
		return (
			<Screen>
				<EmptyState
					icon={Users}
					title={t('teen.join.already')}
					message={t('teen.join.leaveFirst')}
				>
					<Button label={t('common.close')} onPress={goBack} />
				</EmptyState>
			</Screen>
		);
	}
	return <CodeStep linked={unusedLink} onFound={begin} />;
}
