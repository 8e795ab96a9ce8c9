import { test } from "node:test";
import {
	refusesANewerDatabase,
	restoresABackupTakenDuringWrites,
	survivesAStormFromTwoProcesses,
	undoesAFailedMigration,
} from "./scenarios.js";
import { onSqlite, runCommand } from "./support.js";

test("two processes started together on one file never overlap bookings or fail", (t) =>
	survivesAStormFromTwoProcesses(t, onSqlite(t)));

test("a backup taken during writes restores whole", (t) =>
	restoresABackupTakenDuringWrites(t, onSqlite(t), async (backup) => {
		const env = onSqlite(t);
		await runCommand(env, ["restore", backup]);
		return env;
	}));

test("a failed migration leaves nothing half applied", (t) => undoesAFailedMigration(t, onSqlite(t)));

test("a database of a newer version is refused untouched", (t) => refusesANewerDatabase(t, onSqlite(t)));
