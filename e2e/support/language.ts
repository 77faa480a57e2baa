import type { Page } from '@playwright/test';

import type { Language } from '@/src/i18n/languages';

/** Shows the open screen in another language, without the way through Settings and back. */
export async function showIn(page: Page, language: Language): Promise<void> {
	await page.evaluate(async (wanted) => {
		// Two frames more, for what lays itself out again once it has measured its words.
		for (let frames = 0; frames < 2;) {
			// Any save puts the notebook's own language back.
			localeStore.setState({ language: wanted });
			await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
			frames = document.documentElement.lang === wanted ? frames + 1 : 0;
		}
	}, language);
}

/** As a browser's own setting for the size of text does. */
export async function setTextSize(page: Page, size: '100%' | '200%'): Promise<void> {
	await page.evaluate((percent) => (document.documentElement.style.fontSize = percent), size);
}
