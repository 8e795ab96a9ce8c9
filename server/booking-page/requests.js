// Requests from the guests' page.
import { foldText, isActive } from "@reservation-book/rules";
import { v7 as newId } from "uuid";
import { write } from "../activity/write.js";
import { networkOf, spend } from "../auth/throttle.js";
import { invalid, phoneOrRefuse } from "../base/refusals.js";
import { cardWithPhone, linkCard, sortOutPhone } from "../cards/link.js";
import { insertBooking, newBooking } from "../reservations/store.js";
import { atVenue, venueWhere } from "../venue/venues.js";
import { joinRepeat } from "./changes.js";
import { bookingOfKey, keyFields, keyOf, noteSent, passOf, wasSent } from "./keys.js";
import { DEAD_LINK, partnerOfLink, privatePath } from "./links.js";
import { networkMarkOrRefuse, upcomingRequestsOf, visitOrRefuse } from "./rules.js";

/** `ctx` at the venue with this slug, or null. */
export async function atVenueBySlug(ctx, slug) {
	const venue = /^[a-z0-9-]+$/i.test(slug) && (await venueWhere(ctx.db, "slug", slug.toLowerCase()));
	return venue ? { ...ctx, ...atVenue(venue, ctx.now) } : null;
}

const isSameName = (saved, typed) => foldText(saved ?? "") === foldText(typed);

/** The earlier request that this one says again, if any. Another name under one number is another guest. */
function repeatedBy(upcoming, { startAt, partySize, guestName, partnerId, partnerRef }) {
	const ofGuest = upcoming.filter(
		(earlier) =>
			earlier.startAt === startAt &&
			earlier.partySize === partySize &&
			isSameName(earlier.guestName, guestName) &&
			(!partnerId || earlier.partnerId === partnerId),
	);
	if (!partnerRef) return ofGuest[0];
	return (
		ofGuest.find((earlier) => earlier.partnerRef?.toLowerCase() === partnerRef.toLowerCase()) ??
		ofGuest.find((earlier) => !earlier.partnerRef)
	);
}

async function attributionOf(ctx, { partnerKey, partnerRef = null }) {
	if (!partnerKey) {
		if (partnerRef) throw invalid("partnerRef", "A reference needs the key of a partner's link.");
		return { source: "online" };
	}
	const partner = await partnerOfLink(ctx, partnerKey);
	if (!partner) throw invalid("partnerKey", DEAD_LINK);
	return { source: "partner", partnerId: partner.id, partnerRef };
}

async function placeRequest(ctx, key, request) {
	const { guestName, phone, partySize, note, adConsent = false } = request;
	const attribution = await attributionOf(ctx, request);
	const earlier =
		(await bookingOfKey(ctx, key)) ??
		repeatedBy(await upcomingRequestsOf(ctx, phone), { ...request, ...attribution });
	if (earlier) {
		if (isActive(earlier)) await joinRepeat(ctx, earlier, request);
		return;
	}

	const networkMark = await networkMarkOrRefuse(ctx, attribution);
	const visit = await visitOrRefuse(ctx, request);
	const known = await cardWithPhone(ctx, phone);

	const draft = newBooking(ctx, {
		id: newId(),
		guestName,
		...(await sortOutPhone(ctx, phone)),
		partySize,
		...visit,
		networkMark,
		...keyFields(key, phone),
		...attribution,
		status: "pending",
		wishes: note ?? null,
		adConsent,
		// Anyone can type anyone's number, so an existing card waits until staff confirm.
		heldFromCard: known !== null,
	});
	const card = await linkCard(ctx, { ...draft, adConsent: false });
	await insertBooking(ctx, { ...draft, guestId: card?.id ?? null });
}

export const countRequest = (ctx) =>
	spend(ctx, [
		{ who: networkOf(ctx), most: 30, minutes: 1, what: "booking requests from one network address" },
	]);

/** Resolves to the private page's { path, pass }, or to null for someone who only repeats a request's details. */
export async function requestTable(ctx, typed) {
	const request = { ...typed, phone: phoneOrRefuse(typed.phone, ctx.venue) };
	const pass = passOf(ctx, request);
	const key = keyOf(ctx, pass);
	if (!(await wasSent(ctx, key, request))) {
		await write(ctx, (ctx) => placeRequest(ctx, key, request));
		if (request.formKey) await noteSent(ctx, key, request);
	}
	return (await bookingOfKey(ctx, key)) && { path: privatePath(ctx.venue, key), pass };
}
