// The parts that several PDFs share.
import { calendarDay, OUTCOME_WORDS, outcomesOf, STATUS_WORDS, wallClock } from "@reservation-book/rules";
import { needsSpelling } from "./fonts.js";
import { Sheet } from "./sheet.js";

export const COUNTING_RULE =
	"How this is counted: each reservation appears once, in whatever status, on its service date. A table after " +
	"midnight belongs to the evening before. Covers are the people who came, and count only for seated and finished " +
	"bookings. Open bookings are pending or confirmed.";

const REPLACED_NOTE = "A replaced booking was booked again for the same day. Only the new booking counts.";

const SPELLING_NOTE = "Names in some scripts are spelled here in Latin letters. The CSV has them as written.";

export const SMALL_PRINT = { size: 8, ink: "muted", gap: 10 };
export const WARNING = { bold: true, ink: "accent" };

export const longDate = (date) => calendarDay(date).toFormat("d MMMM yyyy");

export const textColumn = (title, share, value) => ({ title, share, value });
export const numberColumn = (title, share, value, total) => ({ title, share, value, total, isNumber: true });

/** Its share is its width in points, however many columns stand beside it. */
export const fixed = (column) => ({ ...column, isFixed: true });

export const REFERENCE = textColumn("Reference", 76, (row) => row.partnerRef);

export function startSheet({ venue, now }, { from, to }, { heading, landscape }) {
	const period = `${longDate(from)} to ${longDate(to)}`;
	const made = wallClock(now, venue.timezone);
	const sheet = new Sheet({ heading, period, landscape });
	sheet.paragraph(venue.name, { size: 12, bold: true, ink: "accent", gap: 2 });
	sheet.paragraph(heading, { size: 18, bold: true, gap: 2 });
	sheet.paragraph(period, { size: 11, gap: 2 });
	sheet.paragraph(`Times are in ${venue.timezone}. Made on ${longDate(made.date)} at ${made.time}.`, {
		ink: "muted",
	});
	return sheet;
}

export function addTotals(sheet, totals) {
	const { came, noShows, cancelled, open } = outcomesOf(totals);
	sheet.figures([
		["Bookings", totals.bookings],
		["Came", came],
		["No-shows", noShows],
		["Cancelled", cancelled],
		["Open", open],
		["Covers", totals.covers],
	]);
	if (totals.unresolved > 0) {
		const warning = `Unresolved: ${totals.unresolved}. These bookings are past but not closed, so the totals may still change.`;
		sheet.paragraph(warning, WARNING);
	}
	sheet.paragraph(COUNTING_RULE, SMALL_PRINT);
}

// A replaced booking, and a party of which nobody came, keep a status that would mislead.
function statusOf({ status, outcome, unresolved }) {
	const word = ["replaced", "noshow"].includes(outcome) ? OUTCOME_WORDS[outcome] : STATUS_WORDS[status];
	return word + (unresolved ? " (unresolved)" : "");
}

export function addBookings(sheet, { rows, totals }, moreColumns) {
	if (rows.length === 0) return sheet.paragraph("There were no bookings in this period.");
	if (rows.some((row) => needsSpelling(`${row.guestName} ${row.partner}`))) {
		sheet.paragraph(SPELLING_NOTE, SMALL_PRINT);
	}
	if (rows.some((row) => row.outcome === "replaced")) sheet.paragraph(REPLACED_NOTE, SMALL_PRINT);
	const columns = [
		fixed(numberColumn("No.", 32, (row, at) => at + 1)),
		fixed(textColumn("Date", 58, (row) => row.date)),
		fixed(textColumn("Time", 33, (row) => row.time)),
		{ ...textColumn("Guest", 118, (row) => row.guestName ?? "–"), total: "Total" },
		fixed(numberColumn("Party", 32, (row) => row.partySize)),
		fixed(numberColumn("Covers", 38, (row) => row.covers, totals.covers)),
		fixed(textColumn("Status", 61, statusOf)),
		...moreColumns,
	];
	sheet.table(columns, rows);
}
