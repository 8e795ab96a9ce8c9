// Checks that must hold on SQLite and on PostgreSQL alike. `env` names an empty database.
import assert from "node:assert/strict";
import { HOUR, toIso } from "@reservation-book/rules";
import { sql } from "kysely";
import { migrate, MIGRATIONS } from "../../db/migrate.js";
import { ok, openVenue } from "../support/client.js";
import { dumpDatabase } from "../support/dump.js";
import {
	assertBookIsSound,
	at,
	bookingNumber,
	FIRST_START,
	newFolder,
	openDatabase,
	runBackup,
	startProcess,
} from "./support.js";

const STORM_WAVES = 25;
// Some ask for the same tables in opposite order, which is how deadlocks begin.
const WANTED_TABLES = [
	"T1",
	"T2",
	"T3",
	"T4",
	"T1 T2",
	"T2 T1",
	"T3 T4",
	"T4 T3 T2",
	"T2 T3",
	"T4 T1",
	"T1 T3",
];

export async function survivesAStormFromTwoProcesses(t, env) {
	const starts = await Promise.allSettled([startProcess(t, env), startProcess(t, env)]);
	const servers = starts.map(({ value, reason }) => value ?? assert.fail(reason));
	const { manager, tables } = await openVenue(servers[0], { tables: { T1: {}, T2: {}, T3: {}, T4: {} } });
	const clients = servers.map((server) => at(server, manager));
	const acknowledged = [];
	let asked = 0;

	for (let wave = 0; wave < STORM_WAVES; wave++) {
		const wanted = [...WANTED_TABLES, ...WANTED_TABLES].map((labels, place, list) => ({
			...bookingNumber(asked++, tables),
			partySize: 2,
			startAt: toIso(FIRST_START + wave * 4 * HOUR + (place % 3) * (HOUR / 2)),
			tableIds: list[(place + wave) % list.length].split(" ").map((label) => tables[label]),
		}));
		const replies = await Promise.all(
			wanted.map((body, place) => clients[place % 2].post("/reservations", body)),
		);
		for (const { status, body } of replies) {
			if (status === 201) acknowledged.push(body.id);
			else assert.deepEqual([status, body.code], [409, "overlap"]);
		}
	}

	const bookings = await assertBookIsSound(await openDatabase(t, env), acknowledged);
	assert.equal(bookings.length, acknowledged.length);
	assert.equal(
		bookings.flatMap(({ tableIds }) => tableIds).length,
		STORM_WAVES * 4,
		"A free table was refused",
	);
	for (const server of servers) assert.equal(server.errors(), "");
}

/** `restore(backup)` follows the manual, and resolves to the settings of the restored database. */
export async function restoresABackupTakenDuringWrites(t, env, restore) {
	const { manager, tables } = await openVenue(await startProcess(t, env));
	const acknowledged = [];
	let asked = 0;
	const book = async (client = manager) =>
		acknowledged.push((await ok(client.post("/reservations", bookingNumber(asked++, tables)))).id);
	while (asked < 20) await book();

	const beforeBackup = [...acknowledged];
	let isOver = false;
	const keepBooking = async () => {
		while (!isOver) await book();
	};
	const backingUp = runBackup(env, newFolder(t)).finally(() => (isOver = true));
	const [backup] = await Promise.all([backingUp, keepBooking(), keepBooking()]);
	assert.ok(acknowledged.length > beforeBackup.length);

	const restoredEnv = await restore(backup);
	const restored = at(await startProcess(t, restoredEnv), manager);
	await assertBookIsSound(await openDatabase(t, restoredEnv), beforeBackup);
	assert.equal((await ok(restored.get("/guests?q=10000019"))).items[0].name, "Guest 19");
	assert.equal((await restored.post("/reservations", bookingNumber(0, tables))).status, 409);
	await book(restored);
}

const withLater = (...statements) => ({
	...MIGRATIONS,
	"999-later": {
		async up(db) {
			for (const statement of statements) await sql.raw(statement).execute(db);
		},
	},
});

export async function undoesAFailedMigration(t, env) {
	const db = await openDatabase(t, env);
	await migrate(db);
	const before = await dumpDatabase(db);
	const firstSteps = ["create table later (id text)", "insert into accounts values ('id', 'a@example.com')"];

	await assert.rejects(migrate(db, withLater(...firstSteps, "select * from nowhere")), /nowhere/);
	assert.deepEqual(await dumpDatabase(db), before);
	await migrate(db, withLater(...firstSteps));
}

export async function refusesANewerDatabase(t, env) {
	const db = await openDatabase(t, env);
	await migrate(db, withLater("create table later (id text)"));
	const before = await dumpDatabase(db);

	await assert.rejects(startProcess(t, env), /made by a newer Reservation Book/);
	assert.deepEqual(await dumpDatabase(db), before);
}
