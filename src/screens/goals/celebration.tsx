import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import { Confetti } from '@/src/components/goals/confetti';
import type { GoalProgress } from '@/src/domain/goals/progress';
import type { Id } from '@/src/domain/ids';
import { useServices } from '@/src/hooks/use-runtime';
import type { KeyValueStore } from '@/src/services/key-value';

type State = GoalProgress['state'];

async function isNewlyReached(flags: KeyValueStore, goalId: Id, state: State): Promise<boolean> {
	const flag = `celebrated.${goalId}`;
	if (state === 'active') await flags.remove(flag);
	if (state !== 'reached' || (await flags.get(flag))) return false;
	await flags.set(flag, 'yes');
	return true;
}

type Props = { goalId: Id; state: State; radius: number };

/** Plays once, the first time that the goal is seen reached, wherever the last of the money came from. */
export function Celebration({ goalId, state, radius }: Props): ReactNode {
	const { flags } = useServices();
	const focused = useIsFocused();
	const [playing, setPlaying] = useState(false);
	useEffect(() => {
		if (focused) isNewlyReached(flags, goalId, state).then(setPlaying, () => undefined);
	}, [flags, goalId, state, focused]);
	return playing && <Confetti radius={radius} />;
}
