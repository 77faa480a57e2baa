// Remakes the README's pictures from a running `npm run dev`.
import { chromium, type BrowserContextOptions, type Page } from '@playwright/test';
import sharp from 'sharp';

import { sampleTeen } from '@/dev/sample/sample-teen';
import { chromiumPath, PHONE } from '@/e2e/support/chromium';
import { invite, joinAsRelative } from '@/e2e/support/family';
import { openNotebook, today } from '@/e2e/support/notebook';
import { balance, button, tapKeys } from '@/e2e/support/steps';
import { typeCode } from '@/e2e/support/teen';

const SCALE = 1.5;
const [WIDTH, HEIGHT, GAP] = [PHONE.viewport.width * SCALE, PHONE.viewport.height * SCALE, 32];
const CORNERS = Buffer.from(`<svg><rect width="${WIDTH}" height="${HEIGHT}" rx="44"/></svg>`);
const ANIMATIONS_MS = 1200;

type NewPhone = (options?: BrowserContextOptions) => Promise<Page>;

async function shot(page: Page): Promise<Buffer> {
	await page.waitForTimeout(ANIMATIONS_MS);
	return sharp(await page.screenshot())
		.composite([{ input: CORNERS, blend: 'dest-in' }])
		.toBuffer();
}

async function* alone(newPhone: NewPhone): AsyncGenerator<Buffer> {
	const page = await newPhone();
	await openNotebook(page, sampleTeen(today()));
	await balance(page).waitFor();
	yield shot(page);
	await button(page, 'Food').click();
	await tapKeys(page, '4.50');
	yield shot(page);
	await button(page, 'Close').click();
	await button(page, /^Headphones/).click();
	yield shot(page);
	await page.emulateMedia({ colorScheme: 'dark' });
	await page.goto('/charts');
	await button(page, 'Previous month').click();
	yield shot(page);
}

async function* family(newPhone: NewPhone): AsyncGenerator<Buffer> {
	const parent = await newPhone();
	await parent.goto('/create-family');
	await button(parent, 'Continue with Google').click();
	await button(parent, /sample family/).click();
	await button(parent, 'New code').waitFor();
	yield shot(parent);

	const teen = await newPhone();
	await openNotebook(teen, sampleTeen(today()), '/join');
	await typeCode(teen, await parent.getByTestId('join-code').innerText());
	for (const step of ['Is this your family?', 'Which goals can your family see?']) {
		await teen.getByText(step).waitFor();
		await button(teen, 'Continue').click();
	}
	yield shot(teen);

	const relative = await newPhone();
	await joinAsRelative(relative, await invite(parent, 'relative'), 'Grandpa');
	yield shot(relative);

	const mirrored = await newPhone({ colorScheme: 'dark' });
	await openNotebook(mirrored, sampleTeen(today(), 'ar'));
	await balance(mirrored).waitFor();
	yield shot(mirrored);
}

async function takeScreenshots(): Promise<void> {
	const browser = await chromium.launch({ executablePath: chromiumPath() });
	const baseURL = process.env.KELUMO_URL ?? 'http://localhost:8081';
	const newPhone: NewPhone = (options) =>
		browser.newPage({ ...PHONE, baseURL, deviceScaleFactor: SCALE, ...options });

	for (const scene of [alone, family]) {
		const shots: Buffer[] = [];
		for await (const input of scene(newPhone)) shots.push(input);
		const size = { width: shots.length * (WIDTH + GAP) + GAP, height: HEIGHT + 2 * GAP };
		await sharp({ create: { ...size, channels: 3, background: '#D9CFBE' } })
			.composite(
				shots.map((input, place) => ({
					input,
					top: GAP,
					left: GAP + place * (WIDTH + GAP),
				}))
			)
			.png({ palette: true })
			.toFile(`docs/pictures/${scene.name}.png`);
	}
	await browser.close();
}

void takeScreenshots();
