import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { confirm } from '@/src/components/ui/confirm';
import { showToast } from '@/src/components/ui/toast';
import type { Action } from '@/src/domain/notebook/action';
import { undo, type Outcome } from '@/src/domain/notebook/run-action';
import { ShrinksWithdrawals } from '@/src/store/notebook-store';
import type { Runtime } from '@/src/store/runtime';

import { useRuntime } from './use-runtime';

type SaveOptions = {
	/** Announced in a toast, with a haptic. Without it the save is quiet. */
	done?: string;
	/** Whether the toast offers Undo. It does by default. */
	undoable?: boolean;
};

/** Resolves to undefined when nothing was saved. The teen has been told why, so just stay on the form. */
export type Save = (action: Action, options?: SaveOptions) => Promise<Outcome | undefined>;

export function showSaveFailed(t: TFunction): void {
	showToast({
		text: t('common.saveFailed.title'),
		detail: t('common.saveFailed.detail'),
		failed: true,
	});
}

async function commitWithConsent(
	{ store }: Runtime,
	t: TFunction,
	action: Action
): Promise<Outcome | undefined> {
	try {
		return await store.commit(action);
	} catch (error) {
		if (!(error instanceof ShrinksWithdrawals)) throw error;
		const agreed = await confirm({
			title: t('common.shrink.title'),
			message: t('common.shrink.message', { count: error.count }),
			action: t('common.continue'),
		});
		return agreed ? store.commit(action, { shrinkWithdrawals: true }) : undefined;
	}
}

async function save(
	runtime: Runtime,
	t: TFunction,
	action: Action,
	{ done, undoable = true }: SaveOptions = {}
): Promise<Outcome | undefined> {
	const { feel } = runtime.services.device;
	try {
		const outcome = await commitWithConsent(runtime, t, action);
		if (outcome && done) {
			const takeBack = (): void =>
				void save(runtime, t, undo(outcome), { done: t('common.undone'), undoable: false });
			feel('success');
			showToast({
				text: done,
				detail: outcome.absorbedByCount ? t('common.absorbedByCount') : undefined,
				action: undoable ? { label: t('common.undo'), onPress: takeBack } : undefined,
			});
		}
		return outcome;
	} catch {
		feel('error');
		showSaveFailed(t);
		return undefined;
	}
}

/** How screens change the notebook. */
export function useSave(): Save {
	const runtime = useRuntime();
	const { t } = useTranslation();
	return (action, options) => save(runtime, t, action, options);
}
