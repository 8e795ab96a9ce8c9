// Reading calls. The guest is matched when a call is read, so a card made later shows earlier calls.
import { sql } from "kysely";
import { flag, instant, number, record, text } from "../base/shapes.js";
import { first, inVenue } from "../db/rows.js";

/** Stored for a call that ended with an unreadable duration. Any real one is longer, and so replaces it. */
export const UNKNOWN_DURATION = -1;

export const CALL = record({
	id: text,
	venueId: text,
	externalId: text,
	direction: text,
	fromNumber: text,
	toNumber: text,
	phone: text,
	startedAt: instant,
	serviceDate: text,
	durationSec: number,
	state: text,
	missed: flag,
	staffId: text,
	guestId: text,
	guestName: text,
	guestDeleted: flag,
	partnerId: text,
	partner: record({ id: text, name: text }),
});

const ownerOfNumber = (table, column) =>
	sql`(select ${sql.ref(column)} from ${sql.table(table)} where "venueId" = calls."venueId" and phone = calls.phone)`;

export const callsQuery = (ctx) =>
	inVenue(ctx, "calls")
		.selectAll()
		.select([
			ownerOfNumber("guestPhones", "guestId").as("guestId"),
			ownerOfNumber("partnerPhones", "partnerId").as("partnerId"),
		]);

const nameOf = async ({ db }, table, id) =>
	id && (await first(db.selectFrom(table).select("name").where("id", "=", id)))?.name;

// Written as in the partial index, or the database would not use it.
export const onlyMissed = (query) => query.where(sql`"durationSec" = 0 and coalesce(direction, 'in') = 'in'`);

function stateOf({ direction, durationSec }) {
	if (durationSec === null) return "ringing";
	return direction !== "out" && durationSec === 0 ? "missed" : "ended";
}

export async function describeCall(ctx, call) {
	const guestId = call.partnerId ? null : call.guestId;
	return {
		...call,
		direction: call.direction ?? "in",
		durationSec: call.durationSec === UNKNOWN_DURATION ? null : call.durationSec,
		state: stateOf(call),
		missed: stateOf(call) === "missed",
		guestId,
		guestName: (await nameOf(ctx, "guests", guestId)) ?? null,
		partner: call.partnerId && { id: call.partnerId, name: await nameOf(ctx, "partners", call.partnerId) },
	};
}
