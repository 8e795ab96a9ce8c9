// Each layout takes (ctx, request, report) and gives a PDF's bytes.
import { SOURCE_WORDS } from "@reservation-book/rules";
import { addBookings, addTotals, numberColumn, REFERENCE, startSheet, textColumn } from "./blocks.js";
import { addCommission, addMissingBills, earningColumns, moneyColumn } from "./money.js";

export { statementPdf } from "./statement.js";

const STATE_WORDS = { open: "Open", closed: "Closed", sent: "Sent", paid: "Paid", changed: "Changed since" };

const TAKEN_BY = textColumn("Taken by", 67, (row) => row.takenBy);

const decimal = (ratio, digits = 1) => (ratio === null ? "–" : ratio.toFixed(digits));

const hasTerms = ({ amount }) => typeof amount === "number";

const earningsOf = (report, { currency }) =>
	hasTerms(report.totals) ? earningColumns(report, currency) : [];

export function partnerPdf(ctx, request, report) {
	const earnings = earningsOf(report, ctx.venue);
	const heading = `Bookings from ${request.partnerName}`;
	const sheet = startSheet(ctx, request, { heading, landscape: earnings.length > 1 });
	addTotals(sheet, report.totals);
	if (hasTerms(report.totals)) addCommission(sheet, report.totals, ctx.venue.currency);
	addBookings(sheet, report, [REFERENCE, TAKEN_BY, ...earnings]);
	return sheet.finish();
}

export function overviewPdf(ctx, request, { rows, totals }) {
	const hasMoney = hasTerms(totals) || Boolean(totals.unpaid);
	const sheet = startSheet(ctx, request, { heading: "Bookings by partner", landscape: hasMoney });
	addTotals(sheet, totals);
	addMissingBills(sheet, totals);
	const money = (title, key) => moneyColumn(title, key, { rows, total: totals[key] }, ctx.venue.currency);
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
			...(hasMoney
				? [
						money("Amount", "amount"),
						count("Bills missing", "billsMissing"),
						textColumn("State", 1.2, (row) => STATE_WORDS[row.state]),
						money("Unpaid", "unpaid"),
					]
				: []),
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
	if (stats.bookingsAfterToday > 0) {
		sheet.paragraph(
			`Bookings include ${stats.bookingsAfterToday} after today. Covers and the ratios count only what has happened.`,
		);
	}
	const counts = [
		numberColumn("Bookings", 1, (row) => row.bookings),
		numberColumn("Covers", 1, (row) => row.covers),
	];
	sheet.table([textColumn("Source", 4, (row) => SOURCE_WORDS[row.source]), ...counts], stats.bySource);
	sheet.table([textColumn("Staff member", 4, (row) => row.name), ...counts], stats.byStaff);
	addMissingBills(sheet, report.totals);
	addBookings(sheet, report, [
		textColumn("Tables", 60, (row) => row.tables),
		textColumn("Source", 46, (row) => SOURCE_WORDS[row.source]),
		textColumn("Partner", 130, (row) => row.partner),
		REFERENCE,
		TAKEN_BY,
		...earningsOf(report, ctx.venue),
	]);
	return sheet.finish();
}
