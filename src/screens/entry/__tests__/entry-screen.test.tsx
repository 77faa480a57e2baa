import { fireEvent, screen } from '@testing-library/react-native';

import { memoryFiles } from '@/test/memory-files';
import { openApp, settle, tap } from '@/test/phone/open-app';
import { TestNotebook } from '@/test/test-notebook';
import { testServices } from '@/test/test-services';

async function tapKeys(...keys: string[]) {
	for (const key of keys) await tap(key);
}

test('a category on Home, the digits and Save make the entry', async () => {
	const teen = new TestNotebook();
	const { store } = await openApp({ notebook: teen.notebook });
	await tapKeys('Transport', '4', 'Decimal point', '5', 'Save');

	expect(store.notebook!.entries.all()).toMatchObject([
		{
			type: 'spend',
			amountMinor: 450,
			categoryId: teen.category('transport'),
			date: teen.today,
		},
	]);
	expect(screen.getByTestId('balance')).toHaveTextContent(/−€4\.50/);
});

test('a double tap on Save does not make two entries', async () => {
	const { store } = await openApp({ notebook: new TestNotebook().notebook });
	await tapKeys('Food', '3');
	const save = screen.getByRole('button', { name: 'Save' });
	fireEvent.press(save);
	fireEvent.press(save);
	await settle();

	expect(store.notebook!.entries.size).toBe(1);
});

test('a full disk does not close the form or lose what was typed', async () => {
	const files = memoryFiles();
	const { store } = await openApp({ notebook: new TestNotebook().notebook, services: { files } });
	await tapKeys('Food', '7');
	jest.spyOn(files, 'create').mockRejectedValueOnce(new Error('No space left on device'));
	await tap('Save');

	expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
	expect(store.notebook!.entries.size).toBe(0);
	await tap('Save');
	expect(store.notebook!.entries.balanceMinor).toBe(-700);
});

test('a currency without decimals gets 000 in place of the decimal key', async () => {
	const { store } = await openApp({ notebook: new TestNotebook('2027-01-08', 'VND').notebook });
	await tapKeys('Food', '2', '0', '000', 'Save');

	expect(store.notebook!.entries.balanceMinor).toBe(-20_000_00);
});

test('a hardware keyboard reaches the keypad on a phone', async () => {
	const { store } = await openApp({ notebook: new TestNotebook().notebook, url: '/entry' });
	const keys = screen.getByTestId('hardware-keys', { includeHiddenElements: true });
	for (const typed of ['9', '9/', '9/2']) fireEvent.changeText(keys, typed);
	fireEvent(keys, 'submitEditing');
	await settle();

	expect(store.notebook!.entries.balanceMinor).toBe(-450);
});

test('a bad paste gets a message and leaves the amount as it was', async () => {
	const device = { ...testServices().device, readClipboard: async () => '4.5.0' };
	await openApp({ notebook: new TestNotebook().notebook, url: '/entry', services: { device } });
	await tap('8');
	fireEvent(screen.getByRole('button', { name: 'Amount: €8' }), 'longPress');

	expect(await screen.findByText('That doesn’t look like an amount')).toBeOnTheScreen();
	expect(screen.getByText('€8')).toBeOnTheScreen();
});

test('a count is compared with today’s balance, not with entries dated ahead', async () => {
	const teen = new TestNotebook();
	teen.earn(9_00);
	teen.spend(3_00, { date: '2027-02-01' });
	await openApp({ notebook: teen.notebook, url: '/count' });
	await tapKeys('9');

	expect(screen.getByText(/your notebook/)).toHaveTextContent('That matches your notebook');
});
