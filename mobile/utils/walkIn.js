// A party that sits down now, on tables that may be booked later.
import { LIMITS, MINUTE, nextBookingOn } from "@reservation-book/rules";
import { formatDay, formatTime } from "./format";

/** When a booking starts, with its day unless that is `today`. */
export function dueTime({ startAt, serviceDate }, today, venue) {
	const time = formatTime(startAt, venue);
	return serviceDate === today ? time : `${formatDay(serviceDate)}, ${time}`;
}

export const shortestVisitFrom = (now) => ({ startAt: now, endAt: now + LIMITS.minDurationMin * MINUTE });

/**
 * `next` is the booking due on these tables. `endAt` is its start when that cuts the usual visit short.
 * `now` is up to a minute old, so the visit is reckoned a minute longer.
 */
export function roomForWalkIn(tableIds, bookings, { now, venue }) {
	const next = nextBookingOn(tableIds, bookings, now);
	const isCutShort = next !== null && next.startAt < now + (venue.defaultDurationMin + 1) * MINUTE;
	return {
		next,
		endAt: isCutShort ? next.startAt : undefined,
		isPossible: !isCutShort || next.startAt >= shortestVisitFrom(now).endAt,
	};
}
