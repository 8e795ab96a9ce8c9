import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { DAY, HOUR, toIso } from "@reservation-book/rules";
import Database from "better-sqlite3";
import { createBackups } from "../../backups/automatic.js";
import { backUp } from "../../backups/commands.js";
import { backupsIn } from "../../backups/folder.js";
import { openBook } from "../../backups/openBook.js";
import { MIGRATIONS } from "../../db/migrate.js";
import { readSettings } from "../../settings.js";
import { ok, openVenue } from "../support/client.js";
import {
	at,
	bookingNumber,
	damageTable,
	fileOf,
	FIRST_START,
	newFolder,
	onSqlite,
	runCommand,
	startInProcess,
	startProcess,
} from "./support.js";

const quiet = { log() {}, error() {} };

async function bookOnAClock(t, more) {
	const env = { ...onSqlite(t), ...more };
	const settings = readSettings(env);
	const server = await startInProcess(t, env);
	const time = { now: FIRST_START };
	const backups = createBackups({ db: server.db, settings, clock: () => time.now, output: quiet });
	const runAt = (now) => Object.assign(time, { now }) && backups.runDue();
	const made = () => backupsIn(settings.backups.folder);
	return { env, settings, server, backups, runAt, made };
}

test("a server backs its book up unasked, prints the source and counts, and tells the manager", async (t) => {
	const env = onSqlite(t);
	const first = await startProcess(t, env);
	const { manager, tables } = await openVenue(first);
	await ok(manager.post("/reservations", bookingNumber(0, tables)));
	await first.stop();

	const server = await startProcess(t, env);
	assert.equal(await server.lineStarting("Checked: "), `1 venue, 1 booking, 1 guest, from ${fileOf(env)}`);
	const [backup] = backupsIn(path.join(env.DATA_DIR, "backups"));
	assert.deepEqual(await ok(at(server, manager).get("/backups")), {
		isAutomatic: true,
		keptDays: 14,
		lastAt: toIso(backup.at),
		isOverdue: false,
	});
});

test("there is one backup a day, the last 14 are kept, and one made by hand is never deleted", async (t) => {
	const { settings, server, runAt, made } = await bookOnAClock(t, { BACKUP_DIR: newFolder(t) });
	await runAt(FIRST_START);
	assert.deepEqual(made(), [], "A book without a venue needs none");
	await openVenue(server);
	const byHand = await backUp(settings.database, settings.backups.folder, { at: FIRST_START - DAY });
	fs.writeFileSync(`${byHand.file}.partial`, "");
	for (let half = 0; half < 32; half++) await runAt(FIRST_START + (half * DAY) / 2);

	const days = made().map(({ at }) => (at - FIRST_START) / DAY);
	assert.deepEqual(days, [15, 14, 13, 12, 11, 10, 9, 8, 7, 6, 5, 4, 3, 2, -1]);
	assert.equal(fs.readdirSync(settings.backups.folder).length, 15);
	await runAt(FIRST_START);
	assert.ok(
		made().some(({ at }) => at === FIRST_START),
		"A clock set back stops no backup",
	);
});

test("BACKUP_DIR=off stops them", async (t) => {
	const { env, server, backups, runAt } = await bookOnAClock(t, { BACKUP_DIR: "off" });
	await openVenue(server);
	await runAt(FIRST_START);
	assert.ok(!fs.existsSync(path.join(env.DATA_DIR, "backups")));
	assert.equal(backups.status().keptDays, null);
});

test("a backup that cannot be written is overdue until it can", async (t) => {
	const { settings, server, backups, runAt } = await bookOnAClock(t);
	await openVenue(server);
	fs.writeFileSync(settings.backups.folder, "");
	await runAt(FIRST_START);
	assert.equal(backups.status().isOverdue, true);
	fs.rmSync(settings.backups.folder);
	await runAt(FIRST_START + HOUR);
	assert.equal(backups.status().isOverdue, false);
});

test("an empty or damaged database gives no backup, and the last good one stays", async (t) => {
	const { env, settings, server, backups, runAt, made } = await bookOnAClock(t);
	const folder = newFolder(t);
	await assert.rejects(runCommand(env, ["backup", folder]), /is empty/);
	await openVenue(server);
	await runAt(FIRST_START);
	await damageTable(settings.database.file);
	await assert.rejects(runCommand(env, ["backup", folder]), /is damaged/);
	await runAt(FIRST_START + 2 * DAY);
	assert.equal(made().length, 1);
	assert.deepEqual([backups.status().lastAt, backups.status().isOverdue], [FIRST_START, true]);

	const emptied = { DATA_DIR: newFolder(t) };
	fs.writeFileSync(fileOf(emptied), "");
	await assert.rejects(runCommand(emptied, ["backup", folder]), /is empty/);
	assert.deepEqual(fs.readdirSync(folder), []);
});

test("a migration waits for a backup, and one that is tried again replaces its earlier one", async (t) => {
	const { settings, server, made } = await bookOnAClock(t);
	await openVenue(server);
	const upgrade = (up) =>
		openBook(settings, { migrations: { ...MIGRATIONS, "999-later": { up } }, output: quiet });
	const renameVenue = (db) => db.updateTable("venues").set({ name: "Migrated" }).execute();

	fs.writeFileSync(settings.backups.folder, "");
	await assert.rejects(upgrade(renameVenue), /not upgraded, because its backup/);
	fs.rmSync(settings.backups.folder);
	await backUp(settings.database, settings.backups.folder, {
		at: Date.now() - HOUR,
		occasion: "before-999-later",
	});
	await (await upgrade(renameVenue)).destroy();

	assert.deepEqual(
		made().map(({ occasion }) => occasion),
		["before-999-later"],
	);
	const backup = new Database(made()[0].file);
	assert.equal(backup.prepare("select name from venues").pluck().get(), "Test Kitchen");
	backup.close();
});
