import { z } from "zod";
import { LIMITS } from "../limits.js";
import {
	dateField,
	flagField,
	lineField,
	moneyField,
	optionalNoteField,
	phoneListField,
	typedMoney,
} from "./fields.js";

export const partnerSchema = z.object({
	name: lineField("Enter the partner's name."),
	contact: optionalNoteField,
	commissionNote: optionalNoteField,
	phones: phoneListField.optional(),
	archived: flagField.optional(),
	/** Numbers to take from guest cards, each with whether its bookings are credited to the partner. */
	takeOver: z
		.array(z.object({ phone: lineField("Enter the phone number."), credit: flagField }), "A list is needed.")
		.max(LIMITS.phonesPerRecord, `Take over at most ${LIMITS.phonesPerRecord} phones.`)
		.optional(),
});

const NO_PERCENT = "A percentage is a number from 0 to 100, with at most 2 decimals.";

const percentField = z
	.number(NO_PERCENT)
	.min(0, NO_PERCENT)
	.max(100, NO_PERCENT)
	.multipleOf(0.01, NO_PERCENT);

const typedPercent = z
	.string()
	.trim()
	.transform((text) => {
		const [, figure] = /^([\d.,]+)\s*%?$/.exec(text.normalize("NFKC")) ?? [];
		return text ? Number(figure?.replace(",", ".")) : null;
	})
	.pipe(percentField.nullable());

// A rate that is left out is 0. Leaving out all three is a slip, and would end the commission.
const termsOf = (money, percent) =>
	z
		.object({ from: dateField, perBooking: money, perCover: money, percent })
		.refine((terms) => Number.isFinite(terms.perBooking ?? terms.perCover ?? terms.percent), {
			path: ["perBooking"],
			error: "Give at least one rate. A rate of 0 ends the commission.",
		})
		.overwrite((terms) => ({
			from: terms.from,
			perBooking: terms.perBooking ?? 0,
			perCover: terms.perCover ?? 0,
			percent: terms.percent ?? 0,
		}));

export const termsSchema = termsOf(moneyField.nullish(), percentField.nullish());

export const typedTermsSchema = (currency) => termsOf(typedMoney(currency), typedPercent);
