import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { allowedEntryDays } from '@/src/domain/entries/actions';
import { useFormats } from '@/src/i18n/formats-context';

import { AmountField } from '../fields/amount-field';
import { DateField } from '../fields/date-field';
import { Field } from '../fields/field';
import { Segmented } from '../ui/segmented';
import { Notice } from '../ui/states';
import { PaymentsPreview } from './payments-preview';
import type { PocketMoneyFormState } from './use-pocket-money-form';

const MODES = ['disabled', 'regular', 'oneOff'] as const;
const PERIODS = ['weekly', 'monthly'] as const;

/** Pocket Money Setup, for a teen and for a parent. The screen around it has the Save button. */
export function PocketMoneyForm({ form }: { form: PocketMoneyFormState }): ReactNode {
	const { t } = useTranslation();
	const { today } = useFormats();
	const { fields, errors, onChange, payments } = form;
	const regular = fields.mode === 'regular';
	return (
		<View className="gap-4">
			<Segmented
				label={t('common.categories.pocketMoney')}
				options={MODES.map((value) => ({ value, label: t(`planning.modes.${value}`) }))}
				value={fields.mode}
				onChange={(mode) => onChange({ mode })}
			/>
			{fields.mode === 'disabled' ? (
				<Notice text={t('planning.nothingAdded')} />
			) : (
				<>
					<AmountField
						label={t('common.amount')}
						hint={t('planning.noRealMoney')}
						value={fields.amount}
						onChange={(amount) => onChange({ amount })}
						error={errors.amount}
					/>
					{regular && (
						<Field label={t('planning.howOften')}>
							<Segmented
								label={t('planning.howOften')}
								options={PERIODS.map((value) => ({
									value,
									label: t(`common.periods.${value}`),
								}))}
								value={fields.period}
								onChange={(period) => onChange({ period })}
							/>
						</Field>
					)}
					<DateField
						label={t(regular ? 'planning.startDate' : 'common.date')}
						value={fields.date}
						onChange={(date) => onChange({ date })}
						allowed={allowedEntryDays(today)}
						error={errors.date}
					/>
					{payments && <PaymentsPreview {...payments} />}
				</>
			)}
		</View>
	);
}
