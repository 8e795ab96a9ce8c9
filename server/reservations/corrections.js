// Who may change what partners are paid by, once it has happened.
import { hasArrived, isDayClosedTo, SEATED_PARTY_FIELDS } from "@reservation-book/rules";
import { forbidden, invalid, requireManager } from "../base/refusals.js";
import { moveTo } from "./moves.js";
import { assertNotReplaced } from "./replacement.js";

/** A head count is kept only when it differs from the party size. */
export const headCount = (arrivedSize, partySize) => (arrivedSize === partySize ? null : arrivedSize);

const isClosed = ({ staff, today }, booking) => isDayClosedTo(booking, { role: staff.role, today });

export function assertMayBookOn(ctx, serviceDate) {
	if (isClosed(ctx, { serviceDate })) throw forbidden("That day is over. Only a manager can book on it.");
}

export function assertMayChange(ctx, booking, changes) {
	const isLookingAfter =
		booking.status === "seated" && Object.keys(changes).every((field) => SEATED_PARTY_FIELDS.includes(field));
	if (isClosed(ctx, booking) && !isLookingAfter)
		throw forbidden("This booking's day is over. Only a manager can change it.");
}

/** `booking` has the status that it will be saved with. */
export function assertHeadCountFits(ctx, booking, { arrivedSize }) {
	if (arrivedSize === undefined) return;
	assertNotReplaced(ctx, booking);
	if (arrivedSize !== 0) return;
	requireManager(ctx, "set a head count to 0");
	if (!hasArrived(booking))
		throw invalid("arrivedSize", "Only a party that was recorded as seated can have a head count of 0.");
}

/** A party that never came must not keep its table. */
export const finishIfNobodyCame = (ctx, booking) =>
	booking.status === "seated" && booking.arrivedSize === 0 ? moveTo(ctx, booking, "finished") : booking;
