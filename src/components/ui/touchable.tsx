import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

export type TouchableProps = Omit<PressableProps, 'children' | 'onPress'> & {
	children: ReactNode;
	onPress: () => unknown;
};

/** The base of everything that can be pressed. Its text names it; without text, give it `aria-label`. */
export function Touchable({
	role = 'button',
	className,
	onPress,
	disabled,
	...props
}: TouchableProps): ReactNode {
	// react-native-web presses only buttons with the space bar, but people expect it of every control.
	const keyboard = role !== 'button' && {
		onKeyDown(event: KeyboardEvent): void {
			if (event.key !== ' ' || disabled) return;
			event.preventDefault();
			onPress();
		},
	};
	return (
		<Pressable
			role={role}
			disabled={disabled}
			onPress={() => onPress()}
			className={clsx('active:opacity-60', disabled && 'opacity-50', className)}
			{...keyboard}
			{...props}
		/>
	);
}
