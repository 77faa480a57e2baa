import { Geologica_400Regular } from '@expo-google-fonts/geologica/400Regular';
import { Geologica_500Medium } from '@expo-google-fonts/geologica/500Medium';
import { Geologica_600SemiBold } from '@expo-google-fonts/geologica/600SemiBold';
import { Geologica_700Bold } from '@expo-google-fonts/geologica/700Bold';
import { Lexend_400Regular } from '@expo-google-fonts/lexend/400Regular';
import { Lexend_500Medium } from '@expo-google-fonts/lexend/500Medium';
import { Lexend_600SemiBold } from '@expo-google-fonts/lexend/600SemiBold';
import { Lexend_700Bold } from '@expo-google-fonts/lexend/700Bold';
import { loadAsync } from 'expo-font';
import { Platform, type TextStyle } from 'react-native';

import type { Script } from '@/src/i18n/languages';

export const WEIGHTS = { regular: '400', medium: '500', semibold: '600', bold: '700' } as const;
export type Weight = keyof typeof WEIGHTS;

const TYPEFACES = {
	latin: {
		name: 'Lexend',
		files: {
			regular: Lexend_400Regular,
			medium: Lexend_500Medium,
			semibold: Lexend_600SemiBold,
			bold: Lexend_700Bold,
		},
	},
	cyrillicGreek: {
		name: 'Geologica',
		files: {
			regular: Geologica_400Regular,
			medium: Geologica_500Medium,
			semibold: Geologica_600SemiBold,
			bold: Geologica_700Bold,
		},
	},
};

export async function loadFonts(script: Script): Promise<void> {
	if (script === 'system') return;
	const { name, files } = TYPEFACES[script];
	await loadAsync(
		Object.fromEntries(
			Object.entries(files).map(([weight, file]) => [`${name}-${weight}`, file])
		)
	);
}

/** Each weight is a family of its own, since a phone can't pick a weight from fonts loaded at run time. */
export function fontStyle(
	script: Script,
	weight: Weight
): Pick<TextStyle, 'fontFamily' | 'fontWeight'> {
	if (script === 'system') return { fontWeight: WEIGHTS[weight] };
	const family = `${TYPEFACES[script].name}-${weight}`;
	return { fontFamily: Platform.OS === 'web' ? `${family}, system-ui, sans-serif` : family };
}
