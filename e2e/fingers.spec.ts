import type { Locator } from '@playwright/test';

import { TestNotebook } from '@/test/test-notebook';

import { openNotebook, today } from './support/notebook';
import { balance, button, startAlone } from './support/steps';
import { expect, test } from './support/test';

test.use({ hasTouch: true, viewport: { width: 375, height: 667 } });

/** The taps are stamped 150 ms apart, however long a busy machine takes over the first. */
async function doubleTap(control: Locator, between?: () => Promise<unknown>) {
	await control.waitFor();
	const { x, y, width, height } = (await control.boundingBox())!;
	const finger = await control.page().context().newCDPSession(control.page());
	const tap = async (timestamp: number) => {
		const touchPoints = [{ x: x + width / 2, y: y + height / 2 }];
		await finger.send('Input.dispatchTouchEvent', {
			type: 'touchStart',
			touchPoints,
			timestamp,
		});
		await finger.send('Input.dispatchTouchEvent', {
			type: 'touchEnd',
			touchPoints: [],
			timestamp,
		});
	};
	const start = Date.now() / 1000 - 0.15;
	await tap(start);
	await between?.();
	await tap(start + 0.15);
}

test('a double tap types two digits, but adds one entry and presses nothing behind Save', async ({
	page,
}) => {
	const teen = new TestNotebook(today());
	teen.spend(1_00, { note: 'Gum' });
	teen.spend(1_00, { note: 'Gum' });
	await openNotebook(page, teen.notebook);

	await doubleTap(button(page, 'Gum €1.00'));
	await button(page, 'Games').tap();
	await doubleTap(button(page, '1'));
	await doubleTap(button(page, 'Save'), () => balance(page).waitFor());
	await expect(balance(page)).toContainText('−€14.00');
	await button(page, 'Undo').tap();
	await expect(balance(page)).toContainText('−€3.00');
});

test('on a small phone, "+" covers neither of a new notebook’s first steps', async ({ page }) => {
	await startAlone(page);
	const count = (await button(page, 'Count my money').last().boundingBox())!;
	const plus = (await button(page, 'Add transaction').boundingBox())!;
	expect(count.y + count.height).toBeLessThanOrEqual(plus.y);

	await page.setViewportSize({ width: 320, height: 568 });
	await expect(button(page, 'Add transaction')).toBeHidden();
});
