// A file's bytes as rows of text. There may be several ways to read it: each sheet, or each separator.
// A grid has `sheet`, its first rows as `top`, and `eachRow(visit)`. A row is { row, cells }, and is never empty.
import { isUtf8 } from "node:buffer";
import { LIMITS } from "@reservation-book/rules";
import chardet from "chardet";
import iconv from "iconv-lite";
import Papa from "papaparse";
import { invalid } from "../base/refusals.js";
import { noTable, tooLargeUnpacked } from "./refusals.js";

const TOP_ROWS = 30;
const TOP_CHARACTERS = 100_000;
const SAMPLE_BYTES = 65_536;
const SEPARATORS = [",", ";", "\t", "|"];
const SAVE_AS = "Save it as CSV or as an Excel workbook (.xlsx).";

const OTHER_KINDS = [
	[/^%PDF/, "It is a PDF."],
	[/^\xd0\xcf.\xe0\xa1/, "It is in an old Office format (.xls), or has a password."],
	[/^(\xef\xbb\xbf)?\s*<(\?xml|!doctype|html|table)/i, "It is a web page or XML."],
	[/^(\xef\xbb\xbf)?\s*(\{\s*"|\[\s*[[{]|\{\\rtf|BEGIN:V)/, "It is another kind of document."],
];

export const isWorkbook = (bytes) => bytes.toString("latin1", 0, 4) === "PK\x03\x04";

// Exports wrap text as ="007", or put an apostrophe before it, to keep a spreadsheet from working it out.
const tidy = (text) =>
	text
		.replace(/[\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g, "")
		.replace(/[\u00A0\u202F]/g, " ")
		.trim()
		.replace(/^="(.*)"$/s, "$1")
		.replace(/^'(?=[-=+@\d])/, "")
		.normalize();

// A ruled line says as little as an empty row.
const saysSomething = (cell) => /[^\s`=_*~+|:,;-]/.test(cell);

function visitUnlessEmpty(visit, row, texts) {
	const cells = texts.map((text) => text && tidy(text));
	if (cells.some(saysSomething)) visit({ row, cells });
}

function topOf(eachRow) {
	const rows = [];
	eachRow((row) => rows.length < TOP_ROWS && rows.push(row));
	return rows;
}

function decode(bytes) {
	if (isUtf8(bytes)) return iconv.decode(bytes, "utf8");
	// Only the letters beyond ASCII tell code pages apart, and the first may come late.
	const start = Math.max(0, bytes.findIndex((byte) => byte > 127) - SAMPLE_BYTES / 2);
	const encoding = chardet.detect(bytes.subarray(start, start + SAMPLE_BYTES));
	if (!iconv.encodingExists(encoding)) throw noTable(SAVE_AS);
	return iconv.decode(bytes, encoding);
}

function eachSeparatedRow(text, delimiter, visit, preview) {
	let row = 0;
	function step({ data, errors }) {
		row++;
		if (errors.length > 0 && !preview)
			throw invalid("file", `Row ${row} has a quotation mark (") that is not closed properly.`);
		visitUnlessEmpty(visit, row, data);
	}
	// The fast mode would hold every line at once.
	Papa.parse(text, { delimiter, newline: "\n", fastMode: false, preview, step });
}

function textGrids(bytes) {
	const opening = bytes.toString("latin1", 0, 100);
	const [, kind] = OTHER_KINDS.find(([pattern]) => pattern.test(opening)) ?? [];
	if (kind) throw noTable(`${kind} ${SAVE_AS}`);
	// Old Windows programs end a file with Ctrl-Z.
	const text = decode(bytes)
		.replace(/\r+\n|\r/g, "\n")
		.replaceAll("\x1a", "");
	if (text.includes("\0")) throw noTable(`It holds data that is not text. ${SAVE_AS}`);
	return SEPARATORS.map((separator) => ({
		sheet: null,
		top: topOf((visit) => eachSeparatedRow(text.slice(0, TOP_CHARACTERS), separator, visit, TOP_ROWS * 2)),
		eachRow: (visit) => eachSeparatedRow(text, separator, visit),
	}));
}

function cellText(value) {
	if (!(value instanceof Date)) return String(value ?? "");
	// A time is stored as a fraction of a day, which can fall a millisecond short.
	const [date, time] = new Date(Math.round(value / 1000) * 1000).toJSON()?.split(/[T.]/) ?? [""];
	if (date.startsWith("1899") || date === "1904-01-01") return time;
	return time && time !== "00:00:00" ? `${date} ${time}` : date;
}

async function sheetsOf(bytes) {
	const [{ unzipSync, zipSync }, { default: readWorkbook }] = await Promise.all([
		import("fflate"),
		import("read-excel-file/node"),
	]);
	let size = 0;
	function isWanted({ name, originalSize }) {
		if (!/\.(xml|rels)$/.test(name)) return false;
		if ((size += originalSize) > LIMITS.fileBytes) throw tooLargeUnpacked();
		return true;
	}
	try {
		// fflate stops at the size that each part declares, so a false one cannot fill the memory.
		const parts = unzipSync(bytes, { filter: isWanted });
		return await readWorkbook(Buffer.from(zipSync(parts, { level: 0 })));
	} catch (error) {
		throw error.status ? error : noTable(`It is damaged, or not an Excel workbook. ${SAVE_AS}`);
	}
}

async function workbookGrids(bytes) {
	return (await sheetsOf(bytes)).map(({ sheet, data }) => {
		const eachRow = (visit) =>
			data.forEach((values, at) => visitUnlessEmpty(visit, at + 1, values.map(cellText)));
		return { sheet, top: topOf(eachRow), eachRow };
	});
}

export async function gridsOf(bytes) {
	const grids = isWorkbook(bytes) ? await workbookGrids(bytes) : textGrids(bytes);
	const filled = grids.filter(({ top }) => top.length > 0);
	if (filled.length === 0) throw invalid("file", "This file is empty.");
	return filled;
}
