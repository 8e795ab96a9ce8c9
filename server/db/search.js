import { searchTerms } from "@reservation-book/rules";
import { expressionBuilder, sql } from "kysely";
import { isSqlite } from "./connect.js";
import { inVenue, isAmong, preparedAll } from "./rows.js";

const TRIGRAM = 3;
const RARE_BELOW = 1000;

const isIndexed = (term) => [...term].length >= TRIGRAM;

const contains = (term) => sql`"searchKey" like ${`%${term.replace(/[\\%_]/g, "\\$&")}%`} escape '\\'`;

const phrase = (term) => `"${term.replaceAll('"', '""')}"`;

// Every phone starts alike, so the index finds its end far sooner than the whole of it.
const lookedUp = (term) => (/^\d+$/.test(term) ? term.slice(-4) : term);

const isSettledByIndex = (term) => isIndexed(term) && lookedUp(term) === term;

function fullTextOf(readings) {
	const each = readings.map(
		(terms) => `(${terms.filter(isIndexed).map(lookedUp).map(phrase).join(" AND ")})`,
	);
	return [...new Set(each)].join(" OR ");
}

function rowsMatching(db, table, fullText) {
	const index = sql.table(`${table}_search`);
	return db
		.selectFrom(sql`(select rowid as hit from ${index} where ${index} match ${fullText})`.as("hits"))
		.crossJoin(table)
		.whereRef(`${table}.seq`, "=", "hit");
}

const holdsAny = (readings) => (eb) => eb.or(readings.map((terms) => eb.and(terms.map(contains))));

// The plus stops SQLite from walking the whole venue's index.
const ofVenue = ({ db, venue }, query) =>
	query.where(isSqlite(db) ? sql`+"venueId"` : "venueId", "=", venue.id);

// PostgreSQL's trigram index serves LIKE. SQLite's has to be asked for, and needs three letters.
const hasFullText = (ctx, readings) => isSqlite(ctx.db) && readings.every((terms) => terms.some(isIndexed));

function byFullText(ctx, table, readings) {
	const hits = rowsMatching(ctx.db, table, fullTextOf(readings));
	return ofVenue(ctx, readings.flat().every(isSettledByIndex) ? hits : hits.where(holdsAny(readings)));
}

/** The rows that may hold the first rare one of these terms, or null if all are common. */
async function rowsWithRareTerm({ db }, table, terms) {
	for (const term of terms) {
		const start = [...term].slice(0, TRIGRAM).join("");
		const places = await db
			.selectFrom(`${table}_trigrams`)
			.select("doc")
			.where("term", ">=", start)
			.where("term", "<", `${start}\u{10FFFF}`)
			.limit(RARE_BELOW)
			.execute();
		if (places.length < RARE_BELOW) return places.map(({ doc }) => doc);
	}
	return null;
}

/** Selects the venue's rows of `guests` or `reservations` that match what was typed. */
export function searchIn(ctx, table, typed) {
	const readings = searchTerms(typed, ctx.venue.country);
	return hasFullText(ctx, readings)
		? byFullText(ctx, table, readings)
		: inVenue(ctx, table).where(holdsAny(readings));
}

const firstGuestKeys = preparedAll((db, { fullText, venueId, limit }) =>
	ofVenue({ db, venue: { id: venueId } }, rowsMatching(db, "guests", fullText))
		.select(["searchKey", "id"])
		.orderBy("searchKey")
		.orderBy("id")
		.limit(limit),
);

/** The first matches by key, from a query that is built once. Null unless the index alone can answer. */
export function firstGuestsByIndex(ctx, typed, limit) {
	const readings = searchTerms(typed, ctx.venue.country);
	if (!hasFullText(ctx, readings) || !readings.flat().every(isSettledByIndex)) return null;
	return firstGuestKeys(ctx.db, { fullText: fullTextOf(readings), venueId: ctx.venue.id, limit });
}

/** The condition that a row's own key matches. It uses no index on SQLite. */
export const keyMatches = (ctx, typed) =>
	holdsAny(searchTerms(typed, ctx.venue.country))(expressionBuilder());

/** The same for the card of a booking. */
export const cardMatches = (ctx, typed) =>
	sql`exists (select 1 from guests where guests.id = reservations."guestId" and ${keyMatches(ctx, typed)})`;

/** Selects `seq` of the matching rows, for paging by it. SQLite then stops as soon as the page is full. */
export async function searchBySeq(ctx, table, typed) {
	if (!isSqlite(ctx.db)) return searchIn(ctx, table, typed).select("seq");
	const readings = searchTerms(typed, ctx.venue.country);
	if (hasFullText(ctx, readings)) return byFullText(ctx, table, readings).select("hit as seq");

	// A common short term soon fills a page, but a rare one would read the whole history.
	const walk = ofVenue(ctx, ctx.db.selectFrom(table)).select("seq").where(holdsAny(readings));
	const rare = await Promise.all(readings.map((terms) => rowsWithRareTerm(ctx, table, terms)));
	return rare.every(Boolean) ? walk.where(isAmong(ctx.db, "seq", JSON.stringify(rare.flat()))) : walk;
}

/** The same for the bookings whose card matches. Few cards are looked up, and many soon fill a page. */
export async function searchByCard(ctx, typed) {
	const cards = await (await searchBySeq(ctx, "guests", typed)).select("id").limit(RARE_BELOW).execute();
	const bookings = ctx.db.selectFrom("reservations").select("seq");
	if (cards.length < RARE_BELOW) {
		const ids = JSON.stringify(cards.map(({ id }) => id));
		return ofVenue(ctx, bookings).where(isAmong(ctx.db, "guestId", ids));
	}
	return ofVenue(ctx, bookings).where(cardMatches(ctx, typed));
}
