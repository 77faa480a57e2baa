import { photoPath } from '@/src/db/photos';
import { localDay, type Day } from '@/src/domain/calendar';
import {
	learnLastBatch,
	nextBatch,
	noteReset,
	noteSent,
	noteUploaded,
	sendAgain,
	type Link,
} from '@/src/domain/family/batches';
import { makeUpPayments } from '@/src/domain/family/missed-payments';
import { followParentRules } from '@/src/domain/family/parent-rules';
import type { Sharing } from '@/src/domain/family/records';
import {
	finishRestore,
	reviewRestore,
	narrowTo,
	type RestoreChoice,
} from '@/src/domain/family/restore';
import { NOTHING_SHARED, withRecords, type Held } from '@/src/domain/family/shared-notebook';
import type { Id } from '@/src/domain/ids';
import { sequence, type Action } from '@/src/domain/notebook/action';
import type { Notebook } from '@/src/domain/notebook/notebook';
import { API_LIMITS } from '@/src/protocol/limits';

import { Connection } from './connection';
import { FamilyError, isRefused } from './failure';
import { picturePart } from './picture-part';
import { readRecords } from './shared-copy';

type ChildNotebook = Notebook & { sharing: Sharing };

function hasBatch({ sharing, shareQueue }: ChildNotebook): boolean {
	return sharing.phase === 'resetting' || (sharing.phase === 'live' && shareQueue.size > 0);
}

/** Each attempt is noted in the notebook too, which must not cut short the wait after it fails. */
function hasNewBatch(now: ChildNotebook, before: ChildNotebook | undefined): boolean {
	const same =
		now.shareQueue === before?.shareQueue && now.sharing.phase === before.sharing.phase;
	return !same && hasBatch(now);
}

/** A child's seat: it sends the notebook's queue, and brings the parents' rules into the notebook. */
export class ChildConnection extends Connection {
	/** What the server held at a point in the chain, while a restore waits to be reviewed. */
	private held: (Held & { at: Id; profileId: Id }) | undefined;
	private estimatedOn: Day | undefined;
	private lastSeen: ChildNotebook | undefined;
	/** The pictures sent or refused since the view last listed the server's. */
	private readonly triedPictures = new Set<Id>();

	notebookChanged(): void {
		const { notebook, lastSeen } = this;
		this.lastSeen = notebook;
		if (notebook?.sharing.phase === 'restored') return this.loop.nudge();
		this.endReview();
		if (notebook && hasNewBatch(notebook, lastSeen)) this.loop.nudge();
	}

	async finishRestore(choice: RestoreChoice): Promise<void> {
		if (!this.held) throw new FamilyError('offline');
		await this.commit(finishRestore(this.held, choice));
	}

	override stop(): Promise<void> {
		this.endReview();
		return super.stop();
	}

	protected async exchange(stale: boolean): Promise<void> {
		if (stale || this.unreadRestore) await this.followFamily();
		await this.reviewRestore();
		for (let { notebook } = this; notebook && hasBatch(notebook); { notebook } = this) {
			const link = { after: notebook.sharing.accepted, batchId: this.context.newId() };
			try {
				await this.sendBatch(link);
			} catch (error) {
				if (!(error instanceof FamilyError && error.lastBatchId)) throw error;
				await this.commit(learnLastBatch(link.after, error.lastBatchId));
			}
		}
	}

	protected async movePictures(): Promise<void> {
		const { files } = this.context;
		for (const { id } of this.notebook?.goals.all() ?? []) {
			const photoId = this.unsentPictureOf(id);
			if (!photoId || !(await files.exists(photoPath(photoId)))) continue;
			this.triedPictures.add(photoId);
			try {
				await this.api.uploadPicture(photoId, await picturePart(files, photoPath(photoId)));
			} catch (error) {
				if (isRefused(error)) continue;
				this.triedPictures.delete(photoId);
				throw error;
			}
		}
	}

	/** Undefined once the notebook has left this seat. */
	private get notebook(): ChildNotebook | undefined {
		const { notebook } = this.context.notebooks;
		return this.open && notebook && this.isSeated(notebook) ? notebook : undefined;
	}

	/** Whether the notebook was restored, and the server's copies are yet to be read for the review. */
	private get unreadRestore(): boolean {
		const { notebook, held } = this;
		if (notebook?.sharing.phase !== 'restored') return false;
		return held?.at !== notebook.sharing.accepted || held.profileId !== notebook.profile.id;
	}

	private get today(): Day {
		return localDay(this.context.now());
	}

	private isSeated(notebook: Notebook): notebook is ChildNotebook {
		return notebook.sharing !== null && notebook.membership?.memberId === this.seat.memberId;
	}

	private async commit(action: Action): Promise<void> {
		if (!this.notebook) return;
		await this.context.notebooks.commit(
			(notebook, moment) => (this.isSeated(notebook) ? action(notebook, moment) : {}),
			// Only an edit that is brought back can shrink one, and the teen agreed when making it.
			{ shrinkWithdrawals: true }
		);
	}

	private async followFamily(): Promise<void> {
		const { notebook, today } = this;
		if (!notebook) return;
		const { accepted } = notebook.sharing;
		this.triedPictures.clear();
		const { lastBatchId, rules } = await this.readView();
		await this.commit(learnLastBatch(accepted, lastBatchId ?? accepted));
		const held = await this.readHeld();

		const shown = notebook.goals.all().filter((goal) => goal.visibleToFamily && !goal.archived);
		const outdated = this.estimatedOn === today ? [] : shown.map(({ id }) => id);
		const follow = sequence(followParentRules(rules), sendAgain('goal', outdated));
		const resume = held && sequence(narrowTo(held), makeUpPayments(rules, held), follow);
		await this.commit((latest, moment) => {
			const action = latest.sharing?.phase === 'restored' ? resume : follow;
			return action?.(latest, moment) ?? {};
		});
		this.held = held;
		this.estimatedOn = today;
	}

	private async readHeld(): Promise<typeof this.held> {
		if (!this.notebook || !this.unreadRestore) return this.held;
		const { sharing, profile } = this.notebook;
		const { records } = await readRecords(this.api, this.seat.memberId);
		return {
			shared: withRecords(NOTHING_SHARED, records),
			ids: new Set(records.map(({ id }) => id)),
			scope: (this.view?.children[0] ?? sharing).scope,
			at: sharing.accepted,
			profileId: profile.id,
		};
	}

	private async sendBatch(link: Link): Promise<void> {
		await this.commit(noteSent(link));
		const { notebook, today } = this;
		if (!notebook?.sharing.unanswered.includes(link.batchId) || !hasBatch(notebook)) return;
		const { scope, phase } = notebook.sharing;

		if (phase === 'resetting') {
			await this.api.call('deleteShared', { intent: 'reset', ...link, ...scope });
			await this.commit(noteReset(link, scope));
			return this.readAgain();
		}
		const changes = nextBatch({ notebook, scope, today }, API_LIMITS.changesPerBatch);
		const { rejected } = await this.api.call('sync', { ...link, changes });
		const full = rejected.some(({ reason }) => reason === 'full');
		await this.commit(noteUploaded(link, changes, full));
		// A picture goes with its goal, so the server's list of them may have changed.
		if (changes.some(({ kind }) => kind === 'goal')) this.readAgain();
	}

	private readAgain(): void {
		void this.refresh();
	}

	/** The server takes a picture only after the goal that shows it. */
	private unsentPictureOf(goalId: Id): Id | undefined {
		const { notebook, view } = this;
		if (!view || notebook?.sharing.phase !== 'live' || notebook.shareQueue.has(goalId))
			return undefined;
		const { visibleToFamily, photoId } = notebook.goals.get(goalId) ?? {};
		if (!visibleToFamily || !photoId || this.triedPictures.has(photoId)) return undefined;
		return view.pictures.some((picture) => picture.photoId === photoId) ? undefined : photoId;
	}

	private async reviewRestore(): Promise<void> {
		const { notebook, held } = this;
		if (notebook?.sharing.phase !== 'restored' || !held || this.unreadRestore) return;
		const restoreReview = reviewRestore(notebook, held, this.today);
		if (restoreReview) this.context.state.setState({ restoreReview });
		else await this.finishRestore({ bringBackNewer: false, shareUnshared: false });
	}

	private endReview(): void {
		if (this.held && this.open) this.context.state.setState({ restoreReview: undefined });
		this.held = undefined;
	}
}
