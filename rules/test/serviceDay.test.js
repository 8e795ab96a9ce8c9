import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
	instantOnServiceDate,
	isOnSlotStep,
	isWithinHours,
	MINUTE,
	nightOf,
	serviceDateOf,
	serviceDaySpan,
	slotsOn,
	toIso,
	wallClock,
	WEEKDAYS,
} from "../src/index.js";

const venueWith = (hours, more) => ({ timezone: "Europe/Berlin", slotStepMin: 30, hours, ...more });
const daily = (hours) => Object.fromEntries(WEEKDAYS.map((day) => [day, hours]));
const slotTimes = (date, venue, minutes) =>
	slotsOn(date, venue, minutes).map((slot) => wallClock(slot, venue.timezone).time);

test("a start before the closing time of last evening's hours belongs to that evening", () => {
	const venue = venueWith({ fri: ["18:00", "02:00"] });
	for (const [local, date] of Object.entries({
		"2027-03-05T00:30": "2027-03-05",
		"2027-03-05T23:59": "2027-03-05",
		"2027-03-06T01:59": "2027-03-05",
		"2027-03-06T02:00": "2027-03-06",
		"2027-03-07T00:30": "2027-03-07",
	})) {
		assert.equal(serviceDateOf(Date.parse(`${local}+01:00`), venue), date, local);
	}
	assert.equal(toIso(instantOnServiceDate("2027-03-05", "00:30", venue)), "2027-03-05T23:30:00.000Z");
});

test("closing at midnight leaves the small hours to the next day", () => {
	assert.equal(
		serviceDateOf(Date.parse("2027-04-01T00:00+02:00"), venueWith(daily(["00:00", "00:00"]))),
		"2027-04-01",
	);
});

test("a night with a clock change offers no skipped time and no time twice", () => {
	const venue = venueWith({ sat: ["23:30", "04:00"] });
	const before = ["23:30", "00:00", "00:30", "01:00", "01:30"];
	assert.deepEqual(slotTimes("2027-03-27", venue, 60), [...before, "03:00"]);
	assert.deepEqual(slotTimes("2027-10-30", venue, 60), [...before, "02:00", "02:30", "03:00"]);
	assert.equal(instantOnServiceDate("2027-03-27", "02:30", venue), null);
});

test("slots start on the step and end by closing, unless the venue never closes", () => {
	assert.deepEqual(slotTimes("2027-03-04", venueWith({ thu: ["18:10", "21:15"] }), 120), ["18:30", "19:00"]);
	assert.deepEqual(slotTimes("2027-03-05", venueWith({ thu: ["18:00", "23:00"] }), 120), []);
	assert.equal(slotTimes("2027-03-04", venueWith(daily(["00:00", "00:00"])), 120).at(-1), "23:30");
});

test("the small hours mean the night that was chosen, also past its close", () => {
	const venue = venueWith({ ...daily(["12:00", "23:00"]), fri: ["18:00", "02:00"], mon: ["06:00", "14:00"] });
	const at = (local) => Date.parse(`2027-03-${local}+01:00`);
	for (const [date, time, local] of [
		["2027-03-05", "02:00", "06T02:00"],
		["2027-03-04", "00:00", "05T00:00"],
		["2027-03-06", "00:30", "07T00:30"],
		["2027-03-05", "09:00", "05T09:00"],
		["2027-03-08", "05:30", "08T05:30"],
	]) {
		assert.equal(instantOnServiceDate(date, time, venue), at(local), `${date} ${time}`);
		assert.equal(nightOf(at(local), venue), date);
	}
	assert.equal(instantOnServiceDate("2027-03-04", "00:30", venue, at("04T00:10")), at("04T00:30"));
	assert.equal(instantOnServiceDate("2027-03-06", "00:30", venue, at("06T00:10")), at("07T00:30"));
});

test("each period has its own last seating, and a special day replaces the weekday", () => {
	const specialDays = [{ from: "2027-03-08", to: "2027-03-08", hours: ["23:00", "01:00"] }];
	const venue = venueWith({ fri: ["12:00", "14:00", "23:00", "01:00"] }, { lastSeatingMin: 60, specialDays });
	assert.deepEqual(slotTimes("2027-03-05", venue, 120), [
		"12:00",
		"12:30",
		"13:00",
		"23:00",
		"23:30",
		"00:00",
	]);
	assert.deepEqual(slotTimes("2027-03-08", venue, 120), ["23:00", "23:30", "00:00"]);
	assert.equal(serviceDateOf(Date.parse("2027-03-09T00:30+01:00"), venue), "2027-03-08");
	assert.equal(slotTimes("2027-03-08", { ...venue, lastSeatingMin: 0 }, 120).at(-1), "00:30");
});

test("every slot is on the step, inside the hours and on its own service date", () => {
	const time = fc.constantFrom("00:00", "01:30", "02:00", "02:30", "03:00", "11:45", "18:00", "23:30");
	const zoneAndDate = fc.constantFrom(
		...["2027-03-27", "2027-03-28", "2027-10-30", "2027-10-31"].map((date) => ["Europe/Berlin", date]),
		...["2027-04-03", "2027-09-04", "2027-09-05"].map((date) => ["America/Santiago", date]),
		["Asia/Kathmandu", "2027-06-01"],
	);
	const property = fc.property(
		time,
		time,
		zoneAndDate,
		fc.constantFrom(15, 30),
		(open, close, [timezone, date], slotStepMin) => {
			// A day that turns over inside a repeated hour has no one right answer.
			fc.pre(open !== close || open === "00:00");
			const venue = venueWith(daily([open, close]), { timezone, slotStepMin });
			const span = serviceDaySpan(date, venue);
			for (const startAt of slotsOn(date, venue, 90)) {
				assert.equal(serviceDateOf(startAt, venue), date);
				assert.ok(
					isOnSlotStep(startAt, venue) && isWithinHours({ startAt, endAt: startAt + 90 * MINUTE }, venue),
				);
				assert.ok(span.startAt <= startAt && startAt < span.endAt);
			}
		},
	);
	fc.assert(property, { seed: 20270328, numRuns: 500 });
});
