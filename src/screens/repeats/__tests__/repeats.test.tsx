import { fireEvent, screen } from '@testing-library/react-native';

import { localTime } from '@/src/domain/calendar';
import { repeatEntry } from '@/src/domain/schedules/repeats';
import { upcomingDates } from '@/src/domain/schedules/schedule';
import { openApp, tap } from '@/test/phone/open-app';
import { TestNotebook } from '@/test/test-notebook';
import { testServices } from '@/test/test-services';

const TODAY = '2027-02-10';

/** Opens the menu of a €10 subscription that was last paid on 31 January. */
async function openMenu() {
	const teen = new TestNotebook('2027-01-31');
	const first = teen.spend(10_00, { note: 'Music' });
	teen.run(repeatEntry(teen.notebook.entries.get(first)!, 'monthly'));
	const device = { ...testServices().device, now: () => localTime(TODAY) };
	const { store } = await openApp({
		notebook: teen.notebook,
		url: '/repeats',
		services: { device },
	});
	await tap(/Music/);
	return { store, nextTwo: () => upcomingDates(store.notebook!.repeats.all()[0]!, TODAY, 2) };
}

test('a new price in February does not drag a series on the 31st to the 28th', async () => {
	const { store, nextTwo } = await openMenu();
	await tap('Edit');
	fireEvent.changeText(screen.getByLabelText('Amount'), '12');
	await tap('Save');

	expect(nextTwo()).toEqual(['2027-02-28', '2027-03-31']);
	expect(screen.getByTestId('yearly-spend')).toHaveTextContent(/€144/);
	expect(store.notebook!.entries.balanceMinor).toBe(-10_00);
});

test('a shorter period starts on the next date and posts nothing for the past', async () => {
	const { store, nextTwo } = await openMenu();
	await tap('Edit');
	await tap(/^How often/);
	await tap('Every week', 'radio');
	await tap('Save');

	expect(nextTwo()).toEqual(['2027-02-28', '2027-03-07']);
	expect(store.notebook!.entries.size).toBe(1);
});

test('a paused series is left out of the yearly cost', async () => {
	await openMenu();
	await tap(/^Pause/);

	expect(await screen.findByRole('heading', { name: 'Paused' })).toBeOnTheScreen();
	expect(screen.queryByTestId('yearly-spend')).toBeNull();
});
