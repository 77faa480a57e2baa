import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { addDays } from '@/src/domain/calendar';
import type { Notebook } from '@/src/domain/notebook/notebook';
import { restore } from '@/src/store/backups/jobs';
import { eraseEverything } from '@/src/store/erase';
import { ensureNotebook } from '@/src/store/runtime';
import type { Phone } from '@/test/family/phone';
import { settle, setUpWorld } from '@/test/family/world';

const world = setUpWorld();

/** A family in which the teen has shared one entry, whose note is `marker`. */
async function sharing() {
	const [parent, teen, marker] = [await world.parent(), await world.phone(), randomUUID()];
	await teen.spend('before joining', { date: addDays(teen.today, -5) });
	const beforeJoining = teen.notebook;
	await world.join(teen, parent, 'none');
	await teen.spend(marker);
	await settle(teen, parent);
	return { parent, teen, marker, beforeJoining, id: teen.id };
}

/** Secure storage is left as it is. */
async function lose(phone: Phone, how: 'damaged' | 'empty') {
	await phone.stop();
	const { disk } = phone.files;
	if (how === 'empty') disk.clear();
	for (const path of disk.keys()) disk.set(path, '{"vers');
	await phone.start({ onboard: false });
	expect(phone.notebooks.state.getState().status).toBe(how);
}

async function restoreBackup(phone: Phone, notebook: Notebook) {
	const backup = { notebook, photos: new Map(), madeAt: phone.now().toISOString() };
	await restore(phone.runtime, backup, async () => undefined);
	await settle(phone);
}

const startAgain = (phone: Phone) => phone.notebooks.recover({ currency: 'EUR', language: 'en' });

describe('a notebook that is wholly unreadable', () => {
	it.each([true, false])(
		'leaves no copies behind that the teen has no say in (brought back: %s)',
		async (bringBackNewer) => {
			const { parent, teen, marker } = await sharing();
			await lose(teen, 'damaged');
			await startAgain(teen);
			await settle(teen);
			expect(teen.state.restoreReview?.newer.entries).toBe(1);
			expect(teen.notebook.sharing?.scope.history).toBe('none');

			await teen.run('finishRestore', { bringBackNewer, shareUnshared: false });
			await settle(teen, parent);
			expect(teen.notebook.entries.size).toBe(Number(bringBackNewer));
			expect((await world.server.dump()).includes(marker)).toBe(bringBackNewer);
		}
	);

	it('can be erased offline, and still leaves the family', async () => {
		const { teen, marker, id } = await sharing();
		teen.network.cut();
		await lose(teen, 'damaged');
		await eraseEverything(teen.runtime);

		teen.reconnect();
		await expect.poll(() => teen.secrets.size).toBe(0);
		expect(await world.server.dump()).not.toMatch(new RegExp(`${marker}|${id}`));
	});

	it('keeps its seat and its history choice for a backup from before joining', async () => {
		const { parent, teen, marker, beforeJoining, id } = await sharing();
		await lose(teen, 'damaged');
		await teen.restore(beforeJoining);
		await settle(teen);
		await teen.run('finishRestore', { bringBackNewer: true, shareUnshared: true });
		await settle(teen, parent);

		expect([teen.id, teen.notebook.lostSeat]).toEqual([id, null]);
		expect([teen.notebook.entries.size, parent.notesOf(teen)]).toEqual([2, [marker]]);
	});

	it('doesn’t cost a parent their family', async () => {
		const { parent, teen, marker } = await sharing();
		await lose(parent, 'damaged');
		await startAgain(parent);
		await settle(parent);
		expect(parent.notesOf(teen)).toEqual([marker]);
	});
});

describe('a token that has outlasted the app', () => {
	it('gives the seat back to the notebook that had it, and to no other', async () => {
		const { parent, teen, id } = await sharing();
		const backup = teen.notebook;
		for (const phone of [teen, parent]) {
			await lose(phone, 'empty');
			await phone.restore(backup);
			await settle(phone);
		}
		expect([teen.id, teen.notebook.sharing?.phase]).toEqual([id, 'live']);
		expect(parent.notebook.membership).toBeNull();
	});

	it('withdraws the copies of a teen who goes on alone', async () => {
		const { teen, marker } = await sharing();
		await lose(teen, 'empty');
		await ensureNotebook(teen.runtime);
		await expect.poll(() => teen.secrets.size).toBe(0);
		expect(await world.server.dump()).not.toContain(marker);
	});

	it('doesn’t strand the seat of a teen whose backup is from before joining', async () => {
		const { teen, beforeJoining, id } = await sharing();
		await lose(teen, 'empty');
		await restoreBackup(teen, beforeJoining);
		expect([
			teen.notebook.membership?.memberId,
			teen.state.restoreReview?.newer.entries,
		]).toEqual([id, 1]);
	});

	it('keeps neither the token nor the copies under someone else’s backup', async () => {
		const { teen, marker } = await sharing();
		await lose(teen, 'empty');
		await restoreBackup(teen, (await world.phone()).notebook);
		expect([teen.notebook.membership, teen.secrets.size]).toEqual([null, 0]);
		expect(await world.server.dump()).not.toContain(marker);
	});

	it.each([
		['the family’s code', false],
		['the code for the old seat', true],
	])('leaves one seat after joining again with %s', async (_code, oldSeat) => {
		const { parent, teen, marker, id } = await sharing();
		await lose(teen, 'empty');
		const { code } = await (oldSeat
			? parent.run('issueSeatCode', id)
			: parent.run('renewCode'));
		await world.join(teen, parent, 'none', code);

		expect(parent.view.children).toMatchObject([{ id: teen.id }]);
		expect((await world.server.dump()).includes(marker)).toBe(oldSeat);
	});

	it('doesn’t delete the family of a parent whose phone goes on alone', async () => {
		const { parent, marker } = await sharing();
		await lose(parent, 'empty');
		await ensureNotebook(parent.runtime);
		await settle(parent);
		expect(parent.secrets.size).toBe(0);
		expect(await world.server.dump()).toContain(marker);
	});
});
