import { monthOf, totalsOf } from "@reservation-book/rules";
import { statisticsOf } from "../stats/statistics.js";
import { assertFitsFormat, namesIn, PARTNER_COLUMNS, readBookings, rowMaker } from "./bookingRows.js";
import { toCsv } from "./csv.js";

const COLUMNS = PARTNER_COLUMNS.toSpliced(PARTNER_COLUMNS.indexOf("status") + 1, 0, "tables");

async function venueRowMaker(ctx) {
	const [makeRow, labels] = [await rowMaker(ctx), await namesIn(ctx, "tables", "label")];
	return (booking) => ({
		...makeRow(booking),
		tables: booking.tableIds.map((id) => labels.get(id)).join(" + "),
	});
}

function* monthsOf({ from, to }) {
	for (let month = monthOf(from); month.from <= to; month = monthOf(month.from, 1)) {
		yield { from: month.from < from ? from : month.from, to: month.to > to ? to : month.to };
	}
}

// Years of bookings are read a month at a time, so that memory holds little more than the file.
async function venueCsv(ctx, request) {
	const makeRow = await venueRowMaker(ctx);
	const parts = [];
	let rowCount = 0;
	for (const month of monthsOf(request)) {
		const rows = (await readBookings(ctx, month)).map(makeRow);
		parts.push(toCsv(rows, COLUMNS, request.separator, { header: parts.length === 0 }));
		rowCount += rows.length;
	}
	return { bytes: Buffer.concat(parts), rowCount };
}

export async function venueReport(ctx, request) {
	if (request.format === "csv") return venueCsv(ctx, request);
	await assertFitsFormat(ctx, request);
	const bookings = await readBookings(ctx, request);
	const report = {
		rows: bookings.map(await venueRowMaker(ctx)),
		totals: totalsOf(bookings, ctx.now),
		stats: await statisticsOf(ctx, request, bookings),
	};
	if (request.format === "json") return { json: JSON.stringify(report) };
	return {
		bytes: await (await import("./pdf/layouts.js")).venuePdf(ctx, request, report),
		rowCount: bookings.length,
	};
}
