import { asPeriod, dateField, idField } from "@reservation-book/rules";
import { z } from "zod";
import { pagedList } from "../base/shapes.js";
import { wholeList } from "../db/paging.js";
import { listUncredited, UNCREDITED } from "./uncredited.js";

export default [
	{
		route: "GET /partners/uncredited",
		summary: "Online requests made with a partner's number, and not credited to a partner",
		access: "manager",
		polled: true,
		query: asPeriod(z.object({ from: dateField, to: dateField, partnerId: idField.optional() })),
		reply: pagedList(UNCREDITED),
		run: async (ctx, { query }) => wholeList(await listUncredited(ctx, query)),
	},
];
