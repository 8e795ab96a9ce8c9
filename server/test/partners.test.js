import assert from "node:assert/strict";
import { test } from "node:test";
import { v7 as newId } from "uuid";
import { ok } from "./support/client.js";
import { assertHas, conflict, forbidden, invalid, pluck } from "./support/expect.js";
import { ADA, openRestaurant } from "./support/restaurant.js";
import { berlin, startApp, TODAY } from "./support/testApp.js";

const server = await startApp();

test("a booking has a partner exactly when its source is partner", async () => {
	const { tryBooking, book, edit, addPartner } = await openRestaurant(server);
	const { id: partnerId } = await addPartner("Hotel Astoria");
	await invalid(tryBooking({ source: "partner" }), "partnerId");
	await invalid(tryBooking({ partnerId: newId() }), "partnerId");
	await invalid(tryBooking({ source: "phone", partnerId }), "partnerId");

	const booking = await book();
	await invalid(edit(booking, { source: "partner" }), "partnerId");
	await invalid(edit(booking, { partnerId }), "partnerId");
	await ok(edit(booking, { source: "partner", partnerId, partnerRef: "V-1" }));
	await invalid(edit(booking, { partnerId: null }), "partnerId");
	assertHas(await ok(edit(booking, { source: "phone" })), { partnerId: null, partnerRef: null });
});

test("a whole form that changes the source can be sent twice", async () => {
	const { book, edit, addPartner } = await openRestaurant(server);
	const attribution = { partnerId: (await addPartner("Hotel Astoria")).id, partnerRef: "V-1" };
	const booking = await book(attribution);
	const form = { ...attribution, source: "phone", version: booking.version };
	const saved = await ok(edit(booking, form));
	assertHas(saved, { source: "phone", partnerId: null, partnerRef: null });
	assert.deepEqual(await ok(edit(booking, form)), saved);
});

test("names are unique ignoring case and spaces, archived partners included", async () => {
	const { manager, addPartner } = await openRestaurant(server);
	const [first, second] = [await addPartner("Отель Астория", { archived: true }), await addPartner("Tours")];
	const { message } = await conflict(manager.post("/partners", { name: "  отель   АСТОРИЯ " }), "duplicate");
	assert.match(message, /Restore/);
	await conflict(manager.patch(`/partners/${second.id}`, { name: first.name }), "duplicate");
	assert.equal((await ok(manager.patch(`/partners/${second.id}`, { name: "TOURS" }))).name, "TOURS");
	assert.equal((await manager.delete(`/partners/${second.id}`)).status, 404);
});

test("an edit of a partner changes only what it names", async () => {
	const { manager, addPartner } = await openRestaurant(server);
	const partner = await addPartner("Tours", {
		contact: "Desk",
		commissionNote: "2 a cover",
		phones: ["040 66969001"],
	});
	assert.deepEqual(await ok(manager.patch(`/partners/${partner.id}`, { contact: "" })), {
		...partner,
		contact: null,
	});
	await conflict(manager.post("/partners", { name: "Other", phones: ["+494066969001"] }), "duplicate");
	await invalid(manager.patch(`/partners/${partner.id}`, { phones: ["12"] }), "phones");
});

test("a hostess sees names, phones and last use, but no commission note", async () => {
	const { addPartner, book, list, hostess } = await openRestaurant(server);
	const { id } = await addPartner("Tours", { commissionNote: "2 a cover", phones: ["040 66969001"] });
	await book({ partnerId: id });
	const [shown] = await list("/partners", hostess);
	assertHas(shown, { name: "Tours", phones: ["+494066969001"], lastUsedAt: berlin("12:00") });
	assert.doesNotMatch(JSON.stringify(shown), /a cover/);
	assert.equal((await list("/partners"))[0].commissionNote, "2 a cover");
});

test("an archived partner cannot be picked, but its bookings stay editable", async () => {
	const { manager, addPartner, book, tryBooking, edit, list } = await openRestaurant(server);
	const { id: partnerId } = await addPartner("Tours");
	const [theirs, other] = [await book({ partnerId }), await book({ on: ["T2"] })];
	await ok(manager.patch(`/partners/${partnerId}`, { archived: true }));
	assert.deepEqual(await list("/partners?archived=false"), []);
	assert.deepEqual(pluck(await list("/partners"), "id"), [partnerId]);

	await invalid(tryBooking({ partnerId, at: "21:00" }, manager), "partnerId");
	await ok(edit(theirs, { partySize: 3, partnerId, partnerRef: "V-2" }));
	await invalid(edit(other, { source: "partner", partnerId }), "partnerId");
	await ok(edit(other, { source: "partner", partnerId }, manager));

	await ok(manager.patch(`/partners/${partnerId}`, { archived: false }));
	await book({ partnerId, at: "21:00" });
});

test("a concierge's number makes no card, and the guest's own can be added later", async () => {
	const { addPartner, book, edit, list } = await openRestaurant(server);
	const { id: partnerId } = await addPartner("Hotel Astoria", { phones: ["040 66969001"] });
	const booking = await book({ partnerId, phone: "+49 40 66969001" });
	const kept = { phone: null, contactPhone: "+494066969001", guestId: null };
	assertHas(booking, kept);
	assertHas(await ok(edit(await book({ on: ["T2"] }), { phone: "040 66969001" })), kept);
	assert.deepEqual(await list("/guests"), []);

	const linked = await ok(edit(booking, { phone: ADA.phone }));
	assertHas(linked, { phone: ADA.phone, contactPhone: "+494066969001" });
	assert.deepEqual(pluck(await list("/guests"), "id"), [linked.guestId]);
});

test("a reference used twice for one partner is a warning, and search finds it", async () => {
	const { addPartner, book, list } = await openRestaurant(server);
	const [hotel, tours] = [await addPartner("Hotel"), await addPartner("Tours")];
	const first = await book({ partnerId: hotel.id, partnerRef: "AB-1234" });
	assert.deepEqual(first.warnings, []);
	for (const typed of ["ab-1234", "1234"])
		assert.deepEqual(pluck(await list(`/reservations?q=${typed}`), "id"), [first.id]);
	assert.deepEqual((await book({ partnerId: tours.id, partnerRef: "AB-1234", on: ["T2"] })).warnings, []);
	const again = await book({ partnerId: hotel.id, partnerRef: "ab-1234", at: "21:00" });
	assert.deepEqual(again.warnings, ["duplicate_partner_ref"]);
	const ofHotel = await list(`/reservations?from=${TODAY}&to=${TODAY}&partnerId=${hotel.id}`);
	assert.deepEqual(pluck(ofHotel, "id"), [first.id, again.id]);
});

test("a head count is kept only when it differs, and may exceed the table", async () => {
	const { book, tryStatus, edit } = await openRestaurant(server);
	const booking = await book({ partySize: 4 });
	assertHas(await ok(tryStatus(booking, "seated", { arrivedSize: 3 })), { partySize: 4, arrivedSize: 3 });
	assertHas(await ok(edit(booking, { arrivedSize: 4 })), { arrivedSize: null });
	assertHas(await ok(edit(booking, { arrivedSize: 5 })), { arrivedSize: 5 });
	assertHas(await ok(tryStatus(booking, "finished")), { arrivedSize: 5 });
	await invalid(edit(booking, { arrivedSize: -1 }), "arrivedSize");
});

test("a hostess corrects attribution until the day is over, and a manager at any time", async () => {
	const { addPartner, book, pass, edit, tryStatus, travelTo, manager } = await openRestaurant(server);
	const [hotel, tours] = [await addPartner("Hotel"), await addPartner("Tours")];
	const booking = await pass(await book({ partySize: 4 }), "seated", "finished");
	await travelTo("23:59");
	await ok(edit(booking, { source: "partner", partnerId: hotel.id }));
	await travelTo("2027-03-05 00:00");
	for (const change of [
		{ source: "phone" },
		{ partnerId: tours.id },
		{ partnerRef: "V-1" },
		{ arrivedSize: 3 },
	]) {
		await forbidden(edit(booking, change));
	}
	await forbidden(tryStatus(booking, "finished", { arrivedSize: 3 }));

	await travelTo("2028-01-01 12:00");
	const { startAt, endAt, seatedAt, closedAt, status } = booking;
	const correction = { partnerId: tours.id, partnerRef: "V-1", arrivedSize: 3 };
	assertHas(await ok(edit(booking, correction, manager)), {
		...correction,
		startAt,
		endAt,
		seatedAt,
		closedAt,
		status,
	});
});

test("a manager sees who changed what, from what to what, and a hostess does not", async () => {
	const { addPartner, book, edit, reread, travelTo, manager, hostess } = await openRestaurant(server);
	const [hotel, tours] = [await addPartner("Hotel"), await addPartner("Tours")];
	const booking = await book({ partnerId: hotel.id });
	await travelTo("13:00");
	await ok(edit(booking, { partnerId: tours.id, note: "Private" }, manager));
	const { history } = await reread(booking);
	assert.deepEqual(pluck(history, "action"), ["create", "edit"]);
	assert.deepEqual(history[1], {
		at: berlin("13:00"),
		staffId: (await ok(manager.get("/me"))).staff.id,
		action: "edit",
		changes: { partnerId: { from: hotel.id, to: tours.id }, note: { from: null, to: "Private" } },
	});
	assert.equal((await ok(hostess.get(`/reservations/${booking.id}`))).history, undefined);
});
