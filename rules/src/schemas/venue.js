import { z } from "zod";
import { LIMITS } from "../limits.js";
import { CURRENCIES } from "../money.js";
import { isCountry } from "../phones.js";
import { isTimeZone, WEEKDAYS } from "../time.js";
import {
	choiceField,
	durationField,
	flagField,
	idField,
	lineField,
	optionalLineField,
	partySizeField,
	timeOfDayField,
	wholeNumberField,
} from "./fields.js";

export const SLOT_STEPS = [15, 30];
export const TABLE_SHAPES = ["round", "square", "rect"];
export const PLAN_EXTENT = 10_000;

const dayHours = z
	.tuple([timeOfDayField, timeOfDayField], "Give an opening and a closing time, or null for closed.")
	.nullable()
	.default(null);

const NO_CURRENCY = "Choose a currency, like EUR.";

const venueFields = {
	name: lineField("Enter the venue's name."),
	timezone: lineField("Choose a time zone.").refine(isTimeZone, "Choose a time zone like Europe/Berlin."),
	country: z.string("Choose a country.").trim().toUpperCase().refine(isCountry, "Choose a country, like DE."),
	currency: z
		.string(NO_CURRENCY)
		.trim()
		.toUpperCase()
		.refine((code) => CURRENCIES.includes(code), NO_CURRENCY)
		.optional(),
	hours: z.strictObject(
		Object.fromEntries(WEEKDAYS.map((day) => [day, dayHours])),
		`Give the hours for ${WEEKDAYS.join(", ")}.`,
	),
	defaultDurationMin: durationField,
	slotStepMin: z.literal(SLOT_STEPS, "The slot step is 15 or 30 minutes."),
};

export const venueSetupSchema = z.object({ ...venueFields, managerName: optionalLineField });

export const onlineRulesSchema = z.object({
	onlineEnabled: flagField,
	onlineMaxParty: partySizeField,
	onlineDaysAhead: wholeNumberField(0, 730, "The number of days"),
});

export const venueEditSchema = venueSetupSchema.extend(onlineRulesSchema.shape).partial();

export const hallSchema = z.object({
	id: idField,
	name: lineField("Enter the hall's name."),
	sortOrder: wholeNumberField(0, 10_000, "The sort order").optional(),
});

const OFF_PLAN = `A position or size is a number from 0 to ${PLAN_EXTENT}.`;
const planLength = z.number(OFF_PLAN).min(0, OFF_PLAN).max(PLAN_EXTENT, OFF_PLAN);
const seats = wholeNumberField(1, LIMITS.partySize, "The number of seats");

const tableFields = z.object({
	id: idField,
	hallId: idField,
	label: lineField("Enter the table's name."),
	minSeats: seats,
	maxSeats: seats,
	shape: choiceField(TABLE_SHAPES),
	x: planLength,
	y: planLength,
	w: planLength.positive("A table needs a width."),
	h: planLength.positive("A table needs a height."),
	combinable: flagField,
	active: flagField,
});

export const tableSchema = tableFields.refine((table) => table.minSeats <= table.maxSeats, {
	path: ["minSeats"],
	error: "The minimum is above the maximum.",
});

export const tableChangeSchema = tableFields.partial().extend({ id: idField });
