import { PALETTES } from '@/src/theme/colours';

import { DECLARATION, SPREADSHEET_ML } from './xml';

const list = (tag: string, items: string[]): string =>
	`<${tag} count="${items.length}">${items.join('')}</${tag}>`;
const font = (weight = ''): string => `<font>${weight}<sz val="12"/><name val="Calibri"/></font>`;
const fill = (pattern: string, colour = ''): string =>
	`<fill><patternFill patternType="${pattern}">${colour}</patternFill></fill>`;
const border = (top: string): string =>
	`<border><left/><right/><top style="${top}"/><bottom/><diagonal/></border>`;

/** Those below 164 are built in. */
const NUMBER_FORMATS = { general: 0, money: 4, percent: 9, day: 164, month: 165 };

function look({
	numbers = NUMBER_FORMATS.general,
	bold = false,
	band = false,
	rule = false,
	wrap = false,
}): string {
	const parts = `fontId="${bold ? 1 : 0}" fillId="${band ? 2 : 0}" borderId="${rule ? 1 : 0}"`;
	const applied =
		'applyNumberFormat="1" applyFont="1" applyFill="1" applyBorder="1" applyAlignment="1"';
	return `<xf numFmtId="${numbers}" ${parts} xfId="0" ${applied}><alignment vertical="top" wrapText="${wrap ? 1 : 0}"/></xf>`;
}

/** A cell that names no style has the first. */
const LOOKS = {
	plain: look({}),
	wrapped: look({ wrap: true }),
	header: look({ bold: true, band: true }),
	total: look({ numbers: NUMBER_FORMATS.money, bold: true, rule: true }),
	money: look({ numbers: NUMBER_FORMATS.money }),
	percent: look({ numbers: NUMBER_FORMATS.percent }),
	day: look({ numbers: NUMBER_FORMATS.day }),
	month: look({ numbers: NUMBER_FORMATS.month }),
};

export type Style = keyof typeof LOOKS;

export function styleAttribute(style: Style = 'plain'): string {
	return style === 'plain' ? '' : ` s="${Object.keys(LOOKS).indexOf(style)}"`;
}

export const STYLES_XML = [
	`${DECLARATION}<styleSheet xmlns="${SPREADSHEET_ML}">`,
	list('numFmts', [
		`<numFmt numFmtId="${NUMBER_FORMATS.day}" formatCode="yyyy\\-mm\\-dd"/>`,
		`<numFmt numFmtId="${NUMBER_FORMATS.month}" formatCode="mmm\\ yyyy"/>`,
	]),
	list('fonts', [font(), font('<b/>')]),
	// Excel takes the first two fills to be these, whatever the file says.
	list('fills', [
		fill('none'),
		fill('gray125'),
		fill('solid', `<fgColor rgb="${PALETTES.light.band.replace('#', 'FF')}"/>`),
	]),
	list('borders', [border('none'), border('thin')]),
	list('cellStyleXfs', ['<xf numFmtId="0" fontId="0" fillId="0" borderId="0"/>']),
	list('cellXfs', Object.values(LOOKS)),
	list('cellStyles', ['<cellStyle name="Normal" xfId="0" builtinId="0"/>']),
	'</styleSheet>',
].join('');
