// Where tables stand on a hall's plan. Positions and sizes are in plan units.
import { nameKey, PLAN_EXTENT } from "@reservation-book/rules";
import { TOUCH_SIZE } from "../constants/tokens";

export const GRID_STEP = 30;

const COLUMNS_WIDTH = 540;
const LARGEST_SCALE = 1.8;
// Below this a table's name and state no longer fit, so the plan scrolls instead.
const SMALLEST_SCALE = 0.62;

export const sizeFor = (shape) => ({ w: shape === "rect" ? 150 : 90, h: 90 });

export const snap = (length) =>
	Math.min(PLAN_EXTENT - (PLAN_EXTENT % GRID_STEP), Math.max(0, Math.round(length / GRID_STEP) * GRID_STEP));

/** The plan's size, and the scale at which it fits `room` with every table still tappable. */
export function fitPlan(tables, room, margin) {
	const width = Math.max(0, ...tables.map(({ x, w }) => x + w)) + margin;
	const height = Math.max(0, ...tables.map(({ y, h }) => y + h)) + margin;
	const shortestSide = Math.min(...tables.flatMap(({ w, h }) => [w, h]));
	const fitting = Math.max(SMALLEST_SCALE, Math.min(room.width / width, room.height / height, LARGEST_SCALE));
	const scale = Math.max(fitting, Math.min(TOUCH_SIZE / shortestSide, 2 * LARGEST_SCALE));
	return { scale, width: width * scale, height: height * scale };
}

const touches = (a, b) =>
	a.x < b.x + b.w + GRID_STEP &&
	b.x < a.x + a.w + GRID_STEP &&
	a.y < b.y + b.h + GRID_STEP &&
	b.y < a.y + a.h + GRID_STEP;

/** Free places for `count` tables of one size, row by row. */
export function freePlaces(count, size, standing) {
	const total = count + standing.length;
	const right = Math.max(
		COLUMNS_WIDTH,
		Math.ceil(Math.sqrt(total)) * (size.w + GRID_STEP),
		...standing.map(({ x, w }) => x + w),
	);
	const places = [];
	for (let y = GRID_STEP; places.length < count; y += GRID_STEP) {
		const near = [...standing, ...places].filter((table) => table.y + table.h + GRID_STEP > y);
		for (let x = GRID_STEP; x + size.w <= right && places.length < count; x += GRID_STEP) {
			const place = { x, y, ...size };
			if (near.some((table) => touches(place, table))) continue;
			places.push(place);
			near.push(place);
		}
	}
	return places;
}

/** T1, T2 and so on, past those in use. */
export function freeLabels(count, tables) {
	const used = new Set(tables.map(({ label }) => nameKey(label)));
	const labels = [];
	for (let number = 1; labels.length < count; number++)
		if (!used.has(`t${number}`)) labels.push(`T${number}`);
	return labels;
}
