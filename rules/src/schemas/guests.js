import { z } from "zod";
import {
	choiceField,
	dateField,
	flagField,
	idField,
	idListField,
	lineField,
	noteField,
	optionalLineField,
	optionalNoteField,
	phoneListField,
} from "./fields.js";

export const LIST_STATUSES = ["none", "white", "black"];
export const NOTE_KINDS = ["preference", "wish", "other"];

export const guestEditSchema = z
	.object({
		name: optionalLineField,
		phone: lineField("Enter a phone number."),
		phones: phoneListField,
		birthday: dateField.nullable(),
		listStatus: choiceField(LIST_STATUSES),
		listReason: optionalNoteField,
		adConsent: flagField,
		tagIds: idListField(100),
	})
	.partial();

export const guestNoteSchema = z.object({
	id: idField.optional(),
	kind: choiceField(NOTE_KINDS),
	text: noteField("Write the note."),
});

const NO_COLOUR = "Give the colour like #F59E0B.";

export const tagSchema = z.object({
	name: lineField(),
	color: z
		.string(NO_COLOUR)
		.trim()
		.regex(/^#([0-9a-f]{3}){1,2}$/i, NO_COLOUR),
});
