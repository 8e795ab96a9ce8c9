import { searchTerms } from "@reservation-book/rules";
import { sql } from "kysely";
import { isSqlite } from "./connect.js";
import { inVenue } from "./rows.js";

const TRIGRAM = 3;

const isIndexed = (term) => [...term].length >= TRIGRAM;

const contains = (term) => sql`"searchKey" like ${`%${term.replace(/[\\%_]/g, "\\$&")}%`} escape '\\'`;

function fullTextMatch(table, terms) {
	const index = sql.table(`${table}_search`);
	const phrases = terms.map((term) => `"${term.replaceAll('"', '""')}"`).join(" AND ");
	return sql`seq in (select rowid from ${index} where ${index} match ${phrases})`;
}

/** Selects the venue's rows of `guests` or `reservations` that match what was typed. */
export function searchIn(ctx, table, typed) {
	const readings = searchTerms(typed, ctx.venue.country);
	const anyReading = (conditionsOf) => (eb) => eb.or(readings.map((terms) => eb.and(conditionsOf(terms))));

	// PostgreSQL's trigram index serves LIKE. SQLite's has to be asked for, and needs three letters.
	if (!isSqlite(ctx.db) || !readings.every((terms) => terms.some(isIndexed))) {
		return inVenue(ctx, table).where(anyReading((terms) => terms.map(contains)));
	}
	const conditionsOf = (terms) => [
		fullTextMatch(table, terms.filter(isIndexed)),
		...terms.filter((term) => !isIndexed(term)).map(contains),
	];
	// The plus stops SQLite from walking the whole venue's index instead of the few matches.
	return ctx.db
		.selectFrom(table)
		.where(sql`+"venueId"`, "=", ctx.venue.id)
		.where(anyReading(conditionsOf));
}
