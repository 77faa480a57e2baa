import { sumOf } from '@/src/domain/money/amount';
import type { Work } from '@/src/work/steps';

import { STYLES_XML } from './styles';
import { tableRange, worksheetXml, type SharedStrings, type Sheet } from './worksheet';
import { DECLARATION, escaped, SCHEMAS, SPREADSHEET_ML } from './xml';
import { zipText } from './zip-text';

const MEDIA_TYPES = 'application/vnd.openxmlformats-officedocument.spreadsheetml';
export const XLSX_TYPE = `${MEDIA_TYPES}.sheet`;
const RELATIONSHIPS = `${SCHEMAS}/officeDocument/2006/relationships`;
const WORKBOOK = 'xl/workbook.xml';
const FRAGILE_SPACE = /^ | $| {2}|[\t\n]/;

/** `kind` names both the part's relationship to its owner and its content type. */
type Link = { path: string; kind: string };

const linkId = (index: number): string => `rId${index + 1}`;

function relationshipsXml(links: readonly Link[]): string[] {
	return [
		`${DECLARATION}<Relationships xmlns="${SCHEMAS}/package/2006/relationships">`,
		...links.map(
			({ path, kind }, index) =>
				`<Relationship Id="${linkId(index)}" Type="${RELATIONSHIPS}/${kind}" Target="${path}"/>`
		),
		'</Relationships>',
	];
}

function contentTypesXml(links: readonly Link[]): string[] {
	return [
		`${DECLARATION}<Types xmlns="${SCHEMAS}/package/2006/content-types">`,
		'<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>',
		'<Default Extension="xml" ContentType="application/xml"/>',
		`<Override PartName="/${WORKBOOK}" ContentType="${XLSX_TYPE}.main+xml"/>`,
		...links.map(
			({ path, kind }) =>
				`<Override PartName="/xl/${path}" ContentType="${MEDIA_TYPES}.${kind}+xml"/>`
		),
		'</Types>',
	];
}

/** A spreadsheet program sorts a filtered table by this name for its range. */
function filterName(sheet: Sheet, index: number): string {
	if (!sheet.filtered) return '';
	const absolute = tableRange(sheet).replace(/[A-Z]|\d+/g, (part) => `$${part}`);
	return `<definedName name="_xlnm._FilterDatabase" localSheetId="${index}" hidden="1">'${escaped(sheet.name)}'!${absolute}</definedName>`;
}

function workbookXml(sheets: readonly Sheet[]): string[] {
	const names = sheets.map(filterName).join('');
	return [
		`${DECLARATION}<workbook xmlns="${SPREADSHEET_ML}" xmlns:r="${RELATIONSHIPS}">`,
		'<bookViews><workbookView/></bookViews><sheets>',
		...sheets.map(
			({ name }, index) =>
				`<sheet name="${escaped(name)}" sheetId="${index + 1}" r:id="${linkId(index)}"/>`
		),
		'</sheets>',
		names && `<definedNames>${names}</definedNames>`,
		'</workbook>',
	];
}

/** Text may also stand in its cell, but the iPhone's preview and Numbers have shown such cells as empty. */
function* sharedStringsXml(strings: SharedStrings): Generator<string> {
	yield `${DECLARATION}<sst xmlns="${SPREADSHEET_ML}">`;
	for (const text of strings.keys()) {
		const spacing = FRAGILE_SPACE.test(text) ? ' xml:space="preserve"' : '';
		yield `<si><t${spacing}>${escaped(text)}</t></si>`;
	}
	yield '</sst>';
}

/** An `.xlsx` file (ECMA-376), in steps. */
export function writeWorkbook(sheets: readonly Sheet[], rightToLeft: boolean): Work<Uint8Array> {
	const strings: SharedStrings = new Map();
	const rowCount = sumOf(sheets, ({ rows }) => rows.length);
	let written = 0;
	function* counted(pieces: Iterable<string>): Generator<string> {
		for (const piece of pieces) {
			written++;
			yield piece;
		}
	}

	// The sheets come first: their places are their link ids, and writing them fills `strings`.
	const parts = [
		...sheets.map((sheet, index) => ({
			path: `worksheets/sheet${index + 1}.xml`,
			kind: 'worksheet',
			xml: worksheetXml(sheet, strings, rightToLeft),
		})),
		{ path: 'sharedStrings.xml', kind: 'sharedStrings', xml: sharedStringsXml(strings) },
		{ path: 'styles.xml', kind: 'styles', xml: [STYLES_XML] },
	];
	return zipText(
		{
			'[Content_Types].xml': contentTypesXml(parts),
			'_rels/.rels': relationshipsXml([{ path: WORKBOOK, kind: 'officeDocument' }]),
			[WORKBOOK]: workbookXml(sheets),
			'xl/_rels/workbook.xml.rels': relationshipsXml(parts),
			...Object.fromEntries(parts.map(({ path, xml }) => [`xl/${path}`, counted(xml)])),
		},
		() => Math.min(1, written / (rowCount + strings.size))
	);
}
