import { sql } from "kysely";
import { write } from "../activity/write.js";
import { invalid } from "../base/refusals.js";
import { number, record } from "../base/shapes.js";
import { absorbCard, laterOf, mergedFields } from "../cards/absorb.js";
import { CARD, findCard, getCard } from "../cards/read.js";
import { all, first, inVenue } from "../db/rows.js";
import { followCard } from "../reservations/follow.js";
import { updateBooking } from "../reservations/store.js";

export const MERGE_PREVIEW = record({ merged: CARD, other: CARD, bookings: number, notes: number });

const COUNTERS = ["visits", "noShows", "cancels"];

async function otherCard(ctx, card, otherId) {
	if (otherId === card.id) throw invalid("otherId", "A card cannot be merged with itself.");
	const other = await findCard(ctx, otherId);
	if (!other) throw invalid("otherId", "The other card does not exist. It may have been merged or deleted.");
	return other;
}

async function countRows({ db }, table, guestId) {
	const query = db.selectFrom(table).select(sql`count(*)`.as("count"));
	return (await first(query.where("guestId", "=", guestId))).count;
}

export async function previewMerge(ctx, id, otherId) {
	const card = await getCard(ctx, id);
	const other = await otherCard(ctx, card, otherId);
	const fields = mergedFields(card, other);
	const merged = {
		...card,
		...fields,
		...Object.fromEntries(COUNTERS.map((counter) => [counter, card[counter] + other[counter]])),
		phone: fields.phones[0] ?? null,
		lastVisitOn: laterOf(card.lastVisitOn, other.lastVisitOn),
	};
	return {
		merged,
		other,
		bookings: await countRows(ctx, "reservations", otherId),
		notes: await countRows(ctx, "guestNotes", otherId),
	};
}

async function hasAbsorbed(ctx, id, otherId) {
	const merges = inVenue(ctx, "activity")
		.select("changes")
		.where("entityId", "=", id)
		.where("action", "=", "merge");
	return (await all(merges)).some(({ changes }) => changes.otherId.to === otherId);
}

export const mergeGuests = (ctx, id, otherId) =>
	write(ctx, async (ctx) => {
		const card = await getCard(ctx, id);
		if (await hasAbsorbed(ctx, id, otherId)) return card;
		const other = await otherCard(ctx, card, otherId);
		const bookings = await all(ctx.db.selectFrom("reservations").selectAll().where("guestId", "=", otherId));
		for (const booking of bookings) await updateBooking(ctx, booking, { guestId: id }, "rehome");
		const merged = await absorbCard(ctx, card, other);
		for (const before of [card, other]) await followCard(ctx, before, merged);
		return getCard(ctx, id);
	});
