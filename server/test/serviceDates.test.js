import assert from "node:assert/strict";
import { test } from "node:test";
import { everyDay, ok } from "./support/client.js";
import { assertHas, conflict, pluck } from "./support/expect.js";
import { openRestaurant } from "./support/restaurant.js";
import { berlin, startApp } from "./support/testApp.js";

// The server's own zone must not matter.
process.env.TZ = "America/Los_Angeles";

const server = await startApp();
const LATE_FRIDAY = { venue: { hours: { fri: ["18:00", "02:00"] } } };

test("the hours after midnight belong to the evening before, and clash with it", async () => {
	const { book, tryBooking, day } = await openRestaurant(server, LATE_FRIDAY);
	const before = await book({ at: "2027-03-05 23:30" });
	await conflict(tryBooking({ at: "2027-03-06 00:30" }), "overlap");
	const after = await book({ at: "2027-03-06 00:30", on: ["T2"] });
	const atClosing = await book({ at: "2027-03-06 02:00" });
	assert.deepEqual(pluck(await day("2027-03-05"), "id"), [before.id, after.id]);
	assert.deepEqual(pluck(await day("2027-03-06"), "id"), [atClosing.id]);
});

test("bookings of different service dates still clash", async () => {
	const { book, tryBooking } = await openRestaurant(server);
	await book({ at: "23:30" });
	await conflict(tryBooking({ at: "2027-03-05 00:30" }), "overlap");
});

test("changing the hours does not move history", async () => {
	const { book, edit, manager } = await openRestaurant(server, LATE_FRIDAY);
	const booking = await book({ at: "2027-03-06 00:30" });
	await ok(manager.patch("/venue", { hours: everyDay(["12:00", "23:00"]) }));
	assertHas(await ok(edit(booking, { note: "Cake", startAt: booking.startAt })), {
		serviceDate: "2027-03-05",
	});
});

test("the same wall time is offered either side of a clock change", async () => {
	const { list } = await openRestaurant(server, { venue: { hours: everyDay(["19:00", "21:00"]) } });
	const startsOn = async (date) => pluck(await list(`/availability?date=${date}&partySize=2`), "startAt");
	assert.deepEqual(await startsOn("2027-03-27"), ["2027-03-27T18:00:00.000Z"]);
	assert.deepEqual(await startsOn("2027-03-28"), ["2027-03-28T17:00:00.000Z"]);
});

test("a visit across a clock change lasts its elapsed minutes", async () => {
	const { book } = await openRestaurant(server);
	assert.equal((await book({ at: "2027-03-28 01:00" })).endAt, berlin("2027-03-28 04:00"));
});

test("a booking saved untouched from another zone stays where it is", async () => {
	const { book, edit } = await openRestaurant(server);
	const booking = await book({ at: "2027-07-15 00:30" });
	assertHas(await ok(edit(booking, { startAt: "2027-07-14T15:30:00-07:00", version: booking.version })), {
		startAt: "2027-07-14T22:30:00.000Z",
		serviceDate: "2027-07-15",
		version: booking.version,
	});
});

test("today lasts until closing, for the waiting list and for reopening", async () => {
	const { book, pass, reopen, travelTo, hostess, list } = await openRestaurant(server, LATE_FRIDAY);
	await travelTo("2027-03-05 23:00");
	const booking = await pass(await book({ at: "2027-03-05 23:30" }), "cancelled");
	await ok(hostess.post("/waitlist", { guestName: "Night Owl", partySize: 2 }));
	await travelTo("2027-03-06 01:59");
	assert.equal((await list("/waitlist")).length, 1);
	await pass(await ok(reopen(booking, "confirmed")), "cancelled");
	await travelTo("2027-03-06 02:00");
	await conflict(reopen(booking, "confirmed"), "bad_transition");
	const added = await ok(hostess.post("/waitlist", { guestName: "Early Bird", partySize: 2 }));
	assert.deepEqual(
		(await list("/waitlist")).map(({ serviceDate }) => serviceDate),
		["2027-03-05", "2027-03-06"],
	);
	await travelTo("2027-03-06 03:00");
	assert.deepEqual(await list("/waitlist"), [added]);
});
