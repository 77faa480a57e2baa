import { THE_REST, type Slice } from '@/src/domain/charts/spending';

import { categoryColour, type Scheme } from './colours';

/** No category has this grey, so the rest can't be taken for "Other". */
const REST: Record<Scheme, string> = { light: '#968A78', dark: '#796E5E' };

export function sliceColour({ categoryId, category }: Slice, scheme: Scheme): string {
	return categoryId === THE_REST ? REST[scheme] : categoryColour(category?.colour ?? '', scheme);
}
