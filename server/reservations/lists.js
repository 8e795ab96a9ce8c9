import { isManager } from "@reservation-book/rules";
import { sql } from "kysely";
import { historyOf } from "../activity/log.js";
import { invalid } from "../base/refusals.js";
import { withGuests } from "../cards/facts.js";
import { HAS_OUTCOME } from "../cards/read.js";
import { getOwn, requireOwn } from "../db/ownership.js";
import { pageOf, wholeList } from "../db/paging.js";
import { all, inVenue } from "../db/rows.js";
import { searchBySeq } from "../db/search.js";
import { IS_ONLINE_REQUEST } from "./active.js";
import { hasReference } from "./checks.js";
import { dayList } from "./dayList.js";
import { BOOKING_COLUMNS } from "./replies.js";

const IN_TIME_ORDER = { by: ["serviceDate", "startAt", "id"], size: 1000 };
const LATEST_FIRST = { by: ["startAt", "id"], direction: "desc", size: 50 };
const NEWEST_MADE_FIRST = { by: ["seq"], direction: "desc", size: 50 };
const SOONEST_FIRST = { by: ["startAt", "id"], size: 1000 };

// Each kind of list starts from the index that narrows it most.
async function startingPoint(ctx, { q, unseen, guestId, partnerId, partnerRef, from, to }) {
	const anyOf = () => ctx.db.selectFrom("reservations");
	if (q) return [await searchBySeq(ctx, "reservations", q), NEWEST_MADE_FIRST];
	if (unseen) return [inVenue(ctx, "reservations"), SOONEST_FIRST];
	if (guestId || (partnerId && partnerRef)) return [anyOf(), LATEST_FIRST];
	if (!from || !to) throw invalid(from ? "to" : "from", "Give the first and the last day, as from and to.");
	return [partnerId ? anyOf() : inVenue(ctx, "reservations"), IN_TIME_ORDER];
}

export async function listBookings(ctx, filters) {
	const { from, to, unseen, partnerRef, cursor } = filters;
	const isOneDay = Boolean(from) && from === to;
	if (isOneDay && Object.keys(filters).length === 2) return dayList(ctx, from);
	if (filters.partnerId) await requireOwn(ctx, "partners", filters.partnerId, "partnerId");
	if (filters.guestId) await requireOwn(ctx, "guests", filters.guestId, "guestId");

	const [start, order] = await startingPoint(ctx, filters);
	let query = start.select(BOOKING_COLUMNS);
	for (const column of ["source", "status", "partnerId", "guestId"]) {
		if (filters[column]) query = query.where(column, "=", filters[column]);
	}
	if (from) query = query.where("serviceDate", ">=", from);
	if (to) query = query.where("serviceDate", "<=", to);
	if (unseen) query = query.where(IS_ONLINE_REQUEST).where("seenAt", "is", null);
	if (partnerRef) query = query.where(hasReference(partnerRef));

	const { items, next } =
		isOneDay && order === IN_TIME_ORDER
			? wholeList(await all(query.orderBy("serviceDate").orderBy("startAt").orderBy("id")))
			: await pageOf(query, { ...order, cursor });
	return { items: await withGuests(ctx, items), next };
}

export async function getBooking(ctx, id) {
	const booking = await getOwn(ctx, "reservations", id);
	return isManager(ctx.staff.role) ? { ...booking, history: await historyOf(ctx, id) } : booking;
}

/** How many bookings each day expects or had, for the calendar. */
export const countByDay = (ctx, { from, to }) =>
	all(
		inVenue(ctx, "reservations")
			.select(["serviceDate as date", sql`count(*)`.as("bookings")])
			.where("serviceDate", ">=", from)
			.where("serviceDate", "<=", to)
			.where(sql`(status in ('pending', 'confirmed') or (${HAS_OUTCOME.came}))`)
			.groupBy("serviceDate"),
	);
