import assert from "node:assert/strict";
import { test } from "node:test";
import { ok } from "./support/client.js";
import { assertHas, pluck } from "./support/expect.js";
import { readCsv, readExcel } from "./support/files.js";
import { openRestaurant } from "./support/restaurant.js";
import { startApp } from "./support/testApp.js";

const server = await startApp();
const { manager, hostess, book, pass, list } = await openRestaurant(server);

// Today is 4 March 2027, and 90 days ago was 4 December.
const CAME = ["seated", "finished"];
const GUESTS = {
	Anna: { "2026-10-01": CAME, "2026-11-01": CAME, "2026-12-04": CAME, "2027-02-01": ["noshow"] },
	Bert: { "2026-12-05": CAME },
	Cleo: { "2026-09-01": CAME, "2026-09-02": CAME, "2027-03-20": [] },
	Dora: { "2026-08-01": CAME, "2027-03-21": ["cancelled"] },
	Emil: { "2026-08-02": ["noshow"] },
	Fay: { "2026-07-01": CAME },
	Gus: { "2026-07-02": CAME },
};
const ids = {};
for (const [number, [guestName, bookings]] of Object.entries(GUESTS).entries()) {
	for (const [date, statuses] of Object.entries(bookings)) {
		const booking = await book({ guestName, phone: `+49302312500${number}`, at: `${date} 19:00` });
		ids[guestName] = booking.guestId;
		for (const status of statuses) await ok(manager.post(`/reservations/${booking.id}/status`, { status }));
	}
}
const setEarlier = (name, earlierVisits, earlierVisitOn) =>
	server.db
		.updateTable("guests")
		.set({ earlierVisits, earlierVisitOn })
		.where("id", "=", ids[name])
		.execute();
await setEarlier("Fay", 10, "2027-01-15");
await setEarlier("Gus", 1, "2020-01-01");

const edit = (name, fields) => ok(manager.patch(`/guests/${ids[name]}`, fields));
await edit("Anna", { adConsent: true, birthday: "--03-14", email: "anna@example.com" });
await edit("Bert", { adConsent: true, birthday: "2003-12-03" });
await edit("Dora", { adConsent: true, birthday: "1990-03-31", listStatus: "black" });

const names = async (query) => pluck(await list(`/guests?${query}`, hostess), "name").join(" ");

async function namesInPages(query, limit) {
	const found = [];
	let next = "";
	do {
		const page = await ok(hostess.get(`/guests?${query}&limit=${limit}${next && `&cursor=${next}`}`));
		found.push(...pluck(page.items, "name"));
		next = page.next;
	} while (next);
	return found.join(" ");
}

test("the last visit is the latest day that the guest came, here or in an earlier system", async () => {
	assert.deepEqual(
		(await list("/guests")).map(({ name, visits, lastVisitOn }) => [name, visits, lastVisitOn]),
		[
			["Anna", 3, "2026-12-04"],
			["Bert", 1, "2026-12-05"],
			["Cleo", 2, "2026-09-02"],
			["Dora", 1, "2026-08-01"],
			["Emil", 0, null],
			["Fay", 11, "2027-01-15"],
			["Gus", 2, "2026-07-02"],
		],
	);
});

test("each order is the same in pages of any size, with ties by name", async () => {
	for (const [query, expected] of [
		["sort=visits", "Fay Anna Cleo Gus Bert Dora Emil"],
		["sort=lastVisit", "Fay Bert Anna Cleo Dora Gus Emil"],
		["sort=visits&q=3125&notSeenDays=90", "Anna Gus Dora"],
	]) {
		for (const limit of [1, 2, 50]) assert.equal(await namesInPages(query, limit), expected);
	}
});

test("those not seen came before, not since, and have nothing booked", async () => {
	assert.equal(await names("notSeenDays=90"), "Anna Dora Gus");
	assert.equal(await names("notSeenDays=91"), "Dora Gus");
	assert.equal(await names("notSeenDays=30"), "Anna Bert Dora Fay Gus");
});

test("a birthday's month is found with or without its year", async () => {
	assert.equal(await names("birthdayMonth=3"), "Anna Dora");
	assert.equal(await names("birthdayMonth=12"), "Bert");
});

test("a wrong filter, order or cursor is refused", async () => {
	const { next } = await ok(hostess.get("/guests?limit=1"));
	for (const query of ["notSeenDays=0", "birthdayMonth=13", "sort=age", `sort=visits&cursor=${next}`]) {
		assert.equal((await hostess.get(`/guests?${query}`)).status, 422, query);
	}
});

test("the count says why each guest is left out of the campaign", async () => {
	assert.deepEqual(await ok(hostess.get("/guests/count?notSeenDays=90")), {
		guests: 3,
		consenting: 1,
		noConsent: 1,
		blacklisted: 1,
		unreachable: 0,
	});
});

test("the campaign file follows the filter, and only its phones go unguarded", async () => {
	await edit("Anna", { name: "+4930", phones: ["+493023125000", "+493023125050", "+493023125051"] });
	const rows = readCsv((await manager.get("/guests/export?notSeenDays=90")).bytes);
	assert.deepEqual(rows.map(Object.entries), [
		Object.entries({
			name: "'+4930",
			phone: "+493023125000",
			otherPhones: "+493023125050 +493023125051",
			birthday: "'--03-14",
			tags: "",
			visits: "3",
			noShows: "1",
			cancels: "0",
			lastVisitOn: "2026-12-04",
			email: "anna@example.com",
		}),
	]);
	const [row] = await readExcel((await manager.get("/guests/export?format=xlsx&birthdayMonth=3")).bytes);
	assertHas(row, { birthday: "--03-14", lastVisitOn: new Date("2026-12-04") });
});

test("a guest who comes back is no longer among those not seen", async () => {
	const booking = await book({ phone: "+493023125006", at: "12:00" });
	assert.equal(await names("notSeenDays=91"), "Dora");
	await pass(booking, ...CAME);
	assert.equal(await names("notSeenDays=91"), "Dora");
});
