import assert from "node:assert/strict";
import { test } from "node:test";
import { ok } from "./support/client.js";
import { assertHas, conflict, countStatuses, forbidden, invalid, pluck } from "./support/expect.js";
import { ADA, openRestaurant } from "./support/restaurant.js";
import { berlin, startApp, TODAY } from "./support/testApp.js";

const server = await startApp();

const WAYS_FROM_PENDING = {
	pending: [],
	confirmed: ["confirmed"],
	seated: ["confirmed", "seated"],
	finished: ["confirmed", "seated", "finished"],
	cancelled: ["cancelled"],
	noshow: ["noshow"],
};
const ALLOWED = {
	pending: ["confirmed", "cancelled", "noshow"],
	confirmed: ["seated", "cancelled", "noshow"],
	seated: ["finished"],
};

test("exactly the spec's moves are allowed, and repeating a status changes nothing", async () => {
	const { book, pass, tryStatus, reread } = await openRestaurant(server);
	let year = 2000;
	for (const [from, way] of Object.entries(WAYS_FROM_PENDING)) {
		for (const to of Object.keys(WAYS_FROM_PENDING).filter((status) => status !== from)) {
			const made = await book({ at: `${(year--).toString()}-01-01 19:00` });
			await server.db
				.updateTable("reservations")
				.set({ status: "pending" })
				.where("id", "=", made.id)
				.execute();
			const booking = await pass(made, ...way);
			assertHas(await ok(tryStatus(booking, from)), { status: from, version: booking.version });

			const isAllowed = ALLOWED[from]?.includes(to);
			await (isAllowed ? ok(tryStatus(booking, to)) : conflict(tryStatus(booking, to), "bad_transition"));
			assert.equal((await reread(booking)).status, isAllowed ? to : from);
		}
	}
});

test("a no-show can be recorded from 15 minutes after the start, and is never automatic", async () => {
	const { book, tryStatus, travelTo, cardOf, reread } = await openRestaurant(server);
	const [booking, forgotten] = [await book(ADA), await book({ on: ["T2"] })];
	await travelTo("19:14");
	assert.match((await conflict(tryStatus(booking, "noshow"), "bad_transition")).message, /15 minutes/);
	await travelTo("19:15");
	await ok(tryStatus(booking, "noshow"));
	assertHas(await cardOf(booking), { visits: 0, noShows: 1, cancels: 0 });
	await travelTo("2027-03-20 12:00");
	assert.equal((await reread(forgotten)).status, "confirmed");
});

test("counters stay true through repeats and reopening", async () => {
	const { book, pass, reopen, cardOf } = await openRestaurant(server);
	await pass(await book(ADA), "cancelled", "cancelled");
	const visit = await book(ADA);
	assertHas(await cardOf(visit), { visits: 0, cancels: 1 });
	await pass(visit, "seated");
	assertHas(await cardOf(visit), { visits: 1 });
	await pass(visit, "finished");
	await ok(reopen(visit, "seated"));
	await pass(visit, "finished");
	assertHas(await cardOf(visit), { visits: 1, noShows: 0, cancels: 1 });
	assertHas(await ok(reopen(visit, "confirmed")), { seatedAt: null, closedAt: null });
	assertHas(await cardOf(visit), { visits: 0 });
});

test("a final booking cannot be edited", async () => {
	const { book, pass, edit, manager, tables } = await openRestaurant(server);
	const booking = await pass(await book(), "cancelled");
	for (const change of [{ note: "Late" }, { tableIds: [tables.T2] }, { partySize: 3, source: "online" }]) {
		await conflict(edit(booking, change, manager), "bad_transition");
	}
});

test("a manager reopens a booking on its own day or the day it was closed, and not later", async () => {
	const { book, pass, reopen, travelTo, hostess } = await openRestaurant(server);
	const booking = await pass(await book({ at: "2027-03-10 19:00" }), "cancelled");
	await forbidden(reopen(booking, "confirmed", hostess));
	await invalid(reopen(booking, "pending"), "status");
	const reopened = await ok(reopen(booking, "confirmed"));
	assert.deepEqual(await ok(reopen(booking, "confirmed")), reopened);
	await conflict(reopen(booking, "seated"), "bad_transition");

	await pass(booking, "cancelled");
	await travelTo("2027-03-05 12:00");
	await conflict(reopen(booking, "confirmed"), "bad_transition");
	await travelTo("2027-03-10 23:00");
	await pass(await ok(reopen(booking, "seated")), "finished");
	await travelTo("2027-03-11 00:01");
	await conflict(reopen(booking, "seated"), "bad_transition");
});

test("reopening checks overlap, capacity and the table again", async () => {
	const { book, pass, reopen, manager, tables } = await openRestaurant(server);
	const booking = await pass(await book({ partySize: 4 }), "cancelled");
	const successor = await book();
	await conflict(reopen(booking, "confirmed"), "overlap");
	await pass(successor, "cancelled");
	await ok(manager.put("/tables", { items: [{ id: tables.T1, maxSeats: 3 }] }));
	await invalid(reopen(booking, "confirmed"), "partySize");
	await ok(manager.put("/tables", { items: [{ id: tables.T1, maxSeats: 4, active: false }] }));
	await invalid(reopen(booking, "confirmed"), "tableIds");
});

test("an overstaying party keeps its table until it is finished", async () => {
	const { book, pass, tryStatus, tryBooking, edit, reopen, travelTo, tables } = await openRestaurant(server);
	const [lingering, next] = [await book({ at: "17:00" }), await book({ at: "19:00", until: "19:30" })];
	await pass(lingering, "seated");
	await travelTo("19:05");
	const { reservations } = await conflict(tryStatus(next, "seated"), "occupied");
	assert.deepEqual(pluck(reservations, "id"), [lingering.id]);
	await conflict(tryBooking({ source: "walkin" }), "overlap");

	await pass(next, "cancelled");
	await conflict(tryBooking({ source: "walkin" }), "occupied");
	await conflict(reopen(next, "seated"), "occupied");
	const elsewhere = await book({ source: "walkin", on: ["T2"] });
	await conflict(edit(elsewhere, { tableIds: [tables.T1] }), "occupied");
	await pass(lingering, "finished");
	await ok(edit(elsewhere, { tableIds: [tables.T1] }));
});

test("a party seated early occupies its table before its start", async () => {
	const { book, pass, tryBooking } = await openRestaurant(server);
	await pass(await book({ at: "12:15" }), "seated");
	await conflict(tryBooking({ source: "walkin", until: "12:15" }), "occupied");
});

test("an occupied table is not offered from now until its end, nor for the next 15 minutes", async () => {
	const { book, pass, travelTo, list } = await openRestaurant(server, {
		tables: { T1: {} },
		venue: { slotStepMin: 15 },
	});
	const firstOffered = async () =>
		pluck(await list(`/availability?date=${TODAY}&partySize=2&durationMin=15`), "startAt").find(
			(startAt) => Date.parse(startAt) >= server.now,
		);
	await travelTo("14:45");
	await pass(await book({ at: "15:00" }), "seated");
	assert.equal(await firstOffered(), berlin("17:00"));
	await travelTo("18:01");
	assert.equal(await firstOffered(), berlin("18:30"));
});

test("a party left seated yesterday blocks nobody, and old bookings can still be resolved", async () => {
	const { book, pass, travelTo } = await openRestaurant(server);
	const [leftSeated, forgotten] = [await pass(await book(), "seated"), await book({ at: "21:00" })];
	await travelTo("2027-03-05 12:00");
	assert.equal((await book({ source: "walkin" })).status, "seated");
	assert.equal((await pass(forgotten, "seated", "finished")).status, "finished");
	assert.equal((await pass(leftSeated, "finished")).status, "finished");
});

test("two walk-ins at once on one table seat one party", async () => {
	const { tryBooking, manager } = await openRestaurant(server);
	const replies = await Promise.all([
		tryBooking({ source: "walkin" }),
		tryBooking({ source: "walkin" }, manager),
	]);
	assert.deepEqual(countStatuses(replies), { 201: 1, 409: 1 });
});
