/** Gives the line, from 1, of each position in a text. Positions must never go back. */
export function lineCounter(text: string): (position: number) => number {
	let line = 1;
	let lineEnd = text.indexOf('\n');
	return (position) => {
		for (; lineEnd !== -1 && lineEnd < position; line++) {
			lineEnd = text.indexOf('\n', lineEnd + 1);
		}
		return line;
	};
}
