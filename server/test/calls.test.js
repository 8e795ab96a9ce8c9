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
	const { report, overlay, archive } = await openWithLine();
	for (const recordingUrl of ["javascript:alert(1)", "ftp://line.example.com/1.mp3", "1.mp3"]) {
		await ok(report({ ...RING, recordingUrl }));
		assert.equal((await archive())[0].recordingUrl, null);
	}
	await ok(report({ ...RING, recordingUrl: "http://line.example.com/1.mp3" }));
	assert.doesNotMatch(JSON.stringify(await overlay()), /mp3/);
});

test("a hang-up ends the call whichever optional field is unreadable", async () => {
	const { report, archive } = await openWithLine();
	const fields = ["fromNumber", "toNumber", "direction", "startedAt", "recordingUrl"];
	const values = ["n/a", "x".repeat(3000), "a\0b", -1, true, ["a", "b"], {}];
	for (const field of fields) {
		for (const [at, value] of values.entries()) {
			const externalId = `${field} ${at}`;
			await ok(report({ ...RING, externalId }));
			assert.equal((await report({ externalId, durationSec: 42, [field]: value })).status, 204, externalId);
		}
	}
	const calls = await archive();
	assert.equal(calls.length, fields.length * values.length);
	const kept = { fromNumber: ADA.phone, direction: "in", startedAt: RING.startedAt };
	for (const call of calls)
		assertHas(call, { ...kept, state: "ended", durationSec: 42, toNumber: null, recordingUrl: null });
	await invalid(report({ ...RING, externalId: "" }), "externalId");
});

test("an unreadable duration ends the call, and never replaces a readable one", async () => {
	const { report, archive, list } = await openWithLine();
	const after = async (durationSec) => {
		await ok(report({ ...RING, durationSec }));
		return (await archive())[0];
	};
	assertHas(await after(" "), { state: "ringing" });
	for (const unreadable of ["1m 5s", -3, 1e12, {}])
		assertHas(await after(unreadable), { state: "ended", durationSec: null, missed: false });
	assertHas(await after(0), { state: "missed" });
	await after(65);
	assertHas(await after("1m 5s"), { state: "ended", durationSec: 65 });
	const logged = (await list("/activity")).flatMap(({ changes }) => changes.durationSec?.to ?? []);
	assert.deepEqual(logged, [65, 0]);
});

test("a direction with a suffix is read, so an outgoing call does not ring", async () => {
	const { report, overlay, archive } = await openWithLine();
	await ok(report({ ...RING, direction: "Outbound-dial" }));
	assert.deepEqual([await overlay(), pluck(await archive(), "direction")], [[], ["out"]]);
});

test("the secret works as a Basic password, and only the line's route challenges", async () => {
	const { report, archive, manager } = await openWithLine();
	const basic = (pair) => ({ authorization: `Basic ${Buffer.from(pair).toString("base64")}` });
	const post = (headers) => server.anonymous.request("POST", "/telephony/events", RING, headers);
	const secret = report.client.token;
	for (const user of ["line", "", "zoë@pbx"])
		assert.equal((await post(basic(`${user}:${secret}`))).status, 204);
	assert.equal((await archive()).length, 1);

	const wrong = ["line:wrong", `${secret}:`, secret, `line:${manager.token}`].map(basic);
	for (const headers of [{}, { authorization: "Basic !" }, ...wrong]) {
		const reply = await post(headers);
		assert.deepEqual([reply.status, reply.headers["www-authenticate"]], [401, 'Basic realm="Phone line"']);
	}
	for (const [method, path] of [
		["GET", "/me"],
		["GET", "/calls/incoming"],
		["PUT", "/telephony/line"],
	]) {
		const reply = await server.anonymous.request(method, path, undefined, basic(`x:${manager.token}`));
		assert.deepEqual([reply.status, reply.headers["www-authenticate"]], [401, undefined], path);
	}
});

test("the missed count covers every page, and only the calls asked for", async () => {
	const { report, manager } = await openWithLine();
	for (let externalId = 0; externalId < 103; externalId++) await ok(report({ externalId, durationSec: 0 }));
	await ok(report({ externalId: "answered", durationSec: 5 }));
	await ok(report({ externalId: "outgoing", direction: "out", durationSec: 0 }));
	await ok(report({ ...RING, startedAt: "2027-03-01T19:00:00+01:00", durationSec: 0 }));
	const { items, missedCount } = await ok(manager.get(`/calls?from=${TODAY}&to=${TODAY}`));
	assert.deepEqual([items.length, missedCount], [100, 103]);
	assert.equal((await ok(manager.get("/calls"))).missedCount, 104);
});

test("a late party's booking is its next one, and a seated party's is not", async () => {
	const { report, overlay, book, pass } = await openWithLine();
	const present = await book({ ...ADA, at: `${TODAY} 12:00` });
	const later = await book({ ...ADA, at: "2027-03-10 19:00" });
	server.now += 60_000;
	await ok(report(RING));
	const nextId = async () => (await overlay())[0].guest.nextBooking.id;
	assert.equal(await nextId(), present.id);
	await pass(present, "seated");
	assert.equal(await nextId(), later.id);
});

test("a call that someone took shows to nobody, whatever the line sends next", async () => {
	const { report, overlay, manager } = await openWithLine();
	await ok(report(RING));
	await ok(manager.post(`/calls/${(await overlay())[0].id}/take`));
	await ok(report(RING));
	await ok(report({ ...RING, externalId: "next" }));
	assert.deepEqual(pluck(await overlay(), "externalId"), ["next"]);
});
