import { isManager } from "./rights.js";
import { serviceDateOf } from "./serviceDay.js";
import { MINUTE } from "./time.js";

export const STATUSES = ["pending", "confirmed", "seated", "finished", "cancelled", "noshow"];
export const ACTIVE_STATUSES = ["pending", "confirmed", "seated"];
export const VISIT_STATUSES = ["seated", "finished"];
export const NO_SHOW_AFTER_MIN = 15;

const MOVES = {
	pending: ["confirmed", "noshow", "cancelled"],
	confirmed: ["seated", "noshow", "cancelled"],
	seated: ["finished"],
};

export const isActive = ({ status }) => ACTIVE_STATUSES.includes(status);

export const hasArrived = ({ status }) => VISIT_STATUSES.includes(status);

export const isUnresolved = (booking, now) => isActive(booking) && booking.endAt <= now;

/** Its time is over and nobody has said whether the party came. */
export const isLeftOpen = (booking, now) => isUnresolved(booking, now) && !hasArrived(booking);

const isOverdue = ({ startAt }, now) => now >= startAt + NO_SHOW_AFTER_MIN * MINUTE;

/** Still expected, though it could be called a no-show by now. */
export const isLate = (booking, now) =>
	isActive(booking) && !hasArrived(booking) && isOverdue(booking, now) && now < booking.endAt;

/** What a booking counts as, everywhere. A status is final, but a head count of 0 or a replacement overrules it. */
export function outcomeOf(booking) {
	if (booking.replacedBy) return "replaced";
	if (hasArrived(booking)) return booking.arrivedSize === 0 ? "noshow" : "came";
	return isActive(booking) ? "open" : booking.status;
}

export const isMissed = (booking) => ["noshow", "cancelled"].includes(outcomeOf(booking));

export const isExpectedOrCame = (booking) => ["came", "open"].includes(outcomeOf(booking));

/** The status in which each outcome leaves a booking that is settled afterwards. */
export const SETTLED_STATUS = { came: "finished", noshow: "noshow", cancelled: "cancelled" };

export const coversOf = (booking) =>
	outcomeOf(booking) === "came" ? (booking.arrivedSize ?? booking.partySize) : 0;

export function allowedMoves(booking, now) {
	return (MOVES[booking.status] ?? []).filter((status) => status !== "noshow" || isOverdue(booking, now));
}

/** The moves that lead to a status, since none may be skipped on the way to a table. */
export function movesTo(booking, status) {
	const visit = ["pending", "confirmed", "seated", "finished"];
	if (!visit.includes(status) || !isActive(booking)) return [status];
	return visit.slice(visit.indexOf(booking.status) + 1, visit.indexOf(status) + 1);
}

export function canReopen(booking, { role, venue, today }) {
	if (isActive(booking) || booking.replacedBy || !isManager(role)) return false;
	return booking.serviceDate === today || serviceDateOf(booking.closedAt, venue) === today;
}
