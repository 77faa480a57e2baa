// Each folder here holds files as a release wrote them. Add folders for a new version; never edit one.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { describe, expect, it } from 'vitest';

import { listBackups } from '@/src/db/kept-backups';
import { notebookToData } from '@/src/domain/notebook/notebook';
import { notebookDataSchema } from '@/src/domain/notebook/schema';
import { overviewOf } from '@/src/domain/overview';
import { openFile, openKept, restore, type Restorable } from '@/src/store/backups/jobs';
import { runChores } from '@/src/store/chores';
import { createRuntime, type Runtime } from '@/src/store/runtime';

import { memoryFiles } from '../memory-files';
import { testServices } from '../test-services';

const hurry = async () => undefined;

/** Collections have no order. */
const sorted = (data: object) =>
	Object.fromEntries(
		Object.entries(data).map(([name, part]) => [
			name,
			Array.isArray(part) ? part.toSorted((a, b) => a.id.localeCompare(b.id)) : part,
		])
	);

describe.each([
	['v1-every-field', 50_00],
	['v1-no-limits-repeats-or-save-first', 15_50],
	['v1-several-months', 50_00],
])('%s', (sample, balanceMinor) => {
	const at = (file = '') => path.join(import.meta.dirname, sample, file);
	const read = (file: string) => new Uint8Array(readFileSync(at(file)));
	const paths = readdirSync(at(), { recursive: true, encoding: 'utf8' })
		.filter((file) => statSync(at(file)).isFile())
		.map((file) => file.replaceAll(path.sep, '/'));
	const expected = sorted(JSON.parse(readFileSync(at('expected.json'), 'utf8')));

	function phoneWith(...folders: string[]) {
		const own = paths.filter((file) => folders.includes(path.dirname(file)));
		const files = memoryFiles(new Map(own.map((file) => [file, read(file)])));
		return createRuntime(testServices({ files }));
	}

	async function expectUsable(phone: Runtime) {
		await runChores(phone);
		const notebook = phone.store.notebook!;
		expect(overviewOf(notebook, '2027-01-08')).toMatchObject({ balanceMinor });
		expect(notebookDataSchema.safeParse(notebookToData(notebook)).error).toBeUndefined();
		for (const photo of paths.filter((file) => file.startsWith('photos/'))) {
			expect(await phone.services.files.readBytes(photo)).toEqual(read(photo));
		}
	}

	async function expectRestored(phone: Runtime, backup: Restorable) {
		expect(sorted(notebookToData(backup.notebook))).toMatchObject(expected);
		await restore(phone, backup, hurry);
		await expectUsable(phone);
	}

	it('loses nothing of the notebook’s files', async () => {
		const phone = phoneWith('notebook', 'photos');
		await phone.store.open();
		expect(sorted(notebookToData(phone.store.notebook!))).toMatchObject(expected);
		await expectUsable(phone);
	});

	it('loses nothing of the automatic backup', async () => {
		const phone = phoneWith('backups');
		const [kept] = await listBackups(phone.services.files);
		await expectRestored(phone, (await openKept(phone, kept!.name, hurry))!);
	});

	it('loses nothing of the protected file', async () => {
		const phone = phoneWith();
		const bytes = read('protected.zip');
		const picked = { name: 'protected.zip', size: bytes.length, read: async () => bytes };
		const file = await openFile(phone, picked, hurry);
		await expectRestored(phone, await file.unlock('crème brûlée', hurry));
	});
});
