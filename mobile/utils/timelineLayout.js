// Where things go on the Day Book's grid.
import { HOUR, instantNear, MINUTE, openingSpan, wallClock } from "@reservation-book/rules";
import { TOUCH_SIZE } from "../constants/tokens";

export const GRID = { nameWidth: 72, headerHeight: 36, rowHeight: 64, halfHourWidth: 72 };

const HALF_HOUR = 30 * MINUTE;
const CLOSED_DAY = ["12:00", "23:00"];
const SHORTEST_BLOCK = 15 * MINUTE;

export const widthOf = (duration) => (duration / HALF_HOUR) * GRID.halfHourWidth;

const minutesPastHour = (instant, { timezone }) => Number(wallClock(instant, timezone).time.slice(3));

/** The opening hours, widened to every booking and to whole hours. */
export function timelineSpan(date, bookings, venue) {
	const [startAt, endAt] = CLOSED_DAY.map((time) => instantNear(date, time, venue.timezone));
	const spans = [openingSpan(date, venue) ?? { startAt, endAt }, ...bookings];
	const first =
		Math.floor(spans.reduce((least, span) => Math.min(least, span.startAt), Infinity) / MINUTE) * MINUTE;
	const last = spans.reduce((most, span) => Math.max(most, span.endAt), -Infinity);
	const from = first - minutesPastHour(first, venue) * MINUTE;
	return { startAt: from, hours: Math.ceil((last - from) / HOUR) };
}

export function slotAt(x, startAt, { slotStepMin }) {
	const step = slotStepMin * MINUTE;
	return startAt + Math.floor(x / widthOf(step)) * step;
}

/** A party that left early frees the rest of its block. */
export function blockPlace(booking, startAt) {
	const leftAt =
		booking.status === "finished" ? Math.max(booking.closedAt, booking.startAt + SHORTEST_BLOCK) : Infinity;
	const width = widthOf(Math.min(booking.endAt, leftAt) - booking.startAt) - 2;
	return { left: widthOf(booking.startAt - startAt) + 1, width: Math.max(TOUCH_SIZE, width) };
}

/** A row for each table in use, and for each removed one that has a booking that day. */
export function timelineRows(activeTables, allTables, bookings) {
	const byTable = new Map(allTables.map(({ id }) => [id, []]));
	// Finished bookings go first, so that a later booking of the table is drawn over them.
	const isFinished = ({ status }) => status === "finished";
	for (const booking of [
		...bookings.filter(isFinished),
		...bookings.filter((booking) => !isFinished(booking)),
	]) {
		for (const id of booking.tableIds) byTable.get(id)?.push(booking);
	}
	const removed = allTables.filter(({ id, active }) => !active && byTable.get(id).length > 0);
	return [...activeTables, ...removed].map((table) => ({ table, bookings: byTable.get(table.id) }));
}
