// A day's list is asked for by every device after every change, and one booking in it has changed.
// So each booking's JSON is kept until its version or its card's moves on, and only the others are read anew.
import { isManager } from "@reservation-book/rules";
import { present } from "../base/shapes.js";
import { withGuests } from "../cards/facts.js";
import { keptPerDatabase } from "../db/kept.js";
import { preparedAll } from "../db/rows.js";
import { jsonText } from "../http/router.js";
import { bookingsByIds } from "./active.js";
import { BOOKING_WITH_GUEST } from "./replies.js";

const MOST_KEPT = 5000;
const [OPENING, CLOSING] = ['{"items":[', '],"next":null}'].map((text) => Buffer.from(text));

const keptFor = { staff: keptPerDatabase(MOST_KEPT), manager: keptPerDatabase(MOST_KEPT) };

const versionsOfDay = preparedAll((db, { venueId, date }) =>
	db
		.selectFrom("reservations")
		.leftJoin("guests", "guests.id", "guestId")
		.select(["reservations.id", "version", "seenAt", "factsVersion"])
		.where("reservations.venueId", "=", venueId)
		.where("serviceDate", "=", date)
		.orderBy("startAt")
		.orderBy("reservations.id"),
);

// Being seen is the one change that leaves the version as it is.
const isCurrent = (kept, { version, seenAt, factsVersion }) =>
	kept?.version === version && kept.seenAt === seenAt && kept.factsVersion === factsVersion;

async function readAnew(ctx, ids) {
	const bookings = await bookingsByIds(ctx, ids);
	return new Map((await withGuests(ctx, bookings)).map((booking) => [booking.id, booking]));
}

export async function dayList(ctx, date) {
	const kept = keptFor[isManager(ctx.staff.role) ? "manager" : "staff"](ctx.db);
	const day = await versionsOfDay(ctx.db, { venueId: ctx.venue.id, date });
	const entries = new Map(day.map(({ id }) => [id, kept.get(id)]));
	const outdated = day.filter((row) => !isCurrent(entries.get(row.id), row));
	const fresh = await readAnew(
		ctx,
		outdated.map(({ id }) => id),
	);
	// Kept under the versions read first, so that a write in between makes it outdated and never wrong.
	for (const { id, ...versions } of outdated) {
		const bytes = Buffer.from(`,${JSON.stringify(present(ctx, BOOKING_WITH_GUEST, fresh.get(id)))}`);
		entries.set(id, { ...versions, bytes });
		kept.set(id, entries.get(id));
	}
	const items = [...entries.values()].map(({ bytes }, at) => (at === 0 ? bytes.subarray(1) : bytes));
	const body = Buffer.concat([OPENING, ...items, CLOSING]);
	return jsonText({ body, length: body.length });
}
