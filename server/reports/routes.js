import { asPeriod, choiceField, dateField, idField } from "@reservation-book/rules";
import { z } from "zod";
import { separatorParam } from "../http/queries.js";
import { exportReport } from "./export.js";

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
				format: choiceField(["csv", "pdf", "json"]).default("json"),
				separator: separatorParam,
			}),
		),
		run: (ctx, { query }) => exportReport(ctx, query),
	},
];
