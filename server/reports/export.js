// Hands a report out, and logs each file that leaves.
import { v7 as newId } from "uuid";
import { requireOwn } from "../db/ownership.js";
import { insert } from "../db/rows.js";
import { write } from "../activity/write.js";
import { invalid } from "../base/refusals.js";
import { download, jsonText } from "../http/router.js";
import { slugOf } from "../base/slugs.js";
import { contentOf } from "./spool.js";

export const logExport = (ctx, details, { rowCount, snapshot }) =>
	write(ctx, async (ctx) => {
		const { partnerId, from: fromDate, to: toDate, format } = details;
		if (snapshot) {
			const file = { partnerId, fromDate, toDate, format, at: ctx.now, staffId: ctx.staff.id, snapshot };
			await insert(ctx.db, "partnerFiles", file);
		}
		ctx.log({ action: "export", entity: "report", id: newId(), after: { ...details, rows: rowCount } });
	});

export async function exportReport(ctx, { type, partnerId, from, to, format, separator }) {
	if (type === "partner" && !partnerId) throw invalid("partnerId", "Choose the partner for this report.");
	const named = partnerId && (await requireOwn(ctx, "partners", partnerId, "partnerId"));
	const partner = type === "partner" ? named : null;

	const details = { type, format, from, to, partnerId: partner?.id };
	const report = await ctx.reports.run(type, ctx, { ...details, separator, partnerName: partner?.name });
	if (format === "json") return jsonText(contentOf(report.spool));

	await logExport(ctx, details, report);
	const subject = type === "partners" ? "partners" : slugOf((partner ?? ctx.venue).name, type);
	return download(`${subject}_${from}_${to}`, format, contentOf(report.spool));
}

export async function exportCampaign(ctx, request) {
	const { format } = request;
	const report = await ctx.reports.run("campaign", ctx, request);
	await logExport(ctx, { type: "campaign", format }, report);
	return download(`guests_${ctx.today}`, format, contentOf(report.spool));
}
