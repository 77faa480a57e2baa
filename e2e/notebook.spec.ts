import { pathOf } from '@/src/db/stored-file';
import { TestNotebook } from '@/test/test-notebook';

import { openNotebook, putFiles, today } from './support/notebook';
import { addSpend, balance, button, openTab, startAlone, tapKeys, text } from './support/steps';
import { expect, test } from './support/test';

const OWN_FILE = /^\/($|_expo\/static\/|assets\/|icon-|manifest|sw\.js|workbox-|index\.html)/;

test('using the app alone asks the network for nothing but its own files', async ({
	page,
	context,
	baseURL,
}) => {
	const calls: string[] = [];
	context.on('request', (request) => {
		const { origin, pathname } = new URL(request.url());
		if (origin !== baseURL || request.method() !== 'GET' || !OWN_FILE.test(pathname))
			calls.push(request.url());
	});
	page.on('websocket', (socket) => calls.push(socket.url()));

	await startAlone(page);
	await addSpend(page, 'Food', '4.50', 'Lunch');
	for (const tab of ['Transactions', 'Goals', 'Charts', 'Settings']) {
		await openTab(page, tab);
		await expect(page.getByRole('heading', { name: tab, exact: true })).toBeVisible();
	}
	expect(calls).toEqual([]);
});

test('onboarding starts from the device’s currency, and finds another by search', async ({
	newPhone,
}) => {
	const page = await newPhone({ locale: 'en-NZ' });
	await page.goto('/');
	await button(page, 'New Zealand dollar').click();
	await page.getByRole('textbox', { name: 'Search' }).fill('dong');
	await page.getByRole('radio', { name: /VND/ }).click();
	await button(page, /^Use alone/).click();
	await expect(balance(page)).toHaveText('Balance₫0');
});

test('changing currency says that nothing is converted, and converts nothing', async ({ page }) => {
	const teen = new TestNotebook(today());
	teen.earn(4_50);
	await openNotebook(page, teen.notebook, '/settings');
	await button(page, /^Currency/).click();
	await page.getByRole('textbox', { name: 'Search' }).fill('yen');
	await page.getByRole('radio', { name: /JPY/ }).click();
	await expect(text(page, /^Nothing is converted/)).toBeVisible();
	await button(page, 'Change').click();
	await openTab(page, 'Home');
	await expect(balance(page)).toContainText('¥4.50');
});

test('two tabs see and keep each other’s entries', async ({ page, context }) => {
	await startAlone(page);
	const other = await context.newPage();
	await other.goto('/');
	await Promise.all([addSpend(page, 'Food', '1'), addSpend(other, 'Games', '2')]);
	await expect(balance(page)).toContainText('−€3.00');
	await other.reload();
	await expect(balance(other)).toContainText('−€3.00');
});

test('full storage gets a message, and the form keeps what was typed', async ({ page }) => {
	await startAlone(page);
	await page.evaluate(() => {
		const working = Object.getOwnPropertyDescriptor(IDBObjectStore.prototype, 'add')!;
		IDBObjectStore.prototype.add = () => {
			Object.defineProperty(IDBObjectStore.prototype, 'add', working);
			throw new DOMException('The quota has been exceeded.', 'QuotaExceededError');
		};
	});
	await button(page, 'Food').click();
	await tapKeys(page, '7');
	await button(page, 'Save').click();
	await expect(page.getByRole('status')).toContainText('Your device may be full');
	await button(page, 'Save').click();
	await expect(balance(page)).toContainText('−€7.00');
});

test('a damaged file is reported, and the rest of the notebook opens', async ({ page }) => {
	const teen = new TestNotebook(today());
	teen.earn(50_00);
	await putFiles(page, { [pathOf('step', 2)]: '{"version":1,"chan' });
	await openNotebook(page, teen.notebook);
	await expect(text(page, 'Your notebook is damaged')).toBeVisible();
	await button(page, 'Open the rest').click();
	await expect(balance(page)).toContainText('€50.00');
});
