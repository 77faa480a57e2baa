import { expect, test } from 'vitest';

import { TestNotebook } from '@/test/test-notebook';

import { undo } from '../../notebook/run-action';
import { setOwnPocketMoney } from '../../schedules/pocket-money';
import { postDue } from '../../schedules/post-due';
import { deleteEntry } from '../actions';
import { justAdded } from '../just-added';
import { findEntries } from '../search';

test('edits, an undone delete and pocket money are not taken for new entries', () => {
	const teen = new TestNotebook();
	const edited = teen.spend(100);
	const deletion = teen.run(deleteEntry(teen.spend(200)));
	const before = teen.notebook;

	teen.edit(edited, { amountMinor: 150 });
	teen.run(undo(deletion));
	teen.run(
		setOwnPocketMoney({
			mode: 'oneOff',
			amountMinor: 500,
			period: 'weekly',
			startDate: teen.today,
		})
	);
	teen.run(postDue);
	const backdated = teen.spend(300, { date: '2026-03-01' });

	expect(justAdded(before, teen.notebook).map(({ id }) => id)).toEqual([backdated]);
});

test('an entry without a note is found by the name that its row shows', () => {
	const teen = new TestNotebook();
	const goalId = teen.goal(10_000);
	const plain = teen.spend(100);
	teen.spend(100, { note: 'Lunch' });
	const saved = teen.earn(100, { goalId });
	const names = [
		{ id: teen.category('food'), name: 'Café' },
		{ id: goalId, name: 'Bike' },
	];
	const find = (query: string) =>
		findEntries(teen.notebook.entries, { query }, names).map(({ id }) => id);

	expect(find('cafe')).toEqual([plain]);
	expect(find('BIKE')).toEqual([saved]);
});
