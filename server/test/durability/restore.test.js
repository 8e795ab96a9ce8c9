import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import Database from "better-sqlite3";
import { ok, openVenue } from "../support/client.js";
import {
	assertBookIsSound,
	at,
	bookingNumber,
	damageTable,
	fileOf,
	newFolder,
	onSqlite,
	openDatabase,
	runBackup,
	runCommand,
	startProcess,
} from "./support.js";

const DAY_BOOK = "/reservations?from=2040-01-01&to=2040-01-01";

/** A running server with two bookings, of which the backup holds the first. */
async function bookWithBackup(t) {
	const env = onSqlite(t);
	const server = await startProcess(t, env);
	const { manager, tables } = await openVenue(server);
	const book = async (number, client = manager) =>
		(await ok(client.post("/reservations", bookingNumber(number, tables)))).id;
	const first = await book(0);
	const backup = await runBackup(env, newFolder(t));
	return { env, server, manager, book, backup, ids: [first, await book(1)] };
}

test("a restore after a crash gives exactly the backup, keeps the old data, and misleads no device", async (t) => {
	const { env, server, manager, book, backup, ids } = await bookWithBackup(t);
	const { etag } = (await manager.get(DAY_BOOK)).headers;
	await server.stop("SIGKILL");

	const printed = await runCommand(env, ["restore", backup]);
	assert.ok(printed.startsWith(`Restored 1 venue, 1 booking, 1 guest from ${backup} into ${fileOf(env)}`));
	const [, oldData] = /The old data is kept in (.+)/.exec(printed);
	await assertBookIsSound(await openDatabase(t, { DATA_DIR: oldData }), ids);
	assert.equal((await assertBookIsSound(await openDatabase(t, env), [ids[0]])).length, 1);

	const client = at(await startProcess(t, env), manager);
	await book(2, client);
	assert.notEqual((await client.get(DAY_BOOK)).headers.etag, etag);
});

test("a restore is refused while a server runs, even on an emptied file, and works once it has stopped", async (t) => {
	const { env, server, book, backup, ids } = await bookWithBackup(t);
	await assert.rejects(runCommand(env, ["restore", backup]), /A server has .* open/);
	await book(2);
	fs.truncateSync(fileOf(env));
	await assert.rejects(runCommand(env, ["restore", backup]), /A server has .* open/);
	await server.stop("SIGKILL");
	await runCommand(env, ["restore", backup]);

	const otherProgram = new Database(fileOf(env));
	otherProgram.pragma("journal_mode = wal");
	otherProgram.exec("select * from venues");
	await assert.rejects(runCommand(env, ["restore", backup]), /A server has .* open/);
	otherProgram.close();

	fs.writeFileSync(fileOf(env), "Not a database. ".repeat(500));
	await runCommand(env, ["restore", backup]);
	await assertBookIsSound(await openDatabase(t, env), [ids[0]]);
});

test("a file that is not a good backup is refused, and the book stays", async (t) => {
	const { env, server, backup, ids } = await bookWithBackup(t);
	await server.stop();
	const spoilings = [
		[(file) => fs.rmSync(file), /There is no backup file/],
		[(file) => fs.truncateSync(file), /is empty/],
		[(file) => fs.truncateSync(file, 20_000), /is damaged/],
		[(file) => fs.writeFileSync(file, "PGDMP".repeat(500)), /not a SQLite database/],
		[damageTable, /is damaged/],
		[(file) => new Database(file).exec("insert into kysely_migration values ('999', '')").close(), /newer/],
	];
	for (const [spoil, message] of spoilings) {
		const file = path.join(newFolder(t), "copy.sqlite");
		fs.copyFileSync(backup, file);
		await spoil(file);
		await assert.rejects(runCommand(env, ["restore", file]), message);
	}
	await assert.rejects(runCommand(env, ["restore"]), /Name the backup/);
	assert.deepEqual(
		fs.readdirSync(env.DATA_DIR).filter((name) => /replaced|partial/.test(name)),
		[],
	);
	await assertBookIsSound(await openDatabase(t, env), ids);
});
