import { useState } from 'react';
import { shallow } from 'zustand/shallow';

type Edits<Fields> = {
	fields: Fields;
	onChange: (fields: Partial<Fields>) => void;
	edited: boolean;
	/** Errors show only once saving has been tried. */
	submitted: boolean;
	/** Notes that saving was tried, and hands its argument back. */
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
	const [submitted, setSubmitted] = useState(false);
	const fields = { ...defaults(edits), ...edits };
	return {
		fields,
		onChange: (changes) => setEdits((earlier) => ({ ...earlier, ...changes })),
		edited: !shallow(fields, defaults({})),
		submitted,
		submit: (value) => {
			setSubmitted(true);
			return value;
		},
	};
}
