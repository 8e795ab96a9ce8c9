import {
	dateField,
	lineField,
	onlineRequestSchema,
	optionalLineField,
	partySizeField,
	typedNumber,
} from "@reservation-book/rules";
import { z } from "zod";
import { invalid } from "../base/refusals.js";
import { instant, number, pagedList, record, text } from "../base/shapes.js";
import { wholeList } from "../db/paging.js";
import { created } from "../http/router.js";
import { getLink, LINK, makeLink, publicUrlOf, turnLinkOff } from "./links.js";
import { atVenueBySlug, countRequest, requestTable } from "./requests.js";
import { onlineSlots } from "./rules.js";

const slugField = lineField("Give the venue's slug.");

async function atNamedVenue(ctx, slug) {
	const place = await atVenueBySlug(ctx, slug);
	if (!place) throw invalid("venue", "This venue does not exist.");
	return place;
}

export default [
	{
		route: "GET /public/availability",
		summary: "The times that a guest can ask for",
		access: "public",
		query: z.object({ venue: slugField, date: dateField, partySize: typedNumber(partySizeField) }),
		reply: pagedList(record({ startAt: instant })),
		async run(ctx, { query }) {
			return wholeList(await onlineSlots(await atNamedVenue(ctx, query.venue), query));
		},
	},
	{
		route: "POST /public/bookings",
		summary: "Ask for a table",
		access: "public",
		body: onlineRequestSchema.extend({
			venue: slugField,
			partnerKey: optionalLineField,
			partnerRef: optionalLineField,
		}),
		reply: record({ status: text, startAt: instant, partySize: number, manageUrl: text }),
		async run(ctx, { body }) {
			await countRequest(ctx);
			const page = await requestTable(await atNamedVenue(ctx, body.venue), body);
			const { startAt, partySize } = body;
			return created({
				status: "pending",
				startAt,
				partySize,
				manageUrl: page && publicUrlOf(ctx, page.path),
			});
		},
	},
	{
		route: "GET /partners/:id/link",
		summary: "A partner's booking link, with null fields while it is off",
		access: "manager",
		polled: true,
		reply: LINK,
		run: (ctx, { id }) => getLink(ctx, id),
	},
	{
		route: "PUT /partners/:id/link",
		summary: "Make a partner's booking link, in place of any earlier one",
		access: "manager",
		reply: LINK,
		run: (ctx, { id }) => makeLink(ctx, id),
	},
	{
		route: "DELETE /partners/:id/link",
		summary: "Turn a partner's booking link off",
		access: "manager",
		run: (ctx, { id }) => turnLinkOff(ctx, id),
	},
];
