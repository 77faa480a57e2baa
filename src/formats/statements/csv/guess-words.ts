import { CELL } from '../words/cell-words';
import { directionHinted, directionNamed, headsDirections } from '../words/directions';
import { TEXT_HEADER } from '../words/header-words';
import { headsStatus, isUnbookedWord, statusNamed } from '../words/statuses';
import { shownMoves } from './balance';
import { commonest } from './find-table';
import { valuesOf } from './money-columns';
import { best, leaders, variety, type Survey } from './survey';

/** More kinds of row than this are too many to ask about. */
export const MOST_KINDS = 6;
const LONGEST_KIND = 30;

const isUnnamed = ({ name }: Survey): boolean =>
	!Object.values(TEXT_HEADER).some((words) => words.foundIn(name));

const holdsKinds = (column: Survey): boolean =>
	variety(column) <= MOST_KINDS && column.values.every(({ length }) => length <= LONGEST_KIND);

const holdsInitials = ({ values }: Survey): boolean =>
	values.every((value) => /^[A-Z]{2,3}$/.test(value));

export const directionsIn = ({ values }: Survey): number =>
	new Set([...new Set(values)].map(directionNamed).filter(Boolean)).size;

/**
 * Whether most rows, whichever way their money went, have one word, and the others a second on which
 * the balance never moves.
 */
export function actsAsStatus(column: Survey, money?: Survey, balance?: Survey): boolean {
	if (money?.role !== 'unknown' || !isUnnamed(column) || holdsInitials(column)) return false;
	const usual = commonest(column.cells.map((cell) => [cell, 1]));
	const ways = valuesOf(money).map((value = 0) => Math.sign(value));
	const usualWays = ways.filter((_, row) => column.cells[row] === usual);
	const moves = shownMoves(valuesOf(balance), valuesOf(money));
	return (
		variety(column) === 2 &&
		moves.every((move, row) => !move || column.cells[row] === usual) &&
		column.values.length === ways.length &&
		usualWays.length * 2 > ways.length &&
		new Set(usualWays).size === new Set(ways).size
	);
}

export function guessStatus(words: Survey[]): Survey | undefined {
	const isStatus = (value: string): boolean =>
		value.length < 25 && Boolean(statusNamed(value)) && !CELL.paid.foundIn(value);
	// As a type, "Cancellation" is money coming back.
	const hasUnbooked = ({ name, values }: Survey): boolean =>
		TEXT_HEADER.type.foundIn(name)
			? values.some((value) => /^(pending|declined)$/i.test(value))
			: values.some(isUnbookedWord);
	const named = words.filter(({ name }) => headsStatus(name));
	const others = words.filter(
		({ name }) =>
			words.length > 1 &&
			!TEXT_HEADER.description.foundIn(name) &&
			!TEXT_HEADER.party.foundIn(name) &&
			!TEXT_HEADER.category.foundIn(name)
	);
	return (
		[...named, ...others.filter(holdsKinds)].find(hasUnbooked) ??
		named.find(({ values }) => values.some(isStatus)) ??
		others.find(({ values }) => values.filter(isStatus).length * 2 > values.length) ??
		// A "State" may be the one in an address.
		named.find((column) => !holdsInitials(column))
	);
}

function knownDirections(surveys: Survey[]): Survey | undefined {
	// A column of nothing but "No", "IN" or "C" more likely means something else.
	const likely = surveys.filter(
		(column) =>
			column.holds === 'directions' &&
			(directionsIn(column) > 1 ||
				headsDirections(column.name) ||
				column.values.some((value) => /^(...|[cd]r|\+|[^ -~]{2})/i.test(value)))
	);
	return best(
		likely,
		(column) => 2 * directionsIn(column) + Number(headsDirections(column.name))
	);
}

/** Beside amounts with no sign, a column of a few unknown words may say which way each went. */
function unknownKinds(free: Survey[], amount: Survey): Survey[] {
	if (amount.amounts.some((each) => each?.sign)) return [];
	const promise = (column: Survey): number => {
		const { name, values, holds } = column;
		const hints = new Set(values.map(directionHinted).filter(Boolean)).size;
		// A header such as "Spent" is believed unless something speaks against it.
		const isOpen = amount.role !== 'debit' || hints > 0;
		if (variety(column) < 2)
			return Number(isOpen && holds === 'words' && headsDirections(name));
		const isType = TEXT_HEADER.type.foundIn(name) || headsDirections(name);
		const isFlag = values.every((value) => value === '0' || value === '1');
		if (holds === 'currencies' || (holds === 'numbers' && !isFlag)) return Number(isType);
		if (TEXT_HEADER.category.foundIn(name)) return values.some(directionNamed) ? 0.5 : 0;
		if (!isType && !(isOpen && isUnnamed(column))) return 0;
		// In two rows, any text has two values.
		const isProse = values.length < 3 && values.some((value) => /[\d @]\S/.test(value));
		return hints + Number(isType) + Number(variety(column) === 2 && !isProse);
	};
	const kinds = free.filter((column) => column.holds !== 'dates' && holdsKinds(column));
	return leaders(kinds.filter(promise), promise);
}

/** The columns with the best claim to say which way each amount went. */
export function guessDirections(surveys: Survey[], free: Survey[], amount: Survey): Survey[] {
	const isOpen = ({ name }: Survey): boolean =>
		!TEXT_HEADER.means.foundIn(name) || headsDirections(name);
	const known = knownDirections(surveys.filter(isOpen));
	return known ? [known] : unknownKinds(free.filter(isOpen), amount);
}
