// Deletes rows with all that refers to them. The database lists its own references, so no new table is missed.
import { sql } from "kysely";
import { isSqlite } from "./connect.js";
import { isAmong } from "./rows.js";

const SQLITE_REFERENCES = sql`
	select child.name as child, link."from" as "column", link."table" as parent,
		coalesce(link."to", (select name from pragma_table_info(link."table") where pk = 1)) as "key"
	from sqlite_master child join pragma_foreign_key_list(child.name) link where child.type = 'table'`;

const POSTGRES_REFERENCES = sql`
	select child.relname as child, source.attname as "column", parent.relname as parent, target.attname as "key"
	from pg_constraint link
	join pg_class child on child.oid = link.conrelid
	join pg_class parent on parent.oid = link.confrelid
	join pg_attribute source on source.attrelid = child.oid and source.attnum = link.conkey[1]
	join pg_attribute target on target.attrelid = parent.oid and target.attnum = link.confkey[1]
	where link.contype = 'f' and pg_table_is_visible(child.oid)`;

/** Each foreign key, as the `column` of a `child` table that holds the `key` of a `parent` table. */
export const referencesIn = async (db) =>
	(await (isSqlite(db) ? SQLITE_REFERENCES : POSTGRES_REFERENCES).execute(db)).rows;

/** Call it inside a transaction. */
export async function deleteWithDependents(db, table, id) {
	const references = await referencesIn(db);

	async function deleteWhere(table, column, values) {
		if (values.length === 0) return;
		const isDoomed = isAmong(db, column, JSON.stringify(values));
		for (const { child, column, parent, key } of references) {
			if (parent !== table || child === table) continue;
			const rows = await db.selectFrom(table).select(key).where(isDoomed).execute();
			const keys = rows.map((row) => row[key]);
			await deleteWhere(child, column, keys);
		}
		await db.deleteFrom(table).where(isDoomed).execute();
	}
	await deleteWhere(table, "id", [id]);
}
