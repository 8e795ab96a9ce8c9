// The request form, which needs no script. `ctx.partner` is set when a partner's link opened it.
import {
	calendarDay,
	dateField,
	hoursOn,
	onlineRequestSchema,
	optionalLineField,
	phoneFieldFor,
	toIso,
	typedNumber,
	wallClock,
	wholeNumberField,
} from "@reservation-book/rules";
import { z } from "zod";
import { prepareRefusal, refusalOfIssues } from "../http/errors.js";
import { pagePath } from "./links.js";
import { render } from "./render.js";
import { countRequest, requestTable } from "./requests.js";
import { lastOnlineDate, onlineSlots } from "./rules.js";

const FIELDS = [
	"date",
	"partySize",
	"shownFor",
	"startAt",
	"guestName",
	"phone",
	"partnerRef",
	"note",
	"adConsent",
	"intent",
];
const USUAL_PARTY = 2;

const longDate = (date) => calendarDay(date).toFormat("cccc d MMMM yyyy");

function typedValues(ctx, sent) {
	const typed = Object.fromEntries(
		FIELDS.map((field) => [field, typeof sent?.[field] === "string" ? sent[field] : ""]),
	);
	const partySize = String(Math.min(USUAL_PARTY, ctx.venue.onlineMaxParty));
	return { ...typed, date: typed.date || ctx.today, partySize: typed.partySize || partySize };
}

const searchSchemaOf = (ctx) =>
	z.object({
		date: dateField.refine(
			(date) => date >= ctx.today && date <= lastOnlineDate(ctx),
			`Choose a day from today to ${longDate(lastOnlineDate(ctx))}.`,
		),
		partySize: typedNumber(wholeNumberField(1, ctx.venue.onlineMaxParty, "The number of guests")),
	});

async function formView(ctx, typed, { errors = {}, notice = null, withTimes = true } = {}) {
	const { data: search, error } = searchSchemaOf(ctx).safeParse(typed);
	const slots = search && withTimes ? await onlineSlots(ctx, search) : null;
	return {
		venue: ctx.venue,
		partner: ctx.partner,
		dates: { first: ctx.today, last: lastOnlineDate(ctx) },
		typed,
		notice,
		errors: { ...errors, ...(error && refusalOfIssues(error.issues).details.fields) },
		day: search && longDate(search.date),
		isClosed: search && !hoursOn(search.date, ctx.venue),
		times: slots?.map(({ startAt }) => ({
			value: toIso(startAt),
			label: wallClock(startAt, ctx.venue.timezone).time,
		})),
	};
}

function readRequest(ctx, typed) {
	const schema = onlineRequestSchema.extend({
		phone: onlineRequestSchema.shape.phone.pipe(phoneFieldFor(ctx.venue.country)),
		partnerRef: optionalLineField,
	});
	const { data, error } = schema.safeParse({
		...typed,
		partySize: Number(typed.partySize),
		partnerRef: ctx.partner && typed.partnerRef,
		adConsent: typed.adConsent !== "",
	});
	if (data) return { request: { ...data, partnerKey: ctx.partner?.linkKey } };
	const errors = refusalOfIssues(error.issues).details.fields;
	return { errors: { ...errors, ...(errors.startAt && { startAt: "Choose a time." }) } };
}

export async function openForm(ctx, request, reply) {
	const { date, partySize } = request.query;
	return render(reply, "form", await formView(ctx, typedValues(ctx, { date, partySize })));
}

export async function submitForm(ctx, request, reply) {
	const typed = typedValues(ctx, request.body);
	const showForm = async (options) => render(reply, "form", await formView(ctx, typed, options));
	if (typed.intent === "times") return showForm();
	// The chosen time belongs to the day and party that it was listed for.
	if (typed.shownFor !== `${typed.date} ${typed.partySize}`) {
		return showForm({ errors: { startAt: "Choose a time for this day and party." } });
	}
	const { request: wanted, errors } = readRequest(ctx, typed);
	if (errors) {
		reply.code(422);
		return showForm({ errors });
	}
	try {
		await countRequest(ctx);
		await requestTable(ctx, wanted);
	} catch (error) {
		// With times listed, a refused guest could tell a full house from the blacklist.
		return showForm({ notice: prepareRefusal(error, request, reply).message, withTimes: false });
	}
	const { date, time } = wallClock(wanted.startAt, ctx.venue.timezone);
	return render(reply.code(201), "received", {
		venue: ctx.venue,
		partner: ctx.partner,
		formPath: pagePath(ctx.venue, ctx.partner?.linkKey),
		request: wanted,
		day: longDate(date),
		time,
	});
}
