import type { Paper } from '@/src/services/printer';
import { PALETTES } from '@/src/theme/colours';

const A4 = { width: 595, height: 842, margin: 42 };
const LETTER = { width: 612, height: 792, margin: 42 };
const LETTER_LOCALE = /-(BZ|CA|CL|CO|CR|GT|MX|NI|PA|PH|PR|SV|US|VE)$/;

export function paperFor(locale: string): Paper {
	return LETTER_LOCALE.test(locale) ? LETTER : A4;
}

/** In the system's typefaces, which cover every script and line their figures up. */
export function statementStyle({ width, height, margin }: Paper, rightToLeft: boolean): string {
	const { band, line, ink, soft, brand, income } = PALETTES.light;
	const typeface = 'system-ui, -apple-system, Roboto, sans-serif';
	return `
@page {
	size: ${width}pt ${height}pt;
	margin: ${margin}pt;
	@top-center { content: ''; }
	@bottom-center { content: counter(page) ' / ' counter(pages); direction: ltr; font: 8pt ${typeface}; color: ${soft}; }
}
body { margin: 0; color: ${ink}; font: 9.5pt/1.45 ${typeface}; font-variant-numeric: tabular-nums; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
header { display: flex; justify-content: space-between; align-items: baseline; }
header b { color: ${brand}; font-size: 14pt; }
h1 { margin: 0; font-size: 24pt; }
h2 { margin: 20pt 0 8pt; font-size: 13pt; break-after: avoid; }
p { margin: 0; color: ${soft}; font-size: 11pt; }
dl { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 6pt 14pt; margin: 16pt 0 0; padding: 11pt 14pt; border-radius: 10pt; background: ${band}; }
dt { color: ${soft}; }
dd { margin: 0; font-size: 13pt; font-weight: 700; white-space: nowrap; }
figure { display: flex; align-items: center; gap: 28pt; margin: 0; break-inside: avoid; }
svg { flex: none; width: 132pt; height: 132pt; }
table { width: 100%; border-spacing: 0; table-layout: fixed; }
table + table { margin-top: 12pt; }
thead, tr { break-inside: avoid; }
thead { break-after: avoid; }
th, td { padding: 3pt 6pt; border-bottom: 0.5pt solid ${line}; vertical-align: baseline; overflow-wrap: anywhere; }
th, td, p { text-align: ${rightToLeft ? 'right' : 'left'}; }
th { color: ${soft}; font-size: 8.5pt; font-weight: 400; }
.month th { padding: 5pt 6pt; border: 0; background: ${band}; }
.month div { display: flex; align-items: baseline; gap: 14pt; }
.month b { flex: 1; color: ${ink}; font-size: 10.5pt; }
.own { unicode-bidi: plaintext; white-space: pre-wrap; }
.sum { text-align: end; white-space: nowrap; }
.in { color: ${income}; }
.soft, small { color: ${soft}; }
small { display: block; }
.dot { display: inline-block; width: 7pt; height: 7pt; margin-inline-end: 6pt; border-radius: 50%; }
.bars { vertical-align: middle; }
.bars i { display: block; height: 4pt; border-radius: 2pt; color: ${income}; background: currentColor; }
.bars i + i { margin-top: 1.5pt; border-radius: 0; color: ${brand}; }
.bars .cut { height: 0; border-top: 4pt dashed; background: none; }
.key-in { background: ${income}; }
.key-out { border-radius: 0; background: ${brand}; }`;
}
