import { inSteps, type Work } from '@/src/work/steps';

import { isOffered, isPermanent } from '../categories';
import type { Id } from '../ids';
import type { Notebook } from '../notebook/notebook';
import type { Entry, EntryType } from '../records';
import { shopOf } from './keywords';
import type { ShopCategory } from './records';

type Lesson = Entry | ShopCategory;
type Lessons = Record<EntryType, Map<string, Lesson>>;

/** Of typed notes, and of imported ones. Older entries teach no more, so the cost never grows. */
const LATEST = 2000;

function recentNotes({ entries, categories }: Notebook): Entry[] {
	// "Other" is where a row lands when nobody has chosen, so it teaches nothing.
	const other = categories.all().find(isPermanent)?.id;
	const notes: Entry[] = [];
	let [imported, typed] = [0, 0];
	for (const entry of entries.all()) {
		if (!entry.note || entry.categoryId === other) continue;
		if ((entry.source === 'import' ? imported++ : typed++) < LATEST) notes.push(entry);
	}
	return notes;
}

/**
 * Learns from chosen categories, earlier imports and typed notes. For each keyword, the lesson that
 * was last changed wins, so putting one entry right puts the next import right.
 */
export function* categoryGuesser(
	notebook: Notebook,
	keywordsOf: (text: string) => string[]
): Work<(type: EntryType, keywords: string[]) => Id | undefined> {
	const none = (): Lessons => ({ spend: new Map(), income: new Map() });
	const [byShop, byFirstWord, byTypedWord] = [none(), none(), none()];

	function learn(lessons: Lessons, key: string | undefined, lesson: Lesson): void {
		if (key && lesson.updatedAt > (lessons[lesson.type].get(key)?.updatedAt ?? -1)) {
			lessons[lesson.type].set(key, lesson);
		}
	}

	yield* inSteps<Lesson>(
		[...notebook.shopCategories.all(), ...recentNotes(notebook)],
		(lesson) => {
			const category = notebook.categories.get(lesson.categoryId);
			if (!category || !isOffered(category, lesson.type)) return;
			const keywords = keywordsOf(lesson.note ?? '');
			learn(byShop, shopOf(keywords), lesson);
			learn(byFirstWord, keywords[0], lesson);
			// Every word that a person typed means something. A bank's later words are only a place.
			if ('source' in lesson && lesson.source !== 'import') {
				for (const word of keywords) learn(byTypedWord, word, lesson);
			}
		}
	);

	return (type, keywords) => {
		const typedWord = keywords.find((word) => byTypedWord[type].has(word));
		const lesson =
			byShop[type].get(shopOf(keywords)) ??
			byFirstWord[type].get(keywords[0] ?? '') ??
			byTypedWord[type].get(typedWord ?? '');
		return lesson?.categoryId;
	};
}
