import { calendarDay, outcomesOf, SOURCE_WORDS, STATUS_WORDS, wallClock } from "@reservation-book/rules";
import { needsSpelling } from "./fonts.js";
import { Sheet } from "./sheet.js";

const COUNTING_RULE =
	"How this is counted: each reservation appears once, in whatever status, on its service date. A table after " +
	"midnight belongs to the evening before. Covers are the people who came, and count only for seated and finished " +
	"bookings. Open bookings are pending or confirmed.";

const SPELLING_NOTE = "Names in some scripts are spelled here in Latin letters. The CSV has them as written.";

const longDate = (date) => calendarDay(date).toFormat("d MMMM yyyy");

const decimal = (ratio, digits = 1) => (ratio === null ? "–" : ratio.toFixed(digits));

const textColumn = (title, share, value) => ({ title, share, value });
const numberColumn = (title, share, value, total) => ({ title, share, value, total, isNumber: true });

function startSheet({ venue, now }, { from, to }, { heading, landscape }) {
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

function addTotals(sheet, totals) {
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
		sheet.paragraph(warning, { bold: true, ink: "accent" });
	}
	sheet.paragraph(COUNTING_RULE, { size: 8, ink: "muted", gap: 10 });
}

function addBookings(sheet, { rows, totals }, moreColumns) {
	if (rows.length === 0) return sheet.paragraph("There were no bookings in this period.");
	if (rows.some((row) => needsSpelling(`${row.guestName} ${row.partner}`))) {
		sheet.paragraph(SPELLING_NOTE, { size: 8, ink: "muted", gap: 10 });
	}
	const columns = [
		numberColumn("No.", 32, (row, at) => at + 1),
		textColumn("Date", 58, (row) => row.date),
		textColumn("Time", 33, (row) => row.time),
		{ ...textColumn("Guest", 118, (row) => row.guestName ?? "–"), total: "Total" },
		numberColumn("Party", 32, (row) => row.partySize),
		numberColumn("Covers", 38, (row) => row.covers, totals.covers),
		textColumn("Status", 61, (row) => STATUS_WORDS[row.status] + (row.unresolved ? " (unresolved)" : "")),
		...moreColumns,
		textColumn("Reference", 76, (row) => row.partnerRef),
		textColumn("Taken by", 67, (row) => row.takenBy),
	];
	sheet.table(columns, rows);
}

export function partnerPdf(ctx, request, report) {
	const sheet = startSheet(ctx, request, { heading: `Bookings from ${request.partnerName}` });
	addTotals(sheet, report.totals);
	addBookings(sheet, report, []);
	return sheet.finish();
}

export function overviewPdf(ctx, request, { rows, totals }) {
	const sheet = startSheet(ctx, request, { heading: "Bookings by partner" });
	addTotals(sheet, totals);
	const count = (title, key) => numberColumn(title, 1, (row) => row[key], totals[key]);
	const name = (row) => row.partner + (row.archived ? " (archived)" : "");
	sheet.table(
		[
			{ ...textColumn("Partner", 2.4, name), total: "Total" },
			count("Bookings", "bookings"),
			count("Came", "came"),
			count("No-shows", "noShows"),
			count("Cancelled", "cancelled"),
			count("Open", "open"),
			count("Unresolved", "unresolved"),
			count("Covers", "covers"),
		],
		rows,
	);
	return sheet.finish();
}

export function venuePdf(ctx, request, report) {
	const { stats } = report;
	const sheet = startSheet(ctx, request, { heading: "All bookings", landscape: true });
	addTotals(sheet, report.totals);
	sheet.figures([
		["No-show rate", stats.noShowRate === null ? "–" : `${decimal(stats.noShowRate * 100)}%`],
		["Average party size", decimal(stats.averagePartySize)],
		["Table turnover", decimal(stats.turnover, 2)],
	]);
	const counts = [
		numberColumn("Bookings", 1, (row) => row.bookings),
		numberColumn("Covers", 1, (row) => row.covers),
	];
	sheet.table([textColumn("Source", 4, (row) => SOURCE_WORDS[row.source]), ...counts], stats.bySource);
	sheet.table([textColumn("Staff member", 4, (row) => row.name), ...counts], stats.byStaff);
	addBookings(sheet, report, [
		textColumn("Tables", 60, (row) => row.tables),
		textColumn("Source", 46, (row) => SOURCE_WORDS[row.source]),
		textColumn("Partner", 130, (row) => row.partner),
	]);
	return sheet.finish();
}
