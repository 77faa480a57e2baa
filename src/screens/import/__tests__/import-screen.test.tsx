import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { takeSeat } from '@/src/domain/family/membership';
import { scopeFor } from '@/src/domain/family/scope';
import type { Services } from '@/src/services/services';
import { memoryFiles } from '@/test/memory-files';
import { openApp, settle, tap } from '@/test/phone/open-app';
import { TestNotebook } from '@/test/test-notebook';
import { testServices } from '@/test/test-services';

const STATEMENT = 'Date,Description,Amount\n2026-03-04,Kiosk,-4.50\n2027-01-08,Bus,-2.00';

async function choose(
	content: string,
	notebook = new TestNotebook().notebook,
	services: Partial<Services> = {}
) {
	const bytes = Uint8Array.from(Buffer.from(content));
	const pick = async () => ({
		name: 'statement.csv',
		size: bytes.length,
		read: async () => bytes,
	});
	const { store } = await openApp({
		notebook,
		url: '/import',
		services: { documents: { pick }, ...services },
	});
	await tap('Choose a file');
	return store;
}

const row = (name: RegExp) => screen.findByRole('checkbox', { name });

test('a double tap on Confirm imports once', async () => {
	const store = await choose(STATEMENT);
	const confirm = await screen.findByRole('button', { name: 'Confirm' });
	fireEvent.press(confirm);
	fireEvent.press(confirm);
	await settle();

	expect(store.notebook!.entries.all()).toMatchObject([
		{ note: 'Bus', amountMinor: 200, type: 'spend', source: 'import' },
		{ note: 'Kiosk', amountMinor: 450, date: '2026-03-04' },
	]);
});

test('a full disk imports nothing and keeps the preview', async () => {
	const files = memoryFiles();
	const store = await choose(STATEMENT, undefined, { files });
	await tap(/Kiosk/, 'checkbox');
	jest.spyOn(files, 'create').mockRejectedValue(new Error('No space left'));
	await tap('Confirm');

	expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
	expect(await row(/Kiosk/)).not.toBeChecked();
	expect(store.notebook!.entries.size + store.notebook!.importBatches.size).toBe(0);
});

test('a file past the limit is refused before it is read', async () => {
	const read = jest.fn();
	const pick = async () => ({ name: 'film.mp4', size: 11 * 1024 * 1024, read });
	await choose('', undefined, { documents: { pick } });

	expect(await screen.findByText(/reads up to 10 MB/)).toBeOnTheScreen();
	expect(read).not.toHaveBeenCalled();
});

test('long work shows progress, and Cancel stops it', async () => {
	const { device } = testServices();
	const sha256 = jest.fn(
		(text) => new Promise<string>((resolve) => setTimeout(resolve, 300, text))
	);
	await choose(STATEMENT + '\n2026-03-04,Kiosk,-4.50'.repeat(20_000), undefined, {
		device: { ...device, sha256 },
	});
	await screen.findByRole('progressbar', {}, { timeout: 20_000 });
	await tap('Cancel');
	const hashed = sha256.mock.calls.length;
	await Promise.all(sha256.mock.results.map(({ value }) => value));
	await settle();

	expect(screen.getByRole('button', { name: 'Choose a file' })).not.toBeBusy();
	expect(sha256).toHaveBeenCalledTimes(hashed);
});

test('columns in doubt are shown first, and a changed mapping is remembered for that header', async () => {
	const file = (day: string) => `Kuupäev,Selgitus,Algne,Lõplik\n${day},Kiosk,-5.00,-4.50`;
	const store = await choose(file('2026-03-04'));
	expect(await screen.findByText('−€5.00')).toBeOnTheScreen();
	await tap(/^Amount/);
	await tap(/Lõplik/, 'radio');
	expect(await screen.findByText('−€4.50')).toBeOnTheScreen();
	await tap('Continue');
	await tap('Confirm');

	screen.unmount();
	await choose(file('2026-04-04'), store.notebook);
	expect(await row(/Kiosk/)).toHaveTextContent(/−€4\.50/);
});

test("answers about a bank's own words don't overwrite each other, and are remembered", async () => {
	const file = (month: string) =>
		[
			'Date,Name,Amount,Type,Status',
			'Kiosk,4.50,Purchase,Done',
			'Gran,20.00,Zap,Done',
			'Gym,9.00,Purchase,Stuck',
		].join(`\n2026-${month}-04,`);
	const store = await choose(file('03'));
	await tap('Money out · €20.00', 'radio');
	await screen.findByRole('radio', { name: 'Money out · €20.00', checked: true });
	fireEvent.press(
		within(screen.getByLabelText(/Status: Stuck/)).getByRole('radio', { name: 'Leave out' })
	);
	await screen.findByRole('radio', { name: 'Leave out', checked: true });
	await tap('Confirm');

	screen.unmount();
	await choose(file('04'), store.notebook);
	expect(await row(/Gran/)).toHaveTextContent(/−€20\.00/);
	expect(screen.queryByRole('checkbox', { name: /Gym/ })).toBeNull();
});

test('answering a question keeps the ticks and categories that were chosen', async () => {
	await choose('Date,Description,Amount\n04/03/2026,Kiosk,-4.50\n05/03/2026,Bus,-2.00');
	await tap(/Bus/, 'checkbox');
	await tap('Category of Kiosk: Other');
	await tap('Snacks', 'radio');
	await tap('3 April 2026', 'radio');
	await screen.findByRole('radio', { name: '3 April 2026', checked: true });

	expect(await row(/Kiosk/)).toHaveTextContent(/3 Apr 2026 · Snacks/);
	expect(await row(/Bus/)).not.toBeChecked();
});

test('possible duplicates show what they resemble, and can be ticked together', async () => {
	const teen = new TestNotebook();
	teen.spend(450, { date: '2026-03-02', note: 'Crisps' });
	teen.spend(200);
	await choose(STATEMENT, teen.notebook);
	expect(await row(/Like “Crisps” on 2 Mar 2026/)).not.toBeChecked();
	await tap('Tick all');

	expect(screen.getByTestId('total-out')).toHaveTextContent(/−€6\.50/);
});

test('a child is told how many rows parents will see, and can keep them all private', async () => {
	const teen = new TestNotebook();
	const id = teen.notebook.profile.id;
	const scope = scopeFor('fromJoin', { today: teen.today, stamp: 1 });
	const store = await choose(STATEMENT, teen.notebook);
	await act(() =>
		store.commit(
			takeSeat(
				{ familyId: id, memberId: id, role: 'child' },
				{ scope, phase: 'live', accepted: id, unanswered: [], knownAdults: [] }
			)
		)
	);
	await tap(/Your parents will see 1 of these/, 'switch');
	expect(screen.getByText('Your parents won’t see any of these.')).toBeOnTheScreen();
	await tap('Confirm');

	expect(store.notebook!.entries.all().map((entry) => entry.shared)).toEqual([false, false]);
});

test('going back from the columns returns to the preview instead of dropping the file', async () => {
	await choose(STATEMENT);
	await tap('Columns');
	if (Platform.OS === 'android') act(() => DeviceEventEmitter.emit('hardwareBackPress'));
	else await tap('Back');

	expect(await row(/Kiosk/)).toBeChecked();
});
