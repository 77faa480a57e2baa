import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../ui/icon';
import { useShownError } from '../ui/shown-errors';
import { Text } from '../ui/text';
import { useAnnouncement } from '../ui/use-announcement';

export type FieldProps = { label: string; hint?: string; error?: string };

/** A label above a control, and its error or hint below. */
export function Field({
	label,
	hint,
	error,
	children,
}: FieldProps & { children: ReactNode }): ReactNode {
	return (
		<View className="gap-1.5">
			<Text variant="eyebrow" tone="soft">
				{label}
			</Text>
			{children}
			{error ? (
				<FieldError text={error} />
			) : (
				hint !== undefined && (
					<Text variant="caption" tone="soft">
						{hint}
					</Text>
				)
			)}
		</View>
	);
}

export function FieldError({ text }: { text: string }): ReactNode {
	const view = useShownError();
	useAnnouncement(text);
	return (
		<View ref={view} className="max-w-full flex-row items-center gap-1.5">
			<Icon glyph={CircleAlert} tone="danger" size={16} />
			<Text role="alert" variant="caption" weight="medium" tone="danger" className="shrink">
				{text}
			</Text>
		</View>
	);
}
