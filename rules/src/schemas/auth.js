import { z } from "zod";
import { ROLES } from "../rights.js";
import { choiceField, flagField, lineField } from "./fields.js";

const NO_EMAIL = "Enter an e-mail address like name@example.com.";
export const CODE_DIGITS = { short: 6, long: 20 };
const NO_CODE = `The code has ${CODE_DIGITS.short} digits, and the long code ${CODE_DIGITS.long}.`;

export const emailField = z
	.string(NO_EMAIL)
	.max(254, NO_EMAIL)
	.overwrite((text) =>
		text
			.replace(/\p{Cf}/gu, "")
			.trim()
			.toLowerCase(),
	)
	.regex(z.regexes.html5Email, NO_EMAIL);

export const codeRequestSchema = z.object({ email: emailField });

export const codeCheckSchema = codeRequestSchema.extend({
	code: z
		.string(NO_CODE)
		.overwrite((text) => text.replace(/[\s\p{Cf}-]/gu, ""))
		.regex(new RegExp(`^(\\d{${CODE_DIGITS.short}}|\\d{${CODE_DIGITS.long}})$`), NO_CODE),
});

export const inviteSchema = z.object({
	email: emailField,
	name: lineField(),
	role: choiceField(ROLES),
});

export const staffEditSchema = z
	.object({ name: lineField(), role: choiceField(ROLES), active: flagField })
	.partial();
