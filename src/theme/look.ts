import { createContext, use } from 'react';

import type { Script } from '@/src/i18n/languages';

import { PALETTES, type Palette, type Scheme } from './colours';

export type Look = { scheme: Scheme; colours: Palette; script: Script; rightToLeft: boolean };

export const LookContext = createContext<Look>({
	scheme: 'light',
	colours: PALETTES.light,
	script: 'latin',
	rightToLeft: false,
});

/** For what class names can't reach, such as SVG. */
export function useLook(): Look {
	return use(LookContext);
}
