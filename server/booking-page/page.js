// The addresses of the guests' pages. Only a POST changes anything, since mail scanners open links.
import { found } from "../base/refusals.js";
import { prepareRefusal } from "../http/errors.js";
import { registerPageHeaders } from "../http/pageHeaders.js";
import { openForm, showRepeated, submitForm } from "./form.js";
import { bookingOfKey } from "./keys.js";
import { DEAD_LINK, pagePath, partnerOfLink } from "./links.js";
import { openChange, sendCalendar, showBooking, submitCancel, submitChange } from "./privatePage.js";
import { render } from "./render.js";
import { atVenueBySlug } from "./requests.js";

const SWITCHED_OFF = "We are not taking online bookings at the moment. Please ring us.";
const NO_BOOKING = "This link leads to no booking. Check that it is complete, or ring us.";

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
	return show({ ...ctx, key, booking }, request, reply);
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
	const booking = "/book/:slug/booking/:key";
	scope.get(booking, page, privatePage(showBooking));
	scope.post(booking, page, privatePage(submitCancel));
	scope.get(`${booking}/change`, page, privatePage(openChange));
	scope.post(`${booking}/change`, page, privatePage(submitChange));
	scope.get(`${booking}/calendar.ics`, page, privatePage(sendCalendar));
}
