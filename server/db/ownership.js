// Every id that a caller sends must be of their own venue.
import { found, invalid } from "../base/refusals.js";
import { preparedFirst } from "./rows.js";
import { TABLES } from "./tables.js";

const rowById = Object.fromEntries(
	Object.keys(TABLES).map((table) => [
		table,
		preparedFirst((db, { id }) => db.selectFrom(table).selectAll().where("id", "=", id)),
	]),
);

async function findOwn({ db, venue }, table, id) {
	const record = await rowById[table](db, { id });
	return record?.venueId === venue.id ? record : null;
}

/** For an id in the path. */
export const getOwn = async (ctx, table, id) => found(await findOwn(ctx, table, id), TABLES[table].noun);

/** For an id in the body or query. */
export async function requireOwn(ctx, table, id, field) {
	const record = await findOwn(ctx, table, id);
	if (!record) throw invalid(field, `This ${TABLES[table].noun} does not exist.`);
	return record;
}

/** For an id that the client made: the record if it is saved already, or null if the id is free. */
export async function claimId({ db, venue }, table, id, field = "id") {
	const record = await rowById[table](db, { id });
	if (record && record.venueId !== venue.id) throw invalid(field, "This id cannot be used. Make a new one.");
	return record;
}
