import { outcomesOf, totalsOf } from "@reservation-book/rules";
import { sql } from "kysely";
import { HAS_OUTCOME } from "../cards/read.js";
import { first, inVenue } from "../db/rows.js";
import { bookingsIn, groupedBookings, namesIn, ONLINE_TAKER } from "./bookingRows.js";

export const BREAKDOWNS = ["source", "createdBy"];

const ratio = (part, whole) => (whole === 0 ? null : part / whole);

function breakdown(items, column, now) {
	const groups = new Map(items.map((item) => [item[column], []]));
	for (const item of items) groups.get(item[column]).push(item);
	return [...groups]
		.map(([key, group]) => ({ key, ...totalsOf(group, now) }))
		.sort((a, b) => b.bookings - a.bookings || String(a.key).localeCompare(String(b.key)));
}

async function tableDays(ctx, period) {
	const { tables } = await first(
		inVenue(ctx, "tables")
			.select(sql`count(*)`.as("tables"))
			.where("active", "=", 1),
	);
	const { days } = await first(
		bookingsIn(ctx, period)
			.select(sql`count(distinct "serviceDate")`.as("days"))
			.where("status", "=", "finished")
			.where(HAS_OUTCOME.came)
			.where("serviceDate", "<=", ctx.today),
	);
	return tables * days;
}

/** `items` are the period's bookings, grouped by `BREAKDOWNS`. */
export async function statisticsOf(ctx, period, items) {
	const totals = totalsOf(items, ctx.now);
	const { came, noShows } = outcomesOf(totals);
	const staffNames = await namesIn(ctx, "staff");
	return {
		covers: totals.covers,
		bookings: totals.bookings,
		noShowRate: ratio(noShows, came + noShows),
		averagePartySize: ratio(totals.covers, came),
		turnover: ratio(totals.byStatus.finished, await tableDays(ctx, period)),
		bySource: breakdown(items, "source", ctx.now).map(({ key, bookings, covers }) => ({
			source: key,
			bookings,
			covers,
		})),
		byStaff: breakdown(items, "createdBy", ctx.now).map(({ key, bookings, covers }) => ({
			staffId: key,
			name: staffNames.get(key) ?? ONLINE_TAKER,
			bookings,
			covers,
		})),
	};
}

export const statistics = async (ctx, period) =>
	statisticsOf(ctx, period, await groupedBookings(ctx, period, BREAKDOWNS));
