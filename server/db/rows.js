// The one place where records meet rows. Neither flags nor lists are stored as such.
import { sql } from "kysely";
import { isSqlite } from "./connect.js";
import { prepared } from "./prepared.js";
import { TABLES } from "./tables.js";

export function toRow(table, record) {
	const { flags, json } = TABLES[table] ?? {};
	const row = {};
	for (const column in record) {
		const value = record[column];
		if (value === undefined) continue;
		if (value !== null && json?.includes(column)) row[column] = JSON.stringify(value);
		else if (typeof value !== "boolean") row[column] = value;
		else if (flags?.includes(column)) row[column] = Number(value);
		else throw new Error(`${table}.${column} is not listed as a flag`);
	}
	return row;
}

/** The tables that a query's operation node reads from. */
function tablesIn(node) {
	if (node.kind === "TableNode") return [TABLES[node.table.identifier.name] ?? {}];
	if (node.kind === "AliasNode") return tablesIn(node.node);
	return [...(node.from?.froms ?? []), ...(node.joins ?? []).map(({ table }) => table)].flatMap(tablesIn);
}

/** A function that converts a query's rows in place, as the tables that it reads declare. */
function converterFor(query, [row]) {
	const tables = tablesIn(query.toOperationNode());
	const selected = (kind) =>
		[...new Set(tables.flatMap((table) => table[kind] ?? []))].filter((column) => column in row);
	const [flags, documents] = [selected("flags"), selected("json")];
	return (rows) => {
		for (const row of rows) {
			for (const column of flags) row[column] = row[column] === 1;
			for (const column of documents) row[column] = JSON.parse(row[column]);
		}
		return rows;
	};
}

export async function all(query) {
	const rows = await query.execute();
	return rows.length === 0 ? rows : converterFor(query, rows)(rows);
}

export const first = async (query) => (await all(query))[0] ?? null;

/** Like `all`, for a hot query that is built once: see `prepared`. */
export function preparedAll(build) {
	let query, convert;
	const run = prepared((db, slots) => (query = build(db, slots)));
	return async (db, values) => {
		const rows = await run(db, values);
		return rows.length === 0 ? rows : (convert ??= converterFor(query, rows))(rows);
	};
}

export function preparedFirst(build) {
	const run = preparedAll(build);
	return async (db, values) => (await run(db, values))[0] ?? null;
}

const inserts = new Map();

export async function insert(db, table, record) {
	const row = toRow(table, record);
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
	const row = toRow(table, changes);
	if (Object.keys(row).length > 0) await db.updateTable(table).set(row).where("id", "=", id).execute();
}

/** `list` is JSON text, so that one statement serves lists of any length. */
export const isAmong = (db, column, list) =>
	sql`${sql.ref(column)} in (select value from ${sql.raw(isSqlite(db) ? "json_each" : "ids_in")}(${list}))`;

/** Selects from a table within the caller's venue, so that no other venue's row can match. */
export const inVenue = ({ db, venue }, table) =>
	db.selectFrom(table).where(`${table}.venueId`, "=", venue.id);
