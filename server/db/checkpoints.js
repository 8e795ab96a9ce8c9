// Moves commits from the -wal file into the main one, and empties the -wal.
import { setTimeout as pause } from "node:timers/promises";
import { BUSY_TIMEOUT_MS } from "./sqliteFile.js";

const IDLE_MS = 1000;
const RETRY_MS = 100;

export function startCheckpoints(database, { assertPresent, onFailure }) {
	const changeCount = database.prepare("select total_changes()").pluck();
	let changesSeen = changeCount.get();
	let changesMoved = null;

	// Waiting here for a report or a backup to finish reading would stop every booking.
	function tryNow() {
		if (!database.open || database.inTransaction) return false;
		database.pragma("busy_timeout = 0");
		try {
			assertPresent();
			if (database.pragma("wal_checkpoint(truncate)")[0].busy) return false;
			changesMoved = changeCount.get();
			return true;
		} catch (error) {
			onFailure(error);
			return false;
		} finally {
			database.pragma(`busy_timeout = ${BUSY_TIMEOUT_MS}`);
		}
	}

	const timer = setInterval(() => {
		const changes = changeCount.get();
		if (changes === changesSeen && changes !== changesMoved) tryNow();
		changesSeen = changes;
	}, IDLE_MS).unref();

	return {
		/** Resolves once it is done, however long a reader stands in the way, and `then` has agreed at that instant. */
		async soon(then = () => true) {
			while (database.open && !(tryNow() && then())) await pause(RETRY_MS);
		},
		stop: () => clearInterval(timer),
	};
}
