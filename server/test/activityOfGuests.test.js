import assert from "node:assert/strict";
import { test } from "node:test";
import { ok } from "./support/client.js";
import { dumpDatabase, tablesHolding } from "./support/dump.js";
import { pluck } from "./support/expect.js";
import { ADA, BEN, openRestaurant } from "./support/restaurant.js";
import { berlin, startApp } from "./support/testApp.js";

const server = await startApp();

async function openLog() {
	const place = await openRestaurant(server);
	const rowsOf = async (id) => (await place.list("/activity")).filter((row) => row.entityId === id).reverse();
	async function assertForgotten(guestId, traces) {
		const before = await dumpDatabase(server.db);
		for (const trace of traces) assert.ok(tablesHolding(before, trace).includes("activity"), trace);
		await ok(place.manager.delete(`/guests/${guestId}`));
		const after = await dumpDatabase(server.db);
		for (const trace of traces) assert.deepEqual(tablesHolding(after, trace), [], trace);
	}
	return { ...place, rowsOf, assertForgotten };
}

test("rows keep the name of their time, and say when their booking is", async () => {
	const { book, edit, manager, rowsOf } = await openLog();
	const booking = await book({ ...ADA, wishes: "Nut allergy" });
	await ok(edit(booking, { wishes: "Window" }));
	await ok(edit(booking, { guestName: "Second", startAt: berlin("2027-03-10 18:00") }));
	await ok(edit(booking, { guestName: "Third" }));
	await ok(manager.patch(`/guests/${booking.guestId}`, { name: "Ada Married" }));
	const rows = await rowsOf(booking.id);
	assert.deepEqual(pluck(rows, "subject"), [ADA.guestName, ADA.guestName, "Second", "Third"]);
	assert.deepEqual(rows[1].changes, { wishes: { from: "Nut allergy", to: "Window" } });
	assert.deepEqual(rows[0].booking, {
		id: booking.id,
		serviceDate: "2027-03-10",
		startAt: berlin("2027-03-10 18:00"),
	});
	const cardRows = await rowsOf(booking.guestId);
	assert.deepEqual(pluck(cardRows, "subject"), [ADA.guestName, "Ada Married"]);
	assert.deepEqual(pluck(cardRows, "booking"), [null, null]);
});

test("a card's corrected and removed notes are kept until the guest is deleted", async () => {
	const { book, manager, rowsOf, assertForgotten } = await openLog();
	const { guestId } = await book(ADA);
	const note = await ok(manager.post(`/guests/${guestId}/notes`, { kind: "allergy", text: "Lupin" }));
	await ok(manager.patch(`/notes/${note.id}`, { text: "Celery" }));
	await ok(manager.delete(`/notes/${note.id}`));
	await ok(manager.patch(`/guests/${guestId}`, { listStatus: "black", listReason: "Brawl" }));
	assert.deepEqual(pluck((await rowsOf(guestId)).slice(2, 4), "changes"), [
		{ note: { from: "Lupin", to: "Celery" } },
		{ noteKind: { from: "allergy", to: null }, note: { from: "Celery", to: null } },
	]);
	await assertForgotten(guestId, ["lupin", "celery", "brawl"]);
	assert.deepEqual((await rowsOf(guestId))[4].changes, { listStatus: {}, listReason: {} });
});

test("a booking that moved to another card forgets its first guest, and keeps the second's history", async () => {
	const { book, edit, rowsOf, assertForgotten } = await openLog();
	const guest = { guestName: "Yolanda Yxkull", phone: "+494066969201" };
	const booking = await book({ ...guest, note: "Sesame" });
	await book({ ...guest, on: ["T2"] });
	await book({ ...BEN, at: "12:00" });
	await ok(edit(booking, { note: "Mustard" }));
	await ok(edit(booking, { phone: BEN.phone }));
	await ok(edit(booking, { guestName: BEN.guestName, note: "Cake" }));
	await ok(edit(booking, { note: "Flowers" }));
	await assertForgotten(booking.guestId, ["yxkull", "66969201", "sesame", "mustard"]);
	const rows = await rowsOf(booking.id);
	assert.deepEqual(pluck(rows, "subject"), [null, null, null, BEN.guestName, BEN.guestName]);
	assert.deepEqual(pluck(rows, "changes").slice(1), [
		{ note: {} },
		{ phone: { to: BEN.phone } },
		{ guestName: { to: BEN.guestName }, note: { to: "Cake" } },
		{ note: { from: "Cake", to: "Flowers" } },
	]);
});

test("a merged card's rows keep its name, and go with the kept card, as do those of waiting parties", async () => {
	const { book, edit, manager, hostess, rowsOf, assertForgotten } = await openLog();
	const guest = { guestName: "Zoe Zwirbel", phone: "+494066969202" };
	const { guestId: otherId } = await book(guest);
	await ok(edit(await book({ ...guest, at: "12:00" }), BEN));
	await ok(hostess.post("/waitlist", { ...guest, partySize: 2 }));
	const { guestId } = await book({ ...ADA, on: ["T2"] });
	await ok(manager.post(`/guests/${guestId}/merge`, { otherId }));
	assert.deepEqual(pluck(await rowsOf(guestId), "subject").slice(0, 2), [guest.guestName, ADA.guestName]);
	await ok(manager.patch(`/guests/${guestId}`, { phones: [ADA.phone] }));
	await assertForgotten(guestId, ["zwirbel", "66969202"]);
});

test("a phone taken off a booking is kept, until a card with that phone is deleted", async () => {
	const { book, edit, rowsOf, assertForgotten } = await openLog();
	const phone = "+494066969203";
	const booking = await book({ ...ADA, phone });
	await ok(edit(booking, { phone: null }));
	assert.deepEqual((await rowsOf(booking.id))[1].changes, { phone: { from: phone, to: null } });
	await assertForgotten((await book({ phone, on: ["T2"] })).guestId, ["66969203"]);
});

test("a card that is dropped leaves no name or phone, since nobody could delete them later", async () => {
	const { book, edit, manager } = await openLog();
	const guest = { guestName: "Quentin Quixote", phone: "+494066969204" };
	const bookings = [await book(guest), await book({ ...guest, on: ["T2"] })];
	await ok(manager.patch(`/guests/${bookings[0].guestId}`, { name: "Quentin de Quixote" }));
	for (const booking of bookings) await ok(edit(booking, BEN));
	const dump = await dumpDatabase(server.db);
	for (const trace of ["quixote", "66969204"]) assert.deepEqual(tablesHolding(dump, trace), [], trace);
});
