import assert from "node:assert/strict";
import { test } from "node:test";
import { v7 as newId } from "uuid";
import { ok } from "./support/client.js";
import { dumpDatabase, tablesHolding } from "./support/dump.js";
import { assertHas, pluck, refused } from "./support/expect.js";
import { ADA, BEN, openRestaurant } from "./support/restaurant.js";
import { startApp, TODAY } from "./support/testApp.js";

const server = await startApp();
const PERIOD = `from=${TODAY}&to=2027-03-31`;

test("a deleted guest's name, phones and notes are in no table, and no count changes", async () => {
	const place = await openRestaurant(server);
	const { manager, hostess, book, pass, edit, tables } = place;
	const guest = { guestName: "Zebulon Quixote", phone: "+494066969123" };
	const secondPhone = "+494066969456";
	const { id: partnerId } = await place.addPartner("Hotel Astoria");
	const report = await place.connectLine();
	await place.goOnline();

	const visit = await book({ ...guest, partnerId, note: "Secret note", wishes: "Secret wish" });
	await ok(edit(visit, { note: "Secret second note" }));
	await pass(visit, "seated", "finished");
	const url = `/guests/${visit.guestId}`;
	const tag = await ok(manager.post("/tags", { name: "Regular", color: "#000" }));
	const details = { birthday: "1961-08-17", listStatus: "white", listReason: "Secret reason" };
	await ok(manager.patch(url, { ...details, phones: [guest.phone, secondPhone], tagIds: [tag.id] }));
	await ok(hostess.post(`${url}/notes`, { kind: "preference", text: "Secret preference" }));
	await ok(place.askOnline({ ...guest, phone: secondPhone, note: "Secret request", at: "2027-03-10 19:00" }));
	await ok(hostess.post("/waitlist", { ...guest, partySize: 2 }));
	const unnumbered = await ok(hostess.post("/waitlist", { guestName: guest.guestName, partySize: 2 }));
	const seating = { tableIds: [tables.T2], reservationId: newId() };
	await ok(hostess.post(`/waitlist/${unnumbered.id}/seat`, seating));
	await ok(edit({ id: seating.reservationId }, { phone: guest.phone }));
	const recordingUrl = "https://line.example.com/secret.mp3";
	const calls = [
		{ externalId: "in", direction: "in", fromNumber: guest.phone, recordingUrl },
		{ externalId: "out", direction: "out", fromNumber: "+493023125999", toNumber: secondPhone, recordingUrl },
		{ externalId: "out with one number", direction: "out", fromNumber: guest.phone },
		{ externalId: "forwarded", direction: "in", fromNumber: "anonymous", toNumber: guest.phone },
	];
	for (const call of calls) await ok(report(call));
	await ok(manager.get(`/reports?type=partner&partnerId=${partnerId}&${PERIOD}&format=csv`));
	await ok(manager.get("/guests/export?q=zebulon"));

	const traces = ["zebulon", "quixote", "66969123", "66969456", "secret", "1961-08-17"];
	const before = await dumpDatabase(server.db);
	for (const trace of traces) assert.notDeepEqual(tablesHolding(before, trace), [], trace);
	const statistics = await ok(manager.get(`/stats?${PERIOD}`));

	assert.equal((await manager.delete(url)).status, 204);
	for (const call of calls) await ok(report({ ...call, durationSec: 30 }));

	const after = await dumpDatabase(server.db);
	for (const trace of traces) assert.deepEqual(tablesHolding(after, trace), [], trace);
	assert.deepEqual(after.guestTags, []);
	await refused(manager.get(url), 404, "not_found");
	assert.deepEqual(await ok(manager.get(`/stats?${PERIOD}`)), statistics);
	assert.deepEqual(pluck(await place.list("/calls"), "durationSec"), [30, 30, 30, 30]);
	assertHas(await place.reread(visit), {
		guestDeleted: true,
		guestName: null,
		partnerId,
		status: "finished",
	});
});

test("a deleted guest's bookings can still be worked, and other guests are untouched", async () => {
	const { manager, book, pass, edit, reread, tables, list } = await openRestaurant(server);
	const [booking, other] = [await book(ADA), await book({ ...BEN, note: "Cake", at: "21:00" })];
	await ok(manager.delete(`/guests/${booking.guestId}`));
	await ok(edit(booking, { partySize: 3, tableIds: [tables.T2], guestName: null, phone: null }));
	assertHas(await pass(booking, "seated", "finished"), { guestDeleted: true, guestId: null });
	assertHas(await reread(other), { ...BEN, note: "Cake" });
	assert.deepEqual(await list("/reservations?q=beispiel"), []);
});

test("a form that was open during the deletion cannot bring the guest back", async () => {
	const { manager, book, edit, tryBooking, list } = await openRestaurant(server);
	const request = { id: newId(), ...ADA };
	const form = await book(request);
	await ok(manager.delete(`/guests/${form.guestId}`));
	await refused(edit(form, { ...ADA, version: form.version }), 409, "stale");
	await refused(tryBooking(request), 409, "duplicate");
	assert.deepEqual(await list("/guests"), []);
});

test("a number that the guest used before it left their card is erased too", async () => {
	const { manager, book, connectLine } = await openRestaurant(server);
	const formerPhone = "+494066969789";
	const { guestId } = await book({ phone: formerPhone });
	await ok((await connectLine())({ externalId: "1", fromNumber: formerPhone }));
	await ok(manager.patch(`/guests/${guestId}`, { phones: [BEN.phone] }));
	await ok(manager.delete(`/guests/${guestId}`));
	assert.deepEqual(tablesHolding(await dumpDatabase(server.db), "66969789"), []);
});

test("a number that was only ever on the card goes from calls and the waiting list, unless it is another's now", async () => {
	const { manager, hostess, book, connectLine, addPartner, list } = await openRestaurant(server);
	const [removed, passedOn, concierge] = ["+494066969701", "+494066969702", "+494066969703"];
	const { guestId } = await book(ADA);
	const report = await connectLine();
	await ok(manager.patch(`/guests/${guestId}`, { phones: [ADA.phone, removed, passedOn, concierge] }));
	for (const phone of [removed, passedOn, concierge])
		await ok(report({ externalId: newId(), fromNumber: phone }));
	await ok(hostess.post("/waitlist", { guestName: "Ada", phone: removed, partySize: 2 }));
	await ok(manager.patch(`/guests/${guestId}`, { phones: [ADA.phone] }));
	await book({ ...BEN, phone: passedOn, on: ["T2"] });
	await addPartner("Hotel Astoria", { phones: [concierge] });
	await ok(manager.delete(`/guests/${guestId}`));
	assert.deepEqual(tablesHolding(await dumpDatabase(server.db), "66969701"), []);
	assert.deepEqual(pluck(await list("/calls"), "phone").sort(), [passedOn, concierge, null]);
	assert.equal((await ok(hostess.get("/me"))).venue.guestDeletions, 1);
});

test("the same number booking again is a new guest, with no blacklist entry", async () => {
	const { manager, book, pass, cardOf } = await openRestaurant(server);
	const { guestId } = await pass(await book(ADA), "cancelled");
	await ok(manager.patch(`/guests/${guestId}`, { listStatus: "black" }));
	await ok(manager.delete(`/guests/${guestId}`));
	assertHas(await cardOf(await book(ADA)), { listStatus: "none", cancels: 0 });
});
