// The one path by which a venue's data changes.
import { sql } from "kysely";
import { activityRow } from "../activity/record.js";
import { isSqlite } from "./connect.js";
import { prepared } from "./prepared.js";
import { insert } from "./rows.js";
import { inSharedCommit } from "./sharedCommit.js";
import { inVenueQueue } from "./venueQueue.js";

const bumpRevision = prepared((db, { id }) =>
	db
		.updateTable("venues")
		.set({ revision: sql`revision + 1` })
		.where("id", "=", id),
);

const inTransaction = ({ db, venue }, work) =>
	isSqlite(db) ? inSharedCommit(db, work) : inVenueQueue(db, venue.id, work);

const NOTHING_CHANGED = Symbol("nothing changed");

/**
 * Runs `work(ctx)` in a transaction, with `ctx.db` replaced by it and `ctx.log` added.
 * The revision goes first, because its row lock lines up the venue's writers on PostgreSQL.
 * Work that logs nothing is rolled back: no change can skip the log, and a repeat wakes no poller.
 */
export async function write(ctx, work) {
	let result;
	try {
		await inTransaction(ctx, async (db) => {
			await bumpRevision(db, { id: ctx.venue.id });
			const entries = [];
			result = await work({ ...ctx, db, log: (entry) => entries.push(entry) });
			if (entries.length === 0) throw NOTHING_CHANGED;
			for (const entry of entries) await insert(db, "activity", activityRow(ctx, entry));
		});
	} catch (error) {
		if (error !== NOTHING_CHANGED) throw error;
	}
	return result;
}
