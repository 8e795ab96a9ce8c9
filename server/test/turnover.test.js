// Turnover against the tables and hours of each day, and the days that a period is compared with.
import assert from "node:assert/strict";
import { test } from "node:test";
import { v7 as newId } from "uuid";
import { daysToCompare } from "../reports/periods.js";
import { ok } from "./support/client.js";
import { assertHas } from "./support/expect.js";
import { readPdf } from "./support/files.js";
import { openRestaurant } from "./support/restaurant.js";
import { startApp } from "./support/testApp.js";

const server = await startApp();

/** Set up on Thursday 4 March 2027, with T1 and T2. Days are those of March. */
async function openPlace() {
	const place = await openRestaurant(server, { tables: { T1: {}, T2: {} } });
	const { manager, tables } = place;
	const [{ hallId }] = await place.list("/tables");
	const march = (day) => `2027-03-${String(day).padStart(2, "0")}`;
	const stats = (from, to = from) => ok(manager.get(`/stats?from=${march(from)}&to=${march(to)}`));
	const saveTables = (items) => ok(manager.put("/tables", { items }));
	return {
		...place,
		stats,
		turnover: async (...days) => (await stats(...days)).turnover,
		goTo: (day) => place.travelTo(`${march(day)} 19:00`),
		async serve(day, table = "T1") {
			const booking = await place.book({ at: `${march(day)} 19:00`, on: [table] });
			await ok(manager.post(`/reservations/${booking.id}/settle`, { outcome: "came" }));
		},
		addTables: (...labels) =>
			saveTables(labels.map((label) => ({ id: (tables[label] = newId()), hallId, label, maxSeats: 4 }))),
		setActive: (label, active) => saveTables([{ id: tables[label], active }]),
		changeVenue: (changes) => ok(manager.patch("/venue", changes)),
	};
}

test("each day keeps the tables that it had, and earlier days use the first day's", async () => {
	const { turnover, goTo, serve, addTables, setActive } = await openPlace();
	await addTables("Mistake");
	await setActive("Mistake", false);
	await goTo(6);
	await serve(1);
	await serve(4);
	await serve(4, "T2");
	await addTables("T3", "T4");
	await goTo(7);
	await serve(6);
	await setActive("T4", false);
	await goTo(8);
	await serve(7);
	await setActive("T4", true);

	assert.equal(await turnover(1), 1 / 2);
	assert.equal(await turnover(4), 1);
	assert.equal(await turnover(5), 0);
	assert.equal(await turnover(6), 1 / 4);
	assert.equal(await turnover(7), 1 / 3);
	assert.equal(await turnover(4, 31), 4 / (2 + 2 + 4 + 3 + 4));
	assert.equal(await turnover(9, 31), null);
});

test("a table removed after it served a party counts on that day", async () => {
	const { turnover, goTo, book, pass, setActive, serve } = await openPlace();
	await goTo(5);
	await pass(await book({ at: "2027-03-05 19:00", on: ["T2"] }), "seated", "finished");
	await setActive("T2", false);
	await goTo(7);
	await serve(6);
	assert.deepEqual([await turnover(5), await turnover(6)], [1 / 2, 1]);
});

test("a closed day counts only with a finished booking, and later hours change nothing", async () => {
	const { turnover, goTo, serve, changeVenue, venue, manager } = await openPlace();
	const special = (date, hours) => ok(manager.post("/special-days", { from: date, to: date, hours }));
	await changeVenue({ hours: { ...venue.hours, fri: null, sat: null, sun: null } });
	await special("2027-03-07", ["12:00", "23:00"]);
	await special("2027-03-08", null);
	await goTo(10);
	await serve(6);
	const eachDay = () => Promise.all([4, 5, 6, 7, 8, 9].map((day) => turnover(day)));
	assert.deepEqual(await eachDay(), [0, null, 1 / 2, 0, null, 0]);

	await changeVenue({ weekdayHours: { thu: null, fri: ["12:00", "23:00"] } });
	assert.deepEqual(await eachDay(), [0, null, 1 / 2, 0, null, 0]);

	await special("2027-03-09", null);
	assert.equal(await turnover(4, 9), 1 / 6);
});

test("a past special day counts after it is removed or moved on, unless it was never in force", async () => {
	const { turnover, goTo, changeVenue, manager } = await openPlace();
	const days = (from, to = from) => ({ from: `2027-03-${from}`, to: `2027-03-${to}` });
	const special = (dates, hours = null) => ok(manager.post("/special-days", { ...dates, hours }));
	const remove = ({ id }) => ok(manager.delete(`/special-days/${id}`));
	await changeVenue({ weekdayHours: { sun: null } });
	const [holiday, fair] = [await special(days("05")), await special(days("07"), ["12:00", "23:00"])];
	const repairs = await special(days("09", "12"));
	await remove(await special(days("06")));
	await goTo(10);
	await remove(await special(days("08")));
	await ok(manager.patch(`/special-days/${holiday.id}`, days("30")));
	await remove(fair);
	await remove(repairs);
	await goTo(11);
	assert.deepEqual(await Promise.all([5, 6, 7, 8, 9, 10, 11].map((day) => turnover(day))), [
		null,
		0,
		0,
		0,
		null,
		0,
		0,
	]);
});

test("the days after today are told apart, and left out of the comparison", async () => {
	const { stats, book, serve, manager } = await openPlace();
	await serve(2);
	await book({ at: "2027-03-20 19:00" });
	await book({ at: "2027-02-04 19:00" });
	await book({ at: "2027-02-05 19:00" });

	const month = await stats(1, 31);
	assertHas(month, { bookings: 2, covers: 2, bookingsAfterToday: 1 });
	assert.equal(month.byDay.length, 31);
	assert.deepEqual(
		month.byDay.filter(({ bookings }) => bookings > 0),
		[
			{ date: "2027-03-02", bookings: 1, covers: 2 },
			{ date: "2027-03-20", bookings: 1, covers: 0 },
		],
	);
	assertHas(month.comparison.current, { from: "2027-03-01", to: "2027-03-04", bookings: 1, turnover: 1 / 8 });
	assertHas(month.comparison.previous, { from: "2027-02-01", to: "2027-02-04", bookings: 1, turnover: 0 });
	assert.equal((await stats(5, 31)).comparison, null);

	const report = "/reports?type=venue&from=2027-03-01&to=2027-03-31";
	assert.deepEqual((await ok(manager.get(report))).stats, month);
	const text = await readPdf((await manager.get(`${report}&format=pdf`)).bytes);
	for (const words of ["0.13 Table turnover", "Bookings include 1 after today"]) {
		assert.ok(text.includes(words), words);
	}
});

test("a period is compared with the same days of the one before", () => {
	for (const [from, to, today, ...before] of [
		["2027-03-04", "2027-03-04", "2027-03-04", "2027-03-03", "2027-03-03"],
		["2027-02-26", "2027-03-04", "2027-03-04", "2027-02-19", "2027-02-25"],
		["2027-03-01", "2027-03-07", "2027-03-03", "2027-02-22", "2027-02-24"],
		["2027-01-01", "2027-01-31", "2027-01-06", "2026-12-01", "2026-12-06"],
		["2027-03-01", "2027-03-31", "2027-03-30", "2027-02-01", "2027-02-28"],
		["2027-02-01", "2027-02-28", "2027-03-04", "2027-01-01", "2027-01-31"],
		["2028-01-01", "2028-12-31", "2028-03-04", "2027-01-01", "2027-03-04"],
	]) {
		assert.deepEqual(Object.values(daysToCompare({ from, to }, today).previous), before, `${from} ${to}`);
	}
});
