import assert from "node:assert/strict";
import { test } from "node:test";
import { spreadOut } from "@reservation-book/rules";
import { v7 as newId } from "uuid";
import { ok } from "./support/client.js";
import { assertHas, conflict, invalid, pluck } from "./support/expect.js";
import { openRestaurant } from "./support/restaurant.js";
import { startApp } from "./support/testApp.js";

const server = await startApp();

const covers = (a, b) =>
	a !== b &&
	a.hallId === b.hallId &&
	a.x < b.x + b.w &&
	b.x < a.x + a.w &&
	a.y < b.y + b.h &&
	b.y < a.y + a.h;

function assertApart(tables) {
	const active = tables.filter((table) => table.active);
	assert.deepEqual(
		pluck(
			active.filter((a) => active.some((b) => covers(a, b))),
			"label",
		),
		[],
	);
}

const placesOf = (tables) => tables.map(({ x, y, w, h }) => [x, y, w, h]);

async function openEditor(options) {
	const place = await openRestaurant(server, options);
	const trySaving = (...items) => place.manager.put("/tables", { items });
	return { ...place, trySaving, save: async (...items) => (await ok(trySaving(...items))).items };
}

test("a table cannot be moved onto another, but can touch it or change places with it", async () => {
	const { trySaving, save, tables } = await openEditor();
	const { message } = await invalid(trySaving({ id: tables.T1, x: 61 }), "items.0.x");
	assert.match(message, /T1 would cover T2/);
	await save({ id: tables.T1, x: 60 });
	assert.deepEqual(pluck(await save({ id: tables.T1, x: 150 }, { id: tables.T2, x: 60 }), "x"), [150, 60]);
});

test("a table that grows into another steps aside, and the other stays", async () => {
	const { save, tables } = await openEditor({ tables: { T1: { x: 120 }, T2: { x: 240 } } });
	assert.deepEqual(placesOf(await save({ id: tables.T1, w: 150 })), [
		[60, 30, 150, 90],
		[240, 30, 90, 90],
	]);
});

test("a table that changes hall, comes back or is added on another gets a free place", async () => {
	const { save, manager, tables, hallId } = await openEditor();
	const terrace = newId();
	await ok(manager.put("/halls", { items: [{ id: terrace, name: "Terrace" }] }));
	const added = (label, hallId) => ({ id: newId(), hallId, label, maxSeats: 2, x: 150, y: 30 });
	assertApart(await save(added("T3", terrace), added("T4", terrace)));
	assertApart(await save({ id: tables.T1, hallId: terrace }));
	assertHas((await save({ id: tables.T2, active: false }, added("T5", hallId))).at(-1), { x: 150, y: 30 });
	assertApart(await save({ id: tables.T2, active: true }));
});

test("tables sent with no position get free places, which a repeat leaves alone", async () => {
	const { save, hallId } = await openEditor();
	const items = Array.from({ length: 498 }, (_, at) => ({
		id: newId(),
		hallId,
		label: `N${at}`,
		maxSeats: 4,
		w: 60 + (at % 7) * 17,
	}));
	const saved = await save(...items);
	assertApart(saved);
	assert.deepEqual(await save(...items), saved);
});

test("a speck is refused, and so is a table with no room left", async () => {
	const { trySaving, tables, hallId } = await openEditor();
	await invalid(trySaving({ id: tables.T1, h: 5 }), "items.0.h");
	const vast = (label) => ({ id: newId(), hallId, label, maxSeats: 2, w: 10_000, h: 10_000 });
	await invalid(trySaving(vast("A"), vast("B")), "items");
});

test("stored overlaps and specks block no edit, and are stored as shown once the plan changes", async () => {
	const { save, list, tables, hallId } = await openEditor({ tables: { T1: {}, T2: {}, T3: {} } });
	await server.db.updateTable("tables").set({ x: 0, y: 0, h: 2 }).where("hallId", "=", hallId).execute();
	const stored = await list("/tables");
	const resent = await save(...stored.map((table) => ({ ...table, maxSeats: 6 })));
	assert.deepEqual(placesOf(resent), placesOf(stored));

	const shown = spreadOut(stored);
	assertApart(shown);
	assert.deepEqual(
		placesOf(await save({ id: tables.T3, y: 600 })),
		placesOf([shown[0], shown[1], { ...shown[2], y: 600 }]),
	);
});

test("a table cannot shrink under a seated head count", async () => {
	const { trySaving, save, tables, book, tryStatus } = await openEditor({ tables: { T1: { maxSeats: 6 } } });
	const booking = await book({ at: "12:00", status: "confirmed" });
	await ok(tryStatus(booking, "seated", { arrivedSize: 5 }));
	const { reservations } = await conflict(trySaving({ id: tables.T1, maxSeats: 4 }), "in_use");
	assert.deepEqual(pluck(reservations, "id"), [booking.id]);
	await save({ id: tables.T1, maxSeats: 5 });
});

test("hall names are unique, but can be exchanged, and a removed hall's is free", async () => {
	const { manager, hallId } = await openEditor();
	const trySaving = (...items) => manager.put("/halls", { items });
	const id = newId();
	const { fields } = await conflict(trySaving({ id, name: " main HALL " }), "duplicate");
	assert.deepEqual(fields, { name: "There is already a hall named Main hall." });
	await ok(trySaving({ id, name: "Terrace" }));
	await ok(trySaving({ id, name: "Main hall" }, { id: hallId, name: "Terrace" }));
	await manager.delete(`/halls/${id}`);
	await ok(trySaving({ id: hallId, name: "Main hall" }));

	await ok(trySaving({ id, name: "Garden" }));
	await server.db.updateTable("halls").set({ name: "Main hall" }).where("id", "=", id).execute();
	await ok(trySaving({ id, name: "Main hall", sortOrder: 9 }));
});
