// The request form. `ctx.partner` is set when a partner's link opened it.
import { onlineRequestSchema, optionalLineField, phoneFieldFor } from "@reservation-book/rules";
import { newSecret } from "../base/secrets.js";
import { pagePath, receiptPath } from "./links.js";
import { render, renderForm } from "./render.js";
import { countRequest, requestTable } from "./requests.js";
import { readForm, shownRefusal, typedValues, visitView } from "./visitForm.js";

const FIELDS = ["formKey", "guestName", "phone", "partnerRef", "adConsent"];
const USUAL_PARTY = 2;

const REPEATED =
	"This request had reached us already, so it holds no second table. Any new wish has been passed on. " +
	"To see, change or cancel the booking, use the link from when it was first sent, or ring us.";

function typedRequest(ctx, sent) {
	const typed = typedValues(sent, FIELDS);
	const partySize = String(Math.min(USUAL_PARTY, ctx.venue.onlineMaxParty));
	return { ...typed, date: typed.date || ctx.today, partySize: typed.partySize || partySize };
}

const showForm = async (ctx, reply, typed, options) =>
	renderForm(reply, "form", { ...(await visitView(ctx, typed, options)), partner: ctx.partner });

function readRequest(ctx, typed) {
	const schema = onlineRequestSchema.extend({
		phone: onlineRequestSchema.shape.phone.pipe(phoneFieldFor(ctx.venue.country)),
		partnerRef: optionalLineField,
	});
	return readForm(ctx, schema, {
		...typed,
		partnerRef: ctx.partner && typed.partnerRef,
		adConsent: typed.adConsent !== "",
	});
}

export function openForm(ctx, request, reply) {
	const { date, partySize } = request.query;
	return showForm(ctx, reply, typedRequest(ctx, { date, partySize, formKey: newSecret() }));
}

export async function submitForm(ctx, request, reply) {
	const typed = typedRequest(ctx, request.body);
	if (typed.intent === "times") return showForm(ctx, reply, typed);
	const { data, errors } = readRequest(ctx, typed);
	if (errors) return showForm(ctx, reply.code(422), typed, { errors });
	const partnerKey = ctx.partner?.linkKey;
	try {
		await countRequest(ctx);
		const page = await requestTable(ctx, { ...data, partnerKey, formKey: typed.formKey });
		if (!page) return reply.redirect(`${pagePath(ctx.venue, partnerKey)}/received`, 303);
		return reply.redirect(partnerKey ? receiptPath(ctx.venue, partnerKey, page.pass) : page.path, 303);
	} catch (error) {
		return showForm(ctx, reply, typed, shownRefusal(error, request, reply));
	}
}

export const anotherGuestLink = ({ venue }, partnerKey) =>
	partnerKey && { href: pagePath(venue, partnerKey), label: "Book for another guest" };

/** Where a repeat ends. It knows nothing of the booking. */
export const showRepeated = (ctx, request, reply) =>
	render(reply, "message", {
		venue: ctx.venue,
		heading: "Request received",
		message: REPEATED,
		next: anotherGuestLink(ctx, ctx.partner?.linkKey),
	});
