// The day, party and time, which the request form and the form for a change share. Neither needs a script.
import {
	calendarDay,
	dateField,
	formatPhone,
	hoursOn,
	instantField,
	toIso,
	typedNumber,
	wallClock,
	wholeNumberField,
} from "@reservation-book/rules";
import { z } from "zod";
import { prepareRefusal, refusalOfIssues } from "../http/errors.js";
import { lastOnlineDate, onlineSlots } from "./rules.js";

const VISIT_FIELDS = ["date", "partySize", "shownFor", "startAt", "note", "intent"];

export const longDate = (date) => calendarDay(date).toFormat("cccc d MMMM yyyy");

export const typedValues = (sent, fields) =>
	Object.fromEntries(
		[...VISIT_FIELDS, ...fields].map((field) => [
			field,
			typeof sent?.[field] === "string" ? sent[field] : "",
		]),
	);

const searchOf = ({ date, partySize }) => `${date} ${partySize}`;

const isBookedSearch = (typed, booking) =>
	Boolean(booking) &&
	searchOf(typed) === searchOf({ date: booking.serviceDate, partySize: booking.partySize });

const isTooMany = ({ venue }, typed, booking) =>
	typed.partySize === "more" ||
	(Number(typed.partySize) > venue.onlineMaxParty && !isBookedSearch(typed, booking));

const ringUs = ({ onlineMaxParty, phone }) =>
	`For a party of more than ${onlineMaxParty}, please ring us${phone ? ` on ${formatPhone(phone)}` : ""}.`;

const searchSchemaOf = (ctx) =>
	z.object({
		date: dateField.refine(
			(date) => date >= ctx.today && date <= lastOnlineDate(ctx),
			`Choose a day from today to ${longDate(lastOnlineDate(ctx))}.`,
		),
		partySize: typedNumber(wholeNumberField(1, ctx.venue.onlineMaxParty, "The number of guests")),
	});

/** A booking may stay as it is, even where staff have placed it outside the online rules. */
function readSearch(ctx, typed, booking) {
	if (isBookedSearch(typed, booking)) return { search: { date: typed.date, partySize: booking.partySize } };
	const { data: search, error } = searchSchemaOf(ctx).safeParse(typed);
	const errors = error && refusalOfIssues(error.issues).details.fields;
	return { search, errors: isTooMany(ctx, typed) ? { ...errors, partySize: ringUs(ctx.venue) } : errors };
}

async function timesFor(ctx, typed, search, booking) {
	const starts = new Set((await onlineSlots(ctx, search, booking)).map(({ startAt }) => startAt));
	if (isBookedSearch(typed, booking)) starts.add(booking.startAt);
	const labelOf = (startAt) => wallClock(startAt, ctx.venue.timezone).time;
	const tapped = instantField.safeParse(typed.startAt).data;
	// The time that was tapped for another day stays chosen, if this day has it too.
	const chosen = starts.has(tapped)
		? tapped
		: tapped && [...starts].find((startAt) => labelOf(startAt) === labelOf(tapped));
	return [...starts]
		.sort((a, b) => a - b)
		.map((startAt) => ({ value: toIso(startAt), label: labelOf(startAt), isChosen: startAt === chosen }));
}

/** What views/visit.eta and its form need. `booking` is the one being changed. */
export async function visitView(ctx, typed, { booking = null, notice = null, ...sent } = {}) {
	const { venue } = ctx;
	const { search, errors: searchErrors } = readSearch(ctx, typed, booking);
	const errors = { ...sent.errors, ...searchErrors };
	const sizes = new Set(Array.from({ length: venue.onlineMaxParty }, (_, at) => at + 1));
	return {
		venue,
		typed,
		notice,
		errors,
		isUnsent: Boolean(sent.errors),
		flagged: (field) =>
			errors[field] ? `autofocus aria-invalid="true" aria-describedby="${field}-error"` : "",
		dates: { first: ctx.today, last: lastOnlineDate(ctx) },
		sizes: booking ? sizes.add(booking.partySize) : sizes,
		isTooMany: isTooMany(ctx, typed, booking),
		shownFor: search ? searchOf(typed) : "",
		day: search && longDate(search.date),
		isClosed: search && !hoursOn(search.date, venue),
		// With times listed, a refused guest could tell a full house from the blacklist.
		times: search && !notice ? await timesFor(ctx, typed, search, booking) : null,
	};
}

/** { data } or { errors }. A chosen time belongs to the day and party that it was listed for. */
export function readForm(ctx, schema, typed, booking) {
	const { data, error } = schema.safeParse({ ...typed, partySize: Number(typed.partySize) });
	const errors = { ...(error && refusalOfIssues(error.issues).details.fields) };
	if (errors.startAt) errors.startAt = "Choose a time.";
	else if (typed.shownFor !== searchOf(typed))
		errors.startAt = "Choose a time for this day and party, then send again.";
	if (isTooMany(ctx, typed, booking)) errors.partySize = ringUs(ctx.venue);
	return Object.keys(errors).length > 0 ? { errors } : { data };
}

/** How a form shows a refusal: on its field where it names one. */
export function shownRefusal(error, request, reply) {
	const { message, details } = prepareRefusal(error, request, reply);
	return details.fields?.note ? { errors: details.fields } : { notice: message };
}
