import type { SharedRecord } from '@/src/domain/family/copy-schemas';
import {
	NOTHING_SHARED,
	withRecords,
	type SharedNotebook,
} from '@/src/domain/family/shared-notebook';
import type { Id } from '@/src/domain/ids';
import { Ledger } from '@/src/domain/notebook/ledger';
import { Table } from '@/src/domain/notebook/table';

import type { Api } from './api';
import type { SeatFiles } from './seat-files';

/** Records that came after a cursor, and took nothing back. */
type Additions = { epoch: number; after: number; records: SharedRecord[] };

/** What a child shares, up to a point in the server's order of changes. */
export type SharedCopy = {
	shared: SharedNotebook;
	epoch: number;
	cursor: number;
	/** All that has changed since it was last saved whole. Absent when it must be saved whole again. */
	additions?: Additions;
};

const MOST_ADDITIONS = 500;

const NO_COPY: SharedCopy = { shared: NOTHING_SHARED, epoch: 0, cursor: 0 };

/** What a teen edits or withdraws must leave the parent's files too, which takes a whole save. */
function additionsWith(
	{ shared, additions }: SharedCopy,
	records: SharedRecord[]
): Additions | undefined {
	const onlyAdds = (record: SharedRecord): boolean => {
		if (!record.copy) return false;
		// A goal's total moves with every deposit, and withdraws nothing.
		if (record.kind === 'goal')
			return (shared.goals.get(record.id) ?? record.copy).name === record.copy.name;
		return !Object.values(shared).some((collection) => collection.has(record.id));
	};
	if (!additions || additions.records.length + records.length > MOST_ADDITIONS) return undefined;
	return records.every(onlyAdds)
		? { ...additions, records: [...additions.records, ...records] }
		: undefined;
}

/** Reads page by page what follows a cursor or, if the epoch has changed, everything. */
export async function readRecords(
	api: Api,
	childId: Id,
	{ epoch, cursor } = NO_COPY
): Promise<{ epoch: number; cursor: number; records: SharedRecord[] }> {
	let records: SharedRecord[] = [];
	for (let more = true; more;) {
		const page = await api.call('readShared', { childId, epoch, cursor });
		records = page.epoch === epoch ? records.concat(page.records) : page.records;
		({ epoch, cursor, more } = page);
	}
	return { epoch, cursor, records };
}

/** Returns `known` itself if nothing has changed. */
export async function catchUp(api: Api, childId: Id, known = NO_COPY): Promise<SharedCopy> {
	const { epoch, cursor, records } = await readRecords(api, childId, known);
	if (epoch !== known.epoch)
		return { shared: withRecords(NOTHING_SHARED, records), epoch, cursor };
	if (records.length === 0) return known;
	return {
		shared: withRecords(known.shared, records),
		epoch,
		cursor,
		additions: additionsWith(known, records),
	};
}

type StoredCopy = Pick<SharedCopy, 'epoch' | 'cursor'> & {
	[Name in keyof SharedNotebook]: ReturnType<SharedNotebook[Name]['all']>;
};

const WHOLE = 'child-';
const ADDED = 'added-';

export function savedChildIds(files: SeatFiles): Promise<Id[]> {
	return files.names(WHOLE);
}

export async function removeCopy(files: SeatFiles, childId: Id): Promise<void> {
	await files.remove(ADDED + childId);
	await files.remove(WHOLE + childId);
}

/** A new entry costs one small file, however long the history. Returns the copy to carry on from. */
export async function saveCopy(
	files: SeatFiles,
	childId: Id,
	copy: SharedCopy
): Promise<SharedCopy> {
	const { shared, epoch, cursor, additions } = copy;
	if (additions) {
		await files.save(ADDED + childId, { ...additions, cursor });
		return copy;
	}
	await files.remove(ADDED + childId);
	await files.save(WHOLE + childId, {
		epoch,
		cursor,
		entries: shared.entries.all(),
		categories: shared.categories.all(),
		goals: shared.goals.all(),
		contributions: shared.contributions.all(),
	} satisfies StoredCopy);
	return { ...copy, additions: { epoch, after: cursor, records: [] } };
}

export async function loadCopy(files: SeatFiles, childId: Id): Promise<SharedCopy | undefined> {
	const stored = await files.load<StoredCopy>(WHOLE + childId);
	if (!stored) return undefined;
	const { epoch, cursor: after } = stored;
	const whole = {
		entries: Ledger.of(stored.entries),
		categories: Table.of(stored.categories),
		goals: Table.of(stored.goals),
		contributions: Table.of(stored.contributions),
	};
	// Another tab may have saved additions to a different whole.
	const added = await files.load<Additions & { cursor: number }>(ADDED + childId);
	const { cursor, records } =
		added?.epoch === epoch && added.after === after ? added : { cursor: after, records: [] };
	return {
		shared: withRecords(whole, records),
		epoch,
		cursor,
		additions: { epoch, after, records },
	};
}
