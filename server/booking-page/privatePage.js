// A request's own page. `ctx` has its `booking`, `key` and `path`, and a `partnerKey` where it is a receipt.
import { formatPhone, isActive, onlineRequestSchema, toIso, wallClock } from "@reservation-book/rules";
import { getOwn } from "../db/ownership.js";
import { calendarOf } from "./calendar.js";
import { cancelRequest, changeRequest, isChangeable, stampOf } from "./changes.js";
import { endPass, PASS_MINUTES, passEndsAt, wasTypedWith } from "./keys.js";
import { pagePath, privatePath, publicUrlOf } from "./links.js";
import { render, renderForm } from "./render.js";
import { countRequest } from "./requests.js";
import { longDate, readForm, shownRefusal, typedValues, visitView } from "./visitForm.js";

const STATUS_WORDS = {
	pending: ["Request received", "We are holding a table. This page will say when we have confirmed it."],
	confirmed: ["Booking confirmed", "We look forward to seeing you."],
	seated: ["Welcome", "Your party is seated."],
	finished: ["Thank you for coming", "This visit is over."],
	cancelled: ["Booking cancelled", "No table is held for this booking."],
	noshow: ["Booking missed", "The table is no longer held."],
};
const TIME_PASSED = ["This booking's time has come", "To change or cancel it now, please ring us."];

const CHANGE_SCHEMA = onlineRequestSchema.pick({ partySize: true, startAt: true, note: true });

const lastingPath = ({ venue, key }) => privatePath(venue, key);

function whenOf({ venue, booking }) {
	const { date, time } = wallClock(booking.startAt, venue.timezone);
	return { day: longDate(date), time };
}

// Anyone can type anyone's number, so nothing that may have come from a guest's card is shown.
function factsOf(ctx, partner) {
	const { booking, key } = ctx;
	const { day, time } = whenOf(ctx);
	const phone = booking.phone ?? booking.contactPhone;
	return [
		["Day", day],
		["Time", time],
		["Guests", booking.partySize],
		["Name", !booking.nameFromCard && booking.guestName],
		[
			"Phone",
			phone && (wasTypedWith(key, phone, booking) ? formatPhone(phone) : `Ending in ${phone.slice(-3)}`),
		],
		["Through", partner?.name],
		["Reference", booking.partnerRef],
		["Wishes", booking.wishes],
	].filter(([, value]) => value);
}

export async function showBooking(ctx, request, reply, { notice } = {}) {
	const { venue, booking, partnerKey } = ctx;
	// A receipt that is left on the screen closes too.
	if (partnerKey) reply.header("refresh", Math.ceil((passEndsAt(booking) - ctx.now) / 1000));
	const isLate = isActive(booking) && booking.status !== "seated" && !isChangeable(ctx, booking);
	const [heading, explanation] = isLate ? TIME_PASSED : STATUS_WORDS[booking.status];
	return render(reply, "booking", {
		venue,
		heading,
		explanation,
		notice,
		facts: factsOf(ctx, booking.partnerId && (await getOwn(ctx, "partners", booking.partnerId))),
		isActive: isActive(booking),
		isChangeable: isChangeable(ctx, booking),
		path: ctx.path,
		lasting: { path: lastingPath(ctx), url: publicUrlOf(ctx, lastingPath(ctx)) },
		closesAfterMin: partnerKey && PASS_MINUTES,
		next: !partnerKey && !isActive(booking) && { href: pagePath(venue), label: "Book a table" },
	});
}

export async function submitBooking(ctx, request, reply) {
	try {
		if (request.body?.intent === "close") {
			await endPass(ctx, ctx.key, ctx.booking);
			return reply.redirect(pagePath(ctx.venue, ctx.partnerKey), 303);
		}
		if (request.body?.intent === "cancel") await cancelRequest(ctx, ctx.key);
		return reply.redirect(ctx.path, 303);
	} catch (error) {
		return showBooking(ctx, request, reply, shownRefusal(error, request, reply));
	}
}

export const sendCalendar = (ctx, request, reply) =>
	reply
		.type("text/calendar; charset=utf-8")
		.header("content-disposition", 'attachment; filename="booking.ics"')
		.send(calendarOf(ctx, ctx.booking, publicUrlOf(ctx, lastingPath(ctx))));

async function showChange(ctx, reply, typed, { isStale, ...options } = {}) {
	const { booking } = ctx;
	return renderForm(reply, "change", {
		...(await visitView(ctx, typed, { ...options, booking })),
		...(isStale && {
			isStale,
			notice: "Nothing is saved: the booking changed meanwhile. Check it, then save again.",
		}),
		booked: { ...whenOf(ctx), partySize: booking.partySize, wishes: booking.wishes },
		path: ctx.path,
	});
}

export function openChange(ctx, request, reply) {
	const { booking } = ctx;
	if (!isChangeable(ctx, booking)) return reply.redirect(ctx.path, 303);
	return showChange(ctx, reply, {
		date: booking.serviceDate,
		partySize: String(booking.partySize),
		startAt: toIso(booking.startAt),
		note: booking.wishes ?? "",
		stamp: stampOf(booking),
	});
}

export async function submitChange(ctx, request, reply) {
	const typed = typedValues(request.body, ["stamp"]);
	if (typed.intent === "times") return showChange(ctx, reply, typed);
	const { data, errors } = readForm(ctx, CHANGE_SCHEMA, typed, ctx.booking);
	if (errors) return showChange(ctx, reply.code(422), typed, { errors });
	try {
		await countRequest(ctx);
		const { startAt, partySize, note: wishes } = data;
		await changeRequest(ctx, ctx.key, { startAt, partySize, wishes, stamp: typed.stamp });
		return reply.redirect(ctx.path, 303);
	} catch (error) {
		const shown = shownRefusal(error, request, reply);
		if (error.code === "bad_transition") return showBooking(ctx, request, reply, shown);
		if (error.code !== "stale") return showChange(ctx, reply, typed, shown);
		return showChange(ctx, reply, { ...typed, stamp: stampOf(ctx.booking) }, { isStale: true });
	}
}
