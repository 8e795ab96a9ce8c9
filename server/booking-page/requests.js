// Online requests. Whatever rule refuses one, the answer is the same, so that it reveals nothing.
import { addDays, MINUTE, serviceDateOf } from "@reservation-book/rules";
import { v7 as newId } from "uuid";
import { write } from "../activity/write.js";
import { networkOf, spend } from "../auth/throttle.js";
import { conflict, phoneOrRefuse } from "../base/refusals.js";
import { cardWithPhone, linkCard, sortOutPhone } from "../cards/link.js";
import { all, inVenue } from "../db/rows.js";
import { IS_ACTIVE, IS_ONLINE_REQUEST } from "../reservations/active.js";
import { openSlots } from "../reservations/availability.js";
import { insertBooking, newBooking } from "../reservations/store.js";
import { atVenue, venueWhere } from "../venue/venues.js";

const MOST_UPCOMING_PER_PHONE = 3;

const noTables = () => conflict("no_tables", "Sorry, no tables available for this request.");

/** `ctx` at the venue with this slug, or null. */
export async function atVenueBySlug(ctx, slug) {
	const venue = /^[a-z0-9-]+$/i.test(slug) && (await venueWhere(ctx.db, "slug", slug.toLowerCase()));
	return venue ? { ...ctx, ...atVenue(venue, ctx.now) } : null;
}

export const lastOnlineDate = ({ venue, today }) => addDays(today, venue.onlineDaysAhead);

export async function onlineSlots(ctx, { date, partySize, startAt: wanted }) {
	const { venue, now, today } = ctx;
	if (!venue.onlineEnabled || partySize > venue.onlineMaxParty || date < today || date > lastOnlineDate(ctx))
		return [];
	return openSlots(ctx, {
		date,
		partySize,
		only: (startAt) => startAt > now && (wanted ?? startAt) === startAt,
	});
}

const upcomingRequestsOf = (ctx, phone) =>
	all(
		inVenue(ctx, "reservations")
			.select(["startAt", "partySize"])
			.where(IS_ACTIVE)
			.where("startAt", ">", ctx.now)
			.where(IS_ONLINE_REQUEST)
			.where((eb) => eb("phone", "=", phone).or("contactPhone", "=", phone)),
	);

async function placeRequest(ctx, { guestName, phone, partySize, startAt, note, adConsent = false }) {
	const { venue } = ctx;
	const upcoming = await upcomingRequestsOf(ctx, phone);
	if (upcoming.some((earlier) => earlier.startAt === startAt && earlier.partySize === partySize)) return;

	const [slot] = await onlineSlots(ctx, { date: serviceDateOf(startAt, venue), partySize, startAt });
	const known = await cardWithPhone(ctx, phone);
	if (!slot || known?.listStatus === "black" || upcoming.length >= MOST_UPCOMING_PER_PHONE) throw noTables();

	const draft = newBooking(ctx, {
		id: newId(),
		guestName,
		...(await sortOutPhone(ctx, phone)),
		partySize,
		startAt,
		endAt: startAt + venue.defaultDurationMin * MINUTE,
		tableIds: slot.tableIds,
		source: "online",
		status: "pending",
		wishes: note ?? null,
		adConsent,
		// Anyone can type anyone's number, so an existing card waits until staff confirm.
		heldFromCard: known !== null,
	});
	const card = await linkCard(ctx, draft);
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
