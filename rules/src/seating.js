// What Seat does to a booking's time. The app asks about what the server will do.
import { LIMITS } from "./limits.js";
import { nextDueOn } from "./occupancy.js";
import { HOUR, MINUTE } from "./time.js";

export const ON_TIME_MIN = 15;
export const UNDO_SEAT_MIN = 10;
const LONGEST_WAIT = 4 * HOUR;

/** The time that the guest was promised, wherever Seat has moved the visit. */
export const bookedStartOf = ({ bookedAt, startAt }) => bookedAt ?? startAt;

/**
 * The visit if the party sat down now. Off its booked time, it starts now and keeps its length,
 * unless `next`, the booking due on its tables, cuts it short or leaves no time at all.
 * Parties still seated there are not counted, since they must be finished first.
 */
export function visitIfSeated(booking, others, { now, today }) {
	const { id, tableIds, startAt, endAt, serviceDate } = booking;
	const next = nextDueOn(
		tableIds,
		others.filter((other) => other.id !== id),
		now,
	);
	const isMoved = serviceDate >= today && Math.abs(now - startAt) > ON_TIME_MIN * MINUTE;
	if (!isMoved) return { startAt, endAt, serviceDate, next, isMoved, isCutShort: false, isPossible: true };
	const fullEnd = now + endAt - startAt;
	const isCutShort = next !== null && next.startAt < fullEnd;
	return {
		startAt: now,
		endAt: isCutShort ? next.startAt : fullEnd,
		serviceDate: today,
		next,
		isMoved,
		isCutShort,
		isPossible: !isCutShort || next.startAt >= now + LIMITS.minDurationMin * MINUTE,
	};
}

/** A party that was never booked, such as a walk-in, has nothing to go back to. */
export const canUndoSeat = ({ status, seatedFrom, seatedAt }, now) =>
	status === "seated" && Boolean(seatedFrom) && now <= seatedAt + UNDO_SEAT_MIN * MINUTE;

/** A waiting party stays on the list when the day turns over, until it must have been forgotten. */
export const isStillWaiting = ({ state, serviceDate, addedAt, wantedAt }, { now, today }) =>
	state === "waiting" && (serviceDate >= today || now < Math.max(addedAt, wantedAt ?? 0) + LONGEST_WAIT);
