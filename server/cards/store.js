import { differences, isEmpty } from "../activity/changes.js";
import { insert, update } from "../db/rows.js";
import { cardSearchKey } from "./read.js";

/** Saves what differs from the card, with its activity row. Call it inside `write`. */
export async function saveCard(ctx, card, wanted) {
	const { db, venue } = ctx;
	const changes = differences(card, wanted);
	if (isEmpty(changes)) return card;
	const { phones, tagIds, ...columns } = changes;
	const next = { ...card, ...changes };
	await update(db, "guests", card.id, { ...columns, searchKey: cardSearchKey(next.name, next.phones) });

	if (phones) await db.deleteFrom("guestPhones").where("guestId", "=", card.id).execute();
	for (const [position, phone] of phones?.entries() ?? []) {
		await insert(db, "guestPhones", { venueId: venue.id, phone, guestId: card.id, position });
	}
	if (tagIds) await db.deleteFrom("guestTags").where("guestId", "=", card.id).execute();
	for (const tagId of tagIds ?? []) await insert(db, "guestTags", { guestId: card.id, tagId });

	ctx.log({ action: "edit", entity: "guest", id: card.id, before: card, after: changes });
	return next;
}
