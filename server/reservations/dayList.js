// A day's list is asked for by every device after every change, and one booking in it has changed.
// So each booking's JSON is kept until its version or its card's moves on, and only the others are read anew.
import { isManager } from "@reservation-book/rules";
import { present } from "../base/shapes.js";
import { factColumns, factsOf } from "../cards/facts.js";
import { keptPerDatabase } from "../db/kept.js";
import { isAmong, preparedAll } from "../db/rows.js";
import { jsonText } from "../http/router.js";
import { BOOKING_COLUMNS, BOOKING_WITH_GUEST } from "./replies.js";

const MOST_DAYS_KEPT = 20;
const [OPENING, CLOSING] = ['{"items":[', '],"next":null}'].map((text) => Buffer.from(text));

const keptFor = { staff: keptPerDatabase(MOST_DAYS_KEPT), manager: keptPerDatabase(MOST_DAYS_KEPT) };

const withCards = (db) => db.selectFrom("reservations").leftJoin("guests", "guests.id", "guestId");

const onDay = (query, { venueId, date }) =>
	query
		.where("reservations.venueId", "=", venueId)
		.where("serviceDate", "=", date)
		.orderBy("startAt")
		.orderBy("reservations.id");

const wholeRows = (db) =>
	withCards(db).select([
		...BOOKING_COLUMNS.map((column) => `reservations.${column}`),
		...factColumns(db),
		"factsVersion",
	]);

const versionsOfDay = preparedAll((db, day) =>
	onDay(withCards(db).select(["reservations.id", "version", "seenAt", "factsVersion"]), day),
);
const rowsOfDay = preparedAll((db, day) => onDay(wholeRows(db), day));
const rowsByIds = preparedAll((db, { ids }) => wholeRows(db).where(isAmong(db, "reservations.id", ids)));

// Being seen is the one change that leaves the version as it is.
const isCurrent = (kept, { version, seenAt, factsVersion }) =>
	kept?.version === version && kept.seenAt === seenAt && kept.factsVersion === factsVersion;

function entryOf(ctx, row) {
	const { id, version, seenAt, factsVersion } = row;
	row.guest = row.guestId && factsOf(row);
	const bytes = Buffer.from(`,${JSON.stringify(present(ctx, BOOKING_WITH_GUEST, row))}`);
	return { id, version, seenAt, factsVersion, bytes };
}

async function refreshed(ctx, day, earlier) {
	const entries = new Map(earlier.map((entry) => [entry.id, entry]));
	const versions = await versionsOfDay(ctx.db, day);
	const outdated = versions.filter((row) => !isCurrent(entries.get(row.id), row)).map(({ id }) => id);
	const rows = outdated.length > 0 ? await rowsByIds(ctx.db, { ids: JSON.stringify(outdated) }) : [];
	for (const row of rows) entries.set(row.id, entryOf(ctx, row));
	return versions.map(({ id }) => entries.get(id));
}

export async function dayList(ctx, date) {
	const kept = keptFor[isManager(ctx.staff.role) ? "manager" : "staff"](ctx.db);
	const [day, key] = [{ venueId: ctx.venue.id, date }, `${ctx.venue.id} ${date}`];
	const earlier = kept.get(key);
	const entries = earlier
		? await refreshed(ctx, day, earlier)
		: (await rowsOfDay(ctx.db, day)).map((row) => entryOf(ctx, row));
	kept.set(key, entries);
	const items = entries.map(({ bytes }, at) => (at === 0 ? bytes.subarray(1) : bytes));
	const body = Buffer.concat([OPENING, ...items, CLOSING]);
	return jsonText({ body, length: body.length });
}
