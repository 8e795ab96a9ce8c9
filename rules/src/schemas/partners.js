import { z } from "zod";
import { flagField, lineField, optionalNoteField, phoneListField } from "./fields.js";

export const partnerSchema = z.object({
	name: lineField("Enter the partner's name."),
	contact: optionalNoteField,
	commissionNote: optionalNoteField,
	phones: phoneListField.optional(),
	archived: flagField.optional(),
});
