import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';

import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { Field, type FieldProps } from './field';

type BoxProps = { label: string; value: string; leading?: ReactNode; onPress: () => void };

export function PickerBox({ label, value, leading, onPress }: BoxProps): ReactNode {
	return (
		<Touchable
			aria-label={`${label}: ${value}`}
			onPress={onPress}
			className="min-h-12 flex-row items-center gap-2.5 rounded-field bg-band px-3.5 py-1.5"
		>
			{leading}
			<Text className="flex-1">{value}</Text>
			<Icon glyph={ChevronDown} tone="soft" size={18} />
		</Touchable>
	);
}

/** A field whose value is chosen in a sheet. */
export function PickerField({ hint, error, ...box }: FieldProps & BoxProps): ReactNode {
	return (
		<Field label={box.label} hint={hint} error={error}>
			<PickerBox {...box} />
		</Field>
	);
}
