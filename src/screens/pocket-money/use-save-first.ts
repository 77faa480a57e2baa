import { useChecks } from '@/src/components/fields/use-checks';
import { useEdits } from '@/src/components/fields/use-edits';
import { rankedGoals, type GoalWithProgress } from '@/src/domain/goals/progress';
import type { Id } from '@/src/domain/ids';
import { LIMITS } from '@/src/domain/limits';
import { typedText } from '@/src/domain/money/amount';
import type { Action } from '@/src/domain/notebook/action';
import { updatePreferences } from '@/src/domain/profile';
import type { SaveFirst } from '@/src/domain/records';
import { useNotebook } from '@/src/hooks/use-runtime';
import { useFormats } from '@/src/i18n/formats-context';

type Fields = {
	on: boolean;
	goalId: Id | undefined;
	way: 'share' | 'fixed';
	percent: number;
	amount: string;
};

export type SaveFirstForm = {
	fields: Fields;
	onChange: (fields: Partial<Fields>) => void;
	/** Undefined when there is no goal to choose. */
	goal: GoalWithProgress | undefined;
	/** Undefined when it is off or incomplete. */
	rule: SaveFirst | undefined;
	amountError: string | undefined;
	edited: boolean;
	refusals: number;
	/** The action that saves it. Without one, `amountError` now says why. */
	require: () => Action | undefined;
};

const SUGGESTED_PERCENT = 20;

export function useSaveFirst(): SaveFirstForm {
	const { today, decimalMark } = useFormats();
	const checks = useChecks();
	const notebook = useNotebook();
	const stored = notebook.preferences.saveFirst;
	const goals = rankedGoals(notebook, today);

	const { fields, onChange, edited, refusals, submit } = useEdits<Fields>(() => ({
		on: goals.some(({ id }) => id === stored?.goalId),
		goalId: stored?.goalId,
		way: stored && 'amountMinor' in stored ? 'fixed' : 'share',
		percent: stored && 'percent' in stored ? stored.percent : SUGGESTED_PERCENT,
		amount: stored && 'amountMinor' in stored ? typedText(stored.amountMinor, decimalMark) : '',
	}));
	const goal =
		goals.find(({ id }) => id === fields.goalId) ??
		goals.find(({ state }) => state === 'active') ??
		goals[0];
	const amount = checks.amount(fields.amount, { maxMinor: LIMITS.amountMinor });
	const fixed = amount.minor === undefined ? undefined : { amountMinor: amount.minor };
	const part = fields.way === 'share' ? { percent: fields.percent } : fixed;
	const wanted = fields.on && goal !== undefined;
	const rule = wanted && part ? { goalId: goal.id, ...part } : undefined;

	return {
		fields,
		onChange,
		goal,
		rule,
		amountError: refusals > 0 ? amount.error : undefined,
		edited,
		refusals,
		require: () =>
			submit(
				wanted && !rule ? undefined : updatePreferences(edited ? { saveFirst: rule } : {})
			),
	};
}
