import { z } from "zod";
import { dateField, flagField, lineField, moneyField, optionalNoteField, phoneListField } from "./fields.js";

export const partnerSchema = z.object({
	name: lineField("Enter the partner's name."),
	contact: optionalNoteField,
	commissionNote: optionalNoteField,
	phones: phoneListField.optional(),
	archived: flagField.optional(),
});

const NO_PERCENT = "A percentage is a number from 0 to 100, with at most 2 decimals.";

/** All three at 0 end the commission. */
export const termsSchema = z.object({
	from: dateField,
	perBooking: moneyField.nullish().transform((rate) => rate ?? 0),
	perCover: moneyField.nullish().transform((rate) => rate ?? 0),
	percent: z
		.number(NO_PERCENT)
		.min(0, NO_PERCENT)
		.max(100, NO_PERCENT)
		.multipleOf(0.01, NO_PERCENT)
		.nullish()
		.transform((rate) => rate ?? 0),
});
