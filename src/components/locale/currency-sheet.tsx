import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CURRENCIES } from '@/src/domain/money/currencies';
import { currencyName, currencySymbol } from '@/src/i18n/currency-names';
import { useFormats } from '@/src/i18n/formats-context';

import { OptionList } from '../ui/option-sheet';
import { Sheet, type SheetProps } from '../ui/sheet';

type Props = Pick<SheetProps, 'open' | 'onClose'> & {
	value: string;
	onChoose: (currency: string) => unknown;
};

export function CurrencySheet(props: Props): ReactNode {
	const { t } = useTranslation();
	return (
		<Sheet open={props.open} onClose={props.onClose} title={t('common.currency')} tall>
			<CurrencyList {...props} />
		</Sheet>
	);
}

// Its own component, so that the names are worked out only once the sheet opens.
function CurrencyList({ value, onChoose, onClose }: Props): ReactNode {
	const { t } = useTranslation();
	const { locale } = useFormats();
	const options = CURRENCIES.map((code) => {
		const symbol = currencySymbol(locale, code);
		return {
			value: code,
			label: currencyName(locale, code),
			detail: symbol === code ? code : `${code} · ${symbol}`,
		};
	}).sort((a, b) => Number(b.value === value) - Number(a.value === value));
	const choose = (currency: string): void => {
		onClose();
		onChoose(currency);
	};
	return (
		<OptionList
			title={t('common.currency')}
			options={options}
			value={value}
			onChoose={choose}
			searchable
		/>
	);
}
