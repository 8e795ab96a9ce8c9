// Reads a CSV or Excel file as rows of the fields that the caller asks for. A field has:
//   names    its usual column titles, best first. A RegExp is tried last, on a title's letters in lower case
//   type     text, code (digits that must be exact), count, date, birthday or time
//   many     true if several columns may hold it. Its value is then a list
//   first    with `many`: a RegExp for the titles of the columns that lead the list
//   never    a RegExp for titles that only look like the field's
//   within   for a time with no column of its own: the date field that may hold it
// Each row is { row, cells, values, problems }. A value that is blank or cannot be read is null.
import { LIMITS } from "@reservation-book/rules";
import { invalid } from "../base/refusals.js";
import { dateOf, dateParts, orderOf, readTime } from "./dates.js";
import { gridsOf } from "./grids.js";
import { findHeader, recognisersOf, withChoices } from "./header.js";
import { packed } from "./packs.js";
import { noTable, question, tooManyRows } from "./refusals.js";

const EXAMPLES = 3;
const EXAMPLE_ROWS = 50;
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

function dateReader({ rowOfText, type, reading }, { dateOrder, today, timezone }) {
	const texts = [...rowOfText.keys()];
	const parts = texts.map((text) =>
		text.length <= QUOTED_LENGTH ? dateParts(plainly(text), timezone) : null,
	);
	const { order, unsettled } = dateOrder ? { order: dateOrder } : orderOf(parts);
	if (unsettled !== undefined) {
		const text = texts[unsettled];
		const message = `Row ${rowOfText.get(text)} has the date "${text}". Say whether the day or the month comes first.`;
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

function rowReader(dates, reading, width, fields, options) {
	const readers = reading.columns.flatMap(({ field, title }, column) => {
		if (!field) return [];
		const [readerFor, fault] = TYPES[fields[field].type];
		const read = readerFor({ rowOfText: dates.get(column), reading, ...fields[field] }, options);
		return { field, column, fault, read, leads: Number(fields[field].first?.test(title) ?? 0) };
	});
	readers.sort((a, b) => b.leads - a.leads);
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

function eachRowUnder({ grid, row: start, titles, hasTitles }, visit) {
	// A printed list repeats its titles on each page.
	const isTitles = (cells) => hasTitles && titles.every((title, at) => title === (cells[at] ?? ""));
	grid.eachRow((row) => row.row >= start && !isTitles(row.cells) && visit(row));
}

function fieldsOfColumns({ titles, found, hasTitles }, chosen) {
	const [, beyond] = chosen.find(([, column]) => column >= titles.length) ?? [];
	if (beyond) throw invalid("columns", `This table has only ${titles.length} columns, counted from 0.`);
	return withChoices(hasTitles ? found : found.map(() => null), chosen);
}

/** A first pass that keeps no rows but the first. `dates` gives each date column's texts, with a row that has each. */
function survey(header, types) {
	const dateColumns = types.flatMap((type, column) => (TYPES[type]?.[0] === dateReader ? column : []));
	const dates = new Map(dateColumns.map((column) => [column, new Map()]));
	const seen = { rowCount: 0, rowsWithColumns: 0, firstRows: [], dates };
	eachRowUnder(header, ({ row, cells }) => {
		if (++seen.rowCount > LIMITS.fileRows) throw tooManyRows();
		if (cells.length > 1) seen.rowsWithColumns++;
		if (seen.firstRows.length < EXAMPLE_ROWS) seen.firstRows.push(cells);
		for (const [column, rowOfText] of dates) {
			const text = textAt(cells, column);
			if (!rowOfText.has(text)) rowOfText.set(text, row);
		}
	});
	return seen;
}

const describeColumns = ({ titles, hasTitles }, columnFields, firstRows) =>
	columnFields.map((field, column) => ({
		title: hasTitles ? shortened(titles[column]) : "",
		field,
		examples: firstRows
			.map((cells) => shortened(cells[column] ?? ""))
			.filter(Boolean)
			.slice(0, EXAMPLES),
	}));

async function refinerOf(refine, reading) {
	return refine ? (await import(refine.module)).default(refine.given, reading) : (row) => row;
}

/**
 * Gives { reading, packs }: how the file was understood, and its rows for `unpacked`.
 * `needs` lists the sets of fields of which the file must have one, and `lacking` says so in words.
 * `refine` moves slow work on rows into the reader's thread: the default export of its `module` takes its
 * `given` and the reading, and returns a function from row to row.
 * `options` are the query's `columns`, `dateOrder` and `sheet`, with the venue's `today` and `timezone`.
 */
export async function readTable(bytes, { fields, needs, lacking, refine }, options) {
	const grids = await gridsOf(bytes);
	const header = findHeader(gridsOnSheet(grids, options.sheet), recognisersOf(fields));
	const columnFields = fieldsOfColumns(header, options.columns ?? []);
	const types = columnFields.map((field) => fields[field]?.type);
	const { rowCount, rowsWithColumns, firstRows, dates } = survey(header, types);
	if (!header.found.some(Boolean) && rowsWithColumns * 2 <= rowCount)
		throw noTable("It has no columns with titles.");

	const reading = {
		sheet: header.grid.sheet,
		sheets: grids.map(({ sheet }) => sheet).filter(Boolean),
		headerRow: header.hasTitles ? header.row : null,
		columns: describeColumns(header, columnFields, firstRows),
		dateOrder: null,
		rowCount,
	};
	if (!needs.some((set) => set.every((field) => columnFields.includes(field))))
		throw question("columns", lacking, reading);
	const read = rowReader(dates, reading, header.titles.length, fields, options);
	const refined = await refinerOf(refine, reading);
	return { reading, packs: packed((add) => eachRowUnder(header, (row) => add(refined(read(row))))) };
}
