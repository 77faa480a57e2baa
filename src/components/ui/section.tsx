import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';
import { Touchable } from './touchable';

/** Small spaced capitals over a group. */
export function SectionLabel({
	children,
	className,
}: {
	children: string;
	className?: string;
}): ReactNode {
	return (
		<Text role="heading" aria-level={2} variant="eyebrow" tone="soft" className={className}>
			{children}
		</Text>
	);
}

/** A tinted strip across the screen that heads a day or a section. Children go at its end. */
export function Band({ title, children }: { title: string; children?: ReactNode }): ReactNode {
	return (
		<View className="min-h-8 flex-row flex-wrap items-center justify-between gap-x-3 bg-band px-5 py-2">
			<SectionLabel className="shrink">{title}</SectionLabel>
			{children}
		</View>
	);
}

type CardProps = { children: ReactNode; className?: string; onPress?: () => unknown };

export function Card({ children, className, onPress }: CardProps): ReactNode {
	const card = clsx('rounded-card border border-line p-4', className);
	return onPress ? (
		<Touchable className={card} onPress={onPress}>
			{children}
		</Touchable>
	) : (
		<View className={card}>{children}</View>
	);
}
