// One month of one partner, with every awkward kind of booking, worked out by hand.
import assert from "node:assert/strict";
import { test } from "node:test";
import { v7 as newId } from "uuid";
import { everyDay, ok } from "./support/client.js";
import { assertHas } from "./support/expect.js";
import { readCsv, readPdf, totalsInPdf } from "./support/files.js";
import { ADA, BEN, openRestaurant } from "./support/restaurant.js";
import { berlin, startApp } from "./support/testApp.js";

const server = await startApp();
const place = await openRestaurant(server, { venue: { hours: everyDay(["12:00", "04:00"]) } });
const { manager, book, pass, edit } = place;

const hotel = await place.addPartner("Hotel Astoria", {
	commissionNote: "Private commission",
	phones: ["040 66969001"],
});
const tours = await place.addPartner("Rival Tours");
await place.addPartner("Idle Portal");
await place.addPartner("Closed Agency", { archived: true });

await place.travelTo("2027-04-05 12:00");
const send = (guestName, at, fields) => book({ partnerId: hotel.id, guestName, at, ...fields });
const came = async (booking) => pass(await booking, "seated", "finished");

await came(send("February Night", "2027-03-01 00:30"));
const first = await came(
	send("First Lunch", "2027-03-01 12:00", {
		phone: ADA.phone,
		partnerRef: "V-1",
		note: "Private note",
		wishes: "Private wish",
	}),
);
await pass(await send("Called Off", "2027-03-03 19:00", { partySize: 4 }), "cancelled");
await pass(await send("Never Came", "2027-03-05 19:00", { partySize: 3 }), "noshow");
await came(send("Joined Tables", "2027-03-08 19:00", { partySize: 7, on: ["T1", "T2"] }));
await came(send("Via Concierge", "2027-03-10 19:00", { phone: "040 66969001" }));
const erased = await came(send("Soon Erased", "2027-03-12 19:00", { phone: BEN.phone, partySize: 3 }));
const movedIn = await came(send("Moved In", "2027-03-15 19:00", { partnerId: tours.id }));
const movedOut = await came(send("Moved Out", "2027-03-16 19:00", { partySize: 4 }));
const retry = { id: newId() };
await send("Saved Twice", "2027-03-18 19:00", retry);
await came(send("Saved Twice", "2027-03-18 19:00", retry));
const fewer = await came(send("Fewer Came", "2027-03-20 19:00", { partySize: 4 }));
await send("Forgotten", "2027-03-22 19:00");
await came(send("Before The Change", "2027-03-28 01:30"));
await came(send("After The Change", "2027-03-28 03:30", { on: ["T2"] }));
await came(send("Last Night", "2027-04-01 00:30"));
await came(send("April Lunch", "2027-04-01 12:00"));
await came(book({ guestName: "Own Guest", at: "2027-03-25 19:00" }));

const tag = await ok(manager.post("/tags", { name: "Private tag", color: "#000" }));
await ok(
	manager.patch(`/guests/${first.guestId}`, {
		tagIds: [tag.id],
		listStatus: "black",
		listReason: "Private reason",
	}),
);
await ok(manager.delete(`/guests/${erased.guestId}`));
await ok(edit(movedIn, { partnerId: hotel.id }, manager));
await ok(edit(movedOut, { partnerId: tours.id }, manager));
await ok(edit(fewer, { arrivedSize: 1 }, manager));
await ok(manager.patch(`/partners/${hotel.id}`, { archived: true }));

const ROWS = [
	["2027-03-01", "12:00", "First Lunch", 2, 2, "finished"],
	["2027-03-03", "19:00", "Called Off", 4, 0, "cancelled"],
	["2027-03-05", "19:00", "Never Came", 3, 0, "noshow"],
	["2027-03-08", "19:00", "Joined Tables", 7, 7, "finished"],
	["2027-03-10", "19:00", "Via Concierge", 2, 2, "finished"],
	["2027-03-12", "19:00", "Deleted guest", 3, 3, "finished"],
	["2027-03-15", "19:00", "Moved In", 2, 2, "finished"],
	["2027-03-18", "19:00", "Saved Twice", 2, 2, "finished"],
	["2027-03-20", "19:00", "Fewer Came", 4, 1, "finished"],
	["2027-03-22", "19:00", "Forgotten", 2, 0, "confirmed"],
	["2027-03-27", "01:30", "Before The Change", 2, 2, "finished"],
	["2027-03-27", "03:30", "After The Change", 2, 2, "finished"],
	["2027-03-31", "00:30", "Last Night", 2, 2, "finished"],
];
const TOTALS = { bookings: 13, came: 10, noShows: 1, cancelled: 1, open: 1, unresolved: 1, covers: 25 };

const MARCH = "from=2027-03-01&to=2027-03-31";
const report = (format) =>
	manager.get(`/reports?type=partner&partnerId=${hotel.id}&${MARCH}&format=${format}`);
const essentials = (row) => [
	row.date,
	row.time,
	row.guestName,
	Number(row.partySize),
	Number(row.covers),
	row.status,
];

test("the preview has the month's rows and totals", async () => {
	const { rows, totals } = await ok(report("json"));
	assert.deepEqual(rows.map(essentials), ROWS);
	assert.deepEqual(totals, {
		bookings: 13,
		covers: 25,
		unresolved: 1,
		byStatus: { pending: 0, confirmed: 1, seated: 0, finished: 10, cancelled: 1, noshow: 1 },
		amount: null,
		billsMissing: 0,
		working: [],
	});
});

test("the CSV is a header and one line per booking, and is named for the partner and period", async () => {
	const { bytes, headers } = await report("csv");
	assert.deepEqual(readCsv(bytes).map(essentials), ROWS);
	const lines = bytes.toString().split("\r\n");
	assert.equal(lines.length, ROWS.length + 2);
	assert.deepEqual(lines.slice(0, 2), [
		"\uFEFFdate,time,guestName,partySize,covers,status,partnerRef,partner,takenBy,createdAt,id,source,partnerId,startAt,outcome,replacedBy,billAmount,amount,currency",
		`2027-03-01,12:00,First Lunch,2,2,finished,V-1,Hotel Astoria,Test Manager,${berlin("2027-04-05 12:00")},${first.id},partner,${hotel.id},2027-03-01T11:00:00.000Z,came,,,,`,
	]);
	assertHas(headers, {
		"content-type": "text/csv; charset=utf-8",
		"content-disposition": 'attachment; filename="hotel-astoria_2027-03-01_2027-03-31.csv"',
	});
});

test("the PDF says whose month it is and how it counts, with the same rows and totals", async () => {
	const text = await readPdf((await report("pdf")).bytes);
	assert.deepEqual(totalsInPdf(text), TOTALS);
	const heading = [
		"Test Kitchen",
		"Hotel Astoria",
		"1 March 2027 to 31 March 2027",
		"Europe/Berlin",
		"How this is counted",
	];
	for (const words of [...heading, ...ROWS.map((row) => row.slice(0, 5).join(" ")), "Page 1 of 1"]) {
		assert.ok(text.includes(words), words);
	}
});

test("the files hold nothing private and nothing of another partner", async () => {
	const texts = [(await report("csv")).body, await readPdf((await report("pdf")).bytes)];
	for (const text of texts)
		assert.doesNotMatch(text, /Private|23125|66969|black|Rival|Moved Out|Soon Erased|Own Guest/i);
});

test("the overview lists partners in use and archived ones with bookings, and adds up", async () => {
	const overview = (format) => manager.get(`/reports?type=partners&${MARCH}&format=${format}`);
	const { rows, totals } = await ok(overview("json"));
	const summary = ({ partner, bookings, covers }) => [partner, Number(bookings), Number(covers)];
	const expected = [
		["Hotel Astoria", 13, 25],
		["Idle Portal", 0, 0],
		["Rival Tours", 1, 4],
	];
	assert.deepEqual(rows.map(summary), expected);
	assertHas(rows[0], { ...TOTALS, archived: true });
	const everyPartner = { ...TOTALS, bookings: 14, came: 11, covers: 29 };
	assertHas(totals, everyPartner);
	assert.deepEqual(readCsv((await overview("csv")).bytes).map(summary), expected);
	assert.deepEqual(totalsInPdf(await readPdf((await overview("pdf")).bytes)), everyPartner);

	const { bySource } = await ok(manager.get(`/stats?${MARCH}`));
	assert.deepEqual(bySource[0], { source: "partner", bookings: 14, covers: 29 });
});
