import { router } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';

import { MemberRow } from '@/src/components/family/member-row';
import { allowanceOf } from '@/src/domain/family/allowance';
import type { Id } from '@/src/domain/ids';
import { CurrencyScope, useFormats } from '@/src/i18n/formats-context';
import type { FamilyView } from '@/src/protocol/family-view';

import { AllowanceLine } from './allowance-line';
import { childrenIn } from './children';

type Props = { view: FamilyView; figure?: ComponentType<{ childId: Id }> };

/** A row for each child, in their own currency, that opens what they share. */
export function ChildRows({ view, figure: Figure }: Props): ReactNode {
	const { today } = useFormats();
	return childrenIn(view).map(({ id, currency, ...child }) => (
		<CurrencyScope key={id} currency={currency}>
			<MemberRow
				member={child}
				detail={<AllowanceLine {...allowanceOf(view.rules, id, today)} />}
				value={Figure && <Figure childId={id} />}
				onPress={() => router.navigate({ pathname: '/child/[id]', params: { id } })}
			/>
		</CurrencyScope>
	));
}
