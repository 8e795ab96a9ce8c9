// Who has which table, and when. A `moment` is { now, today }.
import { isActive, isLate } from "./status.js";
import { HOUR, MINUTE } from "./time.js";

const BOOKED_SOON_MIN = 60;
const LINGER_MIN = 15;
const FORGOTTEN_AFTER = 4 * HOUR;

export const overlaps = (a, b) => a.startAt < b.endAt && b.startAt < a.endAt;

const isOnAny = (booking, tableIds) => booking.tableIds.some((id) => tableIds.includes(id));

export const clashesWith = (wanted, bookings) =>
	bookings.filter(
		(other) =>
			other.id !== wanted.id && isActive(other) && overlaps(wanted, other) && isOnAny(other, wanted.tableIds),
	);

/** A seated party sits there until Finish, unless its day is over and it must have been forgotten. */
export const occupies = (booking, { now, today }) =>
	booking.status === "seated" && (booking.serviceDate >= today || now < booking.endAt + FORGOTTEN_AFTER);

const isOverstaying = (booking, moment) => occupies(booking, moment) && booking.endAt <= moment.now;

/** A visit's end, which moves on with the clock while the party overstays. */
export const heldUntil = (booking, moment) => (isOverstaying(booking, moment) ? moment.now : booking.endAt);

/** The span in which a booking needs its tables. A seated party is not expected to leave at once. */
export const heldSpan = (booking, moment) =>
	occupies(booking, moment)
		? {
				startAt: Math.min(booking.startAt, moment.now),
				endAt: Math.max(booking.endAt, moment.now + LINGER_MIN * MINUTE),
			}
		: booking;

export const occupantsOf = (wanted, bookings, moment) =>
	bookings.filter(
		(other) => other.id !== wanted.id && occupies(other, moment) && isOnAny(other, wanted.tableIds),
	);

/** For each table, the spans in which it is not to be offered. */
export function takenSpansByTable(bookings, moment) {
	const spans = new Map();
	for (const booking of bookings.filter(isActive)) {
		const span = heldSpan(booking, moment);
		for (const tableId of booking.tableIds) {
			if (spans.has(tableId)) spans.get(tableId).push(span);
			else spans.set(tableId, [span]);
		}
	}
	return spans;
}

export const freeTables = (tables, takenSpans, visit) =>
	tables.filter((table) => table.active && !takenSpans.get(table.id)?.some((span) => overlaps(span, visit)));

/** The booking on these tables that is due next, a late one included. */
export const nextBookingOn = (tableIds, bookings, now) =>
	bookings
		.filter((booking) => isActive(booking) && booking.endAt > now && isOnAny(booking, tableIds))
		.sort((a, b) => a.startAt - b.startAt)[0] ?? null;

/** The same, among the parties that have not sat down. */
export const nextDueOn = (tableIds, bookings, now) =>
	nextBookingOn(
		tableIds,
		bookings.filter(({ status }) => status !== "seated"),
		now,
	);

/** `next` is the party due next, and `isLate` is about it. `booking` is the seated party, or else `next`. */
export function tableState(tableId, bookings, moment) {
	const here = bookings.filter(({ tableIds }) => tableIds.includes(tableId));
	const seated = here.find((booking) => occupies(booking, moment));
	const next = nextDueOn([tableId], here, moment.now);
	const due = { next, isLate: next !== null && isLate(next, moment.now) };
	if (seated)
		return { state: "seated", booking: seated, ...due, isOverstaying: isOverstaying(seated, moment) };
	const isSoon = next !== null && next.startAt <= moment.now + BOOKED_SOON_MIN * MINUTE;
	return { state: isSoon ? "soon" : "free", booking: next, ...due, isOverstaying: false };
}
