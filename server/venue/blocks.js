// A venue's blocks, as bookings and settings need them.
import { all, inVenue, preparedAll, update } from "../db/rows.js";

const during = preparedAll((db, { venueId, startAt, endAt }) =>
	db
		.selectFrom("blocks")
		.selectAll()
		.where("venueId", "=", venueId)
		.where("endAt", ">", startAt)
		.where("startAt", "<", endAt),
);

/** Without an `endAt`, every block from `startAt` on. */
export const blocksDuring = ({ db, venue }, { startAt, endAt = Number.MAX_SAFE_INTEGER }) =>
	during(db, { venueId: venue.id, startAt, endAt });

/** Puts every block's start and end through `shift`. Call it inside the `write` that changes the time zone. */
export async function shiftBlocks(ctx, shift) {
	for (const { id, startAt, endAt } of await all(inVenue(ctx, "blocks").selectAll())) {
		await update(ctx.db, "blocks", id, { startAt: shift(startAt), endAt: shift(endAt) });
	}
}
