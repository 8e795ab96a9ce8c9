// Reading a venue's tables.
import { byLabel } from "@reservation-book/rules";
import { sql } from "kysely";
import { invalid } from "../base/refusals.js";
import { keptPerDatabase } from "../db/kept.js";
import { preparedAll, preparedFirst } from "../db/rows.js";

const SEATING_COLUMNS = ["id", "hallId", "label", "minSeats", "maxSeats", "combinable", "online", "active"];
const FLOOR_COLUMNS = [...SEATING_COLUMNS, "x", "y", "w", "h"];
const MOST_VENUES_KEPT = 64;

const keptTables = keptPerDatabase(MOST_VENUES_KEPT);

const tablesOfVenue = preparedAll((db, { venueId }) =>
	db.selectFrom("tables").selectAll().where("venueId", "=", venueId),
);

const inUse = (db, { venueId }) =>
	db.selectFrom("tables").where("venueId", "=", venueId).where("active", "=", 1);

// One text is far quicker to read than its cells.
const asOneText = (db, venue) =>
	inUse(db, venue).select(
		sql`string_agg(concat_ws(' ', ${sql.join(FLOOR_COLUMNS.map(sql.ref))}), ' ')`.as("layout"),
	);

const layoutOfVenue = preparedFirst(asOneText);

const activeTablesOfVenue = preparedAll((db, venue) =>
	inUse(db, venue).select([...FLOOR_COLUMNS, asOneText(db, venue).as("layout")]),
);

const tableOfVenue = preparedFirst((db, { venueId, id }) =>
	db.selectFrom("tables").select(SEATING_COLUMNS).where("id", "=", id).where("venueId", "=", venueId),
);

export const listTables = async ({ db, venue }) =>
	(await tablesOfVenue(db, { venueId: venue.id })).sort(byLabel);

/** The same list until a table changes, so that neighbours are worked out once. It must not be changed. */
export async function activeTables({ db, venue: { id: venueId } }) {
	const known = keptTables(db).get(venueId);
	if (known && known.layout === (await layoutOfVenue(db, { venueId })).layout) return known.tables;
	const rows = await activeTablesOfVenue(db, { venueId });
	const tables = rows.map(({ layout: _layout, ...table }) => table).sort(byLabel);
	keptTables(db).set(venueId, { layout: rows[0]?.layout, tables });
	return tables;
}

export async function tablesByIds({ db, venue }, ids) {
	const tables = [];
	for (const id of ids) tables.push(await tableOfVenue(db, { venueId: venue.id, id }));
	if (tables.includes(null)) throw invalid("tableIds", "This table does not exist.");
	return tables;
}
