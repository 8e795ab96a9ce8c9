import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { v7 as newId } from "uuid";
import { assertHas } from "./support/expect.js";
import { openRestaurant } from "./support/restaurant.js";
import { berlin, startApp, TODAY } from "./support/testApp.js";

const server = await startApp();

const SEATS = { T1: 4, T2: 4, T3: 2 };
const QUARTER_HOUR = 15 * 60_000;
const FORGOTTEN_AFTER = 16 * QUARTER_HOUR;
const TOMORROW = "2027-03-05";
const iso = (instant) => new Date(instant).toISOString();
const isActive = ({ status }) => ["pending", "confirmed", "seated"].includes(status);

const which = fc.nat();
const labels = fc.constantFrom(["T1"], ["T2"], ["T3"], ["T1", "T2"], ["T2", "T3"]);
const partySize = fc.constantFrom(1, 2, 2, 3, 4, 6);
const phone = fc.constantFrom(null, "030 23125001", "+493023125001", "030 23125002", "030 23125003");
// The evening runs from 17:00 past the turn of the day, and a few bookings are for tomorrow.
const startAt = fc
	.oneof({ arbitrary: fc.nat(32), weight: 6 }, fc.integer({ min: 96, max: 104 }))
	.map((steps) => iso(Date.parse(berlin("17:00")) + steps * QUARTER_HOUR));
const step = (kind, fields) => fc.record({ kind: fc.constant(kind), ...fields });
const create = step("create", {
	on: labels,
	partySize,
	phone,
	startAt,
	source: fc.constantFrom("phone", "phone", "walkin"),
});
const changeStatus = step("status", {
	which,
	status: fc.constantFrom("seated", "seated", "finished", "cancelled", "noshow"),
});
const anyStep = fc.oneof(
	{ arbitrary: create, weight: 3 },
	{ arbitrary: changeStatus, weight: 4 },
	step("edit", {
		which,
		change: fc.oneof(fc.record({ startAt }), fc.record({ partySize }), fc.record({ phone })),
	}),
	step("move", { which, on: labels }),
	{ arbitrary: step("reopen", { which, status: fc.constantFrom("confirmed", "seated") }), weight: 2 },
	{ arbitrary: step("unseat", { which }), weight: 2 },
	{ arbitrary: step("swap", { which, other: which }), weight: 2 },
	step("seatOn", { which, on: labels }),
	step("extend", { which, quarters: fc.constantFrom(1, 2) }),
	step("block", { on: labels, startAt }),
	step("specialDay", {
		hours: fc.constantFrom(null, ["12:00", "15:00", "18:00", "02:00"], ["18:00", "21:00"]),
	}),
);

const pick = (bookings, which) => bookings[which % bookings.length];
const idsOf = (place, labels) => labels.map((label) => place.tables[label]);
const later = (instant, quarters) => iso(Date.parse(instant) + quarters * QUARTER_HOUR);
const act = (place, { id }, action, body) => place.hostess.post(`/reservations/${id}/${action}`, body);

const STEPS = {
	create: (place, fields) => place.tryBooking(fields),
	status: (place, { status }, booking) => place.tryStatus(booking, status),
	edit: (place, { change }, booking) => place.edit(booking, change),
	move: (place, { on }, booking) => place.edit(booking, { tableIds: idsOf(place, on) }),
	extend: (place, { quarters }, booking) => place.edit(booking, { endAt: later(booking.endAt, quarters) }),
	reopen: (place, { status }, booking) => place.reopen(booking, status),
	seatOn: (place, { on }, booking) =>
		act(place, booking, "advance", { status: "seated", tableIds: idsOf(place, on) }),
	unseat: (place, _, booking) => act(place, booking, "unseat"),
	swap: (place, { other }, booking, bookings) =>
		act(place, booking, "swap", { withId: pick(bookings, other).id }),
	block: (place, { on, startAt }) =>
		place.hostess.post("/blocks", { tableIds: idsOf(place, on), startAt, endAt: later(startAt, 8) }),
	specialDay: (place, { hours }) =>
		place.manager.post("/special-days", { id: place.specialDayId, from: TODAY, to: TODAY, hours }),
};

// Most bookings are soon closed, so these steps aim at the ones that they can work on.
const AIMS = { unseat: ({ seatedFrom }) => seatedFrom, swap: isActive, seatOn: isActive, extend: isActive };

function take(place, bookings, { kind, which, ...fields }) {
	if (bookings.length === 0) return place.tryBooking();
	const aimed = bookings.filter(AIMS[kind] ?? Boolean);
	const among = aimed.length > 0 ? aimed : bookings;
	return STEPS[kind](place, fields, pick(among, which), among);
}

const isSitting = ({ status, endAt }) =>
	status === "seated" && server.now < Date.parse(endAt) + FORGOTTEN_AFTER;

function assertSeatedOnTime(before, after) {
	const isNewlySeated =
		after.seatedFrom && after.seatedAt === iso(server.now) && after.version === before.version + 1;
	if (!isNewlySeated || before.status === "seated" || server.now >= Date.parse(berlin(`${TOMORROW} 00:00`)))
		return;
	assert.ok(
		Math.abs(Date.parse(after.startAt) - server.now) <= QUARTER_HOUR,
		"A visit starts off its seating",
	);
	assert.equal(after.bookedAt ?? after.startAt, before.startAt, "The booked time is lost");
}

function assertTablesSound(bookings, tables) {
	const active = bookings.filter(isActive);
	for (const booking of active) {
		const used = Object.keys(SEATS).filter((label) => booking.tableIds.includes(tables[label]));
		assert.ok(booking.partySize <= used.reduce((sum, label) => sum + SEATS[label], 0), "A table is overfull");
		for (const other of active) {
			if (other === booking || !other.tableIds.some((id) => booking.tableIds.includes(id))) continue;
			assert.ok(other.endAt <= booking.startAt || booking.endAt <= other.startAt, "Two visits overlap");
			assert.ok(!isSitting(booking) || !isSitting(other), "Two parties sit at one table");
		}
	}
}

async function assertOffersSound(place, bookings) {
	const taken = [...bookings.filter(isActive), ...(await place.list("/blocks"))];
	for (const { startAt, tableIds } of await place.list(`/availability?date=${TODAY}&partySize=2`)) {
		const during = taken.filter((other) => other.startAt < later(startAt, 8) && startAt < other.endAt);
		assert.ok(
			!during.some((other) => other.tableIds.some((id) => tableIds.includes(id))),
			"A taken table is offered",
		);
	}
}

function assertCountersAgree(bookings, cards) {
	for (const card of cards) {
		const count = (...statuses) =>
			bookings.filter((booking) => booking.phone === card.phone && statuses.includes(booking.status)).length;
		assertHas(card, {
			visits: count("seated", "finished"),
			noShows: count("noshow"),
			cancels: count("cancelled"),
		});
	}
	for (const { phone, guestId } of bookings) {
		assert.equal(guestId, cards.find((card) => card.phone === phone)?.id ?? null);
	}
}

test("no run of bookings, seatings, undos, swaps, blocks and special days breaks the book", async () => {
	const outcomes = new Set();
	const bursts = fc.array(fc.array(anyStep, { minLength: 1, maxLength: 3 }), {
		minLength: 48,
		maxLength: 48,
	});
	const property = fc.asyncProperty(bursts, async (bursts) => {
		const tables = Object.fromEntries(
			Object.entries(SEATS).map(([label, maxSeats]) => [label, { maxSeats }]),
		);
		const place = { ...(await openRestaurant(server, { tables })), specialDayId: newId() };
		await place.travelTo("17:00");
		let bookings = [];
		for (const burst of bursts) {
			server.now += 10 * 60_000;
			const replies = await Promise.all(burst.map((one) => take(place, bookings, one)));
			for (const [at, { status, body }] of replies.entries()) {
				assert.ok(status < 500, JSON.stringify(body));
				outcomes.add(body.code ?? burst[at].kind);
			}
			const before = bookings;
			bookings = await place.list(`/reservations?from=${TODAY}&to=${TOMORROW}`);
			for (const old of before) {
				const booking = bookings.find(({ id }) => id === old.id);
				assertSeatedOnTime(old, booking);
				if (booking.bookedAt) outcomes.add(booking.startAt < booking.bookedAt ? "early" : "late");
				if (old.status === "seated" && booking.status === "confirmed") outcomes.add("undone");
			}
			assertTablesSound(bookings, place.tables);
			await assertOffersSound(place, bookings);
			assertCountersAgree(bookings, await place.list("/guests"));
		}
	});
	await fc.assert(property, { seed: 20270304, numRuns: 10, endOnFailure: true });
	const wanted = [
		...Object.keys(STEPS),
		"early",
		"late",
		"undone",
		"bad_transition",
		"invalid",
		"occupied",
		"overlap",
	];
	assert.deepEqual(
		wanted.filter((outcome) => !outcomes.has(outcome)),
		[],
		"The runs must meet every kind of success and refusal",
	);
});
