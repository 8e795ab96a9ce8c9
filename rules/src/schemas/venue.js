import { z } from "zod";
import { LIMITS } from "../limits.js";
import { CURRENCIES } from "../money.js";
import { isCountry } from "../phones.js";
import { isTimeZone, WEEKDAYS } from "../time.js";
import {
	asPeriod,
	choiceField,
	dateField,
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

export const MOST_PERIODS = 3;
export const MOST_LEAD_MIN = 7 * 24 * 60;
export const MOST_COVERS_PER_SLOT = 10_000;

const NO_HOURS = `Give an opening and a closing time for each of up to ${MOST_PERIODS} periods, or null for closed.`;

/** The first time that is out of order, as [index, message], or null. */
function disorderIn(hours) {
	for (let index = 2; index < hours.length; index += 2) {
		const [opened, closed, opens] = hours.slice(index - 2);
		if (closed <= opened) return [index - 1, "Only the day's last period can close after midnight."];
		if (opens < closed) return [index, `This period opens before the one before it closes, at ${closed}.`];
	}
	const [opens, closes] = hours.slice(-2);
	if (closes > opens || closes <= hours[0]) return null;
	return [hours.length - 1, `Close after ${opens}, or after midnight by ${hours[0]}.`];
}

export const dayHoursField = z
	.array(timeOfDayField, NO_HOURS)
	.check(({ value, issues }) => {
		if (issues.length > 0) return;
		const refuse = (path, message) => issues.push({ code: "custom", path, message, input: value });
		if (value.length === 0 || value.length % 2 === 1 || value.length > 2 * MOST_PERIODS) {
			return void refuse([], NO_HOURS);
		}
		const [index, message] = disorderIn(value) ?? [];
		if (message) refuse([index], message);
	})
	.nullable();

const specialDayFields = z.object({
	from: dateField,
	to: dateField,
	hours: dayHoursField,
	reason: optionalLineField,
});

export const specialDaySchema = asPeriod(specialDayFields.extend({ id: idField.optional() }));

export const specialDayChangeSchema = specialDayFields.partial();

const NO_CURRENCY = "Choose a currency, like EUR.";

const weekOf = (dayField) =>
	z.strictObject(
		Object.fromEntries(WEEKDAYS.map((day) => [day, dayField])),
		`Give the hours for ${WEEKDAYS.join(", ")}.`,
	);

const venueFields = {
	name: lineField("Enter the venue's name."),
	phone: optionalLineField,
	address: optionalLineField,
	timezone: lineField("Choose a time zone.").refine(isTimeZone, "Choose a time zone like Europe/Berlin."),
	country: z.string("Choose a country.").trim().toUpperCase().refine(isCountry, "Choose a country, like DE."),
	currency: z
		.string(NO_CURRENCY)
		.trim()
		.toUpperCase()
		.refine((code) => CURRENCIES.includes(code), NO_CURRENCY)
		.optional(),
	hours: weekOf(dayHoursField.default(null)),
	lastSeatingMin: wholeNumberField(0, LIMITS.maxDurationMin, "The last seating in minutes")
		.nullable()
		.optional(),
	defaultDurationMin: durationField,
	slotStepMin: z.literal(SLOT_STEPS, "The slot step is 15 or 30 minutes."),
};

export const venueSetupSchema = z.object({ ...venueFields, managerName: optionalLineField });

export const onlineRulesSchema = z.object({
	onlineEnabled: flagField,
	onlineMaxParty: partySizeField,
	onlineDaysAhead: wholeNumberField(0, 730, "The number of days"),
	onlineLeadMin: wholeNumberField(0, MOST_LEAD_MIN, "The notice in minutes"),
	onlineMaxCoversPerSlot: wholeNumberField(1, MOST_COVERS_PER_SLOT, "The number of guests").nullable(),
});

export const venueEditSchema = venueSetupSchema.extend(onlineRulesSchema.shape).partial();

/** `hours` is the whole week, and closes a day that it leaves out. `weekdayHours` changes only the days it names. */
export const venueChangeSchema = venueEditSchema.extend({
	weekdayHours: weekOf(dayHoursField.optional()).optional(),
});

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
	online: flagField,
	active: flagField,
});

export const tableSchema = tableFields.refine((table) => table.minSeats <= table.maxSeats, {
	path: ["minSeats"],
	error: "The minimum is above the maximum.",
});

export const tableChangeSchema = tableFields.partial().extend({ id: idField });
