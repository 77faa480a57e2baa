export const DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
export const SCHEMAS = 'http://schemas.openxmlformats.org';
export const SPREADSHEET_ML = `${SCHEMAS}/spreadsheetml/2006/main`;

/** A whole surrogate pair, a character that XML can't carry, or an `_` that would read as an escape. */
const UNSAFE = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[^\t\n -\uD7FF\uE000-\uFFFD]|_(?=x[\dA-Fa-f])/g;

function codeOf(character: string): string {
	return `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;
}

/** Any text as an `ST_Xstring` (ECMA-376 part 1, 22.9.2.19), for an element or an attribute. */
export function escaped(text: string): string {
	return text
		.replace(UNSAFE, (found) => (found.length > 1 ? found : codeOf(found)))
		.replaceAll('&', '&amp;')
		.replaceAll('<', '&lt;')
		.replaceAll('>', '&gt;')
		.replaceAll('"', '&quot;');
}
