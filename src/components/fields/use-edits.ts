import { useState } from 'react';
import { shallow } from 'zustand/shallow';

type Edits<Fields> = {
	fields: Fields;
	onChange: (fields: Partial<Fields>) => void;
	edited: boolean;
	/** How often there was nothing fit to save. Errors show only after the first time. */
	refusals: number;
	/** Hands back what is to be saved, and counts undefined as a refusal. */
	submit: <Value>(value: Value) => Value;
};

/**
 * A form's fields, as edits over defaults that may depend on them. A field that is left alone
 * follows its default: past midnight, and through what another tab saves.
 */
export function useEdits<Fields extends object>(
	defaults: (edits: Partial<Fields>) => Fields
): Edits<Fields> {
	const [edits, setEdits] = useState<Partial<Fields>>({});
	const [refusals, setRefusals] = useState(0);
	const fields = { ...defaults(edits), ...edits };
	return {
		fields,
		onChange: (changes) => setEdits((earlier) => ({ ...earlier, ...changes })),
		edited: !shallow(fields, defaults({})),
		refusals,
		submit: (value) => {
			if (value === undefined) setRefusals((earlier) => earlier + 1);
			return value;
		},
	};
}
