import type { ReactNode } from 'react';

import type { Goal } from '@/src/domain/records';

import { GoalPicture } from '../goals/goal-picture';
import { SwitchRow } from '../ui/switch-row';

type Props = {
	goals: readonly Goal[];
	isShown: (goal: Goal) => boolean;
	onChange: (goal: Goal, shown: boolean) => unknown;
};

/** Which goals the family may see. */
export function GoalSwitches({ goals, isShown, onChange }: Props): ReactNode {
	return goals.map((goal) => (
		<SwitchRow
			key={goal.id}
			title={goal.name}
			leading={<GoalPicture icon={goal.icon} size={44} reached={goal.archived?.achieved} />}
			value={isShown(goal)}
			onChange={(shown) => onChange(goal, shown)}
		/>
	));
}
