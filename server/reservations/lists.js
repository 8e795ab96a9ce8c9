import { isManager, isOnlineRequest } from "@reservation-book/rules";
import { sql } from "kysely";
import { historyOf } from "../activity/log.js";
import { invalid } from "../base/refusals.js";
import { withGuests } from "../cards/facts.js";
import { HAS_OUTCOME } from "../cards/read.js";
import { getOwn, requireOwn } from "../db/ownership.js";
import { pageOf, wholeList } from "../db/paging.js";
import { all, inVenue } from "../db/rows.js";
import { IS_ONLINE_REQUEST, IS_UNSEEN } from "./active.js";
import { hasReference } from "./checks.js";
import { dayList } from "./dayList.js";
import { withRequestNotes } from "./inbox.js";
import { BOOKING_COLUMNS } from "./replies.js";
import { searchBookings } from "./search.js";

const IN_TIME_ORDER = { by: ["serviceDate", "startAt", "id"], size: 1000 };
const LATEST_FIRST = { by: ["startAt", "id"], direction: "desc", size: 50 };
const SOONEST_FIRST = { by: ["startAt", "id"], size: 1000 };

// Each kind of list starts from the index that narrows it most.
function startingPoint(ctx, { unseen, guestId, partnerId, partnerRef, from, to }) {
	const anyOf = () => ctx.db.selectFrom("reservations");
	if (unseen) return [inVenue(ctx, "reservations"), SOONEST_FIRST];
	if (guestId || (partnerId && partnerRef)) return [anyOf(), LATEST_FIRST];
	if (!from || !to) throw invalid(from ? "to" : "from", "Give the first and the last day, as from and to.");
	return [partnerId ? anyOf() : inVenue(ctx, "reservations"), IN_TIME_ORDER];
}

function narrowed(query, filters) {
	const { from, to, unseen, partnerRef } = filters;
	for (const column of ["source", "status", "partnerId", "guestId"]) {
		if (filters[column]) query = query.where(column, "=", filters[column]);
	}
	if (from) query = query.where("serviceDate", ">=", from);
	if (to) query = query.where("serviceDate", "<=", to);
	if (unseen) query = query.where(IS_ONLINE_REQUEST).where(IS_UNSEEN);
	return partnerRef ? query.where(hasReference(partnerRef)) : query;
}

async function filteredBookings(ctx, filters, isOneDay) {
	const [start, order] = startingPoint(ctx, filters);
	const query = narrowed(start.select(BOOKING_COLUMNS), filters);
	return isOneDay && order === IN_TIME_ORDER
		? wholeList(await all(query.orderBy("serviceDate").orderBy("startAt").orderBy("id")))
		: pageOf(query, { ...order, cursor: filters.cursor });
}

export async function listBookings(ctx, filters) {
	const { from, to } = filters;
	const isOneDay = Boolean(from) && from === to;
	if (isOneDay && Object.keys(filters).length === 2) return dayList(ctx, from);
	if (filters.partnerId) await requireOwn(ctx, "partners", filters.partnerId, "partnerId");
	if (filters.guestId) await requireOwn(ctx, "guests", filters.guestId, "guestId");

	const { items, next } = filters.q
		? await searchBookings(ctx, filters, (query) => narrowed(query, filters))
		: await filteredBookings(ctx, filters, isOneDay);
	return { items: await withGuests(ctx, items), next };
}

export async function getBooking(ctx, id) {
	const saved = await getOwn(ctx, "reservations", id);
	const [booking] = isOnlineRequest(saved) ? await withRequestNotes(ctx, [saved]) : [saved];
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
