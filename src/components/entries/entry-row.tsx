import type { TFunction } from 'i18next';
import Heart from 'lucide-react-native/icons/heart';
import Lock from 'lucide-react-native/icons/lock';
import Repeat from 'lucide-react-native/icons/repeat';
import Scale from 'lucide-react-native/icons/scale';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { namesakeOf } from '@/src/domain/entries/search';
import { linkId } from '@/src/domain/goals/links';
import { signedAmount } from '@/src/domain/notebook/ledger';
import type { Notebook } from '@/src/domain/notebook/notebook';
import type { Entry } from '@/src/domain/records';
import type { Formats } from '@/src/i18n/formats';
import { useFormats } from '@/src/i18n/formats-context';
import { categoryName } from '@/src/i18n/names';

import { CategoryDisc } from '../categories/category-disc';
import { Disc, Icon, type Glyph } from '../ui/icon';
import { Row, type RowProps } from '../ui/row';
import { Text } from '../ui/text';

/** A notebook, or what a child shares of one. */
export type EntryBook = Pick<Notebook, 'entries' | 'categories' | 'goals' | 'contributions'>;

export function entryTitle(t: TFunction, formats: Formats, book: EntryBook, entry: Entry): string {
	if (entry.countedMinor !== undefined)
		return t('transactions.counted', { amount: formats.money(entry.countedMinor) });
	return (
		entry.note ??
		book.goals.get(namesakeOf(entry))?.name ??
		categoryName(t, book.categories.get(entry.categoryId))
	);
}

type Mark = { text: string; glyph?: Glyph };

/** What the title leaves unsaid. */
function marksOf(t: TFunction, book: EntryBook, entry: Entry, marksPrivate: boolean): Mark[] {
	const { id, note, source, categoryId, goalId = '' } = entry;
	const goal = book.goals.get(goalId);
	const titledByGoal = goal && !note && namesakeOf(entry) === goalId;
	const giver = source === 'contribution' && book.contributions.get(linkId(id))?.from;
	const marks: Mark[] = [];
	if (source === 'adjustment') marks.push({ text: t('transactions.adjustment') });
	if (note || titledByGoal)
		marks.push({ text: categoryName(t, book.categories.get(categoryId)) });
	if (goal && !titledByGoal) marks.push({ text: goal.name, glyph: Target });
	if (giver)
		marks.push({ text: t('transactions.from', { name: giver.displayName }), glyph: Heart });
	if (source === 'repeat') marks.push({ text: t('transactions.repeating'), glyph: Repeat });
	if (source === 'pocketMoney' && marks.length === 0)
		marks.push({ text: t('transactions.automatic') });
	if (marksPrivate && !entry.shared) marks.push({ text: t('transactions.private'), glyph: Lock });
	return marks;
}

type Props = Omit<RowProps, 'title'> & { book: EntryBook; entry: Entry; marksPrivate?: boolean };

export function EntryRow({ book, entry, marksPrivate = false, ...row }: Props): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const adjusts = entry.source === 'adjustment';
	const marks = marksOf(t, book, entry, marksPrivate);
	return (
		<Row
			{...row}
			title={entryTitle(t, formats, book, entry)}
			// A row that opens nothing is the only place to read its note.
			titleLines={row.onPress ? 2 : undefined}
			detail={marks.some(({ glyph }) => glyph) ? <Marks marks={marks} /> : marks[0]?.text}
			leading={
				adjusts ? (
					<Disc glyph={Scale} tone="soft" />
				) : (
					<CategoryDisc category={book.categories.get(entry.categoryId)} />
				)
			}
			value={
				<Text
					weight={adjusts ? 'regular' : 'semibold'}
					tone={adjusts ? 'soft' : entry.type === 'income' ? 'income' : 'ink'}
				>
					{formats.money(signedAmount(entry), { signed: true })}
				</Text>
			}
		/>
	);
}

function Marks({ marks }: { marks: Mark[] }): ReactNode {
	return (
		<View className="flex-row flex-wrap gap-x-2">
			{marks.map(({ text, glyph }, place) => (
				<View key={place} className="max-w-full flex-row items-center gap-1">
					{glyph && <Icon glyph={glyph} tone="soft" size={12} />}
					<Text variant="caption" tone="soft" className="shrink">
						{text}
					</Text>
				</View>
			))}
		</View>
	);
}
