import { Redirect, router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, type ComponentType, type ReactNode } from 'react';

import { BackHeader } from '@/src/components/ui/header';
import { Screen } from '@/src/components/ui/screen';
import { useNotebook } from '@/src/hooks/use-runtime';
import { CurrencyScope } from '@/src/i18n/formats-context';
import type { FamilyView } from '@/src/protocol/family-view';

import { childrenIn, type Child } from '../family/children';
import { AwaitingCopy, useSeat } from '../family/seat-status';

export type ChildProps = { child: Child; view: FamilyView };

/** Shows a screen about the route's child, in their currency, for as long as they are in the family. */
export function WithChild({ show: Shown }: { show: ComponentType<ChildProps> }): ReactNode {
	const { id } = useLocalSearchParams<{ id: string }>();
	const isParent = useNotebook(({ membership }) => membership?.role === 'parent');
	const { view, connection } = useSeat('parent');
	const child = view && childrenIn(view).find((each) => each.id === id);
	// The copy kept on the phone may be older than the child's joining.
	const waiting = !view || connection === 'connecting';
	const gone = useIsFocused() && isParent && !waiting && !child;
	useEffect(() => {
		if (gone) router.dismissTo('/family');
	}, [gone]);

	if (!isParent) return <Redirect href="/" />;
	if (!child) {
		return <Screen header={<BackHeader />}>{waiting && <AwaitingCopy as="parent" />}</Screen>;
	}
	return (
		<CurrencyScope currency={child.currency}>
			<Shown child={child} view={view} />
		</CurrencyScope>
	);
}
