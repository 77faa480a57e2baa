import { dayNumber, type Day } from '@/src/domain/calendar';

import { styleAttribute, type Style } from './styles';
import { DECLARATION, SPREADSHEET_ML } from './xml';

/** A string is always text, whatever it looks like. */
export type Row = readonly (string | number | undefined)[];
/** The width is in characters. */
export type Column = { width: number; style?: Style };

export type Sheet = {
	/** Up to 31 characters, with none of `[]:*?/\'`. */
	name: string;
	header: readonly string[];
	/** Up to 26. */
	columns: readonly Column[];
	rows: readonly Row[];
	total?: Row;
	filtered?: boolean;
};

/** Each distinct text in a workbook, with the number by which cells refer to it. */
export type SharedStrings = Map<string, number>;

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const SERIAL_OF_1970 = 25_569;
/** For bold letters and the filter's button. */
const HEADER_PADDING = 4;

/** The number that a spreadsheet shows as this date. */
export function dateSerial(day: Day): number {
	return dayNumber(day) + SERIAL_OF_1970;
}

export function tableRange({ columns, rows }: Sheet): string {
	return `A1:${LETTERS[columns.length - 1]}${rows.length + 1}`;
}

function rowXml(
	row: Row,
	number: string,
	styles: readonly string[],
	strings: SharedStrings
): string {
	let xml = `<row r="${number}">`;
	row.forEach((value, column) => {
		const cell = `<c r="${LETTERS[column]}${number}"`;
		if (typeof value === 'number') xml += `${cell}${styles[column]}><v>${value}</v></c>`;
		else if (value) {
			let index = strings.get(value);
			if (index === undefined) strings.set(value, (index = strings.size));
			const style = value.includes('\n') ? styleAttribute('wrapped') : styles[column];
			xml += `${cell}${style} t="s"><v>${index}</v></c>`;
		}
	});
	return `${xml}</row>`;
}

/** A sheet under a frozen header, a row at a time. Its texts are added to `strings`. */
export function* worksheetXml(
	sheet: Sheet,
	strings: SharedStrings,
	rightToLeft: boolean
): Generator<string> {
	const { header, columns, rows, total, filtered } = sheet;
	const across = (style: Style): string[] => columns.map(() => styleAttribute(style));
	const styles = columns.map(({ style }) => styleAttribute(style));
	const widths = columns.map(({ width }, index) => {
		const wide = Math.max(width, (header[index]?.length ?? 0) + HEADER_PADDING);
		return `<col min="${index + 1}" max="${index + 1}" width="${wide}" customWidth="1"/>`;
	});

	yield `${DECLARATION}<worksheet xmlns="${SPREADSHEET_ML}">
<sheetViews><sheetView rightToLeft="${rightToLeft ? 1 : 0}" workbookViewId="0">
<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>
</sheetView></sheetViews>
<cols>${widths.join('')}</cols><sheetData>`;
	let number = 0;
	yield rowXml(header, `${++number}`, across('header'), strings);
	for (const row of rows) yield rowXml(row, `${++number}`, styles, strings);
	if (total) yield rowXml(total, `${number + 1}`, across('total'), strings);
	yield `</sheetData>${filtered ? `<autoFilter ref="${tableRange(sheet)}"/>` : ''}</worksheet>`;
}
