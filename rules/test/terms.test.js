import assert from "node:assert/strict";
import { test } from "node:test";
import { reachesInto, typedTermsSchema } from "../src/index.js";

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

test("terms reach into the periods from their date until later terms start", () => {
	const months = ["01", "02", "03"].map((month) => ({ from: `2027-${month}-01`, to: `2027-${month}-28` }));
	const list = [{ from: "2027-01-01" }, { from: "2027-03-01" }];
	const reached = (start) => months.filter((month) => reachesInto(month, start, list));
	assert.deepEqual(reached("2026-12-01"), []);
	assert.deepEqual(reached("2027-01-01"), months.slice(0, 2));
	assert.deepEqual(reached("2027-02-28"), [months[1]]);
	assert.deepEqual(reached("2027-03-01"), [months[2]]);
	assert.deepEqual(reached("2027-04-01"), []);
});
