// On PostgreSQL a venue's writers wait here rather than on its row lock, where each would hold a
// connection and a stuck venue would leave none for reads or for other venues.
import { StorageUnavailable } from "./failures.js";

const WAIT_MS = 6000;

const queuesByDatabase = new WeakMap();

const turnIn = (waiting) =>
	new Promise((resolve, reject) => {
		const timer = setTimeout(() => {
			waiting.delete(start);
			reject(new StorageUnavailable("The database is not answering, so nothing was saved. Try again."));
		}, WAIT_MS);
		function start() {
			clearTimeout(timer);
			waiting.delete(start);
			resolve();
		}
		waiting.add(start);
	});

/** Like `db.transaction().execute(work)`, after this process's earlier writes to the venue. */
export async function inVenueQueue(db, venueId, work) {
	if (!queuesByDatabase.has(db)) queuesByDatabase.set(db, new Map());
	const queues = queuesByDatabase.get(db);
	if (queues.has(venueId)) await turnIn(queues.get(venueId));
	else queues.set(venueId, new Set());
	try {
		return await db.transaction().execute(work);
	} finally {
		const [startNext] = queues.get(venueId);
		if (startNext) startNext();
		else queues.delete(venueId);
	}
}
