import assert from "node:assert/strict";
import { test } from "node:test";
import { DateTime } from "luxon";
import {
	addDays,
	instantAt,
	isTimeZone,
	monthOf,
	readTimeOfDay,
	toIso,
	wallClock,
	weekdayOf,
} from "../src/index.js";

test("a time of day is read as people type it", () => {
	for (const [time, spellings] of Object.entries({
		"19:30": ["19:30", "19.30", "19,30", "1930", "19h30", "19 30", " 7:30 pm ", "7.30PM", "730p"],
		"19:00": ["19", "19h", "7pm", "7 p.m."],
		"09:05": ["9:05", "905", "0905", "9:05 am"],
		"00:00": ["0:00", "24:00", "12 am"],
		"12:00": ["12", "12pm"],
	})) {
		for (const typed of spellings) assert.equal(readTimeOfDay(typed), time, typed);
	}
	for (const typed of ["", "25:00", "19:60", "13 pm", "19:3", "noon", "-1"])
		assert.equal(readTimeOfDay(typed), null, typed);
});

test("a wall time is the venue's, either side of a clock change", () => {
	for (const [zone, date, time, instant] of [
		["Europe/Berlin", "2027-03-27", "19:00", "2027-03-27T18:00:00.000Z"],
		["Europe/Berlin", "2027-03-28", "19:00", "2027-03-28T17:00:00.000Z"],
		["Europe/Berlin", "2027-07-15", "00:30", "2027-07-14T22:30:00.000Z"],
		["Asia/Kathmandu", "2027-01-01", "00:00", "2026-12-31T18:15:00.000Z"],
		["Pacific/Kiritimati", "2027-01-01", "12:00", "2026-12-31T22:00:00.000Z"],
	]) {
		assert.equal(toIso(instantAt(date, time, zone)), instant);
		assert.deepEqual(wallClock(Date.parse(instant), zone), { date, time });
	}
});

test("a skipped time is refused, and a repeated one means the first", () => {
	assert.equal(instantAt("2027-03-28", "02:30", "Europe/Berlin"), null);
	assert.equal(instantAt("2027-09-05", "00:00", "America/Santiago"), null);
	assert.equal(toIso(instantAt("2027-10-31", "02:30", "Europe/Berlin")), "2027-10-31T00:30:00.000Z");
	assert.equal(toIso(instantAt("2027-11-07", "01:30", "America/New_York")), "2027-11-07T05:30:00.000Z");
	assert.equal(toIso(instantAt("2027-04-04", "01:45", "Australia/Lord_Howe")), "2027-04-03T14:45:00.000Z");
});

test("dates step over month ends and leap days", () => {
	assert.deepEqual([addDays("2028-02-28", 1), addDays("2027-01-01", -1)], ["2028-02-29", "2026-12-31"]);
	assert.deepEqual([weekdayOf("2027-03-07"), weekdayOf("2027-03-08")], ["sun", "mon"]);
	assert.deepEqual(monthOf("2028-03-31", -1), { from: "2028-02-01", to: "2028-02-29" });
	assert.deepEqual(monthOf("2027-01-15", -1), { from: "2026-12-01", to: "2026-12-31" });
});

test("only a named zone is a time zone", () => {
	for (const name of ["Europe/Berlin", "Europe/Kyiv", "Asia/Kolkata", "UTC"])
		assert.ok(isTimeZone(name), name);
	for (const name of ["", "+01:00", "Berlin", "constructor", "toString"]) assert.ok(!isTimeZone(name), name);
});

test("every zone's wall time agrees with luxon's own reading", () => {
	const instants = ["2027-01-06T23:00Z", "2027-03-28T01:00Z", "2199-07-01T12:44Z"];
	for (const zone of Intl.supportedValuesOf("timeZone")) {
		for (const instant of instants.map(Date.parse)) {
			const local = DateTime.fromMillis(instant, { zone });
			assert.deepEqual(wallClock(instant, zone), { date: local.toISODate(), time: local.toFormat("HH:mm") });
		}
	}
});
