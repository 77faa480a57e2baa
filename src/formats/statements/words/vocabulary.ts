import { fold } from '@/src/domain/text';

export type Vocabulary = {
	/** Whether one of the phrases is somewhere in the text. */
	foundIn: (text: string) => boolean;
	starts: (text: string) => boolean;
	/** Whether the text is one of the phrases and nothing more. */
	is: (text: string) => boolean;
};

// Thai, Japanese, Chinese and Korean run words together.
const UNSPACED = /[\u0e00-\u0e7f\u1100-\u11ff\u3040-\u9fff\uac00-\ud7af]/;
const PUNCTUATION = /[\s!-/:-@[-`{-~\u00a0-\u00bf\u05f3\u05f4\u2010-\u20cf\u3000-\u303f\u30fb]+/g;

let latest = { text: '', words: '  ' };

/** `TxnAmount(€)` gives ` txn amount `. A text is usually put to several vocabularies in a row. */
function wordsOf(text: string): string {
	if (text !== latest.text) {
		const spaced = text.replace(/([a-z])([A-Z])/g, '$1 $2');
		latest = { text, words: ` ${fold(spaced).replace(PUNCTUATION, ' ').trim()} ` };
	}
	return latest.words;
}

function compile(list: string, kind: keyof Vocabulary): RegExp {
	const phrases = fold(list.trim())
		.split(/,\s*/)
		.map((phrase) =>
			kind !== 'is' && UNSPACED.test(phrase) && !phrase.includes(' ') ? `*${phrase}*` : phrase
		);
	if (kind === 'foundIn') {
		return new RegExp(phrases.map((phrase) => ` ${phrase} `.replace(/ \*|\* /g, '')).join('|'));
	}
	const any = phrases.join('|').replaceAll('*', '[^ ]{0,20}');
	return new RegExp(`^ (?:${any}) ${kind === 'is' ? '$' : ''}`);
}

/**
 * Phrases separated by commas. They match whole words, whatever the letter case, accents and
 * punctuation. A `*` at either end lets the word go on.
 */
export function vocabulary(list: string): Vocabulary {
	const matcher = (kind: keyof Vocabulary): ((text: string) => boolean) => {
		let pattern: RegExp | undefined;
		return (text) => (pattern ??= compile(list, kind)).test(wordsOf(text));
	};
	return { foundIn: matcher('foundIn'), starts: matcher('starts'), is: matcher('is') };
}
