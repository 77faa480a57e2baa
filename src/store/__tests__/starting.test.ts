import { randomUUID } from 'node:crypto';

import { array, assert, asyncProperty, constantFrom, nat, record } from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { addDays } from '@/src/domain/calendar';
import { deleteEntry, saveEntry } from '@/src/domain/entries/actions';
import { countMoney } from '@/src/domain/entries/counts';
import { favourites } from '@/src/domain/entries/habits';
import type { Ledger } from '@/src/domain/notebook/ledger';
import { overviewOf } from '@/src/domain/overview';
import type { FileStore } from '@/src/services/files';
import { memoryFiles } from '@/test/memory-files';
import { TestNotebook } from '@/test/test-notebook';

import { NotebookStore } from '../notebook-store';

const teen = new TestNotebook();
const oldest = teen.entry(teen.spend(7_00, { date: '2020-03-01', note: 'Oldest' }));
for (let ago = 0; ago < 400; ago++) teen.spend(1_00 + ago, { date: addDays(teen.today, -ago) });

beforeEach(() => void vi.useFakeTimers({ now: new Date(`${teen.today}T12:00`) }));
afterEach(() => void vi.useRealTimers().restoreAllMocks());

async function opened(files: FileStore) {
	const store = new NotebookStore({ files, newId: randomUUID, now: () => new Date() });
	await store.open();
	return store;
}

async function phone() {
	const files = memoryFiles();
	const store = await opened(files);
	await store.replace(teen.notebook);
	const paths = (kind: string) => [...files.disk.keys()].filter((path) => path.includes(kind));
	const spoil = async (path: string, text: string) =>
		files.disk.set(path, (await files.readText(path)).replace('Oldest', text));
	return { files, store, paths, spoil };
}

function contents(ledger: Ledger) {
	const { size, balanceMinor, counts } = ledger;
	return { size, balanceMinor, counts, entries: ledger.all().map(({ id }) => ledger.get(id)) };
}

test('Home does not wait for years of history to be parsed', async () => {
	const { files, store } = await phone();
	await store.commit(deleteEntry(teen.notebook.entries.all()[0]!.id));
	const parse = vi.spyOn(JSON, 'parse');
	const parsedOldest = () => parse.mock.calls.some(([text]) => text.includes('Oldest'));

	const notebook = (await opened(files)).notebook!;
	expect(overviewOf(notebook, teen.today)).toEqual(overviewOf(store.notebook!, teen.today));
	favourites(notebook);
	expect(parsedOldest()).toBe(false);
	await vi.runAllTimersAsync();
	expect(parsedOldest()).toBe(true);
});

test('a restart neither doubles nor brings back an entry of a month that it left unread', async () => {
	const old = teen.notebook.entries.all().slice(-3);
	const edit = record({
		kind: constantFrom('save', 'delete', 'count', 'restart'),
		entry: constantFrom(...old, { ...oldest, id: randomUUID() }),
		ago: nat(500),
	});
	await assert(
		asyncProperty(array(edit, { maxLength: 8 }), async (edits) => {
			const { files } = await phone();
			const { store: neverClosed } = await phone();
			let store = await opened(files);
			for (const { kind, entry, ago } of edits) {
				if (kind === 'restart') {
					store = await opened(files);
					continue;
				}
				const action = {
					save: saveEntry({ ...entry, date: addDays(teen.today, -ago) }),
					delete: deleteEntry(entry.id),
					count: countMoney(randomUUID(), ago),
				}[kind];
				await Promise.all([store.commit(action), neverClosed.commit(action)]);
			}
			const { entries } = (await opened(files)).notebook!;
			expect(contents(entries)).toEqual(contents(neverClosed.notebook!.entries));
		}),
		{ seed: 1, numRuns: 30 }
	);
});

test('an entry is not doubled when the step that moved it is lost', async () => {
	const { files, store, paths } = await phone();
	await store.commit(saveEntry({ ...oldest, date: '2021-03-01' }));
	await store.commit(saveEntry({ ...oldest, date: '2022-03-01' }));
	files.disk.delete(paths('step')[1]!);
	expect((await opened(files)).state.getState()).toMatchObject({
		status: 'damaged',
		lastGood: { entries: { size: 401 } },
	});
});

test('no character in a note is taken for the end of a line or for damage', async () => {
	const { files, store } = await phone();
	const note = 'Zoë\n\0\u2028морозиво 🍦 \\u00e9 \uD83C';
	await store.replace(teen.notebook, () => ({ put: { entries: [{ ...oldest, note }] } }));
	expect((await opened(files)).notebook?.entries.get(oldest.id)?.note).toBe(note);
});

test.each([
	['cut short', ''],
	['zeroed', '\0'.repeat(6)],
])('an old month that is %s is reported before anything shows', async (_, text) => {
	const { files, paths, spoil } = await phone();
	await spoil(paths('step')[0]!, text);
	expect((await opened(files)).state.getState().status).toBe('damaged');
});

test('an old month that does not parse is reported without being asked for', async () => {
	const { files, paths, spoil } = await phone();
	await spoil(paths('step')[0]!, 'Old"st');
	const store = await opened(files);
	await vi.runAllTimersAsync();
	expect(store.state.getState().status).toBe('damaged');
});

test.each([
	['left alone', []],
	['changed', [saveEntry({ ...oldest, amountMinor: 8_00 })]],
])('nothing is lost with a snapshot’s spoilt month that later steps %s', async (_, later) => {
	const { files, store, paths, spoil } = await phone();
	while (paths('snapshot').length === 0) {
		await store.commit(saveEntry({ ...oldest, id: randomUUID(), note: '', date: teen.today }));
		await store.tidy();
	}
	for (const action of later) await store.commit(action);
	await spoil(paths('snapshot')[0]!, 'Old"st');
	const reopened = await opened(files);
	await vi.runAllTimersAsync();
	expect(contents(reopened.notebook!.entries)).toEqual(contents(store.notebook!.entries));
});

test('a notebook file stays JSON that any other tool can read', async () => {
	const { files, paths } = await phone();
	const { entries } = JSON.parse(await files.readText(paths('step')[0]!));
	expect(entries.flat()).toEqual(teen.notebook.entries.all());
});
