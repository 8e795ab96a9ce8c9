import assert from "node:assert/strict";
import { test } from "node:test";
import { ok } from "./support/client.js";
import { openRestaurant } from "./support/restaurant.js";
import { berlin, startApp, TODAY } from "./support/testApp.js";

const server = await startApp();

const offeredTo = (place, partySize) => place.list(`/availability?date=${TODAY}&partySize=${partySize}`);
const eightTables = (table) => Object.fromEntries([1, 2, 3, 4, 5, 6, 7, 8].map((at) => [`T${at}`, table]));

test("a party of 28 is offered seven tables, and can be booked on them", async () => {
	const place = await openRestaurant(server, { tables: eightTables({}) });
	const { tableIds } = (await offeredTo(place, 28)).find(({ startAt }) => startAt === berlin("19:00"));
	assert.equal(tableIds.length, 7);
	const party = { guestName: "Ada Example", partySize: 28, source: "phone" };
	await ok(place.manager.post("/reservations", { ...party, startAt: berlin("19:00"), tableIds }));
});

test("tables made without a position join, and tables far apart do not", async () => {
	const unplaced = await openRestaurant(server, { tables: eightTables({ x: undefined, y: undefined }) });
	assert.equal((await offeredTo(unplaced, 32))[0].tableIds.length, 8);
	const apart = await openRestaurant(server, { tables: { T1: {}, T2: { x: 900 } } });
	assert.deepEqual(await offeredTo(apart, 8), []);
});

test("online, a table for 8 to 12 is offered from 7 guests, and staff may give it to one", async () => {
	const place = await openRestaurant(server, { tables: { T1: { minSeats: 8, maxSeats: 12 } } });
	await place.goOnline({ onlineMaxParty: 12 });
	const online = (partySize) =>
		place.list(
			`/public/availability?venue=${place.venue.slug}&date=${TODAY}&partySize=${partySize}`,
			server.anonymous,
		);
	assert.deepEqual(await online(6), []);
	assert.equal((await place.askOnline({ partySize: 1 })).status, 409);
	assert.ok((await online(7)).length > 0);
	assert.ok((await offeredTo(place, 1)).length > 0);
});
