import type { Day } from '@/src/domain/calendar';
import type { Answers, Columns } from '@/src/domain/imports/records';
import type { StatementRow } from '@/src/domain/imports/statement-row';

export type Statement = {
	rows: StatementRow[];
	skipped: Skipped[];
	questions: Question[];
	/** The ISO code of the rows' currency, if the file names it. */
	currency?: string;
	isOwnExport?: boolean;
};

export type SkipReason =
	| 'pending'
	| 'declined'
	| 'zero'
	| 'balance'
	| 'badDate'
	| 'farDate'
	| 'badAmount'
	| 'tooLarge'
	| 'noDirection'
	| 'leftOut'
	| 'otherCurrency'
	| 'otherTable'
	| 'investment'
	| 'damaged'
	| 'notAPayment';

export type Skipped = { line: number; reason: SkipReason; text: string };

type OptionOf<Answer> = Answer extends Record<string, infer Option> ? Option : NonNullable<Answer>;

/** Something that the file leaves open. The rows follow `chosen`. */
export type Question = {
	[Kind in keyof Answers]-?: {
		kind: Kind;
		/** The bank's word, if the question is about the rows that have it. */
		word?: string;
		/** The likeliest first. */
		options: OptionOf<Answers[Kind]>[];
		chosen: OptionOf<Answers[Kind]>;
		/** A piece of the file that the answer changes. */
		example: string;
		/** What each option makes of the example: a day, or hundredths, which are 0 for no row. */
		outcomes: (Day | number)[];
	};
}[keyof Answers];

export type DateOrder = NonNullable<Answers['dateOrder']>;

export type ReadOptions = {
	today: Day;
	/** The reader's own currency and way of writing dates. They only choose the likely answer. */
	currency?: string;
	dateOrder?: DateOrder;
	/** An answer counts only where the file leaves its question open. */
	answers?: Answers;
	/** For a CSV file, in place of the guessed columns. */
	columns?: Columns;
};

/** Why a whole file can't be read. */
export type Refusal =
	| 'empty'
	| 'tooBig'
	| 'pdf'
	| 'spreadsheet'
	| 'investment'
	| 'bankError'
	| 'noPayments'
	| 'notAStatement';

/** The answer given, if it is one of the options, or else the likeliest. */
export function choose<Option>(options: readonly Option[], answer: Option | undefined): Option {
	return answer !== undefined && options.includes(answer) ? answer : (options[0] as Option);
}

export function answered(answers: Answers, { kind, word }: Question, option: string): Answers {
	const isByWord = kind === 'direction' || kind === 'keep';
	return { ...answers, [kind]: isByWord ? { ...answers[kind], [word ?? '']: option } : option };
}
