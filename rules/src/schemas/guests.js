import { z } from "zod";
import { birthdayAsDate } from "../birthdays.js";
import { emailField } from "./auth.js";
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
export const NOTE_KINDS = ["allergy", "preference", "wish", "other"];

const NO_BIRTHDAY = "Enter a day that exists, as YYYY-MM-DD from 1900 on, or as --MM-DD without a year.";

const birthdayField = z
	.string(NO_BIRTHDAY)
	.refine((text) => dateField.safeParse(birthdayAsDate(text)).success, NO_BIRTHDAY);

export const optionalEmailField = z.preprocess(
	(typed) => (typeof typed === "string" && !typed.trim() ? null : typed),
	emailField.nullable(),
);

const cardSchema = z
	.object({
		name: optionalLineField,
		phone: lineField("Enter a phone number."),
		phones: phoneListField,
		email: optionalEmailField,
		birthday: birthdayField.nullable(),
		listStatus: choiceField(LIST_STATUSES),
		listReason: optionalNoteField,
		adConsent: flagField,
		tagIds: idListField(100),
	})
	.partial();

export const newGuestSchema = cardSchema.extend({ id: idField.optional() });

/** `tagIds` and `phones` replace their lists. These fields keep what a colleague changed meanwhile. */
export const guestEditSchema = cardSchema.extend({
	addTagIds: idListField(100).optional(),
	removeTagIds: idListField(100).optional(),
	phonesBefore: phoneListField.optional(),
});

export const guestMergeSchema = z.object({ otherId: idField });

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
