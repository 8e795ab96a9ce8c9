// Tells a database that is out of order, or that refused an overlap, from a fault of our own.
export class StorageUnavailable extends Error {}

export const HOW_TO_RESTORE =
	'With the server stopped, restore a backup: "npm run restore -- FILE" or "reservation-book restore FILE".';
export const DISK_IS_FULL = "The server's disk is full, so nothing was saved. Free some space.";

const DAMAGED = /^SQLITE_(CORRUPT|NOTADB)/;
const DISK_FULL = /^(SQLITE_FULL|53100|ENOSPC)$/;
const CANNOT_WRITE = /^SQLITE_(IOERR|READONLY|CANTOPEN)/;
const OUT_OF_REACH = /^(SQLITE_BUSY|E(CONN|PIPE|TIMEDOUT|NOTFOUND|NOENT|AI_AGAIN|HOST|NET)|08|53|57P|3D000)/;
// pg gives these no code.
const CONNECTION_LOST =
	/^(Connection terminated|timeout exceeded when trying to connect|Client .* not queryable)/;

export const isDamage = (error) => DAMAGED.test(error.code);

export const isWriteFailure = (error) => DISK_FULL.test(error.code) || CANNOT_WRITE.test(error.code);

/** `verdict` is the first row of one of SQLite's integrity checks. */
export function assertIntact(verdict) {
	if (verdict !== "ok") throw Object.assign(new Error(verdict), { code: "SQLITE_CORRUPT" });
}

/** What to tell the user when the error is the storage's, else null. */
export function storageProblem(error) {
	const code = String(error.code);
	if (error instanceof StorageUnavailable) return error.message;
	if (DISK_FULL.test(code)) return DISK_IS_FULL;
	if (isDamage(error)) return `The database file is damaged. ${HOW_TO_RESTORE}`;
	if (CANNOT_WRITE.test(code)) return "The server cannot write to its disk, so nothing was saved.";
	if (OUT_OF_REACH.test(code) || CONNECTION_LOST.test(error.message)) {
		return "The database is not answering. Try again in a moment.";
	}
	return null;
}

export const isOverlapRefusal = (error) =>
	error.constraint === "holds_never_overlap" || error.message === "holds_never_overlap";

export const isUniqueRefusal = (error) => ["23505", "SQLITE_CONSTRAINT_UNIQUE"].includes(error.code);
