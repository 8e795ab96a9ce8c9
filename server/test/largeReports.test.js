// Reports of many batches. The server's heap is too small to hold all of their rows at once.
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { addDays, DAY, HOUR } from "@reservation-book/rules";
import { v7 as newId } from "uuid";
import { connect } from "../db/connect.js";
import { insert } from "../db/rows.js";
import { atOneMoment } from "../reports/batches.js";
import { bookingBatches } from "../reports/bookingRows.js";
import { clientOf, ok } from "./support/client.js";
import { invalid, pluck } from "./support/expect.js";
import { readCsv, readExcel, readPdfPages } from "./support/files.js";
import { openRestaurant } from "./support/restaurant.js";
import { startServer } from "./support/serverProcess.js";
import { startApp, TODAY } from "./support/testApp.js";

const [DAYS, PER_DAY] = [200, 250];
const HEAP_MB = 64;

after(() => small.stop());
const server = await startApp();
// The server with the small heap runs on the real clock, and must accept the same session.
server.now = Date.now();
const { manager, addPartner, venue, tables } = await openRestaurant(server);
const { id: partnerId } = await addPartner("Busy Portal");
const startAt = new Date(server.now + DAY).toISOString().replace(/T.*/, "T17:00:00Z");
const draft = {
	guestName: "Zoë",
	phone: "+491701234567",
	partySize: 2,
	source: "phone",
	tableIds: [tables.T1],
};
const original = await ok(manager.post("/reservations", { ...draft, startAt }));
const bookings = () => server.db.selectFrom("reservations").selectAll();
const { seq, ...model } = await bookings().where("id", "=", original.id).executeTakeFirst();

const dateOf = (day) => addDays(TODAY, day);
const ids = Array.from({ length: DAYS * PER_DAY }, () => newId());
await server.db.transaction().execute(async (db) => {
	for (let day = 0; day < DAYS; day++) {
		const start = Date.parse(`${dateOf(day)}T17:00Z`);
		const when = { serviceDate: dateOf(day), startAt: start, endAt: start + HOUR };
		const copy = { ...model, ...when, status: "cancelled", source: "partner", partnerId, searchKey: "" };
		const rows = ids.slice(day * PER_DAY, (day + 1) * PER_DAY).map((id) => ({ ...copy, id }));
		await db.insertInto("reservations").values(rows).execute();
	}
	await db.deleteFrom("reservations").where("id", "=", original.id).execute();
});

const command = [process.execPath, `--max-old-space-size=${HEAP_MB}`, "server/cli.js", "serve"];
const small = await startServer(server.storageEnv, { command, cwd: new URL("../..", import.meta.url) });

const urlOf = (type, format, days = DAYS) =>
	`/reports?type=${type}&partnerId=${partnerId}&format=${format}&from=${TODAY}&to=${dateOf(days - 1)}`;
const report = (...request) => clientOf(small.send, manager.token).get(urlOf(...request));
const change = (id, values) =>
	server.db.updateTable("reservations").set(values).where("id", "=", id).execute();

test("50,000 rows come as JSON in a small heap, each once and in order", async () => {
	const { rows, totals, stats } = await ok(report("venue", "json"));
	assert.deepEqual(pluck(rows, "id"), ids);
	assert.deepEqual([totals.bookings, stats.bookings], [50_000, 50_000]);
});

test("a file states its size, whether or not it is compressed on the way", async () => {
	const [zipped, plain] = [await report("venue", "csv", 20), await manager.get(urlOf("venue", "csv", 20))];
	assert.equal(zipped.headers["content-encoding"], "gzip");
	assert.equal(Number(zipped.headers["x-file-size"]), zipped.bytes.length);
	assert.equal(Number(plain.headers["content-length"]), plain.bytes.length);
	assert.deepEqual(pluck(readCsv(zipped.bytes), "id"), ids.slice(0, 5000));
});

test("a PDF of several batches has every row, and every page numbered", async () => {
	const reply = await report("partner", "pdf", 5);
	assert.equal(Number(reply.headers["x-file-size"]), reply.bytes.length);
	const pages = await readPdfPages(reply.bytes);
	pages.forEach((page, at) => assert.ok(page.includes(`Page ${at + 1} of ${pages.length}`), page));
	assert.equal(pages.join().match(/Zoë/g).length, 1250);
});

test("an Excel file of several batches has every row, and one past the limit is refused", async () => {
	assert.deepEqual(
		pluck(await readExcel((await report("venue", "xlsx", 5)).bytes), "id"),
		ids.slice(0, 1250),
	);
	const { message } = await invalid(report("venue", "xlsx", 41), "format");
	assert.match(message, /An Excel file holds at most 10,000 rows.*Use CSV/);
});

test("a failure in a late batch is an error, and no file is logged", async () => {
	await change(ids[5000], { createdAt: Number.MAX_SAFE_INTEGER });
	const reply = await report("partner", "csv", 21);
	await change(ids[5000], { createdAt: model.createdAt });
	assert.deepEqual([reply.status, reply.headers["content-disposition"]], [500, undefined]);
	assert.deepEqual((await ok(report("partner", "json", 21))).exports, []);
});

test("a booking moved while a report is being read appears once", async (t) => {
	const db = await connect({ ...server.settings.database, readonly: true });
	t.after(() => db.destroy());
	const read = [];
	await atOneMoment({ db, venue }, async (ctx) => {
		for await (const batch of bookingBatches(ctx, { from: TODAY, to: dateOf(9) }, ({ id }) => id)) {
			read.push(...batch);
			await change(ids[0], { serviceDate: dateOf(9) });
		}
	});
	await change(ids[0], { serviceDate: TODAY });
	assert.deepEqual(read, ids.slice(0, 2500));
});

test("a large file is compared with the book, also when a booking has moved to another month", async () => {
	const [resized, moved, taken, late] = [ids[10], ids[20_000], ids[40_000], ids[45_000]];
	const elsewhere = { source: "phone", partnerId: null };
	await change(late, elsewhere);
	await ok(report("partner", "csv"));
	await change(resized, { partySize: 3 });
	await change(moved, { serviceDate: dateOf(150) });
	await change(taken, elsewhere);
	await change(late, { source: "partner", partnerId });

	const [{ rowCount, added, changed, removed, sentAs }] = (await ok(report("partner", "json"))).exports;
	assert.deepEqual([rowCount, added, changed, removed], [49_999, [late], [resized, moved], [taken]]);
	assert.deepEqual(
		sentAs.map(({ id, date, partySize }) => [id, date, partySize]),
		[
			[resized, TODAY, 2],
			[moved, dateOf(80), 2],
			[taken, dateOf(160), 2],
		],
	);
});

test("a large file that the first release remembered is still compared", async () => {
	const { rows } = await ok(report("partner", "json", 10));
	const snapshot = rows.map((row) => [row.id, row.date, row.time, row.partySize, row.covers, row.status]);
	const file = { partnerId, fromDate: TODAY, toDate: dateOf(9), format: "csv", at: server.now };
	await insert(server.db, "partnerFiles", { ...file, staffId: model.createdBy, snapshot });
	await change(ids[1200], { partySize: 4 });
	const [{ rowCount, added, changed, removed }] = (await ok(report("partner", "json", 10))).exports;
	assert.deepEqual([rowCount, added, changed, removed], [2500, [], [ids[1200]], []]);
});

test("a campaign list of several batches holds each guest once", async () => {
	const card = await server.db.selectFrom("guests").selectAll().executeTakeFirst();
	const phones = Array.from({ length: 2500 }, (_, number) => `+4917120${10_000 + number}`);
	for (let at = 0; at < phones.length; at += 500) {
		const owners = phones.slice(at, at + 500).map((phone) => ({ phone, guestId: newId() }));
		const cards = owners.map(({ guestId }) => ({ ...card, seq: undefined, id: guestId, adConsent: 1 }));
		await server.db.insertInto("guests").values(cards).execute();
		const numbers = owners.map((owner) => ({ ...owner, venueId: venue.id, position: 0 }));
		await server.db.insertInto("guestPhones").values(numbers).execute();
	}
	const listed = pluck(readCsv((await manager.get("/guests/export")).bytes), "phone");
	assert.deepEqual(
		listed.map((cell) => cell.replace("'", "")),
		phones,
	);
});
