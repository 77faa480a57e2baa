import { TestNotebook } from '@/test/test-notebook';

import { openNotebook, today } from './support/notebook';
import { addSpend, balance, button, openTab, tapKeys } from './support/steps';
import { expect, test } from './support/test';

const LATER_CODE = '**/on-demand-*.js';

test('an entry can be saved before the other screens arrive, and a failed fetch is tried again', async ({
	page,
	request,
}) => {
	const html = await (await request.get('/', { headers: { Accept: 'text/html' } })).text();
	test.skip(!html.includes('/_expo/static/js/'), '`npm run dev` serves the app in one piece');
	await page.route(LATER_CODE, (route) => route.abort());
	await openNotebook(page, new TestNotebook(today()).notebook);
	await button(page, 'Food').click();
	await tapKeys(page, '4');
	await button(page, 'Today').click();
	await expect(page.getByRole('status')).toContainText('Couldn’t open this');
	await button(page, 'Save').click();
	await expect(balance(page)).toContainText('€4.00');

	await openTab(page, 'Charts');
	await button(page, 'Try again').waitFor();
	await page.unroute(LATER_CODE);
	await button(page, 'Try again').click();
	await expect(button(page, /: €4\.00, 100%$/)).toBeVisible();
});

test('a tab catches up with what was saved while it was hidden', async ({ page }) => {
	const mia = new TestNotebook(today());
	mia.spend(3_00);
	await openNotebook(page, mia.notebook, '/charts');
	await openTab(page, 'Home');
	await addSpend(page, 'Food', '4');
	await openTab(page, 'Charts');
	await expect(button(page, /: €7\.00, 100%$/)).toBeVisible();
});
