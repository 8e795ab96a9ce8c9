import assert from "node:assert/strict";
import { test } from "node:test";
import { ok } from "./support/client.js";
import { assertHas, pluck } from "./support/expect.js";
import { readCsv, readExcel, readPdf } from "./support/files.js";
import { openRestaurant } from "./support/restaurant.js";
import { startApp, TODAY } from "./support/testApp.js";

const server = await startApp();

async function openWithPartner({ terms, currency } = {}) {
	const place = await openRestaurant(server);
	const { manager, book, pass } = place;
	const { id: partnerId } = await place.addPartner("Hotel Astoria");
	if (currency) await ok(manager.patch("/venue", { currency }));
	if (terms) await ok(manager.post(`/partners/${partnerId}/terms`, { from: TODAY, ...terms }));
	async function file(format, more) {
		const query = { type: "partner", partnerId, from: TODAY, to: TODAY, format, ...more };
		return (await manager.get(`/reports?${new URLSearchParams(query)}`)).bytes;
	}
	const serve = async (fields) => pass(await book({ partnerId, ...fields }), "seated", "finished");
	return { ...place, partnerId, file, serve };
}

test("Excel has the CSV's columns, with real dates and numbers, and text kept as text", async () => {
	const { book, partnerId, file } = await openWithPartner();
	await book({ partnerId, guestName: "=1+1 <&> 王", partnerRef: "00123", at: "19:30" });
	const [row] = await readExcel(await file("xlsx"));
	assert.deepEqual(Object.keys(row), Object.keys(readCsv(await file("csv"))[0]));
	assertHas(row, { guestName: "=1+1 <&> 王", partnerRef: "00123", partySize: 2, amount: null });
	assertHas(row, { date: new Date(TODAY), time: new Date("1899-12-30T19:30Z") });
	assert.ok(Math.abs(row.startAt - new Date(`${TODAY}T19:30Z`)) <= 1, "the venue's clock, not UTC");
});

test("money is in major units, with the decimal mark that goes with the separator", async () => {
	const { serve, edit, manager, file } = await openWithPartner({ terms: { perCover: 250, percent: 10 } });
	await ok(edit(await serve(), { billAmount: 123_455 }, manager));
	assertHas(readCsv(await file("csv"))[0], { billAmount: "1234.55", amount: "128.46" });
	const [semicolon] = readCsv(await file("csv", { separator: "semicolon" }), ";");
	assertHas(semicolon, { billAmount: "1234,55", amount: "128,46" });
	assertHas((await readExcel(await file("xlsx")))[0], { billAmount: 1234.55, amount: 128.46 });
});

test("yen have no decimals, and dinars have three", async () => {
	for (const [currency, figure] of Object.entries({ JPY: "1250", KWD: "1.250" })) {
		const { serve, file } = await openWithPartner({ currency, terms: { perBooking: 1250 } });
		await serve();
		assert.deepEqual(pluck(readCsv(await file("csv")), "amount"), [figure]);
		assert.deepEqual(pluck(await readExcel(await file("xlsx")), "amount"), [Number(figure)]);
	}
});

test("a partner's PDF shows the working, each bill and amount, and what is missing", async () => {
	const { serve, edit, manager, file } = await openWithPartner({ terms: { perCover: 300, percent: 10 } });
	await ok(edit(await serve({ at: "13:00" }), { billAmount: 8000 }, manager));
	await serve();
	const text = await readPdf(await file("pdf"));
	assert.match(text, /Commission: €20\.00/);
	assert.match(text, /4 covers × €3\.00 = €12\.00 .* 10% of €80\.00 in bills = €8\.00/);
	assert.match(text, /Bills missing: 1\..* €80\.00 €14\.00 .* Missing €6\.00 Total 4 €20\.00/);
});

test("with no terms, no PDF speaks of money", async () => {
	const { serve, file } = await openWithPartner();
	await serve();
	for (const type of ["partner", "partners", "venue"])
		assert.doesNotMatch(await readPdf(await file("pdf", { type })), /€|Commission|Amount|Bill/);
});

test("a statement that takes money back says who pays, and its negative amount is a number", async () => {
	const { serve, edit, manager, partnerId, travelTo } = await openWithPartner({ terms: { perCover: 250 } });
	const booking = await serve({ partnerRef: "00123" });
	await travelTo("2027-05-02 12:00");
	const close = (from, to) => ok(manager.post(`/partners/${partnerId}/statements`, { from, to }));
	await close("2027-03-01", "2027-03-31");
	await ok(edit(booking, { arrivedSize: 1 }, manager));
	const { id } = await close("2027-04-01", "2027-04-30");
	const file = async (query) => (await manager.get(`/statements/${id}?format=${query}`)).bytes;

	assert.deepEqual(pluck(readCsv(await file("csv")), "amount"), ["-2.50"]);
	assert.deepEqual(pluck(readCsv(await file("csv&separator=semicolon"), ";"), "amount"), ["-2,50"]);
	assert.deepEqual(pluck(await readExcel(await file("xlsx")), "amount"), [-2.5]);
	const text = await readPdf(await file("pdf"));
	assert.match(text, /Statement 2 for Hotel Astoria .* To pay: €2\.50 from Hotel Astoria to Test Kitchen/);
	assert.match(text, /00123 .* €5\.00 €2\.50 −€2\.50 Total −€2\.50/);
});
