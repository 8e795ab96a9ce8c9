import { partnerSchema } from "@reservation-book/rules";
import { z } from "zod";
import { pagedList } from "../base/shapes.js";
import { wholeList } from "../db/paging.js";
import { flagParam } from "../http/queries.js";
import { created } from "../http/router.js";
import { createPartner, editPartner, listPartners, PARTNER } from "./partners.js";

export default [
	{
		route: "GET /partners",
		summary: "Partners by name",
		access: "staff",
		polled: true,
		query: z.object({ archived: flagParam }),
		reply: pagedList(PARTNER),
		run: async (ctx, { query }) => wholeList(await listPartners(ctx, query)),
	},
	{
		route: "POST /partners",
		summary: "Add a partner",
		access: "manager",
		body: partnerSchema,
		reply: PARTNER,
		run: async (ctx, { body }) => created(await createPartner(ctx, body)),
	},
	{
		route: "PATCH /partners/:id",
		summary: "Edit, archive or restore a partner",
		access: "manager",
		body: partnerSchema.partial(),
		reply: PARTNER,
		run: (ctx, { id, body }) => editPartner(ctx, id, body),
	},
];
