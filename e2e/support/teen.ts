import { expect, type Locator, type Page } from '@playwright/test';

import type { Notebook } from '@/src/domain/notebook/notebook';

import { createFamily, giveOwnAddress } from './family';
import { openNotebook } from './notebook';
import { button, openTab, text } from './steps';

type Choices = { history?: 'Nothing past' | 'From today' | 'All history'; goals?: string[] };

export const historyCard = (page: Page, title: string): Locator =>
	page.getByRole('radio', { name: new RegExp(`^${title}`) });

export async function typeCode(teen: Page, code: string): Promise<void> {
	await teen.getByRole('textbox', { name: 'Or type the code' }).fill(code);
	await button(teen, 'Continue').click();
}

/** From a good code to being in the family, as Mia. A notebook with goals needs `goals`: those to show. */
export async function finishJoining(teen: Page, { history, goals }: Choices = {}): Promise<void> {
	await teen.getByRole('textbox', { name: 'Your name' }).fill('Mia');
	await button(teen, 'Continue').click();
	if (goals) {
		await text(teen, 'Which goals can your family see?').waitFor();
		for (const name of goals) await teen.getByRole('switch', { name }).click();
		await button(teen, 'Continue').click();
	}
	if (history) await historyCard(teen, history).click();
	await button(teen, 'Join family').click();
	await expect(text(teen, 'You’re in the family')).toBeVisible();
}

/** A new family that Mia joins with this notebook. She ends on Home, and the parent on her Child View. */
export async function familyOfTwo(
	parent: Page,
	teen: Page,
	notebook: Notebook,
	choices?: Choices
): Promise<void> {
	await giveOwnAddress(teen);
	const [{ code }] = await Promise.all([
		createFamily(parent),
		openNotebook(teen, notebook, '/settings'),
	]);
	await button(teen, /^Join a family/).click();
	await typeCode(teen, code);
	await finishJoining(teen, choices);
	await openTab(teen, 'Home');
	await button(parent, /^Mia/).click();
}
