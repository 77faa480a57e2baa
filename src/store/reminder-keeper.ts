import type { i18n } from 'i18next';

import { plannedReminders, REMINDER_IDS } from '@/src/domain/reminders';
import { closestLanguage } from '@/src/i18n/languages';
import { createTranslator } from '@/src/i18n/translator';
import type { NotificationPermission } from '@/src/services/notifier';
import type { Services } from '@/src/services/services';
import { oneAtATime } from '@/src/work/one-at-a-time';

import type { NotebookStore } from './notebook-store';

type Worded = { id: string; date: Date; text: string };

/** Keeps the device's notifications in step with the notebook, and cancels them when it is erased. */
export class ReminderKeeper {
	/** What the device was last told about each id. At start nothing is known, so it is told everything. */
	private readonly told = new Map<string, string>();
	private readonly enqueue = oneAtATime();
	private translator: i18n | undefined;

	constructor(
		private readonly store: NotebookStore,
		private readonly services: Pick<Services, 'device' | 'notifications'>
	) {
		store.state.subscribe(() => void this.refresh());
	}

	/** Whatever fails is tried again by the next call. */
	refresh(): Promise<void> {
		return this.enqueue(() => this.tellDevice());
	}

	private async tellDevice(): Promise<void> {
		const { status } = this.store.state.getState();
		if (!this.services.notifications || (status !== 'ready' && status !== 'empty')) return;
		const { notifier, permission } = this.services.notifications;
		const wanted = new Map((await this.wanted(permission)).map((each) => [each.id, each]));

		const calls = REMINDER_IDS.map(async (id) => {
			const reminder = wanted.get(id);
			const news = reminder ? `${reminder.date.getTime()} ${reminder.text}` : '';
			if (this.told.get(id) === news) return;
			this.told.delete(id);
			await (reminder
				? notifier.schedule(id, reminder.date, reminder.text)
				: notifier.cancel(id));
			this.told.set(id, news);
		});
		// All must have ended before a failure lets the next refresh begin.
		await Promise.allSettled(calls);
		await Promise.all(calls);
	}

	private async wanted(permission: NotificationPermission): Promise<Worded[]> {
		const { notebook } = this.store;
		const planned = notebook ? plannedReminders(notebook, this.services.device.now()) : [];
		if (!notebook || planned.length === 0 || !(await permission.granted())) return [];

		const language = closestLanguage(notebook.profile.language);
		if (this.translator?.language !== language)
			this.translator = await createTranslator(language);
		const { t } = this.translator;
		return planned.map(({ id, kind, date }) => ({
			id,
			date,
			text: t(`reminders.texts.${kind}`),
		}));
	}
}
