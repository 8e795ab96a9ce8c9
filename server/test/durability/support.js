// What the durability tests on both databases share. Everything is undone when the test ends.
import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { setTimeout as pause } from "node:timers/promises";
import { promisify } from "node:util";
import { gunzipSync } from "node:zlib";
import { clashesWith, HOUR, toIso } from "@reservation-book/rules";
import Database from "better-sqlite3";
import { sql } from "kysely";
import { v7 as newId } from "uuid";
import { buildApp } from "../../app.js";
import { connect, isSqlite } from "../../db/connect.js";
import { migrate } from "../../db/migrate.js";
import { all } from "../../db/rows.js";
import { readSettings } from "../../settings.js";
import { clientOf } from "../support/client.js";
import { cliCommand, startServer } from "../support/serverProcess.js";

export const FIRST_START = Date.parse("2040-01-01T12:00Z");

const undoings = new WeakMap();

/** Like `t.after`, but last in, first out: a server must stop before its database goes. */
export function atEnd(t, undo) {
	if (!undoings.has(t)) {
		undoings.set(t, []);
		t.after(async () => {
			for (const step of undoings.get(t)) await step();
		});
	}
	undoings.get(t).unshift(undo);
}

export function newFolder(t) {
	const folder = fs.mkdtempSync(path.join(os.tmpdir(), "reservation-book-test-"));
	atEnd(t, () => fs.rmSync(folder, { recursive: true, force: true }));
	return folder;
}

export const onSqlite = (t) => ({ DATA_DIR: path.join(newFolder(t), "data") });

export const fileOf = (env) => readSettings(env).database.file;

export async function openDatabase(t, env) {
	const db = await connect(readSettings(env).database);
	atEnd(t, () => db.destroy());
	return db;
}

export async function startProcess(t, env, options) {
	const server = await startServer(env, options);
	atEnd(t, () => server.stop("SIGKILL"));
	return server;
}

/** The app in this process, for a test that needs its connection or its clock. */
export async function startInProcess(t, env, clock) {
	const db = await openDatabase(t, env);
	await migrate(db);
	const codes = new Map();
	const mailer = { sendCode: (email, code) => codes.set(email, code) };
	const app = await buildApp({ db, settings: readSettings(env), mailer, clock });
	atEnd(t, () => app.close());
	return { db, send: (request) => app.inject(request), codeFor: (email) => codes.get(email) };
}

/** The same person at another server. */
export const at = (server, { token }) => clientOf(server.send, token);

export const readFixture = (file) =>
	gunzipSync(fs.readFileSync(new URL(`fixture/${file}.gz`, import.meta.url)));

/** Resolves to what the command printed, and rejects if it fails. */
export async function runCommand(env, words, [program, ...args] = cliCommand()) {
	const options = { env: { ...process.env, DATABASE_URL: "", BACKUP_DIR: "", ...env } };
	return (await promisify(execFile)(program, [...args, ...words], options)).stdout;
}

/** Returns the backup's path. */
export const runBackup = async (env, folder, command) =>
	/^Backup written to (.+)$/m.exec(await runCommand(env, ["backup", folder], command))[1];

/** Waits for something that happens in the background. */
export async function until(isSo) {
	const signal = AbortSignal.timeout(60_000);
	while (!(await isSo())) await pause(50, null, { signal });
}

/** Overwrites a table's first page from another process, since closing the file here would drop our locks. */
export async function damageTable(file, table = "reservations") {
	const database = new Database(file);
	database.pragma("wal_checkpoint(truncate)");
	const page = database.prepare("select rootpage from sqlite_master where name = ?").pluck().get(table);
	const size = database.pragma("page_size", { simple: true });
	database.close();
	const scribble = `fs.writeSync(fs.openSync(process.argv[1], "r+"), "?".repeat(${size}), ${(page - 1) * size})`;
	await promisify(execFile)(process.execPath, ["-e", scribble, file]);
}

/** A new guest on joined tables, so that it writes to every table a booking can. No two numbers clash. */
export const bookingNumber = (number, { T1, T2 }) => ({
	id: newId(),
	guestName: `Guest ${number}`,
	phone: `+49151${10_000_000 + number}`,
	partySize: 6,
	startAt: toIso(FIRST_START + number * 2 * HOUR),
	tableIds: [T1, T2],
	source: "phone",
});

/** Every acknowledged booking is there, and every booking there is whole. Returns them all. */
export async function assertBookIsSound(db, acknowledgedIds) {
	const read = (table) => all(db.selectFrom(table).selectAll());
	const bookings = await read("reservations");
	const saved = new Set(bookings.map(({ id }) => id));
	assert.deepEqual(
		acknowledgedIds.filter((id) => !saved.has(id)),
		[],
		"Acknowledged bookings are missing",
	);

	const assertSame = (found, expected, what) => assert.deepEqual(found.sort(), expected.sort(), what);
	assertSame(
		(await read("holds")).map((hold) => `${hold.reservationId} ${hold.tableId}`),
		bookings.flatMap(({ id, tableIds }) => tableIds.map((tableId) => `${id} ${tableId}`)),
	);
	assertSame(
		(await read("guestPhones")).map(({ guestId, phone }) => `${guestId} ${phone}`),
		bookings.map(({ guestId, phone }) => `${guestId} ${phone}`),
	);
	assert.equal((await read("guests")).length, bookings.length);
	const logged = (await read("activity")).filter(
		(row) => row.entity === "reservation" && row.action === "create",
	);
	assertSame(
		logged.map(({ entityId }) => entityId),
		[...saved],
	);
	for (const booking of bookings) assert.deepEqual(clashesWith(booking, bookings), []);
	if (isSqlite(db)) await assertFileIsSound(db);
	return bookings;
}

export async function assertFileIsSound(db) {
	assert.deepEqual((await sql`pragma integrity_check`.execute(db)).rows, [{ integrity_check: "ok" }]);
	assert.deepEqual((await sql`pragma foreign_key_check`.execute(db)).rows, []);
	for (const index of ["guests_search", "reservations_search"]) {
		await sql.raw(`insert into ${index} (${index}, rank) values ('integrity-check', 1)`).execute(db);
	}
}
