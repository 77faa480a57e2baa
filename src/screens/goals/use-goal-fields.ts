import { useChecks } from '@/src/components/fields/use-checks';
import { useEdits } from '@/src/components/fields/use-edits';
import { addMonths, type Day, type DayRange } from '@/src/domain/calendar';
import type { GoalDraft } from '@/src/domain/goals/actions';
import type { Id } from '@/src/domain/ids';
import { LIMITS } from '@/src/domain/limits';
import { typedText } from '@/src/domain/money/amount';
import type { Goal } from '@/src/domain/records';
import { useDraftId } from '@/src/hooks/use-draft-id';
import { useFormats } from '@/src/i18n/formats-context';
import type { PickedPhoto } from '@/src/services/photos';

import { useIconSuggestion } from '../categories/use-icon-suggestion';

export type GoalFields = {
	name: string;
	target: string;
	hasDeadline: boolean;
	deadline: Day | undefined;
	icon: string;
	photoId: Id | undefined;
	/** What `photoId` stands for until the goal is saved, so that an abandoned form leaves no file. */
	newPhoto: PickedPhoto | undefined;
	visibleToFamily: boolean;
};

export type GoalFieldsProps = {
	fields: GoalFields;
	onChange: (fields: Partial<GoalFields>) => void;
};

type GoalForm = GoalFieldsProps & {
	errors: Partial<Record<'name' | 'target' | 'deadline', string>>;
	deadlines: DayRange;
	edited: boolean;
	refusals: number;
	/** The goal to save. Without one, `errors` now say why. */
	require: () => GoalDraft | undefined;
};

const PLAIN_ICON = 'piggy-bank';
const SUGGESTED_MONTHS = 3;
const FURTHEST_MONTHS = 50 * 12;

export function useGoalFields(stored: Goal | undefined): GoalForm {
	const { today, decimalMark } = useFormats();
	const checks = useChecks();
	const id = useDraftId(stored?.id);
	const iconFor = useIconSuggestion();
	const { fields, onChange, edited, refusals, submit } = useEdits<GoalFields>((edits) => ({
		name: stored?.name ?? '',
		target: stored ? typedText(stored.targetMinor, decimalMark) : '',
		hasDeadline: stored?.deadline !== undefined,
		deadline: stored?.deadline ?? addMonths(today, SUGGESTED_MONTHS),
		icon: stored?.icon ?? iconFor(edits.name) ?? PLAIN_ICON,
		photoId: stored?.photoId,
		newPhoto: undefined,
		visibleToFamily: stored?.visibleToFamily ?? false,
	}));
	const { name, icon, photoId, visibleToFamily } = fields;

	const deadlines = { from: today, to: addMonths(today, FURTHEST_MONTHS) };
	const deadline = fields.hasDeadline ? fields.deadline : undefined;
	// A deadline that has passed mustn't stand in the way of another edit.
	const keepsDeadline = deadline !== undefined && deadline === stored?.deadline;
	const target = checks.amount(fields.target, { maxMinor: LIMITS.amountMinor });
	const errors = {
		name: checks.text(name, { maxLength: LIMITS.goalNameLength, required: true }),
		target: target.error,
		deadline:
			fields.hasDeadline && !keepsDeadline ? checks.day(deadline, deadlines) : undefined,
	};

	const draft =
		target.minor === undefined || errors.name || errors.deadline
			? undefined
			: { id, name, targetMinor: target.minor, deadline, icon, photoId, visibleToFamily };

	return {
		fields,
		onChange,
		errors: refusals > 0 ? errors : {},
		deadlines,
		edited,
		refusals,
		require: () => submit(draft),
	};
}
