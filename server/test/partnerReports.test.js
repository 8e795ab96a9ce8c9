import assert from "node:assert/strict";
import { test } from "node:test";
import { v7 as newId } from "uuid";
import { everyDay, ok } from "./support/client.js";
import { assertHas, invalid, pluck } from "./support/expect.js";
import { readCsv, readPdf, readPdfPages } from "./support/files.js";
import { ADA, openRestaurant } from "./support/restaurant.js";
import { berlin, startApp } from "./support/testApp.js";

const server = await startApp();
const MARCH = { from: "2027-03-01", to: "2027-03-31" };

async function openWithPartner(name = "Hotel Astoria", options) {
	const place = await openRestaurant(server, options);
	const { id: partnerId } = await place.addPartner(name);
	const report = (query) =>
		place.manager.get(`/reports?${new URLSearchParams({ type: "partner", partnerId, ...MARCH, ...query })}`);
	async function sendGuests(names) {
		for (const [number, guestName] of names.entries()) {
			const startAt = new Date(Date.parse(berlin("12:00")) + number * 7_200_000).toISOString();
			await place.book({ partnerId, guestName, startAt });
		}
	}
	return { ...place, partnerId, report, sendGuests };
}

test("a month's edges follow the closing time", async () => {
	const starts = ["2027-03-01 00:30", "2027-03-31 23:30", "2027-04-01 00:30"];
	for (const [close, expected] of [
		["00:00", starts.slice(0, 2)],
		["02:00", starts.slice(1)],
	]) {
		const hours = everyDay([close === "00:00" ? "00:00" : "12:00", close]);
		const { book, partnerId, report } = await openWithPartner("Hotel", { venue: { hours } });
		for (const [number, at] of starts.entries())
			await book({ partnerId, at, on: [number % 2 ? "T2" : "T1"] });
		assert.deepEqual(
			pluck(readCsv((await report({ format: "csv" })).bytes), "startAt"),
			expected.map(berlin),
		);
	}
});

test("bookings with one start are ordered by id", async () => {
	const { book, partnerId, report } = await openWithPartner();
	const ids = [newId(), newId()];
	await book({ partnerId, id: ids[1] });
	await book({ partnerId, id: ids[0], on: ["T2"] });
	assert.deepEqual(pluck((await ok(report())).rows, "id"), ids);
});

test("names with separators, quotes and other scripts read back whole with either separator", async () => {
	const { sendGuests, report } = await openWithPartner("A; B, C");
	await sendGuests(['Тест Müller, "Jr"']);
	for (const [separator, delimiter] of Object.entries({ comma: ",", semicolon: ";" })) {
		const { bytes } = await report({ format: "csv", separator });
		assert.deepEqual([...bytes.subarray(0, 3)], [0xef, 0xbb, 0xbf]);
		assertHas(readCsv(bytes, delimiter)[0], { guestName: 'Тест Müller, "Jr"', partner: "A; B, C" });
		assert.ok(bytes.includes('"A; B, C"'));
	}
});

test("a guest's text never becomes a formula, and numbers stay numbers", async () => {
	const { sendGuests, report } = await openWithPartner("@Partner");
	await sendGuests(["=1+1", "+1+1", "-1+1", "@SUM(A1)", " \t=1+1", "\u200B=1+1"]);
	const rows = readCsv((await report({ format: "csv" })).bytes);
	assert.deepEqual(pluck(rows, "guestName"), ["'=1+1", "'+1+1", "'-1+1", "'@SUM(A1)", "'=1+1", "'=1+1"]);
	assertHas(rows[0], { partySize: "2", partner: "'@Partner" });
});

test("an empty period gives the header alone, and a PDF that says so", async () => {
	const { report } = await openWithPartner();
	assert.match((await report({ format: "csv" })).body, /^\uFEFFdate,[^\n]*,currency\r\n$/);
	assert.match(await readPdf((await report({ format: "pdf" })).bytes), /no bookings in this period/);
});

test("Latin, Cyrillic and Greek names and markup are in the PDF as written, under a usable file name", async () => {
	const { sendGuests, report } = await openWithPartner("Отель «Астория»");
	const names = ["Иван Тестов", "Οδυσσέας Δοκιμή", "Łucja Nguyễn", "<b>Bold</b> (x) \\"];
	await sendGuests(names);
	const { bytes, headers } = await report({ format: "pdf" });
	const text = await readPdf(bytes);
	for (const name of [...names, "Отель «Астория»"]) assert.ok(text.includes(name), name);
	assertHas(headers, {
		"content-type": "application/pdf",
		"content-disposition": 'attachment; filename="otel-astoriya_2027-03-01_2027-03-31.pdf"',
	});
});

test("a name in a script that the font lacks is spelled in Latin letters", async () => {
	const { sendGuests, report } = await openWithPartner("北京旅行社");
	await sendGuests(["王小明", "김민준", "محمد", "Anna 🎂👩🏽‍🍳", "🎂", "श्रीमती प्रिया शर्मा", "ํ"]);
	const text = await readPdf((await report({ format: "pdf" })).bytes);
	for (const spelled of [
		"BeiJingLuXingShe",
		"WangXiaoMing",
		"GimMinJun",
		"mhmd",
		"Anna 2",
		":birthday: 2",
		"The CSV has them as written",
	]) {
		assert.ok(text.includes(spelled), `${spelled} is not in ${text}`);
	}
	assert.doesNotMatch(text, /[\0\uFFFD]/);
});

test("a long PDF repeats its header, numbers its pages and loses no row", async () => {
	const { sendGuests, report } = await openWithPartner();
	const names = Array.from({ length: 90 }, (_, number) => `Guest-${number}-of-90`);
	await sendGuests(names);
	const pages = await readPdfPages((await report({ format: "pdf" })).bytes);
	assert.ok(pages.length >= 3);
	for (const [number, page] of pages.entries()) {
		assert.match(page, /Date Time Guest Party Covers Status/);
		assert.ok(page.includes(`Page ${number + 1} of ${pages.length}`));
	}
	assert.deepEqual(pages.join(" ").match(/Guest-\d+-of-90/g), names);
});

test("the preview lists the period's files, newest first, with what has changed since each", async () => {
	const { book, pass, edit, partnerId, report, manager, travelTo } = await openWithPartner();
	const send = (day, fields) => book({ partnerId, at: `2027-03-${day} 19:00`, ...fields });
	const [renamed, cancelled, reattributed, postponed] = [
		await send(10, ADA),
		await send(11),
		await send(12),
		await send(13),
	];
	assert.deepEqual((await ok(report())).exports, []);
	await ok(report({ format: "csv" }));
	await ok(report({ format: "csv", to: "2027-03-30" }));

	await travelTo("13:00");
	const added = await send(14);
	await ok(edit(renamed, { guestName: "New Name", note: "Cake" }));
	await pass(cancelled, "cancelled");
	await ok(edit(reattributed, { source: "phone" }));
	await ok(edit(postponed, { startAt: berlin("2027-04-02 19:00") }));
	await ok(report({ format: "pdf" }));

	const { exports } = await ok(report());
	const staffId = (await ok(manager.get("/me"))).staff.id;
	assert.equal(exports.length, 2);
	assertHas(exports[0], { at: berlin("13:00"), staffId, format: "pdf", added: [], changed: [], removed: [] });
	assertHas(exports[1], {
		at: berlin("12:00"),
		format: "csv",
		added: [added.id],
		changed: [cancelled.id],
		removed: [reattributed.id, postponed.id],
	});
});

test("every file is logged, and a preview is not", async () => {
	const { report, list, partnerId } = await openWithPartner();
	for (const format of ["json", "csv", "pdf"]) await ok(report({ format }));
	const logged = (await list("/activity")).filter(({ action }) => action === "export");
	assert.deepEqual(
		logged.map(({ changes }) => [changes.format.to, changes.partnerId.to]),
		[
			["pdf", partnerId],
			["csv", partnerId],
		],
	);
});

test("a report that cannot be made is refused, saying why", async () => {
	const { report, manager } = await openWithPartner();
	const why = async (pending, field) => (await invalid(pending, field)).message;
	assert.match(await why(report({ from: "2027-04-01" }), "to"), /ends before it starts/);
	assert.match(await why(report({ from: "2027-02-30" }), "from"), /date that exists/);
	assert.match(await why(report({ from: "2022-03-31" }), "to"), /at most 5 years/);
	assert.match(await why(report({ partnerId: newId() }), "partnerId"), /does not exist/);
	assert.match(
		await why(manager.get(`/reports?type=partner&${new URLSearchParams(MARCH)}`), "partnerId"),
		/Choose the partner/,
	);
	await invalid(report({ format: "docx" }), "format");
	await ok(report({ from: "2022-04-01" }));
});

test("a partner's guest seated as a walk-in or from the waiting list is in the export", async () => {
	const { book, hostess, partnerId, tables, report } = await openWithPartner();
	await book({ partnerId, guestName: "At The Door", seatNow: true });
	const entry = await ok(
		hostess.post("/waitlist", { guestName: "Waited", partySize: 3, source: "partner", partnerId }),
	);
	await ok(hostess.post(`/waitlist/${entry.id}/seat`, { tableIds: [tables.T2], reservationId: newId() }));
	const rows = readCsv((await report({ format: "csv" })).bytes);
	assert.deepEqual(pluck(rows, "guestName"), ["At The Door", "Waited"]);
	assert.deepEqual(pluck(rows, "covers"), ["2", "3"]);
});
