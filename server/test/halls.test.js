import assert from "node:assert/strict";
import { test } from "node:test";
import { v7 as newId } from "uuid";
import { ok } from "./support/client.js";
import { assertHas, conflict, invalid, pluck } from "./support/expect.js";
import { openRestaurant } from "./support/restaurant.js";
import { startApp } from "./support/testApp.js";

const server = await startApp();

test("saving halls adds or updates those listed, and omitting one removes nothing", async () => {
	const { manager, hallId, list } = await openRestaurant(server);
	await ok(manager.put("/halls", { items: [{ id: newId(), name: "Terrace" }] }));
	await ok(manager.put("/halls", { items: [{ id: hallId, name: "Dining room" }] }));
	assert.deepEqual(pluck(await list("/halls"), "name"), ["Dining room", "Terrace"]);
});

test("a table keeps every property that it is given", async () => {
	const { manager, hallId, list, hostess } = await openRestaurant(server);
	const place = { x: 12.5, y: 140, w: 150, h: 90.25, shape: "rect" };
	const table = { id: newId(), hallId, label: "T10", minSeats: 4, maxSeats: 8, combinable: false, ...place };
	await ok(manager.put("/tables", { items: [table] }));
	const tables = await list("/tables", hostess);
	assert.deepEqual(pluck(tables, "label"), ["T1", "T2", "T10"]);
	assertHas(tables[2], { ...table, active: true });
});

test("a layout is saved whole or not at all", async () => {
	const { manager, tables, list } = await openRestaurant(server);
	const before = await list("/tables");
	const saveWith = (change) =>
		manager.put("/tables", {
			items: [
				{ id: tables.T1, x: 500 },
				{ id: tables.T2, ...change },
			],
		});
	await invalid(saveWith({ minSeats: 5 }), "items.1.minSeats");
	await invalid(saveWith({ hallId: newId() }), "items.1.hallId");
	await invalid(saveWith({ id: newId() }));
	await conflict(saveWith({ label: " t1 " }), "duplicate");
	assert.deepEqual(await list("/tables"), before);
});

test("labels can be swapped, and a removed table keeps its label without reserving it", async () => {
	const { manager, tables, hallId, list, tryBooking } = await openRestaurant(server);
	const save = (...items) => ok(manager.put("/tables", { items }));
	await save({ id: tables.T1, label: "T2" }, { id: tables.T2, label: "T1" });
	await save({ id: tables.T1, active: false }, { id: newId(), hallId, label: "T2", maxSeats: 2 });
	assertHas(
		(await list("/tables")).find(({ id }) => id === tables.T1),
		{ label: "T2", active: false },
	);
	await invalid(tryBooking(), "tableIds");
	await conflict(manager.put("/tables", { items: [{ id: tables.T1, active: true }] }), "duplicate");
});

test("a table that a coming booking needs cannot be removed, shrunk or unjoined", async () => {
	const { manager, tables, hallId, book } = await openRestaurant(server);
	const booking = await book({
		guestName: "Big Party",
		partySize: 7,
		on: ["T1", "T2"],
		at: "2027-03-05 19:00",
	});
	const change = (fields) => manager.put("/tables", { items: [{ id: tables.T2, ...fields }] });
	for (const attempt of [
		() => change({ active: false }),
		() => change({ maxSeats: 2 }),
		() => change({ combinable: false }),
		() => manager.delete(`/halls/${hallId}`),
	]) {
		const { message, reservations } = await conflict(attempt(), "in_use");
		assert.match(message, /Big Party/);
		assert.deepEqual(pluck(reservations, "id"), [booking.id]);
	}
	await ok(change({ maxSeats: 3 }));
});

test("a table cannot be removed from under an overstaying party", async () => {
	const { manager, hallId, book, travelTo } = await openRestaurant(server);
	await book({ source: "walkin" });
	await travelTo("16:00");
	await conflict(manager.delete(`/halls/${hallId}`), "in_use");
});

test("removing a hall deactivates its tables and keeps its past bookings", async () => {
	const { manager, hallId, tables, book, pass, list, day } = await openRestaurant(server);
	await book({ at: "2027-03-01 19:00" });
	await pass(await book(), "cancelled");
	assert.equal((await manager.delete(`/halls/${hallId}`)).status, 204);
	assert.deepEqual(await list("/halls"), []);
	assert.deepEqual(pluck(await list("/tables"), "active"), [false, false]);
	assert.deepEqual(pluck(await day("2027-03-01"), "tableIds"), [[tables.T1]]);
	await invalid(manager.put("/tables", { items: [{ id: tables.T1, active: true }] }), "items.0.hallId");
});
