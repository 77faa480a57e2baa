import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { openGoals, savedIn } from '@/src/domain/goals/savings';
import type { Id } from '@/src/domain/ids';
import type { Notebook } from '@/src/domain/notebook/notebook';
import { useFormats } from '@/src/i18n/formats-context';
import { savedOfTarget } from '@/src/i18n/names';

import { OptionSheet } from '../ui/option-sheet';
import type { SheetProps } from '../ui/sheet';
import { GoalPicture } from './goal-picture';

type Props = Pick<SheetProps, 'open' | 'onClose' | 'title'> &
	Pick<Notebook, 'goals' | 'contributions'> & {
		value: Id | undefined;
		/** Leaves out "No goal". */
		required?: boolean;
		onChoose: (id: Id | undefined) => void;
	};

/** Picks one of the goals that aren't archived, and closes. */
export function GoalSheet({ goals, contributions, required, ...sheet }: Props): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const options = openGoals(goals).map(({ id, name, icon, targetMinor }) => ({
		value: id,
		label: name,
		detail: savedOfTarget(t, formats, { savedMinor: savedIn(contributions, id), targetMinor }),
		leading: <GoalPicture icon={icon} size={40} />,
	}));
	const none = { value: undefined, label: t('entry.noGoal') };
	return <OptionSheet {...sheet} options={required ? options : [none, ...options]} />;
}
