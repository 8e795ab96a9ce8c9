import { guestMergeSchema, newGuestSchema } from "@reservation-book/rules";
import { CARD } from "../cards/read.js";
import { created } from "../http/router.js";
import { addGuest } from "./edit.js";
import { MERGE_PREVIEW, mergeGuests, previewMerge } from "./merge.js";

export default [
	{
		route: "POST /guests",
		summary: "Add a card without a booking; its list status is for managers",
		access: "staff",
		body: newGuestSchema,
		reply: CARD,
		async run(ctx, { body }) {
			const { card, isNew } = await addGuest(ctx, body);
			return created(card, isNew);
		},
	},
	{
		route: "GET /guests/:id/merge",
		summary: "What merging another card into this one would give",
		access: "manager",
		query: guestMergeSchema,
		reply: MERGE_PREVIEW,
		run: (ctx, { id, query }) => previewMerge(ctx, id, query.otherId),
	},
	{
		route: "POST /guests/:id/merge",
		summary: "Merge another card into this one",
		access: "manager",
		body: guestMergeSchema,
		reply: CARD,
		run: (ctx, { id, body }) => mergeGuests(ctx, id, body.otherId),
	},
];
