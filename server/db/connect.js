import { Kysely, sql, SqliteAdapter } from "kysely";
import { sqliteDialect } from "./sqlite.js";

/** `location` is { file } for SQLite or { url } for PostgreSQL. */
export async function connect(location) {
	const dialect = location.url
		? (await import("./postgres.js")).postgresDialect(location)
		: sqliteDialect(location);
	return new Kysely({ dialect });
}

export const adapterOf = (db) => db.getExecutor().adapter;

export const isSqlite = (db) => adapterOf(db) instanceof SqliteAdapter;

export async function assertAnswers(db) {
	if (isSqlite(db)) adapterOf(db).assertPresent();
	await sql`select 1 from venues limit 1`.execute(db);
}
