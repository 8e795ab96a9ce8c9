import { partnerSchema, termsSchema } from "@reservation-book/rules";
import { z } from "zod";
import { pagedList } from "../base/shapes.js";
import { wholeList } from "../db/paging.js";
import { flagParam } from "../http/queries.js";
import { created } from "../http/router.js";
import { createPartner, editPartner, listPartners, PARTNER } from "./partners.js";
import { correctTerms, listTerms, removeTerms, setTerms, TERMS } from "./terms.js";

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
	{
		route: "GET /partners/:id/terms",
		summary: "A partner's terms, oldest first",
		access: "manager",
		polled: true,
		reply: pagedList(TERMS),
		run: async (ctx, { id }) => wholeList(await listTerms(ctx, id)),
	},
	{
		route: "POST /partners/:id/terms",
		summary: "Set a partner's terms from a service date on",
		access: "manager",
		body: termsSchema,
		reply: TERMS,
		async run(ctx, { id, body }) {
			const { terms, isNew } = await setTerms(ctx, id, body);
			return created(terms, isNew);
		},
	},
	{
		route: "PUT /terms/:id",
		summary: "Correct terms, their date too",
		access: "manager",
		body: termsSchema,
		reply: TERMS,
		run: (ctx, { id, body }) => correctTerms(ctx, id, body),
	},
	{
		route: "DELETE /terms/:id",
		summary: "Remove terms that were set by mistake",
		access: "manager",
		run: (ctx, { id }) => removeTerms(ctx, id),
	},
];
