import { asPeriod, choiceField, dateField, idField, periodSchema } from "@reservation-book/rules";
import { z } from "zod";
import { guestFilters } from "../guests/lists.js";
import { separatorParam } from "../http/queries.js";
import { exportCampaign, exportReport } from "./export.js";
import { REPORT_PREVIEW, STATISTICS } from "./replies.js";

export default [
	{
		route: "GET /reports",
		summary: "A partner's bookings, the partners overview or the venue's detail, as a preview or a file",
		access: "manager",
		query: asPeriod(
			z.object({
				type: choiceField(["partner", "partners", "venue"]),
				partnerId: idField.optional(),
				from: dateField,
				to: dateField,
				format: choiceField(["csv", "pdf", "xlsx", "json"]).default("json"),
				separator: separatorParam,
			}),
		),
		files: ["csv", "pdf", "xlsx"],
		reply: REPORT_PREVIEW,
		run: (ctx, { query }) => exportReport(ctx, query),
	},
	{
		route: "GET /guests/export",
		summary: "The consenting guests of a filter, as CSV or Excel",
		access: "manager",
		query: guestFilters.extend({
			format: choiceField(["csv", "xlsx"]).default("csv"),
			separator: separatorParam,
		}),
		files: ["csv", "xlsx"],
		run: (ctx, { query }) => exportCampaign(ctx, query),
	},
	{
		route: "GET /stats",
		summary: "Totals and ratios for a period",
		access: "manager",
		polled: true,
		query: periodSchema,
		reply: STATISTICS,
		run: (ctx, { query }) => ctx.reports.run("statistics", ctx, query),
	},
];
