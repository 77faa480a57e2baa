/** Rows repeat their dates, shops and amounts, so each distinct text is worked out once. */
export function remembering<Value>(compute: (text: string) => Value): (text: string) => Value {
	const known = new Map<string, Value>();
	return (text) => {
		let value = known.get(text);
		if (value === undefined && !known.has(text)) known.set(text, (value = compute(text)));
		return value as Value;
	};
}
