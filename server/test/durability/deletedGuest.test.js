import assert from "node:assert/strict";
import fs from "node:fs";
import { test } from "node:test";
import Database from "better-sqlite3";
import { ok, openVenue } from "../support/client.js";
import { bookingNumber, fileOf, onSqlite, startProcess, until } from "./support.js";

const GUESTS = 400;

async function bookOfGuests(t, count) {
	const env = onSqlite(t);
	const { manager, tables } = await openVenue(await startProcess(t, env));
	const bookings = [];
	for (let number = 0; number < count; number++) {
		// Out of order, so that index pages split and rows move between them.
		const guestName = `Zebulon ${(number * 7919) % 1000}q Quixote`;
		bookings.push(await ok(manager.post("/reservations", { ...bookingNumber(number, tables), guestName })));
	}
	function tracesOf({ guestName, phone }) {
		const bytes = ["", "-wal"].map((ending) => fs.readFileSync(fileOf(env) + ending, "latin1")).join();
		return [guestName, guestName.toLowerCase(), phone.slice(3)].filter((trace) => bytes.includes(trace));
	}
	return { env, manager, bookings, tracesOf };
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
