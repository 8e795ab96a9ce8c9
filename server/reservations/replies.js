import { BOOKING_FIELDS, bookingFieldsWhere, outcomeOf } from "@reservation-book/rules";
import { HISTORY_ENTRY } from "../activity/log.js";
import {
	derived,
	documentOf,
	flag,
	instant,
	listOf,
	number,
	optional,
	present,
	record,
	text,
	texts,
} from "../base/shapes.js";
import { GUEST_FACTS } from "../cards/facts.js";

const SHAPES = { text, number, flag, instant, ids: texts };

const shownTo = (role) =>
	Object.fromEntries(
		bookingFieldsWhere(({ shown }) => shown === role).map((name) => [
			name,
			SHAPES[BOOKING_FIELDS[name].type],
		]),
	);

/** What lists read. The other columns are the server's own. */
export const BOOKING_COLUMNS = bookingFieldsWhere(({ shown }) => shown);

export const BOOKING = record({ ...shownTo("staff"), outcome: derived(text, outcomeOf) }, shownTo("manager"));
export const BOOKING_WITH_GUEST = BOOKING.extend({ guest: GUEST_FACTS });
export const SAVED_BOOKING = BOOKING_WITH_GUEST.extend({ warnings: texts });
export const BOOKING_WITH_NOTES = BOOKING_WITH_GUEST.extend({
	guestChange: optional(
		record({
			startAt: documentOf("{from, to}"),
			partySize: documentOf("{from, to}"),
			wishes: flag,
			cancelled: flag,
		}),
	),
	possibleDuplicateOf: optional(text),
});
export const BOOKING_WITH_HISTORY = BOOKING_WITH_NOTES.extend({}, { history: listOf(HISTORY_ENTRY) });

/** A refusal's details: the booking as it is saved. */
export const asSaved = (ctx, booking) => ({ reservation: present(ctx, BOOKING, booking) });

/** A refusal's details: the bookings that stand in the way. */
export const inTheWay = (ctx, bookings) => ({ reservations: present(ctx, listOf(BOOKING), bookings) });
