import assert from "node:assert/strict";
import crypto from "node:crypto";
import { syncBuiltinESMExports } from "node:module";
import { test } from "node:test";
import { everyDay, hire, ok, signIn, TEST_VENUE } from "./support/client.js";
import { assertHas, countStatuses, forbidden, invalid } from "./support/expect.js";
import { arrive, openRestaurant } from "./support/restaurant.js";
import { startApp } from "./support/testApp.js";

const server = await startApp();
const newcomer = () => signIn(server, arrive(server)("founder"));

test("whoever creates a venue manages it, and starts with no halls and the page off", async () => {
	const founder = await newcomer();
	const { status, body } = await founder.post("/venue", {
		...TEST_VENUE,
		name: "Café Zoë",
		managerName: "Zoë",
	});
	assert.equal(status, 201);
	assertHas(body, { ...TEST_VENUE, name: "Café Zoë", slug: "cafe-zoe", onlineEnabled: false });
	const { staff, venue } = await ok(founder.get("/me"));
	assertHas(staff, { name: "Zoë", role: "manager", venueId: body.id });
	assert.deepEqual(venue, body);
	assert.deepEqual(await ok(founder.get("/halls")), { items: [], next: null });
});

test("every venue gets an address of its own, whatever its name", async () => {
	const slugs = new Set();
	for (const name of ["Twin", "twin!", "???", "!!!", "Ресторан", "寿司"]) {
		const { slug } = await ok((await newcomer()).post("/venue", { ...TEST_VENUE, name }));
		assert.match(slug, /^[a-z0-9]+(-[a-z0-9]+)*$/);
		slugs.add(slug);
	}
	assert.equal(slugs.size, 6);
});

test("a namesake whose random ending is taken gets another", async (t) => {
	const managers = [await newcomer(), await newcomer(), await newcomer()];
	const endings = ["aaaaaa", "aaaaaa", "bbbbbb"];
	const { randomBytes } = crypto;
	t.mock.method(crypto, "randomBytes", (size) =>
		size === 3 ? Buffer.from(endings.shift(), "hex") : randomBytes(size),
	);
	syncBuiltinESMExports();
	t.after(() => {
		t.mock.restoreAll();
		syncBuiltinESMExports();
	});
	const slugs = [];
	for (const manager of managers)
		slugs.push((await ok(manager.post("/venue", { ...TEST_VENUE, name: "Trio" }))).slug);
	assert.deepEqual(slugs, ["trio", "trio-aaaaaa", "trio-bbbbbb"]);
});

test("a setup sent twice at once makes one venue", async () => {
	const founder = await newcomer();
	const replies = await Promise.all([1, 2].map(() => founder.post("/venue", TEST_VENUE)));
	assert.deepEqual(countStatuses(replies), { 201: 1, 409: 1 });
});

test("a bad setting is refused on its field", async () => {
	const { manager } = await openRestaurant(server);
	for (const [field, value] of [
		["name", " "],
		["timezone", "Mars/Olympus"],
		["timezone", "constructor"],
		["country", "XX"],
		["defaultDurationMin", 481],
		["slotStepMin", 20],
		["onlineMaxParty", 0],
		["hours", { monday: ["12:00", "23:00"] }],
	]) {
		await invalid(manager.patch("/venue", { [field]: value }), field);
	}
	await invalid(manager.patch("/venue", { hours: everyDay(["12:00", "25:00"]) }), "hours.mon.1");
});

test("an edit changes only what it names, and never the page's address", async () => {
	const { manager, venue } = await openRestaurant(server);
	const changes = { name: "Renamed", onlineDaysAhead: 7 };
	assert.deepEqual(await ok(manager.patch("/venue", { ...changes, slug: "other" })), {
		...venue,
		...changes,
		affected: [],
	});
});

test("with sign-up off, invites still work and new venues are refused", async () => {
	const { manager, emailOf } = await openRestaurant(server);
	const closed = await startApp({ env: { VENUE_SIGNUP: "off" }, beside: server });
	await forbidden((await signIn(closed, emailOf("late"))).post("/venue", TEST_VENUE));
	await ok((await hire(closed, manager, { email: emailOf("late") })).get("/halls"));
});
