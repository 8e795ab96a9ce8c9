import fs from "node:fs";
import path from "node:path";
import Database from "better-sqlite3";
import { CompiledQuery, SqliteAdapter, SqliteDialect, SqliteDriver } from "kysely";
import { StorageUnavailable } from "./failures.js";
import { makePrivateFolder } from "./privateFolder.js";

export const IN_MEMORY = ":memory:";

const STATEMENTS_KEPT = 500;
const BUSY_TIMEOUT_MS = 10_000;
const CACHE_KB = 8000;

// SQLite does not wait for the lock that this needs, and another process may be starting too.
function switchToWal(database) {
	const deadline = Date.now() + BUSY_TIMEOUT_MS;
	for (;;) {
		try {
			return database.pragma("journal_mode = WAL");
		} catch (error) {
			if (!error.code?.startsWith("SQLITE_BUSY") || Date.now() > deadline) throw error;
		}
	}
}

function openFile(file, readonly) {
	if (file !== IN_MEMORY && !readonly) {
		makePrivateFolder(path.dirname(file));
		// SQLite gives its side files the mode of this one.
		if (!fs.existsSync(file)) fs.writeFileSync(file, "", { flag: "a", mode: 0o600 });
	}
	const database = new Database(file, { readonly, timeout: BUSY_TIMEOUT_MS });
	// The system caches the file too, so a larger cache here would only cost memory.
	database.pragma(`cache_size = -${CACHE_KB}`);
	if (readonly) return database;
	switchToWal(database);
	// A reopened file falls back to NORMAL, which can lose the last commits in a power cut.
	database.pragma("synchronous = FULL");
	database.pragma("foreign_keys = ON");
	database.pragma("secure_delete = ON");
	database.pragma("wal_autocheckpoint = 10000");
	// Savepoints keep their undo pages here, not in a temporary file.
	database.pragma("temp_store = MEMORY");
	return database;
}

// Building rows here is about twice as fast as letting the native module do it.
function withFastRows(statement) {
	if (!statement.reader) return statement;
	const names = statement.columns().map(({ name }) => name);
	const blank = Object.fromEntries(names.map((name) => [name, null]));
	const toRow = (values) => {
		const row = { ...blank };
		for (let column = 0; column < names.length; column++) row[names[column]] = values[column];
		return row;
	};
	statement.raw();
	return { reader: true, all: (parameters) => statement.all(parameters).map(toRow) };
}

function withStatementCache(database) {
	const statements = new Map();
	return {
		prepare(sql) {
			if (!statements.has(sql)) {
				if (statements.size >= STATEMENTS_KEPT) statements.clear();
				statements.set(sql, withFastRows(database.prepare(sql)));
			}
			return statements.get(sql);
		},
		close: () => database.close(),
		get inTransaction() {
			return database.inTransaction;
		},
	};
}

// SQLite goes on writing to a file that was deleted or moved, and those bookings would be lost.
function fileGuard(file) {
	if (file === IN_MEMORY) return () => {};
	const { ino } = fs.statSync(file);
	return () => {
		if (fs.statSync(file, { throwIfNoEntry: false })?.ino === ino) return;
		throw new StorageUnavailable(
			"The database file has gone. Put it back, or restore a backup and restart the server.",
		);
	};
}

const BEGIN = CompiledQuery.raw("begin immediate");

export function sqliteDialect({ file, readonly = false }) {
	const config = { database: withStatementCache(openFile(file, readonly)) };
	const assertPresent = fileGuard(file);

	class Driver extends SqliteDriver {
		// A plain `begin` fails at once when another process has written since its first read.
		async beginTransaction(connection) {
			assertPresent();
			await connection.executeQuery(BEGIN);
		}

		// SQLite rolls back by itself on a full disk.
		async rollbackTransaction(connection) {
			if (config.database.inTransaction) await super.rollbackTransaction(connection);
		}
	}

	class Adapter extends SqliteAdapter {
		assertPresent = assertPresent;

		// Without this a failed migration stays half applied.
		get supportsTransactionalDdl() {
			return true;
		}
	}

	return Object.assign(new SqliteDialect(config), {
		createDriver: () => new Driver(config),
		createAdapter: () => new Adapter(),
	});
}
