// Drawing a hall's plan in the room that a screen has for it.
import { GRID_STEP, nameKey, PLAN_EXTENT, USUAL_SIDE } from "@reservation-book/rules";
import { TOUCH_SIZE } from "../constants/tokens";

const LARGEST_SCALE = 1.8;
const SMALLEST_SCALE = 0.1;
// For a hall too deep to be seen whole.
const SCROLLING_SCALE = 0.75;
const SCALE_STEP = 0.98;
const EDGE = 4;
// Room to drag a table beyond the others.
const EDITING_MARGIN = 3 * GRID_STEP;

export const sizeFor = (shape) => ({ w: shape === "rect" ? 5 * GRID_STEP : USUAL_SIDE, h: USUAL_SIDE });

export const snap = (length) =>
	Math.min(PLAN_EXTENT - (PLAN_EXTENT % GRID_STEP), Math.max(0, Math.round(length / GRID_STEP) * GRID_STEP));

/** Where a table is drawn, in points. One too small for a thumb grows into the aisles round it. */
export function frameOf({ x, y, w, h }, scale) {
	const [width, height] = [Math.max(TOUCH_SIZE, w * scale), Math.max(TOUCH_SIZE, h * scale)];
	return { left: (x + w / 2) * scale - width / 2, top: (y + h / 2) * scale - height / 2, width, height };
}

/** The least scale at which the frames of two tables stay apart along one axis. */
function scaleToPart(a, b, at, side) {
	const distance = Math.abs(a[at] + a[side] / 2 - b[at] - b[side] / 2);
	if (distance < (a[side] + b[side]) / 2) return Infinity;
	return TOUCH_SIZE / Math.min(distance, 2 * distance - Math.max(a[side], b[side]));
}

function leastScale(tables) {
	let least = SMALLEST_SCALE;
	for (const [at, a] of tables.entries())
		for (const b of tables.slice(0, at))
			least = Math.max(least, Math.min(scaleToPart(a, b, "x", "w"), scaleToPart(a, b, "y", "h")));
	return Math.min(least, LARGEST_SCALE);
}

function planAt(tables, scale) {
	const frames = tables.map((table) => frameOf(table, scale));
	const edge = Math.max(EDGE, GRID_STEP * (scale - 0.4));
	const left = Math.min(...frames.map((frame) => frame.left)) - edge;
	const top = Math.min(...frames.map((frame) => frame.top)) - edge;
	return {
		scale,
		left,
		top,
		width: Math.max(...frames.map((frame) => frame.left + frame.width)) + edge - left,
		height: Math.max(...frames.map((frame) => frame.top + frame.height)) + edge - top,
	};
}

/** The part of the plan that has tables, as large as fits `room`, and never with two tables under one thumb. */
export function fitPlan(tables, room) {
	if (tables.length === 0) return { scale: 1, left: 0, top: 0, ...room };
	const least = leastScale(tables);
	const plans = [];
	for (let scale = LARGEST_SCALE; scale > least; scale *= SCALE_STEP) plans.push(planAt(tables, scale));
	plans.push(planAt(tables, least));
	const narrow = plans.filter(({ width }) => width <= room.width);
	const whole = narrow.find(({ height }) => height <= room.height);
	return whole ?? narrow.find(({ scale }) => scale <= SCROLLING_SCALE) ?? plans.at(-1);
}

/** The plan from its corner, filling `room`, with tables at their true sizes. */
export function fitPlanToEdit(tables, room) {
	const width = Math.max(0, ...tables.map(({ x, w }) => x + w)) + EDITING_MARGIN;
	const height = Math.max(0, ...tables.map(({ y, h }) => y + h)) + EDITING_MARGIN;
	const shortestSide = Math.min(...tables.flatMap(({ w, h }) => [w, h]));
	const fitting = Math.min(room.width / width, room.height / height, LARGEST_SCALE);
	const scale = Math.max(fitting, TOUCH_SIZE / shortestSide);
	return {
		scale,
		left: 0,
		top: 0,
		width: Math.max(room.width, width * scale),
		height: Math.max(room.height, height * scale),
	};
}

/** T1, T2 and so on, past those in use. */
export function freeLabels(count, tables) {
	const used = new Set(tables.map(({ label }) => nameKey(label)));
	const labels = [];
	for (let number = 1; labels.length < count; number++)
		if (!used.has(`t${number}`)) labels.push(`T${number}`);
	return labels;
}
