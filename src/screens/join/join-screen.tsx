import { Redirect, useLocalSearchParams } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/src/components/ui/button';
import { goBack } from '@/src/components/ui/go-back';
import { Screen } from '@/src/components/ui/screen';
import { EmptyState } from '@/src/components/ui/states';
import { useRuntime } from '@/src/hooks/use-runtime';
import type { JoinCode } from '@/src/protocol/links';

import { CodeStep, type FoundFamily } from './code-step';
import { JoinChoices } from './join-choices';

/** Works with or without a notebook. The phone's own camera app opens it with `?family=&code=`. */
export function JoinScreen(): ReactNode {
	const { family, code } = useLocalSearchParams<{ family?: string; code?: string }>();
	return <Joining key={code} linked={code ? { joinCode: code, familyId: family } : undefined} />;
}

function Joining({ linked }: { linked?: JoinCode }): ReactNode {
	const { t } = useTranslation();
	const state = useStore(useRuntime().store.state);
	const notebook = state.status === 'ready' ? state.notebook : undefined;
	const [stage, setStage] = useState<{ linked?: JoinCode; found?: FoundFamily }>({ linked });

	if (!notebook && state.status !== 'empty') return <Redirect href="/" />;
	if (stage.found)
		return <JoinChoices found={stage.found} notebook={notebook} onBack={() => setStage({})} />;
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
	return <CodeStep linked={stage.linked} onFound={(found) => setStage({ found })} />;
}
