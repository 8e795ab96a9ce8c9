import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { assertHas } from "./support/expect.js";
import { openRestaurant } from "./support/restaurant.js";
import { berlin, startApp } from "./support/testApp.js";

const server = await startApp();

const SEATS = { T1: 4, T2: 4, T3: 2 };
const QUARTER_HOUR = 15 * 60_000;
const isActive = ({ status }) => ["pending", "confirmed", "seated"].includes(status);

const which = fc.nat();
const labels = fc.constantFrom(["T1"], ["T2"], ["T3"], ["T1", "T2"], ["T2", "T3"]);
const partySize = fc.constantFrom(1, 2, 2, 3, 4, 6);
const phone = fc.constantFrom(null, "030 23125001", "+493023125001", "030 23125002", "030 23125003");
const startAt = fc
	.nat(36)
	.map((steps) => new Date(Date.parse(berlin("12:00")) + steps * QUARTER_HOUR).toISOString());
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
);

function take(place, bookings, { kind, which, ...fields }) {
	if (kind === "create" || bookings.length === 0) return place.tryBooking(kind === "create" ? fields : {});
	const booking = bookings[which % bookings.length];
	if (kind === "status") return place.tryStatus(booking, fields.status);
	if (kind === "reopen") return place.reopen(booking, fields.status);
	return place.edit(booking, fields.change ?? { tableIds: fields.on.map((label) => place.tables[label]) });
}

function assertTablesSound(bookings, tables) {
	const active = bookings.filter(isActive);
	for (const booking of active) {
		const used = Object.keys(SEATS).filter((label) => booking.tableIds.includes(tables[label]));
		assert.ok(booking.partySize <= used.reduce((sum, label) => sum + SEATS[label], 0), "A table is overfull");
		for (const other of active) {
			if (other === booking || !other.tableIds.some((id) => booking.tableIds.includes(id))) continue;
			assert.ok(other.endAt <= booking.startAt || booking.endAt <= other.startAt, "Two visits overlap");
			assert.ok(booking.status !== "seated" || other.status !== "seated", "Two parties sit at one table");
		}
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

test("no run of creates, edits, moves, status changes and reopens breaks the book", async () => {
	const outcomes = new Set();
	const bursts = fc.array(fc.array(anyStep, { minLength: 1, maxLength: 3 }), {
		minLength: 30,
		maxLength: 30,
	});
	const property = fc.asyncProperty(bursts, async (bursts) => {
		const tables = Object.fromEntries(
			Object.entries(SEATS).map(([label, maxSeats]) => [label, { maxSeats }]),
		);
		const place = await openRestaurant(server, { tables });
		let bookings = [];
		for (const burst of bursts) {
			server.now += QUARTER_HOUR;
			const replies = await Promise.all(burst.map((one) => take(place, bookings, one)));
			for (const [at, { status, body }] of replies.entries()) {
				assert.ok(status < 500, JSON.stringify(body));
				outcomes.add(body.code ?? burst[at].kind);
			}
			bookings = await place.day();
			assertTablesSound(bookings, place.tables);
			assertCountersAgree(bookings, await place.list("/guests"));
		}
	});
	await fc.assert(property, { seed: 20270304, numRuns: 12, endOnFailure: true });
	assert.deepEqual(
		[...outcomes].sort(),
		["bad_transition", "create", "edit", "invalid", "move", "occupied", "overlap", "reopen", "status"],
		"The runs must meet every kind of success and refusal",
	);
});
