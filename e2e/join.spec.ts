import type { Page } from '@playwright/test';
import { decodeQR } from 'qr/decode.js';
import sharp from 'sharp';

import { addDays } from '@/src/domain/calendar';
import { TestNotebook } from '@/test/test-notebook';

import { chromiumPath } from './support/chromium';
import { createFamily, giveOwnAddress } from './support/family';
import { today } from './support/notebook';
import { addSpend, balance, button, text } from './support/steps';
import { familyOfTwo, finishJoining, typeCode } from './support/teen';
import { expect, test as base } from './support/test';

type Camera = { allowed: boolean; pointedAt?: Buffer };

/** As a hand would hold it: askew, a little blurred, against a dim room. One JPEG is an MJPEG film. */
async function film(picture: Buffer, path: string): Promise<string> {
	const background = '#555';
	const askew = await sharp(picture).resize(400).rotate(9, { background }).toBuffer();
	await sharp(askew)
		.resize(1280, 720, { fit: 'contain', background })
		.blur(1.2)
		.jpeg()
		.toFile(path);
	return path;
}

const test = base.extend<{ openScanner: (camera: Camera) => Promise<Page> }>({
	// Chromium's fake camera is set when it starts, so this phone gets a browser of its own.
	async openScanner({ playwright, watchPhone }, provide, testInfo) {
		let browser;
		await provide(async ({ allowed, pointedAt }) => {
			const args = ['--use-fake-device-for-media-stream', '--deny-permission-prompts'];
			const path = pointedAt && (await film(pointedAt, testInfo.outputPath('camera.mjpeg')));
			if (path) args.push(`--use-file-for-fake-video-capture=${path}`);
			browser = await playwright.chromium.launch({ executablePath: chromiumPath(), args });
			const context = await browser.newContext({ permissions: allowed ? ['camera'] : [] });
			await watchPhone(context);
			const page = await context.newPage();
			await giveOwnAddress(page);
			await page.goto('/');
			await button(page, /^Join a family/).click();
			return page;
		});
		await browser?.close();
	},
});

const qrCodeOf = (parent: Page): Promise<Buffer> =>
	parent.getByRole('img', { name: 'QR code' }).screenshot();

test('the camera reads the parent’s QR code, and the teen joins from Welcome', async ({
	page: parent,
	openScanner,
}) => {
	const { account } = await createFamily(parent);
	const teen = await openScanner({ allowed: true, pointedAt: await qrCodeOf(parent) });
	await expect(text(teen, account)).toBeVisible();
	await finishJoining(teen);
	await addSpend(teen, 'Food', '4.5', 'Lunch');

	await button(parent, /^Mia/).click();
	await expect(text(parent, 'Lunch')).toBeVisible();
});

test('backing out switches the camera off and returns to Welcome', async ({ openScanner }) => {
	const teen = await openScanner({ allowed: true });
	const stream = await teen.waitForFunction(() => document.querySelector('video')?.srcObject);
	await button(teen, 'Back').click();

	await expect(button(teen, /^Use alone/)).toBeVisible();
	await expect.poll(() => stream.evaluate(({ active }) => active)).toBe(false);
});

test('check 8: with the camera refused, the message shows and a typed code works', async ({
	page: parent,
	openScanner,
}) => {
	const { code: oldCode } = await createFamily(parent);
	await button(parent, 'New code').click();
	await expect(parent.getByTestId('join-code')).not.toHaveText(oldCode);
	const code = await parent.getByTestId('join-code').innerText();
	const teen = await openScanner({ allowed: false });
	await expect(text(teen, 'Camera needed to scan; allow in settings')).toBeVisible();

	await typeCode(teen, code.slice(0, 5));
	await expect(text(teen, 'A code has 8 letters and digits')).toBeVisible();
	await typeCode(teen, oldCode);
	await expect(text(teen, 'Code expired, ask for a new one')).toBeVisible();
	await typeCode(teen, code.toLowerCase().replace(' ', '-'));
	await finishJoining(teen);

	await expect(balance(teen)).toBeVisible();
	await expect(button(parent, /^Mia/)).toBeVisible();
});

test('the QR code works as a link, and opening it again takes no second seat', async ({
	page: parent,
	newPhone,
}) => {
	await createFamily(parent);
	const { data, info } = await sharp(await qrCodeOf(parent))
		.ensureAlpha()
		.raw()
		.toBuffer({ resolveWithObject: true });
	const { pathname, search } = new URL(
		decodeQR({ width: info.width, height: info.height, data })
	);
	const teen = await newPhone();
	await giveOwnAddress(teen);
	await teen.goto(pathname + search);
	await finishJoining(teen);
	await expect(balance(teen)).toBeVisible();

	await teen.goto(pathname + search);
	await expect(text(teen, 'You’re already in a family')).toBeVisible();
});

test('check 7: after "From today", the parent sees nothing dated before joining', async ({
	page: parent,
	newPhone,
}) => {
	const mia = new TestNotebook(today());
	mia.spend(9_00, { note: 'Cinema', date: addDays(today(), -1) });
	mia.spend(2_00, { note: 'Breakfast' });
	await familyOfTwo(parent, await newPhone(), mia.notebook, { history: 'From today' });

	await expect(text(parent, 'Breakfast')).toBeVisible();
	await expect(parent.getByText('Cinema')).toHaveCount(0);
});
