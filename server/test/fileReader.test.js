import assert from "node:assert/strict";
import { after, test } from "node:test";
import { strToU8, unzipSync, zipSync } from "fflate";
import iconv from "iconv-lite";
import writeWorkbook from "write-excel-file/node";
import { createFileReader } from "../files/reader.js";
import { pluck } from "./support/expect.js";

const reader = createFileReader();
after(() => reader.close());

const LAYOUT = {
	fields: {
		name: { type: "text", names: ["name", "Gast"] },
		phones: { type: "code", many: true, names: ["phone", /^phone\d+value$/] },
		date: { type: "date", names: ["date", "Datum"] },
		time: { type: "time", names: ["time"], within: "date" },
		birthday: { type: "birthday", names: ["birthday"] },
		people: { type: "count", names: ["pax"] },
	},
	needs: [["name"]],
	lacking: "No column of names was found.",
};
const CTX = { venue: { timezone: "Europe/Berlin" }, today: "2027-03-04" };

async function read(file, query = {}) {
	const { rows, reading } = await reader.read(CTX, Buffer.from(file), LAYOUT, query);
	return { rows: [...rows], reading };
}
const valuesOf = async (file, field, query) =>
	(await read(file, query)).rows.map(({ values }) => values[field]);
const column = (field, cells, query) =>
	valuesOf([`name;${field}`, ...cells.map((cell) => `A;${cell}`)].join("\n"), field, query);

test("any separator, encoding, letter case and title gives the same rows", async () => {
	const names = ["Jürgen Müller", "Zoë O’Neil", "François Lefèvre"];
	for (const separator of [",", ";", "\t"]) {
		const lines = [
			"Bookings, March",
			"",
			`GAST${separator}Pax`,
			...names.map((name) => `${name} ${separator}2`),
		];
		for (const encoding of ["utf8", "utf16le", "utf16be", "windows-1252"]) {
			const { rows, reading } = await read(
				iconv.encode(`${lines.join("\r\n")}\r\n\r\n`, encoding, { addBOM: true }),
			);
			assert.deepEqual(
				rows.map(({ row, values }) => [row, values.name, values.people]),
				names.map((name, at) => [4 + at, name, 2]),
				`${separator} ${encoding}`,
			);
			assert.equal(reading.headerRow, 3);
		}
	}
});

test("a short file in a Windows code page keeps its letters", async () => {
	const files = [
		["windows-1252", ["Müller"]],
		["windows-1252", ["José García", "Ada"]],
		["windows-1252", ["Jörg Weiß", "Käthe Öz"]],
		["windows-1251", ["Иванов Иван", "Петрова Мария", "Сидоров Пётр"]],
	];
	for (const [encoding, names] of files) {
		const text = ["name;pax", ...names.map((name) => `${name};2`)].join("\r\n");
		assert.deepEqual(await valuesOf(iconv.encode(text, encoding), "name"), names);
	}
});

test("dates are read in the usual spellings", async () => {
	const spellings = [
		"2027-03-04",
		"2027/3/4",
		"20270304",
		"4.3.2027",
		"04.03.27",
		"4 March 2027",
		"4-Mar-27",
		"46450",
		"Thursday, March 4th, 2027",
		"4. März 2027",
		"jeu. 4 mars 2027",
		"4 de marzo de 2027",
		"4 марта 2027",
		"2027-03-04 19:00:00",
		"2027-03-03T23:30:00Z",
		"Mar 4, 2027 7:30 PM",
		"２０２７-０３-０４",
	];
	assert.deepEqual(
		await column("date", spellings),
		spellings.map(() => "2027-03-04"),
	);
	assert.deepEqual(await column("date", ["mar. 6 avril 2027"]), ["2027-04-06"]);
	assert.deepEqual(await column("date", ["2027-02-30", "soon", "4 March", "31/31/2027"]), [
		null,
		null,
		null,
		null,
	]);
	assert.deepEqual(await column("birthday", ["--03-14", "14.03.", "14 March", "14.03.29", "0/0/00"]), [
		"--03-14",
		"--03-14",
		"--03-14",
		"1929-03-14",
		null,
	]);
});

test("a column settles its own date order, or the order is asked for", async () => {
	assert.deepEqual(await column("date", ["03/04/1990", "25/04/1990"]), ["1990-04-03", "1990-04-25"]);
	assert.deepEqual(await column("date", ["03/04/1990", "4/25/1990"]), ["1990-03-04", "1990-04-25"]);
	assert.deepEqual(await column("date", ["04/04/1990"]), ["1990-04-04"]);
	assert.deepEqual(await column("date", ["03/04/1990"], { dateOrder: "mdy" }), ["1990-03-04"]);
	await assert.rejects(column("date", ["04/04/1990", "03/04/1990"]), /Row 3 has the date "03\/04\/1990"/);
	await assert.rejects(column("date", ["25/04/1990", "04/25/1990"]), /day or the month/);
});

test("times are read in the usual spellings, and from the date's cell", async () => {
	const spellings = [
		"19:30",
		"19:30:00",
		"7:30 PM",
		"7.30pm",
		"19.30",
		"19h30",
		"1930",
		"19:30 Uhr",
		"0.8125",
	];
	assert.deepEqual(
		await column("time", spellings),
		spellings.map(() => "19:30"),
	);
	assert.deepEqual(await column("time", ["12 am", "7pm", "25:00"]), ["00:00", "19:00", null]);
	assert.deepEqual(await valuesOf("name,date\nA,2027-03-04 19:30\nB,2027-03-04", "time"), ["19:30", null]);
});

test("a damaged cell or row names its cause, and the others are read", async () => {
	const { rows } = await read(
		'Name,Phone 1 - Value,Phone 2 - Value,Pax\nA,4.93023E+11,\'+4930,two\nMuster, Ben,1,2,3\nC,="007",,４ pax',
	);
	assert.deepEqual(rows[0].values.phones, ["+4930"]);
	assert.match(pluck(rows[0].problems, "message").join(), /rounded by a spreadsheet.*not a whole number/);
	assert.match(rows[1].problems[0].message, /more cells/);
	assert.deepEqual([rows[2].values.phones, rows[2].values.people, rows[2].problems], [["007"], 4, []]);
	await assert.rejects(read('name,pax\nA,2\n"B,2\nC,2'), /Row 3 has a quotation mark/);
});

test("unknown titles are asked about, and chosen columns overrule the found ones", async () => {
	await assert.rejects(read("Who,How many\nAda,2"), ({ details: { fields, reading } }) => {
		assert.ok(fields.columns);
		assert.deepEqual(reading.columns[0], { title: "Who", field: null, examples: ["Ada"] });
		return true;
	});
	const columns = [["name", 1]];
	assert.deepEqual(await valuesOf("Name,Who\nHotel,Ada", "name", { columns }), ["Ada"]);
	assert.deepEqual(await valuesOf("2,Ada\n3,Ben", "name", { columns }), ["Ada", "Ben"]);
	await assert.rejects(read("Name,Pax\nAda,2", { columns: [["name", 7]] }), /only 2 columns/);
});

test("a workbook's table is found on any sheet, with its real dates and times", async () => {
	const moment = (iso, format) => ({ value: new Date(iso), type: Date, format });
	const row = ["Ada", "00123", moment("2027-03-04", "dd/mm/yyyy"), { value: 19.5 / 24, format: "hh:mm" }, 2];
	const file = await writeWorkbook([
		{ sheet: "Cover", data: [["Invoice", "March"]] },
		{ sheet: "March", data: [["List"], [], ["Name", "Phone", "Date", "Time", "Pax"], row] },
		{
			sheet: "April",
			data: [
				["Name", "Pax"],
				["Ben", 3],
			],
		},
	]).toBuffer();
	const { rows, reading } = await read(file);
	const values = {
		name: "Ada",
		phones: ["00123"],
		date: "2027-03-04",
		time: "19:30",
		birthday: null,
		people: 2,
	};
	assert.deepEqual(rows, [
		{ row: 4, cells: ["Ada", "00123", "2027-03-04", "19:30:00", "2"], values, problems: [] },
	]);
	assert.deepEqual([reading.sheet, reading.sheets], ["March", ["Cover", "March", "April"]]);
	assert.deepEqual(await valuesOf(file, "name", { sheet: "April" }), ["Ben"]);
});

test("a file that is no table says so", async () => {
	const workbook = await writeWorkbook([["Name"], ["Ada"]]).toBuffer();
	const files = [
		["%PDF-1.7\n1,2", /not a table. It is a PDF/],
		[Buffer.from("d0cf11e0a1b11ae1", "hex"), /old Office format/],
		[Buffer.from("89504e470d0a1a0a0000000d49484452", "hex"), /not a table/],
		["<!DOCTYPE html><p>a,b</p>", /web page/],
		["Dear all\nThank you for March", /not a table/],
		["Dear Sir, thank you for March.\nWe will write again soon.\nYours\nAda", /not a table/],
		[zipSync({ "word/document.xml": strToU8("<a/>") }), /not an Excel workbook/],
		[workbook.subarray(0, 500), /damaged/],
		[" \n,,\n", /empty/],
	];
	for (const [file, cause] of files) await assert.rejects(read(file), cause);
});

test("the limits are named, and a file just within them is read", async () => {
	const listOf = (count) => `name,pax\n${"Ada,2\n".repeat(count)}`;
	assert.equal((await read(listOf(100_000))).rows.at(-1).row, 100_001);
	await assert.rejects(read(listOf(100_001)), /at most 100,000 rows/);
	const parts = unzipSync(await writeWorkbook([["Name"], ["Ada"]]).toBuffer());
	const swollen = zipSync({ ...parts, "xl/more.xml": new Uint8Array(21 * 2 ** 20) });
	await assert.rejects(read(swollen), /20 MB.*unpacked/);
});
