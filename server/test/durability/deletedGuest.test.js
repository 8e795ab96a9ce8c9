import assert from "node:assert/strict";
import fs from "node:fs";
import { test } from "node:test";
import Database from "better-sqlite3";
import { sql } from "kysely";
import { purgeDeleted } from "../../db/purge.js";
import { clientOf, ok, openVenue } from "../support/client.js";
import { bookingNumber, fileOf, onSqlite, openDatabase, startProcess, until } from "./support.js";

const GUESTS = 60;

async function bookOfGuests(t, count) {
	const env = onSqlite(t);
	const server = await startProcess(t, env);
	const { manager, tables } = await openVenue(server);
	const bookings = [];
	for (let number = 0; number < count; number++) {
		// Out of order, so that index pages split and rows move between them.
		const guestName = `Zebulon ${(number * 7919) % 1000}q Quixote`;
		bookings.push(await ok(manager.post("/reservations", { ...bookingNumber(number, tables), guestName })));
	}
	function tracesOf({ guestName, phone }) {
		const bytes = ["", "-wal"].map((ending) => fs.readFileSync(fileOf(env) + ending, "latin1")).join();
		return [guestName, guestName.toLowerCase().replaceAll(" ", ""), phone.slice(3)].filter((trace) =>
			bytes.includes(trace),
		);
	}
	return { env, server, manager, tables, bookings, tracesOf };
}

test("a deleted guest is in neither the database file nor its -wal by the time of the reply", async (t) => {
	const { manager, bookings, tracesOf } = await bookOfGuests(t, GUESTS);
	assert.equal(tracesOf(bookings[0]).length, 3);
	const left = [];
	for (const booking of bookings) {
		await ok(manager.delete(`/guests/${booking.guestId}`));
		left.push(...tracesOf(booking));
	}
	assert.deepEqual(left, []);
});

test("what only the log still held leaves the files too", async (t) => {
	const { env, manager, bookings, tracesOf } = await bookOfGuests(t, GUESTS);
	const wishOf = ({ id }) => `"nuts" ${id.slice(-8)} and celery`;
	for (const booking of bookings) {
		for (const changes of [{ wishes: wishOf(booking) }, { wishes: null }, { guestName: "Renamed" }])
			await ok(manager.patch(`/reservations/${booking.id}`, changes));
	}
	const holdsWish = ({ id }) =>
		["", "-wal"].some((ending) => fs.readFileSync(fileOf(env) + ending).includes(`${id.slice(-8)} and`));
	for (const booking of bookings) {
		assert.ok(holdsWish(booking));
		await ok(manager.delete(`/guests/${booking.guestId}`));
		assert.deepEqual([holdsWish(booking), tracesOf(booking)], [false, []]);
	}
});

test("a long read holds up no booking, and the guest leaves the files when it ends", async (t) => {
	const { env, manager, bookings, tracesOf } = await bookOfGuests(t, 2);
	const reader = new Database(fileOf(env), { readonly: true }).exec("begin; select * from guests");
	const deletion = ok(manager.delete(`/guests/${bookings[0].guestId}`));
	await until(async () => (await manager.get(`/guests/${bookings[0].guestId}`)).status === 404);
	await ok(manager.patch(`/reservations/${bookings[1].id}`, { partySize: 5 }));
	await deletion;
	reader.close();
	await until(() => tracesOf(bookings[0]).length === 0);
});

/** Deletes rows that have moved between pages. The function that it gives lists those still in the file. */
async function leaveStaleCopies(db, env) {
	const statements = [
		"create table people (id integer primary key, name text)",
		"create index people_by_name on people (name)",
		`with recursive n (i) as (select 1 union all select i + 1 from n where i < 20000)
			insert into people select i, 'zeb' || (i * 7919 % 100003) || 'q' || printf('%.*c', i % 40, '.') from n`,
	];
	for (const statement of statements) await sql.raw(statement).execute(db);
	const { rows } = await sql`delete from people where id % 4 = 0 returning name`.execute(db);
	const deleted = new Set(rows.map(({ name }) => /zeb\d+q/.exec(name)[0]));
	return () =>
		fs
			.readFileSync(fileOf(env), "latin1")
			.match(/zeb\d+q/g)
			.filter((name) => deleted.has(name));
}

test("stale copies, which SQLite leaves when it moves rows between pages, go too", async (t) => {
	const env = onSqlite(t);
	const db = await openDatabase(t, env);
	const inFile = await leaveStaleCopies(db, env);

	await purgeDeleted(db, []);
	assert.notDeepEqual(inFile(), [], "SQLite no longer leaves stale copies");
	const everyone = sql`select * from people order by name`;
	const before = (await everyone.execute(db)).rows;
	await purgeDeleted(db, inFile());
	await until(() => inFile().length === 0);
	assert.deepEqual((await everyone.execute(db)).rows, before);

	// Pages that were in the cache are written again.
	await sql`delete from people where id % 4 = 1`.execute(db);
	await purgeDeleted(db, []);
	assert.deepEqual(inFile(), []);
	assert.deepEqual((await sql`pragma integrity_check`.execute(db)).rows, [{ integrity_check: "ok" }]);
});

test("a server killed in the middle of a deletion clears the file at its next start", async (t) => {
	const { env, server, manager, bookings, tracesOf } = await bookOfGuests(t, 2);
	const db = await openDatabase(t, env);
	const inFile = await leaveStaleCopies(db, env);
	const reader = new Database(fileOf(env), { readonly: true }).exec("begin; select * from guests");
	const deletion = assert.rejects(manager.delete(`/guests/${bookings[0].guestId}`));
	await until(async () => (await manager.get(`/guests/${bookings[0].guestId}`)).status === 404);
	await server.stop("SIGKILL");
	await deletion;
	reader.close();
	await db.destroy();
	assert.notDeepEqual(inFile(), []);

	const restarted = await startProcess(t, env);
	await until(() => inFile().length === 0);
	assert.deepEqual(tracesOf(bookings[0]), []);
	await ok(clientOf(restarted.send, manager.token).delete(`/guests/${bookings[1].guestId}`));
	await restarted.stop();
	const file = new Database(fileOf(env), { readonly: true });
	t.after(() => file.close());
	const settings = ["integrity_check", "user_version"].map((name) => file.pragma(name, { simple: true }));
	assert.deepEqual(settings, ["ok", 2]);
});

test("deletions beside a second server's bookings damage nothing", async (t) => {
	const { env, manager, tables, bookings } = await bookOfGuests(t, GUESTS);
	const other = clientOf((await startProcess(t, env)).send, manager.token);
	let [count, isDeleting] = [GUESTS, true];
	async function keepBooking() {
		for (; isDeleting; count++) await ok(other.post("/reservations", bookingNumber(count, tables)));
	}
	async function deleteAll() {
		for (const { guestId } of bookings.slice(0, 10)) await ok(manager.delete(`/guests/${guestId}`));
		await purgeDeleted(db, [""]);
	}
	const db = await openDatabase(t, env);
	await Promise.all([keepBooking(), deleteAll().finally(() => (isDeleting = false))]);
	assert.deepEqual((await sql`select count(*) from reservations`.execute(db)).rows, [{ "count(*)": count }]);
	assert.deepEqual((await sql`pragma integrity_check`.execute(db)).rows, [{ integrity_check: "ok" }]);
});
