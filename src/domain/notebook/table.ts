type Row = { id: string };

const SHARDS = 128;
const NO_SHARDS: readonly undefined[] = Array.from({ length: SHARDS });

function shardOf(id: string): number {
	const end = id.length;
	return ((id.charCodeAt(end - 1) * 37) ^ id.charCodeAt(end - 2)) & (SHARDS - 1);
}

/**
 * Records by id, immutable and in no particular order. A change copies only the shards that it
 * touches, so saving one record costs about the same in any size of notebook.
 */
export class Table<T extends Row> {
	private list: readonly T[] | undefined;

	private constructor(
		private readonly shards: readonly (ReadonlyMap<string, T> | undefined)[],
		readonly size: number
	) {}

	static of<T extends Row>(rows: readonly T[] = []): Table<T> {
		return new Table<T>(NO_SHARDS, 0).with(rows);
	}

	get(id: string): T | undefined {
		return this.shards[shardOf(id)]?.get(id);
	}

	has(id: string): boolean {
		return this.get(id) !== undefined;
	}

	/** The same array on every call, so it is safe as a store selector. */
	all(): readonly T[] {
		this.list ??= this.shards.flatMap((shard) => (shard ? [...shard.values()] : []));
		return this.list;
	}

	with(put: readonly T[] = [], remove: readonly string[] = []): Table<T> {
		if (put.length + remove.length === 0) return this;
		const shards = this.shards.slice();
		const copies: (Map<string, T> | undefined)[] = NO_SHARDS.slice();
		const writable = (id: string): Map<string, T> => {
			const index = shardOf(id);
			return copies[index] ?? (shards[index] = copies[index] = new Map(shards[index]));
		};
		let { size } = this;
		for (const id of remove) if (writable(id).delete(id)) size--;
		for (const row of put) {
			const shard = writable(row.id);
			const before = shard.size;
			size += shard.set(row.id, row).size - before;
		}
		return new Table(shards, size);
	}
}
