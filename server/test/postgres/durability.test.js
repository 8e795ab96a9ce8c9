// These stop the database, so they run on a cluster of their own whatever TEST_DATABASE_URL says.
import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { after, test } from "node:test";
import { promisify } from "node:util";
import {
	refusesANewerDatabase,
	restoresABackupTakenDuringWrites,
	survivesAStormFromTwoProcesses,
	undoesAFailedMigration,
} from "../durability/scenarios.js";
import { assertBookIsSound, bookingNumber, openDatabase, startProcess } from "../durability/support.js";
import { ok, openVenue } from "../support/client.js";
import { refused } from "../support/expect.js";
import { createDatabase, postgresPrograms, startCluster } from "../support/postgresCluster.js";

const cluster = await startCluster();
after(() => cluster.stop());

const onPostgres = async () => ({
	DATABASE_URL: (await createDatabase(cluster.url)).url,
	PATH: postgresPrograms() + path.delimiter + process.env.PATH,
});

test("two processes started together on one PostgreSQL never overlap bookings, deadlock or fail", async (t) =>
	survivesAStormFromTwoProcesses(t, await onPostgres()));

test("a dump taken during writes is the owner's alone, and restores whole", async (t) =>
	restoresABackupTakenDuringWrites(t, await onPostgres(), async (backup) => {
		assert.equal(fs.statSync(backup).mode & 0o777, 0o600);
		const env = await onPostgres();
		const args = ["--no-owner", "--single-transaction", `--dbname=${env.DATABASE_URL}`, backup];
		await promisify(execFile)("pg_restore", args, { env });
		return env;
	}));

test("a failed migration leaves nothing half applied", async (t) =>
	undoesAFailedMigration(t, await onPostgres()));

test("a database of a newer version is refused untouched", async (t) =>
	refusesANewerDatabase(t, await onPostgres()));

test("PostgreSQL stopping during writes gives a clear error, and work goes on when it is back", async (t) => {
	const env = await onPostgres();
	const { manager, tables } = await openVenue(await startProcess(t, env));
	const stats = "/stats?from=2040-01-01&to=2040-01-31";
	await ok(manager.get(stats));
	const acknowledged = [];
	let asked = 0;

	async function assertUnavailable(reply) {
		assert.match((await refused(reply, 503, "unavailable")).message, /database is not answering/);
	}
	async function bookUntilRefused() {
		for (;;) {
			const booking = bookingNumber(asked++, tables);
			const reply = await manager.post("/reservations", booking);
			if (reply.status !== 201) return assertUnavailable(reply).then(() => booking);
			acknowledged.push(booking.id);
		}
	}
	const writers = Promise.all(Array.from({ length: 6 }, bookUntilRefused));
	const [turnedAway] = await Promise.all([writers, cluster.pause()]);
	await assertUnavailable(manager.get("/health"));
	await assertUnavailable(manager.get(stats));

	await cluster.resume();
	for (const booking of turnedAway) acknowledged.push((await ok(manager.post("/reservations", booking))).id);
	await ok(manager.get(stats));
	await assertBookIsSound(await openDatabase(t, env), acknowledged);
});
