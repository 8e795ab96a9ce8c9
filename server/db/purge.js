import { setTimeout as pause } from "node:timers/promises";
import { adapterOf } from "./connect.js";

const WAIT_MS = 10_000;
const REST_MS = 20;
const PAGES_PER_TURN = 100;
const ANY_TEXT = [""];

async function purge(db, texts, deletions) {
	const { checkpoints, leftovers } = adapterOf(db);
	// A booking that waited for the deletion should not wait for its checkpoint too.
	await pause(REST_MS);
	await checkpoints.soon();
	const pages = await leftovers.find(texts);
	while (pages.length > 0) {
		const some = pages.splice(0, PAGES_PER_TURN);
		await checkpoints.soon(() => leftovers.zero(some));
		await leftovers.sync();
	}
	await checkpoints.soon(() => leftovers.countCleared(deletions));
}

/**
 * Clears SQLite's files of the `texts` that were just deleted. PostgreSQL has no such call.
 * If a long read is in the way, this returns and the work ends when the read does.
 */
export async function purgeDeleted(db, texts, deletions = 1) {
	if (!adapterOf(db).checkpoints) return;
	const purging = purge(db, texts, deletions).catch((error) => {
		adapterOf(db).health.noteFailure(error);
		console.error(`Deleted data may remain in the database file: ${error.message}`);
	});
	await Promise.race([purging, pause(WAIT_MS, null, { ref: false })]);
}

/** A server that stopped after a deletion no longer knows its texts, so every stale copy goes. */
export async function finishPurges(db) {
	const { checkpoints, leftovers } = adapterOf(db);
	if (!checkpoints) return;
	const [{ count }] = await db.selectFrom("venues").select(db.fn.sum("guestDeletions").as("count")).execute();
	const owed = (count ?? 0) - leftovers.clearedCount();
	// It reads the whole file, which the start does not wait for.
	if (owed !== 0) purgeDeleted(db, ANY_TEXT, owed);
}
