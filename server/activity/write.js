// The one path by which a venue's data changes.
import { sql } from "kysely";
import { activityRow } from "./changes.js";
import { forgetDroppedCard, handOverRows } from "./forget.js";
import { keepNameIfChanged } from "./names.js";
import { conflict } from "../base/refusals.js";
import { isSqlite } from "../db/connect.js";
import { prepared } from "../db/prepared.js";
import { insert } from "../db/rows.js";
import { inSharedCommit } from "../db/sharedCommit.js";
import { inVenueQueue } from "../db/venueQueue.js";

const bumpRevision = prepared((db, { id }) =>
	db
		.updateTable("venues")
		.set({ revision: sql`revision + 1` })
		.where("id", "=", id),
);

const zoneOf = prepared((db, { id }) => db.selectFrom("venues").select("timezone").where("id", "=", id));

const inTransaction = ({ db, venue }, work) =>
	isSqlite(db) ? inSharedCommit(db, work) : inVenueQueue(db, venue.id, work);

const ZONE_CHANGED = "The venue's time zone has just changed, so this was not saved. Try again.";

const NOTHING_CHANGED = Symbol("nothing changed");

const CHANGING_QUERY = /^(Insert|Update|Delete)QueryNode$/;
const changingQueries = new WeakSet();

/** A Kysely plugin that notices whether any statement has changed a row. */
class ChangeWatch {
	sawChange = false;

	transformQuery({ node, queryId }) {
		if (CHANGING_QUERY.test(node.kind)) changingQueries.add(queryId);
		return node;
	}

	transformResult({ result, queryId }) {
		// SQLite counts no affected rows for a statement that returns them.
		this.sawChange ||= result.numAffectedRows > 0 || (result.rows.length > 0 && changingQueries.has(queryId));
		return result;
	}
}

async function saveRow(ctx, row) {
	await keepNameIfChanged(ctx.db, row);
	await insert(ctx.db, "activity", row);
	if (row.entity !== "guest") return;
	if (row.action === "merge") await handOverRows(ctx, row.changes.otherId.to, row.entityId);
	if (row.action === "delete") await forgetDroppedCard(ctx, row.entityId);
}

/**
 * Runs `work(ctx)` in a transaction, with `ctx.db` replaced by it and `ctx.log` added.
 * The revision goes first, because its row lock lines up the venue's writers on PostgreSQL.
 * Work that changes a row and logs nothing is an error. Work that does neither is rolled back,
 * so a repeat wakes no poller.
 */
export async function write(ctx, work) {
	let result;
	try {
		await inTransaction(ctx, async (db) => {
			await bumpRevision(db, ctx.venue);
			const [stored = ctx.venue] = await zoneOf(db, ctx.venue);
			// What waited behind a change of zone was meant by the old zone's clock.
			if (stored.timezone !== ctx.venue.timezone) throw conflict("zone_changed", ZONE_CHANGED);
			const [entries, watch] = [[], new ChangeWatch()];
			result = await work({ ...ctx, db: db.withPlugin(watch), log: (entry) => entries.push(entry) });
			if (entries.length === 0) {
				throw watch.sawChange
					? new Error("This write changed a row without calling ctx.log")
					: NOTHING_CHANGED;
			}
			for (const entry of entries) await saveRow({ ...ctx, db }, activityRow(ctx, entry));
		});
	} catch (error) {
		if (error !== NOTHING_CHANGED) throw error;
	}
	return result;
}
