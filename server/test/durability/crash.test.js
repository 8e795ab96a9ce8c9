import assert from "node:assert/strict";
import { test } from "node:test";
import { sql } from "kysely";
import { connect } from "../../db/connect.js";
import { openVenue } from "../support/client.js";
import {
	assertBookIsSound,
	at,
	bookingNumber,
	fileOf,
	onSqlite,
	openDatabase,
	startProcess,
} from "./support.js";

const ROUNDS = 30;
const WRITERS = 6;

test(`${ROUNDS} rounds of kill -9 during writes lose no acknowledged booking and leave none half written`, async (t) => {
	const env = onSqlite(t);
	let server = await startProcess(t, env);
	const { manager, tables } = await openVenue(server);
	const acknowledged = [];
	let asked = 0;

	for (let round = 0; round < ROUNDS; round++) {
		const { child } = server;
		const client = at(server, manager);
		const killAfter = acknowledged.length + 5 + round;
		async function bookUntilKilled() {
			for (;;) {
				const reply = await client.post("/reservations", bookingNumber(asked++, tables)).catch(() => null);
				if (!reply) return;
				assert.equal(reply.status, 201);
				// The delay varies, so that the kill lands in different parts of a write.
				if (acknowledged.push(reply.body.id) === killAfter)
					setTimeout(() => child.kill("SIGKILL"), round % 10);
			}
		}
		await Promise.all(Array.from({ length: WRITERS }, bookUntilKilled));
		await server.stop("SIGKILL");
		assert.ok(acknowledged.length >= killAfter, `The server died by itself: ${server.errors()}`);
		server = await startProcess(t, env);
	}
	await assertBookIsSound(await openDatabase(t, env), acknowledged);
});

test("a reopened database still syncs every commit", async (t) => {
	const file = fileOf(onSqlite(t));
	for (const opening of ["new", "reopened"]) {
		const db = await connect({ file });
		await sql`create table if not exists anything (id text)`.execute(db);
		const { rows } =
			await sql`select * from pragma_journal_mode, pragma_synchronous, pragma_foreign_keys`.execute(db);
		await db.destroy();
		const FULL = 2;
		assert.deepEqual(rows, [{ journal_mode: "wal", synchronous: FULL, foreign_keys: 1 }], opening);
	}
});
