// What the door must know of a guest. It travels with each booking and waiting party, so it is there offline.
// A new fact must move the card's `factsVersion` on (see 009-guest-facts), or a day's list misses it.
import { sql } from "kysely";
import { number, record, text, texts } from "../base/shapes.js";
import { isSqlite } from "../db/connect.js";
import { isAmong, preparedAll, preparedFirst } from "../db/rows.js";
import { VISITS } from "./read.js";

export const GUEST_FACTS = record({
	listStatus: text,
	tagIds: texts,
	allergies: texts,
	birthday: text,
	visits: number,
});

const ALLERGY_NOTES = sql`"guestNotes" note where note."guestId" = guests.id and kind = 'allergy'`;

// Few cards have an allergy, and setting up the sort costs more than looking for one.
const allergiesOn = (db) => sql`case when exists (select 1 from ${ALLERGY_NOTES}) then (
	select cast(${sql.raw(isSqlite(db) ? "json_group_array" : "json_agg")}(note.text order by note."createdAt", note.id) as text)
	from ${ALLERGY_NOTES}) end`;

/** What `factsOf` needs. The query must read `guests` by that name. */
export const factColumns = (db) => [
	"listStatus",
	"birthday",
	sql`(select string_agg("tagId", ',') from "guestTags" where "guestId" = guests.id)`.as("tags"),
	allergiesOn(db).as("allergies"),
	VISITS.as("visits"),
];

export const factsOf = ({ listStatus, tags, allergies, birthday, visits }) => ({
	listStatus,
	tagIds: tags?.split(",").sort() ?? [],
	allergies: allergies ? JSON.parse(allergies) : [],
	birthday,
	visits,
});

const factRows = (db) => db.selectFrom("guests").select(["id", ...factColumns(db)]);
const rowsOfCards = preparedAll((db, { ids }) => factRows(db).where(isAmong(db, "id", ids)));
const rowOfCard = preparedFirst((db, { guestId }) => factRows(db).where("id", "=", guestId));

async function factsByCard({ db }, guestIds) {
	const rows = guestIds.length === 0 ? [] : await rowsOfCards(db, { ids: JSON.stringify(guestIds) });
	return new Map(rows.map((row) => [row.id, factsOf(row)]));
}

/** Gives each record the `guest` of its `guestId`, which is null where it has no card. */
export async function withGuests(ctx, records) {
	const facts = await factsByCard(ctx, records.map(({ guestId }) => guestId).filter(Boolean));
	return records.map((record) => ({ ...record, guest: facts.get(record.guestId) ?? null }));
}

export async function withGuest({ db }, record) {
	const row = record.guestId && (await rowOfCard(db, record));
	return { ...record, guest: row ? factsOf(row) : null };
}
