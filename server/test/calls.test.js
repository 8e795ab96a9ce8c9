import assert from "node:assert/strict";
import { test } from "node:test";
import { clientOf, ok } from "./support/client.js";
import { assertHas, invalid, pluck, refused } from "./support/expect.js";
import { ADA, BEN, openRestaurant } from "./support/restaurant.js";
import { berlin, startApp, TODAY } from "./support/testApp.js";

const server = await startApp();
const RING = { externalId: "call-1", fromNumber: ADA.phone, direction: "in", startedAt: berlin("12:00") };

async function openWithLine() {
	const place = await openRestaurant(server);
	return {
		...place,
		report: await place.connectLine(),
		overlay: () => place.list("/calls/incoming", place.hostess),
		archive: () => place.list(`/calls?from=${TODAY}&to=${TODAY}`),
	};
}

test("a line works only with its current secret, which is no staff token", async () => {
	const { manager, hostess, connectLine } = await openRestaurant(server);
	const isConfigured = async () => (await ok(hostess.get("/calls/incoming"))).lineConfigured;
	const unauthorized = (pending) => refused(pending, 401, "unauthorized");
	assert.equal(await isConfigured(), false);
	const [replaced, current] = [await connectLine(), await connectLine()];
	assert.equal(await isConfigured(), true);
	assert.equal((await current(RING)).status, 204);
	await unauthorized(replaced(RING));
	await unauthorized(manager.post("/telephony/events", RING));
	await unauthorized(current.client.get("/calls/incoming"));
	await ok(manager.delete("/telephony/line"));
	await unauthorized(current(RING));
	await unauthorized(clientOf(server.send).post("/telephony/events", RING));
	assert.equal(await isConfigured(), false);
});

test("a known caller comes with name, tags, list status and next booking", async () => {
	const { report, overlay, archive, book, pass, manager } = await openWithLine();
	await book({ ...ADA, at: "2027-03-01 19:00" });
	await pass(await book(ADA), "cancelled");
	await book({ ...ADA, at: "2027-03-20 19:00" });
	const next = await book({ ...ADA, at: "2027-03-10 19:00" });
	const tag = await ok(manager.post("/tags", { name: "Regular", color: "#000" }));
	await ok(manager.patch(`/guests/${next.guestId}`, { tagIds: [tag.id], listStatus: "white" }));
	await ok(report(RING));
	const [{ state, guest }] = await overlay();
	assert.deepEqual(
		[state, guest.name, pluck(guest.tags, "name"), guest.listStatus, guest.nextBooking.id],
		["ringing", ADA.guestName, ["Regular"], "white", next.id],
	);
	assertHas((await archive())[0], {
		guestId: next.guestId,
		guestName: ADA.guestName,
		durationSec: null,
		missed: false,
	});
});

test("ring, end and recording in any order, each twice, give one and the same call", async () => {
	const recordingUrl = "https://line.example.com/1.mp3";
	const events = {
		ring: RING,
		end: { ...RING, durationSec: 42 },
		recording: { externalId: RING.externalId, recordingUrl },
	};
	const names = Object.keys(events);
	const orders = names
		.flatMap((a) => names.flatMap((b) => names.map((c) => [a, b, c])))
		.filter((order) => new Set(order).size === 3);
	assert.equal(orders.length, 6);
	for (const order of orders) {
		const { report, overlay, archive } = await openWithLine();
		let hasEnded = false;
		for (const name of [...order, ...order]) {
			server.now += 1000;
			assert.equal((await report(events[name])).status, 204);
			hasEnded ||= name === "end";
			assert.deepEqual(pluck(await overlay(), "state"), [hasEnded ? "ended" : "ringing"], `${order}`);
		}
		const [call, ...others] = await archive();
		assert.deepEqual(others, []);
		assertHas(call, { ...RING, durationSec: 42, recordingUrl, missed: false });
	}
});

test("an incoming call that ends with 0 is missed, and the longest duration wins", async () => {
	const { report, overlay, archive } = await openWithLine();
	await ok(report({ ...RING, durationSec: 0 }));
	assertHas((await overlay())[0], { state: "missed", missed: true });
	for (const durationSec of ["95", 30, "", null]) await ok(report({ ...RING, durationSec }));
	assertHas((await archive())[0], { durationSec: 95, missed: false });
});

test("withheld and unreadable numbers match nobody and make no guest", async () => {
	const { report, overlay, list } = await openWithLine();
	const numbers = ["anonymous", "anonymous", "", null, undefined, "0", "+266696687", "Restricted"];
	for (const [externalId, fromNumber] of numbers.entries())
		await ok(report({ ...RING, externalId, fromNumber }));
	const calls = await overlay();
	assert.equal(calls.length, numbers.length);
	for (const call of calls) assertHas(call, { fromNumber: null, guest: null, partner: null });
	assert.deepEqual(await list("/guests"), []);
});

test("times and numbers are read as phone systems send them", async () => {
	const { report, archive } = await openWithLine();
	const unix = Date.parse(berlin("12:00")) / 1000;
	const times = [
		"2027-03-04T06:00:00-05:00",
		"2027-03-04 12:00:00 +0100",
		"2027-03-04 12:00:00",
		"Thu, 04 Mar 2027 11:00:00 +0000",
		unix,
		`${unix}000`,
	];
	const numbers = [
		"493023125001",
		493023125001,
		"00493023125001",
		"03023125001",
		"tel:+49-30-23125001",
		"sip:+493023125001@line.example.com;user=phone",
	];
	for (const [externalId, startedAt] of times.entries()) {
		await ok(report({ externalId, startedAt, fromNumber: numbers[externalId], direction: "Inbound" }));
	}
	const calls = await archive();
	assert.equal(calls.length, times.length);
	for (const call of calls)
		assertHas(call, { startedAt: berlin("12:00"), fromNumber: ADA.phone, direction: "in" });
	await invalid(report({ ...RING, startedAt: "yesterday" }), "startedAt");
});

test("a call shows for 60 seconds from when it is first heard of, unless it is old or outgoing", async () => {
	const { report, overlay, archive } = await openWithLine();
	await ok(report({ ...RING, externalId: "recent", startedAt: berlin("11:58"), durationSec: 100 }));
	await ok(report({ ...RING, externalId: "old", startedAt: berlin("11:57"), durationSec: 100 }));
	await ok(report({ ...RING, externalId: "outgoing", direction: "out" }));
	server.now += 59_000;
	await ok(report({ externalId: "recent", durationSec: 120 }));
	assert.deepEqual(pluck(await overlay(), "externalId"), ["recent"]);
	server.now += 1000;
	assert.deepEqual(await overlay(), []);
	assert.deepEqual(pluck(await archive(), "externalId"), ["outgoing", "recent", "old"]);
});

test("a card made later shows the number's earlier calls, in both directions", async () => {
	const { report, book, list } = await openWithLine();
	await ok(report(RING));
	await ok(
		report({
			externalId: "back",
			direction: "out",
			fromNumber: "+493023125999",
			toNumber: ADA.phone,
			durationSec: 0,
		}),
	);
	await ok(report({ externalId: "back again", direction: "out", fromNumber: ADA.phone }));
	await ok(report({ ...RING, externalId: "other", fromNumber: BEN.phone }));
	assert.deepEqual(await list("/guests"), []);
	const { guestId } = await book(ADA);
	const calls = await list(`/calls?guestId=${guestId}`);
	assert.deepEqual(pluck(calls, "externalId").sort(), ["back", "back again", "call-1"]);
	for (const call of calls) assertHas(call, { guestId, missed: false });
});

test("a partner's number shows the partner", async () => {
	const { report, overlay, addPartner } = await openWithLine();
	const { id } = await addPartner("Hotel Astoria", { phones: [ADA.phone] });
	await ok(report(RING));
	assertHas((await overlay())[0], { partner: { id, name: "Hotel Astoria" }, guest: null });
});

test("the first to act on a call handled it", async () => {
	const { report, overlay, archive, hostess, manager } = await openWithLine();
	await ok(report(RING));
	const [{ id }] = await overlay();
	for (const member of [hostess, manager]) await ok(member.post(`/calls/${id}/take`));
	await ok(report({ ...RING, durationSec: 10 }));
	assert.equal((await archive())[0].staffId, (await ok(hostess.get("/me"))).staff.id);
});

test("a recording link must be http(s), and is kept from the hostess", async () => {
	const { report, overlay } = await openWithLine();
	for (const recordingUrl of ["javascript:alert(1)", "ftp://line.example.com/1.mp3", "1.mp3"]) {
		await invalid(report({ ...RING, recordingUrl }), "recordingUrl");
	}
	await ok(report({ ...RING, recordingUrl: "http://line.example.com/1.mp3" }));
	assert.doesNotMatch(JSON.stringify(await overlay()), /mp3/);
});
