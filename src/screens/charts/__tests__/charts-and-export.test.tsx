import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { Ledger } from '@/src/domain/notebook/ledger';
import { updateProfile } from '@/src/domain/profile';
import { openApp, settle, tap } from '@/test/phone/open-app';
import { TestNotebook } from '@/test/test-notebook';

function twoMonths() {
	const teen = new TestNotebook();
	teen.earn(5000, { date: '2026-02-10' });
	teen.spend(1200, { date: '2026-12-02' });
	teen.spend(3000, { note: 'Pizza night' });
	teen.spend(1000, { categoryId: teen.category('games'), note: 'Skins' });
	teen.deposit(teen.goal(10_000), 2000);
	return teen;
}

function withEntries(length: number) {
	const teen = twoMonths();
	const entry = teen.notebook.entries.all()[0]!;
	const entries = Array.from({ length }, (_, index) => ({
		...entry,
		id: `${index}`,
		createdAt: index,
	}));
	teen.notebook = { ...teen.notebook, entries: Ledger.of(entries) };
	return teen;
}

async function open(url: string, teen = twoMonths()) {
	const shareFile = jest.fn(async (_file: { name: string; content: string | Uint8Array }) => {});
	const sharePdf = jest.fn(async () => {});
	// In place of pixels, the picture holds how many amounts were on the screen when it was taken.
	const take = jest.fn(async () =>
		Uint8Array.of(screen.queryAllByText(/€/, { includeHiddenElements: true }).length)
	);
	await openApp({
		url,
		notebook: teen.notebook,
		services: {
			shareSheet: { shareFile, shareText: async () => 'shared' },
			printer: { sharePdf },
			snapshots: { take },
		},
	});
	return { shareFile, sharePdf, take };
}

const bars = () => screen.findByRole('adjustable', { name: 'Income and spending' });
const touch = (locationX: number, locationY = 40) => ({ nativeEvent: { locationX, locationY } });

describe('Charts', () => {
	test('a finger and a screen reader both move through the months, and not past the first', async () => {
		await open('/charts');
		const swipe = async (actionName: string) =>
			fireEvent(await bars(), 'accessibilityAction', { nativeEvent: { actionName } });

		fireEvent(await bars(), 'responderGrant', touch(2));
		await swipe('decrement');
		expect(await bars()).toHaveAccessibilityValue({
			text: 'February 2026: €50.00 in, €0.00 out',
		});
		await swipe('increment');
		expect(await bars()).toHaveAccessibilityValue({ text: /^March 2026/ });
	});

	test('right to left, a touch does not read the mirrored month', async () => {
		const teen = twoMonths();
		teen.run(updateProfile({ language: 'he' }));
		await open('/charts', teen);
		const [plot] = await screen.findAllByRole('adjustable');

		fireEvent(plot!, 'responderGrant', touch(9999));
		expect(plot).toHaveAccessibilityValue({ now: 1 });
	});

	test('Share opens on the month that was being read', async () => {
		await open('/charts');
		await tap('Previous month');
		await tap('Share');

		expect(await screen.findByText('My December 2026')).toBeOnTheScreen();
	});
});

describe('Share', () => {
	test('"Show amounts" does not outlast its one picture', async () => {
		const { shareFile, take } = await open('/share');
		await tap('Share picture');
		await tap(/Show amounts/, 'switch');
		await tap('Share picture');
		await tap('Share picture');
		await tap(/Show amounts/, 'switch');
		await tap('Savings', 'radio');
		await tap('Share picture');

		expect(take).toHaveBeenCalledWith(expect.anything(), 1080);
		expect(shareFile.mock.calls.map(([{ content }]) => content[0])).toEqual([0, 3, 0, 0]);
	});

	test('amounts cannot be switched on while a masked picture is being taken', async () => {
		const { take } = await open('/share');
		take.mockReturnValue(new Promise(() => {}));
		await tap('Share picture');
		await tap(/Show amounts/, 'switch');

		expect(screen.getByRole('switch')).not.toBeChecked();
	});

	test('a failed picture says so, and can be tried again', async () => {
		const { shareFile, take } = await open('/share');
		take.mockRejectedValueOnce(new Error('Out of memory'));
		await tap('Share picture');
		expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t make the picture/);

		await tap('Share picture');
		expect(screen.queryByRole('alert')).toBeNull();
		expect(shareFile).toHaveBeenCalledTimes(1);
	});
});

describe('Export', () => {
	afterEach(() => jest.useRealTimers());

	test.each([
		[/^Spreadsheet/, 'xlsx', 'xl/workbook.xml'],
		[/^CSV/, 'csv', 'Pizza night'],
	])(
		'%s reaches the share sheet once, even on a double tap',
		async (format, extension, inside) => {
			const { shareFile } = await open('/export');
			await tap(format, 'radio');
			const button = screen.getByRole('button', { name: 'Export' });
			fireEvent.press(button);
			fireEvent.press(button);
			await settle();
			await screen.findByRole('button', { name: 'Export' }, { timeout: 20_000 });

			expect(shareFile.mock.calls).toMatchObject([
				[{ name: `kelumo-2027-01-01-2027-01-31.${extension}` }],
			]);
			expect(Buffer.from(shareFile.mock.calls[0]![0].content).toString()).toContain(inside);
		}
	);

	test('a failed PDF says so, and leaves the button ready', async () => {
		const { sharePdf } = await open('/export');
		sharePdf.mockRejectedValue(new Error('No space left'));
		await tap(/^PDF/, 'radio');
		await tap('Export');

		await waitFor(
			() => expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t make the file/),
			{ timeout: 20_000 }
		);
		expect(screen.getByRole('button', { name: 'Export' })).not.toBeBusy();
	});

	test('a long export shows its progress, and Cancel gives neither a file nor an error', async () => {
		const { shareFile } = await open('/export', withEntries(50_000));
		jest.useFakeTimers({ doNotFake: ['performance'] });
		let slowClock = performance.now();
		const clock = jest.spyOn(performance, 'now').mockImplementation(() => (slowClock += 300));
		const pressAndStep = (name: string) => {
			fireEvent.press(screen.getByRole('button', { name }));
			return act(() => jest.advanceTimersByTimeAsync(3));
		};
		await pressAndStep('Export');
		expect(screen.getByRole('progressbar', { name: 'Making your file…' })).toBeOnTheScreen();
		await pressAndStep('Cancel');
		clock.mockRestore();

		expect(screen.getByRole('button', { name: 'Export' })).not.toBeBusy();
		expect(screen.queryByRole('alert')).toBeNull();
		expect(shareFile).not.toHaveBeenCalled();
	});

	test('too many entries are refused before any work starts', async () => {
		await open('/export', withEntries(100_001));

		expect(await screen.findByText(/too many entries.*100,000 at most/)).toBeOnTheScreen();
		expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
	});

	test('an empty range makes no file', async () => {
		const { shareFile } = await open('/export', new TestNotebook());
		await tap(/^CSV/, 'radio');
		await tap('Export');

		expect(screen.getByText(/No entries on these dates/)).toBeOnTheScreen();
		expect(shareFile).not.toHaveBeenCalled();
	});
});
