// Fetches what the shared rules need, and turns their verdicts into refusals.
import {
	clashesWith,
	durationProblem,
	nameBookings,
	occupantsOf,
	occupies,
	overlapMessage,
	partnerProblem,
	placementWarnings,
	seatingProblem,
} from "@reservation-book/rules";
import { sql } from "kysely";
import { conflict, invalid, refuseIf } from "../base/refusals.js";
import { requireOwn } from "../db/ownership.js";
import { first } from "../db/rows.js";
import { blocksDuring } from "../venue/blocks.js";
import { tablesByIds } from "../venue/tables.js";
import { bookingsOnTables, occupyingBookings } from "./active.js";
import { asSaved, inTheWay } from "./replies.js";

export function assertVersion(ctx, booking, version) {
	if (version === undefined || version === booking.version) return;
	throw conflict(
		"stale",
		"Someone else has changed this booking. Check it, then save again.",
		asSaved(ctx, booking),
	);
}

/** Tables that the party occupied already, as `before`, are not asked about again. */
export async function assertTablesVacant(ctx, booking, before) {
	if (!occupies(booking, ctx)) return;
	const kept = before && occupies(before, ctx) ? before.tableIds : [];
	const tableIds = booking.tableIds.filter((id) => !kept.includes(id));
	const occupants = occupantsOf({ id: booking.id, tableIds }, await occupyingBookings(ctx), ctx);
	if (occupants.length === 0) return;
	const names = nameBookings(occupants, ctx.venue, await tablesByIds(ctx, tableIds));
	throw conflict(
		"occupied",
		`Still seated: ${names}. Finish them or choose another table.`,
		inTheWay(ctx, occupants),
	);
}

/** Returns the booking's tables. */
export async function assertPlaceable(ctx, booking, before) {
	const tooShortOrLong = durationProblem(booking);
	// A visit that was to end at the next party's start has no length once that party has sat down.
	if (tooShortOrLong) await assertTablesVacant(ctx, booking, before);
	refuseIf(tooShortOrLong);
	const tables = await tablesByIds(ctx, booking.tableIds);
	refuseIf(seatingProblem(booking.partySize, tables));
	const clashes = clashesWith(booking, await bookingsOnTables(ctx, booking));
	if (clashes.length > 0) {
		throw conflict("overlap", overlapMessage(clashes, ctx.venue, tables), inTheWay(ctx, clashes));
	}
	await assertTablesVacant(ctx, booking, before);
	return tables;
}

export async function assertPartnerFits(ctx, booking, { mayBeArchived = false } = {}) {
	refuseIf(partnerProblem(booking));
	if (!booking.partnerId) return;
	const partner = await requireOwn(ctx, "partners", booking.partnerId, "partnerId");
	if (partner.archived && !mayBeArchived) {
		throw invalid("partnerId", `${partner.name} is archived. A manager can restore it in Settings.`);
	}
}

// The second condition lets the database use the partial index on references.
export const hasReference = (partnerRef) =>
	sql`lower("partnerRef") = lower(${partnerRef}) and "partnerRef" is not null`;

const isReferenceRepeated = async ({ db }, { id, partnerId, partnerRef, replacedBy }) =>
	Boolean(partnerRef) &&
	!replacedBy &&
	(await first(
		db
			.selectFrom("reservations")
			.select("id")
			.where("partnerId", "=", partnerId)
			.where(hasReference(partnerRef))
			.where("id", "<>", id)
			.where("replacedBy", "is", null)
			.limit(1),
	)) !== null;

/** The booking as a save answers it. `tables` is given when its place was checked. */
export const withWarnings = async (ctx, booking, { tables, card }) => ({
	...booking,
	warnings: [
		...(tables
			? placementWarnings(booking, tables, { ...ctx, blocks: await blocksDuring(ctx, booking) })
			: []),
		...(card?.listStatus === "black" ? ["blacklisted"] : []),
		...((await isReferenceRepeated(ctx, booking)) ? ["duplicate_partner_ref"] : []),
	],
});
