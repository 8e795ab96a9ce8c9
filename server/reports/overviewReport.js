import { outcomesOf, totalsOf } from "@reservation-book/rules";
import { byName } from "../db/names.js";
import { all, inVenue } from "../db/rows.js";
import { groupedBookings } from "./bookingRows.js";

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
];

const withOutcomes = (totals) => ({ ...totals, ...outcomesOf(totals) });

/** Every partner in use, and the archived ones that have bookings in the period. */
export async function overviewReport(ctx, request) {
	const partners = await all(inVenue(ctx, "partners").select(["id", "name", "archived"]));
	const rows = [];
	const everyGroup = [];
	for (const { id, name, archived } of partners.sort(byName)) {
		const groups = await groupedBookings(ctx, { ...request, partnerId: id }, []);
		if (archived && groups.length === 0) continue;
		rows.push({ partnerId: id, partner: name, archived, ...withOutcomes(totalsOf(groups, ctx.now)) });
		everyGroup.push(...groups);
	}
	return {
		columns: COLUMNS,
		batches: [rows],
		summary: () => ({ totals: withOutcomes(totalsOf(everyGroup, ctx.now)) }),
		layout: "overviewPdf",
	};
}
