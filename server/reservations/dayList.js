// A day's list is asked for by every device after every change, and one booking in it has changed.
// So each booking's JSON is kept until its version moves on, and only the others are read and written anew.
import { isManager } from "@reservation-book/rules";
import { present } from "../base/shapes.js";
import { keptPerDatabase } from "../db/kept.js";
import { isAmong, preparedAll } from "../db/rows.js";
import { jsonText } from "../http/router.js";
import { BOOKING, BOOKING_COLUMNS } from "./replies.js";

const MOST_KEPT = 5000;
const [OPENING, CLOSING] = ['{"items":[', '],"next":null}'].map((text) => Buffer.from(text));

const keptFor = { staff: keptPerDatabase(MOST_KEPT), manager: keptPerDatabase(MOST_KEPT) };

const versionsOfDay = preparedAll((db, { venueId, date }) =>
	db
		.selectFrom("reservations")
		.select(["id", "version", "seenAt"])
		.where("venueId", "=", venueId)
		.where("serviceDate", "=", date)
		.orderBy("startAt")
		.orderBy("id"),
);

const bookingsByIds = preparedAll((db, { ids }) =>
	db
		.selectFrom("reservations")
		.select(BOOKING_COLUMNS)
		.where(isAmong(db, "id", ids)),
);

// Being seen is the one change that leaves the version as it is.
const isCurrent = (kept, { version, seenAt }) => kept?.version === version && kept.seenAt === seenAt;

export async function dayList(ctx, date) {
	const kept = keptFor[isManager(ctx.staff.role) ? "manager" : "staff"](ctx.db);
	const day = await versionsOfDay(ctx.db, { venueId: ctx.venue.id, date });
	const entries = new Map(day.map(({ id }) => [id, kept.get(id)]));
	const outdated = day.filter((row) => !isCurrent(entries.get(row.id), row)).map(({ id }) => id);
	const fresh = outdated.length === 0 ? [] : await bookingsByIds(ctx.db, { ids: JSON.stringify(outdated) });
	for (const booking of fresh) {
		const { id, version, seenAt } = booking;
		const bytes = Buffer.from(`,${JSON.stringify(present(ctx, BOOKING, booking))}`);
		entries.set(id, { version, seenAt, bytes });
		kept.set(id, entries.get(id));
	}
	const items = [...entries.values()].map(({ bytes }, at) => (at === 0 ? bytes.subarray(1) : bytes));
	const body = Buffer.concat([OPENING, ...items, CLOSING]);
	return jsonText({ body, length: body.length });
}
