import type { ReactNode } from 'react';

import { Disc, type Glyph } from './icon';
import { Row } from './row';
import { Sheet, type SheetProps } from './sheet';

export type MenuItem = {
	label: string;
	detail?: string;
	icon: Glyph;
	destructive?: boolean;
	onPress: () => unknown;
};

type Props = Pick<SheetProps, 'open' | 'onClose' | 'title'> & {
	items: readonly (MenuItem | false)[];
};

export function MenuSheet({ items, ...sheet }: Props): ReactNode {
	return (
		<Sheet {...sheet}>
			{items
				.filter((item) => item !== false)
				.map(({ label, detail, icon, destructive, onPress }) => (
					<Row
						key={label}
						title={label}
						detail={detail}
						titleTone={destructive ? 'danger' : 'ink'}
						leading={
							<Disc glyph={icon} tone={destructive ? 'danger' : 'soft'} size={40} />
						}
						onPress={() => {
							sheet.onClose();
							onPress();
						}}
					/>
				))}
		</Sheet>
	);
}
