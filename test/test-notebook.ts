import { randomUUID } from 'node:crypto';

import { presetCategory } from '@/src/domain/categories';
import { saveEntry, type EntryDraft } from '@/src/domain/entries/actions';
import { saveContribution, saveGoal, type GoalDraft } from '@/src/domain/goals/actions';
import { withProgress } from '@/src/domain/goals/progress';
import type { Action } from '@/src/domain/notebook/action';
import { newNotebook } from '@/src/domain/notebook/new-notebook';
import type { Notebook } from '@/src/domain/notebook/notebook';
import { runAction } from '@/src/domain/notebook/run-action';
import { overviewOf } from '@/src/domain/overview';
import type { CategoryPreset } from '@/src/domain/records';

/** A notebook in memory, changed through the app's own actions. Set `today` to move in time. */
export class TestNotebook {
	notebook: Notebook;

	constructor(
		public today = '2027-01-08',
		currency = 'EUR'
	) {
		this.notebook = newNotebook(
			{ currency, language: 'en' },
			{ today, stamp: 1, newId: randomUUID }
		);
	}

	run(action: Action) {
		const moment = { today: this.today, stamp: this.notebook.stamp + 1, newId: randomUUID };
		const outcome = runAction(this.notebook, action, moment);
		this.notebook = outcome.notebook;
		return outcome;
	}

	get overview() {
		return overviewOf(this.notebook, this.today);
	}

	category(preset: CategoryPreset) {
		return presetCategory(this.notebook, preset).id;
	}

	spend(amountMinor: number, fields: Partial<EntryDraft> = {}) {
		const id = fields.id ?? randomUUID();
		const categoryId = this.category('food');
		this.run(
			saveEntry({
				id,
				type: 'spend',
				amountMinor,
				categoryId,
				date: this.today,
				shared: true,
				...fields,
			})
		);
		return id;
	}

	earn(amountMinor: number, fields: Partial<EntryDraft> = {}) {
		return this.spend(amountMinor, {
			type: 'income',
			categoryId: this.category('work'),
			...fields,
		});
	}

	entry(id: string) {
		return this.notebook.entries.get(id)!;
	}

	edit(id: string, fields: Partial<EntryDraft>) {
		return this.run(saveEntry({ ...this.entry(id), ...fields }));
	}

	goal(targetMinor: number, fields: Partial<GoalDraft> = {}) {
		const id = fields.id ?? randomUUID();
		this.run(
			saveGoal({
				id,
				name: 'Headphones',
				targetMinor,
				icon: 'headphones',
				visibleToFamily: false,
				...fields,
			})
		);
		return id;
	}

	deposit(goalId: string, amountMinor: number, date = this.today) {
		const id = randomUUID();
		this.run(saveContribution({ id, goalId, kind: 'deposit', amountMinor, date }));
		return id;
	}

	withdraw(goalId: string, amountMinor: number, date = this.today) {
		const id = randomUUID();
		this.run(saveContribution({ id, goalId, kind: 'withdraw', amountMinor, date }));
		return id;
	}

	progress(goalId: string) {
		return withProgress(
			this.notebook.contributions,
			this.notebook.goals.get(goalId)!,
			this.today
		);
	}
}
