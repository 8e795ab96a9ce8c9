// Reads any number of rows with little memory.
import { sql } from "kysely";
import { isSqlite } from "../db/connect.js";
import { pageOf } from "../db/paging.js";

export const BATCH_ROWS = 1000;

/** `queryAfter(last)` selects the rows, and may narrow its range to start at the last one read. */
export async function* inBatches(queryAfter, by) {
	let [last, cursor] = [];
	do {
		const { items, next } = await pageOf(queryAfter(last), { by, size: BATCH_ROWS, cursor });
		yield items;
		[last, cursor] = [items.at(-1), next];
	} while (cursor);
}

/** Every query of `read` sees the same data, so a booking moved meanwhile is neither missed nor doubled. */
export const atOneMoment = (ctx, read) =>
	ctx.db.connection().execute(async (db) => {
		await sql.raw(isSqlite(db) ? "begin" : "begin isolation level repeatable read read only").execute(db);
		try {
			return await read({ ...ctx, db });
		} finally {
			// This fails only when an error has already ended the transaction.
			await sql`rollback`.execute(db).catch(() => {});
		}
	});
