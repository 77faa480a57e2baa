import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
	useEffect,
	useEffectEvent,
	useRef,
	useState,
	type ReactElement,
	type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { DayHeading } from '@/src/domain/entries/search';
import type { Id } from '@/src/domain/ids';
import type { Entry } from '@/src/domain/records';
import { useFormats } from '@/src/i18n/formats-context';
import { dayName } from '@/src/i18n/names';

import { ADD_BUTTON_CLEARANCE } from '../ui/add-button';
import { ListCell } from '../ui/list-cell';
import { Band } from '../ui/section';
import { Text } from '../ui/text';

type DayRow = DayHeading | Entry;

/** FlashList works out a place for every row that it is given, so it gets them a stretch at a time. */
const STRETCH = 1000;
const SCREENS_AHEAD = 20;
/** In points. A phone's own default, half of this, lasts a tenth of a second in a hard fling. */
const DRAWN_AHEAD = 500;
const ROOM_AT_END = { paddingBottom: ADD_BUTTON_CLEARANCE };
/** It would hold the old first row in place, and push a new entry out of sight above it. */
const NO_ANCHOR = { disabled: true };
/** It would draw the first screenful two rows at a time, and lay the screen out after each two. */
const FIRST_DRAW = { initialDrawBatchSize: 12 };

const keyOf = (row: DayRow): string => ('id' in row ? row.id : row.day);
const typeOf = (row: DayRow): string => ('id' in row ? 'entry' : 'day');

type Props = {
	/** Never a deferred value: FlashList changes its layout while rendering, and crashes if React drops that render. */
	rows: readonly DayRow[];
	renderEntry: (entry: Entry) => ReactElement;
	/** The list goes back to its top when this changes. */
	subject: unknown;
	/** The list scrolls to this entry when it changes. */
	revealId?: Id;
};

export function DayList({ rows, renderEntry, subject, revealId }: Props): ReactNode {
	const list = useRef<FlashListRef<DayRow>>(null);
	const [reached, setReached] = useState(0);
	const index = revealId ? rows.findIndex((row) => keyOf(row) === revealId) : -1;
	const length = Math.max(reached, index) + STRETCH;

	useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [subject]);

	const reveal = useEffectEvent(() => {
		if (index >= 0) void list.current?.scrollToIndex({ index, viewPosition: 0.5 });
	});
	useEffect(() => {
		if (revealId) reveal();
	}, [revealId]);

	return (
		<FlashList
			CellRendererComponent={ListCell}
			ref={list}
			testID="day-list"
			data={rows.slice(0, length)}
			keyExtractor={keyOf}
			getItemType={typeOf}
			renderItem={({ item }) => ('id' in item ? renderEntry(item) : <DayBand {...item} />)}
			onEndReached={() => length < rows.length && setReached(length)}
			onEndReachedThreshold={SCREENS_AHEAD}
			drawDistance={DRAWN_AHEAD}
			maintainVisibleContentPosition={NO_ANCHOR}
			overrideProps={FIRST_DRAW}
			contentContainerStyle={ROOM_AT_END}
			keyboardShouldPersistTaps="handled"
			onScrollBeginDrag={() => Keyboard.dismiss()}
		/>
	);
}

function DayBand({ day, netMinor }: DayHeading): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	return (
		<Band title={dayName(t, formats, day, 'weekdayLong')}>
			{netMinor !== 0 && (
				<Text variant="micro" tone="soft">
					{formats.money(netMinor, { signed: true })}
				</Text>
			)}
		</Band>
	);
}
