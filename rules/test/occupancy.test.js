import assert from "node:assert/strict";
import { test } from "node:test";
import { clashesWith, heldUntil, isUnresolved, movesTo, tableState } from "../src/index.js";

const today = "2027-03-04";
const at = (time, date = today) => Date.parse(`${date}T${time}Z`);
const dinner = {
	id: "dinner",
	tableIds: ["T1", "T2"],
	status: "confirmed",
	serviceDate: today,
	startAt: at("19:00"),
	endAt: at("21:00"),
};
const stateAt = (time, booking, date = today) =>
	tableState("T2", [booking], { now: at(time, date), today: date }).state;

test("a clash needs another active booking, a shared table and a shared minute", () => {
	const clashes = (changes, other = dinner) =>
		clashesWith({ ...dinner, id: "new", ...changes }, [other]).length > 0;
	assert.ok(clashes({ tableIds: ["T2"], startAt: at("20:59"), endAt: at("22:00") }));
	assert.ok(!clashes({ startAt: at("21:00"), endAt: at("22:00") }));
	assert.ok(!clashes({ tableIds: ["T3"] }));
	assert.ok(!clashes({ id: "dinner" }));
	assert.ok(!clashes({}, { ...dinner, status: "cancelled" }));
});

test("a table is booked soon from an hour before the start until a late party's end", () => {
	assert.deepEqual(
		["17:59", "18:00", "20:59", "21:00"].map((time) => stateAt(time, dinner)),
		["free", "soon", "soon", "free"],
	);
});

test("a table is seated until Finish, early or late, but not the day after", () => {
	const seated = { ...dinner, status: "seated" };
	assert.deepEqual([stateAt("17:00", seated), stateAt("23:30", seated)], ["seated", "seated"]);
	assert.equal(stateAt("19:30", { ...dinner, status: "finished" }), "free");
	assert.equal(stateAt("12:00", seated, "2027-03-05"), "free");
	assert.equal(stateAt("00:30", { ...seated, endAt: at("01:00", "2027-03-05") }, "2027-03-05"), "seated");
});

test("a party seated when the day turns over holds its table until four hours past its end", () => {
	const seated = { ...dinner, status: "seated" };
	assert.deepEqual(
		["00:59", "01:00"].map((time) => stateAt(time, seated, "2027-03-05")),
		["seated", "free"],
	);
});

test("an overstaying party's table names who is due, and whether they are late", () => {
	const seated = { ...dinner, status: "seated" };
	const next = { ...dinner, id: "next", startAt: at("21:00"), endAt: at("23:00") };
	const moment = { now: at("21:15"), today };
	assert.deepEqual(tableState("T1", [next, seated], moment), {
		state: "seated",
		booking: seated,
		next,
		isLate: true,
		isOverstaying: true,
	});
	assert.deepEqual([heldUntil(seated, moment), heldUntil(next, moment)], [at("21:15"), at("23:00")]);
});

test("a booking is unresolved once it has ended without being closed", () => {
	assert.deepEqual([isUnresolved(dinner, at("20:59")), isUnresolved(dinner, at("21:00"))], [false, true]);
	assert.ok(!isUnresolved({ ...dinner, status: "noshow" }, at("23:00")));
});

test("seating a pending booking confirms it first", () => {
	assert.deepEqual(movesTo({ status: "pending" }, "seated"), ["confirmed", "seated"]);
	assert.deepEqual(movesTo(dinner, "finished"), ["seated", "finished"]);
	assert.deepEqual(movesTo(dinner, "noshow"), ["noshow"]);
});
