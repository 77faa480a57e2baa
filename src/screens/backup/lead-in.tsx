import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Disc, type Glyph } from '@/src/components/ui/icon';
import { Text } from '@/src/components/ui/text';
import type { Tone } from '@/src/theme/colours';

type Props = { icon: Glyph; tone?: Tone; eyebrow?: string; title: string; message?: string };

/** The top of each backup screen. */
export function LeadIn({ icon, tone, eyebrow, title, message }: Props): ReactNode {
	return (
		<View className="items-center gap-3 pt-2">
			<Disc glyph={icon} tone={tone} size={72} />
			<View className="w-full gap-1">
				{eyebrow !== undefined && (
					<Text variant="eyebrow" tone="soft" align="center">
						{eyebrow}
					</Text>
				)}
				<Text role="heading" aria-level={2} variant="heading" align="center">
					{title}
				</Text>
				{message !== undefined && (
					<Text variant="small" tone="soft" align="center">
						{message}
					</Text>
				)}
			</View>
		</View>
	);
}
