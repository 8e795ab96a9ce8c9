// Three days of one venue, worked out by hand, in the statistics and in the venue report.
import assert from "node:assert/strict";
import { test } from "node:test";
import { ok } from "./support/client.js";
import { assertHas, pluck } from "./support/expect.js";
import { readCsv, readPdf, totalsInPdf } from "./support/files.js";
import { BEN, openRestaurant } from "./support/restaurant.js";
import { startApp } from "./support/testApp.js";

const server = await startApp();
const place = await openRestaurant(server, { tables: { T1: {}, T2: {}, Gone: {} } });
const { manager, hostess, book, pass, travelTo } = place;
const { id: partnerId } = await place.addPartner("Hotel Astoria");
const came = async (booking) => pass(await booking, "seated", "finished");
await place.goOnline();

await travelTo("2027-02-28 12:00");
await came(book({ at: "2027-02-28 19:00", partySize: 7, on: ["T1", "T2"], note: "Private note" }));
await came(book({ at: "2027-02-28 13:00", partySize: 3, on: ["Gone"], ...BEN }, manager));
await travelTo("2027-03-01 23:00");
await pass(await book({ at: "2027-03-01 19:00", partySize: 4, partnerId }), "noshow");
await pass(await book({ at: "2027-03-01 19:00" }), "cancelled");
await travelTo("12:00");
await ok(place.edit(await came(book({ at: "12:00", partySize: 4, partnerId })), { arrivedSize: 2 }));
await book({ source: "walkin", on: ["T2"], partySize: 2 }, manager);
await ok(manager.put("/tables", { items: [{ id: place.tables.Gone, active: false }] }));
await ok(place.askOnline({ partySize: 3 }));
await came(book({ at: "2027-02-27 19:00" }));

const PERIOD = "from=2027-02-28&to=2027-03-31";
const staffIdOf = async (member) => (await ok(member.get("/me"))).staff.id;

test("the figures match the bookings", async () => {
	assertHas(await ok(manager.get(`/stats?${PERIOD}`)), {
		bookings: 7,
		covers: 7 + 3 + 2 + 2,
		noShowRate: 1 / 5,
		averagePartySize: 14 / 4,
		// Three finished, on the two tables left by the end of the first day, over the five open days up to today.
		turnover: 3 / (2 * 5),
		bySource: [
			{ source: "phone", bookings: 3, covers: 10 },
			{ source: "partner", bookings: 2, covers: 2 },
			{ source: "online", bookings: 1, covers: 0 },
			{ source: "walkin", bookings: 1, covers: 2 },
		],
		byStaff: [
			{ staffId: await staffIdOf(hostess), name: "Test Hostess", bookings: 4, covers: 9 },
			{ staffId: await staffIdOf(manager), name: "Test Manager", bookings: 2, covers: 5 },
			{ staffId: null, name: "Online", bookings: 1, covers: 0 },
		],
	});
	assertHas((await ok(manager.get(`/reports?type=partners&${PERIOD}&format=json`))).totals, {
		bookings: 2,
		covers: 2,
	});
});

test("a ratio with nothing under it is null", async () => {
	const nothing = { covers: 0, averagePartySize: null };
	assertHas(await ok(manager.get("/stats?from=2027-03-01&to=2027-03-01")), {
		...nothing,
		bookings: 2,
		noShowRate: 1,
		turnover: 0,
	});
	assertHas(await ok(manager.get("/stats?from=2027-04-01&to=2027-04-30")), {
		...nothing,
		bookings: 0,
		noShowRate: null,
		turnover: null,
		bySource: [],
		byStaff: [],
	});
});

test("the venue's CSV lists every booking across months with tables, source, partner and staff member", async () => {
	const { bytes, body, headers } = await manager.get(`/reports?type=venue&${PERIOD}&format=csv`);
	const rows = readCsv(bytes);
	assert.deepEqual(
		rows.map(({ date, tables, source, partner, takenBy }) => [date, tables, source, partner, takenBy]),
		[
			["2027-02-28", "Gone", "phone", "", "Test Manager"],
			["2027-02-28", "T1 + T2", "phone", "", "Test Hostess"],
			["2027-03-01", "T1", "partner", "Hotel Astoria", "Test Hostess"],
			["2027-03-01", "T1", "phone", "", "Test Hostess"],
			["2027-03-04", "T1", "partner", "Hotel Astoria", "Test Hostess"],
			["2027-03-04", "T2", "walkin", "", "Test Manager"],
			["2027-03-04", "T1", "online", "", "Online"],
		],
	);
	assert.equal(body.lastIndexOf("\uFEFF"), 0);
	assert.match(headers["content-disposition"], /"test-kitchen_2027-02-28_2027-03-31\.csv"/);
	assert.deepEqual(
		pluck((await ok(manager.get(`/reports?type=venue&${PERIOD}&format=json`))).rows, "id"),
		pluck(rows, "id"),
	);
});

test("the venue's PDF carries the statistics", async () => {
	const text = await readPdf((await manager.get(`/reports?type=venue&${PERIOD}&format=pdf`)).bytes);
	assertHas(totalsInPdf(text), { bookings: 7, came: 4, noShows: 1, cancelled: 1, open: 1, covers: 14 });
	for (const words of [
		"20.0% No-show rate",
		"3.5 Average party size",
		"0.30 Table turnover",
		"Test Hostess 4 9",
		"T1 + T2",
	]) {
		assert.ok(text.includes(words), words);
	}
});
