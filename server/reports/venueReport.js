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

async function venueRowMaker(ctx) {
	const [makeRow, labels] = [await rowMaker(ctx), await namesIn(ctx, "tables", "label")];
	return (booking) => ({
		...makeRow(booking),
		tables: booking.tableIds.map((id) => labels.get(id)).join(" + "),
	});
}

export async function venueReport(ctx, request) {
	await assertFitsFormat(ctx, request);
	return {
		columns: COLUMNS,
		batches: bookingBatches(ctx, request, await venueRowMaker(ctx)),
		async summary() {
			const groups = await groupedBookings(ctx, request, BREAKDOWNS);
			return { totals: totalsOf(groups, ctx.now), stats: await statisticsOf(ctx, request, groups) };
		},
		layout: "venuePdf",
	};
}
