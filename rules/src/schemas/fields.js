// Single inputs, each declared once for the forms and the server.
import { z } from "zod";
import { LIMITS } from "../limits.js";
import { readMoney, withThousands } from "../money.js";
import { readPhone } from "../phones.js";
import { calendarDay, readTimeOfDay } from "../time.js";

const ID_SHAPE = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const FIRST_DATE = "1900-01-01";
const LAST_DATE = "2199-12-31";

// Pasted text brings zero-width spaces and direction marks with it.
const INVISIBLE = /[\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF\u00AD]/g;
const tidy = (text) => text.normalize("NFC").replace(INVISIBLE, "");
const oneLine = (text) =>
	tidy(text)
		.replace(/[\s\p{Cc}]+/gu, " ")
		.trim();
const paragraphs = (text) => tidy(text).replace(/\r\n?/g, "\n").trim();

const storable = (clean, limit, missing) =>
	z
		.string(missing)
		.refine((text) => !/[\0\p{Cs}]/u.test(text), "This holds a character that cannot be stored.")
		.overwrite(clean)
		.max(limit, `Use at most ${withThousands(limit)} characters.`);

const blankAsNull = (schema) =>
	schema
		.transform((text) => text || null)
		.nullable()
		.optional();

export const lineField = (missing = "Enter a name.") =>
	storable(oneLine, LIMITS.nameLength, missing).min(1, missing);
export const optionalLineField = blankAsNull(storable(oneLine, LIMITS.nameLength, "Enter text."));
export const noteField = (missing) => storable(paragraphs, LIMITS.noteLength, missing).min(1, missing);
export const optionalNoteField = blankAsNull(storable(paragraphs, LIMITS.noteLength, "Enter text."));

export const idField = z.string("An id is needed.").regex(ID_SHAPE, "This is not an id.").toLowerCase();

export const idListField = (most) =>
	z
		.array(idField, "A list of ids is needed.")
		.max(most, `Choose at most ${most}.`)
		.overwrite((ids) => [...new Set(ids)]);

export const choiceField = (choices) => z.enum(choices, `Choose one of: ${choices.join(", ")}.`);

export const flagField = z.boolean("This is true or false.");

export function wholeNumberField(min, max, what) {
	const message = `${what} is a whole number from ${min} to ${max}.`;
	return z.int(message).min(min, message).max(max, message);
}

/** For a number that arrives as text, from a query or a text field. */
export const typedNumber = (field) =>
	z.preprocess((value) => (typeof value === "string" && value.trim() ? Number(value) : value), field);

export const partySizeField = wholeNumberField(1, LIMITS.partySize, "The party size");

export const moneyField = z
	.int("Money is a whole number of minor units, such as 250 for 2.50.")
	.min(0, "An amount cannot be negative.")
	.max(LIMITS.money, "This amount is too large.");

/** Money from a text field, as minor units. A blank is null. */
export const typedMoney = (currency) =>
	z
		.string()
		.transform((text, { issues }) => {
			const { amount = null, problem } = oneLine(text) ? readMoney(text, currency) : {};
			if (problem) issues.push({ code: "custom", message: problem, input: text });
			// Past the safe integers, the message would be about whole numbers.
			return amount && Math.min(amount, LIMITS.money + 1);
		})
		.pipe(moneyField.nullable());

export const durationField = wholeNumberField(
	LIMITS.minDurationMin,
	LIMITS.maxDurationMin,
	"A visit's length in minutes",
);

const isInRange = (text) => text >= FIRST_DATE && text.slice(0, 10) <= LAST_DATE;
const OUT_OF_RANGE = "Use a year from 1900 to 2199.";

export const dateField = z.iso
	.date({ error: "Enter a date that exists, as YYYY-MM-DD.", abort: true })
	.refine(isInRange, OUT_OF_RANGE);

export const instantField = z
	.string("Give a date and time.")
	.regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]([01]\d|2[0-3])(:?[0-5]\d)?)$/i, {
		error: "Give the time in ISO 8601 with an offset, like 2027-03-04T19:00:00+01:00.",
		abort: true,
	})
	.refine(isInRange, OUT_OF_RANGE)
	.transform((text) => calendarDay(text).toMillis())
	.refine(Number.isFinite, "This date or time does not exist.");

const NO_TIME = "Enter a time like 19:30.";
export const timeOfDayField = z
	.string(NO_TIME)
	.transform(readTimeOfDay)
	.refine((time) => time !== null, NO_TIME);

/** A phone as a form checks it. The server reads it the same way once it knows the venue. */
export const phoneFieldFor = (country) =>
	optionalLineField.check(({ value, issues }) => {
		const { problem } = value ? readPhone(value, country) : {};
		if (problem) issues.push({ code: "custom", message: problem, input: value, continue: true });
	});

export const phoneListField = z
	.array(optionalLineField, "A list of phones is needed.")
	.max(LIMITS.phonesPerRecord, `Keep at most ${LIMITS.phonesPerRecord} phones.`);

/** Adds the rules of a period to a schema with `from` and `to`. */
export const asPeriod = (schema, years = LIMITS.periodYears) =>
	schema
		.refine(({ from, to }) => !from || !to || from <= to, {
			path: ["to"],
			error: "The period ends before it starts.",
		})
		.refine(({ from, to }) => !from || !to || !(calendarDay(to) >= calendarDay(from).plus({ years })), {
			path: ["to"],
			error: `A period covers at most ${years} ${years === 1 ? "year" : "years"}.`,
		});

export const periodSchema = asPeriod(z.object({ from: dateField, to: dateField }));
