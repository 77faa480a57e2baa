// Takes away what Node has and Hermes lacks, so that code which would crash a phone fails here.
const iterators = Object.getPrototypeOf(Object.getPrototypeOf([].values()));
const typedArrays = Object.getPrototypeOf(Uint8Array.prototype);
const HERMES_INTL = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];

const MISSING = [
	[Intl, Object.getOwnPropertyNames(Intl).filter((name) => !HERMES_INTL.includes(name))],
	[Intl.NumberFormat.prototype, ['formatToParts', 'formatRange']],
	[Intl.DateTimeFormat.prototype, ['formatRange']],
	[Array, ['fromAsync']],
	[Array.prototype, ['toSorted']],
	[typedArrays, ['toSorted', 'toReversed', 'with']],
	[Object, ['groupBy']],
	[Map, ['groupBy']],
	[RegExp, ['escape']],
	[iterators, Object.getOwnPropertyNames(iterators)],
] as const;

for (const [owner, names] of MISSING) for (const name of names) Reflect.deleteProperty(owner, name);
