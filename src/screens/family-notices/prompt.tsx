import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Disc, type Glyph } from '@/src/components/ui/icon';
import { Row } from '@/src/components/ui/row';

type Props = { icon: Glyph; title: string; message: string; children: ReactNode };

/** Something that needs an answer. Its children are the buttons. */
export function Prompt({ icon, title, message, children }: Props): ReactNode {
	return (
		<View role="group" aria-label={title} className="mx-5 gap-3 rounded-card bg-caution/10 p-4">
			<Row
				plain
				title={title}
				detail={message}
				leading={<Disc glyph={icon} tone="caution" size={40} />}
			/>
			<View className="flex-row flex-wrap gap-3">{children}</View>
		</View>
	);
}
