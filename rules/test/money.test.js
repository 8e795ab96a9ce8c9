import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { earningOf, formatMoney, plainMoney, readMoney } from "../src/index.js";

test("money is read as people write it", () => {
	const readings = {
		EUR: {
			"2,50": 250,
			2.5: 250,
			",5": 50,
			3: 300,
			"3.": 300,
			"€ 1.234,50": 123450,
			"1,234.50 eur": 123450,
			"1 234,5": 123450,
			"12,-": 1200,
			"1.234.567": 123456700,
		},
		CHF: { "CHF 1'234.50": 123450 },
		INR: { "1,23,456.50": 12345650 },
		JPY: { "¥1,200": 1200, "1.200": 1200, "１２００": 1200, "500.00": 500 },
		KWD: { "1.250": 1250, "1,234.500": 1234500 },
	};
	for (const [currency, cases] of Object.entries(readings)) {
		for (const [typed, amount] of Object.entries(cases))
			assert.deepEqual(readMoney(typed, currency), { amount }, typed);
	}
});

test("money that is unclear is refused with its cause", () => {
	for (const [typed, currency, cause] of [
		["1.234", "EUR", /two ways/],
		["0.125", "EUR", /2 decimals/],
		["2.5", "JPY", /no decimals/],
		["-2", "EUR", /negative/],
		["£2", "EUR", /in EUR/],
		["1.2.3", "EUR", /like 2.50/],
		["", "EUR", /like 2.50/],
	]) {
		assert.match(readMoney(typed, currency).problem, cause, typed);
	}
});

test("money is shown with its currency's decimals, and reads back the same", () => {
	assert.deepEqual(
		[formatMoney(123450, "EUR"), formatMoney(-5, "CHF"), formatMoney(1200, "JPY")],
		["€1,234.50", "−CHF 0.05", "¥1,200"],
	);
	const readsBack = (amount, currency, write) =>
		assert.deepEqual(readMoney(write(amount, currency), currency), { amount });
	fc.assert(
		fc.property(
			fc.nat(),
			fc.constantFrom("EUR", "JPY", "KWD", "CHF"),
			fc.constantFrom(formatMoney, plainMoney),
			readsBack,
		),
		{ seed: 1 },
	);
});

test("a percentage is rounded half up for each booking", () => {
	const amountOf = (billAmount, percent) =>
		earningOf({ status: "finished", serviceDate: "2027-03-04", partySize: 2, billAmount }, [
			{ from: "2027-03-04", perBooking: 0, perCover: 0, percent },
		]).amount;
	assert.deepEqual(
		[amountOf(1005, 10), amountOf(1004, 10), amountOf(5000, 1.15), amountOf(null, 10)],
		[101, 100, 58, 0],
	);
});
