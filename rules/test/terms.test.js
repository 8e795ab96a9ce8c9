import assert from "node:assert/strict";
import { test } from "node:test";
import { periodsRepriced, typedTermsSchema, withTerms } from "../src/index.js";

const read = (typed, currency = "EUR") =>
	typedTermsSchema(currency).safeParse({
		from: "2027-03-01",
		perBooking: "",
		perCover: "",
		percent: "",
		...typed,
	});

test("terms are read as people type them", () => {
	for (const percent of ["7,5", "7.5", " 7,50 % ", "７.５％"])
		assert.equal(read({ percent }).data.percent, 7.5);
	assert.deepEqual(read({ perCover: "2,50" }).data, {
		from: "2027-03-01",
		perBooking: 0,
		perCover: 250,
		percent: 0,
	});
	assert.equal(read({ perCover: "1,000" }, "JPY").data.perCover, 1000);
});

test("terms that cannot be read name the cause", () => {
	const why = (...input) => read(...input).error.issues[0].message;
	for (const percent of ["ten", "1e1", "0x10", "7,5,5", "101", "-1", "%"])
		assert.match(why({ percent }), /from 0 to 100/);
	assert.match(why({ perCover: "2.5" }, "JPY"), /no decimals/);
	assert.match(why({ perCover: "9".repeat(30) }), /too large/);
	assert.match(why({}), /at least one rate/);
});

test("a change of terms reprices only the periods in which some day's rates differ", () => {
	const perCover = (from, rate) => ({ from, perBooking: 0, perCover: rate, percent: 0 });
	const months = ["01", "02", "03"].map((month) => ({ from: `2027-${month}-01`, to: `2027-${month}-28` }));
	const list = [perCover("2027-01-01", 200), perCover("2027-03-01", 300)];
	const repriced = (after) => periodsRepriced(months, list, after);
	assert.deepEqual(repriced(withTerms(list, perCover("2027-02-28", 250))), [months[1]]);
	assert.deepEqual(repriced(withTerms(list, perCover("2027-01-01", 250))), months.slice(0, 2));
	assert.deepEqual(repriced(withTerms(list, perCover("2027-02-10", 200))), []);
	assert.deepEqual(repriced(withTerms(list, perCover("2027-04-01", 900))), []);
	assert.deepEqual(repriced(list.slice(0, 1)), [months[2]]);
});
