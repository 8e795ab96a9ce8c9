import { byLabel, LIMITS, nameKey, seatingProblem, tableSchema } from "@reservation-book/rules";
import { claimId, requireOwn } from "../db/ownership.js";
import { createRecord, editRecord } from "../db/records.js";
import { preparedAll, preparedFirst } from "../db/rows.js";
import { write } from "../db/write.js";
import { conflict, duplicate, invalid } from "../http/refusals.js";
import { bookingsNotEnded } from "../reservations/holds.js";
import { nameBookings, presentBooking } from "../reservations/present.js";

const NEW_TABLE = { minSeats: 1, shape: "square", x: 0, y: 0, w: 90, h: 90, combinable: false, active: true };
const SEATING_COLUMNS = ["id", "hallId", "label", "minSeats", "maxSeats", "combinable", "active"];

const tablesOfVenue = preparedAll((db, { venueId }) =>
	db.selectFrom("tables").selectAll().where("venueId", "=", venueId),
);

const activeTablesOfVenue = preparedAll((db, { venueId }) =>
	db.selectFrom("tables").select(SEATING_COLUMNS).where("venueId", "=", venueId).where("active", "=", 1),
);

const tableOfVenue = preparedFirst((db, { venueId, id }) =>
	db.selectFrom("tables").select(SEATING_COLUMNS).where("id", "=", id).where("venueId", "=", venueId),
);

export const listTables = async ({ db, venue }) =>
	(await tablesOfVenue(db, { venueId: venue.id })).sort(byLabel);

export const activeTables = async ({ db, venue }) =>
	(await activeTablesOfVenue(db, { venueId: venue.id })).sort(byLabel);

export async function tablesByIds({ db, venue }, ids) {
	const tables = [];
	for (const id of ids) tables.push(await tableOfVenue(db, { venueId: venue.id, id }));
	if (tables.includes(null)) throw invalid("tableIds", "This table does not exist.");
	return tables;
}

async function merged(ctx, current, change, at) {
	if (!current) await claimId(ctx, "tables", change.id, `items.${at}.id`);
	const { data: table, error } = tableSchema.safeParse({ ...(current ?? NEW_TABLE), ...change });
	if (error) throw invalid(`items.${at}.${error.issues[0].path[0]}`, error.issues[0].message);
	const hall = await requireOwn(ctx, "halls", table.hallId, `items.${at}.hallId`);
	if (table.active && !hall.active) throw invalid(`items.${at}.hallId`, `${hall.name} has been removed.`);
	return table;
}

function assertSoundLayout(tables) {
	const active = tables.filter((table) => table.active);
	if (active.length > LIMITS.activeTables) {
		throw invalid("items", `A venue has at most ${LIMITS.activeTables} tables.`);
	}
	const labels = new Set();
	for (const { label } of active) {
		if (labels.has(nameKey(label))) throw duplicate("label", `There is already a table named ${label}.`);
		labels.add(nameKey(label));
	}
}

async function assertNoBookingStranded(ctx, before, after) {
	const fitsIn = (layout, { partySize, tableIds }) =>
		!seatingProblem(
			partySize,
			tableIds.map((id) => layout.get(id)),
		);
	const stranded = (await bookingsNotEnded(ctx)).filter(
		(booking) => !fitsIn(after, booking) && fitsIn(before, booking),
	);
	if (stranded.length === 0) return;
	const names = nameBookings(stranded, ctx.venue, [...before.values()]);
	throw conflict("in_use", `Move these bookings first: ${names}.`, {
		reservations: stranded.map(presentBooking),
	});
}

const seatsFewer = (was, is) =>
	was?.active &&
	(!is.active || is.maxSeats < was.maxSeats || is.hallId !== was.hallId || is.combinable < was.combinable);

/** Applies all of the changes or none. Call it inside `write`. */
export async function changeTables(ctx, changes) {
	const before = new Map((await listTables(ctx)).map((table) => [table.id, table]));
	const changed = new Map();
	for (const [at, change] of changes.entries()) {
		changed.set(change.id, await merged(ctx, changed.get(change.id) ?? before.get(change.id), change, at));
	}
	const after = new Map([...before, ...changed]);
	assertSoundLayout([...after.values()]);
	if ([...changed.values()].some((table) => seatsFewer(before.get(table.id), table))) {
		await assertNoBookingStranded(ctx, before, after);
	}
	for (const table of changed.values()) {
		const current = before.get(table.id);
		if (!current) await createRecord(ctx, "tables", table);
		else await editRecord(ctx, "tables", current, table, current.active && !table.active ? "delete" : "edit");
	}
}

export const saveTables = (ctx, changes) =>
	write(ctx, async (ctx) => {
		await changeTables(ctx, changes);
		return listTables(ctx);
	});
