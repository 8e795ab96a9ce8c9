import { totalsOf } from "@reservation-book/rules";
import {
	assertFitsFormat,
	bookingBatches,
	groupedBookings,
	PARTNER_COLUMNS,
	rowMaker,
} from "./bookingRows.js";
import { filesMade, snapshotEntries } from "./partnerFiles.js";

export async function partnerReport(ctx, request) {
	await assertFitsFormat(ctx, request);
	const { makeRow, commission } = await rowMaker(ctx, request);
	const snapshot = [];
	async function* remembered(batches) {
		for await (const rows of batches) {
			snapshot.push(...snapshotEntries(rows));
			yield rows;
		}
	}
	const isPreview = request.format === "json";
	return {
		columns: PARTNER_COLUMNS,
		batches: remembered(bookingBatches(ctx, request, makeRow)),
		summary: async () => ({
			totals: { ...totalsOf(await groupedBookings(ctx, request, []), ctx.now), ...commission.totals },
			...(isPreview && { exports: filesMade(ctx, request, snapshot) }),
		}),
		layout: "partnerPdf",
		kept: () => (isPreview ? {} : { snapshot }),
	};
}
