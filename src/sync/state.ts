import type { StoreApi } from 'zustand/vanilla';

import type { RestoreReview } from '@/src/domain/family/restore';
import type { SharedNotebook } from '@/src/domain/family/shared-notebook';
import type { Id } from '@/src/domain/ids';
import type { Action } from '@/src/domain/notebook/action';
import type { Notebook } from '@/src/domain/notebook/notebook';
import type { Outcome } from '@/src/domain/notebook/run-action';
import type { Profile } from '@/src/domain/records';
import type { FamilyView } from '@/src/protocol/family-view';
import type { FileStore } from '@/src/services/files';
import type { KeyValueStore } from '@/src/services/key-value';
import type { Lifecycle } from '@/src/services/lifecycle';

import type { FamilyFailure } from './failure';

/** One seat in one family, as this device knows it. */
export type SeatState = {
	/** The last copy read, from the server or from files, with this device's unsent changes applied. */
	view?: FamilyView;
	/** When the server gave that copy, as an ISO instant. */
	readAt?: string;
	/** `offline` means that the last attempt failed. Another is always planned. */
	connection: 'connecting' | 'online' | 'offline';
	/** For grown-ups: an address that an `Image` can show, for each `photoId` that has arrived. */
	pictures: Record<Id, string>;
	/** The pledges and pocket-money rules that are still to be sent. */
	unsent: Id[];
	/** The last of those that the server turned down, until it is dismissed. */
	refused?: { call: 'pledge' | 'setPocketMoney'; failure: FamilyFailure };
};

export const UNREAD_SEAT: SeatState = { connection: 'connecting', pictures: {}, unsent: [] };

export type FamilyState = {
	/** The notebook's own seat, as a parent or a child. */
	seat: SeatState;
	/** For a parent: what each child shares. A child is missing until their first copy has come. */
	children: Record<Id, SharedNotebook>;
	/** For a child whose notebook was restored: what to ask before anything is sent. */
	restoreReview?: RestoreReview;
	/** A family was left, and the server has yet to hear of it and delete the copies. */
	leaving: boolean;
	/** The seat behind the relative's link that was opened last. */
	relativeSeat: SeatState;
	/** The tokens of the links through which this device has joined as a relative. */
	relativeLinks: string[];
};

export type Locale = Pick<Profile, 'currency' | 'language'>;

/** All that syncing is handed. */
export type SyncContext = {
	serverUrl: string;
	files: FileStore;
	secrets: KeyValueStore;
	lifecycle: Lifecycle;
	newId: () => Id;
	now: () => Date;
	/** What a notebook would start with, on a device that has none yet. */
	locale: () => Locale;
	notebooks: {
		readonly notebook: Notebook | undefined;
		commit(action: Action, options?: { shrinkWithdrawals: boolean }): Promise<Outcome>;
		create(locale: Locale): Promise<void>;
	};
	state: StoreApi<FamilyState>;
};
