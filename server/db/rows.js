// The one place where records meet rows. Neither flags nor lists are stored as such.
import { sql } from "kysely";
import { isSqlite } from "./connect.js";
import { prepared } from "./prepared.js";

const FLAGS = [
	"active",
	"combinable",
	"archived",
	"adConsent",
	"onlineEnabled",
	"guestDeleted",
	"heldFromCard",
];
const JSON_COLUMNS = ["hours", "tableIds", "changes", "snapshot"];

export function toRow(record) {
	const row = {};
	for (const column in record) {
		const value = record[column];
		if (value === undefined) continue;
		if (typeof value === "boolean") row[column] = Number(value);
		else row[column] = JSON_COLUMNS.includes(column) ? JSON.stringify(value) : value;
	}
	return row;
}

/** Converts the rows of one query in place. */
function fromRows(rows) {
	if (rows.length === 0) return rows;
	const flags = FLAGS.filter((column) => column in rows[0]);
	const documents = JSON_COLUMNS.filter((column) => column in rows[0]);
	for (const row of rows) {
		for (const column of flags) row[column] = row[column] === 1;
		for (const column of documents) row[column] = JSON.parse(row[column]);
	}
	return rows;
}

export const all = async (query) => fromRows(await query.execute());

export const first = async (query) => (await all(query))[0] ?? null;

/** Like `all`, for a hot query that is built once: see `prepared`. */
export function preparedAll(build) {
	const run = prepared(build);
	return async (db, values) => fromRows(await run(db, values));
}

export function preparedFirst(build) {
	const run = preparedAll(build);
	return async (db, values) => (await run(db, values))[0] ?? null;
}

const inserts = new Map();

export async function insert(db, table, record) {
	const row = toRow(record);
	const columns = Object.keys(row);
	const shape = `${table} ${columns}`;
	if (!inserts.has(shape)) {
		const build = (builder, slots) =>
			builder.insertInto(table).values(Object.fromEntries(columns.map((name) => [name, slots[name]])));
		inserts.set(shape, prepared(build));
	}
	await inserts.get(shape)(db, row);
}

export async function update(db, table, id, changes) {
	const row = toRow(changes);
	if (Object.keys(row).length > 0) await db.updateTable(table).set(row).where("id", "=", id).execute();
}

/** `list` is JSON text, so that one statement serves lists of any length. */
export const isAmong = (db, column, list) =>
	sql`${sql.ref(column)} in (select value from ${sql.raw(isSqlite(db) ? "json_each" : "ids_in")}(${list}))`;

/** Selects from a table within the caller's venue, so that no other venue's row can match. */
export const inVenue = ({ db, venue }, table) =>
	db.selectFrom(table).where(`${table}.venueId`, "=", venue.id);
