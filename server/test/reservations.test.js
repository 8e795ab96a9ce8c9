import assert from "node:assert/strict";
import { test } from "node:test";
import { v7 as newId } from "uuid";
import { ok } from "./support/client.js";
import { assertHas, conflict, invalid, pluck } from "./support/expect.js";
import { ADA, BEN, openRestaurant } from "./support/restaurant.js";
import { berlin, startApp, TODAY } from "./support/testApp.js";

const server = await startApp();

test("a staff booking starts confirmed, lasts the default visit and shows in its day", async () => {
	const { tryBooking, day, tables, hostess } = await openRestaurant(server);
	const { status, body } = await tryBooking({ partySize: 4, startAt: "2027-03-04T19:00:00+01:00" });
	assert.equal(status, 201);
	const { warnings, ...booking } = body;
	assert.deepEqual(warnings, []);
	assertHas(booking, {
		status: "confirmed",
		startAt: "2027-03-04T18:00:00.000Z",
		endAt: "2027-03-04T20:00:00.000Z",
		serviceDate: TODAY,
		tableIds: [tables.T1],
		guestId: null,
		partnerId: null,
		seatedAt: null,
		createdAt: berlin("12:00"),
		createdBy: (await ok(hostess.get("/me"))).staff.id,
	});
	assert.deepEqual(await day(), [booking]);
	assert.deepEqual(await day("2027-03-05"), []);
});

test("too many for the table is refused, and too few is only a warning", async () => {
	const { tryBooking, book, edit } = await openRestaurant(server);
	await invalid(tryBooking({ partySize: 5 }), "partySize");
	await invalid(tryBooking({ partySize: 0 }), "partySize");
	assert.deepEqual((await book({ partySize: 1 })).warnings, ["below_min_seats"]);
	const four = await book({ partySize: 4, on: ["T2"] });
	await invalid(edit(four, { partySize: 5 }), "partySize");
});

test("only combinable tables of one hall can be joined", async () => {
	const { manager, tables, tryBooking, book } = await openRestaurant(server, {
		tables: { T1: {}, T2: {}, Fixed: { combinable: false }, Outside: {} },
	});
	const hallId = newId();
	await ok(manager.put("/halls", { items: [{ id: hallId, name: "Terrace" }] }));
	await ok(manager.put("/tables", { items: [{ id: tables.Outside, hallId }] }));
	await invalid(tryBooking({ on: ["T1", "Fixed"] }), "tableIds");
	await invalid(tryBooking({ on: ["T1", "Outside"] }), "tableIds");
	await invalid(tryBooking({ on: [] }), "tableIds");
	await invalid(tryBooking({ on: ["T1", "T1"], partySize: 6 }), "partySize");
	await invalid(tryBooking({ on: ["T1", "T2"], partySize: 9 }), "partySize");
	assert.equal((await book({ on: ["T1", "T2"], partySize: 8 })).tableIds.length, 2);
});

test("a visit lasts 15 to 480 minutes, when made and when edited", async () => {
	const { tryBooking, book, edit } = await openRestaurant(server);
	for (const until of ["12:00", "13:00", "13:14", "21:01"]) {
		await invalid(tryBooking({ at: "13:00", until }), "endAt");
	}
	await book({ at: "13:00", until: "21:00", on: ["T2"] });
	const short = await book({ at: "13:00", until: "13:15" });
	await invalid(edit(short, { endAt: berlin("21:01") }), "endAt");
});

test("staff may book in the past, off the step or outside hours, with a warning", async () => {
	const { book } = await openRestaurant(server);
	assert.deepEqual((await book({ at: "2027-03-01 19:00" })).warnings, ["in_past"]);
	assert.deepEqual((await book({ at: "15:10" })).warnings, ["off_step"]);
	assert.deepEqual((await book({ at: "22:00" })).warnings, ["outside_hours"]);
});

test("a booking needs a name or a phone, and a start", async () => {
	const { tryBooking, book, edit } = await openRestaurant(server);
	await invalid(tryBooking({ guestName: " \u200B " }), "guestName");
	await invalid(tryBooking({ startAt: undefined }), "startAt");
	await invalid(tryBooking({ startAt: "2027-03-04T19:00" }), "startAt");
	await invalid(tryBooking({ startAt: "2027-02-30T19:00Z" }), "startAt");
	await invalid(edit(await book(), { guestName: null }), "guestName");
	assertHas(await book({ guestName: null, phone: ADA.phone, on: ["T2"] }), {
		guestName: null,
		phone: ADA.phone,
	});
});

test("a walk-in needs no name and is seated now, as is any source with seatNow", async () => {
	const { book, travelTo } = await openRestaurant(server);
	await travelTo("18:07");
	const seatedNow = { status: "seated", startAt: berlin("18:07"), seatedAt: berlin("18:07"), warnings: [] };
	assertHas(await book({ source: "walkin", guestName: null, startAt: undefined }), {
		...seatedNow,
		endAt: berlin("20:07"),
	});
	assertHas(await book({ seatNow: true, on: ["T2"], startAt: undefined }), { ...seatedNow, source: "phone" });
});

test("the server never shortens a walk-in to fit before the next booking", async () => {
	const { book, tryBooking, travelTo } = await openRestaurant(server);
	await book({ at: "20:15" });
	await travelTo("19:00");
	await conflict(tryBooking({ source: "walkin" }), "overlap");
	assert.equal((await book({ source: "walkin", until: "20:15" })).endAt, berlin("20:15"));
});

test("a create sent again changes nothing, however late it comes and however the phone is spelled", async () => {
	const { tryBooking, day, travelTo } = await openRestaurant(server);
	for (const fields of [{ on: ["T1"] }, { on: ["T2"], source: "walkin" }]) {
		const request = { id: newId(), ...ADA, ...fields };
		const first = await tryBooking(request);
		await travelTo("12:05");
		const again = await tryBooking({ ...request, phone: "030 23125001" });
		assert.deepEqual([first.status, again.status], [201, 200]);
		assert.deepEqual(again.body, first.body);
	}
	assert.equal((await day()).length, 2);
});

test("a known id with other values is a duplicate, and comes with the saved booking", async () => {
	const { book, tryBooking } = await openRestaurant(server);
	const { id } = await book({ id: newId() });
	const { reservation } = await conflict(tryBooking({ id, partySize: 3 }), "duplicate");
	assertHas(reservation, { id, partySize: 2 });
});

test("a new start alone keeps the duration and moves the booking to its day", async () => {
	const { book, edit } = await openRestaurant(server);
	const booking = await book({ until: "20:30" });
	assertHas(await ok(edit(booking, { startAt: berlin("2027-03-05 13:00") })), {
		endAt: berlin("2027-03-05 14:30"),
		serviceDate: "2027-03-05",
		version: 2,
	});
});

test("an edit from an older form is stale and undoes nothing", async () => {
	const { book, edit, pass, reread } = await openRestaurant(server);
	const form = await book();
	await pass(form, "seated");
	const { reservation } = await conflict(edit(form, { note: "Cake", version: form.version }), "stale");
	assertHas(await reread(form), { status: "seated", note: null });
	assertHas(await ok(edit(form, { note: "Cake", version: reservation.version })), {
		status: "seated",
		note: "Cake",
	});
});

test("an edit sent again succeeds and changes nothing", async () => {
	const { book, edit } = await openRestaurant(server);
	await book({ ...BEN, on: ["T2"] });
	let booking = await book(ADA);
	for (const fields of [
		{ note: "Cake", startAt: berlin("19:30") },
		{ phone: "030 23125002", guestName: null },
	]) {
		const request = { ...fields, version: booking.version };
		booking = await ok(edit(booking, request));
		assert.deepEqual(await ok(edit(booking, request)), booking);
	}
	assertHas(booking, { ...BEN, version: 3 });
});

test("being seen does not make an open form stale", async () => {
	const { book, edit, hostess } = await openRestaurant(server);
	const form = await book();
	await ok(hostess.post(`/reservations/${form.id}/seen`));
	assert.equal((await edit(form, { note: "Cake", version: form.version })).status, 200);
});

test("search finds a booking on any date by name or phone digits", async () => {
	const { book, list } = await openRestaurant(server);
	const far = await book({ ...ADA, guestName: "Zoë O’Brien", at: "2028-01-01 19:00" });
	await book(BEN);
	for (const typed of ["zoe", "o'brien", "BRIEN zo", "5001", "030 23125001"]) {
		assert.deepEqual(
			pluck(await list(`/reservations?q=${encodeURIComponent(typed)}`), "id"),
			[far.id],
			typed,
		);
	}
	assert.deepEqual(await list("/reservations?q=%25"), []);
});

test("a period includes both ends, and can be narrowed by status or source", async () => {
	const { book, list, pass, hostess } = await openRestaurant(server);
	const made = [];
	for (const day of ["04", "05", "06", "07"]) made.push(await book({ at: `2027-03-${day} 19:00` }));
	await pass(made[2], "cancelled");
	const idsIn = async (filter) =>
		pluck(await list(`/reservations?from=2027-03-05&to=2027-03-06${filter}`), "id");
	assert.deepEqual(await idsIn(""), [made[1].id, made[2].id]);
	assert.deepEqual(await idsIn("&status=cancelled"), [made[2].id]);
	assert.deepEqual(await idsIn("&source=walkin"), []);
	assert.deepEqual(await list("/reservations/counts?from=2027-03-05&to=2027-03-06"), [
		{ date: "2027-03-05", bookings: 1 },
	]);
	await invalid(hostess.get("/reservations"), "from");
});

test("availability lists each slot that has room, with its best tables", async () => {
	const { book, list, tables } = await openRestaurant(server, {
		venue: { hours: { thu: ["18:00", "22:00"] } },
		tables: { T1: {}, T2: {}, Six: { minSeats: 4, maxSeats: 6, combinable: false } },
	});
	await book({ on: ["Six"], partySize: 6, at: "17:00" });
	await book({ at: "20:30" });
	const slot = (time, ...labels) => ({
		startAt: berlin(time),
		tableIds: labels.map((label) => tables[label]),
	});
	assert.deepEqual(await list(`/availability?date=${TODAY}&partySize=6`), [
		slot("18:00", "T1", "T2"),
		slot("18:30", "T1", "T2"),
		slot("19:00", "Six"),
		slot("19:30", "Six"),
		slot("20:00", "Six"),
	]);
	assert.deepEqual(await list(`/availability?date=${TODAY}&partySize=2&durationMin=240`), [
		slot("18:00", "T2"),
	]);
	assert.deepEqual(await list(`/availability?date=${TODAY}&partySize=9`), []);
	assert.deepEqual(await list("/availability?date=2027-03-05&partySize=2"), []);
});
