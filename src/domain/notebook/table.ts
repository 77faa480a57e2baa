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
		const shards = this.shards.slice();
		const copies: (Map<string, T> | undefined)[] = NO_SHARDS.slice();
		const writable = (id: string): Map<string, T> => {
			const index = shardOf(id);
			return copies[index] ?? (shards[index] = copies[index] = new Map(shards[index]));
		};
		for (const id of remove) writable(id).delete(id);
		for (const row of put) writable(row.id).set(row.id, row);
		return new Table(
			shards,
			shards.reduce((size, shard) => size + (shard?.size ?? 0), 0)
		);
	}
}
