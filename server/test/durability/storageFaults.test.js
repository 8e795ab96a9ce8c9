import assert from "node:assert/strict";
import fs from "node:fs";
import { test } from "node:test";
import { sql } from "kysely";
import { ok, openVenue } from "../support/client.js";
import { refused } from "../support/expect.js";
import { assertBookIsSound, bookingNumber, fileOf, onSqlite, startInProcess } from "./support.js";

test("a full disk refuses bookings clearly, leaves the book readable, and passes when there is room", async (t) => {
	const server = await startInProcess(t, onSqlite(t));
	const { manager, tables } = await openVenue(server);
	// At this cap SQLite fails with the error of a full disk. It never sets it below the file's size.
	const capPages = (pages) => sql.raw(`pragma max_page_count = ${pages}`).execute(server.db);
	await capPages(1);

	const acknowledged = [];
	const turnedAway = [];
	for (let first = 0; first < 200; first += 5) {
		const together = [0, 1, 2, 3, 4].map(async (place) => {
			const booking = bookingNumber(first + place, tables);
			const reply = await manager.post("/reservations", booking);
			if (reply.status === 201) return acknowledged.push(booking.id);
			assert.match((await refused(reply, 503, "unavailable")).message, /disk is full, so nothing was saved/);
			turnedAway.push(booking);
		});
		await Promise.all(together);
	}
	assert.ok(turnedAway.length > 0);
	assert.equal((await assertBookIsSound(server.db, acknowledged)).length, acknowledged.length);
	await ok(manager.get("/reservations?from=2040-01-01&to=2040-01-01"));
	assert.match((await refused(manager.get("/health"), 503, "unavailable")).message, /disk is full/);

	await capPages(1_000_000);
	await ok(manager.get("/health"));
	for (const booking of turnedAway) acknowledged.push((await ok(manager.post("/reservations", booking))).id);
	await assertBookIsSound(server.db, acknowledged);
});

test("while the database file is gone no booking is acknowledged, and work goes on when it is back", async (t) => {
	const env = onSqlite(t);
	const server = await startInProcess(t, env);
	const { manager, tables } = await openVenue(server);
	const booking = bookingNumber(0, tables);

	fs.renameSync(fileOf(env), `${fileOf(env)}.moved`);
	const { message } = await refused(manager.post("/reservations", booking), 503, "unavailable");
	assert.match(message, /database file has gone/);
	await refused(manager.get("/health"), 503, "unavailable");

	fs.renameSync(`${fileOf(env)}.moved`, fileOf(env));
	await ok(manager.get("/health"));
	assert.equal((await manager.post("/reservations", booking)).status, 201);
	await assertBookIsSound(server.db, [booking.id]);
});
