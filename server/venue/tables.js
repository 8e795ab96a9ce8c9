// Reading a venue's tables.
import { byLabel } from "@reservation-book/rules";
import { invalid } from "../base/refusals.js";
import { preparedAll, preparedFirst } from "../db/rows.js";

const SEATING_COLUMNS = ["id", "hallId", "label", "minSeats", "maxSeats", "combinable", "online", "active"];
const PLAN_COLUMNS = ["x", "y", "w", "h"];

const tablesOfVenue = preparedAll((db, { venueId }) =>
	db.selectFrom("tables").selectAll().where("venueId", "=", venueId),
);

const activeTablesOfVenue = preparedAll((db, { venueId }) =>
	db
		.selectFrom("tables")
		.select([...SEATING_COLUMNS, ...PLAN_COLUMNS])
		.where("venueId", "=", venueId)
		.where("active", "=", 1),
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
