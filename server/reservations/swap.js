import { isActive } from "@reservation-book/rules";
import { write } from "../activity/write.js";
import { invalid } from "../base/refusals.js";
import { getOwn, requireOwn } from "../db/ownership.js";
import { update } from "../db/rows.js";
import { assertPlaceable, assertVersion, withWarnings } from "./checks.js";
import { assertMayChange } from "./corrections.js";
import { isSameSet } from "./edit.js";
import { badMove } from "./moves.js";
import { updateBooking } from "./store.js";

async function moveOnto(ctx, booking, tableIds) {
	assertMayChange(ctx, booking, { tableIds });
	const tables = await assertPlaceable(ctx, { ...booking, tableIds }, booking);
	return withWarnings(ctx, await updateBooking(ctx, booking, { tableIds }, "edit"), { tables });
}

/** Exchanges two bookings' tables. With `version`, a repeat is refused and does not swap them back. */
export const swapTables = (ctx, id, { withId, version, withVersion }) =>
	write(ctx, async (ctx) => {
		const one = await getOwn(ctx, "reservations", id);
		const other = await requireOwn(ctx, "reservations", withId, "withId");
		assertVersion(ctx, one, version);
		assertVersion(ctx, other, withVersion);
		const closed = [one, other].find((booking) => !isActive(booking));
		if (closed) throw badMove(ctx, closed, "One of these bookings is closed, so it has no table to swap.");
		if (isSameSet(one.tableIds, other.tableIds))
			throw invalid("withId", "Choose a booking on another table.");

		// The overlap guard fires row by row, so one party lets go of its tables before the other takes them.
		await update(ctx.db, "reservations", id, { tableIds: [] });
		const swappedWith = await moveOnto(ctx, other, one.tableIds);
		return { ...(await moveOnto(ctx, one, other.tableIds)), swappedWith };
	});
