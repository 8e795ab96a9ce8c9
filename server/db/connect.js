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

export async function assertHealthy(db) {
	const { assertPresent, health } = adapterOf(db);
	assertPresent?.();
	await health?.assertUndamaged();
	// Holding the connection keeps a trial write out of any other transaction.
	if (health) await db.connection().execute(async () => health.assertWritable());
	await sql`select 1 from venues limit 1`.execute(db);
}
