import assert from "node:assert/strict";
import { test } from "node:test";
import { inflateRawSync } from "node:zlib";
import { v7 as newId } from "uuid";
import { ok } from "./support/client.js";
import { dumpDatabase, tablesHolding } from "./support/dump.js";
import { assertHas, conflict, countStatuses, invalid, pluck, refused } from "./support/expect.js";
import { readCsv, readPdf } from "./support/files.js";
import { ADA } from "./support/restaurant.js";
import { assertFilesAgree, FEBRUARY, JANUARY, MARCH, openAfterQuarter } from "./support/statements.js";
import { berlin, startApp } from "./support/testApp.js";

const server = await startApp();

/** The hotel earns 3.00 a cover, and sent Ada's party of 4 in January. */
async function openWithHotel() {
	const place = await openAfterQuarter(server);
	const hotel = await place.addPartner("Hotel");
	await place.setTerms(hotel, { from: "2027-01-01", perCover: 300 });
	return { ...place, hotel, ada: await place.visit(hotel, "01-10", 4, { ...ADA, partnerRef: "00123" }) };
}

test("a bad period is refused with its cause, for one partner or all", async () => {
	const { manager, hotel, tryClosing, close } = await openWithHotel();
	const causes = [
		[{ from: "2027-04-01", to: "2027-04-10" }, "to", /not over yet.*2027-04-09/],
		[{ from: "2027-02-01", to: "2027-01-31" }, "to", /ends before it starts/],
		[{ from: "2027-02-01", to: "2027-02-29" }, "to", /date that exists/],
		[{ from: "2020-01-01", to: "2027-01-31" }, "to", /at most 5 years/],
		[{ to: "2027-01-31" }, "from", /YYYY-MM-DD/],
	];
	for (const [period, field, cause] of causes) {
		assert.match((await invalid(tryClosing(hotel, period), field)).fields[field], cause);
		assert.match((await invalid(manager.post("/statements", period), field)).fields[field], cause);
	}
	const { id } = await close(hotel, JANUARY);
	assertHas(await conflict(tryClosing(hotel, { ...FEBRUARY, from: JANUARY.to }), "period_overlap"), {
		message: "Statement 1 already covers 2027-01-01 to 2027-01-31.",
		statementId: id,
	});
});

test("a day that runs past midnight is not over until the venue closes", async () => {
	const hours = { wed: ["12:00", "03:00"] };
	const { manager, venue, hotel, travelTo, tryClosing, close } = await openWithHotel();
	await ok(manager.patch("/venue", { hours: { ...venue.hours, ...hours } }));
	await travelTo("2027-04-01 01:00");
	await invalid(tryClosing(hotel, MARCH), "to");
	await travelTo("2027-04-01 11:00");
	assertHas(await close(hotel, MARCH), { number: 1 });
});

test("a retry gives the same statement, and two devices cannot both close a period", async () => {
	const { hotel, tryClosing, ledgerOf } = await openWithHotel();
	const request = { id: newId(), ...JANUARY };
	const retries = await Promise.all([1, 2, 3].map(() => tryClosing(hotel, request)));
	assert.deepEqual(countStatuses(retries), { 200: 2, 201: 1 });
	for (const { body } of retries) assert.deepEqual(body, retries[0].body);
	await invalid(tryClosing(hotel, { ...request, ...MARCH }), "id");
	assert.deepEqual(countStatuses(await Promise.all([1, 2, 3].map(() => tryClosing(hotel, FEBRUARY)))), {
		201: 1,
		409: 2,
	});
	assert.deepEqual(pluck((await ledgerOf(hotel)).items, "number"), [2, 1]);
});

test("two periods closed at once carry a correction once", async () => {
	const { hotel, ada, close, correct } = await openWithHotel();
	await close(hotel, JANUARY);
	await correct(ada, { arrivedSize: 3 });
	const both = await Promise.all([close(hotel, FEBRUARY), close(hotel, MARCH)]);
	assert.deepEqual(pluck(both, "total").sort(), [-300, 0]);
	assert.deepEqual(pluck(both, "number").sort(), [2, 3]);
});

test("only the latest unpaid statement is withdrawn: its corrections wait again and its number is spent", async () => {
	const { manager, hotel, ada, close, tryClosing, correct, mark, withdraw, ledgerOf } = await openWithHotel();
	const january = await close(hotel, JANUARY);
	await correct(ada, { arrivedSize: 3 });
	const february = await close(hotel, FEBRUARY);
	await conflict(withdraw(january), "not_latest");
	assertHas(await ok(mark(february, { paidOn: "2027-03-02" })), { state: "paid", canWithdraw: false });
	await conflict(withdraw(february), "paid");
	await ok(mark(february, { paidOn: null }));
	await ok(withdraw(february));

	await refused(manager.get(`/statements/${february.id}`), 404, "not_found");
	await conflict(tryClosing(hotel, { id: february.id, ...FEBRUARY }), "withdrawn");
	const { items, waiting, unpaid } = await ledgerOf(hotel);
	assertHas(items[0], { id: january.id, isChanged: true, canWithdraw: true });
	assertHas(waiting[0], { guestName: ADA.guestName, amount: -300, reason: "3 covers, not 4" });
	assert.equal(unpaid, 1200);
	assertHas(await close(hotel, FEBRUARY), { number: 3, amount: 0, total: -300 });
});

test("a statement is marked sent and paid on dates that have come", async () => {
	const { hotel, close, mark } = await openWithHotel();
	const statement = await close(hotel, JANUARY);
	await invalid(mark(statement, { paidOn: "2027-04-11" }), "paidOn");
	assertHas(await ok(mark(statement, { sentOn: "2027-04-09" })), { state: "sent", paidOn: null });
	assertHas(await ok(mark(statement, { paidOn: "2027-04-10" })), { state: "paid", sentOn: "2027-04-09" });
	assertHas(await ok(mark(statement, { sentOn: null, paidOn: null })), { state: "closed" });
});

test("each kind of correction is explained, and one that is undone leaves no line", async () => {
	const { hotel, ada, close, correct, visit, pass, settle, setTerms, ledgerOf } = await openWithHotel();
	const waiting = async () =>
		(await ledgerOf(hotel)).waiting.map(({ amount, reason }) => `${amount} ${reason}`);
	const [forgotten, absent, misdated] = [
		await visit(hotel, "01-11", 2, { outcome: "open" }),
		await visit(hotel, "01-12", 2, { outcome: "open" }),
		await pass(await visit(hotel, "01-31", 3, { outcome: "open" }), "seated"),
	];
	await close(hotel, JANUARY);
	await ok(settle(absent, "noshow"));
	await correct(ada, { arrivedSize: 2 });
	await correct(ada, { arrivedSize: 4 });
	assert.deepEqual(await waiting(), []);

	await correct(ada, { partnerRef: "00124" });
	await ok(settle(forgotten, "came"));
	await correct(misdated, { startAt: berlin("2027-02-01 19:00") });
	assert.deepEqual(await waiting(), [
		"0 Reference 00124, was 00123",
		"600 Came with 2 covers, was counted as open",
		"-900 Moved to 2027-02-01",
	]);
	assertHas(await close(hotel, FEBRUARY), { amount: 900, adjustments: -300, total: 600 });
	await setTerms(hotel, { from: "2027-01-11", perCover: 400 });
	assert.deepEqual(await waiting(), ["200 Terms changed", "300 Terms changed"]);
	await correct(forgotten, { arrivedSize: 1 });
	assert.equal((await waiting())[0], "-200 1 cover, not 2. Terms changed");
});

test("a guest deleted since is blanked, and the figures and reference stay", async () => {
	const place = await openWithHotel();
	const { manager, hotel, visit, close, correct, open } = place;
	const guest = await visit(hotel, "01-11", 2, {
		guestName: "Zelda Vergessen",
		phone: "+493023125077",
		partnerRef: "Z-1",
	});
	const january = await close(hotel, JANUARY);
	await correct(guest, { arrivedSize: 1 });
	const february = await close(hotel, FEBRUARY);
	await ok(manager.delete(`/guests/${guest.guestId}`));

	const blanked = { guestName: "Deleted guest", partnerRef: "Z-1" };
	assertHas((await open(january)).rows[1], { ...blanked, covers: 2, amount: 600 });
	assertHas((await open(february)).lines[0], { ...blanked, amount: -300 });
	for (const statement of [january, february]) {
		await assertFilesAgree(place, statement);
		const { bytes } = await manager.get(`/statements/${statement.id}?format=pdf`);
		assert.doesNotMatch(await readPdf(bytes), /Zelda/);
	}
	const dump = await dumpDatabase(server.db);
	assert.deepEqual(tablesHolding(dump, "Vergessen"), []);
	for (const { packed } of await server.db.selectFrom("statementParts").select("packed").execute()) {
		assert.doesNotMatch(inflateRawSync(Buffer.from(packed, "base64")).toString(), /Zelda|Ada|Test /);
	}
});

test("closing for all takes the partners that are due, once, and names those closed in part", async () => {
	const { manager, hotel, addPartner, setTerms, visit, close, correct, overview } = await openWithHotel();
	const [free, gone, half] = [await addPartner("Free"), await addPartner("Gone"), await addPartner("Half")];
	for (const partner of [gone, half]) await setTerms(partner, { from: "2027-01-01", perBooking: 500 });
	await visit(free, "01-02", 2);
	const lastVisit = await visit(gone, "01-03", 2);
	await ok(manager.patch(`/partners/${gone.id}`, { archived: true }));
	await close(half, { ...JANUARY, to: "2027-01-15" });
	const closeAll = async (month) => {
		const { items, skipped } = await ok(manager.post("/statements", month));
		return [pluck(items, "partnerId"), skipped];
	};

	assert.deepEqual(await closeAll(JANUARY), [[gone.id, hotel.id], [half.id]]);
	assert.deepEqual(await closeAll(JANUARY), [[], [half.id]]);
	assert.deepEqual(
		(await overview(JANUARY)).rows.map(({ amount, state, unpaid }) => [amount, state, unpaid]),
		[
			[null, "open", null],
			[500, "closed", 500],
			[0, "open", 0],
			[1200, "closed", 1200],
		],
	);
	assert.deepEqual(await closeAll(FEBRUARY), [[half.id, hotel.id], []]);
	assertHas(
		(await overview(FEBRUARY)).rows[1],
		{ partnerId: gone.id, unpaid: 500 },
		"Archived, and still owed",
	);
	await correct(lastVisit, { arrivedSize: 0 });
	assert.deepEqual(await closeAll(MARCH), [[gone.id, half.id, hotel.id], []]);
});

test("a long period is closed and corrected whole", async () => {
	const { manager, hotel, ada, close, setTerms, visit, pass, correct, ledgerOf } = await openWithHotel();
	const stored = await server.db
		.selectFrom("reservations")
		.selectAll()
		.where("id", "=", ada.id)
		.executeTakeFirst();
	for (let batch = 0; batch < 10; batch++) {
		const copies = Array.from({ length: 250 }, () => ({ ...stored, seq: undefined, id: newId() }));
		await server.db.insertInto("reservations").values(copies).execute();
	}
	const last = await pass(await visit(hotel, "01-31", 4, { outcome: "open" }), "seated");
	assertHas(await close(hotel, JANUARY), { bookings: 2502, total: 2502 * 1200 });
	await correct(last, { startAt: berlin("2027-01-01 19:00") });
	assert.deepEqual((await ledgerOf(hotel)).waiting, [], "Moved within its period, it is worth the same");
	await setTerms(hotel, { from: "2027-01-01", perCover: 250 });
	const { id, total } = await close(hotel, FEBRUARY);
	assert.equal(total, 2502 * -200);
	const sheet = readCsv((await manager.get(`/statements/${id}?format=csv`)).bytes);
	assert.equal(new Set(pluck(sheet, "id")).size, 2502);
	assert.deepEqual((await ledgerOf(hotel)).waiting, []);
	assertHas(sheet[0], { line: "adjustment", amount: "-2.00", statementNumber: "1", covers: "" });
});
