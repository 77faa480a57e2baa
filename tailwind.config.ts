import type { Config } from 'tailwindcss';

import palette from './src/theme/palette.json';

// Spacing is in points, not rem, so that a browser's text size scales text alone, as a phone's does.
const steps = Array.from({ length: 241 }, (_, half) => [half / 2, `${half * 2}px`]);
const roles = Object.keys(palette.light).map((role) => [
	role,
	`rgb(var(--${role}) / <alpha-value>)`,
]);

export default {
	content: { relative: true, files: ['./{app,src,platform}/**/*.tsx'] },
	presets: [require('nativewind/preset')],
	darkMode: 'class',
	theme: {
		colors: {
			...Object.fromEntries(roles),
			transparent: 'transparent',
			white: '#FFF',
			black: '#000',
		},
		spacing: { ...Object.fromEntries(steps), px: '1px' },
		borderRadius: {
			none: '0px',
			sm: '6px',
			field: '14px',
			button: '16px',
			card: '20px',
			full: '9999px',
		},
	},
} satisfies Config;
