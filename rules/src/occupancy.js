// Who has which table, and when. A `moment` is { now, today }.
import { isActive } from "./status.js";
import { MINUTE } from "./time.js";

const BOOKED_SOON_MIN = 60;
const LINGER_MIN = 15;

export const overlaps = (a, b) => a.startAt < b.endAt && b.startAt < a.endAt;

const isOnAny = (booking, tableIds) => booking.tableIds.some((id) => tableIds.includes(id));

export const clashesWith = (wanted, bookings) =>
	bookings.filter(
		(other) =>
			other.id !== wanted.id && isActive(other) && overlaps(wanted, other) && isOnAny(other, wanted.tableIds),
	);

/** A seated party sits there until Finish, unless it was forgotten on an earlier day. */
export const occupies = (booking, { now, today }) =>
	booking.status === "seated" && (booking.serviceDate >= today || booking.endAt > now);

export const occupantsOf = (wanted, bookings, moment) =>
	bookings.filter(
		(other) => other.id !== wanted.id && occupies(other, moment) && isOnAny(other, wanted.tableIds),
	);

/** For each table, the spans in which it is not to be offered. */
export function takenSpansByTable(bookings, moment) {
	const spans = new Map();
	for (const booking of bookings.filter(isActive)) {
		const span = occupies(booking, moment)
			? {
					startAt: Math.min(booking.startAt, moment.now),
					endAt: Math.max(booking.endAt, moment.now + LINGER_MIN * MINUTE),
				}
			: booking;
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

/** `booking` is the seated party, or else the next one due. */
export function tableState(tableId, bookings, moment) {
	const [seated] = occupantsOf({ tableIds: [tableId] }, bookings, moment);
	if (seated) return { state: "seated", booking: seated };
	const next = nextBookingOn([tableId], bookings, moment.now);
	const isSoon = next !== null && next.startAt <= moment.now + BOOKED_SOON_MIN * MINUTE;
	return { state: isSoon ? "soon" : "free", booking: next };
}
