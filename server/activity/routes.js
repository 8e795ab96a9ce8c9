import { asPeriod, dateField, idField } from "@reservation-book/rules";
import { z } from "zod";
import { pagedList } from "../base/shapes.js";
import { cursorParam } from "../http/queries.js";
import { ACTIVITY_ENTRY, listActivity } from "./log.js";

export default [
	{
		route: "GET /activity",
		summary: "The activity log, newest first",
		access: "manager",
		query: asPeriod(
			z.object({ from: dateField, to: dateField, staffId: idField, cursor: cursorParam }).partial(),
		),
		reply: pagedList(ACTIVITY_ENTRY),
		run: (ctx, { query }) => listActivity(ctx, query),
	},
];
