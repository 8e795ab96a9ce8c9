import { searchTerms } from "@reservation-book/rules";
import { sql } from "kysely";
import { isSqlite } from "./connect.js";
import { inVenue } from "./rows.js";

const TRIGRAM = 3;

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

// `seq` names the column in whose order the matches can be read without sorting them all.
function matches(ctx, table, typed, { isInSeqOrder }) {
	const readings = searchTerms(typed, ctx.venue.country);
	const holdsAnyReading = (eb) => eb.or(readings.map((terms) => eb.and(terms.map(contains))));
	// The plus stops SQLite from walking the whole venue's index.
	const ofVenue = (query) => query.where(sql`+"venueId"`, "=", ctx.venue.id);

	// PostgreSQL's trigram index serves LIKE. SQLite's has to be asked for, and needs three letters.
	if (isSqlite(ctx.db) && readings.every((terms) => terms.some(isIndexed))) {
		const hits = ctx.db
			.selectFrom(hitsIn(table, readings))
			.crossJoin(table)
			.whereRef(`${table}.seq`, "=", "hit");
		return {
			query: ofVenue(readings.flat().every(isIndexed) ? hits : hits.where(holdsAnyReading)),
			seq: "hit",
		};
	}
	const rows = isSqlite(ctx.db) && isInSeqOrder ? ofVenue(ctx.db.selectFrom(table)) : inVenue(ctx, table);
	return { query: rows.where(holdsAnyReading), seq: "seq" };
}

/** Selects the venue's rows of `guests` or `reservations` that match what was typed. */
export const searchIn = (ctx, table, typed) => matches(ctx, table, typed, { isInSeqOrder: false }).query;

/** The same with `seq` selected, for paging by it: the search then ends as soon as the page is full. */
export function searchBySeq(ctx, table, typed) {
	const { query, seq } = matches(ctx, table, typed, { isInSeqOrder: true });
	return query.select(`${seq} as seq`);
}
