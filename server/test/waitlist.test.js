import assert from "node:assert/strict";
import { test } from "node:test";
import { v7 as newId } from "uuid";
import { ok } from "./support/client.js";
import { assertHas, conflict, countStatuses, invalid, pluck } from "./support/expect.js";
import { ADA, BEN, openRestaurant } from "./support/restaurant.js";
import { berlin, startApp } from "./support/testApp.js";

const server = await startApp();

async function openDoor() {
	const place = await openRestaurant(server);
	const { hostess, tables } = place;
	return {
		...place,
		add: (fields) => hostess.post("/waitlist", { ...ADA, partySize: 2, ...fields }),
		seat: ({ id }, label, fields) =>
			hostess.post(`/waitlist/${id}/seat`, { tableIds: [tables[label]], reservationId: newId(), ...fields }),
	};
}

test("the list holds today's waiting parties in the order they came", async () => {
	const { add, list, travelTo } = await openDoor();
	const first = await ok(add({ phone: "030 23125001", wantedAt: berlin("20:00") }));
	assertHas(first, {
		...ADA,
		state: "waiting",
		addedAt: berlin("12:00"),
		wantedAt: berlin("20:00"),
		reservationId: null,
	});
	await travelTo("12:10");
	const second = await ok(add({ ...BEN, phone: null }));
	assert.deepEqual(await list("/waitlist"), [first, second]);
	await travelTo("2027-03-05 12:00");
	assert.deepEqual(await list("/waitlist"), []);
});

test("an entry sent again is added once, and a bad one is refused on its field", async () => {
	const { add } = await openDoor();
	const id = newId();
	assert.deepEqual([(await add({ id })).status, (await add({ id })).status], [201, 200]);
	await conflict(add({ id, partySize: 3 }), "duplicate");
	await invalid(add({ phone: "12" }), "phone");
	await invalid(add({ guestName: "" }), "guestName");
	await invalid(add({ source: "partner" }), "partnerId");
});

test("seating makes a seated booking and a card, and closes the entry", async () => {
	const { add, seat, list, day, cardOf, travelTo } = await openDoor();
	const entry = await ok(add());
	await travelTo("12:20");
	const { state, reservationId } = await ok(seat(entry, "T1"));
	const [booking] = await day();
	assert.equal(state, "seated");
	assertHas(booking, {
		...ADA,
		id: reservationId,
		source: "walkin",
		status: "seated",
		startAt: berlin("12:20"),
	});
	assert.equal((await cardOf(booking)).visits, 1);
	assert.deepEqual(await list("/waitlist"), []);
});

test("a seating sent again succeeds, and of two hostesses one is told why not", async () => {
	const { add, seat, day } = await openDoor();
	const entry = await ok(add());
	const replies = await Promise.all([seat(entry, "T1"), seat(entry, "T2")]);
	assert.deepEqual(countStatuses(replies), { 200: 1, 409: 1 });
	const [won, lost] = replies.sort((a, b) => a.status - b.status);
	assert.match((await conflict(lost, "stale")).message, /already been seated/);
	assert.deepEqual(await ok(seat(entry, "T1", { reservationId: won.body.reservationId })), won.body);
	assert.equal((await day()).length, 1);
});

test("a seating that is refused leaves the party waiting", async () => {
	const { add, seat, book, list } = await openDoor();
	const [entry, crowd] = [await ok(add()), await ok(add({ partySize: 6 }))];
	const booking = await book({ at: "13:00" });
	await conflict(seat(entry, "T1"), "overlap");
	await conflict(seat(entry, "T2", { reservationId: booking.id }), "duplicate");
	await invalid(seat(crowd, "T2"), "partySize");
	assert.deepEqual(pluck(await list("/waitlist"), "id"), [entry.id, crowd.id]);
	await ok(seat(entry, "T1", { endAt: berlin("13:00") }));
});

test("a removed party cannot be seated, nor a seated one removed", async () => {
	const { add, seat, hostess } = await openDoor();
	const [left, stayed] = [await ok(add()), await ok(add(BEN))];
	const remove = ({ id }) => hostess.delete(`/waitlist/${id}`);
	assert.deepEqual([(await remove(left)).status, (await remove(left)).status], [204, 204]);
	await conflict(seat(left, "T1"), "stale");
	await ok(seat(stayed, "T1"));
	await conflict(remove(stayed), "stale");
});

test("a waiting party keeps its partner, even one archived meanwhile", async () => {
	const { add, seat, addPartner, manager, day } = await openDoor();
	const { id: partnerId } = await addPartner("Hotel", { phones: ["040 66969001"] });
	const entry = await ok(add({ source: "partner", partnerId, phone: "040 66969001" }));
	await ok(manager.patch(`/partners/${partnerId}`, { archived: true }));
	await ok(seat(entry, "T1"));
	assertHas((await day())[0], { source: "partner", partnerId, guestId: null, contactPhone: "+494066969001" });
});

test("a poller hears when a party forgotten overnight leaves the list", async () => {
	const { hostess, travelTo } = await openRestaurant(server);
	await travelTo("22:30");
	await ok(hostess.post("/waitlist", { guestName: "Late", partySize: 2 }));
	await travelTo("2027-03-05 00:30");
	const { headers, body } = await hostess.get("/waitlist");
	await travelTo("2027-03-05 09:00");
	const later = await ok(hostess.get("/waitlist", { "if-none-match": headers.etag }));
	assert.deepEqual([body.items.length, later.items.length], [1, 0]);
});
