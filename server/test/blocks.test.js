import assert from "node:assert/strict";
import { test } from "node:test";
import { v7 as newId } from "uuid";
import { ok } from "./support/client.js";
import { assertHas, conflict, countStatuses, invalid, pluck, refused } from "./support/expect.js";
import { openRestaurant } from "./support/restaurant.js";
import { berlin, startApp, TODAY } from "./support/testApp.js";

const server = await startApp();

async function open() {
	const place = await openRestaurant(server);
	const { hostess, tables, list } = place;
	const tryBlock = ({ on = ["T1"], at = "18:00", until = "20:00", ...fields } = {}) =>
		hostess.post("/blocks", {
			tableIds: on.map((label) => tables[label]),
			startAt: berlin(at),
			endAt: berlin(until),
			...fields,
		});
	async function offeredAt(at, date = TODAY) {
		const slots = await list(`/availability?date=${date}&partySize=2`);
		return slots.find(({ startAt }) => startAt === berlin(`${date} ${at}`))?.tableIds ?? null;
	}
	return { ...place, tryBlock, offeredAt, block: (fields) => ok(tryBlock(fields)) };
}

test("a blocked table is not offered for any visit that touches the block, until it is lifted", async () => {
	const { block, offeredAt, tables, hostess, list } = await open();
	assert.deepEqual(await offeredAt("19:00"), [tables.T1]);
	const { id } = await block();
	const offers = [];
	for (const at of ["16:00", "16:30", "19:30", "20:00"]) offers.push(...(await offeredAt(at)));
	assert.deepEqual(offers, [tables.T1, tables.T2, tables.T2, tables.T1]);

	assert.equal((await hostess.delete(`/blocks/${id}`)).status, 204);
	assert.deepEqual([await offeredAt("19:00"), await list("/blocks")], [[tables.T1], []]);
	await refused(hostess.delete(`/blocks/${id}`), 404, "not_found");
});

test("a hall blocked all winter has no room online, and room again the day after", async () => {
	const { block, goOnline, askOnline, offeredAt, list, venue } = await open();
	await goOnline();
	await block({ on: ["T1", "T2"], at: "00:00", until: "2027-09-01 00:00" });
	const online = `/public/availability?venue=${venue.slug}&date=${TODAY}&partySize=2`;
	assert.deepEqual(await list(online, server.anonymous), []);
	await conflict(askOnline(), "no_tables");
	assert.equal(await offeredAt("19:00", "2027-08-31"), null);
	assert.notEqual(await offeredAt("19:00", "2027-09-01"), null);
});

test("an online request gets the table that is not blocked", async () => {
	const { block, goOnline, askOnline, day, tables } = await open();
	await goOnline();
	await block();
	await ok(askOnline());
	assert.deepEqual(pluck(await day(), "tableIds"), [[tables.T2]]);
});

test("a request that races a block is refused or reported", async () => {
	const { block, goOnline, askOnline, day, offeredAt } = await open();
	await goOnline();
	await offeredAt("19:00");
	const [{ affected }] = await Promise.all([block({ on: ["T1", "T2"] }), askOnline()]);
	assert.deepEqual(pluck(affected, "id"), pluck(await day(), "id"));
});

test("staff may book or move to a blocked table, with a warning", async () => {
	const { block, book, edit, tables } = await open();
	await block();
	assert.deepEqual((await book({ at: "17:00" })).warnings, ["blocked"]);
	assert.deepEqual((await book({ at: "21:00" })).warnings, []);
	const elsewhere = await book({ on: ["T2"] });
	assert.deepEqual(elsewhere.warnings, []);
	assert.deepEqual((await ok(edit(elsewhere, { tableIds: [tables.T1] }))).warnings, ["blocked"]);
});

test("a block cancels nothing, and lists the parties that it catches", async () => {
	const { block, book, pass, reread } = await open();
	const late = await book({ at: "19:00" });
	const early = await book({ at: "17:00" });
	await book({ at: "21:00" });
	await book({ at: "14:00" });
	await book({ on: ["T2"] });
	await pass(await book({ at: "16:00", until: "17:00" }), "cancelled");
	const { affected } = await block({ at: "16:00", until: "21:00" });
	assert.deepEqual(pluck(affected, "id"), [early.id, late.id]);
	assertHas(await reread(late), { status: "confirmed", version: late.version });
});

test("a party still seated past its end is caught by a block that starts now", async () => {
	const { block, book, pass, travelTo } = await open();
	const party = await pass(await book({ at: "12:00" }), "seated");
	await travelTo("14:30");
	assert.deepEqual(pluck((await block({ at: "14:30" })).affected, "id"), [party.id]);
	assert.deepEqual((await block({ at: "18:00" })).affected, []);
});

test("a retry makes one block and one log row, and other details under its id are refused", async () => {
	const { tryBlock, list, book } = await open();
	const [id, booking] = [newId(), await book()];
	const replies = await Promise.all([
		tryBlock({ id, on: ["T1", "T2"], reason: "Rain" }),
		tryBlock({ id, on: ["T2", "T1"], reason: " Rain " }),
	]);
	assert.deepEqual(countStatuses(replies), { 200: 1, 201: 1 });
	for (const { body } of replies) assert.deepEqual(pluck(body.affected, "id"), [booking.id]);
	await conflict(tryBlock({ id }), "duplicate");
	assert.deepEqual(pluck(await list("/blocks"), "id"), [id]);
	assert.equal((await list("/activity")).filter(({ entity }) => entity === "block").length, 1);
});

test("the log keeps a lifted block's tables and times, but not its reason", async () => {
	const { block, hostess, list, tables } = await open();
	const { id } = await block({ reason: "Ada's wedding" });
	await ok(hostess.delete(`/blocks/${id}`));
	const log = await list("/activity");
	assert.deepEqual(log[0].changes, {
		tableIds: { from: [tables.T1], to: null },
		startAt: { from: berlin("18:00"), to: null },
		endAt: { from: berlin("20:00"), to: null },
	});
	assert.doesNotMatch(JSON.stringify(log), /wedding/);
});

test("each mistake is named on its field", async () => {
	const { tryBlock } = await open();
	await invalid(tryBlock({ until: "17:00" }), "endAt");
	await invalid(tryBlock({ until: "18:00" }), "endAt");
	await invalid(tryBlock({ until: "2035-01-01 00:00" }), "endAt");
	await invalid(tryBlock({ on: [] }), "tableIds");
	await invalid(tryBlock({ tableIds: [newId()] }), "tableIds");
});

test("blocks count in no statistic, and old ones leave the list unless asked for", async () => {
	const { block, book, pass, manager, list, travelTo } = await open();
	await pass(await book({ at: "12:00" }), "seated", "finished");
	const stats = () => ok(manager.get(`/stats?from=${TODAY}&to=${TODAY}`));
	const before = await stats();
	const { id } = await block({ on: ["T1", "T2"] });
	assert.deepEqual(await stats(), before);
	await travelTo("2027-06-01 12:00");
	assert.deepEqual([await list("/blocks"), pluck(await list(`/blocks?from=${TODAY}`), "id")], [[], [id]]);
});

test("availability follows a new booking, and the clock while a party overstays", async () => {
	const { book, pass, offeredAt, travelTo, tables } = await open();
	assert.deepEqual(await offeredAt("13:00"), [tables.T1]);
	await pass(await book({ at: "12:00" }), "seated");
	assert.deepEqual([await offeredAt("13:00"), await offeredAt("14:30")], [[tables.T2], [tables.T1]]);
	await travelTo("14:20");
	assert.deepEqual(await offeredAt("14:30"), [tables.T2]);
});
