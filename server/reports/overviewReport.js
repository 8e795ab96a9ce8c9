import { earningOf, outcomesOf, totalsOf } from "@reservation-book/rules";
import { byName } from "../db/names.js";
import { all, inVenue } from "../db/rows.js";
import { termsByPartner } from "../partners/terms.js";
import { groupedBookings } from "./bookingRows.js";
import { isAnyChanged } from "./statements/corrections.js";
import { coverWhole, overlapping, stateOf, statementsOf, unpaidOf } from "./statements/store.js";

const COLUMNS = [
	"partner",
	"bookings",
	"came",
	"noShows",
	"cancelled",
	"open",
	"unresolved",
	"covers",
	"archived",
	"partnerId",
	"amount",
	"billsMissing",
	"state",
	"unpaid",
	"currency",
];

const withOutcomes = (totals) => ({ ...totals, ...outcomesOf(totals) });

async function earnedIn(ctx, period, terms) {
	if (!terms) return { amount: null, billsMissing: 0 };
	const earned = { amount: 0, billsMissing: 0 };
	for (const group of await groupedBookings(ctx, period, ["serviceDate", "billAmount"])) {
		const { amount, billMissing } = earningOf(group, terms);
		earned.amount += amount * group.count;
		if (billMissing) earned.billsMissing += group.count;
	}
	return earned;
}

/** A period of several statements is as far along as the one that lags. */
async function stateIn(ctx, period, statements) {
	if (!coverWhole(statements, period)) return { state: "open", statementId: null };
	const within = overlapping(statements, period);
	const statementId = within.length === 1 ? within[0].id : null;
	if (await isAnyChanged(ctx, statements, within)) return { state: "changed", statementId };
	const states = within.map(stateOf);
	return { state: ["closed", "sent", "paid"].find((state) => states.includes(state)), statementId };
}

/** Null when no row has a figure. */
const sumOf = (rows, field) =>
	rows.reduce((sum, row) => (row[field] === null ? sum : sum + row[field]), null);

/** Every partner in use, and the archived ones that have bookings in the period or money outstanding. */
export async function overviewReport(ctx, request) {
	const partners = await all(inVenue(ctx, "partners").select(["id", "name", "archived"]));
	const terms = await termsByPartner(ctx);
	const rows = [];
	const everyGroup = [];
	for (const { id, name, archived } of partners.sort(byName)) {
		const period = { ...request, partnerId: id };
		const [groups, statements] = [await groupedBookings(ctx, period, []), await statementsOf(ctx, id)];
		const hasMoney = terms.has(id) || statements.length > 0;
		const unpaid = hasMoney ? unpaidOf(statements) : null;
		const standing = await stateIn(ctx, period, statements);
		if (archived && groups.length === 0 && !unpaid && standing.state === "open") continue;
		rows.push({
			partnerId: id,
			partner: name,
			archived,
			...withOutcomes(totalsOf(groups, ctx.now)),
			...(await earnedIn(ctx, period, terms.get(id))),
			...standing,
			unpaid,
			currency: hasMoney ? ctx.venue.currency : null,
		});
		everyGroup.push(...groups);
	}
	const money = {
		amount: sumOf(rows, "amount"),
		billsMissing: sumOf(rows, "billsMissing") ?? 0,
		unpaid: sumOf(rows, "unpaid"),
	};
	return {
		columns: COLUMNS,
		batches: [rows],
		summary: () => ({ totals: { ...withOutcomes(totalsOf(everyGroup, ctx.now)), ...money } }),
		layout: "overviewPdf",
	};
}
