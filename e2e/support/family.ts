import { randomBytes } from 'node:crypto';

import type { Page } from '@playwright/test';

import { button, openTab } from './steps';

/** The server counts its rates by address, so each phone in a journey comes from one of its own. */
export async function giveOwnAddress(page: Page): Promise<void> {
	const [first, second] = [randomBytes(2).toString('hex'), randomBytes(2).toString('hex')];
	// From the range that is kept for documentation.
	await page
		.context()
		.setExtraHTTPHeaders({ 'X-Forwarded-For': `2001:db8:${first}:${second}::1` });
}

/** An account has one family for good, so no two journeys share one. */
export const freshAccount = (name = 'Alex'): string => `${name} ${randomBytes(4).toString('hex')}`;

/** From a page with the sign-in buttons, through the local issuer, to the Family tab. */
export async function signIn(page: Page, account: string, provider = 'Google'): Promise<void> {
	await button(page, `Continue with ${provider}`).click();
	await page.getByLabel('Another name').fill(account);
	await button(page, 'Sign in').click();
	await button(page, 'Invite relative').waitFor();
}

/** From Welcome to the Family tab. `code` is as shown, and the QR code is the image "QR code". */
export async function createFamily(
	page: Page,
	account = freshAccount()
): Promise<{ account: string; code: string }> {
	await giveOwnAddress(page);
	await page.goto('/');
	await button(page, /^Create a family/).click();
	await signIn(page, account);
	return { account, code: await page.getByTestId('join-code').innerText() };
}

/** Resolves to the path of the link. */
export async function invite(parent: Page, role: 'relative' | 'parent'): Promise<string> {
	await openTab(parent, 'Family');
	await button(parent, `Invite ${role}`).click();
	await button(parent, 'Share link').click();
	const link = await parent.getByTestId('invitation-link').innerText();
	await button(parent, 'Done').click();
	return new URL(link).pathname;
}

export async function joinAsRelative(page: Page, link: string, name = 'Grandma'): Promise<void> {
	await giveOwnAddress(page);
	await page.goto(link);
	await page.getByRole('textbox', { name: 'Your name' }).fill(name);
	await button(page, 'See their goals').click();
	await button(page, 'More').waitFor();
}
