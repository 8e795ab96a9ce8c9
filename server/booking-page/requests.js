// Requests from the guests' page.
import { foldText } from "@reservation-book/rules";
import { v7 as newId } from "uuid";
import { write } from "../activity/write.js";
import { networkOf, spend } from "../auth/throttle.js";
import { invalid, phoneOrRefuse } from "../base/refusals.js";
import { cardWithPhone, linkCard, sortOutPhone } from "../cards/link.js";
import { partnerWithPhone } from "../cards/partnerPhones.js";
import { getOwn } from "../db/ownership.js";
import { insertBooking, newBooking, updateBooking } from "../reservations/store.js";
import { atVenue, venueWhere } from "../venue/venues.js";
import { DEAD_LINK, partnerOfLink } from "./links.js";
import { networkMarkOrRefuse, upcomingRequestsOf, visitOrRefuse } from "./rules.js";

/** `ctx` at the venue with this slug, or null. */
export async function atVenueBySlug(ctx, slug) {
	const venue = /^[a-z0-9-]+$/i.test(slug) && (await venueWhere(ctx.db, "slug", slug.toLowerCase()));
	return venue ? { ...ctx, ...atVenue(venue, ctx.now) } : null;
}

const isSameName = (saved, typed) => foldText(saved ?? "") === foldText(typed);

/** The earlier request that this one says again, if any. One concierge sends many guests under one number. */
function repeatedBy(upcoming, { startAt, partySize, guestName, partnerId, partnerRef }, isFromConcierge) {
	const alike = upcoming.filter((earlier) => earlier.startAt === startAt && earlier.partySize === partySize);
	if (!isFromConcierge) return alike[0];
	const ofGuest = alike.filter(
		(earlier) => isSameName(earlier.guestName, guestName) && (!partnerId || earlier.partnerId === partnerId),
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

async function placeRequest(ctx, request) {
	const { guestName, phone, partySize, note, adConsent = false } = request;
	const attribution = await attributionOf(ctx, request);
	const { partnerId, partnerRef } = attribution;
	const numberOwner = await partnerWithPhone(ctx, phone);
	const upcoming = await upcomingRequestsOf(ctx, phone);

	const earlier = repeatedBy(upcoming, { ...request, ...attribution }, Boolean(partnerId || numberOwner));
	if (earlier) {
		if (partnerRef && !earlier.partnerRef)
			await updateBooking(ctx, await getOwn(ctx, "reservations", earlier.id), { partnerRef }, "edit");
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

export async function requestTable(ctx, request) {
	const phone = phoneOrRefuse(request.phone, ctx.venue);
	await write(ctx, (ctx) => placeRequest(ctx, { ...request, phone }));
	return { status: "pending", startAt: request.startAt, partySize: request.partySize };
}
