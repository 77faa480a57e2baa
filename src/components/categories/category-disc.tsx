import type { ReactNode } from 'react';

import type { Category } from '@/src/domain/records';
import { categoryColour } from '@/src/theme/colours';
import { useLook } from '@/src/theme/look';

import { glyphNamed } from '../named-icons';
import { Disc } from '../ui/icon';

type Props = { category: Pick<Category, 'icon' | 'colour'> | undefined; size?: number };

export function CategoryDisc({ category, size }: Props): ReactNode {
	const { scheme } = useLook();
	const { icon = '', colour = '' } = category ?? {};
	return <Disc glyph={glyphNamed(icon)} colour={categoryColour(colour, scheme)} size={size} />;
}
