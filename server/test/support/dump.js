import { sql } from "kysely";
import { isSqlite } from "../../db/connect.js";

const asText = (row) =>
	JSON.stringify(Object.values(row).map((value) => (Buffer.isBuffer(value) ? value.toString() : value)));

/** Every row of every table as text, by table. The list comes from the database, so it misses no new table. */
export async function dumpDatabase(db) {
	const tables = isSqlite(db)
		? sql`select name from sqlite_master where type = 'table'`
		: sql`select tablename as name from pg_tables where schemaname = current_schema()`;
	const dump = {};
	for (const { name } of (await tables.execute(db)).rows) {
		dump[name] = (await db.selectFrom(name).selectAll().execute()).map(asText).sort();
	}
	return dump;
}

export const tablesHolding = (dump, text) =>
	Object.keys(dump).filter((table) =>
		dump[table].some((row) => row.toLowerCase().includes(text.toLowerCase())),
	);
