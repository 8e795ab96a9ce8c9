import assert from "node:assert/strict";
import { test } from "node:test";
import { v7 as newId } from "uuid";
import { ok } from "./support/client.js";
import { assertHas, conflict, invalid, pluck } from "./support/expect.js";
import { ADA, openRestaurant } from "./support/restaurant.js";
import { berlin, startApp, TODAY } from "./support/testApp.js";

const server = await startApp();

const NEXT_MONTH = "2027-04-10";
const visit = (from, until) => ({ startAt: berlin(from), endAt: berlin(until) });

async function open() {
	const place = await openRestaurant(server);
	const act = ({ id }, action, body) => place.hostess.post(`/reservations/${id}/${action}`, body);
	async function seatAt(time, booking) {
		await place.travelTo(time);
		return place.pass(booking, "seated");
	}
	return { ...place, act, seatAt };
}

test("an early party holds its table from now, and its booked slot is free again", async () => {
	const { book, tryBooking, seatAt } = await open();
	const seated = await seatAt("18:00", await book({ at: "20:00" }));
	assertHas(seated, { ...visit("18:00", "20:00"), bookedAt: berlin("20:00"), seatedFrom: "confirmed" });
	await conflict(tryBooking({ at: "18:30" }), "overlap");
	await book({ at: "21:00" });
});

test("Seat moves a visit only when it is over 15 minutes off", async () => {
	const moved = { "18:44": "20:44", "18:45": null, "19:15": null, "19:16": "21:16", "19:50": "21:50" };
	for (const [time, until] of Object.entries(moved)) {
		const { book, seatAt } = await open();
		const expected = until
			? { ...visit(time, until), bookedAt: berlin("19:00") }
			: { ...visit("19:00", "21:00"), bookedAt: null };
		assertHas(await seatAt(time, await book()), expected);
	}
});

test("the next booking cuts a moved visit short, or sends the party to another table", async () => {
	const { book, seatAt, act, travelTo, tryStatus, tables } = await open();
	const [late, next] = [await book(), await book({ at: "21:00" })];
	assertHas(await seatAt("19:50", late), visit("19:50", "21:00"));
	await ok(act(late, "unseat"));

	await travelTo("20:50");
	assert.deepEqual(pluck((await conflict(tryStatus(late, "seated"), "overlap")).reservations, "id"), [
		next.id,
	]);
	const seatOn = (label) => act(late, "advance", { status: "seated", tableIds: [tables[label]] });
	assertHas(await ok(seatOn("T2")), { ...visit("20:50", "22:50"), tableIds: [tables.T2] });
	await conflict(seatOn("T1"), "stale");
	assertHas(await ok(act(late, "unseat")), { ...visit("19:00", "21:00"), tableIds: [tables.T1] });
});

test("a party still at the table is finished first, in the same step", async () => {
	const { book, seatAt, act, tryStatus } = await open();
	const [first, early] = [await book({ at: "17:00" }), await book({ at: "20:00" })];
	await seatAt("17:00", first);
	await conflict(tryStatus(early, "seated"), "occupied");
	assertHas(
		await ok(act(early, "advance", { status: "seated", finishIds: [first.id] })),
		visit("17:00", "19:00"),
	);
});

test("next month's booking moves to today and back, and a past day's never moves", async () => {
	const { book, pass, seatAt, act, day, reread } = await open();
	const original = await pass(await book({ at: `${NEXT_MONTH} 18:00` }), "cancelled");
	const booking = await book({ at: `${NEXT_MONTH} 19:00`, againOf: original.id });
	assertHas(await seatAt("18:00", booking), { ...visit("18:00", "20:00"), serviceDate: TODAY });
	assert.deepEqual(pluck(await day(NEXT_MONTH), "outcome"), ["cancelled"]);

	await ok(act(booking, "unseat"));
	assertHas(await reread(booking), {
		startAt: booking.startAt,
		endAt: booking.endAt,
		serviceDate: NEXT_MONTH,
	});
	assert.deepEqual(pluck(await day(NEXT_MONTH), "outcome"), ["replaced", "open"]);
	assert.deepEqual(await day(), []);

	const past = await book({ at: "2027-03-01 19:00" });
	assertHas(await pass(past, "seated"), { startAt: past.startAt, bookedAt: null });
});

test("a seated party cannot be sent to a later time", async () => {
	const { book, seatAt, edit } = await open();
	const seated = await seatAt("19:00", await book());
	await invalid(edit(seated, { startAt: berlin(`${NEXT_MONTH} 19:00`) }), "startAt");
	await ok(edit(seated, { startAt: berlin("18:30") }));
});

test("Undo restores the status before and takes the visit off the card, and a repeat changes nothing", async () => {
	const { goOnline, askOnline, day, act, travelTo, cardOf } = await open();
	await goOnline();
	await ok(askOnline());
	const [request] = await day();
	await ok(act(request, "advance", { status: "seated" }));
	await travelTo("12:10");
	const undone = await ok(act(request, "unseat"));
	assertHas(undone, { ...visit("19:00", "21:00"), status: "pending", bookedAt: null, seatedAt: null });
	assertHas(await cardOf(undone), { visits: 0 });
	assertHas(await ok(act(request, "unseat")), { version: undone.version });
});

test("Undo says why it cannot, and can take another table when the booked one is resold", async () => {
	const { book, seatAt, act, travelTo, tryStatus, tables } = await open();
	const early = await seatAt("18:00", await book({ at: "20:00" }));
	await conflict(tryStatus(early, "confirmed"), "bad_transition");
	await book({ at: "21:00" });
	await conflict(act(early, "unseat"), "overlap");
	assertHas(await ok(act(early, "unseat", { tableIds: [tables.T2] })), visit("20:00", "22:00"));

	await conflict(act(await book({ source: "walkin" }), "unseat"), "bad_transition");
	await seatAt("18:00", early);
	await travelTo("18:11");
	assert.match((await conflict(act(early, "unseat"), "bad_transition")).message, /10 minutes/);
});

test("reopening seats a no-show now, and gives a confirmed booking its booked time back", async () => {
	const { book, pass, reopen, travelTo } = await open();
	const booking = await book();
	await travelTo("19:50");
	await pass(booking, "noshow");
	assertHas(await ok(reopen(booking, "seated")), visit("19:50", "21:50"));
	await travelTo("20:30");
	await pass(booking, "finished");
	assertHas(await ok(reopen(booking, "seated")), visit("19:50", "21:50"));
	await pass(booking, "finished");
	assertHas(await ok(reopen(booking, "confirmed")), { ...visit("19:00", "21:00"), bookedAt: null });
});

test("a partner's file gives the booked times, in their order, and the log shows the move", async () => {
	const { book, seatAt, addPartner, manager, reread } = await open();
	const partnerId = (await addPartner("Hotel")).id;
	await book({ partnerId, at: "19:00", on: ["T2"] });
	const seated = await seatAt("18:00", await book({ partnerId, at: "20:00" }));
	const { rows } = await ok(
		manager.get(`/reports?type=partner&partnerId=${partnerId}&from=${TODAY}&to=${TODAY}`),
	);
	assert.deepEqual(pluck(rows, "time"), ["19:00", "20:00"]);
	assert.equal(rows[1].startAt, berlin("20:00"));
	const { changes } = (await reread(seated)).history.find(({ action }) => action === "status");
	assert.deepEqual(changes.startAt, { from: berlin("20:00"), to: berlin("18:00") });
});

test("seated and waiting parties outlast the turn of the day by four hours", async () => {
	const { book, tryBooking, travelTo, hostess, list } = await open();
	await travelTo("21:30");
	const seated = await book({ source: "walkin" });
	await travelTo("23:30");
	const entry = await ok(hostess.post("/waitlist", { ...ADA, partySize: 2 }));
	const inView = async () =>
		pluck([...(await list("/reservations/around?date=2027-03-05")), ...(await list("/waitlist"))], "id");

	await travelTo("2027-03-05 03:29");
	assert.deepEqual(await inView(), [seated.id, entry.id]);
	await conflict(tryBooking({ source: "walkin" }), "occupied");
	await travelTo("2027-03-05 03:30");
	assert.deepEqual(await inView(), []);
	await book({ source: "walkin" });
});

test("seating a waiting party again succeeds only for the table where it sits", async () => {
	const { hostess, tables } = await open();
	const entry = await ok(hostess.post("/waitlist", { ...ADA, partySize: 2 }));
	const reservationId = newId();
	const seatOn = (label) =>
		hostess.post(`/waitlist/${entry.id}/seat`, { reservationId, tableIds: [tables[label]] });
	assert.deepEqual(await ok(seatOn("T1")), await ok(seatOn("T1")));
	const { message, reservation } = await conflict(seatOn("T2"), "duplicate");
	assert.match(message, /at T1/);
	assert.deepEqual(reservation.tableIds, [tables.T1]);
});

test("a walk-in that was to leave for a party just seated hears that the table is taken", async () => {
	const { book, tryBooking } = await open();
	await book({ source: "walkin" });
	await conflict(tryBooking({ source: "walkin", until: "12:00" }), "occupied");
});
