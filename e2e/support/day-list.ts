import type { Locator, Page } from '@playwright/test';

export const dayList = (page: Page): Locator => page.getByTestId('day-list');

/** Runs in the page: how many points down the list's height have no row on them. */
export function blankPoints(list: Element): number {
	const { left, top, bottom, height } = list.getBoundingClientRect();
	let blank = 0;
	for (let y = top + 5; y < bottom; y += 30) {
		const found = document.elementFromPoint(left + 5, y);
		if (!found || found.clientHeight >= height) blank++;
	}
	return blank;
}
