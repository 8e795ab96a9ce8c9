// Where things go on the Day Book's grid. An `axis` is { startAt, hours, hourWidth }.
import {
	heldUntil,
	HOUR,
	instantNear,
	MINUTE,
	openingSpan,
	overlaps,
	wallClock,
} from "@reservation-book/rules";
import { TOUCH_SIZE } from "../constants/tokens";

export const GRID = { nameWidth: 72, headerHeight: 36, rowHeight: TOUCH_SIZE };
export const HOUR_WIDTH = { phone: 104, tablet: 144 };

const CLOSED_DAY = ["12:00", "23:00"];
const SHORTEST_VISIT = 15 * MINUTE;

export const xOf = (instant, { startAt, hourWidth }) => ((instant - startAt) / HOUR) * hourWidth;

const spanOf = ({ startAt, hours }) => ({ startAt, endAt: startAt + hours * HOUR });

/** The part of `span` that is on the grid. */
export function placeOf(span, axis) {
	const left = Math.max(0, xOf(span.startAt, axis));
	return { left, width: Math.min(xOf(span.endAt, axis), axis.hours * axis.hourWidth) - left };
}

const minutesPastHour = (instant, { timezone }) => Number(wallClock(instant, timezone).time.slice(3));

/** The opening hours, widened to every visit and to whole hours. */
export function timelineSpan(date, visits, venue) {
	const [startAt, endAt] = CLOSED_DAY.map((time) => instantNear(date, time, venue.timezone));
	const spans = [openingSpan(date, venue) ?? { startAt, endAt }, ...visits];
	const first =
		Math.floor(spans.reduce((least, span) => Math.min(least, span.startAt), Infinity) / MINUTE) * MINUTE;
	const last = spans.reduce((most, span) => Math.max(most, span.endAt), -Infinity);
	const from = first - minutesPastHour(first, venue) * MINUTE;
	return { startAt: from, hours: Math.ceil((last - from) / HOUR) };
}

/** What the opening `periods` leave of the grid. */
export function closedSpans(periods, axis) {
	const whole = spanOf(axis);
	return [whole.startAt, ...periods.map(({ endAt }) => endAt)]
		.map((startAt, at) => ({ startAt, endAt: periods[at]?.startAt ?? whole.endAt }))
		.filter(({ startAt, endAt }) => startAt < endAt);
}

export function slotAt(x, { startAt, hourWidth }, { slotStepMin }) {
	return startAt + Math.floor((x * 60) / hourWidth / slotStepMin) * slotStepMin * MINUTE;
}

/** How long a booking is drawn. A party that left early frees the rest, and one that stays on grows. */
export function drawnVisit(booking, moment) {
	const { startAt, endAt, status, closedAt } = booking;
	if (status === "finished") {
		return { booking, startAt, endAt: Math.min(endAt, Math.max(closedAt, startAt + SHORTEST_VISIT)) };
	}
	return { booking, startAt, endAt: heldUntil(booking, moment) };
}

// Where visits overlap, the later of these is drawn on top.
const LAYERS = ["finished", "seated", "pending", "confirmed"];
const layerOf = ({ booking }) => LAYERS.indexOf(booking.status);

/** A row for each table in use, hall by hall, then one for each removed table that has a visit that day. */
export function timelineRows({ halls, activeTables, tables, blocks }, visits, axis) {
	const byTable = new Map(tables.map(({ id }) => [id, []]));
	for (const visit of [...visits].sort((a, b) => layerOf(a) - layerOf(b))) {
		for (const id of visit.booking.tableIds) byTable.get(id)?.push(visit);
	}
	const removed = tables.filter(({ id, active }) => !active && byTable.get(id).length > 0);
	const dayBlocks = blocks.filter((block) => overlaps(block, spanOf(axis)));
	const hallNames = new Map(halls.map(({ id, name }) => [id, name]));
	return [...activeTables, ...removed].map((table, at, all) => ({
		table,
		hallName: hallNames.get(table.hallId),
		startsHall: at > 0 && table.hallId !== all[at - 1].hallId,
		visits: byTable.get(table.id),
		blocks: dayBlocks.filter(({ tableIds }) => tableIds.includes(table.id)),
	}));
}
