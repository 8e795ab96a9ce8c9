// Tells a database that is out of order, or that refused an overlap, from a fault of our own.
export class StorageUnavailable extends Error {}

const DISK_FULL = /^(SQLITE_FULL|53100|ENOSPC)$/;
const CANNOT_WRITE = /^SQLITE_(IOERR|READONLY|CANTOPEN|CORRUPT|NOTADB)/;
const OUT_OF_REACH = /^(SQLITE_BUSY|E(CONN|PIPE|TIMEDOUT|NOTFOUND|NOENT|AI_AGAIN|HOST|NET)|08|53|57P|3D000)/;
// pg gives these no code.
const CONNECTION_LOST =
	/^(Connection terminated|timeout exceeded when trying to connect|Client .* not queryable)/;

/** What to tell the user when the error is the storage's, else null. */
export function storageProblem(error) {
	const code = String(error.code);
	if (error instanceof StorageUnavailable) return error.message;
	if (DISK_FULL.test(code)) return "The server's disk is full, so nothing was saved. Free some space.";
	if (CANNOT_WRITE.test(code)) return "The server cannot use its disk, which may be full. Nothing was saved.";
	if (OUT_OF_REACH.test(code) || CONNECTION_LOST.test(error.message)) {
		return "The database is not answering. Try again in a moment.";
	}
	return null;
}

export const isOverlapRefusal = (error) =>
	error.constraint === "holds_never_overlap" || error.message === "holds_never_overlap";

export const isUniqueRefusal = (error) => ["23505", "SQLITE_CONSTRAINT_UNIQUE"].includes(error.code);
