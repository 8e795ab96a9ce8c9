import {
	guestEditSchema,
	guestNoteSchema,
	optionalLineField,
	tagSchema,
	typedNumber,
	wholeNumberField,
} from "@reservation-book/rules";
import { pagedList } from "../base/shapes.js";
import { CARD, getCard } from "../cards/read.js";
import { wholeList } from "../db/paging.js";
import { cursorParam } from "../http/queries.js";
import { created } from "../http/router.js";
import { editGuest } from "./edit.js";
import { eraseGuest } from "./erase.js";
import { GUEST_COUNTS, guestFilters, isSlowList, listGuests, sortParam } from "./lists.js";
import { addNote, listNotes, NOTE } from "./notes.js";
import { createTag, deleteTag, editTag, listTags, TAG } from "./tags.js";

export default [
	{
		route: "GET /guests",
		summary: "Guest cards, searched, filtered and sorted",
		access: "staff",
		polled: true,
		query: guestFilters.extend({
			phone: optionalLineField,
			sort: sortParam,
			limit: typedNumber(wholeNumberField(1, 1000, "The limit")).default(50),
			cursor: cursorParam,
		}),
		reply: pagedList(CARD),
		run: (ctx, { query }) =>
			isSlowList(query) ? ctx.reports.run("guestList", ctx, query) : listGuests(ctx, query),
	},
	{
		route: "GET /guests/count",
		summary: "How many guests a filter holds, how many a campaign may reach, and why not the others",
		access: "staff",
		polled: true,
		query: guestFilters,
		reply: GUEST_COUNTS,
		run: (ctx, { query }) => ctx.reports.run("guestCounts", ctx, query),
	},
	{
		route: "GET /guests/:id",
		summary: "One card",
		access: "staff",
		reply: CARD,
		run: (ctx, { id }) => getCard(ctx, id),
	},
	{
		route: "PATCH /guests/:id",
		summary: "Edit a card; its list status is for managers",
		access: "staff",
		body: guestEditSchema,
		reply: CARD,
		run: (ctx, { id, body }) => editGuest(ctx, id, body),
	},
	{
		route: "DELETE /guests/:id",
		summary: "Delete a card and anonymise its bookings, wait entries and calls",
		access: "manager",
		run: (ctx, { id }) => eraseGuest(ctx, id),
	},
	{
		route: "GET /guests/:id/notes",
		summary: "Preferences and wishes, newest first",
		access: "staff",
		reply: pagedList(NOTE),
		run: async (ctx, { id }) => wholeList(await listNotes(ctx, id)),
	},
	{
		route: "POST /guests/:id/notes",
		summary: "Add a dated note",
		access: "staff",
		body: guestNoteSchema,
		reply: NOTE,
		async run(ctx, { id, body }) {
			const { note, isNew } = await addNote(ctx, id, body);
			return created(note, isNew);
		},
	},
	{
		route: "GET /tags",
		summary: "Tags by name",
		access: "staff",
		polled: true,
		reply: pagedList(TAG),
		run: async (ctx) => wholeList(await listTags(ctx)),
	},
	{
		route: "POST /tags",
		summary: "Add a tag",
		access: "manager",
		body: tagSchema,
		reply: TAG,
		run: async (ctx, { body }) => created(await createTag(ctx, body)),
	},
	{
		route: "PATCH /tags/:id",
		summary: "Rename or recolour a tag",
		access: "manager",
		body: tagSchema.partial(),
		reply: TAG,
		run: (ctx, { id, body }) => editTag(ctx, id, body),
	},
	{
		route: "DELETE /tags/:id",
		summary: "Delete a tag from every card",
		access: "manager",
		run: (ctx, { id }) => deleteTag(ctx, id),
	},
];
