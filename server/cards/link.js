// How bookings build guest cards. Call the writing functions inside `write`.
import { nameKey } from "@reservation-book/rules";
import { preparedFirst } from "../db/rows.js";
import { partnerWithPhone } from "./partnerPhones.js";
import { getCard } from "./read.js";
import { createCard, saveCard } from "./store.js";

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

/** The card for a booking's phone, made if need be. A name fills an empty one and never overwrites. */
export async function linkCard(ctx, { id, phone, guestName, heldFromCard }) {
	if (!phone) return null;
	const card = await cardWithPhone(ctx, phone);
	if (!card) return createCard(ctx, { name: guestName, phones: [phone], firstBookingId: id });
	if (card.name || !guestName || heldFromCard) return { ...card, hadName: Boolean(card.name) };
	return saveCard(ctx, await getCard(ctx, card.id), { name: guestName });
}

/** What a booking takes from `linkCard`'s answer. A form sends the name that it filled in, so that counts too. */
export function fieldsFromCard(card, typedName) {
	const guestName = typedName ?? card?.name ?? null;
	const nameFromCard = Boolean(card?.hadName) && nameKey(guestName) === nameKey(card.name);
	return { guestId: card?.id ?? null, guestName, nameFromCard };
}
