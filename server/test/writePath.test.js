import assert from "node:assert/strict";
import { test } from "node:test";
import { BOOKING_FIELDS, bookingEditSchema } from "@reservation-book/rules";
import { write } from "../activity/write.js";
import { all, insert, update } from "../db/rows.js";
import { atVenue, venueWhere } from "../venue/venues.js";
import { dumpDatabase } from "./support/dump.js";
import { openRestaurant } from "./support/restaurant.js";
import { startApp } from "./support/testApp.js";

const server = await startApp();

async function newContext() {
	const { venue, hallId } = await openRestaurant(server);
	const { db, now } = server;
	return { db, now, hallId, ...atVenue(await venueWhere(db, "id", venue.id), now) };
}

test("a change that is not logged is an error, and saves nothing", async () => {
	const ctx = await newContext();
	const before = await dumpDatabase(server.db);
	for (const forgetful of [
		({ db, venue }) => insert(db, "tags", { id: "tag", venueId: venue.id, name: "New", color: "#000" }),
		({ db, hallId }) => update(db, "halls", hallId, { name: "Renamed" }),
		({ db, hallId }) => db.deleteFrom("tables").where("hallId", "=", hallId).returning("id").execute(),
	]) {
		await assert.rejects(write(ctx, forgetful), /without calling ctx\.log/);
	}
	assert.deepEqual(await dumpDatabase(server.db), before);
});

test("work that changes nothing answers, and wakes no poller", async () => {
	const ctx = await newContext();
	const result = await write(ctx, async ({ db }) => {
		await db.deleteFrom("tags").where("id", "=", "none").execute();
		return (await all(db.selectFrom("halls").select("name").where("id", "=", ctx.hallId)))[0];
	});
	assert.deepEqual(result, { name: "Main hall" });
	assert.equal((await venueWhere(server.db, "id", ctx.venue.id)).revision, ctx.venue.revision);
});

test("a column is converted as its own table declares, not by its name", async () => {
	const { hallId } = await newContext();
	const hall = server.db.selectFrom("halls").select(["active", "name as hours", "sortOrder as archived"]);
	assert.deepEqual(await all(hall.where("id", "=", hallId)), [
		{ active: true, hours: "Main hall", archived: 0 },
	]);
});

test("every column of a booking is declared, and whatever staff can edit is logged", async () => {
	const { columns } = (await server.db.introspection.getTables()).find(({ name }) => name === "reservations");
	assert.deepEqual(columns.map(({ name }) => name).sort(), [...Object.keys(BOOKING_FIELDS), "seq"].sort());
	const editable = Object.keys(bookingEditSchema.shape).filter(
		(name) => name in BOOKING_FIELDS && name !== "version",
	);
	assert.deepEqual(
		editable.filter((name) => !BOOKING_FIELDS[name].logged),
		[],
	);
});
