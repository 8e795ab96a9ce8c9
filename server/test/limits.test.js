// The limits on sign-in codes and public posts are tested with those features.
import assert from "node:assert/strict";
import { test } from "node:test";
import { v7 as newId } from "uuid";
import { ok } from "./support/client.js";
import { invalid, pluck, refused } from "./support/expect.js";
import { readCsv } from "./support/files.js";
import { openRestaurant } from "./support/restaurant.js";
import { startApp, TODAY } from "./support/testApp.js";

const server = await startApp();

test("a request body holds at most 1 MB", async () => {
	const { hostess, draft } = await openRestaurant(server);
	const padded = (bytes) => hostess.post("/reservations", JSON.stringify(draft()).padEnd(bytes));
	assert.match((await refused(padded(2 ** 20 + 1), 413, "too_large")).message, /1 MB/);
	await ok(padded(2 ** 20));
});

test("a name holds 120 characters, and a note or wishes 2,000, in any script", async () => {
	const { tryBooking, book, pass } = await openRestaurant(server);
	for (const letter of ["x", "Ж", "𠮷"]) {
		for (const [field, most] of Object.entries({ guestName: 120, note: 2000, wishes: 2000 })) {
			const { message } = await invalid(tryBooking({ [field]: letter.repeat(most + 1) }), field);
			assert.ok(message.includes(most.toLocaleString("en")), message);
			const saved = await pass(await book({ [field]: letter.repeat(most) }), "cancelled");
			assert.equal(saved[field], letter.repeat(most));
		}
	}
});

test("a venue has at most 500 active tables, and a party at most 500 people", async () => {
	const tables = Object.fromEntries(Array.from({ length: 500 }, (_, number) => [`T${number}`, {}]));
	const place = await openRestaurant(server, { tables });
	const oneMore = { id: newId(), hallId: place.hallId, label: "Extra", maxSeats: 2 };
	assert.match((await invalid(place.manager.put("/tables", { items: [oneMore] }))).message, /500 tables/);
	await ok(place.manager.put("/tables", { items: [oneMore, { id: place.tables.T0, active: false }] }));

	const on = Object.keys(tables).slice(1, 200);
	assert.match((await invalid(place.tryBooking({ on, partySize: 501 }), "partySize")).message, /500/);
	await place.book({ on, partySize: 500 });
});

test("a report or statistics period covers at most 5 years", async () => {
	const { manager } = await openRestaurant(server);
	for (const url of ["/stats?", "/reports?type=venue&format=csv&", "/reports?type=partners&"]) {
		await ok(manager.get(`${url}from=2023-01-01&to=2027-12-31`));
		assert.match(
			(await invalid(manager.get(`${url}from=2023-01-01&to=2028-01-01`), "to")).message,
			/5 years/,
		);
	}
});

test("past 20,000 rows a PDF is refused, while the CSV and the lists lose none", async () => {
	const { manager, book, pass, addPartner } = await openRestaurant(server);
	const { id: partnerId } = await addPartner("Busy Portal");
	const { id } = await pass(await book({ partnerId }), "cancelled");
	const { seq, ...row } = await server.db
		.selectFrom("reservations")
		.selectAll()
		.where("id", "=", id)
		.executeTakeFirst();
	const copies = (serviceDate) =>
		Array.from({ length: 500 }, () => ({ ...row, id: newId(), serviceDate, searchKey: "" }));
	for (let batch = 0; batch < 40; batch++) {
		await server.db
			.insertInto("reservations")
			.values(copies(batch < 3 ? TODAY : "2027-03-10"))
			.execute();
	}

	const report = (type, format) =>
		manager.get(
			`/reports?type=${type}&partnerId=${partnerId}&from=2027-03-01&to=2027-03-31&format=${format}`,
		);
	for (const type of ["partner", "venue"]) {
		assert.match((await invalid(report(type, "pdf"), "format")).message, /20,000 rows.*20,001/);
	}
	assert.equal(readCsv((await report("partner", "csv")).bytes).length, 20_001);

	const oneDay = await ok(manager.get(`/reservations?from=${TODAY}&to=${TODAY}`));
	assert.deepEqual([oneDay.items.length, oneDay.next], [1501, null]);
	const paged = [];
	for (let cursor = ""; cursor !== null;) {
		const page = await ok(manager.get(`/reservations?from=${TODAY}&to=2027-03-05&cursor=${cursor}`));
		paged.push(...page.items);
		cursor = page.next;
	}
	assert.deepEqual(pluck(paged, "id"), pluck(oneDay.items, "id"));
});
