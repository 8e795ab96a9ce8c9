import { periodSchema } from "@reservation-book/rules";

export default [
	{
		route: "GET /stats",
		summary: "Totals and ratios for a period",
		access: "manager",
		polled: true,
		query: periodSchema,
		run: (ctx, { query }) => ctx.reports.run("statistics", ctx, query),
	},
];
