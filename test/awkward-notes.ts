/** Notes that a careless export turns into formulas, markup or extra cells. */
export const AWKWARD_NOTES = [
	'=1+1',
	'+49 170',
	'-2',
	'@SUM(A1)',
	"'=already",
	'<b>bold</b> &amp; <script>',
	'She said "hi", twice; really',
	'two\nlines',
	'Crème brûlée 🍮',
	'شاي 2 cups',
];
