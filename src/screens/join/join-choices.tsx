import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { failureText } from '@/src/components/family/failure-text';
import { GoalSwitches } from '@/src/components/family/goal-switches';
import { showToast } from '@/src/components/ui/toast';
import { openGoals } from '@/src/domain/goals/savings';
import { useRuntime } from '@/src/hooks/use-runtime';
import { useSingleFlight } from '@/src/hooks/use-single-flight';
import type { FamilyFailure } from '@/src/sync/failure';

import type { FoundFamily } from './code-step';
import { HistoryStep } from './history-step';
import { useJoining, type JoinDraft } from './join-layout';
import { JoinStep, type StepControls } from './join-step';
import { NameStep, OldSeatStep } from './name-step';

type Step = 'seat' | 'name' | 'goals' | 'history';

function stepsFor({ seatOf }: FoundFamily, hasGoals: boolean): Step[] {
	if (seatOf !== null) return ['seat'];
	return hasGoals ? ['name', 'goals', 'history'] : ['name', 'history'];
}

/** A step after a good code. Nothing is saved or sent before the last one is confirmed. */
export function JoinChoicesScreen(): ReactNode {
	const { draft } = useJoining();
	return draft ? <Choosing draft={draft} /> : <Redirect href="/join" />;
}

function Choosing({ draft }: { draft: JoinDraft }): ReactNode {
	const { t } = useTranslation();
	const { store, family, services } = useRuntime();
	const { step } = useLocalSearchParams<{ step: Step }>();
	const { setDraft, finish } = useJoining();
	const notebook = useStore(store.state, (state) =>
		state.status === 'ready' ? state.notebook : undefined
	);
	const [{ busy, failure }, setAttempt] = useState<{ busy?: boolean; failure?: FamilyFailure }>(
		{}
	);
	const { found, ...choices } = draft;
	const { displayName, history, visibleGoalIds } = choices;
	const choose = (chosen: Partial<JoinDraft>): void => setDraft({ ...draft, ...chosen });

	const join = useSingleFlight(async () => {
		setAttempt({ busy: true });
		const result = await family.run('join', found.code, choices);
		services.device.feel(result.ok ? 'success' : 'error');
		if (!result.ok) return setAttempt({ failure: result.failure });
		showToast({ text: t('teen.join.joined') });
		finish();
	});

	const goals = notebook ? openGoals(notebook.goals) : [];
	const steps = stepsFor(found, goals.length > 0);
	if (!steps.includes(step)) return <Redirect href="/join" />;
	const next = steps[steps.indexOf(step) + 1];
	const controls: StepControls = {
		last: !next,
		busy,
		problem: failure && failureText(t, failure),
		onNext: next ? () => router.navigate(`/join/${next}`) : join,
	};

	switch (step) {
		case 'seat':
			return <OldSeatStep parents={found.parents} name={displayName} {...controls} />;
		case 'name':
			return (
				<NameStep
					parents={found.parents}
					name={displayName}
					onChange={(typed) => choose({ displayName: typed })}
					{...controls}
				/>
			);
		case 'goals':
			return (
				<JoinStep title={t('teen.goals.title')} intro={t('teen.goals.intro')} {...controls}>
					<GoalSwitches
						goals={goals}
						isShown={({ id }) => visibleGoalIds.includes(id)}
						onChange={({ id }, shown) =>
							choose({
								visibleGoalIds: shown
									? [...visibleGoalIds, id]
									: visibleGoalIds.filter((other) => other !== id),
							})
						}
					/>
				</JoinStep>
			);
		default:
			return (
				<HistoryStep
					notebook={notebook}
					value={history}
					onChange={(chosen) => choose({ history: chosen })}
					{...controls}
				/>
			);
	}
}
