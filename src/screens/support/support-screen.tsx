import ExternalLink from 'lucide-react-native/icons/external-link';
import Heart from 'lucide-react-native/icons/heart';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldError } from '@/src/components/fields/field';
import { TextBox } from '@/src/components/fields/text-field';
import { useChecks } from '@/src/components/fields/use-checks';
import { Button } from '@/src/components/ui/button';
import { goBack } from '@/src/components/ui/go-back';
import { Notice } from '@/src/components/ui/states';
import { Text } from '@/src/components/ui/text';
import { smallAmountMinor } from '@/src/domain/money/currencies';
import { useServices } from '@/src/hooks/use-runtime';
import { useSingleFlight } from '@/src/hooks/use-single-flight';
import { useFormats } from '@/src/i18n/formats-context';
import type { DonationOutcome } from '@/src/services/donation';

import { DonationAmounts, suggestedMinor } from './donation-amounts';
import { SupportPage } from './support-page';

/** In the currency's small amounts. More is likelier a missed decimal point than a gift. */
const LARGEST_GIFT = 200;

type Stage = 'choosing' | 'refused' | 'waiting' | 'failed' | DonationOutcome;

export function SupportScreen(): ReactNode {
	const { t } = useTranslation();
	const { currency, money } = useFormats();
	const { donations, device } = useServices();
	const checks = useChecks();
	/** A preset's amount, or the text of another. */
	const [choice, setChoice] = useState<number | string>(suggestedMinor(currency));
	const [stage, setStage] = useState<Stage>('choosing');
	const [refusals, setRefusals] = useState(0);
	const typed = typeof choice === 'string';
	const { minor, error } = checks.amount(typed ? choice : { minor: choice }, {
		maxMinor: LARGEST_GIFT * smallAmountMinor(currency),
	});
	const amount = money(minor ?? 0, { short: true });
	const waiting = stage === 'waiting';

	const choose = (chosen: number | string): void => {
		setChoice(chosen);
		setStage('choosing');
	};
	const donate = useSingleFlight(async () => {
		if (minor === undefined || !donations) {
			setRefusals(refusals + 1);
			return setStage('refused');
		}
		setStage('waiting');
		const outcome = await donations.donate({ minor, currency }).catch(() => 'failed' as const);
		if (outcome === 'paid') device.feel('success');
		setStage(outcome);
	});

	if (stage === 'paid' || stage === 'handedOver') {
		return (
			<SupportPage
				icon={stage === 'paid' ? PartyPopper : ExternalLink}
				title={t(`donation.${stage}.title`)}
				message={t(`donation.${stage}.message`, { amount })}
				footer={
					<>
						{stage === 'handedOver' && (
							<Button kind="quiet" label={t('donation.openAgain')} onPress={donate} />
						)}
						<Button label={t('common.done')} onPress={goBack} />
					</>
				}
			/>
		);
	}

	const action =
		minor === undefined ? t('donation.donate') : t('donation.donateAmount', { amount });
	return (
		<SupportPage
			icon={Heart}
			title={t('donation.headline')}
			message={t('donation.why')}
			refusals={refusals}
			footer={
				<>
					<Remark stage={donations ? stage : 'notOpen'} />
					<Button
						label={waiting ? t('common.loading') : action}
						busy={waiting}
						disabled={!donations}
						onPress={donate}
					/>
				</>
			}
		>
			<DonationAmounts
				valueMinor={typed ? undefined : choice}
				onChoose={choose}
				disabled={waiting}
			/>
			<TextBox
				label={t('donation.another')}
				placeholder={t('donation.another')}
				inputMode="decimal"
				autoComplete="off"
				readOnly={waiting}
				value={typed ? choice : ''}
				invalid={stage === 'refused'}
				onChange={choose}
			/>
			{stage === 'refused' && error && <FieldError text={error} />}
		</SupportPage>
	);
}

function Remark({ stage }: { stage: Stage | 'notOpen' }): ReactNode {
	const { t } = useTranslation();
	if (stage === 'notOpen' || stage === 'cancelled' || stage === 'failed')
		return (
			<Notice tone={stage === 'failed' ? 'danger' : 'soft'} text={t(`donation.${stage}`)} />
		);
	return (
		<Text variant="caption" tone="soft" align="center">
			{t('donation.underAge')}
		</Text>
	);
}
