import type { Input } from '@/src/protocol/calls';
import type { FamilyView, ParentRule, Pledge } from '@/src/protocol/family-view';

import type { SeatFiles } from './seat-files';

/** A grown-up's change that can wait for a network. Sending one twice does no harm. */
export type Errand =
	| { call: 'pledge'; input: Input<'pledge'> }
	| { call: 'setPocketMoney'; input: Input<'setPocketMoney'> };

const PREFIX = 'errand-';
const nameOf = ({ input }: Errand): string => `${PREFIX}${input.updatedAt}-${input.id}`;

/** The errands still to run, oldest first. Each has its own file, so two tabs can't lose one. */
export class Outbox {
	errands: readonly Errand[] = [];

	constructor(private readonly files: SeatFiles) {}

	async load(): Promise<void> {
		const names = (await this.files.names(PREFIX)).sort();
		const errands = await Promise.all(
			names.map((name) => this.files.load<Errand>(PREFIX + name))
		);
		this.errands = errands.filter((errand) => errand !== undefined);
	}

	/** It takes the place of any earlier one about the same pledge or rule. */
	async add(errand: Errand): Promise<void> {
		await this.files.save(nameOf(errand), errand);
		const earlier = this.errands.filter(({ input }) => input.id === errand.input.id);
		this.errands = [...this.errands.filter((other) => !earlier.includes(other)), errand];
		for (const name of earlier.map(nameOf))
			if (name !== nameOf(errand)) await this.files.remove(name);
	}

	async remove(errand: Errand): Promise<void> {
		this.errands = this.errands.filter((other) => other !== errand);
		await this.files.remove(nameOf(errand));
	}
}

function withPledge({ pledges, goals, me }: FamilyView, input: Input<'pledge'>): Pledge[] {
	if (pledges.some(({ id }) => id === input.id)) {
		return pledges.map((pledge) =>
			pledge.id === input.id && pledge.state === 'promised'
				? { ...pledge, note: undefined, ...input }
				: pledge
		);
	}
	const goal = goals.find(({ id, childId }) => id === input.goalId && childId === input.childId);
	if (!goal) return pledges;
	const from = { profileId: me.id, displayName: me.displayName };
	const createdAt = new Date(input.updatedAt).toISOString();
	return [
		{ ...input, from, createdAt, goalName: goal.name, currency: goal.currency },
		...pledges,
	];
}

function withRule({ rules }: FamilyView, input: Input<'setPocketMoney'>): ParentRule[] {
	const isReplaced = ({ id, childId, origin }: ParentRule): boolean =>
		childId === input.childId &&
		(id === input.id || (origin === 'parent' && input.origin === origin));
	const lastPaid = rules.find(({ id }) => id === input.id)?.lastPaid;
	return [...rules.filter((rule) => !isReplaced(rule)), { ...input, lastPaid }];
}

/** The family as it will be once the errand has been run. */
export function withErrand(view: FamilyView, { call, input }: Errand): FamilyView {
	if (call === 'setPocketMoney') return { ...view, rules: withRule(view, input) };
	return {
		...view,
		pledges: withPledge(view, input).filter(({ state }) => state !== 'cancelled'),
	};
}
