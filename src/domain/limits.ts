/** The notebook's limits, shared by forms, imports, backups and the server. Amounts are hundredths. */
export const LIMITS = {
	/** An amount typed into the entry form. */
	typedAmountMinor: 1_000_000_00,
	/** Goals, counts and imported rows: a million is little in some currencies. */
	amountMinor: 1_000_000_000_00,
	noteLength: 200,
	goalNameLength: 60,
	categoryNameLength: 40,
	displayNameLength: 40,
	/** How far after today an entry may be dated. */
	monthsAhead: 12,
	earliestDay: '1970-01-01',
	/** Missed payments that one schedule posts at once. */
	catchUps: 12,
	familyMembers: 10,
} as const;
