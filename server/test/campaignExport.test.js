import assert from "node:assert/strict";
import { test } from "node:test";
import { ok } from "./support/client.js";
import { assertHas, pluck } from "./support/expect.js";
import { readCsv, readExcel } from "./support/files.js";
import { openRestaurant } from "./support/restaurant.js";
import { startApp } from "./support/testApp.js";

const server = await startApp();
const { manager, book, pass, list } = await openRestaurant(server);
const tag = await ok(manager.post("/tags", { name: "Wine; red", color: "#000" }));

const CARDS = {
	"Anna Willing": { adConsent: true, tagIds: [tag.id], birthday: "1990-05-06" },
	"Bert Silent": { tagIds: [tag.id] },
	"Cleo Banned": { adConsent: true, tagIds: [tag.id], listStatus: "black" },
	"Dora Friend": { adConsent: true, listStatus: "white", listReason: "Private reason" },
};
for (const [number, [guestName, card]] of Object.entries(CARDS).entries()) {
	const { guestId } = await pass(
		await book({ guestName, phone: `+49302312500${number}` }),
		"seated",
		"finished",
	);
	await ok(manager.patch(`/guests/${guestId}`, card));
}

const exported = async (query, delimiter) =>
	readCsv((await manager.get(`/guests/export?${query}`)).bytes, delimiter);

test("the export holds only consenting guests who are not blacklisted", async () => {
	const rows = await exported("separator=semicolon", ";");
	assert.deepEqual(pluck(rows, "name"), ["Anna Willing", "Dora Friend"]);
	assertHas(rows[0], { phone: "+493023125000", birthday: "1990-05-06", tags: "Wine; red", visits: "1" });
	assert.doesNotMatch(JSON.stringify(rows), /Private/);
});

test("it follows the list's filters, and the count says how many it will hold", async () => {
	for (const [filter, guests, names] of [
		[`tagId=${tag.id}`, 3, ["Anna Willing"]],
		["q=dora", 1, ["Dora Friend"]],
		["listStatus=black", 1, []],
	]) {
		assert.deepEqual(pluck(await exported(filter), "name"), names);
		assertHas(await ok(manager.get(`/guests/count?${filter}`)), { guests, consenting: names.length });
	}
});

test("it is logged with its size", async () => {
	await exported("");
	const [{ action, changes }] = await list("/activity");
	assert.deepEqual([action, changes.type.to, changes.rows.to], ["export", "campaign", 2]);
});

test("the Excel list holds the same guests, with phones as text and birthdays as dates", async () => {
	const rows = await readExcel((await manager.get("/guests/export?format=xlsx")).bytes);
	assert.deepEqual(pluck(rows, "name"), pluck(await exported(""), "name"));
	assertHas(rows[0], { phone: "+493023125000", birthday: new Date("1990-05-06"), visits: 1 });
});
