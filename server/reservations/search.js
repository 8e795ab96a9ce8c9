// Finds bookings by their own words and by their card's: the upcoming ones first, then the rest.
import { serviceDaySpan } from "@reservation-book/rules";
import { sql } from "kysely";
import { pageOf } from "../db/paging.js";
import { inVenue } from "../db/rows.js";
import { cardMatches, keyMatches, searchByCard, searchBySeq } from "../db/search.js";
import { IS_ACTIVE } from "./active.js";
import { BOOKING_COLUMNS } from "./replies.js";

const PAGE = 50;
const SOONEST_FIRST = { by: ["startAt", "id"], size: PAGE };
const NEWEST_MADE_FIRST = { by: ["seq"], direction: "desc" };
// Starts a cursor that has left the upcoming bookings behind.
const IN_THE_REST = "rest_";

const isUpcoming = ({ today, venue }) =>
	sql`(${IS_ACTIVE} and "startAt" >= ${serviceDaySpan(today, venue).startAt})`;

function upcomingPage(ctx, { q, cursor }, narrow) {
	const matching = inVenue(ctx, "reservations")
		.select(BOOKING_COLUMNS)
		.where(isUpcoming(ctx))
		.where((eb) => eb.or([keyMatches(ctx, q), cardMatches(ctx, q)]));
	return pageOf(narrow(matching), { ...SOONEST_FIRST, cursor });
}

// Each way of matching stops at a page of its own, so that a common word never reads the whole history.
async function restPage(ctx, { q, cursor, size }, narrow) {
	const found = [];
	for (const matching of [await searchBySeq(ctx, "reservations", q), await searchByCard(ctx, q)]) {
		const rest = narrow(matching).where(sql`not ${isUpcoming(ctx)}`);
		const { items } = await pageOf(rest, { ...NEWEST_MADE_FIRST, size: size + 1, cursor });
		found.push(...items.map(({ seq }) => seq));
	}
	if (found.length === 0) return { items: [], next: null };
	if (size === 0) return { items: [], next: IN_THE_REST };
	const bookings = ctx.db.selectFrom("reservations").select([...BOOKING_COLUMNS, "seq"]);
	const { items, next } = await pageOf(bookings.where("seq", "in", found), { ...NEWEST_MADE_FIRST, size });
	return { items, next: next && IN_THE_REST + next };
}

/** `narrow` adds the list's other filters to a query. */
export async function searchBookings(ctx, { q, cursor }, narrow) {
	if (cursor?.startsWith(IN_THE_REST))
		return restPage(ctx, { q, cursor: cursor.slice(IN_THE_REST.length), size: PAGE }, narrow);
	const upcoming = await upcomingPage(ctx, { q, cursor }, narrow);
	if (upcoming.next) return upcoming;
	const rest = await restPage(ctx, { q, size: PAGE - upcoming.items.length }, narrow);
	return { items: [...upcoming.items, ...rest.items], next: rest.next };
}
