// The database's file and its neighbours on disk.
import fs from "node:fs";
import path from "node:path";
import Database from "better-sqlite3";
import { HOW_TO_RESTORE, StorageUnavailable } from "./failures.js";
import { makePrivateFolder } from "./privateFolder.js";

export const BUSY_TIMEOUT_MS = 10_000;
const CREATION_WAIT_MS = 2000;
const CREATION_POLL_MS = 20;

export const sizeOf = (file) => fs.statSync(file, { throwIfNoEntry: false })?.size;

// Closing a file drops this process's locks on it, so one that exists is never opened.
function createIfMissing(file) {
	try {
		fs.writeFileSync(file, "", { flag: "wx", mode: 0o600 });
		return true;
	} catch (error) {
		if (error.code !== "EEXIST") throw error;
		return false;
	}
}

/**
 * Servers share this lock and a restore needs it alone. It is a file of its own, so that it holds
 * even when the database is damaged or gone. Close the result to let go; a crash lets go too.
 */
export function lockBook(file, { alone = false } = {}) {
	makePrivateFolder(path.dirname(file));
	createIfMissing(`${file}-lock`);
	const lock = new Database(`${file}-lock`, { timeout: alone ? 0 : BUSY_TIMEOUT_MS });
	try {
		return lock.exec(alone ? "begin exclusive" : "begin; select 1 from sqlite_master");
	} catch (error) {
		lock.close();
		throw error;
	}
}

// Another process that is starting may have made the file a moment ago.
function staysEmpty(file) {
	for (let waited = 0; waited < CREATION_WAIT_MS && sizeOf(file) === 0; waited += CREATION_POLL_MS) {
		Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, CREATION_POLL_MS);
	}
	return sizeOf(file) === 0;
}

/** SQLite would take a lost file for a new database, and delete the log that holds the latest bookings. */
export function createOrFindBook(file) {
	const isLost = sizeOf(`${file}-wal`) > 0 && !fs.existsSync(file);
	if (isLost) throw new Error(`${file} has gone, though its -wal file is there. ${HOW_TO_RESTORE}`);
	// SQLite gives its side files the mode of this one.
	if (!createIfMissing(file) && staysEmpty(file)) {
		throw new Error(
			`${file} is empty, so its data is lost. ${HOW_TO_RESTORE} For a new book, delete the file.`,
		);
	}
}

/** SQLite goes on writing to a file that was deleted, moved or emptied, and those bookings would be lost. */
export function fileGuard(file) {
	const { ino } = fs.statSync(file);
	return () => {
		const found = fs.statSync(file, { throwIfNoEntry: false });
		if (found?.ino === ino && found.size > 0) return;
		throw new StorageUnavailable(`The database file has gone, or was emptied. ${HOW_TO_RESTORE}`);
	};
}
