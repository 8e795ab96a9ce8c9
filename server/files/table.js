// Reads a CSV or Excel file as rows of the fields that the caller asks for. A field has:
//   names    its usual column titles, best first. A RegExp is tried last, on a title's letters in lower case
//   type     text, code (digits that must be exact), count, date, birthday or time
//   many     true if several columns may hold it. Its value is then a list
//   within   for a time with no column of its own: the date field that may hold it
// Each row is { row, cells, values, problems }. A value that is blank or cannot be read is null.
import { LIMITS } from "@reservation-book/rules";
import { invalid } from "../base/refusals.js";
import { dateOf, dateParts, orderOf, readTime } from "./dates.js";
import { gridsOf } from "./grids.js";
import { findHeader, recognisersOf, withChoices } from "./header.js";
import { noTable, question, tooManyRows } from "./refusals.js";

const EXAMPLES = 3;
const QUOTED_LENGTH = 60;

// Outlook writes 0/0/00 for no date.
const NOTHING = /^(\p{Pd}+|#?n\/a|null|0\/0\/00)$/iu;
const ROUNDED = /^\d([.,]\d+)?E\+\d+$/i;
const COUNT = /^(\d{1,3}(?:[., ']\d{3})+|\d{1,9})(?:[.,]0{1,2})?\s*\p{L}*\.?$/u;

const shortened = (text) => text.slice(0, QUOTED_LENGTH).toWellFormed();
const textAt = (cells, column) => (NOTHING.test(cells[column]) ? "" : (cells[column] ?? ""));
// Full-width digits are digits.
const plainly = (text) => shortened(text).normalize("NFKC");

function readCount(text) {
	if (ROUNDED.test(text)) return Number.isInteger(Number(text)) ? Number(text) : null;
	const [, digits] = COUNT.exec(plainly(text)) ?? [];
	return digits ? Number(digits.replace(/\D/g, "")) : null;
}

function dateReader({ rows, column, type, reading }, { dateOrder, today, timezone }) {
	const texts = [...new Set(rows.map(({ cells }) => textAt(cells, column)))];
	const parts = texts.map((text) =>
		text.length <= QUOTED_LENGTH ? dateParts(plainly(text), timezone) : null,
	);
	const { order, unsettled } = dateOrder ? { order: dateOrder } : orderOf(parts);
	if (unsettled !== undefined) {
		const text = texts[unsettled];
		const { row } = rows.find(({ cells }) => cells[column] === text);
		const message = `Row ${row} has the date "${text}". Say whether the day or the month comes first.`;
		throw question("dateOrder", message, reading);
	}
	reading.dateOrder ??= order;
	const rules = { order, today, isBirthday: type === "birthday" };
	const dates = new Map(texts.map((text, at) => [text, dateOf(parts[at], rules)]));
	return (text) => dates.get(text);
}

/** For each type: what makes the reader of a column, and what is wrong with a text that it gives null for. */
const TYPES = {
	text: [() => (text) => text],
	code: [
		() => (text) => (ROUNDED.test(text) ? null : text),
		"was rounded by a spreadsheet, and its digits are lost. Format the column as text",
	],
	count: [() => readCount, "is not a whole number"],
	date: [dateReader, "is not a date with a day, month and year"],
	birthday: [dateReader, "is not a date"],
	time: [
		(_, { timezone }) =>
			(text) =>
				readTime(plainly(text), timezone),
		"is not a time",
	],
};

function rowReader(rows, reading, width, fields, options) {
	const readers = reading.columns.flatMap(({ field }, column) => {
		if (!field) return [];
		const [readerFor, fault] = TYPES[fields[field].type];
		return { field, column, fault, read: readerFor({ rows, column, reading, ...fields[field] }, options) };
	});
	const columnOf = (wanted) => readers.find(({ field }) => field === wanted)?.column;
	const entries = Object.entries(fields);
	const sharing = entries.filter(([field, { within }]) => within && columnOf(field) === undefined);

	return ({ row, cells }) => {
		const values = Object.fromEntries(entries.map(([field, { many }]) => [field, many ? [] : null]));
		const problems = [];
		if (cells.slice(width).some(Boolean))
			problems.push({ field: null, message: "This row has more cells than the table has columns." });
		for (const { field, column, fault, read } of readers) {
			const text = textAt(cells, column);
			if (!text) continue;
			const value = read(text);
			if (value === null) problems.push({ field, message: `"${shortened(text)}" ${fault}.` });
			else if (fields[field].many) values[field].push(value);
			else values[field] = value;
		}
		for (const [field, { within }] of sharing)
			values[field] = readTime(plainly(textAt(cells, columnOf(within))), options.timezone);
		return { row, cells, values, problems };
	};
}

function gridsOnSheet(grids, sheet) {
	const named = grids.filter((grid) => sheet === undefined || grid.sheet === sheet);
	if (named.length === 0) throw invalid("sheet", "This file has no such sheet, or it is empty.");
	return named;
}

function rowsUnder({ grid, row: start, titles, hasTitles }) {
	// A printed list repeats its titles on each page.
	const isTitles = (cells) => hasTitles && titles.every((title, at) => title === (cells[at] ?? ""));
	const rows = grid.rows().filter(({ row, cells }) => row >= start && !isTitles(cells));
	if (rows.length > LIMITS.fileRows) throw tooManyRows();
	return rows;
}

function describeColumns({ titles, found, hasTitles }, rows, chosen) {
	const [, beyond] = chosen.find(([, column]) => column >= titles.length) ?? [];
	if (beyond) throw invalid("columns", `This table has only ${titles.length} columns, counted from 0.`);
	const firstRows = rows.slice(0, 50);
	return withChoices(hasTitles ? found : found.map(() => null), chosen).map((field, column) => ({
		title: hasTitles ? shortened(titles[column]) : "",
		field,
		examples: firstRows
			.map(({ cells }) => shortened(cells[column] ?? ""))
			.filter(Boolean)
			.slice(0, EXAMPLES),
	}));
}

/**
 * `needs` lists the sets of fields of which the file must have one, and `lacking` says so in words.
 * `options` are the query's `columns`, `dateOrder` and `sheet`, with the venue's `today` and `timezone`.
 */
export async function readTable(bytes, { fields, needs, lacking }, options) {
	const grids = await gridsOf(bytes);
	const header = findHeader(gridsOnSheet(grids, options.sheet), recognisersOf(fields));
	const rows = rowsUnder(header);
	const rowsWithColumns = rows.filter(({ cells }) => cells.length > 1).length;
	if (!header.found.some(Boolean) && rowsWithColumns * 2 <= rows.length)
		throw noTable("It has no columns with titles.");

	const reading = {
		sheet: header.grid.sheet,
		sheets: grids.map(({ sheet }) => sheet).filter(Boolean),
		headerRow: header.hasTitles ? header.row : null,
		columns: describeColumns(header, rows, options.columns ?? []),
		dateOrder: null,
		rowCount: rows.length,
	};
	const has = (wanted) => reading.columns.some(({ field }) => field === wanted);
	if (!needs.some((set) => set.every(has))) throw question("columns", lacking, reading);
	return { reading, rows: rows.map(rowReader(rows, reading, header.titles.length, fields, options)) };
}
