import type { Id } from '@/src/domain/ids';
import type { FamilyView } from '@/src/protocol/family-view';

import { AdultConnection } from './adult-connection';
import {
	catchUp,
	loadCopy,
	removeCopy,
	saveCopy,
	savedChildIds,
	type SharedCopy,
} from './shared-copy';

/** A parent's seat, which also keeps a copy of what each child shares. */
export class ParentConnection extends AdultConnection {
	private readonly copies = new Map<Id, SharedCopy>();

	override stop(): Promise<void> {
		this.copies.clear();
		this.showCopies();
		return super.stop();
	}

	protected override async loadSaved(): Promise<void> {
		await super.loadSaved();
		for (const { id } of this.view?.children ?? []) {
			const copy = await loadCopy(this.files, id);
			if (copy) this.copies.set(id, copy);
		}
		this.showCopies();
	}

	protected override async readView(): Promise<FamilyView> {
		const view = await super.readView();
		const childIds = view.children.map(({ id }) => id);
		for (const id of new Set([...this.copies.keys(), ...(await savedChildIds(this.files))])) {
			if (childIds.includes(id)) continue;
			this.copies.delete(id);
			this.showCopies();
			await removeCopy(this.files, id);
		}
		for (const id of childIds) await this.readChild(id);
		return view;
	}

	private async readChild(id: Id): Promise<void> {
		const known = this.copies.get(id);
		const copy = await catchUp(this.api, id, known);
		if (copy === known) return;
		this.copies.set(id, copy);
		this.showCopies();
		this.copies.set(id, await saveCopy(this.files, id, copy));
	}

	private showCopies(): void {
		const children = [...this.copies].map(([id, { shared }]) => [id, shared] as const);
		if (this.open) this.context.state.setState({ children: Object.fromEntries(children) });
	}
}
