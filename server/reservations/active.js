// Reads of the active bookings. Each is bounded in time, so that history never slows it.
import { DAY, LIMITS, MINUTE, occupies, serviceDaySpan, takenSpansByTable } from "@reservation-book/rules";
import { sql } from "kysely";
import { isAmong, preparedAll } from "../db/rows.js";
import { BOOKING_COLUMNS } from "./replies.js";

const LONGEST_VISIT = LIMITS.maxDurationMin * MINUTE;
// A party seated on today's service date cannot have ended longer ago than this.
const SEATED_LOOKBACK = 3 * DAY;
const FAR_FUTURE = Number.MAX_SAFE_INTEGER;
const SPAN_COLUMNS = ["id", "startAt", "endAt", "tableIds", "status", "serviceDate"];

// Written as in the partial indexes, or the database would not use them.
export const IS_ACTIVE = sql`status in ('pending', 'confirmed', 'seated')`;
export const IS_ONLINE_REQUEST = sql`"createdBy" is null`;
export const IS_UNSEEN = sql`"seenAt" is null`;
export const IS_PENDING = sql`status = 'pending'`;
const IS_SEATED = sql`status = 'seated'`;

function readerOf(columns) {
	const ofVenue = (db, venueId) =>
		db.selectFrom("reservations").select(columns).where("venueId", "=", venueId);
	const during = preparedAll((db, { venueId, earliestStart, startAt, endAt }) =>
		ofVenue(db, venueId)
			.where(IS_ACTIVE)
			.where("startAt", ">", earliestStart)
			.where("startAt", "<", endAt)
			.where("endAt", ">", startAt),
	);
	const seatedSince = preparedAll((db, { venueId, since }) =>
		ofVenue(db, venueId).where(IS_SEATED).where("endAt", ">", since),
	);

	async function occupying(ctx) {
		const seated = await seatedSince(ctx.db, { venueId: ctx.venue.id, since: ctx.now - SEATED_LOOKBACK });
		return seated.filter((booking) => occupies(booking, ctx));
	}

	async function holding(ctx, span) {
		const earliestStart = span.startAt - LONGEST_VISIT;
		const active = await during(ctx.db, { venueId: ctx.venue.id, earliestStart, ...span });
		const ids = new Set(active.map(({ id }) => id));
		return [...active, ...(await occupying(ctx)).filter(({ id }) => !ids.has(id))];
	}

	return { occupying, holding };
}

const whole = readerOf(BOOKING_COLUMNS);
const spansOnly = readerOf(SPAN_COLUMNS);
const spansAndSizes = readerOf([...SPAN_COLUMNS, "partySize", "arrivedSize"]);

function reachOf(date, venue) {
	const { startAt, endAt } = serviceDaySpan(date, venue);
	return { startAt, endAt: endAt + LONGEST_VISIT };
}

export const occupyingBookings = whole.occupying;

export const visitsNotEnded = (ctx) => spansAndSizes.holding(ctx, { startAt: ctx.now, endAt: FAR_FUTURE });

/** Every booking that could stand in the way of a visit on this service date. */
export const bookingsAround = (ctx, date) => whole.holding(ctx, reachOf(date, ctx.venue));

export const takenSpansOn = async (ctx, date) =>
	takenSpansByTable(await spansOnly.holding(ctx, reachOf(date, ctx.venue)), ctx);

const holdersOfTable = preparedAll((db, { tableId, earliestStart, startAt, endAt }) =>
	db
		.selectFrom("holds")
		.innerJoin("reservations", "reservations.id", "holds.reservationId")
		.select(BOOKING_COLUMNS.map((column) => `reservations.${column}`))
		.where("tableId", "=", tableId)
		.where("holds.startAt", ">", earliestStart)
		.where("holds.startAt", "<", endAt)
		.where("holds.endAt", ">", startAt),
);

/** The active bookings on a visit's tables during it. */
export async function bookingsOnTables({ db }, { tableIds, startAt, endAt }) {
	const bookings = new Map();
	for (const tableId of tableIds) {
		const holders = await holdersOfTable(db, {
			tableId,
			earliestStart: startAt - LONGEST_VISIT,
			startAt,
			endAt,
		});
		for (const holder of holders) bookings.set(holder.id, holder);
	}
	return [...bookings.values()];
}

const rowsByIds = preparedAll((db, { ids }) =>
	db
		.selectFrom("reservations")
		.select(BOOKING_COLUMNS)
		.where(isAmong(db, "id", ids)),
);

/** `ids` must come from the caller's own venue. */
export const bookingsByIds = async ({ db }, ids) =>
	ids.length === 0 ? [] : rowsByIds(db, { ids: JSON.stringify(ids) });
