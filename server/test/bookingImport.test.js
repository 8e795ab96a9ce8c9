import assert from "node:assert/strict";
import { test } from "node:test";
import { wallClock, WEEKDAYS } from "@reservation-book/rules";
import { ok } from "./support/client.js";
import { dumpDatabase } from "./support/dump.js";
import { ADA, openRestaurant } from "./support/restaurant.js";
import { berlin, startApp } from "./support/testApp.js";

const server = await startApp();
const DAY = "2027-03-20";
const TITLES = "Date;Time;Pax;Name;Phone;Table;Partner;Reference;Wishes";
const single = (maxSeats) => ({ minSeats: 1, maxSeats, combinable: false });
const TABLES = { N1: single(2), N2: single(2), N3: single(4) };

async function open() {
	const place = await openRestaurant(server, { tables: TABLES });
	const send = (file, query = "") =>
		ok(place.manager.post(`/imports/reservations${query}`, Buffer.from(file)));
	/** Imports the file, after a dry run that must say the same and change nothing. */
	async function bringFile(file) {
		const before = await dumpDatabase(server.db);
		const preview = await send(file, "?dryRun=true");
		assert.deepEqual(await dumpDatabase(server.db), before);
		const result = await send(file);
		assert.deepEqual(preview, result);
		return result;
	}
	const labelOf = (id) => Object.keys(place.tables).find((label) => place.tables[label] === id);
	const seating = async (date = DAY) =>
		(await place.day(date))
			.map(({ guestName, startAt, tableIds }) => {
				const { date, time } = wallClock(Date.parse(startAt), "Europe/Berlin");
				return `${guestName} ${date.slice(8)} ${time} ${tableIds.map(labelOf)}`;
			})
			.sort();
	const bring = (...lines) => bringFile([TITLES, ...lines].join("\n"));
	return { ...place, send, bring, bringFile, seating };
}

const counts = ({ added, unchanged, rejected }) => [added, unchanged, rejected.length];

test("a row becomes a confirmed booking with its card, partner and wishes", async () => {
	const { bring, day, addPartner, cardOf } = await open();
	const partner = await addPartner("Hôtel Example");
	await bring(
		"20.03.2027;7:00 PM;2;Ada Beispiel;3023125001;n 1;hotel example;007;Window",
		"20.03.2027;19.30;3;Ben;;;;OLD-9;",
		";;5;Total",
	);
	const [ada, ben, ...others] = await day(DAY);
	assert.deepEqual(
		[ada.status, ada.phone, ada.source, ada.partnerId, ada.partnerRef, ada.wishes, others],
		["confirmed", ADA.phone, "partner", partner.id, "007", "Window", []],
	);
	assert.equal((await cardOf(ada)).name, "Ada Beispiel");
	assert.deepEqual([ben.source, ben.partnerRef, ben.note], ["phone", null, "Reference: OLD-9"]);
});

test("the best free table is chosen, and never one that a later row names", async () => {
	const { bring, seating } = await open();
	const { rejected } = await bring(
		`${DAY};19:00;2;Ada`,
		`${DAY};19:00;4;Ben`,
		`${DAY};19:00;2;Cem`,
		`${DAY};19:30;2;Dan;;N1`,
	);
	assert.deepEqual(await seating(), ["Ada 20 19:00 N2", "Ben 20 19:00 N3", "Dan 20 19:30 N1"]);
	assert.deepEqual(
		rejected.map(({ row, message }) => [row, message]),
		[[4, "No table for 2 is free then."]],
	);
});

test("a row that breaks a rule is rejected with its cause", async () => {
	const { bring, book, manager, tables, addPartner } = await open();
	await book({ at: `${DAY} 12:00`, on: ["N1"], guestName: "Early" });
	const span = { startAt: berlin(`${DAY} 15:00`), endAt: berlin(`${DAY} 16:00`) };
	await ok(manager.post("/blocks", { tableIds: [tables.N3], ...span }));
	await ok(manager.patch(`/partners/${(await addPartner("Gone")).id}`, { archived: true }));
	const cases = [
		[`${DAY};12:30;2;A;;N1`, /overlaps Early/],
		[`${DAY};19:30;2;B;;N1`, /overlaps First.*row 2/],
		[`${DAY};19:00;2;First;;N2`, /Row 2 books this guest/],
		[`${DAY};15:00;4;C;;N3`, /N3 is blocked/],
		[`${DAY};15:00;5;D`, /No table for 5/],
		[`${DAY};19:00;3;E;;N2`, /seats at most 2/],
		[`${DAY};19:00;2;F;;N9`, /no table "N9"/],
		[`${DAY};19:00;2;G;;;Nobody`, /no partner "Nobody"/],
		[`${DAY};19:00;2;H;;;Gone`, /archived/],
		["2027-03-04;11:00;2;I", /has passed/],
		[`${DAY};19:00;0;J`, /^Party size/],
		[`${DAY};19:00;2;K;4.93023E+11`, /rounded/],
		[`${DAY};;2;L`, /time is missing/],
		[`${DAY};19:00;2`, /name or a phone/],
	];
	const { added, rejected } = await bring(`${DAY};19:00;2;First;;N1`, ...cases.map(([line]) => line));
	assert.deepEqual([added, rejected.length], [1, cases.length]);
	cases.forEach(([, cause], at) => assert.match(rejected[at].message, cause));
});

test("nothing is added twice, though staff have moved, cancelled or deleted since", async () => {
	const { bring, day, edit, pass, book, manager } = await open();
	await book({ at: `${DAY} 13:00`, on: ["N3"], guestName: "Dan", phone: "+493023125004" });
	const lines = ["Ada", "Ben", "Cem"].map(
		(name, at) => `${DAY};1${7 + at}:00;2;${name};030 2312500${at + 1}`,
	);
	assert.deepEqual(counts(await bring(...lines.slice(0, 2), lines[0])), [2, 1, 0]);
	lines.push(`${DAY};13:00;2;Dan Example;030 23125004`);
	assert.deepEqual(counts(await bring(...lines)), [1, 3, 0]);

	const [, ada, ben, cem] = await day(DAY);
	const moved = { startAt: berlin("2027-03-25 18:00"), endAt: berlin("2027-03-25 20:00") };
	await ok(edit(ada, { ...moved, guestName: "Adele", phone: "+493023125009" }));
	await pass(ben, "cancelled");
	await ok(manager.delete(`/guests/${cem.guestId}`));
	assert.deepEqual(counts(await bring(...lines.toReversed())), [0, 4, 0]);
});

test("a booking that has moved in the old system is not added again", async () => {
	const { bring, bringFile, day, edit, seating } = await open();
	const lunch = `${DAY};12:00;2;Cem`;
	await bring(`${DAY};13:00;2;Ada;030 23125001`, `${DAY};15:00;2;Ben;;;;R-7`, lunch);
	await bringFile(`Id;Date;Time;Pax;Name\n81;${DAY};15:00;2;Dan`);

	const ada = `${DAY};18:00;2;Ada;030 23125001`;
	const later = await bring(ada, "2027-03-21;15:00;2;Ben;;;;R-7", `${DAY};20:00;2;Cem`, lunch);
	assert.deepEqual(counts(later), [1, 1, 2]);
	assert.match(later.rejected[0].message, /on 2027-03-20 at 13:00/);
	assert.deepEqual(counts(await bringFile("Id;Date;Time;Pax;Name\n81;2027-03-21;15:00;2;Dan")), [0, 0, 1]);
	assert.deepEqual(await seating("2027-03-21"), []);

	await ok(edit((await day(DAY))[1], { startAt: berlin(`${DAY} 18:00`), endAt: berlin(`${DAY} 20:00`) }));
	assert.deepEqual(counts(await bring(ada, "2027-03-27;13:00;2;Ada;030 23125001")), [1, 1, 0]);
});

test("the same file sent twice at once is imported once", async () => {
	const { send, day } = await open();
	const lines = Array.from({ length: 36 }, (_, at) => `${DAY};${10 + 4 * (at % 3)}:00;2;Guest ${at}`);
	const results = await Promise.all([1, 2].map(() => send([TITLES, ...lines].join("\n"))));
	assert.deepEqual(results.map(counts).sort(), [
		[0, 9, 27],
		[9, 0, 27],
	]);
	assert.equal((await day(DAY)).length, 9);
});

const openLate = ({ manager }) =>
	ok(
		manager.patch("/venue", { hours: Object.fromEntries(WEEKDAYS.map((day) => [day, ["17:00", "03:00"]])) }),
	);

test("a time after midnight is not guessed when both nights are open", async () => {
	const place = await open();
	await openLate(place);
	assert.match((await place.bring(`${DAY};00:30;2;Ada`)).rejected[0].message, /Calendar date/);
	await place.bringFile("When,Pax,Name\n2027-03-21 00:30,2,Ada");
	assert.deepEqual(await place.seating(), ["Ada 21 00:30 N1"]);
});

for (const format of ["csv", "xlsx"]) {
	test(`our own ${format} export reads back`, async () => {
		const [from, to] = [await open(), await open()];
		const { id: partnerId } = await from.addPartner("Hotel Example");
		await to.addPartner("Hotel Example");
		await Promise.all([from, to].map(openLate));
		await from.book({ at: `${DAY} 19:00`, on: ["N2"], ...ADA, partnerId, partnerRef: "0012" });
		await from.book({ at: `${DAY} 19:00`, on: ["N3"], ...ADA });
		await from.book({ at: "2027-03-21 00:30", on: ["N1"], guestName: "=Night" });
		await from.pass(await from.book({ at: `${DAY} 19:00`, on: ["N1"], guestName: "Off" }), "cancelled");
		const { bytes: file } = await from.manager.get(
			`/reports?type=venue&format=${format}&from=${DAY}&to=${DAY}`,
		);

		assert.deepEqual(counts(await from.bringFile(file)), [0, 4, 0]);
		assert.deepEqual(counts(await to.bringFile(file)), [3, 0, 1]);
		assert.deepEqual(await to.seating(), [
			"=Night 21 00:30 N1",
			"Ada Beispiel 20 19:00 N2",
			"Ada Beispiel 20 19:00 N3",
		]);
		assert.deepEqual(
			(await to.day(DAY)).flatMap(({ partnerRef }) => partnerRef ?? []),
			["0012"],
		);
	});
}
