import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { calculate, isCalculation, type Expression } from '@/src/domain/money/calculator';
import { useFormats } from '@/src/i18n/formats-context';
import type { Tone } from '@/src/theme/colours';

import { FieldError } from '../fields/field';
import { FittedText } from '../ui/fitted-text';
import { useCrampedScreen } from '../ui/screen-height';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

type Props = {
	expression: Expression;
	tone?: Tone;
	error?: string;
	onPress: () => void;
	onPaste: () => void;
	/** What the amount would mean, shown while there is no error. */
	children?: ReactNode;
};

/** What the keypad has typed. Holding it pastes. */
export function AmountDisplay({
	expression,
	tone,
	error,
	onPress,
	onPaste,
	children,
}: Props): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const cramped = useCrampedScreen();
	const { minor = 0 } = calculate(expression);
	const calculating = isCalculation(expression);
	const decimals = expression.split('.')[1];
	const amount = calculating
		? formats.money(minor)
		: formats.typedMoney(minor, decimals === undefined ? 0 : Math.max(1, decimals.length));

	return (
		<View className={clsx('items-center px-5', cramped && 'pt-1')}>
			<Touchable
				aria-label={`${t('common.amount')}: ${amount}`}
				aria-live="polite"
				accessibilityActions={[{ name: 'longpress', label: t('common.keypad.paste') }]}
				onAccessibilityAction={onPaste}
				onPress={onPress}
				onLongPress={onPaste}
				className="self-stretch"
			>
				{(calculating || !cramped) && (
					<Text variant="small" tone="soft" align="center">
						{/* The mark keeps a sum in the order it was typed in right-to-left languages. */}
						{calculating
							? formats.digits(expression).replace(/^|[+−×÷]/g, '\u200e $& \u200e')
							: ' '}
					</Text>
				)}
				<FittedText
					size={cramped ? 36 : 56}
					align="center"
					tone={expression === '' ? 'soft' : tone}
				>
					{amount}
				</FittedText>
			</Touchable>
			<View className={clsx('items-center self-stretch', cramped ? 'min-h-7' : 'min-h-9')}>
				{error ? <FieldError text={error} /> : children}
			</View>
		</View>
	);
}
