import type { Id } from '@/src/domain/ids';
import type { FileStore } from '@/src/services/files';

const FOLDER = 'family';
const FORMAT = 1;

/**
 * What one seat keeps for use offline, by name. Files can't be overwritten, so each is called
 * `<member>_<name>_<number>.<type>`, and a new number replaces the ones before it.
 */
export class SeatFiles {
	constructor(
		private readonly files: FileStore,
		private readonly memberId: Id
	) {}

	/** What follows `prefix` in each name that starts with it. */
	async names(prefix: string): Promise<string[]> {
		const names = (await this.paths(prefix)).map((path) => path.split('_')[1] ?? '');
		return [...new Set(names)].map((name) => name.slice(prefix.length));
	}

	/** Undefined if it is missing or unreadable. */
	async load<Value>(name: string): Promise<Value | undefined> {
		const path = (await this.paths(`${name}_`)).at(-1);
		if (!path) return undefined;
		try {
			const stored = JSON.parse(await this.files.readText(path)) as {
				format: number;
				value: Value;
			};
			return stored.format === FORMAT ? stored.value : undefined;
		} catch {
			return undefined;
		}
	}

	async save(name: string, value: unknown): Promise<void> {
		const older = await this.paths(`${name}_`);
		const path = this.path(`${name}_${numberOf(older.at(-1)) + 1}.json`);
		await this.files.create(path, JSON.stringify({ format: FORMAT, value }));
		for (const outdated of older) await this.files.remove(outdated);
	}

	/** The picture's address for an `Image`. It is fetched only the first time. */
	async picture(name: string, fetchBytes: () => Promise<Uint8Array>): Promise<string> {
		const path = this.path(`${name}_1.jpg`);
		if (!(await this.files.exists(path))) await this.files.create(path, await fetchBytes());
		return this.files.imageUri(path);
	}

	/** Without a name, all of the seat's files go. */
	async remove(name?: string): Promise<void> {
		for (const path of await this.paths(name ? `${name}_` : '')) await this.files.remove(path);
	}

	private path(rest: string): string {
		return `${FOLDER}/${this.memberId}_${rest}`;
	}

	private async paths(prefix: string): Promise<string[]> {
		return (await this.files.list(FOLDER))
			.map((name) => `${FOLDER}/${name}`)
			.filter((path) => path.startsWith(this.path(prefix)))
			.sort((a, b) => numberOf(a) - numberOf(b));
	}
}

function numberOf(path = ''): number {
	return Number.parseInt(path.split('_')[2] ?? '0', 10);
}
