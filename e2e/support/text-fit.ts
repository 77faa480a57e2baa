/** Runs in the page: each text in front that is cut off, sticks out, or breaks inside a word. */
export function misfits(): string[] {
	const SLACK = 1.5;
	const front = document.querySelector('[role="dialog"]') ?? document.body;
	const shown = <Found extends Element>(selector: string) =>
		[...front.querySelectorAll<Found>(selector)].filter((element) =>
			element.checkVisibility({ opacityProperty: true })
		);
	const isWider = (inner: DOMRect, outer: DOMRect) =>
		inner.left < outer.left - SLACK || inner.right > outer.right + SLACK;
	const isTaller = (inner: DOMRect, outer: DOMRect) =>
		inner.top < outer.top - SLACK || inner.bottom > outer.bottom + SLACK;

	function faultOf(block: Element): string | undefined {
		const box = block.getBoundingClientRect();
		const style = getComputedStyle(block);
		if (block.scrollWidth > block.clientWidth + SLACK)
			return style.overflowX === 'visible' ? 'broken inside a word' : 'cut off';
		// Tall letters reach a little past their line.
		if (block.scrollHeight > block.clientHeight + Number.parseFloat(style.fontSize) / 2)
			return 'cut off';

		// A chart centres each label in a box wider than its column, so the letters count too.
		const letters = document.createRange();
		letters.selectNodeContents(block);
		const extents = [box, letters.getBoundingClientRect()];
		let [across, down] = [true, true];
		for (let outer = block.parentElement; outer; outer = outer.parentElement) {
			const { overflowX, overflowY, display, backgroundColor } = getComputedStyle(outer);
			across &&= overflowX !== 'auto';
			down &&= overflowY !== 'auto';
			const hasEdges =
				overflowX === 'hidden' || outer.role || backgroundColor !== 'rgba(0, 0, 0, 0)';
			if (!hasEdges || display === 'contents') continue;
			const edges = outer.getBoundingClientRect();
			if (
				(across && extents.every((extent) => isWider(extent, edges))) ||
				(down && isTaller(box, edges))
			)
				return 'sticks out';
		}
		return undefined;
	}

	// With breaking inside words forbidden, a word that would have been broken overflows instead.
	const noBreaking = new CSSStyleSheet();
	noBreaking.replaceSync('[dir="auto"], span { overflow-wrap: normal !important }');
	if (document.adoptedStyleSheets.length === 0) document.adoptedStyleSheets = [noBreaking];
	const texts = shown('[dir="auto"]:not(input, textarea)')
		.filter((block) => block.textContent.trim() !== '')
		.map((block) => [block.textContent, faultOf(block)]);

	const ruler = new OffscreenCanvas(1, 1).getContext('2d')!;
	const placeholders = shown<HTMLInputElement>('input').map((input) => {
		const { font, paddingLeft, paddingRight } = getComputedStyle(input);
		const room =
			input.clientWidth - Number.parseFloat(paddingLeft) - Number.parseFloat(paddingRight);
		ruler.font = font;
		const fits = ruler.measureText(input.placeholder).width <= room + SLACK;
		return [input.placeholder, fits ? undefined : 'placeholder cut off'];
	});

	return [...texts, ...placeholders].flatMap(([text, fault]) =>
		fault ? `${fault}: “${text}”` : []
	);
}
