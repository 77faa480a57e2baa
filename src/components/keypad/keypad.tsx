import { clsx } from 'clsx';
import Delete from 'lucide-react-native/icons/delete';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isCalculation, type Key } from '@/src/domain/money/calculator';
import { usesWholeUnits } from '@/src/domain/money/currencies';
import { useFormats } from '@/src/i18n/formats-context';
import { useLook } from '@/src/theme/look';

import { Icon } from '../ui/icon';
import { useRoomyScreen } from '../ui/screen-height';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

const SPOKEN = {
	'.': 'decimal',
	erase: 'erase',
	'+': 'plus',
	'−': 'minus',
	'×': 'times',
	'÷': 'divide',
} as const;

/** Our own keypad, so that it is up at once and can split a bill. */
export function Keypad({ onKey }: { onKey: (key: Key) => void }): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const { rightToLeft } = useLook();
	const roomy = useRoomyScreen();
	const rows: Key[][] = [
		['1', '2', '3', '÷'],
		['4', '5', '6', '×'],
		['7', '8', '9', '−'],
		[usesWholeUnits(formats.currency) ? '000' : '.', '0', 'erase', '+'],
	];

	return (
		<View className={roomy ? 'gap-2' : 'gap-1.5'}>
			{rows.map((row) => (
				// Keypads read from left to right in every language.
				<View
					key={row[0]}
					className={clsx('gap-2', rightToLeft ? 'flex-row-reverse' : 'flex-row')}
				>
					{row.map((key) => (
						<Touchable
							key={key}
							aria-label={
								key in SPOKEN
									? t(`common.keypad.${SPOKEN[key as keyof typeof SPOKEN]}`)
									: undefined
							}
							repeatable
							onPress={() => onKey(key)}
							onLongPress={key === 'erase' ? () => onKey('clear') : undefined}
							className={clsx(
								'items-center justify-center rounded-field',
								roomy ? 'h-14.5' : 'h-11',
								isCalculation(key) ? 'flex-[0.7] bg-brand/10' : 'flex-1 bg-band'
							)}
						>
							{key === 'erase' ? (
								<Icon glyph={Delete} size={22} />
							) : (
								<Text variant="key" tone={isCalculation(key) ? 'brand' : 'ink'}>
									{formats.digits(key)}
								</Text>
							)}
						</Touchable>
					))}
				</View>
			))}
		</View>
	);
}
