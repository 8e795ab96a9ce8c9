import assert from "node:assert/strict";
import { test } from "node:test";
import { ok } from "./support/client.js";
import { conflict, forbidden, invalid } from "./support/expect.js";
import { openRestaurant } from "./support/restaurant.js";
import { startApp } from "./support/testApp.js";

const server = await startApp();

async function open() {
	const place = await openRestaurant(server, { tables: { T1: {}, T2: {}, Small: { maxSeats: 2 } } });
	const swap = (one, other, more) =>
		place.hostess.post(`/reservations/${one.id}/swap`, { withId: other.id, ...more });
	return { ...place, swap };
}

test("two seated parties exchange tables, hold the new ones, and a repeat does not swap them back", async () => {
	const { book, swap, pass, tryBooking, tables } = await open();
	const [one, other] = [
		await book({ source: "walkin" }),
		await book({ source: "walkin", on: ["T2", "Small"] }),
	];
	const { tableIds, swappedWith } = await ok(swap(one, other, { version: one.version }));
	assert.deepEqual([tableIds, swappedWith.tableIds], [[tables.T2, tables.Small], [tables.T1]]);
	await conflict(swap(one, other, { version: one.version }), "stale");
	await conflict(swap(one, other, { withVersion: other.version }), "stale");
	await pass(other, "finished");
	await conflict(tryBooking({ at: "13:00", on: ["T2"] }), "overlap");
	await book({ at: "13:00" });
});

test("a swap that breaks a rule for either party changes nothing", async () => {
	const { book, swap, pass, day, tryBooking, travelTo } = await open();
	const overstaying = await book({ source: "walkin", until: "13:00" });
	const [four, two] = [await book({ partySize: 4 }), await book({ on: ["Small"] })];
	const later = await book({ at: "20:00", on: ["T2"] });
	await book({ at: "18:00", on: ["T2"] });
	await travelTo("14:00");
	const seated = await book({ source: "walkin", on: ["Small"] });
	const cancelled = await pass(await book({ at: "15:00", on: ["T2"] }), "cancelled");
	const before = await day();

	for (const order of [(a, b) => swap(a, b), (a, b) => swap(b, a)]) {
		await invalid(order(four, two), "partySize");
		await conflict(order(two, later), "overlap");
		await conflict(order(two, cancelled), "bad_transition");
		await invalid(order(four, overstaying), "withId");
	}
	await invalid(swap(two, two), "withId");
	assert.deepEqual(await day(), before);
	await conflict(tryBooking({ on: ["Small"] }), "overlap");
	await conflict(swap(seated, await book({ at: "16:00" })), "occupied");
});

test("a hostess cannot swap the bookings of a day that is over", async () => {
	const { book, swap } = await open();
	const at = "2027-03-01 19:00";
	await forbidden(swap(await book({ at }), await book({ at, on: ["T2"] })));
});
