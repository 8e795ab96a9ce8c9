import Database from "better-sqlite3";
import { CompiledQuery, SqliteAdapter, SqliteDialect, SqliteDriver } from "kysely";
import { startCheckpoints } from "./checkpoints.js";
import { leftoversIn } from "./leftovers.js";
import { BUSY_TIMEOUT_MS, createOrFindBook, fileGuard, lockBook } from "./sqliteFile.js";
import { watchHealth } from "./sqliteHealth.js";

export const IN_MEMORY = ":memory:";

const STATEMENTS_KEPT = 500;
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

// An object literal builds rows several times faster than the native module or a loop over the names.
function withFastRows(statement) {
	if (!statement.reader) return statement;
	const fields = statement.columns().map(({ name }, at) => `${JSON.stringify(name)}: values[${at}]`);
	const toRow = new Function("values", `return { ${fields} };`);
	statement.raw();
	return { reader: true, all: (parameters) => statement.all(parameters).map(toRow) };
}

function withStatementCache({ database, close }) {
	const statements = new Map();
	return {
		prepare(sql) {
			if (!statements.has(sql)) {
				if (statements.size >= STATEMENTS_KEPT) statements.clear();
				statements.set(sql, withFastRows(database.prepare(sql)));
			}
			return statements.get(sql);
		},
		close,
		get inTransaction() {
			return database.inTransaction;
		},
	};
}

/** Opens the server's own file, with all that looks after it. */
function openLiveFile(file) {
	const lock = lockBook(file);
	try {
		createOrFindBook(file);
		const database = openFile(file, false);
		const assertPresent = fileGuard(file);
		const health = watchHealth(database, file);
		const checkpoints = startCheckpoints(database, { assertPresent, onFailure: health.noteFailure });
		const leftovers = leftoversIn(database, file);
		function close() {
			checkpoints.stop();
			database.close();
			leftovers.close();
			lock.close();
		}
		return { database, assertPresent, health, checkpoints, leftovers, close };
	} catch (error) {
		lock.close();
		throw error;
	}
}

function openPlainly(file, readonly) {
	const database = openFile(file, readonly);
	return {
		database,
		assertPresent: file === IN_MEMORY ? () => {} : fileGuard(file),
		close: () => database.close(),
	};
}

const reportFailuresTo = (health) => (connection) => {
	const execute = connection.executeQuery.bind(connection);
	connection.executeQuery = (query) =>
		execute(query).catch((error) => {
			health.noteFailure(error);
			throw error;
		});
};

const BEGIN = CompiledQuery.raw("begin immediate");

export function sqliteDialect({ file, readonly = false }) {
	const opened = readonly || file === IN_MEMORY ? openPlainly(file, readonly) : openLiveFile(file);
	const { assertPresent, health, checkpoints, leftovers } = opened;
	const config = {
		database: withStatementCache(opened),
		onCreateConnection: health && reportFailuresTo(health),
	};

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
		health = health;
		checkpoints = checkpoints;
		leftovers = leftovers;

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
