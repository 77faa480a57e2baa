import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PocketMoneyForm } from '@/src/components/pocket-money/pocket-money-form';
import { usePocketMoneyForm } from '@/src/components/pocket-money/use-pocket-money-form';
import { Button } from '@/src/components/ui/button';
import { BackHeader } from '@/src/components/ui/header';
import { Screen } from '@/src/components/ui/screen';
import { allowanceOf, lastSettled } from '@/src/domain/family/allowance';
import { useDraftId } from '@/src/hooks/use-draft-id';
import { useLeaveGuard } from '@/src/hooks/use-leave-guard';
import { useReport } from '@/src/hooks/use-report';
import { useRuntime, useToday } from '@/src/hooks/use-runtime';
import { useSingleFlight } from '@/src/hooks/use-single-flight';

import { GiftForm } from '../make-pledge/gift-form';
import { PledgeForm } from '../make-pledge/pledge-form';
import { WithChild, type ChildProps } from './with-child';

export function ChildPocketMoneyScreen(): ReactNode {
	return <WithChild show={PocketMoneySetup} />;
}

export function ExtraScreen(): ReactNode {
	return <WithChild show={ExtraForm} />;
}

export function ParentPledgeScreen(): ReactNode {
	return <WithChild show={ParentPledgeForm} />;
}

function PocketMoneySetup({ child, view }: ChildProps): ReactNode {
	const { t } = useTranslation();
	const { family } = useRuntime();
	const report = useReport();
	const today = useToday();
	const { rule } = allowanceOf(view.rules, child.id, today);
	const form = usePocketMoneyForm(rule, lastSettled(rule, today));
	const leave = useLeaveGuard(form.edited);
	const submit = useSingleFlight(async () => {
		const plan = form.require();
		if (!plan) return;
		// A one-off that is saved again is a new one, so an untouched form sends nothing.
		if (!form.edited) return leave();
		if (report(await family.run('setPocketMoney', child.id, plan), t('common.saved'))) leave();
	});
	return (
		<Screen
			refusals={form.refusals}
			header={
				<BackHeader title={t('parent.pocketMoney.title', { name: child.displayName })} />
			}
			footer={<Button label={t('common.save')} onPress={submit} />}
			className="px-5 pt-2"
		>
			<PocketMoneyForm form={form} />
		</Screen>
	);
}

function ExtraForm({ child }: ChildProps): ReactNode {
	const { t } = useTranslation();
	const { family } = useRuntime();
	const report = useReport();
	const id = useDraftId();
	const date = useToday();
	return (
		<GiftForm
			title={t('parent.extra.title', { name: child.displayName })}
			hint={t('parent.extra.hint')}
			action={t('parent.extra.give')}
			onSubmit={async (gift) =>
				report(
					await family.run('giveExtra', child.id, { ...gift, id, date }),
					t('parent.extra.done')
				)
			}
		/>
	);
}

function ParentPledgeForm({ view }: ChildProps): ReactNode {
	return <PledgeForm as="parent" view={view} />;
}
