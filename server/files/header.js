// Which row names the columns, and which column holds each field.
import { foldText } from "@reservation-book/rules";

const MOST_COLUMNS = 200;
const TITLE_LENGTH = 80;

const keyOf = (title) =>
	foldText(title)
		.replace(/#/g, "no")
		.replace(/[^\p{L}\p{N}]/gu, "");

// "Date (dd/mm)" and "Datum / Date" are both the date.
const spellingsOf = (title) => [title, title.replace(/[([].*/, ""), ...title.split("/")].map(keyOf);

/** Each field's names as tests of a title's key. The names go best first, and patterns come last. */
export function recognisersOf(fields) {
	const all = Object.entries(fields).flatMap(([field, { names, many, never }]) =>
		names.map((name) => ({ field, many, never, name: name instanceof RegExp ? name : keyOf(name) })),
	);
	const isPattern = ({ name }) => name instanceof RegExp;
	return [
		...all.filter((one) => !isPattern(one)).map((one) => ({ ...one, fits: (key) => key === one.name })),
		...all.filter(isPattern).map((one) => ({ ...one, fits: (key) => one.name.test(key) })),
	];
}

/** The field of each column, or null. */
function recognise(titles, recognisers) {
	const spellings = titles.map((title) => spellingsOf(title.slice(0, TITLE_LENGTH)));
	const found = titles.map(() => null);
	for (const { field, many, never, fits } of recognisers) {
		spellings.forEach((keys, at) => {
			if (found[at] || !keys.some(fits) || never?.test(keys[0])) return;
			if (many || !found.includes(field)) found[at] = field;
		});
	}
	return found;
}

const isFigure = (cell) => /^[+\d][\d\s./:-]*$/.test(cell);

const countOf = (items, test = Boolean) => items.filter(test).length;

/**
 * The row, among the grids' first, that names the most fields. Failing that it is the first of the widest,
 * and if that holds figures the table has no titles and starts there.
 */
export function findHeader(grids, recognisers) {
	let best;
	for (const grid of grids) {
		for (const { row, cells } of grid.top) {
			const titles = cells.slice(0, MOST_COLUMNS);
			const found = recognise(titles, recognisers);
			const [width, figures] = [countOf(titles), countOf(titles, isFigure)];
			const known = Math.max(0, countOf(found) - figures);
			// A lone cell that names a field is more likely a heading than the table's only title.
			const rank = (known > 1 ? known * MOST_COLUMNS : known / 2) + width;
			if (best?.rank >= rank) continue;
			best = { rank, grid, row, titles, found, hasTitles: known > 0 || figures === 0 };
		}
	}
	return best;
}

/** `chosen` lists [field, column] pairs that overrule what was found. A null column turns the field off. */
export function withChoices(found, chosen) {
	const fields = found.map((field) => (chosen.some(([name]) => name === field) ? null : field));
	for (const [field, column] of chosen) if (column !== null) fields[column] = field;
	return fields;
}
