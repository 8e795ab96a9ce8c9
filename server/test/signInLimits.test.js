// The limits on codes, as a stranger meets them and as the manager whom the stranger names does.
import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY, HOUR, MINUTE } from "@reservation-book/rules";
import { ok } from "./support/client.js";
import { dumpDatabase } from "./support/dump.js";
import { countStatuses, pluck, refused } from "./support/expect.js";
import { arrive, openRestaurant } from "./support/restaurant.js";
import { startApp } from "./support/testApp.js";

const server = await startApp();

const ask = (email) => server.anonymous.post("/auth/code", { email });
const verify = (email, code, app = server) => app.anonymous.post("/auth/verify", { email, code });
const tooMany = (pending) => refused(pending, 429, "too_many");
const times = (count, work) => Promise.all(Array.from({ length: count }, (_, at) => work(at)));

let addresses = 0;
const moveElsewhere = () => (server.ip = `2001:db8:ffff:${(++addresses).toString(16)}::1`);

const sent = new Set();
async function newCode(email) {
	await ok(ask(email));
	sent.add(server.codeFor(email));
	return server.codeFor(email);
}
const wrongCode = () => ["000000", "000001", "000002"].find((code) => !sent.has(code));

test("a stranger who spends a manager's limits from one address costs the manager nothing", async () => {
	const email = arrive(server)("manager");
	for (let asked = 0; asked < 5; asked++) await newCode(email);
	await tooMany(ask(email));
	assert.deepEqual(countStatuses(await times(25, () => verify(email, wrongCode()))), { 422: 20, 429: 5 });
	moveElsewhere();
	await ok(verify(email, await newCode(email)));
});

test("guesses from any number of addresses end at 200 a day, and the long code still signs in", async () => {
	const other = await startApp({ beside: server });
	const email = arrive(server)("besieged");
	await newCode(email);
	const code = await newCode(email);
	const replies = [];
	for (let round = 0; round < 12; round++) {
		other.ip = moveElsewhere();
		replies.push(...(await times(10, (at) => verify(email, wrongCode(), at % 2 ? other : server))));
	}
	// Each guess was tried against two codes.
	assert.deepEqual(countStatuses(replies), { 422: 100, 429: 20 });
	assert.match((await tooMany(verify(email, code))).message, /long code/);
	await ok(verify(email, server.longCodeFor(email)));
	await refused(verify(email, server.longCodeFor(email)), 422, "bad_code");
	server.now += DAY;
	await ok(verify(email, await newCode(email)));
});

test("an inbox gets 10 codes in 10 minutes, and whoever is refused one has those", async () => {
	const email = arrive(server)("flooded");
	const first = await newCode(email);
	for (let asked = 1; asked < 10; asked++) {
		moveElsewhere();
		await newCode(email);
	}
	moveElsewhere();
	server.now += 9 * MINUTE;
	const reply = await ask(email);
	assert.equal((await tooMany(reply)).codeSent, true);
	assert.equal(reply.headers["retry-after"], "60");
	await ok(verify(email, first));
	server.now += MINUTE;
	await ok(ask(email));
});

test("a network address is sent 100 codes in 15 minutes, whatever it claims to forward", async () => {
	const emailOf = arrive(server);
	for (let asked = 0; asked < 100; asked++) await ok(ask(emailOf(`crowd${asked}-`)));
	const forwarded = { "x-forwarded-for": "198.51.100.7" };
	const oneMore = server.anonymous.request("POST", "/auth/code", { email: emailOf("last") }, forwarded);
	assert.match((await tooMany(oneMore)).message, /100 sign-in codes/);
	server.ip = server.ip.replace(/::1$/, "::beef");
	await tooMany(ask(emailOf("same-network")));
	moveElsewhere();
	await ok(ask(emailOf("elsewhere")));
});

test("wrong codes from one network address end at 100, add one row, and spare the long code", async () => {
	const emailOf = arrive(server);
	await newCode(emailOf("colleague"));
	const rows = async () => (await dumpDatabase(server.db)).throttles.length;
	const before = await rows();
	const replies = await times(130, (at) => verify(emailOf(`nobody${at}-`), "123456"));
	assert.deepEqual(countStatuses(replies), { 422: 100, 429: 30 });
	assert.equal(await rows(), before + 1);
	await ok(verify(emailOf("colleague"), server.longCodeFor(emailOf("colleague"))));
});

test("after the clock steps back, limits and codes keep their usual length", async () => {
	const email = arrive(server)("early");
	const codes = await times(5, () => newCode(email));
	await tooMany(ask(email));
	server.now += 10 * MINUTE - 2 * HOUR;
	await refused(verify(email, codes[0]), 422, "bad_code");
	await ok(verify(email, await newCode(email)));
});

test("after the clock steps back, an earlier call stops ringing and never rings again", async () => {
	const { connectLine, list, hostess } = await openRestaurant(server);
	const report = await connectLine();
	const ringing = async () => pluck(await list("/calls/incoming", hostess), "externalId");
	await ok(report({ externalId: "before" }));
	const [{ startedAt }] = await list("/calls");
	server.now -= 2 * HOUR;
	await ok(report({ externalId: "after" }));
	assert.deepEqual(await ringing(), ["after"]);
	server.now += 2 * HOUR;
	assert.deepEqual(await ringing(), []);
	await ok(report({ externalId: "before", durationSec: 30 }));
	assert.equal((await list("/calls"))[0].startedAt, startedAt);
});
