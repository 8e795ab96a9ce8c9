import { guestNoteSchema } from "@reservation-book/rules";
import { correctNote, NOTE, removeNote } from "./notes.js";

export default [
	{
		route: "PATCH /notes/:id",
		summary: "Correct a note on a guest's card",
		access: "staff",
		body: guestNoteSchema.omit({ id: true }).partial(),
		reply: NOTE,
		run: (ctx, { id, body }) => correctNote(ctx, id, body),
	},
	{
		route: "DELETE /notes/:id",
		summary: "Remove a note from a guest's card",
		access: "staff",
		run: (ctx, { id }) => removeNote(ctx, id),
	},
];
