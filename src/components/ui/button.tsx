import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import type { Tone } from '@/src/theme/colours';
import { useLook } from '@/src/theme/look';

import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const KINDS = {
	primary: ['min-h-13.5 bg-brand', 'canvas'],
	secondary: ['min-h-13.5 border border-line', 'ink'],
	destructive: ['min-h-13.5 bg-danger', 'canvas'],
	quiet: ['min-h-11', 'brand'],
	quietDestructive: ['min-h-11', 'danger'],
} as const satisfies Record<string, [string, Tone]>;

type ButtonProps = {
	label: string;
	onPress: () => unknown;
	kind?: keyof typeof KINDS;
	icon?: Glyph;
	/** Shows a spinner and ignores presses. */
	busy?: boolean;
	disabled?: boolean;
	className?: string;
};

export function Button({
	label,
	onPress,
	kind = 'primary',
	icon,
	busy = false,
	disabled,
	className,
}: ButtonProps): ReactNode {
	const { colours } = useLook();
	const [surface, tone] = KINDS[kind];
	return (
		<Touchable
			onPress={() => busy || onPress()}
			disabled={disabled}
			aria-busy={busy}
			className={clsx(
				'flex-row items-center justify-center gap-2 rounded-button px-4 py-2',
				surface,
				className
			)}
		>
			{busy ? (
				<ActivityIndicator aria-hidden color={colours[tone]} />
			) : (
				icon && <Icon glyph={icon} tone={tone} />
			)}
			<Text weight="semibold" tone={tone} align="center" className="shrink">
				{label}
			</Text>
		</Touchable>
	);
}

type IconButtonProps = {
	label: string;
	icon: Glyph;
	onPress: () => unknown;
	tone?: Tone;
	directional?: boolean;
	repeatable?: boolean;
	disabled?: boolean;
	className?: string;
};

export function IconButton({
	label,
	icon,
	tone,
	directional,
	className,
	...props
}: IconButtonProps): ReactNode {
	return (
		<Touchable
			aria-label={label}
			className={clsx('size-11 items-center justify-center rounded-full', className)}
			{...props}
		>
			<Icon glyph={icon} tone={tone} size={22} directional={directional} />
		</Touchable>
	);
}
