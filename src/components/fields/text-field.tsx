import { clsx } from 'clsx';
import { useState, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';

import { useLook } from '@/src/theme/look';
import { largestScale, textStyle } from '@/src/theme/type-scale';

import { Icon, type Glyph } from '../ui/icon';
import { Field, type FieldProps } from './field';

export type TextBoxProps = Omit<TextInputProps, 'onChange' | 'onChangeText'> & {
	label: string;
	value: string;
	onChange: (text: string) => void;
	icon?: Glyph;
	trailing?: ReactNode;
	invalid?: boolean;
	ref?: Ref<TextInput>;
};

/** The box alone, for where its icon and placeholder say what it is for. */
export function TextBox({
	label,
	onChange,
	icon,
	trailing,
	invalid = false,
	onFocus,
	onBlur,
	...input
}: TextBoxProps): ReactNode {
	const { colours, script, scheme, rightToLeft } = useLook();
	const [focused, setFocused] = useState(false);
	const border = invalid ? 'border-danger' : focused ? 'border-saving' : 'border-band';
	const type = textStyle(script, 'body');
	return (
		<View
			className={clsx(
				'min-h-12 flex-row items-center rounded-field border-2 bg-band',
				icon && 'ps-3',
				border
			)}
		>
			{icon && <Icon glyph={icon} tone="soft" size={18} />}
			<TextInput
				aria-label={label}
				aria-invalid={invalid}
				className={clsx(
					'min-w-0 flex-1 self-stretch py-2.5 px-3 text-ink',
					rightToLeft ? 'text-right' : 'text-left'
				)}
				// Given a line height, iOS sets a field's text below its placeholder.
				style={Platform.OS === 'ios' ? { ...type, lineHeight: undefined } : type}
				maxFontSizeMultiplier={largestScale('body')}
				placeholderTextColor={colours.soft}
				cursorColor={colours.brand}
				keyboardAppearance={scheme}
				onChangeText={onChange}
				onFocus={(event) => {
					setFocused(true);
					onFocus?.(event);
				}}
				onBlur={(event) => {
					setFocused(false);
					onBlur?.(event);
				}}
				{...input}
			/>
			{trailing}
		</View>
	);
}

export function TextField({ label, hint, error, ...box }: FieldProps & TextBoxProps): ReactNode {
	return (
		<Field label={label} hint={hint} error={error}>
			<TextBox label={label} invalid={Boolean(error)} {...box} />
		</Field>
	);
}
