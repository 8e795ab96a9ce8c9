// One quarter from the first booking to the last payment. Every figure is worked out by hand, in cents.
import assert from "node:assert/strict";
import { test } from "node:test";
import { ok } from "./support/client.js";
import { assertHas, pluck } from "./support/expect.js";
import { assertFilesAgree, FEBRUARY, JANUARY, MARCH, openAfterQuarter } from "./support/statements.js";
import { startApp } from "./support/testApp.js";

const server = await startApp();

const figuresOf = ({ items }) => items.map(({ amount, adjustments, total }) => [amount, adjustments, total]);
const explained = (lines) =>
	lines.map(({ statementNumber, amount, reason }) => [statementNumber, amount, reason]);

test("a quarter with every kind of terms and correction matches the figures worked out by hand", async () => {
	const place = await openAfterQuarter(server);
	const { manager, addPartner, setTerms, visit, correct, open, overview, ledgerOf } = place;
	const closeAll = (month) => ok(manager.post("/statements", month));
	const [agency, hotel, tours] = [
		await addPartner("Agency"),
		await addPartner("Hotel"),
		await addPartner("Tours"),
	];
	await setTerms(agency, { from: "2027-01-01", percent: 7.5 });
	await setTerms(hotel, { from: "2027-01-01", perCover: 300 });
	await setTerms(hotel, { from: "2027-01-16", perCover: 350 });
	await setTerms(tours, { from: "2027-01-01", perBooking: 1000 });
	await setTerms(tours, { from: "2027-03-01", perBooking: 500, perCover: 100, percent: 2 });

	// Agency: 7.5% of 123.40 = 9.255 → 9.26, and of 10.20 = 0.765 → 0.77. Together 10.03, where 7.5% of the sum is 10.02.
	await visit(agency, "01-04", 2, { billAmount: 12340 });
	await visit(agency, "01-05", 2, { billAmount: 1020 });
	const unbilled = await visit(agency, "01-06", 4, { partnerRef: "00123" });
	// Hotel: (4 + 2) × 3.00 until the 15th, and (3 + 4) × 3.50 from the 16th = 18.00 + 24.50 = 42.50.
	const misattributed = await visit(hotel, "01-10", 4, { partnerRef: "H-1" });
	await visit(hotel, "01-15", 2);
	await visit(hotel, "01-16", 3);
	const late = await visit(hotel, "01-20", 4, { outcome: "noshow" });
	await visit(hotel, "01-20", 4, { againOf: late.id });
	await visit(hotel, "01-21", 4, { outcome: "cancelled" });
	// Tours: one booking came, at 10.00.
	await visit(tours, "01-25", 4);
	await visit(tours, "01-26", 4, { outcome: "noshow" });

	const january = await closeAll(JANUARY);
	assert.deepEqual(figuresOf(january), [
		[1003, 0, 1003],
		[4250, 0, 4250],
		[1000, 0, 1000],
	]);
	assert.deepEqual(pluck(january.items, "billsMissing"), [1, 0, 0]);
	const hotelsJanuary = await open(january.items[1]);
	assertHas(hotelsJanuary, { number: 1, bookings: 5, covers: 13 });
	assert.deepEqual(
		hotelsJanuary.working.map(({ quantity, rate, amount }) => [quantity, rate, amount]),
		[
			[6, 300, 1800],
			[7, 350, 2450],
		],
	);
	assertHas(
		hotelsJanuary.rows.find(({ id }) => id === late.id),
		{ outcome: "replaced", amount: 0 },
	);
	await ok(place.mark(january.items[1], { sentOn: "2027-02-01", paidOn: "2027-02-05" }));
	await ok(place.mark(january.items[2], { sentOn: "2027-02-01" }));
	assert.deepEqual(pluck((await overview(JANUARY)).rows, "state"), ["closed", "paid", "sent"]);
	assertHas((await overview(JANUARY)).totals, { amount: 6253, billsMissing: 1, unpaid: 2003 });

	// After payment, the Hotel's party of 4 turns out to be Tours': −12.00 and +10.00. The bill is found: 7.5% of 200.00.
	await correct(misattributed, { partnerId: tours.id, partnerRef: "T-9" });
	await correct(unbilled, { billAmount: 20000 });
	assert.deepEqual(pluck((await overview(JANUARY)).rows, "state"), ["changed", "changed", "changed"]);
	assert.deepEqual((await open(hotelsJanuary)).rows, hotelsJanuary.rows);
	assertHas(await open(hotelsJanuary), { total: 4250, state: "paid", isChanged: true });

	// Hotel: 2 × 3.50 = 7.00, less 12.00. Tours: 10.00 and 10.00. The Agency sent nobody.
	const mistaken = await visit(hotel, "02-14", 2);
	await visit(tours, "02-28", 3);
	const february = await closeAll(FEBRUARY);
	assert.deepEqual(figuresOf(february), [
		[0, 1500, 1500],
		[700, -1200, -500],
		[1000, 1000, 2000],
	]);
	const lines = [];
	for (const statement of february.items) lines.push(...(await open(statement)).lines);
	assert.deepEqual(explained(lines), [
		[1, 1500, "Bill €200.00, was none"],
		[1, -1200, "No longer credited to this partner"],
		[1, 1000, "Added after closing: 4 covers"],
	]);
	assert.deepEqual(pluck(lines, "partnerRef"), ["00123", "H-1", "T-9"]);
	assert.deepEqual(pluck((await overview(JANUARY)).rows, "state"), ["closed", "paid", "sent"]);

	// Hotel: 4 × 3.50 = 14.00, less February's 7.00. Tours: 5.00 + 3 × 1.00 + 2% of 149.99 (2.9998 → 3.00) = 11.00.
	await correct(mistaken, { arrivedSize: 0 });
	assert.deepEqual(explained((await ledgerOf(hotel)).waiting), [[2, -700, "No-show, was counted as came"]]);
	await visit(hotel, "03-31", 4);
	await visit(tours, "03-01", 3, { billAmount: 14999 });
	const march = await closeAll(MARCH);
	assert.deepEqual(figuresOf(march), [
		[0, 0, 0],
		[1400, -700, 700],
		[1100, 0, 1100],
	]);

	// The statements add up to the quarter: 10.03 + 15.00, 42.50 − 5.00 + 7.00, and 10.00 + 20.00 + 11.00.
	const quarter = await overview({ from: JANUARY.from, to: MARCH.to });
	assert.deepEqual(pluck(quarter.rows, "amount"), [2503, 4450, 4100]);
	assert.deepEqual(pluck(quarter.rows, "unpaid"), [2503, 200, 4100]);
	assert.deepEqual(pluck(quarter.rows, "state"), ["closed", "closed", "closed"]);
	for (const { items } of [january, february, march]) {
		for (const statement of items) await assertFilesAgree(place, statement);
	}
});
