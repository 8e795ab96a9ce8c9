// What the PDFs say about commission.
import { describeWorking, formatMoney } from "@reservation-book/rules";
import { fixed, longDate, numberColumn, SMALL_PRINT, textColumn, WARNING } from "./blocks.js";

const ROUNDING_NOTE =
	"A percentage is rounded for each booking, half up, and the amount is the sum of the rows.";

const POINTS_PER_CHARACTER = 4.8;
const CELL_MARGINS = 10;

/** As wide as its longest figure, so that no amount is broken over two lines. */
export function moneyColumn(title, key, { rows, total }, currency) {
	const money = (amount) => (typeof amount === "number" ? formatMoney(amount, currency) : "");
	const longest = rows.reduce((most, row) => Math.max(most, money(row[key]).length), money(total).length);
	const width = Math.max(longest, "Missing".length) * POINTS_PER_CHARACTER + CELL_MARGINS;
	return fixed(
		numberColumn(title, width, (row) => money(row[key]), total === undefined ? total : money(total)),
	);
}

/** A bill is shown only where the partner is paid a share of it. */
export function earningColumns({ rows, totals }, currency) {
	const amount = moneyColumn("Amount", "amount", { rows, total: totals.amount }, currency);
	if (!rows.some((row) => row.needsBill)) return [amount];
	const bill = moneyColumn("Bill", "billAmount", { rows }, currency);
	const value = (row) => (row.billMissing ? "Missing" : row.needsBill ? bill.value(row) : "");
	return [{ ...bill, value }, amount];
}

export function addMissingBills(sheet, { billsMissing }) {
	if (!billsMissing) return;
	const warning = `Bills missing: ${billsMissing}. The percentage of a missing bill is not in the amount.`;
	sheet.paragraph(warning, { ...WARNING, gap: 10 });
}

export function addCommission(sheet, totals, currency) {
	const { amount, working } = totals;
	sheet.heading(`Commission: ${formatMoney(amount, currency)}`);
	if (working.length > 0) {
		const columns = [
			textColumn("Terms from", 1, (line) => longDate(line.from)),
			textColumn("Working", 3.5, (line) => describeWorking(line, currency)),
		];
		sheet.table(columns, working);
	}
	if (working.some(({ kind }) => kind === "percent")) sheet.paragraph(ROUNDING_NOTE, SMALL_PRINT);
	addMissingBills(sheet, totals);
}
