// The addresses of the guests' pages.
import { found } from "../base/refusals.js";
import { prepareRefusal } from "../http/errors.js";
import { registerPageHeaders } from "../http/pageHeaders.js";
import { openForm, submitForm } from "./form.js";
import { DEAD_LINK, pagePath, partnerOfLink } from "./links.js";
import { render } from "./render.js";
import { atVenueBySlug } from "./requests.js";

const SWITCHED_OFF = "We are not taking online bookings at the moment. Please call us.";

async function formPage(request, reply) {
	const { slug, key } = request.params;
	const ctx = found(await atVenueBySlug(request.ctx, slug), "booking page");
	const { venue } = ctx;
	if (!venue.onlineEnabled) return render(reply, "message", { title: venue.name, message: SWITCHED_OFF });
	const isLink = key !== undefined;
	const partner = isLink ? await partnerOfLink(ctx, key) : null;
	if (isLink && !partner) {
		return render(reply.code(404), "message", {
			title: venue.name,
			message: DEAD_LINK,
			ownPage: pagePath(venue),
		});
	}
	return (request.method === "POST" ? submitForm : openForm)({ ...ctx, partner }, request, reply);
}

export async function bookingPage(scope) {
	await registerPageHeaders(scope);
	scope.setErrorHandler((error, request, reply) =>
		render(reply, "message", {
			title: "Book a table",
			message: prepareRefusal(error, request, reply).message,
		}),
	);
	for (const url of ["/book/:slug", "/book/:slug/via/:key"])
		scope.route({ method: ["GET", "HEAD", "POST"], url, schema: { hide: true }, handler: formPage });
}
