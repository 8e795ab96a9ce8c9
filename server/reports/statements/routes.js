import { asPeriod, choiceField, dateField, idField, periodSchema } from "@reservation-book/rules";
import { z } from "zod";
import { slugOf } from "../../base/slugs.js";
import { getOwn } from "../../db/ownership.js";
import { separatorParam } from "../../http/queries.js";
import { created, download, jsonText } from "../../http/router.js";
import { logExport } from "../export.js";
import { contentOf } from "../spool.js";
import { closeForAll, closePeriod, markStatement, withdrawStatement } from "./close.js";
import { CLOSED_FOR_ALL, STATEMENT, STATEMENT_LIST, WHOLE_STATEMENT } from "./replies.js";
import { getStatement } from "./store.js";

const FILES = ["csv", "pdf", "xlsx"];

async function exportStatement(ctx, id, { format, separator }) {
	const { partnerId, number, from, to, totals } = await getStatement(ctx, id);
	const { name } = await getOwn(ctx, "partners", partnerId);
	const details = { type: "statement", format, from, to, partnerId };
	const request = { ...details, id, separator, partnerName: name, rowCount: totals.bookings };
	const { spool, rowCount } = await ctx.reports.run("statement", ctx, request);
	if (format === "json") return jsonText(contentOf(spool));

	await logExport(ctx, details, { rowCount });
	return download(`${slugOf(name, "partner")}_statement-${number}_${from}_${to}`, format, contentOf(spool));
}

export default [
	{
		route: "GET /partners/:id/statements",
		summary: "A partner's statements, newest first, and the corrections that wait for the next",
		access: "manager",
		polled: true,
		reply: STATEMENT_LIST,
		async run(ctx, { id }) {
			await getOwn(ctx, "partners", id);
			return ctx.reports.run("statementList", ctx, { partnerId: id });
		},
	},
	{
		route: "POST /partners/:id/statements",
		summary: "Close a finished period and freeze its figures",
		access: "manager",
		body: asPeriod(z.object({ id: idField.optional(), from: dateField, to: dateField })),
		reply: STATEMENT,
		async run(ctx, { id, body }) {
			const { statement, isNew } = await closePeriod(ctx, id, body);
			return created(statement, isNew);
		},
	},
	{
		route: "POST /statements",
		summary: "Close a finished period for every partner with terms or waiting corrections",
		access: "manager",
		body: periodSchema,
		reply: CLOSED_FOR_ALL,
		async run(ctx, { body }) {
			const closed = await closeForAll(ctx, body);
			return created(closed, closed.items.length > 0);
		},
	},
	{
		route: "GET /statements/:id",
		summary: "A statement with its rows and corrections, or its file",
		access: "manager",
		query: z.object({ format: choiceField([...FILES, "json"]).default("json"), separator: separatorParam }),
		files: FILES,
		reply: WHOLE_STATEMENT,
		run: (ctx, { id, query }) => exportStatement(ctx, id, query),
	},
	{
		route: "PATCH /statements/:id",
		summary: "Mark a statement as sent or paid, or take a mark off with null",
		access: "manager",
		body: z.object({ sentOn: dateField.nullish(), paidOn: dateField.nullish() }),
		reply: STATEMENT,
		run: (ctx, { id, body }) => markStatement(ctx, id, body),
	},
	{
		route: "DELETE /statements/:id",
		summary: "Withdraw a partner's latest statement while it is unpaid",
		access: "manager",
		run: (ctx, { id }) => withdrawStatement(ctx, id),
	},
];
