import { totalsOf } from "@reservation-book/rules";
import { BREAKDOWNS, statisticsOf } from "./statistics.js";
import {
	assertFitsFormat,
	bookingBatches,
	groupedBookings,
	namesIn,
	PARTNER_COLUMNS,
	rowMaker,
} from "./bookingRows.js";

const COLUMNS = PARTNER_COLUMNS.toSpliced(PARTNER_COLUMNS.indexOf("status") + 1, 0, "tables");

export async function venueReport(ctx, request) {
	await assertFitsFormat(ctx, request);
	const { makeRow, commission } = await rowMaker(ctx, request);
	const labels = await namesIn(ctx, "tables", "label");
	const withTables = (booking) => ({
		...makeRow(booking),
		tables: booking.tableIds.map((id) => labels.get(id)).join(" + "),
	});
	return {
		columns: COLUMNS,
		batches: bookingBatches(ctx, request, withTables),
		async summary() {
			const groups = await groupedBookings(ctx, request, BREAKDOWNS);
			return {
				totals: { ...totalsOf(groups, ctx.now), ...commission.totals },
				stats: await statisticsOf(ctx, request, groups),
			};
		},
		layout: "venuePdf",
	};
}
