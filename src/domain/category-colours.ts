/** A category stores the light colour, which finds its dark twin here. */
export const CATEGORY_COLOURS = {
	orange: { light: '#BF4417', dark: '#FF8F61' },
	red: { light: '#B4262E', dark: '#FF9595' },
	pink: { light: '#B0386A', dark: '#F59AC0' },
	plum: { light: '#96349A', dark: '#E69DE9' },
	purple: { light: '#7A4A9E', dark: '#C9A2EA' },
	indigo: { light: '#4B51B0', dark: '#AAB0FA' },
	blue: { light: '#235C96', dark: '#86BAF2' },
	teal: { light: '#0F6E74', dark: '#66CFD3' },
	green: { light: '#1F7048', dark: '#6FD09B' },
	olive: { light: '#5A6B12', dark: '#BBD062' },
	amber: { light: '#875400', dark: '#F2BC5E' },
	brown: { light: '#7D4A32', dark: '#D9A98F' },
	slate: { light: '#4A6070', dark: '#A6BDCD' },
	stone: { light: '#675A49', dark: '#BBAE9A' },
} as const;

export type CategoryColourName = keyof typeof CATEGORY_COLOURS;
