// What the door must know of a guest. It travels with each booking and waiting party, so it is there offline.
// A new fact must move the card's `factsVersion` on (see 009-guest-facts), or a day's list misses it.
import { sql } from "kysely";
import { number, record, text, texts } from "../base/shapes.js";
import { isAmong, preparedAll } from "../db/rows.js";
import { VISITS } from "./read.js";

export const GUEST_FACTS = record({
	listStatus: text,
	tagIds: texts,
	allergies: texts,
	birthday: text,
	visits: number,
});

// A row for each of a card's allergies, and one for a card that has none.
const factRows = (db) =>
	db
		.selectFrom("guests")
		.leftJoin("guestNotes", (join) =>
			join.onRef("guestNotes.guestId", "=", "guests.id").on(sql`kind = 'allergy'`),
		)
		.select([
			"guests.id",
			"listStatus",
			"birthday",
			"guestNotes.text as allergy",
			sql`(select string_agg("tagId", ',' order by "tagId") from "guestTags" where "guestId" = guests.id)`.as(
				"tags",
			),
			VISITS.as("visits"),
		])
		.orderBy("guestNotes.createdAt")
		.orderBy("guestNotes.id");

const rowsOfCards = preparedAll((db, { ids }) => factRows(db).where(isAmong(db, "guests.id", ids)));

async function factsByCard({ db }, guestIds) {
	const facts = new Map();
	const rows = guestIds.length === 0 ? [] : await rowsOfCards(db, { ids: JSON.stringify(guestIds) });
	for (const { id, listStatus, birthday, allergy, tags, visits } of rows) {
		if (!facts.has(id)) {
			facts.set(id, { listStatus, tagIds: tags?.split(",") ?? [], allergies: [], birthday, visits });
		}
		if (allergy !== null) facts.get(id).allergies.push(allergy);
	}
	return facts;
}

/** Gives each record the `guest` of its `guestId`, which is null where it has no card. */
export async function withGuests(ctx, records) {
	const facts = await factsByCard(ctx, records.map(({ guestId }) => guestId).filter(Boolean));
	return records.map((record) => ({ ...record, guest: facts.get(record.guestId) ?? null }));
}

export const withGuest = async (ctx, record) => (await withGuests(ctx, [record]))[0];
