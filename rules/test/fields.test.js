import assert from "node:assert/strict";
import { test } from "node:test";
import { emailField, instantField, lineField, optionalNoteField, periodSchema, toIso } from "../src/index.js";

const isAccepted = (schema, value) => schema.safeParse(value).success;

test("a pasted name loses its invisible marks and stray spacing, and nothing else", () => {
	assert.equal(lineField().parse("\u202A Zoe\u0308\t\nO’Brien\u200B "), "Zoë O’Brien");
	assert.equal(lineField().parse("علی\u200Cرضا 👩\u200D🍳"), "علی\u200Cرضا 👩\u200D🍳");
	for (const typed of [" \u200B\uFEFF", "a\0b", "\ud800", 7]) assert.ok(!isAccepted(lineField(), typed));
});

test("a note keeps its lines, and a blank one is null", () => {
	assert.deepEqual(
		["a\r\n\r\nb ", " \n", null].map((text) => optionalNoteField.parse(text)),
		["a\n\nb", null, null],
	);
});

test("an instant may have any offset, but must have one and must exist", () => {
	for (const typed of [
		"2027-03-04T18:00Z",
		"2027-03-04T19:00:00+01:00",
		"2027-03-04T23:45:00.000+0545",
		"2027-03-04t10:00-08",
	]) {
		assert.equal(toIso(instantField.parse(typed)), "2027-03-04T18:00:00.000Z", typed);
	}
	for (const typed of [
		"2027-03-04T19:00",
		"2027-03-04",
		"2027-02-29T19:00Z",
		"2027-03-04T19:00+99:99",
		"0027-03-04T19:00Z",
		0,
	]) {
		assert.ok(!isAccepted(instantField, typed), typed);
	}
});

test("an e-mail address is one address, in lower case", () => {
	assert.equal(emailField.parse(" \u200EAda.O'Brien+Book@Example.COM "), "ada.o'brien+book@example.com");
	for (const typed of ["ada", "a@example.com\nBcc: b@example.com", "Ada <a@example.com>"])
		assert.ok(!isAccepted(emailField, typed));
});

test("a period may be one day, and not reversed or over five years", () => {
	const accepts = (to) => isAccepted(periodSchema, { from: "2027-03-01", to });
	assert.deepEqual(["2027-02-28", "2027-03-01", "2032-02-29", "2032-03-01"].map(accepts), [
		false,
		true,
		true,
		false,
	]);
});
