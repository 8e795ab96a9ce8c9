import assert from "node:assert/strict";
import { test } from "node:test";
import { v7 as newId } from "uuid";
import { ok } from "./support/client.js";
import { assertHas, conflict, countStatuses, invalid, pluck } from "./support/expect.js";
import { ADA, BEN, openRestaurant } from "./support/restaurant.js";
import { berlin, startApp, TODAY } from "./support/testApp.js";

const server = await startApp();

async function openOnline(options, rules) {
	const place = await openRestaurant(server, options);
	await place.goOnline(rules);
	const offered = async (date = TODAY, partySize = 2) =>
		place.list(
			`/public/availability?venue=${place.venue.slug}&date=${date}&partySize=${partySize}`,
			server.anonymous,
		);
	return { ...place, offered };
}

test("a request made at night arrives pending on a real table, logged without a staff member", async () => {
	const { askOnline, day, tables, travelTo, list } = await openOnline();
	await travelTo("03:00");
	const { status, body } = await askOnline({ note: "No nuts" });
	const { manageUrl, ...asked } = body;
	assert.deepEqual([status, asked], [201, { status: "pending", startAt: berlin("19:00"), partySize: 2 }]);
	assert.match((await server.anonymous.get(manageUrl)).body, /Request received[^]*No nuts/);
	const [booking] = await day();
	assertHas(booking, {
		...ADA,
		status: "pending",
		source: "online",
		tableIds: [tables.T1],
		endAt: berlin("21:00"),
		wishes: "No nuts",
		createdBy: null,
		seenAt: null,
	});
	assertHas((await list("/activity"))[0], { entityId: booking.id, action: "create", staffId: null });
});

test("a party gets the smallest table that fits, else up to three joined", async () => {
	const single = (maxSeats) => ({ minSeats: 1, maxSeats, combinable: false });
	const tables = { Six: single(6), Two: single(2), J1: {}, J2: {}, J3: {}, J4: {} };
	const place = await openOnline({ tables }, { onlineMaxParty: 20 });
	const labelsFor = async (partySize, day) => {
		const date = `2027-03-${day}`;
		await ok(place.askOnline({ partySize, at: `${date} 19:00`, phone: `+4930231250${day}` }));
		const [{ tableIds }] = await place.day(date);
		return Object.keys(tables).filter((label) => tableIds.includes(place.tables[label]));
	};
	assert.deepEqual(await labelsFor(2, 10), ["Two"]);
	assert.deepEqual(await labelsFor(5, 11), ["Six"]);
	assert.deepEqual(await labelsFor(7, 12), ["J1", "J2"]);
	assert.deepEqual(await labelsFor(12, 13), ["J1", "J2", "J3"]);
	await conflict(place.askOnline({ partySize: 13 }), "no_tables");
});

test("of two requests at once for the last table, one gets it", async () => {
	const { askOnline, book, day, tables } = await openOnline();
	await book({ on: ["T2"] });
	assert.deepEqual(countStatuses(await Promise.all([askOnline(ADA), askOnline(BEN)])), { 201: 1, 409: 1 });
	const pending = (await day()).filter(({ status }) => status === "pending");
	assert.deepEqual(pluck(pending, "tableIds"), [[tables.T1]]);
});

test("the same form sent five times takes one table", async () => {
	const { askOnline, day } = await openOnline();
	const replies = await Promise.all(
		[ADA.phone, "030 23125001", "03023125001", ADA.phone, ADA.phone].map((phone) => askOnline({ phone })),
	);
	assert.deepEqual(countStatuses(replies), { 201: 5 });
	assert.equal((await day()).length, 1);
});

test("a request for after midnight belongs to the evening that is open", async () => {
	const { askOnline, day, offered } = await openOnline({ venue: { hours: { fri: ["18:00", "03:00"] } } });
	assert.equal((await offered("2027-03-05")).at(-1).startAt, berlin("2027-03-06 01:00"));
	await ok(askOnline({ at: "2027-03-06 00:30" }));
	assert.equal((await day("2027-03-05")).length, 1);
});

test("fields that are the staff's to set have no effect", async () => {
	const { askOnline, day, tables, addPartner } = await openOnline();
	const [id, partner] = [newId(), await addPartner("Hotel")];
	const extras = {
		id,
		status: "seated",
		tableIds: [tables.T2],
		source: "partner",
		partnerId: partner.id,
		seatNow: true,
	};
	await ok(askOnline({ ...extras, endAt: berlin("23:00") }));
	const [booking] = await day();
	assertHas(booking, {
		status: "pending",
		tableIds: [tables.T1],
		source: "online",
		partnerId: null,
		endAt: berlin("21:00"),
	});
	assert.notEqual(booking.id, id);
});

test("every refusal by a rule is byte for byte that of a full house, and saves nothing", async () => {
	const { askOnline, book, manager, list } = await openOnline({}, { onlineMaxParty: 4, onlineDaysAhead: 7 });
	const { guestId } = await book({ ...BEN, on: ["T1", "T2"], partySize: 8, at: "13:00" });
	await ok(manager.patch(`/guests/${guestId}`, { listStatus: "black" }));
	const regular = { phone: "+493023125003" };
	for (const at of ["2027-03-05 12:00", "2027-03-06 21:00", "2027-03-11 19:00"])
		await ok(askOnline({ ...regular, at }));
	const before = await list("/activity");

	const full = await askOnline({ at: "13:00" });
	assert.match((await conflict(full, "no_tables")).message, /no tables available/i);
	const refusals = {
		blacklisted: BEN,
		"too large": { partySize: 5 },
		"too far ahead": { at: "2027-03-12 12:00" },
		"before opening": { at: "2027-03-05 11:30" },
		"ends after closing": { at: "21:30" },
		"off the step": { at: "19:15" },
		past: { at: "2027-03-03 19:00" },
		"a fourth upcoming": regular,
	};
	for (const [why, request] of Object.entries(refusals))
		assert.deepEqual(await askOnline(request), full, why);
	assert.deepEqual(await list("/activity"), before);
	await ok(manager.patch("/venue", { onlineEnabled: false }));
	assert.deepEqual(await askOnline(), full, "page off");
});

test("a cancelled request makes room for another from the same phone", async () => {
	const { askOnline, day, pass } = await openOnline();
	for (const at of ["13:00", "16:00", "19:00"]) await ok(askOnline({ at }));
	await pass((await day())[2], "cancelled");
	await ok(askOnline({ at: "19:00" }));
	assert.deepEqual(pluck(await day(), "status"), ["pending", "pending", "cancelled", "pending"]);
});

test("name and phone are required", async () => {
	const { askOnline } = await openOnline();
	await invalid(askOnline({ guestName: " " }), "guestName");
	await invalid(askOnline({ phone: undefined }), "phone");
	await invalid(askOnline({ phone: "123" }), "phone");
	await invalid(askOnline({ venue: "no-such-venue" }), "venue");
});

test("only future times that are really free are offered, without tables", async () => {
	const { offered, book, travelTo, manager, askOnline } = await openOnline({ tables: { T1: {} } });
	await book({ source: "walkin" });
	await book({ at: "20:30" });
	await travelTo("17:20");
	assert.deepEqual(await offered(), [{ startAt: berlin("18:00") }, { startAt: berlin("18:30") }]);
	await conflict(askOnline({ at: "17:30" }), "no_tables");
	await ok(manager.patch("/venue", { onlineEnabled: false }));
	assert.deepEqual(await offered(), []);
});

test("a request leaves an existing card alone until staff confirm it", async () => {
	const { askOnline, book, cardOf, day, list, pass } = await openOnline();
	const known = await book({ phone: ADA.phone, guestName: null, at: "2027-03-20 19:00" });
	const before = await cardOf(known);
	const notes = async () => pluck(await list(`/guests/${known.guestId}/notes`), "text");
	await ok(askOnline({ guestName: "Prankster", note: "Prank", adConsent: true, at: "13:00" }));
	await ok(askOnline({ note: "No nuts", adConsent: true }));
	assert.deepEqual([await cardOf(known), await notes()], [before, []]);

	const [prank, real] = await day();
	await pass(prank, "cancelled");
	await pass(real, "confirmed");
	assertHas(await cardOf(known), { name: ADA.guestName, adConsent: true });
	assert.deepEqual(await notes(), ["No nuts"]);
});

test("an unticked box neither gives consent nor takes it back", async () => {
	const { askOnline, cardOf, day, pass } = await openOnline();
	await ok(askOnline({ adConsent: true, at: "13:00" }));
	await ok(askOnline({ adConsent: false, at: "16:00" }));
	await ok(askOnline(BEN));
	const consents = [];
	for (const booking of await day())
		consents.push((await cardOf(await pass(booking, "confirmed"))).adConsent);
	assert.deepEqual(consents, [true, true, false]);
});

test("requests of any date stay unseen until staff open them", async () => {
	const { askOnline, book, list, hostess, day } = await openOnline();
	await book({ source: "online", on: ["T2"] });
	await ok(askOnline());
	await ok(askOnline({ at: "2027-04-20 19:00" }));
	await day();
	const [today, later, ...others] = await list("/reservations?unseen=true");
	assert.deepEqual([today.serviceDate, later.serviceDate, others], [TODAY, "2027-04-20", []]);
	assert.equal((await ok(hostess.post(`/reservations/${today.id}/seen`))).seenAt, berlin("12:00"));
	assert.deepEqual(await list("/reservations?unseen=true"), [later]);
});
