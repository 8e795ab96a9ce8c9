// The addresses of the guests' pages. Only a POST changes anything, since mail scanners open links.
import { found } from "../base/refusals.js";
import { prepareRefusal } from "../http/errors.js";
import { registerPageHeaders } from "../http/pageHeaders.js";
import { anotherGuestLink, openForm, showRepeated, submitForm } from "./form.js";
import { bookingOfKey, isPassValid, keyOf } from "./keys.js";
import { DEAD_LINK, pagePath, partnerOfLink, privatePath, receiptPath } from "./links.js";
import { openChange, sendCalendar, showBooking, submitBooking, submitChange } from "./privatePage.js";
import { render } from "./render.js";
import { atVenueBySlug } from "./requests.js";

const SWITCHED_OFF = "We are not taking online bookings at the moment. Please ring us.";
const NO_BOOKING = "This link leads to no booking. Check that it is complete, or ring us.";

const RECEIPT_CLOSED =
	"This page has closed, in case others use this device. Closing it cancels nothing. " +
	"To see or change a booking, use the link that you kept, or ring us.";

const venueOf = async ({ ctx, params }) => found(await atVenueBySlug(ctx, params.slug), "booking page");

const publicPage = (show) => async (request, reply) => {
	const ctx = await venueOf(request);
	const { venue } = ctx;
	if (!venue.onlineEnabled) return render(reply, "message", { venue, message: SWITCHED_OFF });
	const { partnerKey } = request.params;
	const isLink = partnerKey !== undefined;
	const partner = isLink ? await partnerOfLink(ctx, partnerKey) : null;
	if (isLink && !partner) {
		const next = { href: pagePath(venue), label: "Book with us directly" };
		return render(reply.code(404), "message", { venue, message: DEAD_LINK, next });
	}
	return show({ ...ctx, partner }, request, reply);
};

/** These go on working when online booking is switched off. */
const privatePage = (show) => async (request, reply) => {
	const ctx = await venueOf(request);
	const { key } = request.params;
	const booking = await bookingOfKey(ctx, key);
	reply.header("x-robots-tag", "noindex");
	if (!booking) return render(reply.code(404), "message", { venue: ctx.venue, message: NO_BOOKING });
	return show({ ...ctx, key, booking, path: privatePath(ctx.venue, key) }, request, reply);
};

const receiptPage = (show) => async (request, reply) => {
	const ctx = await venueOf(request);
	const { venue } = ctx;
	const { partnerKey, pass } = request.params;
	const key = keyOf(ctx, pass);
	const booking = await bookingOfKey(ctx, key);
	reply.header("x-robots-tag", "noindex");
	if (!booking || !(await isPassValid(ctx, key, booking))) {
		const next = anotherGuestLink(ctx, partnerKey);
		return render(reply, "message", { venue, message: RECEIPT_CLOSED, next });
	}
	const path = receiptPath(venue, partnerKey, pass);
	return show({ ...ctx, key, booking, partnerKey, path }, request, reply);
};

export async function bookingPage(scope) {
	await registerPageHeaders(scope, { mayBeFramed: true });
	scope.setErrorHandler((error, request, reply) =>
		render(reply, "message", { message: prepareRefusal(error, request, reply).message }),
	);
	const page = { schema: { hide: true }, exposeHeadRoute: true };
	for (const form of ["/book/:slug", "/book/:slug/via/:partnerKey"]) {
		scope.get(form, page, publicPage(openForm));
		scope.post(form, page, publicPage(submitForm));
		scope.get(`${form}/received`, page, publicPage(showRepeated));
	}
	for (const [booking, opened] of [
		["/book/:slug/booking/:key", privatePage],
		["/book/:slug/via/:partnerKey/receipt/:pass", receiptPage],
	]) {
		scope.get(booking, page, opened(showBooking));
		scope.post(booking, page, opened(submitBooking));
		scope.get(`${booking}/change`, page, opened(openChange));
		scope.post(`${booking}/change`, page, opened(submitChange));
		scope.get(`${booking}/calendar.ics`, page, opened(sendCalendar));
	}
}
