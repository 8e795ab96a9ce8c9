// The guests' page: one plain form that needs no script.
import { fileURLToPath } from "node:url";
import {
	calendarDay,
	dateField,
	onlineRequestSchema,
	phoneFieldFor,
	toIso,
	typedNumber,
	wallClock,
	wholeNumberField,
} from "@reservation-book/rules";
import { Eta } from "eta";
import { z } from "zod";
import { prepareRefusal, refusalOfIssues } from "../http/errors.js";
import { registerPageHeaders } from "../http/pageHeaders.js";
import { found } from "../base/refusals.js";
import { atVenueBySlug, countRequest, lastOnlineDate, onlineSlots, requestTable } from "./requests.js";

const FIELDS = [
	"date",
	"partySize",
	"shownFor",
	"startAt",
	"guestName",
	"phone",
	"note",
	"adConsent",
	"intent",
];
const USUAL_PARTY = 2;

const eta = new Eta({ views: fileURLToPath(new URL("views", import.meta.url)), cache: true });

const render = (reply, view, data) => reply.type("text/html; charset=utf-8").send(eta.render(view, data));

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
		dates: { first: ctx.today, last: lastOnlineDate(ctx) },
		typed,
		notice,
		errors: { ...errors, ...(error && refusalOfIssues(error.issues).details.fields) },
		day: search && longDate(search.date),
		times: slots?.map(({ startAt }) => ({
			value: toIso(startAt),
			label: wallClock(startAt, ctx.venue.timezone).time,
		})),
	};
}

function readRequest(ctx, typed) {
	const schema = onlineRequestSchema.extend({
		phone: onlineRequestSchema.shape.phone.pipe(phoneFieldFor(ctx.venue.country)),
	});
	const { data, error } = schema.safeParse({
		...typed,
		partySize: Number(typed.partySize),
		adConsent: typed.adConsent !== "",
	});
	if (data) return { request: data };
	const errors = refusalOfIssues(error.issues).details.fields;
	return { errors: { ...errors, ...(errors.startAt && { startAt: "Choose a time." }) } };
}

async function submit(ctx, typed, request, reply) {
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
		request: wanted,
		day: longDate(date),
		time,
	});
}

export async function bookingPage(scope) {
	await registerPageHeaders(scope);
	scope.setErrorHandler((error, request, reply) =>
		render(reply, "message", {
			title: "Book a table",
			message: prepareRefusal(error, request, reply).message,
		}),
	);

	scope.route({
		method: ["GET", "HEAD", "POST"],
		url: "/book/:slug",
		schema: { hide: true },
		async handler(request, reply) {
			const ctx = found(await atVenueBySlug(request.ctx, request.params.slug), "booking page");
			if (!ctx.venue.onlineEnabled) {
				const message = "We are not taking online bookings at the moment. Please call us.";
				return render(reply, "message", { title: ctx.venue.name, message });
			}
			if (request.method === "POST") return submit(ctx, typedValues(ctx, request.body), request, reply);
			const { date, partySize } = request.query;
			return render(reply, "form", await formView(ctx, typedValues(ctx, { date, partySize })));
		},
	});
}
