import { compareSnapshots, snapshotRow, toIso, totalsOf } from "@reservation-book/rules";
import { all } from "../db/rows.js";
import { assertFitsFormat, PARTNER_COLUMNS, readBookings, rowMaker } from "./bookingRows.js";
import { toCsv } from "./csv.js";

async function filesMade({ db }, { partnerId, from, to }, current) {
	const files = await all(
		db
			.selectFrom("partnerFiles")
			.select(["at", "staffId", "format", "snapshot"])
			.where("partnerId", "=", partnerId)
			.where("fromDate", "=", from)
			.where("toDate", "=", to)
			.orderBy("seq", "desc"),
	);
	return files.map(({ at, staffId, format, snapshot }) => {
		const { added, changed, removed } = compareSnapshots(snapshot, current);
		const differing = new Set([...changed, ...removed]);
		const sentAs = snapshot
			.filter(([id]) => differing.has(id))
			.map(([id, date, time, partySize, covers, status]) => ({ id, date, time, partySize, covers, status }));
		return { at: toIso(at), staffId, format, rowCount: snapshot.length, added, changed, removed, sentAs };
	});
}

export async function partnerReport(ctx, request) {
	await assertFitsFormat(ctx, request);
	const bookings = await readBookings(ctx, request);
	const rows = bookings.map(await rowMaker(ctx));
	const totals = totalsOf(bookings, ctx.now);
	const snapshot = rows.map(snapshotRow);
	if (request.format === "json") {
		return { json: JSON.stringify({ rows, totals, exports: await filesMade(ctx, request, snapshot) }) };
	}
	const bytes =
		request.format === "csv"
			? toCsv(rows, PARTNER_COLUMNS, request.separator)
			: await (await import("./pdf/layouts.js")).partnerPdf(ctx, request, { rows, totals });
	return { bytes, rowCount: rows.length, snapshot };
}
