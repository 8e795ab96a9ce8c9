import fs from "node:fs";
import path from "node:path";
import Database from "better-sqlite3";
import { assertIntact, isDamage } from "../db/failures.js";
import { BUSY_TIMEOUT_MS, lockBook, sizeOf } from "../db/sqliteFile.js";
import { assertHoldsABook, assertRestorable, COUNTED, skipUsedRevisions } from "./contents.js";
import { stampOf, syncFolder, writeWhole } from "./folder.js";

export const extension = "sqlite";

export const describe = ({ file }) => file;

function using(file, options, work) {
	const database = new Database(file, { timeout: BUSY_TIMEOUT_MS, ...options });
	try {
		return work(database);
	} finally {
		database.close();
	}
}

function checkedContents(database) {
	const column = (query) => database.prepare(query).pluck().all();
	assertIntact(database.pragma("integrity_check(1)", { simple: true }));
	const tables = column("select name from sqlite_master");
	if (![...Object.keys(COUNTED), "kysely_migration"].every((table) => tables.includes(table))) return NOTHING;
	const count = (table) => [table, column(`select count(*) from ${table}`)[0]];
	return {
		counts: Object.fromEntries(Object.keys(COUNTED).map(count)),
		migrations: column("select name from kysely_migration"),
	};
}

const NOTHING = { counts: {}, migrations: [] };

/** Checks the source, since copying can hide its damage, and then the copy. Returns what that holds. */
export function copy({ file }, target) {
	if (!fs.existsSync(file)) throw new Error(`There is no database at ${file}. Check DATA_DIR.`);
	try {
		// Opening an empty file would delete its -wal.
		if (sizeOf(file) === 0) assertHoldsABook(NOTHING, file);
		using(file, { readonly: true }, (database) => {
			assertHoldsABook(checkedContents(database), file);
			// `backup()` restarts on every write and may never finish. This reads one snapshot.
			database.prepare("vacuum into ?").run(target);
		});
	} catch (error) {
		if (!isDamage(error)) throw error;
		const message = `${file} is damaged, or is not a SQLite database: ${error.message}`;
		throw Object.assign(new Error(message), { code: error.code, isOfSource: true });
	}
	return using(target, { readonly: true }, checkedContents);
}

function lockOutServers(file) {
	let lock;
	try {
		lock = lockBook(file, { alone: true });
		// Other programs, the first release among them, hold only the database's own lock.
		if (sizeOf(file) > 0) {
			using(file, { timeout: 0 }, (database) =>
				database.exec("pragma locking_mode = exclusive; begin exclusive"),
			);
		}
	} catch (error) {
		if (lock && isDamage(error)) return lock;
		lock?.close();
		if (!error.code?.startsWith("SQLITE_BUSY")) throw error;
		throw new Error(`A server has ${file} open. Stop it, then restore.`);
	}
	return lock;
}

// A -wal file left beside the restored database would be played into it.
function setAside(file) {
	const files = [file, `${file}-wal`, `${file}-shm`, `${file}-journal`].filter((part) => fs.existsSync(part));
	if (files.length === 0) return null;
	const folder = path.join(path.dirname(file), `replaced-${stampOf(Date.now())}`);
	fs.mkdirSync(folder, { mode: 0o700 });
	for (const part of files) fs.renameSync(part, path.join(folder, path.basename(part)));
	syncFolder(folder);
	syncFolder(path.dirname(file));
	return folder;
}

export async function restore({ file }, backup) {
	if (backup === file) throw new Error(`${backup} is the database itself. Name a backup.`);
	const lock = lockOutServers(file);
	let oldData;
	function stage(partial) {
		const contents = copy({ file: backup }, partial);
		assertRestorable(contents, backup);
		using(partial, {}, (database) => database.exec(skipUsedRevisions()));
		return contents;
	}
	try {
		const { counts } = await writeWhole(file, stage, () => (oldData = setAside(file)));
		return { counts, oldData };
	} finally {
		lock.close();
	}
}
