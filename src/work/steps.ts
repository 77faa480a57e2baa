/**
 * Long work in short steps. Each step yields the share that is done, from 0 to 1, so that a screen
 * can draw between steps, and can cancel by asking for no more.
 */
export type Work<Result> = Generator<number, Result, void>;

const ITEMS_PER_STEP = 500;

export function* inSteps<Item>(
	items: readonly Item[],
	visit: (item: Item, index: number) => void
): Work<void> {
	for (let start = 0; start < items.length; start += ITEMS_PER_STEP) {
		const end = Math.min(start + ITEMS_PER_STEP, items.length);
		for (let index = start; index < end; index++) visit(items[index] as Item, index);
		yield end / items.length;
	}
}

/** Runs `work` as the stretch from `from` to `to` of some longer work. */
export function* stretch<Result>(from: number, to: number, work: Work<Result>): Work<Result> {
	for (;;) {
		const step = work.next();
		if (step.done) return step.value;
		yield from + (to - from) * step.value;
	}
}

export function finish<Result>(work: Work<Result>): Result {
	for (;;) {
		const step = work.next();
		if (step.done) return step.value;
	}
}
