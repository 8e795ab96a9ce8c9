// SQLite writes that arrive together share one commit, and so one sync of the disk.
// Each has a savepoint of its own, and none is answered before the commit is on disk.
import { CompiledQuery } from "kysely";

const [SAVE, UNDO, RELEASE] = ["savepoint", "rollback to", "release"].map((verb) =>
	CompiledQuery.raw(`${verb} one_write`),
);

const waitingFor = new WeakMap();

/** Returns the function that answers the writer. */
async function attempt(transaction, { work, resolve, reject }) {
	const run = (query) => transaction.getExecutor().executeQuery(query);
	let answer;
	await run(SAVE);
	try {
		const result = await work(transaction);
		answer = () => resolve(result);
	} catch (error) {
		// On a full disk SQLite drops the whole transaction, savepoint and all. Then every write in it fails.
		await run(UNDO).catch(() => Promise.reject(error));
		answer = () => reject(error);
	}
	await run(RELEASE);
	return answer;
}

async function commitWaiting(db) {
	const writes = waitingFor.get(db);
	waitingFor.delete(db);
	const answers = [];
	try {
		await db.transaction().execute(async (transaction) => {
			for (const write of writes) answers.push(await attempt(transaction, write));
		});
	} catch (error) {
		for (const { reject } of writes) reject(error);
		return;
	}
	for (const answer of answers) answer();
}

/** Like `db.transaction().execute(work)`. */
export const inSharedCommit = (db, work) =>
	new Promise((resolve, reject) => {
		if (!waitingFor.has(db)) {
			waitingFor.set(db, []);
			setImmediate(commitWaiting, db);
		}
		waitingFor.get(db).push({ work, resolve, reject });
	});
