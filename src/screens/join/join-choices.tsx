import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { failureText } from '@/src/components/family/failure-text';
import { GoalSwitches } from '@/src/components/family/goal-switches';
import { goBack } from '@/src/components/ui/go-back';
import { showToast } from '@/src/components/ui/toast';
import type { History } from '@/src/domain/family/records';
import { openGoals } from '@/src/domain/goals/savings';
import type { Id } from '@/src/domain/ids';
import type { Notebook } from '@/src/domain/notebook/notebook';
import { useRuntime } from '@/src/hooks/use-runtime';
import { useSingleFlight } from '@/src/hooks/use-single-flight';
import type { FamilyFailure } from '@/src/sync/failure';

import type { FoundFamily } from './code-step';
import { HistoryStep } from './history-step';
import { JoinStep, type StepControls } from './join-step';
import { NameStep, OldSeatStep } from './name-step';

type Props = { found: FoundFamily; notebook: Notebook | undefined; onBack: () => void };
type Step = 'oldSeat' | 'name' | 'goals' | 'history';

function stepsFor({ seatOf }: FoundFamily, hasGoals: boolean): Step[] {
	if (seatOf !== null) return ['oldSeat'];
	return hasGoals ? ['name', 'goals', 'history'] : ['name', 'history'];
}

/** The steps after a good code. Nothing is saved or sent before the last one is confirmed. */
export function JoinChoices({ found, notebook, onBack }: Props): ReactNode {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const navigation = useNavigation();
	const goals = notebook ? openGoals(notebook.goals) : [];
	const [displayName, setDisplayName] = useState(
		found.seatOf ?? notebook?.profile.displayName ?? ''
	);
	const [history, setHistory] = useState<History>('none');
	const [visibleGoalIds, setVisibleGoalIds] = useState<Id[]>(
		goals.filter((goal) => goal.visibleToFamily).map(({ id }) => id)
	);
	const [{ index, busy, failure }, setProgress] = useState<{
		index: number;
		busy?: boolean;
		failure?: FamilyFailure;
	}>({ index: 0 });

	const join = useSingleFlight(async () => {
		setProgress({ index, busy: true });
		const result = await runtime.family.run('join', found.code, {
			displayName,
			history,
			visibleGoalIds,
		});
		runtime.services.device.feel(result.ok ? 'success' : 'error');
		if (!result.ok) return setProgress({ index, failure: result.failure });
		showToast({ text: t('teen.join.joined') });
		if (navigation.isFocused()) goBack();
	});

	const stepBack = (): void => (index === 0 ? onBack() : setProgress({ index: index - 1 }));
	usePreventRemove(!busy, stepBack);

	const steps = stepsFor(found, goals.length > 0);
	const last = index === steps.length - 1;
	const controls: StepControls = {
		last,
		busy,
		problem: failure && failureText(t, failure),
		onBack: busy ? goBack : stepBack,
		onNext: last ? join : () => setProgress({ index: index + 1 }),
	};

	switch (steps[index]) {
		case 'oldSeat':
			return <OldSeatStep parents={found.parents} name={displayName} {...controls} />;
		case 'name':
			return (
				<NameStep
					parents={found.parents}
					name={displayName}
					onChange={setDisplayName}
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
							setVisibleGoalIds((ids) =>
								shown ? [...ids, id] : ids.filter((other) => other !== id)
							)
						}
					/>
				</JoinStep>
			);
		default:
			return (
				<HistoryStep
					notebook={notebook}
					value={history}
					onChange={setHistory}
					{...controls}
				/>
			);
	}
}
