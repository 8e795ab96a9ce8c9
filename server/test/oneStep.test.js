// What one tap does happens in one transaction: all of it, or none.
import assert from "node:assert/strict";
import { test } from "node:test";
import { v7 as newId } from "uuid";
import { ok } from "./support/client.js";
import { conflict, invalid, pluck } from "./support/expect.js";
import { openRestaurant } from "./support/restaurant.js";
import { startApp } from "./support/testApp.js";

const server = await startApp();

/** At 19:00, a party from 16:00 still sits at T1, which an unconfirmed request has now. */
async function overstay() {
	const place = await openRestaurant(server, { tables: { T1: {} } });
	await place.goOnline();
	await ok(place.askOnline({ at: "19:00" }));
	const [request] = await place.day();
	const early = await place.book({ at: "16:00" });
	await place.travelTo("16:00");
	const sitting = await place.pass(early, "seated");
	await place.travelTo("19:00");
	const advance = (body) => place.hostess.post(`/reservations/${request.id}/advance`, body);
	return { ...place, request, sitting, advance, statuses: async () => pluck(await place.day(), "status") };
}

test("a Seat that is refused leaves a pending booking pending", async () => {
	const { advance, statuses } = await overstay();
	await conflict(advance({ status: "seated" }), "occupied");
	assert.deepEqual(await statuses(), ["seated", "pending"]);
});

test("one request finishes a party, confirms and seats the next, and can be repeated", async () => {
	const { advance, statuses, sitting, request, reread } = await overstay();
	const body = { status: "seated", finishIds: [sitting.id] };
	assert.deepEqual(await ok(advance(body)), await ok(advance(body)));
	assert.deepEqual(await statuses(), ["finished", "seated"]);
	const { history } = await reread(request);
	assert.deepEqual(
		history.map(({ changes }) => changes.status.to),
		["pending", "confirmed", "seated"],
	);
	await conflict(advance({ status: "confirmed" }), "bad_transition");
});

test("nobody is finished for a party that then cannot be seated", async () => {
	const { tryBooking, hostess, tables, statuses, sitting } = await overstay();
	const finishIds = [sitting.id];
	await invalid(tryBooking({ source: "walkin", partySize: 9, finishIds }), "partySize");
	const entry = await ok(hostess.post("/waitlist", { guestName: "Waiting", partySize: 2 }));
	const seat = { tableIds: [tables.T1], reservationId: newId(), finishIds };
	await conflict(hostess.post(`/waitlist/${entry.id}/seat`, seat), "overlap");
	assert.deepEqual(await statuses(), ["seated", "pending"]);
});
