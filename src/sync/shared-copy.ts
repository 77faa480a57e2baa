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

/** What a child shares, up to a point in the server's order of changes. */
export type SharedCopy = { shared: SharedNotebook; epoch: number; cursor: number };

const NO_COPY: SharedCopy = { shared: NOTHING_SHARED, epoch: 0, cursor: 0 };

/** Reads page by page what has changed. Returns `known` itself if nothing has. */
export async function catchUp(api: Api, childId: Id, known = NO_COPY): Promise<SharedCopy> {
	let { epoch, cursor } = known;
	let records: SharedRecord[] = [];
	for (let more = true; more;) {
		const page = await api.call('readShared', { childId, epoch, cursor });
		records = page.epoch === epoch ? records.concat(page.records) : page.records;
		({ epoch, cursor, more } = page);
	}
	if (epoch === known.epoch && records.length === 0) return known;
	const base = epoch === known.epoch ? known.shared : NOTHING_SHARED;
	return { shared: withRecords(base, records), epoch, cursor };
}

type StoredCopy = Omit<SharedCopy, 'shared'> & {
	[Name in keyof SharedNotebook]: ReturnType<SharedNotebook[Name]['all']>;
};

export function saveCopy(
	files: SeatFiles,
	name: string,
	{ shared, ...place }: SharedCopy
): Promise<void> {
	return files.save(name, {
		...place,
		entries: shared.entries.all(),
		categories: shared.categories.all(),
		goals: shared.goals.all(),
		contributions: shared.contributions.all(),
	} satisfies StoredCopy);
}

export async function loadCopy(files: SeatFiles, name: string): Promise<SharedCopy | undefined> {
	const stored = await files.load<StoredCopy>(name);
	if (!stored) return undefined;
	const shared = {
		entries: Ledger.of(stored.entries),
		categories: Table.of(stored.categories),
		goals: Table.of(stored.goals),
		contributions: Table.of(stored.contributions),
	};
	return { shared, epoch: stored.epoch, cursor: stored.cursor };
}
