// A workbook of one sheet, with the columns of the CSV and a type for every cell.
import { decimalsOf, plainMoney, wallClock } from "@reservation-book/rules";
import writeExcelFile from "write-excel-file/node";
import { COLUMN_TYPES, currencyOfRow } from "./columnTypes.js";

const DAY_MS = 86_400_000;
// Excel counts a 29 February 1900 that never was, so programs disagree about earlier dates.
const FIRST_SAFE_DATE = "1900-03-01";
const WIDEST_COLUMN = 40;

// The "@" format keeps a reference as text even after someone edits its cell.
const textCell = (value) => ({ value, format: "@" });

const CELLS = {
	date: (date) =>
		date >= FIRST_SAFE_DATE ? { value: new Date(date), format: "yyyy-mm-dd" } : textCell(date),
	time: (time) => ({ value: Date.parse(`1970-01-01T${time}Z`) / DAY_MS, format: "hh:mm" }),
	// A spreadsheet has no time zones, so it gets what the venue's clock showed.
	instant(instant, row, venue) {
		const { date, time } = wallClock(Date.parse(instant), venue.timezone);
		return { value: new Date(`${date}T${time}Z`), format: "yyyy-mm-dd hh:mm" };
	},
	money(amount, row, venue) {
		const currency = currencyOfRow(row, venue);
		const format = `#,##${(0).toFixed(decimalsOf(currency))}`;
		return { value: Number(plainMoney(amount, currency)), format };
	},
};

const plainCell = (value) => (typeof value === "string" ? textCell(value) : value);

function cellOf(row, key, venue) {
	const value = row[key] ?? "";
	return value === "" ? null : (CELLS[COLUMN_TYPES[key]] ?? plainCell)(value, row, venue);
}

// A date or an amount that does not fit shows as ####. Its digit groups need the spare room.
function widthOf(key, rows) {
	const longest = rows.reduce((most, row) => Math.max(most, String(row[key] ?? "").length), key.length);
	return Math.min(longest + (COLUMN_TYPES[key] === "money" ? 5 : 2), WIDEST_COLUMN);
}

export function workbookOf(columns, rows, venue) {
	const header = columns.map((value) => ({ value, fontWeight: "bold" }));
	const options = { columns: columns.map((key) => ({ width: widthOf(key, rows) })), stickyRowsCount: 1 };
	const cells = rows.map((row) => columns.map((key) => cellOf(row, key, venue)));
	return writeExcelFile([header, ...cells], options).toBuffer();
}
