import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import Database from "better-sqlite3";
import { ok, openVenue } from "../support/client.js";
import { refused } from "../support/expect.js";
import {
	at,
	bookingNumber,
	damageTable,
	fileOf,
	newFolder,
	onSqlite,
	runBackup,
	startInProcess,
	startProcess,
	until,
} from "./support.js";

test("an empty, missing or foreign database file is refused, and its -wal is kept", async (t) => {
	const env = { DATA_DIR: newFolder(t) };
	const wal = `${fileOf(env)}-wal`;
	fs.writeFileSync(wal, "The latest bookings");
	await assert.rejects(startProcess(t, env), /has gone.*npm run restore/);
	fs.writeFileSync(fileOf(env), "");
	await assert.rejects(startProcess(t, env), /is empty.*npm run restore/);
	assert.equal(fs.readFileSync(wal, "utf8"), "The latest bookings");
	fs.writeFileSync(fileOf(env), "Not a database. ".repeat(500));
	await assert.rejects(startProcess(t, env), /is damaged.*npm run restore/);
});

test("a new book is announced, with the backup that an earlier one left", async (t) => {
	const [env, BACKUP_DIR] = [onSqlite(t), newFolder(t)];
	const server = await startProcess(t, env);
	assert.equal(await server.lineStarting("Created a new, empty book in "), `${fileOf(env)}.`);
	await openVenue(server);
	const backup = await runBackup(env, BACKUP_DIR);
	const unmounted = await startProcess(t, { ...onSqlite(t), BACKUP_DIR });
	assert.ok((await unmounted.lineStarting("An earlier book left the backup ")).startsWith(backup));
});

test("/health finds damage that no request has met, while running and after a restart", async (t) => {
	const env = onSqlite(t);
	const server = await startProcess(t, env);
	const { manager } = await openVenue(server);
	await ok(manager.get("/health"));
	await damageTable(fileOf(env), "waitEntries");

	async function assertDamaged(client) {
		await until(async () => (await client.get("/health")).status !== 200);
		const { message } = await refused(client.get("/health"), 503, "unavailable");
		assert.match(message, /^The database file is damaged.*npm run restore/);
	}
	await assertDamaged(manager);
	await server.stop();
	await assertDamaged(at(await startProcess(t, env), manager));
});

test("/health fails while the disk has no room, before any booking is refused", async (t) => {
	const { manager } = await openVenue(await startInProcess(t, onSqlite(t)));
	const full = t.mock.method(fs, "statfsSync", () => ({ bavail: 0, bsize: 4096 }));
	assert.match((await refused(manager.get("/health"), 503, "unavailable")).message, /disk is full/);
	full.mock.restore();
	await ok(manager.get("/health"));
});

test("once the server is idle, the main file alone holds every booking", async (t) => {
	const env = onSqlite(t);
	const { manager, tables } = await openVenue(await startProcess(t, env));
	const { id } = await ok(manager.post("/reservations", bookingNumber(0, tables)));
	await until(() => fs.statSync(`${fileOf(env)}-wal`).size === 0);

	const copy = path.join(newFolder(t), "copy.sqlite");
	fs.copyFileSync(fileOf(env), copy);
	const database = new Database(copy);
	assert.deepEqual(database.prepare("select id from reservations").pluck().all(), [id]);
	database.close();
});
