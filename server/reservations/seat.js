// Seating a booked party, which may move its visit, and taking that back.
import { canUndoSeat, isActive, nameBookings, UNDO_SEAT_MIN, visitIfSeated } from "@reservation-book/rules";
import { differences } from "../activity/changes.js";
import { write } from "../activity/write.js";
import { conflict } from "../base/refusals.js";
import { getOwn } from "../db/ownership.js";
import { tablesByIds } from "../venue/tables.js";
import { bookingsOnTables } from "./active.js";
import { assertPlaceable, assertTablesVacant } from "./checks.js";
import { assertMayChange } from "./corrections.js";
import { assertMoveAllowed, badMove, enterStatus } from "./moves.js";
import { releaseOriginal, replaceAgain } from "./replacement.js";
import { inTheWay } from "./replies.js";
import { updateBooking } from "./store.js";

async function visitNow(ctx, booking) {
	const { tableIds, startAt, endAt } = booking;
	const span = { tableIds, startAt: ctx.now, endAt: ctx.now + endAt - startAt };
	const visit = visitIfSeated(booking, await bookingsOnTables(ctx, span), ctx);
	if (!visit.isPossible) {
		const due = nameBookings([visit.next], ctx.venue, await tablesByIds(ctx, tableIds));
		throw conflict(
			"overlap",
			`Due at this table: ${due}. Choose another table.`,
			inTheWay(ctx, [visit.next]),
		);
	}
	return { startAt: visit.startAt, endAt: visit.endAt, serviceDate: visit.serviceDate };
}

/** The changes that put a party at its table now, with what it takes to put it back. */
export async function sitDown(ctx, booking, tableIds = booking.tableIds) {
	const seated = { ...booking, tableIds, status: "seated" };
	await assertTablesVacant(ctx, seated);
	const moved = differences(booking, { tableIds, ...(await visitNow(ctx, seated)) });
	if (moved.tableIds) assertMayChange(ctx, booking, moved);
	if (moved.tableIds || !isActive(booking)) await assertPlaceable(ctx, { ...seated, ...moved });

	const kept = [...Object.keys(moved), ...(moved.startAt ? ["endAt"] : []), "arrivedSize"];
	const beforeSeat = Object.fromEntries(kept.map((field) => [field, booking[field]]));
	if (moved.serviceDate) beforeSeat.replacedId = await releaseOriginal(ctx, booking);
	return { ...moved, bookedAt: moved.startAt ? booking.startAt : null, beforeSeat };
}

/** The changes that return a party to what it had booked, on `tableIds` if its own are gone. */
export async function standUp(ctx, booking, status, tableIds) {
	const { replacedId, ...booked } = booking.beforeSeat ?? {};
	const changes = { ...booked, ...(tableIds && { tableIds }), bookedAt: null, beforeSeat: null };
	await assertPlaceable(ctx, { ...booking, ...changes, status });
	if (changes.serviceDate) await releaseOriginal(ctx, booking);
	if (replacedId) await replaceAgain(ctx, replacedId, { ...booking, ...changes });
	return changes;
}

/** Call it inside `write`. `from` is the status that Undo returns to, and `changes` are saved in the same step. */
export async function seatParty(ctx, booking, { from = booking.status, tableIds, changes }) {
	assertMoveAllowed(ctx, booking, "seated");
	const seated = {
		...(await sitDown(ctx, booking, tableIds)),
		...(await enterStatus(ctx, booking, "seated")),
	};
	return updateBooking(ctx, booking, { ...changes, ...seated, seatedFrom: from }, "status");
}

function whyNoUndo({ status, seatedFrom }) {
	if (status !== "seated") return "This booking is closed, so Seat can no longer be undone.";
	if (!seatedFrom)
		return "This party was not seated from an open booking, so there is nothing to go back to.";
	return `Seat can be undone for ${UNDO_SEAT_MIN} minutes. Finish the party, and a manager can reopen its booking.`;
}

export const unseatBooking = (ctx, id, tableIds) =>
	write(ctx, async (ctx) => {
		const current = await getOwn(ctx, "reservations", id);
		if (isActive(current) && current.status !== "seated") return current;
		if (!canUndoSeat(current, ctx.now)) throw badMove(ctx, current, whyNoUndo(current));
		const changes = {
			...(await standUp(ctx, current, current.seatedFrom, tableIds)),
			...(await enterStatus(ctx, current, current.seatedFrom)),
		};
		return updateBooking(ctx, current, changes, "unseat");
	});
