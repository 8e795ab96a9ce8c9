// Where tables stand on a hall's plan. Positions and sizes are in plan units.
import { PLAN_EXTENT } from "./schemas/venue.js";

export const GRID_STEP = 30;
export const USUAL_SIDE = 3 * GRID_STEP;

const SMALLEST_SIDE = GRID_STEP;
const FEWEST_COLUMNS = 4;

const upToGrid = (length) => Math.ceil(length / GRID_STEP) * GRID_STEP;
const downToGrid = (length) => Math.floor(length / GRID_STEP) * GRID_STEP;

/** The first of `others` that `table` would cover. Tables may touch. */
export const tableUnder = ({ id, x, y, w, h }, others) =>
	others.find(
		(other) =>
			other.id !== id && x < other.x + other.w && other.x < x + w && y < other.y + other.h && other.y < y + h,
	);

/** { field, message } for a side that was changed to less than `smallest`, or null. */
export function sizeProblem(table, was, smallest = SMALLEST_SIDE) {
	const field = ["w", "h"].find((side) => table[side] !== was?.[side] && table[side] < smallest);
	return field ? { field, message: `A table's side is at least ${smallest}.` } : null;
}

/** The ranges of x at which a table of this size can stand in row `y`, with an aisle round it. */
function roomInRow(y, { w, h }, standing, right) {
	const inRow = standing
		.filter((other) => y < other.y + other.h + GRID_STEP && other.y < y + h + GRID_STEP)
		.sort((a, b) => a.x - b.x);
	const ranges = [];
	let from = GRID_STEP;
	for (const other of [...inRow, { x: right + GRID_STEP, w: 0 }]) {
		const to = downToGrid(other.x - GRID_STEP - w);
		if (from <= to) ranges.push({ from, to });
		from = Math.max(from, upToGrid(other.x + other.w + GRID_STEP));
	}
	return ranges;
}

const rowsAmong = (standing) =>
	[...new Set([GRID_STEP, ...standing.map(({ y, h }) => upToGrid(y + h + GRID_STEP))])].sort((a, b) => a - b);

// A hall grows about as wide as it is deep, which for 30 tables is a phone's width.
function rightEdge(table, standing, count) {
	const columns = Math.max(FEWEST_COLUMNS, Math.ceil(Math.sqrt(count)));
	const edges = standing.map(({ x, w }) => x + w);
	return Math.min(PLAN_EXTENT, Math.max(columns * (USUAL_SIDE + GRID_STEP), table.w + GRID_STEP, ...edges));
}

/** `table` at the first free place, row by row, in a hall that is to hold `count` tables. */
export function atFreePlace(table, standing, count = standing.length + 1) {
	const right = rightEdge(table, standing, count);
	for (const y of rowsAmong(standing)) {
		const [room] = roomInRow(y, table, standing, right);
		if (room) return { ...table, x: room.from, y };
	}
	return { ...table, x: 0, y: rowsAmong(standing).at(-1) };
}

/** `table` where it is if that is free, or else at the nearest free place. */
export function atNearestPlace(table, standing) {
	if (!tableUnder(table, standing)) return table;
	const right = Math.min(PLAN_EXTENT, rightEdge(table, standing, 0) + table.w + GRID_STEP);
	const distanceTo = ({ x, y }) => Math.hypot(x - table.x, y - table.y);
	return [table.y, ...rowsAmong(standing)]
		.flatMap((y) =>
			roomInRow(y, table, standing, right).map(({ from, to }) => ({
				...table,
				x: Math.min(to, Math.max(from, table.x)),
				y,
			})),
		)
		.reduce(
			(best, place) => (distanceTo(place) < distanceTo(best) ? place : best),
			atFreePlace(table, standing),
		);
}

const notASpeck = (side) => (side < SMALLEST_SIDE ? USUAL_SIDE : side);

/**
 * A hall's tables with none hidden, as old data can hold specks and tables on top of each other.
 * It goes by id, so that the app and the server agree, and a new name moves nothing.
 */
export function spreadOut(tables) {
	const sized = tables
		.map((table) => ({ ...table, w: notASpeck(table.w), h: notASpeck(table.h) }))
		.sort((a, b) => (a.id < b.id ? -1 : 1));
	const [standing, hidden] = [[], []];
	for (const table of sized) (tableUnder(table, standing) ? hidden : standing).push(table);
	for (const table of hidden) standing.push(atFreePlace(table, standing, tables.length));
	const byId = new Map(standing.map((table) => [table.id, table]));
	return tables.map(({ id }) => byId.get(id));
}
