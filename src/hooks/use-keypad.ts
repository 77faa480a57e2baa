import { useState } from 'react';

import { useChecks } from '@/src/components/fields/use-checks';
import { typedText, type AmountBounds } from '@/src/domain/money/amount';
import {
	calculate,
	keyFor,
	pressKey,
	type Expression,
	type Key,
} from '@/src/domain/money/calculator';

import { useServices } from './use-runtime';

export type KeypadAmount = {
	expression: Expression;
	/** Undefined unless it is an amount that can be saved. */
	minor: number | undefined;
	error: string | undefined;
	press: (key: Key) => void;
	type: (character: string) => void;
	paste: (text: string) => void;
	/** The amount to save. Without one, `error` now says why. */
	require: () => number | undefined;
};

/** As on a calculator, a digit replaces the amount that a form opened with, and any other key works on it. */
const startsNumber = (key: Key): boolean => /^[\d.]/.test(key);

export function useKeypad(initialMinor: number | undefined, bounds: AmountBounds): KeypadAmount {
	const { feel } = useServices().device;
	const checks = useChecks();
	const initial = initialMinor === undefined ? '' : typedText(initialMinor);
	const [edited, setExpression] = useState<Expression>();
	const expression = edited ?? initial;
	const [refusal, setRefusal] = useState<string>();
	const reading = calculate(expression);
	const { minor, error } = checks.amount(reading, bounds);

	const press = (key: Key): void => {
		feel('tap');
		setRefusal(undefined);
		setExpression((typed) => pressKey(typed ?? (startsNumber(key) ? '' : initial), key));
	};

	return {
		expression,
		minor,
		// An amount on its way to being right, such as 0 before 0.50, draws no complaint yet.
		error: refusal ?? ((reading.minor ?? 0) > bounds.maxMinor ? error : undefined),
		press,
		type: (character) => {
			const key = keyFor(character);
			if (key) press(key);
		},
		paste: (text) => {
			const pasted = checks.amount(text, bounds);
			setRefusal(pasted.error);
			if (pasted.minor !== undefined) setExpression(typedText(pasted.minor));
		},
		require: () => {
			setRefusal(error);
			if (error) feel('error');
			return minor;
		},
	};
}
