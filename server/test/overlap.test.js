import assert from "node:assert/strict";
import { test } from "node:test";
import { v7 as newId } from "uuid";
import { isOverlapRefusal } from "../db/failures.js";
import { ok } from "./support/client.js";
import { conflict, countStatuses, pluck } from "./support/expect.js";
import { ADA, openRestaurant } from "./support/restaurant.js";
import { berlin, startApp } from "./support/testApp.js";

const server = await startApp();

test("a clash is refused, naming the booking in the way, and leaves no card behind", async () => {
	const { book, tryBooking, list } = await openRestaurant(server);
	const first = await book({ guestName: "First Party" });
	const { message, reservations } = await conflict(tryBooking({ ...ADA, at: "20:00" }), "overlap");
	assert.match(message, /First Party.*T1.*19:00–21:00/);
	assert.deepEqual(pluck(reservations, "id"), [first.id]);
	assert.deepEqual(await list("/guests"), []);
});

test("visits may touch but not share a minute", async () => {
	const { book, tryBooking, day } = await openRestaurant(server);
	await book();
	for (const times of [
		{ at: "17:01" },
		{ at: "20:59" },
		{ at: "19:30", until: "20:00" },
		{ at: "14:00", until: "22:00" },
	]) {
		await conflict(tryBooking(times), "overlap");
	}
	await book({ at: "17:00" });
	await book({ at: "21:00" });
	assert.equal((await day()).length, 3);
});

test("the longest visit holds its table to its last minute", async () => {
	const { book, tryBooking } = await openRestaurant(server);
	await book({ at: "13:00", until: "21:00" });
	await conflict(tryBooking({ at: "20:59" }), "overlap");
});

test("a party on joined tables holds each of them", async () => {
	const { book, tryBooking } = await openRestaurant(server);
	await book({ partySize: 6, on: ["T1", "T2"] });
	await conflict(tryBooking({ at: "20:00", on: ["T2"] }), "overlap");
});

test("a moved booking never clashes with itself, and frees what it left", async () => {
	const { book, edit, tables } = await openRestaurant(server);
	const booking = await book();
	await ok(edit(booking, { startAt: berlin("19:30") }));
	await ok(edit(booking, { tableIds: [tables.T2] }));
	const next = await book();
	await conflict(edit(next, { tableIds: [tables.T2] }), "overlap");
	await conflict(edit(await book({ at: "17:00" }), { endAt: berlin("19:01") }), "overlap");
});

test("a cancelled, no-show or finished booking frees its table", async () => {
	const { tryBooking, pass, travelTo } = await openRestaurant(server);
	await travelTo("19:20");
	for (const statuses of [["cancelled"], ["noshow"], ["seated", "finished"], []]) {
		const { status, body } = await tryBooking();
		assert.equal(status, 201);
		await pass(body, ...statuses);
	}
});

test("of 50 staggered requests at once for one table, one is saved", async () => {
	const { tryBooking, day } = await openRestaurant(server);
	const starts = ["19:00", "19:15", "19:30", "19:45"];
	const replies = await Promise.all(Array.from({ length: 50 }, (_, n) => tryBooking({ at: starts[n % 4] })));
	assert.deepEqual(countStatuses(replies), { 201: 1, 409: 49 });
	assert.equal((await day()).length, 1);
});

test("200 simultaneous requests for one table leave one booking and one card", async () => {
	const { tryBooking, day, list } = await openRestaurant(server);
	const replies = await Promise.all(
		Array.from({ length: 200 }, (_, n) => tryBooking({ phone: `+493023125${100 + n}` })),
	);
	assert.deepEqual(countStatuses(replies), { 201: 1, 409: 199 });
	assert.equal((await day()).length, 1);
	assert.equal((await list("/guests")).length, 1);
});

test("one create sent many times at once is saved once and never fails", async () => {
	const { tryBooking } = await openRestaurant(server);
	const request = { id: newId(), ...ADA };
	const replies = await Promise.all(Array.from({ length: 10 }, () => tryBooking(request)));
	assert.deepEqual(countStatuses(replies), { 200: 9, 201: 1 });
});

test("with the application bypassed, the database itself refuses an overlap", async () => {
	const { book, pass, tables, day } = await openRestaurant(server);
	const { db } = server;
	const cancelled = await pass(await book(), "cancelled");
	const [held, later, beside] = [await book(), await book({ at: "21:00" }), await book({ on: ["T2"] })];
	const before = await day();
	const { seq, ...row } = await db
		.selectFrom("reservations")
		.selectAll()
		.where("id", "=", held.id)
		.executeTakeFirst();
	const insert = (changes) =>
		db
			.insertInto("reservations")
			.values({ ...row, id: newId(), ...changes })
			.execute();
	const update = ({ id }, changes) =>
		db.updateTable("reservations").set(changes).where("id", "=", id).execute();

	await assert.rejects(insert({ startAt: row.startAt + 60_000 }), isOverlapRefusal);
	await assert.rejects(update(later, { startAt: row.endAt - 60_000 }), isOverlapRefusal);
	await assert.rejects(
		update(beside, { tableIds: JSON.stringify([tables.T2, tables.T1]) }),
		isOverlapRefusal,
	);
	await assert.rejects(update(cancelled, { status: "confirmed" }), isOverlapRefusal);
	await assert.rejects(
		db.updateTable("holds").set({ tableId: tables.T1 }).where("reservationId", "=", beside.id).execute(),
		isOverlapRefusal,
	);
	assert.deepEqual(await day(), before);

	await insert({ status: "finished" });
	assert.equal((await day()).length, before.length + 1);
});
