// How bookings build guest cards. Call the writing functions inside `write`.
import { v7 as newId } from "uuid";
import { insert, preparedFirst } from "../db/rows.js";
import { partnerWithPhone } from "./partnerPhones.js";
import { cardSearchKey, getCard } from "./read.js";
import { saveCard } from "./store.js";

const cardByPhone = preparedFirst((db, { venueId, phone }) =>
	db
		.selectFrom("guestPhones")
		.innerJoin("guests", "guests.id", "guestPhones.guestId")
		.select(["id", "name", "listStatus"])
		.where("guestPhones.venueId", "=", venueId)
		.where("phone", "=", phone),
);

export const cardWithPhone = ({ db, venue }, phone) => cardByPhone(db, { venueId: venue.id, phone });

/** A concierge's number is kept apart, or all of their guests would become one. */
export async function sortOutPhone(ctx, phone) {
	return phone && (await partnerWithPhone(ctx, phone)) ? { phone: null, contactPhone: phone } : { phone };
}

async function createCard(ctx, { phone, guestName: name, adConsent }) {
	const { db, venue, now } = ctx;
	const card = { id: newId(), name, listStatus: "none", adConsent };
	await insert(db, "guests", {
		...card,
		venueId: venue.id,
		searchKey: cardSearchKey(name, [phone]),
		createdAt: now,
	});
	await insert(db, "guestPhones", { venueId: venue.id, phone, guestId: card.id, position: 0 });
	ctx.log({ action: "create", entity: "guest", id: card.id });
	return card;
}

/** The card for a booking's phone, made if need be. A name fills an empty one and never overwrites. */
export async function linkCard(ctx, booking) {
	if (!booking.phone) return null;
	const card = await cardWithPhone(ctx, booking.phone);
	if (!card) return createCard(ctx, booking);
	if (card.name || !booking.guestName || booking.heldFromCard) return card;
	return saveCard(ctx, await getCard(ctx, card.id), { name: booking.guestName });
}
