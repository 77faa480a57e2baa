import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { presetCategory } from '@/src/domain/categories';
import { deleteEntry, saveEntry } from '@/src/domain/entries/actions';
import { saveGoal } from '@/src/domain/goals/actions';
import { sequence, type Action } from '@/src/domain/notebook/action';
import type { FileStore } from '@/src/services/files';
import { memoryFiles } from '@/test/memory-files';
import { TestNotebook } from '@/test/test-notebook';

import { NotebookStore, ShrinksWithdrawals } from '../notebook-store';

const PROFILE = { currency: 'EUR', language: 'en' };
const GOAL = {
	id: randomUUID(),
	name: 'Bike',
	icon: 'bike',
	targetMinor: 900_00,
	visibleToFamily: false,
};

async function opened(files: FileStore, now = () => new Date()) {
	const store = new NotebookStore({ files, newId: randomUUID, now });
	await store.open();
	return store;
}

/** Writes three records that belong together, so that half a change would show. */
function earnIntoGoal(id: string = randomUUID()): Action {
	return sequence(saveGoal(GOAL), (notebook, moment) => {
		const categoryId = presetCategory(notebook, 'work').id;
		return saveEntry({
			id,
			type: 'income',
			amountMinor: 100,
			categoryId,
			date: moment.today,
			goalId: GOAL.id,
			shared: true,
		})(notebook, moment);
	});
}

async function work(store: NotebookStore, saves: number) {
	await store.create(PROFILE);
	for (let done = 0; done < saves; done++) {
		await store.commit(earnIntoGoal());
		await store.tidy();
	}
}

async function usedFiles(saves: number) {
	const files = memoryFiles();
	await work(await opened(files), saves);
	return {
		files,
		paths: (kind: string) =>
			[...files.disk.keys()].filter((path) => path.includes(kind)).sort(),
	};
}

describe.each(['fails once', 'is cut off before it', 'is cut off after it'])(
	'when a write %s',
	(fault) => {
		function faulty(files: FileStore, at: number) {
			let writes = 0;
			const guard =
				<Args extends unknown[], Result>(write: (...args: Args) => Promise<Result>) =>
				async (...args: Args) => {
					const index = writes++;
					if (index < at || (index > at && fault === 'fails once')) return write(...args);
					if (index === at && fault === 'is cut off after it') await write(...args);
					throw new Error('No space left on device');
				};
			return {
				...files,
				create: guard(files.create.bind(files)),
				remove: guard(files.remove.bind(files)),
				struck: () => writes > at,
			};
		}

		// 98 saves in, the next few make a second snapshot and clear away 50 old files.
		test.each([0, 98])(
			'at any step after %i saves, no confirmed save is lost and none is half made',
			async (earlier) => {
				const start = earlier > 0 ? (await usedFiles(earlier)).files.disk : new Map();
				let at = 0;
				for (let struck = true; struck; at++) {
					const disk = new Map(start);
					const files = faulty(memoryFiles(disk), at);
					const store = await opened(files);
					await store.create(PROFILE).catch(() => undefined);
					const confirmed: string[] = [];
					for (const id of Array.from({ length: 4 }, () => randomUUID())) {
						await store.commit(earnIntoGoal(id)).then(
							() => confirmed.push(id),
							() => undefined
						);
						await store.tidy();
					}
					expect(store.notebook?.entries.size ?? 0).toBe(earlier + confirmed.length);

					const reopened = await opened(memoryFiles(disk));
					await reopened.create(PROFILE);
					const { entries, contributions } = reopened.notebook!;
					expect(confirmed.filter((id) => !entries.has(id))).toEqual([]);
					expect(entries.size).toBeGreaterThanOrEqual(earlier + confirmed.length);
					expect(contributions.size).toBe(entries.size);
					struck = files.struck();
				}
				expect(at).toBeGreaterThan(earlier > 0 ? 50 : 5);
			}
		);
	}
);

describe('damaged files', () => {
	test('a torn snapshot loses nothing', async () => {
		const { files, paths } = await usedFiles(120);
		files.disk.set(paths('snapshot').at(-1)!, '{"version":1,"noteb');
		expect((await opened(files)).notebook?.entries.size).toBe(120);
	});

	test.each(['', '{"version":1,"cha', 'null', '{}', undefined])(
		'a step that reads %j is reported, and costs only itself',
		async (content) => {
			const { files, paths } = await usedFiles(5);
			const path = paths('step')[3]!;
			if (content === undefined) files.disk.delete(path);
			else files.disk.set(path, content);

			const store = await opened(files);
			expect(store.state.getState()).toMatchObject({ status: 'damaged', lostSteps: 1 });
			await store.recover(PROFILE);
			expect((await opened(files)).notebook?.entries.size).toBe(4);
			expect(files.disk.has(path.replace('notebook/', 'damaged/'))).toBe(
				content !== undefined
			);
		}
	);

	test('an unreadable notebook is not taken for an empty one and written over', async () => {
		const { files, paths } = await usedFiles(2);
		for (const path of paths('step')) files.disk.set(path, '\0\0\0');
		const before = new Map(files.disk);
		const store = await opened(files);
		await store.create(PROFILE);
		expect(store.state.getState().status).toBe('damaged');
		expect(files.disk).toEqual(before);
	});

	test('a later release’s files are not offered for repair', async () => {
		const { files, paths } = await usedFiles(2);
		files.disk.set(paths('step').at(-1)!, '{"version":2}');
		expect((await opened(files)).state.getState()).toEqual({ status: 'newer' });
	});
});

describe('two tabs', () => {
	test('saving at the same moment loses neither’s writes', async () => {
		const { files } = await usedFiles(0);
		const tabs = [await opened(files), await opened(files)];
		await Promise.all(tabs.map((tab) => work(tab, 250)));
		expect((await opened(files)).notebook?.entries.size).toBe(500);
	});

	test('a tab that slept through a clean-up does not save into the past', async () => {
		const { files } = await usedFiles(1);
		const sleeper = await opened(files);
		await work(await opened(files), 700);
		await sleeper.commit(earnIntoGoal());
		expect((await opened(files)).notebook?.entries.size).toBe(702);
		expect(files.disk.size).toBeLessThan(110);
	});

	test('a tab that slept through an erase does not bring the old notebook back', async () => {
		const { files } = await usedFiles(3);
		const sleeper = await opened(files);
		await (await opened(files)).erase();
		await expect(sleeper.commit(earnIntoGoal())).rejects.toThrow('No notebook is open');
		expect(files.disk.size).toBe(0);
	});
});

test('stamps keep rising when the clock is set back', async () => {
	const { files } = await usedFiles(1);
	const { before, notebook } = await (
		await opened(files, () => new Date('2001-01-01'))
	).commit(earnIntoGoal());
	expect(notebook.goals.get(GOAL.id)!.updatedAt).toBeGreaterThan(before.stamp);
});

test('withdrawals do not shrink unasked', async () => {
	const teen = new TestNotebook();
	const goalId = teen.goal(100_00);
	const income = teen.earn(50_00, { goalId });
	teen.withdraw(goalId, 40_00);
	const store = await opened(memoryFiles());
	await store.replace(teen.notebook);

	await expect(store.commit(deleteEntry(income))).rejects.toThrow(ShrinksWithdrawals);
	expect(store.notebook?.contributions.size).toBe(2);
	await store.commit(deleteEntry(income), { shrinkWithdrawals: true });
	expect(store.notebook?.contributions.size).toBe(0);
});
