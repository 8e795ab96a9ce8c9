// A closed period, with all that is needed to pay it.
import { formatMoney, wallClock } from "@reservation-book/rules";
import {
	addBookings,
	COUNTING_RULE,
	fixed,
	longDate,
	REFERENCE,
	SMALL_PRINT,
	startSheet,
	textColumn,
	WARNING,
} from "./blocks.js";
import { addCommission, earningColumns, moneyColumn } from "./money.js";

const ADJUSTMENTS_NOTE =
	"These bookings were corrected after their period was closed. Earlier statements stay as they were.";

function addPayment(sheet, { amount, adjustments, total, paidOn, closedAt, currency }, venue, partnerName) {
	const money = (value) => formatMoney(value, currency);
	sheet.figures([
		["This period", money(amount)],
		["Adjustments", money(adjustments)],
		["Total", money(total)],
	]);
	const [payer, payee] = total < 0 ? [partnerName, venue.name] : [venue.name, partnerName];
	const owed = `${money(Math.abs(total))} from ${payer} to ${payee}`;
	if (paidOn) sheet.paragraph(`Paid on ${longDate(paidOn)}: ${owed}.`, WARNING);
	else sheet.paragraph(total === 0 ? "There is nothing to pay." : `To pay: ${owed}.`, { bold: true });
	const closedOn = longDate(wallClock(new Date(closedAt).getTime(), venue.timezone).date);
	sheet.paragraph(`Closed on ${closedOn}. Amounts are in ${currency}.`, { ink: "muted", gap: 12 });
}

function addAdjustments(sheet, { lines, adjustments, currency }) {
	if (lines.length === 0) return;
	const rows = lines.map((line) => ({ ...line, was: line.was?.amount ?? 0, is: line.is?.amount ?? 0 }));
	const money = (title, key, total) => moneyColumn(title, key, { rows, total }, currency);
	sheet.heading(`Adjustments: ${formatMoney(adjustments, currency)}`);
	sheet.paragraph(ADJUSTMENTS_NOTE, { ...SMALL_PRINT, gap: 6 });
	const columns = [
		fixed(textColumn("Statement", 52, (line) => line.statementNumber)),
		fixed(textColumn("Date", 54, (line) => line.date)),
		{ ...textColumn("Guest", 3, (line) => line.guestName ?? "–"), total: "Total" },
		textColumn("Reference", 2.8, (line) => line.partnerRef),
		textColumn("Reason", 4, (line) => line.reason),
		money("Was", "was"),
		money("Now", "is"),
		money("Change", "amount", adjustments),
	];
	sheet.table(columns, rows);
}

export function statementPdf(ctx, { partnerName }, statement) {
	const { number, rows, currency, bookings, covers } = statement;
	const sheet = startSheet(ctx, statement, { heading: `Statement ${number} for ${partnerName}` });
	addPayment(sheet, statement, ctx.venue, partnerName);
	if (rows.length > 0) addCommission(sheet, statement, currency);
	addAdjustments(sheet, statement);
	sheet.heading(`Bookings: ${bookings}, covers: ${covers}`);
	if (rows.length > 0) sheet.paragraph(COUNTING_RULE, SMALL_PRINT);
	const report = { rows, totals: statement };
	addBookings(sheet, report, [REFERENCE, ...earningColumns(report, currency)]);
	return sheet.finish();
}
