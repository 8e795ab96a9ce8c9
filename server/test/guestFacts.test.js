import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { ok } from "./support/client.js";
import { ADA, BEN, openRestaurant } from "./support/restaurant.js";
import { startApp, TODAY } from "./support/testApp.js";

const server = await startApp();

const CLEAN = { listStatus: "none", tagIds: [], allergies: [], birthday: null, visits: 0 };
const addNote = (by, { guestId }, text, kind = "allergy") =>
	ok(by.post(`/guests/${guestId}/notes`, { kind, text }));

test("each change to a card shows in the very next list of a day whose booking has not changed", async () => {
	const { manager, hostess, book, pass, edit, day } = await openRestaurant(server);
	const later = await book({ ...ADA, at: "2027-03-10 19:00" });
	const lunch = await book({ ...ADA, at: "12:00" });
	const tag = await ok(manager.post("/tags", { name: "Regular", color: "#F59E0B" }));
	const editCard = (fields) => ok(manager.patch(`/guests/${later.guestId}`, fields));
	const note = await addNote(hostess, later, "Peanuts", "other");
	const editNote = (fields) => ok(hostess.patch(`/notes/${note.id}`, fields));

	let walkIn;
	let expected = CLEAN;
	for (const [change, facts] of [
		[() => {}, {}],
		[() => editNote({ kind: "allergy" }), { allergies: ["Peanuts"] }],
		[() => editNote({ text: 'Nuts, "all"\nkinds' }), { allergies: ['Nuts, "all"\nkinds'] }],
		[() => editNote({ kind: "preference" }), { allergies: [] }],
		[() => editNote({ kind: "allergy", text: "Nuts" }), { allergies: ["Nuts"] }],
		[() => addNote(hostess, later, "Celery"), { allergies: ["Nuts", "Celery"] }],
		[() => ok(hostess.delete(`/notes/${note.id}`)), { allergies: ["Celery"] }],
		[() => editCard({ listStatus: "black" }), { listStatus: "black" }],
		[() => editCard({ birthday: "1990-03-14" }), { birthday: "1990-03-14" }],
		[() => editCard({ tagIds: [tag.id] }), { tagIds: [tag.id] }],
		[() => ok(manager.delete(`/tags/${tag.id}`)), { tagIds: [] }],
		[() => pass(lunch, "seated"), { visits: 1 }],
		[() => ok(hostess.post(`/reservations/${lunch.id}/unseat`)), { visits: 0 }],
		[() => pass(lunch, "seated", "finished"), { visits: 1 }],
		[() => ok(edit(lunch, { arrivedSize: 0 }, manager)), { visits: 0 }],
		[async () => (walkIn = await book({ ...ADA, source: "walkin", on: ["T2"] })), { visits: 1 }],
		[() => ok(edit(lunch, { arrivedSize: 2 }, manager)), { visits: 2 }],
		[() => ok(edit(walkIn, BEN)), { visits: 1 }],
	]) {
		await change();
		expected = { ...expected, ...facts };
		assert.deepEqual((await day("2027-03-10"))[0].guest, expected, String(change));
	}
	await ok(manager.delete(`/guests/${later.guestId}`));
	assert.equal((await day("2027-03-10"))[0].guest, null);
});

test("the facts come with every booking, waiting party and caller", async () => {
	const { hostess, tables, book, edit, list, reread, connectLine } = await openRestaurant(server);
	const booking = await book(ADA);
	const stranger = await book({ on: ["T2"] });
	assert.deepEqual([booking.guest, stranger.guest], [CLEAN, null]);
	await addNote(hostess, booking, "Peanuts");
	await addNote(hostess, booking, "By the window", "preference");

	const swapped = await ok(hostess.post(`/reservations/${stranger.id}/swap`, { withId: booking.id }));
	const party = await ok(hostess.post("/waitlist", { ...ADA, partySize: 2 }));
	for (const carrier of [
		party,
		swapped.swappedWith,
		await reread(booking),
		await ok(edit(booking, { note: "Late" })),
		(await list("/reservations?q=Ada"))[0],
		(await list(`/reservations/around?date=${TODAY}`)).find(({ id }) => id === booking.id),
		(await list("/waitlist"))[0],
	]) {
		assert.deepEqual(carrier.guest, { ...CLEAN, allergies: ["Peanuts"] });
	}
	assert.equal((await ok(hostess.post("/waitlist", { ...BEN, partySize: 2 }))).guest, null);

	const seating = { tableIds: [tables.T1], reservationId: randomUUID() };
	const { reservation } = await ok(hostess.post(`/waitlist/${party.id}/seat`, seating));
	assert.deepEqual(reservation.guest, { ...CLEAN, allergies: ["Peanuts"], visits: 1 });

	await ok((await connectLine())({ externalId: "1", fromNumber: ADA.phone }));
	assert.deepEqual((await list("/calls/incoming"))[0].guest.allergies, ["Peanuts"]);
});

test("a corrected note keeps its date, an empty one is refused, and a removed one is gone", async () => {
	const { hostess, book, list, travelTo } = await openRestaurant(server);
	const booking = await book(ADA);
	const note = await addNote(hostess, booking, "Peanuts");
	const path = `/notes/${note.id}`;
	await travelTo("15:00");
	assert.equal((await hostess.patch(path, { text: " " })).status, 422);
	await ok(hostess.patch(path, { text: "Walnuts" }));
	assert.deepEqual(await list(`/guests/${booking.guestId}/notes`), [{ ...note, text: "Walnuts" }]);
	await ok(hostess.delete(path));
	assert.equal((await hostess.patch(path, { text: "Late" })).status, 404);
	assert.deepEqual(await list(`/guests/${booking.guestId}/notes`), []);
});
