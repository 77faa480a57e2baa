import type { Id } from '@/src/domain/ids';

import { Connection } from './connection';
import { failureOf, isRefused } from './failure';
import { Outbox, withErrand, type Errand } from './outbox';

const PICTURE = 'picture-';

/** A relative's seat, and the part of a parent's that is the same: errands go out, pictures come in. */
export class AdultConnection extends Connection {
	private readonly outbox = new Outbox(this.files);
	private readonly pictures = new Map<Id, string>();

	/** Resolves once the errand is saved and on show. It is sent when it can be. */
	async send(errand: Errand): Promise<void> {
		await this.outbox.add(errand);
		this.show({ refused: undefined });
		this.showView();
		this.loop.nudge();
	}

	protected override async loadSaved(): Promise<void> {
		await this.outbox.load();
		await super.loadSaved();
	}

	protected override showView(): void {
		const { errands } = this.outbox;
		const view = this.view && errands.reduce(withErrand, this.view);
		this.show({ view, unsent: errands.map(({ input }) => input.id) });
	}

	protected async exchange(stale: boolean): Promise<void> {
		const { errands } = this.outbox;
		for (const errand of errands) await this.run(errand);
		if (stale || errands.length > 0) await this.readView();
	}

	private async run(errand: Errand): Promise<void> {
		try {
			await this.api.call(errand.call, errand.input);
			this.view &&= withErrand(this.view, errand);
		} catch (error) {
			if (!isRefused(error)) throw error;
			this.show({ refused: { call: errand.call, failure: failureOf(error) } });
		}
		await this.outbox.remove(errand);
		this.showView();
	}

	protected async movePictures(): Promise<void> {
		const { view, files, pictures, api } = this;
		if (!view) return;
		const showPictures = (): void => this.show({ pictures: Object.fromEntries(pictures) });

		for (const kept of await files.names(PICTURE)) {
			if (view.pictures.some(({ photoId }) => photoId === kept)) continue;
			pictures.delete(kept);
			showPictures();
			await files.remove(PICTURE + kept);
		}
		const missing = view.pictures.filter(({ photoId }) => !pictures.has(photoId));
		const arrivals = missing.map(async ({ childId, photoId }) => {
			const download = (): Promise<Uint8Array> => api.downloadPicture(childId, photoId);
			pictures.set(photoId, await files.picture(PICTURE + photoId, download));
			showPictures();
		});
		await Promise.allSettled(arrivals);
		await Promise.all(arrivals);
	}
}
