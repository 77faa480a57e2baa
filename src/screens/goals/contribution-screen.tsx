import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useNotebook } from '@/src/hooks/use-runtime';

import { NotFoundScreen } from '../shell/lost-screens';
import { ContributionForm } from './contribution-form';

/** A deposit into `?goal=` or, with `&kind=withdraw`, a withdrawal. With `?id=`, an earlier one. */
export function ContributionScreen(): ReactNode {
	const params = useLocalSearchParams<{ id?: string; goal?: string; kind?: string }>();
	// As it was on opening, so that the form stays on screen while it closes after a delete.
	const [stored] = useState(
		useNotebook(({ contributions }) => contributions.get(params.id ?? ''))
	);
	const goal = useNotebook(({ goals }) => goals.get(stored?.goalId ?? params.goal ?? ''));

	if (!goal || (params.id !== undefined && !stored)) return <NotFoundScreen />;
	if (stored?.entryId)
		return <Redirect href={{ pathname: '/entry', params: { id: stored.entryId } }} />;
	const kind = stored?.kind ?? (params.kind === 'withdraw' ? 'withdraw' : 'deposit');
	return <ContributionForm goal={goal} kind={kind} stored={stored} />;
}
