import assert from "node:assert/strict";
import { test } from "node:test";
import { ok } from "./support/client.js";
import { assertHas, pluck } from "./support/expect.js";
import { openRestaurant } from "./support/restaurant.js";
import { berlin, startApp, TODAY } from "./support/testApp.js";

const server = await startApp();

const tablesFor = (count) => Object.fromEntries(Array.from({ length: count }, (_, at) => [`T${at + 1}`, {}]));
const phoneOf = (number) => `+49302312${5100 + number}`;
const statusesOf = (replies) => pluck(replies, "status").sort();
const repeated = (count, status) => Array(count).fill(status);

async function openOnline(tables, rules) {
	const place = await openRestaurant(server, { tables });
	await place.goOnline(rules);
	const { slug } = place.venue;
	const usualAddress = server.ip;
	function ask(number, { from = usualAddress, at = "20:00", ...fields } = {}) {
		server.ip = from;
		return place.askOnline({ guestName: `Guest ${number}`, phone: phoneOf(number), at, ...fields });
	}
	const askMany = (count, fieldsOf = () => ({})) =>
		Promise.all(Array.from({ length: count }, (_, number) => ask(number, fieldsOf(number))));
	const offered = async (partySize = 2) =>
		pluck(
			await place.list(
				`/public/availability?venue=${slug}&date=${TODAY}&partySize=${partySize}`,
				server.anonymous,
			),
			"startAt",
		);
	return { ...place, ask, askMany, offered, usualAddress };
}

test("a request needs 30 minutes' notice, or as many as the venue sets", async () => {
	const { ask, offered, travelTo, goOnline } = await openOnline(tablesFor(2));
	await travelTo("18:50");
	assert.equal((await ask(1, { at: "19:00" })).body.code, "no_tables");
	assert.equal((await offered())[0], berlin("19:30"));
	await travelTo("19:00");
	assert.equal((await offered())[0], berlin("19:30"));
	await goOnline({ onlineLeadMin: 90 });
	assert.equal((await offered())[0], berlin("20:30"));
	await goOnline({ onlineLeadMin: 0 });
	await travelTo("19:20");
	assert.equal((await ask(1, { at: "19:30" })).status, 201);
});

test("twenty parties of four at once stop at the slot's limit", async () => {
	const { askMany, offered, goOnline } = await openOnline(tablesFor(24), { onlineMaxCoversPerSlot: 14 });
	const replies = await askMany(20, (number) => ({ partySize: 4, from: `198.51.100.${number + 1}` }));
	assert.deepEqual(statusesOf(replies), [...repeated(3, 201), ...repeated(17, 409)]);
	assert.ok((await offered(2)).includes(berlin("20:00")));
	assert.ok(!(await offered(3)).includes(berlin("20:00")));
	assert.ok((await offered(3)).includes(berlin("20:30")));
	await goOnline({ onlineMaxCoversPerSlot: null });
	assert.ok((await offered(3)).includes(berlin("20:00")));
});

test("staff's bookings count in their slot until cancelled, and staff are not held to the limit", async () => {
	const { manager, tables, ask } = await openOnline(tablesFor(3), { onlineMaxCoversPerSlot: 3 });
	const party = {
		guestName: "Ada",
		partySize: 4,
		source: "phone",
		startAt: berlin("20:15"),
		tableIds: [tables.T1],
	};
	const { id } = await ok(manager.post("/reservations", party));
	assert.equal((await ask(1)).status, 409);
	assert.equal((await ask(2, { at: "20:30" })).status, 201);
	await ok(manager.post(`/reservations/${id}/status`, { status: "cancelled" }));
	assert.equal((await ask(1)).status, 201);
});

test("a table kept for walk-ins is never given online, alone or joined, and staff still get it", async () => {
	const { manager, tables, ask, offered, day, list } = await openOnline({ T1: { online: false }, T2: {} });
	assert.deepEqual(await offered(6), []);
	assert.deepEqual([(await ask(1)).status, (await ask(2)).status], [201, 409]);
	assert.deepEqual(pluck(await day(), "tableIds"), [[tables.T2]]);
	const forStaff = await list(`/availability?date=${TODAY}&partySize=2`);
	assert.ok(pluck(forStaff, "startAt").includes(berlin("20:00")));
	await ok(manager.put("/tables", { items: [{ id: tables.T1, maxSeats: 5 }] }));
	assert.deepEqual(pluck(await list("/tables"), "online"), [false, true]);
});

test("one network holds five unconfirmed requests at a venue, and a confirmation frees one", async () => {
	const { manager, ask, askMany, day, usualAddress } = await openOnline(tablesFor(24));
	assert.deepEqual(statusesOf(await askMany(12)), [...repeated(5, 201), ...repeated(7, 429)]);
	assert.match((await ask(30)).body.message, /^5 requests from your network/);
	const [first] = await day();
	assert.equal((await ask(0, { guestName: first.guestName, phone: first.phone })).status, 201);
	assert.equal((await ask(31, { from: "192.0.2.2" })).status, 201);
	assert.equal((await (await openOnline(tablesFor(1))).ask(32, { from: usualAddress })).status, 201);

	await ok(manager.post(`/reservations/${first.id}/status`, { status: "confirmed" }));
	assert.deepEqual([(await ask(33)).status, (await ask(34)).status], [201, 429]);
	const stored = await server.db.selectFrom("reservations").selectAll().execute();
	assert.ok(!JSON.stringify(stored).includes(usualAddress));
});

test("at the network's limit a blacklisted phone gets the same answer as any other", async () => {
	const { manager, ask, askMany } = await openOnline(tablesFor(8));
	const card = await ok(manager.post("/guests", { name: "Mal", phones: [phoneOf(40)] }));
	await ok(manager.patch(`/guests/${card.id}`, { listStatus: "black", listReason: "Left unpaid" }));
	const from = "192.0.2.3";
	assert.equal((await ask(40, { from })).status, 409);
	await askMany(5, () => ({ from }));
	const [listed, other] = [await ask(40, { from }), await ask(41, { from })];
	assert.deepEqual([listed.status, listed.body], [429, other.body]);
});

test("a partner's link takes twenty from one network, apart from the venue's own page", async () => {
	const { manager, addPartner, ask, askMany } = await openOnline(tablesFor(24));
	const { key } = await ok(manager.put(`/partners/${(await addPartner("Hotel Astoria")).id}/link`));
	const from = "192.0.2.4";
	const replies = await askMany(22, () => ({ from, partnerKey: key }));
	assert.deepEqual(statusesOf(replies), [...repeated(20, 201), 429, 429]);
	assert.equal((await ask(30, { from })).status, 201);
});

test("the venue's phone is read as its country's, and can be cleared", async () => {
	const { manager, venue } = await openRestaurant(server);
	assertHas(venue, { phone: null, address: null, onlineLeadMin: 30, onlineMaxCoversPerSlot: null });
	const saved = await ok(manager.patch("/venue", { phone: "030 / 2312 5000", address: " Hof 1,\nBerlin " }));
	assertHas(saved, { phone: "+493023125000", address: "Hof 1, Berlin" });
	assert.ok((await manager.patch("/venue", { phone: "ring us" })).body.fields.phone);
	assertHas(await ok(manager.patch("/venue", { phone: "" })), { phone: null, address: "Hof 1, Berlin" });
});

test("weekdayHours changes only its days, and hours still closes a day that it leaves out", async () => {
	const { manager, venue } = await openRestaurant(server);
	const evening = ["18:00", "23:00"];
	const change = async (body) => (await ok(manager.patch("/venue", body))).hours;
	await Promise.all([change({ weekdayHours: { fri: null } }), change({ weekdayHours: { sat: evening } })]);
	assert.deepEqual(await change({}), { ...venue.hours, fri: null, sat: evening });
	assert.equal((await manager.patch("/venue", { weekdayHours: { friday: null } })).status, 422);
	assertHas(await change({ hours: { mon: evening } }), { mon: evening, tue: null, sat: null });
});

test("a special day changes field by field, and a removed one does not come back", async () => {
	const { manager } = await openRestaurant(server);
	const { id } = await ok(
		manager.post("/special-days", { from: "2027-12-25", to: "2027-12-25", hours: null }),
	);
	const change = (body) => manager.patch(`/special-days/${id}`, body);
	await ok(change({ to: "2027-12-26" }));
	assertHas(await ok(change({ reason: "Christmas" })), {
		to: "2027-12-26",
		hours: null,
		reason: "Christmas",
	});
	assert.equal((await change({ from: "2027-12-27" })).body.fields.to, "The period ends before it starts.");
	await ok(manager.delete(`/special-days/${id}`));
	assert.equal((await change({ reason: "Feast" })).status, 404);
});
