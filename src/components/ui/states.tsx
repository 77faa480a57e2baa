import { clsx } from 'clsx';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { Tone } from '@/src/theme/colours';
import { useLook } from '@/src/theme/look';

import { Disc, Icon, type Glyph } from './icon';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

type EmptyStateProps = {
	/** Without one it is compact, for where there is little room. */
	icon?: Glyph;
	tone?: Tone;
	title: string;
	message?: string;
	/** The next step, as buttons. */
	children?: ReactNode;
};

/** Fills a screen that has nothing to show, or that failed. */
export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps): ReactNode {
	return (
		<View className={clsx('grow items-center justify-center gap-2 px-6', icon && 'py-8')}>
			{icon && <Disc glyph={icon} tone={tone} size={80} />}
			<Text
				role="heading"
				aria-level={2}
				variant="heading"
				align="center"
				className="mt-2 max-w-full"
			>
				{title}
			</Text>
			{message !== undefined && (
				<Text tone="soft" align="center" className="w-full max-w-80">
					{message}
				</Text>
			)}
			<View className="mt-3 w-full max-w-72 gap-1">{children}</View>
		</View>
	);
}

export function Loading({ label }: { label: string }): ReactNode {
	const { colours } = useLook();
	return (
		<View className="grow items-center justify-center gap-3 p-8">
			<ActivityIndicator aria-label={label} size="large" color={colours.brand} />
			<Text aria-hidden tone="soft" align="center">
				{label}
			</Text>
		</View>
	);
}

const NOTICE_SURFACES = {
	soft: 'bg-band',
	income: 'bg-income/10',
	// Any darker, and a quiet button on it has too little contrast.
	caution: 'bg-caution/[0.07]',
	danger: 'bg-danger/10',
} satisfies Partial<Record<Tone, string>>;

type NoticeProps = {
	text: string;
	tone?: keyof typeof NOTICE_SURFACES;
	icon?: Glyph;
	/** An action, at the end. */
	children?: ReactNode;
	className?: string;
};

/** A remark within a screen. One with the `danger` tone is read out when it appears. */
export function Notice({ text, tone = 'soft', icon, children, className }: NoticeProps): ReactNode {
	const warns = tone === 'danger' || tone === 'caution';
	useAnnouncement(tone === 'danger' ? text : undefined);
	return (
		<View
			className={clsx(
				'min-h-11 flex-row items-center gap-3 rounded-field px-3.5',
				NOTICE_SURFACES[tone],
				className
			)}
		>
			<Icon glyph={icon ?? (warns ? TriangleAlert : Info)} tone={tone} size={18} />
			<View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-3">
				<Text
					role={tone === 'danger' ? 'alert' : undefined}
					variant="small"
					className="grow basis-1/2 py-3"
				>
					{text}
				</Text>
				{children}
			</View>
		</View>
	);
}
