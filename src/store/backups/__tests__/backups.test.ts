import { randomBytes, randomUUID } from 'node:crypto';

import { describe, expect, it, vi } from 'vitest';

import { largeNotebook } from '@/dev/sample/large-notebook';
import { listBackups } from '@/src/db/kept-backups';
import { photoPath } from '@/src/db/photos';
import { addDays, localDay, localTime } from '@/src/domain/calendar';
import { deleteGoal, saveGoal } from '@/src/domain/goals/actions';
import { notebookFromData, type Notebook } from '@/src/domain/notebook/notebook';
import { updateProfile } from '@/src/domain/profile';
import { EVERY_FIELD } from '@/test/every-field';
import { memoryFiles } from '@/test/memory-files';
import { TestNotebook } from '@/test/test-notebook';
import { testServices } from '@/test/test-services';

import { keepCurrent } from '../../chores';
import { eraseEverything } from '../../erase';
import { createRuntime } from '../../runtime';
import { backUpIfDue } from '../daily';
import { backUp, openKept, restore } from '../jobs';

const hurry = async () => undefined;

async function phoneWith(notebook?: Notebook, files = memoryFiles()) {
	const clock = { day: '2027-01-08' };
	const device = { ...testServices().device, now: () => localTime(clock.day) };
	const runtime = createRuntime(testServices({ files, device }));
	const { store } = runtime;
	await (notebook ? store.replace(notebook) : store.open());
	return {
		runtime,
		store,
		files,
		clock,
		kept: async () =>
			(await listBackups(files)).map(
				({ madeAt, kind, entries }) => `${localDay(new Date(madeAt))} ${kind} ${entries}`
			),
		async live(days: number) {
			for (let day = 0; day < days; day++) {
				await backUpIfDue(runtime).finally(() => (clock.day = addDays(clock.day, 1)));
			}
		},
		async restoreKept(index: number) {
			const { name } = (await listBackups(files)).at(index)!;
			await restore(runtime, (await openKept(runtime, name, hurry))!, hurry);
		},
		async goalWithPhoto(bytes = 100) {
			const [id, photoId, photo] = [
				randomUUID(),
				randomUUID(),
				new Uint8Array(randomBytes(bytes)),
			];
			await files.create(photoPath(photoId), photo);
			await store.commit(
				saveGoal({
					id,
					photoId,
					name: 'Bike',
					icon: 'bike',
					targetMinor: 1,
					visibleToFamily: false,
				})
			);
			return { id, path: photoPath(photoId), photo };
		},
	};
}

function withEntries(count: number) {
	const teen = new TestNotebook();
	for (let entry = 0; entry < count; entry++) teen.spend(1_00);
	return teen.notebook;
}

describe('the daily backup', () => {
	it('waits for the first screen, and runs once a day however often it is asked', async () => {
		const phone = await phoneWith(withEntries(1));
		vi.useFakeTimers();
		const stop = keepCurrent(phone.runtime);
		await vi.advanceTimersByTimeAsync(1000);
		expect(await phone.kept()).toEqual([]);
		await vi.advanceTimersByTimeAsync(2000);
		await vi.waitUntil(() => phone.store.notebook!.backupInfo.lastAutoAt, 30_000);
		stop();
		vi.useRealTimers();
		expect(await phone.kept()).toEqual(['2027-01-08 daily 1']);

		const create = vi.spyOn(phone.files, 'create');
		await backUpIfDue(phone.runtime);
		expect(create).not.toHaveBeenCalled();
	});

	it('keeps the last five days, also after the clock was years ahead', async () => {
		const phone = await phoneWith(withEntries(1));
		phone.clock.day = '2040-01-01';
		await phone.live(5);
		phone.clock.day = '2027-01-01';
		await phone.live(9);
		expect(await phone.kept()).toEqual([9, 8, 7, 6, 5].map((day) => `2027-01-0${day} daily 1`));
	});

	it('is not pushed out by an empty notebook, or by one that was begun again', async () => {
		const phone = await phoneWith(withEntries(9));
		await phone.live(2);
		await phone.store.replace(withEntries(0));
		await phone.live(10);
		expect(await phone.kept()).toEqual(['2027-01-09 daily 9', '2027-01-08 daily 9']);
		await phone.store.replace(withEntries(1));
		await phone.live(10);
		expect(await phone.kept()).toContain('2027-01-09 daily 9');
	});

	it('is not pushed out by a notebook whose files parse but hold nonsense', async () => {
		const first = await phoneWith(withEntries(2));
		await first.live(1);
		for (const [path, content] of first.files.disk) {
			if (typeof content === 'string')
				first.files.disk.set(path, content.replace('"spend"', '"sqend"'));
		}
		const phone = await phoneWith(undefined, first.files);
		phone.clock.day = '2027-01-09';
		await expect(phone.live(1)).rejects.toThrow('damaged');
		expect(await phone.kept()).toEqual(['2027-01-08 daily 2']);
		await phone.restoreKept(0);
		await expect(phone.live(1)).resolves.toBeUndefined();
	});

	it('keeps the photo of a deleted goal for exactly as long as a backup needs it', async () => {
		const phone = await phoneWith(withEntries(1));
		const goal = await phone.goalWithPhoto();
		await phone.live(1);
		await phone.store.commit(deleteGoal(goal.id));
		await phone.files.remove(goal.path);
		await phone.live(3);
		await phone.restoreKept(-1);
		expect(phone.files.disk.get(goal.path)).toEqual(goal.photo);

		await phone.store.replace(withEntries(3));
		await phone.live(5);
		expect((await phone.files.list('backups')).join()).not.toContain('.jpg');
	});

	it('stays under Android’s 25 MB with 50,000 entries and 20 large photos, and is enough for a new phone', async () => {
		const phone = await phoneWith(largeNotebook(50_000, '2027-01-08'));
		for (let goal = 0; goal < 20; goal++) await phone.goalWithPhoto(1_000_000);
		await phone.live(4);
		const covered = [...phone.files.disk].filter(([path]) => path.startsWith('backups/'));
		expect(covered.reduce((sum, [, { length }]) => sum + length, 0)).toBeLessThan(25_000_000);
		expect((await phone.kept()).length).toBeGreaterThan(1);

		const newPhone = await phoneWith(undefined, memoryFiles(new Map(covered)));
		await newPhone.restoreKept(0);
		expect(newPhone.store.notebook!.entries.balanceMinor).toBe(
			phone.store.notebook!.entries.balanceMinor
		);
		expect(await newPhone.files.list('photos')).toHaveLength(20);
	});
});

describe('a restore', () => {
	it('keeps a copy to go back to', async () => {
		const phone = await phoneWith(withEntries(1));
		await phone.live(1);
		await phone.store.replace(withEntries(3));
		await phone.restoreKept(0);
		expect(phone.store.notebook!.entries.size).toBe(1);
		expect(await phone.kept()).toEqual(['2027-01-09 replaced 3', '2027-01-08 daily 1']);
		await phone.restoreKept(0);
		expect(phone.store.notebook!.entries.size).toBe(3);
	});

	it.each(['backups/', 'photos/', 'notebook/'])(
		'changes nothing when %s can’t be written',
		async (folder) => {
			const phone = await phoneWith(withEntries(1));
			await phone.goalWithPhoto();
			await phone.live(1);
			await phone.store.replace(withEntries(3));
			const working = memoryFiles(phone.files.disk);
			phone.files.create = (path, content) =>
				path.startsWith(folder)
					? Promise.reject(new Error('Disk full'))
					: working.create(path, content);
			await expect(phone.restoreKept(0)).rejects.toThrow('Disk full');
			expect((await phoneWith(undefined, working)).store.notebook!.entries.size).toBe(3);
		}
	);

	it('of the last good state keeps the seat and pauses sharing, like any other', async () => {
		const first = await phoneWith(notebookFromData(EVERY_FIELD));
		await first.store.commit(updateProfile({ displayName: 'Lost' }));
		first.files.disk.set([...first.files.disk.keys()].at(-1)!, '{"vers');
		const { store } = await phoneWith(undefined, first.files);
		await store.recover(EVERY_FIELD.profile);
		expect(store.notebook).toMatchObject({
			membership: EVERY_FIELD.membership,
			sharing: { phase: 'restored' },
		});
	});

	it('does not give a new phone the backup’s seat', async () => {
		const { store } = await phoneWith();
		await store.restore(notebookFromData(EVERY_FIELD));
		expect(store.notebook).toMatchObject({
			membership: null,
			sharing: null,
			lostSeat: EVERY_FIELD.membership,
		});
	});
});

describe('erasing', () => {
	it('leaves no file, not even from a backup that another tab was making', async () => {
		const phone = await phoneWith(withEntries(1));
		await phone.goalWithPhoto();
		await phone.live(2);
		await phone.files.create('damaged/1.step.json', 'Lunch');
		const tab = await phoneWith(undefined, memoryFiles(phone.files.disk));
		const erase = () => eraseEverything(phone.runtime);
		await expect(backUp(tab.runtime, tab.store.notebook!, erase)).rejects.toThrow('gone');
		expect([...phone.files.disk.keys()]).toEqual([]);
	});

	it('does not orphan the shared copies when leaving can’t be recorded', async () => {
		const phone = await phoneWith(notebookFromData(EVERY_FIELD));
		vi.spyOn(phone.runtime.family, 'run').mockResolvedValue({ ok: false, failure: 'notSaved' });
		await expect(eraseEverything(phone.runtime)).rejects.toThrow('notSaved');
		expect(phone.store.notebook?.entries.size).toBe(3);
	});
});
