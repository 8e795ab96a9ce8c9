import assert from "node:assert/strict";
import { test } from "node:test";
import { v7 as newId } from "uuid";
import { ok } from "./support/client.js";
import { assertHas, conflict, forbidden, invalid, pluck } from "./support/expect.js";
import { ADA, BEN, openRestaurant } from "./support/restaurant.js";
import { startApp, TODAY } from "./support/testApp.js";

const server = await startApp();
const DESK = "+494066969001";

/** Two guests booked under a hotel desk's number, before the hotel has it. */
async function bookedUnderDesk() {
	const place = await openRestaurant(server);
	const hotel = await place.addPartner("Hotel Astoria");
	const ada = await place.book({ ...ADA, phone: DESK, wishes: "Window" });
	const ben = await place.book({ ...BEN, phone: DESK, on: ["T2"] });
	const save = (fields) => place.manager.patch(`/partners/${hotel.id}`, fields);
	const takeOver = (credit) => ok(save({ phones: [DESK], takeOver: [{ phone: "040 66969001", credit }] }));
	const storeClash = () =>
		server.db
			.insertInto("partnerPhones")
			.values({ venueId: place.venue.id, phone: DESK, partnerId: hotel.id, position: 0 })
			.execute();
	return { ...place, hotel, ada, ben, save, takeOver, storeClash };
}

test("a card's number is refused to a partner until the manager has answered, and nothing is saved", async () => {
	const { manager, save, ada, list, reread } = await bookedUnderDesk();
	const { clashes } = await conflict(save({ name: "Renamed", phones: ["040 66969001"] }), "duplicate");
	assert.deepEqual(clashes, [
		{
			phone: DESK,
			guestId: ada.guestId,
			guestName: ADA.guestName,
			bookings: 2,
			uncredited: 2,
			cardStays: false,
		},
	]);
	await conflict(manager.post("/partners", { name: "New", phones: [DESK] }), "duplicate");
	await conflict(save({ phones: [DESK], takeOver: [{ phone: BEN.phone, credit: true }] }), "duplicate");
	const partners = await list("/partners");
	assert.deepEqual(pluck(partners, "name"), ["Hotel Astoria"]);
	assert.deepEqual(partners[0].phones, []);
	assert.equal((await reread(ada)).guestId, ada.guestId);
});

test("the bookings leave the card with their names and wishes, and the empty card goes", async () => {
	const { takeOver, ada, ben, hotel, reread, list, pass } = await bookedUnderDesk();
	await pass(ben, "seated", "finished");
	assertHas(await takeOver(true), { phones: [DESK], clashes: [] });
	const moved = { guestId: null, phone: null, contactPhone: DESK, source: "partner", partnerId: hotel.id };
	assertHas(await reread(ada), { ...moved, guestName: ADA.guestName, wishes: "Window" });
	assertHas(await reread(ben), { ...moved, guestName: BEN.guestName, status: "finished" });
	assert.deepEqual(await list("/guests"), []);

	const { version } = await reread(ada);
	await takeOver(true);
	assert.equal((await reread(ada)).version, version);
});

test("crediting is the manager's choice, and takes nothing from another partner", async () => {
	const first = await bookedUnderDesk();
	await first.takeOver(false);
	assertHas(await first.reread(first.ada), { guestId: null, source: "phone", partnerId: null });

	const { takeOver, ada, edit, addPartner, reread } = await bookedUnderDesk();
	const theirs = { source: "partner", partnerId: (await addPartner("Tours")).id, partnerRef: "T-1" };
	await ok(edit(ada, theirs));
	await takeOver(true);
	assertHas(await reread(ada), { ...theirs, guestId: null });
});

test("a card with another number keeps it, with the bookings made under it", async () => {
	const { manager, takeOver, ada, book, cardOf, reread } = await bookedUnderDesk();
	await ok(manager.patch(`/guests/${ada.guestId}`, { phones: [DESK, ADA.phone] }));
	const own = await book({ ...ADA, at: "13:00" });
	await takeOver(true);
	assertHas(await cardOf(ada), { phone: ADA.phone, phones: [ADA.phone] });
	assertHas(await reread(own), { guestId: ada.guestId, source: "phone" });
});

test("a card with a note stays without a phone, out of campaigns, and can be edited and deleted", async () => {
	const { manager, takeOver, ada, cardOf, list } = await bookedUnderDesk();
	const card = `/guests/${ada.guestId}`;
	await ok(manager.post(`${card}/notes`, { kind: "other", text: "No nuts" }));
	await ok(manager.patch(card, { adConsent: true }));
	await takeOver(true);
	assertHas(await cardOf(ada), { name: ADA.guestName, phone: null, phones: [] });
	assert.deepEqual(pluck(await list(`${card}/notes`), "text"), ["No nuts"]);
	assert.deepEqual(pluck(await list("/guests?q=ada"), "id"), [ada.guestId]);
	assert.deepEqual(await ok(manager.get("/guests/count")), {
		guests: 1,
		consenting: 0,
		noConsent: 0,
		blacklisted: 0,
		unreachable: 1,
	});
	await ok(manager.patch(card, { name: "Ada B", phones: [""] }));
	await conflict(manager.patch(card, { phones: [DESK] }), "duplicate");
	await ok(manager.delete(card));
	assert.deepEqual(await list("/guests"), []);
});

test("a stored clash is kept, shown to managers only, and settled for the partner", async () => {
	const { storeClash, save, list, hostess, ada, reread, hotel } = await bookedUnderDesk();
	await storeClash();
	const { clashes } = await ok(save({ contact: "Desk", phones: [DESK, "040 66969002"] }));
	assert.deepEqual(pluck(clashes, "guestId"), [ada.guestId]);
	assert.deepEqual((await list("/partners"))[0].clashes, clashes);
	assert.equal((await list("/partners", hostess))[0].clashes, undefined);
	assertHas(await ok(save({ takeOver: [{ phone: DESK, credit: true }] })), { clashes: [] });
	assertHas(await reread(ada), { guestId: null, partnerId: hotel.id });
});

test("a stored clash is settled for the guest by taking the number off the partner", async () => {
	const { storeClash, save, ada, reread, cardOf } = await bookedUnderDesk();
	await storeClash();
	assertHas(await ok(save({ phones: [] })), { clashes: [] });
	assertHas(await reread(ada), { guestId: ada.guestId, version: ada.version });
	assertHas(await cardOf(ada), { phones: [DESK] });
});

test("a concierge's online requests are listed until they are credited or cancelled", async () => {
	const { goOnline, askOnline, addPartner, list, edit, pass, manager, hostess } =
		await openRestaurant(server);
	const [hotel, other] = [await addPartner("Hotel", { phones: [DESK] }), await addPartner("Tours")];
	await goOnline();
	for (const at of ["13:00", "16:00", "19:00"]) await ok(askOnline({ phone: DESK, at }));
	await ok(askOnline({ ...BEN }));
	const url = `/partners/uncredited?from=${TODAY}&to=${TODAY}`;
	const requests = await list(`${url}&partnerId=${hotel.id}`);
	assert.deepEqual(pluck(requests, "contactPartnerId"), [hotel.id, hotel.id, hotel.id]);
	assert.deepEqual(await list(`${url}&partnerId=${other.id}`), []);
	assert.deepEqual(await list("/partners/uncredited?from=2027-01-01&to=2027-01-31"), []);
	await forbidden(hostess.get(url));

	await ok(edit(requests[0], { source: "partner", partnerId: hotel.id }, manager));
	await pass(requests[1], "cancelled");
	assert.deepEqual(pluck(await list(url), "id"), [requests[2].id]);
});

test("confirming a request credits the partner in the same step, or does neither", async () => {
	const { goOnline, askOnline, addPartner, day, hostess, reread, pass } = await openRestaurant(server);
	const [hotel, other] = [await addPartner("Hotel", { phones: [DESK] }), await addPartner("Tours")];
	await goOnline();
	for (const at of ["13:00", "19:00"]) await ok(askOnline({ phone: DESK, at }));
	const [request, declined] = await day();
	const confirm = ({ id }, partnerId) =>
		hostess.post(`/reservations/${id}/advance`, { status: "confirmed", partnerId });
	const saved = await ok(confirm(request, hotel.id));
	assertHas(saved, { status: "confirmed", source: "partner", partnerId: hotel.id });
	assert.deepEqual(await ok(confirm(request, hotel.id)), saved);
	await conflict(confirm(request, other.id), "stale");

	await pass(declined, "cancelled");
	await conflict(confirm(declined, hotel.id), "bad_transition");
	assertHas(await reread(declined), { source: "online", partnerId: null });
});

test("a waiting party's reference needs a partner, and goes on to its booking", async () => {
	const { hostess, addPartner, tables, reread } = await openRestaurant(server);
	const party = { ...ADA, partySize: 2, partnerRef: "00123" };
	await invalid(hostess.post("/waitlist", party), "partnerRef");
	const sent = { ...party, id: newId(), source: "partner", partnerId: (await addPartner("Hotel")).id };
	const entry = await ok(hostess.post("/waitlist", sent));
	assert.deepEqual(await ok(hostess.post("/waitlist", sent)), entry);
	const reservationId = newId();
	await ok(hostess.post(`/waitlist/${entry.id}/seat`, { tableIds: [tables.T1], reservationId }));
	assert.deepEqual([entry.partnerRef, (await reread({ id: reservationId })).partnerRef], ["00123", "00123"]);
});
