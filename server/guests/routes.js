import {
	choiceField,
	guestEditSchema,
	guestNoteSchema,
	idField,
	LIST_STATUSES,
	optionalLineField,
	tagSchema,
	typedNumber,
	wholeNumberField,
} from "@reservation-book/rules";
import { z } from "zod";
import { wholeList } from "../db/paging.js";
import { cursorParam, separatorParam } from "../http/queries.js";
import { created } from "../http/router.js";
import { exportCampaign } from "../reports/export.js";
import { countGuests, getCard, listGuests } from "./cards.js";
import { editGuest } from "./edit.js";
import { eraseGuest } from "./erase.js";
import { addNote, listNotes } from "./notes.js";
import { createTag, deleteTag, editTag, listTags } from "./tags.js";

const filters = z
	.object({ q: optionalLineField, tagId: idField, listStatus: choiceField(LIST_STATUSES) })
	.partial();

export default [
	{
		route: "GET /guests",
		summary: "Guest cards by name, searched and filtered",
		access: "staff",
		polled: true,
		query: filters.extend({
			phone: optionalLineField,
			limit: typedNumber(wholeNumberField(1, 1000, "The limit")).default(50),
			cursor: cursorParam,
		}),
		run: (ctx, { query }) => listGuests(ctx, query),
	},
	{
		route: "GET /guests/count",
		summary: "How many guests a filter holds, and how many of them a campaign may reach",
		access: "staff",
		polled: true,
		query: filters,
		run: (ctx, { query }) => countGuests(ctx, query),
	},
	{
		route: "GET /guests/export",
		summary: "The consenting guests of a filter, as CSV",
		access: "manager",
		query: filters.extend({ separator: separatorParam }),
		run: (ctx, { query }) => exportCampaign(ctx, query),
	},
	{ route: "GET /guests/:id", summary: "One card", access: "staff", run: (ctx, { id }) => getCard(ctx, id) },
	{
		route: "PATCH /guests/:id",
		summary: "Edit a card; its list status is for managers",
		access: "staff",
		body: guestEditSchema,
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
		run: async (ctx, { id }) => wholeList(await listNotes(ctx, id)),
	},
	{
		route: "POST /guests/:id/notes",
		summary: "Add a dated note",
		access: "staff",
		body: guestNoteSchema,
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
		run: async (ctx) => wholeList(await listTags(ctx)),
	},
	{
		route: "POST /tags",
		summary: "Add a tag",
		access: "manager",
		body: tagSchema,
		run: async (ctx, { body }) => created(await createTag(ctx, body)),
	},
	{
		route: "PATCH /tags/:id",
		summary: "Rename or recolour a tag",
		access: "manager",
		body: tagSchema.partial(),
		run: (ctx, { id, body }) => editTag(ctx, id, body),
	},
	{
		route: "DELETE /tags/:id",
		summary: "Delete a tag from every card",
		access: "manager",
		run: (ctx, { id }) => deleteTag(ctx, id),
	},
];
