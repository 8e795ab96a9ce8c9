import assert from "node:assert/strict";
import { test } from "node:test";
import { sql } from "kysely";
import { referencesIn } from "../db/cascade.js";
import { hire, ok, openVenue } from "./support/client.js";
import { dumpDatabase, tablesHolding } from "./support/dump.js";
import { conflict, refused } from "./support/expect.js";
import { ADA, openRestaurant } from "./support/restaurant.js";
import { berlin, startApp } from "./support/testApp.js";

const server = await startApp();

/** A venue made by mistake, whose founder has been invited to a real one. */
async function mistake() {
	const real = await openRestaurant(server);
	const email = real.emailOf("founder");
	const own = await openVenue(server, { email, venue: { name: "Oops" } });
	const invite = await ok(real.manager.post("/invites", { email, name: "Door Person", role: "hostess" }));
	const founder = own.manager;
	const booking = {
		...ADA,
		partySize: 2,
		source: "phone",
		startAt: berlin("19:00"),
		tableIds: [own.tables.T1],
	};
	return {
		real,
		own,
		founder,
		me: () => ok(founder.get("/me")),
		join: () => founder.post(`/invites/${invite.id}/accept`),
		book: () => founder.post("/reservations", booking),
	};
}

test("joining drops an unused venue whole, and touches no other", async () => {
	const { real, own, founder, me, join } = await mistake();
	await real.book(ADA);
	const partner = await ok(founder.post("/partners", { name: "Hotel", phones: ["+493023125009"] }));
	await ok(founder.post("/tags", { name: "Tag", color: "#000" }));
	await ok(founder.post("/invites", { email: real.emailOf("friend"), name: "Friend", role: "hostess" }));
	await ok(founder.put("/telephony/line"));
	const { staff, obstacleToJoining } = await me();
	assert.equal(obstacleToJoining, null);
	const before = await dumpDatabase(server.db);

	await ok(join());

	const after = await dumpDatabase(server.db);
	const ids = [own.venue.id, own.hallId, staff.id, partner.id, ...Object.values(own.tables)];
	for (const id of ids) assert.deepEqual(tablesHolding(after, id), []);
	const isKept = (row) => !ids.some((id) => row.includes(id));
	const lostRows = (table) => before[table].filter((row) => isKept(row) && !after[table].includes(row));
	// The real venue's revision has moved on, and its invite is used.
	const changed = Object.keys(before).flatMap((table) => lostRows(table).map(() => table));
	assert.deepEqual(changed.sort(), ["invites", "venues"]);
	assert.equal((await me()).venue.id, real.venue.id);
	await refused(join(), 404, "not_found");
});

test("tables that a later release adds are cleared too", async () => {
	const { real, own, join } = await mistake();
	const run = (statement) => sql.raw(statement).execute(server.db);
	await run(`create table shelves (code text primary key, "hallId" text references halls)`);
	await run(`create table jars (shelf text references shelves)`);
	await run(`insert into shelves values ('own', '${own.hallId}'), ('real', '${real.hallId}')`);
	await run(`insert into jars values ('own'), ('real')`);
	await ok(join());
	assert.deepEqual((await run("select shelf from jars")).rows, [{ shelf: "real" }]);
	await run("drop table jars");
	await run("drop table shelves");
});

test("every table leads to a venue by its references, or is known to hold nothing of an unused one", async () => {
	const OF_NO_VENUE = /^(accounts|sessions|sentCodes|sentForms|signInCodes|throttles|kysely_.*|sqlite_.*)$/;
	const SEARCH_INDEX = /^(guests|reservations)_(search|trigrams)/;
	const references = await referencesIn(server.db);
	const reached = new Set(["venues"]);
	for (const table of reached)
		for (const { child, parent } of references) if (parent === table) reached.add(child);
	const others = Object.keys(await dumpDatabase(server.db)).filter((table) => !reached.has(table));
	assert.deepEqual(
		others.filter((table) => !OF_NO_VENUE.test(table) && !SEARCH_INDEX.test(table)),
		[],
	);
});

const USES = {
	bookings: ({ book }) => ok(book()),
	guests: ({ founder }) => ok(founder.post("/guests", { name: "Ada", phones: [ADA.phone] })),
	"a waiting list": ({ founder }) => ok(founder.post("/waitlist", { guestName: "Ada", partySize: 2 })),
	"other staff": ({ founder, real }) => hire(server, founder, { email: real.emailOf("colleague") }),
};

for (const [words, use] of Object.entries(USES)) {
	test(`a venue with ${words} is never dropped, and its manager is told why`, async () => {
		const scene = await mistake();
		await use(scene);
		const before = await dumpDatabase(server.db);
		const { obstacleToJoining } = await scene.me();
		assert.match(obstacleToJoining, new RegExp(`Oops, which has ${words}`));
		await conflict(scene.join(), "in_use");
		assert.equal((await scene.join()).body.message, obstacleToJoining);
		assert.deepEqual(await dumpDatabase(server.db), before);
	});
}

test("a booking that is saved while its venue is given up is never lost", async () => {
	for (let round = 0; round < 6; round++) {
		const { book, join } = await mistake();
		const replies = await Promise.all(round % 2 ? [book(), join()] : [join(), book()]);
		assert.equal(replies.filter(({ status }) => status < 300).length, 1);
	}
});

test("the invites that a demoted manager loses are logged", async () => {
	const { manager, emailOf, list } = await openRestaurant(server);
	const deputy = await hire(server, manager, { email: emailOf("deputy"), role: "manager" });
	const invite = await ok(
		deputy.post("/invites", { email: emailOf("friend"), name: "Friend", role: "owner" }),
	);
	await ok(manager.patch(`/staff/${(await ok(deputy.get("/me"))).staff.id}`, { role: "hostess" }));
	const row = (await list("/activity")).find(({ action }) => action === "delete");
	assert.deepEqual([row.entity, row.entityId, row.changes.name.from], ["invite", invite.id, "Friend"]);
	assert.equal(row.staffId, (await ok(manager.get("/me"))).staff.id);
});
