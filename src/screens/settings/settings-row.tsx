import type { ReactNode } from 'react';

import { Disc, type Glyph } from '@/src/components/ui/icon';
import { Row, type RowProps } from '@/src/components/ui/row';
import type { Tone } from '@/src/theme/colours';

type Props = Pick<RowProps, 'title' | 'detail' | 'value' | 'onPress'> & {
	icon: Glyph;
	tone?: Tone;
};

export function SettingsRow({ icon, tone = 'soft', ...row }: Props): ReactNode {
	return (
		<Row
			{...row}
			titleTone={tone === 'danger' ? tone : 'ink'}
			leading={<Disc glyph={icon} tone={tone} size={40} />}
			chevron={row.onPress !== undefined}
		/>
	);
}
