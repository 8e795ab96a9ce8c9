import assert from "node:assert/strict";
import { test } from "node:test";
import { hasBirthdayNear, readBirthday } from "../src/index.js";

const read = (typed) => readBirthday(typed, "2027-03-04");

test("a birthday is read as people type it", () => {
	const spellings = {
		"--03-14": ["14.3.", "14.03", "14/3", "3/14", "14 March", "mar 14th", "the 14th of March", "--03-14"],
		"1990-03-14": ["14.03.1990", "14/3/90", "03/14/1990", "1990-03-14", "March 14, 1990", "14Mar90"],
		"--04-03": ["3.4.", "3 Apr"],
		"--05-05": ["5/5"],
		"--02-29": ["29 Feb"],
		"2015-09-01": ["1 Sept 15"],
		"1927-12-24": ["24.12.27"],
	};
	for (const [birthday, typed] of Object.entries(spellings))
		for (const text of typed) assert.deepEqual(read(text), { birthday }, text);
});

test("a day that does not exist, or could be two days, is not guessed", () => {
	for (const text of [
		"30 Feb",
		"29.2.1989",
		"March",
		"March 1990",
		"14",
		"1990",
		"14 Smarch",
		"1.2.3.4",
		"1.2.199",
	])
		assert.match(read(text).problem, /day that exists/, text);
	for (const text of ["03/04/1990", "3-4"]) assert.match(read(text).problem, /either way/, text);
});

test("a birthday is near in its week and within three days, across the new year too", () => {
	const monday = "2027-03-01";
	const near = ["--02-25", "--02-26", "--02-29", "1990-03-07", "--03-08", null].map((day) =>
		hasBirthdayNear(day, monday),
	);
	assert.deepEqual(near, [false, true, true, true, false, false]);
	assert.ok(hasBirthdayNear("--01-02", "2026-12-31") && hasBirthdayNear("--12-30", "2027-01-01"));
	assert.ok(!hasBirthdayNear("--06-15", "2027-01-01"));
});
