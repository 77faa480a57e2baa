import { clsx } from 'clsx';
import Candy from 'lucide-react-native/icons/candy';
import Coffee from 'lucide-react-native/icons/coffee';
import Pizza from 'lucide-react-native/icons/pizza';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/src/components/ui/icon';
import { Text } from '@/src/components/ui/text';
import { Touchable } from '@/src/components/ui/touchable';
import { smallAmountMinor } from '@/src/domain/money/currencies';
import { useFormats } from '@/src/i18n/formats-context';

/** Each treat's price, in the currency's small amounts. */
const COFFEE = { glyph: Coffee, price: 3 };
const TREATS = [{ glyph: Candy, price: 1 }, COFFEE, { glyph: Pizza, price: 8 }];

export function suggestedMinor(currency: string): number {
	return COFFEE.price * smallAmountMinor(currency);
}

type Props = {
	valueMinor: number | undefined;
	onChoose: (minor: number) => void;
	disabled: boolean;
};

export function DonationAmounts({ valueMinor, onChoose, disabled }: Props): ReactNode {
	const { t } = useTranslation();
	const { currency, money } = useFormats();
	return (
		<View
			role="radiogroup"
			aria-label={t('common.amount')}
			className="flex-row flex-wrap gap-3"
		>
			{TREATS.map(({ glyph, price }) => {
				const minor = price * smallAmountMinor(currency);
				return (
					<Touchable
						key={price}
						role="radio"
						aria-checked={minor === valueMinor}
						disabled={disabled}
						onPress={() => onChoose(minor)}
						className={clsx(
							'min-w-[28%] grow items-center gap-2 rounded-card',
							minor === valueMinor
								? 'border-2 border-brand bg-brand/5 px-[5px] py-[15px]'
								: 'border border-line px-1.5 py-4'
						)}
					>
						<Icon glyph={glyph} tone="brand" size={28} />
						<Text variant="heading">{money(minor, { short: true })}</Text>
					</Touchable>
				);
			})}
		</View>
	);
}
