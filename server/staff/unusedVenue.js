// A venue that was created by mistake gives way when its only member joins another.
import { isManager } from "@reservation-book/rules";
import { sql } from "kysely";
import { conflict } from "../base/refusals.js";
import { deleteWithDependents } from "../db/cascade.js";
import { first, inVenue, update } from "../db/rows.js";

const HOW_TO_LEAVE =
	"To leave it, have another of its managers deactivate you. Or ask for an invite to another address.";

/** Why `staff` cannot give up `venue` for another, in words, or null. */
export async function obstacleToJoining(ctx) {
	const { staff, venue } = ctx;
	if (!isManager(staff.role)) return `You work at ${venue.name}. Its manager must deactivate you first.`;
	const signsOfUse = {
		bookings: inVenue(ctx, "reservations"),
		guests: inVenue(ctx, "guests"),
		"a waiting list": inVenue(ctx, "waitEntries"),
		"other staff": inVenue(ctx, "staff").where("active", "=", 1).where("id", "<>", staff.id),
	};
	for (const [words, rows] of Object.entries(signsOfUse)) {
		if (await first(rows.select("id").limit(1)))
			return `You work at ${venue.name}, which has ${words}. ${HOW_TO_LEAVE}`;
	}
	return null;
}

/** Deletes the venue where the caller works, if any, or refuses. Call it inside the `write` that joins another. */
export async function dropUnusedVenue({ db, account }) {
	const staff = await first(
		db
			.selectFrom("staff")
			.innerJoin("venues", "venues.id", "staff.venueId")
			.select(["staff.id", "role", "venueId", "venues.name as venueName"])
			.where("accountId", "=", account.id)
			.where("active", "=", 1),
	);
	if (!staff) return;
	const venue = { id: staff.venueId, name: staff.venueName };
	// This takes the lock of the venue's writers, so that no booking can arrive after the check.
	await update(db, "venues", venue.id, { revision: sql`revision + 1` });
	const obstacle = await obstacleToJoining({ db, staff, venue });
	if (obstacle) throw conflict("in_use", obstacle);
	await deleteWithDependents(db, "venues", venue.id);
}
