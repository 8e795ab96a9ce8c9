import { searchTerms } from "@reservation-book/rules";
import { sql } from "kysely";
import { isSqlite } from "./connect.js";
import { inVenue, isAmong } from "./rows.js";

const TRIGRAM = 3;
const RARE_BELOW = 1000;

const isIndexed = (term) => [...term].length >= TRIGRAM;

const contains = (term) => sql`"searchKey" like ${`%${term.replace(/[\\%_]/g, "\\$&")}%`} escape '\\'`;

const phrase = (term) => `"${term.replaceAll('"', '""')}"`;

function hitsIn(table, readings) {
	const index = sql.table(`${table}_search`);
	const wanted = readings
		.map((terms) => `(${terms.filter(isIndexed).map(phrase).join(" AND ")})`)
		.join(" OR ");
	return sql`(select rowid as hit from ${index} where ${index} match ${wanted})`.as("hits");
}

const holdsAny = (readings) => (eb) => eb.or(readings.map((terms) => eb.and(terms.map(contains))));

// The plus stops SQLite from walking the whole venue's index.
const ofVenue = (ctx, query) => query.where(sql`+"venueId"`, "=", ctx.venue.id);

// PostgreSQL's trigram index serves LIKE. SQLite's has to be asked for, and needs three letters.
const hasFullText = (ctx, readings) => isSqlite(ctx.db) && readings.every((terms) => terms.some(isIndexed));

function byFullText(ctx, table, readings) {
	const hits = ctx.db
		.selectFrom(hitsIn(table, readings))
		.crossJoin(table)
		.whereRef(`${table}.seq`, "=", "hit");
	return ofVenue(ctx, readings.flat().every(isIndexed) ? hits : hits.where(holdsAny(readings)));
}

/** The rows that hold the first rare one of these short terms, or null if all are common. */
async function rowsWithRareTerm({ db }, table, terms) {
	for (const term of terms) {
		const places = await db
			.selectFrom(`${table}_trigrams`)
			.select("doc")
			.where("term", ">=", term)
			.where("term", "<", `${term}\u{10FFFF}`)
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

/** The same with `seq` selected, for paging by it. SQLite then stops as soon as the page is full. */
export async function searchBySeq(ctx, table, typed) {
	if (!isSqlite(ctx.db)) return searchIn(ctx, table, typed).select("seq");
	const readings = searchTerms(typed, ctx.venue.country);
	if (hasFullText(ctx, readings)) return byFullText(ctx, table, readings).select("hit as seq");

	// A common short term soon fills a page, but a rare one would read the whole history.
	const walk = ofVenue(ctx, ctx.db.selectFrom(table)).select("seq").where(holdsAny(readings));
	const rare = readings.length === 1 && (await rowsWithRareTerm(ctx, table, readings[0]));
	return rare ? walk.where(isAmong(ctx.db, "seq", JSON.stringify(rare))) : walk;
}
