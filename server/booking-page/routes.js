import {
	dateField,
	lineField,
	onlineRequestSchema,
	partySizeField,
	toIso,
	typedNumber,
} from "@reservation-book/rules";
import { z } from "zod";
import { wholeList } from "../db/paging.js";
import { invalid } from "../http/refusals.js";
import { created } from "../http/router.js";
import { atVenueBySlug, countRequest, onlineSlots, requestTable } from "./requests.js";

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
		async run(ctx, { query }) {
			const slots = await onlineSlots(await atNamedVenue(ctx, query.venue), query);
			return wholeList(slots.map(({ startAt }) => ({ startAt: toIso(startAt) })));
		},
	},
	{
		route: "POST /public/bookings",
		summary: "Ask for a table",
		access: "public",
		body: onlineRequestSchema.extend({ venue: slugField }),
		async run(ctx, { body }) {
			await countRequest(ctx);
			return created(await requestTable(await atNamedVenue(ctx, body.venue), body));
		},
	},
];
