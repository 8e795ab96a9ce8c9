import assert from "node:assert/strict";
import { test } from "node:test";
import { v7 as newId } from "uuid";
import { ok } from "./support/client.js";
import { assertHas, pluck } from "./support/expect.js";
import { ADA, BEN, openRestaurant } from "./support/restaurant.js";
import { startApp } from "./support/testApp.js";

const server = await startApp();

const [TYPO, OTHER] = ["+493023125091", "+493023125092"];

const addNote = ({ hostess }, { guestId }, text) =>
	ok(hostess.post(`/guests/${guestId}/notes`, { kind: "other", text }));
const notesOf = async ({ list }, { guestId }) => pluck(await list(`/guests/${guestId}/notes`), "text");
const phonesOnCards = async ({ list }) => pluck(await list("/guests"), "phones").sort();

test("a new guest's mistyped phone is corrected on their one card, however often", async () => {
	const place = await openRestaurant(server);
	const booking = await place.book({ guestName: "Ada Beispeil", phone: TYPO });
	await addNote(place, booking, "No nuts");
	await ok(place.edit(booking, { phone: OTHER }));
	assertHas(await ok(place.edit(booking, ADA)), { ...ADA, guestId: booking.guestId });
	assertHas(await place.cardOf(booking), { name: ADA.guestName });
	assert.deepEqual(await phonesOnCards(place), [[ADA.phone]]);
	assert.deepEqual(await notesOf(place, booking), ["No nuts"]);
});

test("when the right number is a known guest's, the stray card's notes and tags go there", async () => {
	const place = await openRestaurant(server);
	const known = await place.book({ ...ADA, at: "13:00" });
	const booking = await place.book({ guestName: "Ada B", phone: TYPO });
	const tag = await ok(place.manager.post("/tags", { name: "Regular", color: "#F59E0B" }));
	await ok(place.hostess.patch(`/guests/${booking.guestId}`, { tagIds: [tag.id] }));
	await addNote(place, booking, "No nuts");
	assertHas(await ok(place.edit(booking, { phone: ADA.phone })), { guestId: known.guestId });
	assert.deepEqual(await phonesOnCards(place), [[ADA.phone]]);
	assertHas(await place.cardOf(known), { name: ADA.guestName, tagIds: [tag.id] });
	assert.deepEqual(await notesOf(place, known), ["No nuts"]);
});

test("a number mistyped on two bookings leaves no card once both are corrected", async () => {
	const place = await openRestaurant(server);
	const bookings = [];
	for (const at of ["13:00", "19:00"]) bookings.push(await place.book({ ...ADA, phone: TYPO, at }));
	for (const booking of bookings) assertHas(await ok(place.edit(booking, { phone: ADA.phone })), ADA);
	assert.deepEqual(await phonesOnCards(place), [[ADA.phone]]);
});

test("removing a mistyped phone removes its card, unless something was written on it", async () => {
	const place = await openRestaurant(server);
	const bare = await place.book({ ...BEN, at: "13:00" });
	assertHas(await ok(place.edit(bare, { phone: null })), { guestId: null, guestName: BEN.guestName });
	const noted = await place.book({ ...ADA, phone: TYPO });
	await addNote(place, noted, "No nuts");
	await ok(place.edit(noted, { phone: null }));
	assert.deepEqual(await phonesOnCards(place), [[]]);
	assert.deepEqual(await notesOf(place, await ok(place.edit(noted, { phone: ADA.phone }))), ["No nuts"]);
	assert.deepEqual(await phonesOnCards(place), [[ADA.phone]]);
});

test("a blacklisted card and one added by hand keep their numbers", async () => {
	const place = await openRestaurant(server);
	const banned = await place.book({ ...BEN, at: "13:00" });
	await ok(place.manager.patch(`/guests/${banned.guestId}`, { listStatus: "black" }));
	await ok(place.edit(banned, { phone: TYPO }));
	assertHas(await place.cardOf(banned), { phones: [BEN.phone], listStatus: "black" });

	await ok(place.hostess.post("/guests", { name: ADA.guestName, phones: [ADA.phone] }));
	const booking = await place.book({ phone: ADA.phone, guestName: null });
	assertHas(await ok(place.edit(booking, { phone: OTHER })), { guestName: null });
	assertHas(await place.cardOf(booking), { name: ADA.guestName, phones: [ADA.phone] });
});

for (const [how, guestName] of Object.entries({ "left out": null, "filled in by a form": ADA.guestName })) {
	test(`a card's name that was ${how} never goes to another card`, async () => {
		const { book, edit, cardOf } = await openRestaurant(server);
		await book({ ...ADA, at: "13:00" });
		await book({ ...BEN, at: "13:00", on: ["T2"] });
		const booking = await book({ phone: ADA.phone, guestName });
		assertHas(await ok(edit(booking, { phone: BEN.phone })), { ...BEN, nameFromCard: true });
		await ok(edit(booking, { phone: null }));
		const moved = await ok(edit(booking, { phone: OTHER }));
		assert.deepEqual([moved.guestName, (await cardOf(moved)).name], [null, null]);
	});
}

test("a name that was typed goes with the booking", async () => {
	const { book, edit, cardOf } = await openRestaurant(server);
	await book({ ...ADA, at: "13:00" });
	const stranger = await book({ phone: ADA.phone, guestName: "Cem Fremd", at: "16:00" });
	assertHas(await cardOf(await ok(edit(stranger, { phone: TYPO }))), { name: "Cem Fremd" });
	const retyped = await ok(edit(await book(ADA), { ...ADA, phone: OTHER }));
	assertHas(await cardOf(retyped), { name: ADA.guestName, phone: OTHER });
});

test("upcoming bookings and waiting parties follow their card, and the past does not", async () => {
	const { book, pass, reread, hostess, list } = await openRestaurant(server);
	const past = await pass(await book({ ...ADA, at: "12:00" }), "seated", "finished");
	const upcoming = await book(ADA);
	const forAnother = await book({ ...ADA, guestName: "Her Driver", on: ["T2"] });
	await ok(hostess.post("/waitlist", { id: newId(), ...ADA, partySize: 2 }));
	await ok(hostess.patch(`/guests/${past.guestId}`, { name: "Ada Neu", phones: [OTHER] }));

	const corrected = { guestName: "Ada Neu", phone: OTHER };
	assertHas(await reread(upcoming), { ...corrected, version: upcoming.version + 1 });
	assertHas((await list("/waitlist"))[0], corrected);
	assertHas(await reread(forAnother), { guestName: "Her Driver", phone: OTHER });
	assertHas(await reread(past), ADA);
});
