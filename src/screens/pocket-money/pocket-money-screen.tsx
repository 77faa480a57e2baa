import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PaymentsPreview } from '@/src/components/pocket-money/payments-preview';
import { PocketMoneyForm } from '@/src/components/pocket-money/pocket-money-form';
import { usePocketMoneyForm } from '@/src/components/pocket-money/use-pocket-money-form';
import { Button } from '@/src/components/ui/button';
import { FittedText } from '@/src/components/ui/fitted-text';
import { BackHeader } from '@/src/components/ui/header';
import { Screen } from '@/src/components/ui/screen';
import { Notice } from '@/src/components/ui/states';
import { Text } from '@/src/components/ui/text';
import { sequence, type Action } from '@/src/domain/notebook/action';
import type { PocketMoneyRule } from '@/src/domain/records';
import {
	currentRule,
	ownRegularRule,
	scheduleOf,
	setOwnPocketMoney,
} from '@/src/domain/schedules/pocket-money';
import { postDue } from '@/src/domain/schedules/post-due';
import { useLeaveGuard } from '@/src/hooks/use-leave-guard';
import { useNotebook, useServices } from '@/src/hooks/use-runtime';
import { useSave } from '@/src/hooks/use-save';
import { useSingleFlight } from '@/src/hooks/use-single-flight';
import { useFormats } from '@/src/i18n/formats-context';

import { SaveFirstFields } from './save-first-fields';
import { useSaveFirst } from './use-save-first';

const NO_CHANGE: Action = () => ({});

/** The teen's own rule, or a parent's to read. Saving first is the teen's choice with either. */
export function PocketMoneyScreen(): ReactNode {
	const { t } = useTranslation();
	const { device } = useServices();
	const save = useSave();
	const rules = useNotebook((notebook) => notebook.pocketMoneyRules);
	const current = currentRule(rules);
	const regular = useNotebook(ownRegularRule);
	const parentRule = current?.origin === 'parent' ? current : undefined;
	const shown = current ?? regular ?? rules.all().find(({ origin }) => origin === 'own');
	const form = usePocketMoneyForm(shown, regular?.lastPaid);
	const saveFirst = useSaveFirst();
	const leave = useLeaveGuard((form.edited && !parentRule) || saveFirst.edited);

	const requireRule = (): Action | undefined => {
		const unchanged = current ? !form.edited : form.fields.mode === 'disabled';
		if (parentRule || unchanged) return NO_CHANGE;
		const plan = form.require();
		return plan && setOwnPocketMoney(plan);
	};

	const submit = useSingleFlight(async () => {
		const [setRule, setSaveFirst] = [requireRule(), saveFirst.require()];
		if (!setRule || !setSaveFirst) device.feel('error');
		else if (await save(sequence(setRule, setSaveFirst, postDue), { done: t('common.saved') }))
			leave();
	});

	return (
		<Screen
			refusals={form.refusals + saveFirst.refusals}
			className="gap-4 px-5 pt-1"
			header={<BackHeader title={t('common.categories.pocketMoney')} />}
			footer={
				(!parentRule || saveFirst.goal) && (
					<Button label={t('common.save')} onPress={submit} />
				)
			}
		>
			{parentRule ? <ParentRule rule={parentRule} /> : <PocketMoneyForm form={form} />}
			{(form.fields.mode !== 'disabled' || saveFirst.fields.on || saveFirst.edited) && (
				<SaveFirstFields
					form={saveFirst}
					paymentMinor={(parentRule ?? form.payments)?.amountMinor}
				/>
			)}
		</Screen>
	);
}

function ParentRule({ rule }: { rule: PocketMoneyRule }): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const schedule = scheduleOf(rule);
	return (
		<>
			<View accessible className="py-2">
				<FittedText size={42} align="center">
					{formats.money(rule.amountMinor, { short: true })}
				</FittedText>
				<Text tone="soft" align="center">
					{t(
						rule.mode === 'regular'
							? `common.periods.${rule.period}`
							: 'planning.modes.oneOff'
					)}
				</Text>
			</View>
			<Notice icon={Users} text={t('planning.setByParent')} />
			{schedule && <PaymentsPreview schedule={schedule} amountMinor={rule.amountMinor} />}
		</>
	);
}
