// The calls that are on screen now, with what is known about the caller.
import { ACTIVE_STATUSES, MINUTE, VISIT_STATUSES } from "@reservation-book/rules";
import { CLOCK_TOLERANCE } from "../auth/throttle.js";
import { found } from "../base/refusals.js";
import { listOf, texts } from "../base/shapes.js";
import { withGuest } from "../cards/facts.js";
import { CARD, findCard } from "../cards/read.js";
import { all, first, inVenue } from "../db/rows.js";
import { TAG } from "../guests/tags.js";
import { BOOKING, BOOKING_COLUMNS } from "../reservations/replies.js";
import { CALL, callsQuery, describeCall } from "./read.js";

const SHOWN_FOR = MINUTE;
const TOO_OLD_TO_SHOW = 2 * MINUTE;

export const INCOMING_CALL = CALL.extend({
	guest: CARD.extend({ allergies: texts, tags: listOf(TAG), nextBooking: BOOKING }),
});

async function callerCard(ctx, guestId) {
	const card = guestId && (await findCard(ctx, guestId));
	if (!card) return null;
	const tags =
		card.tagIds.length === 0
			? []
			: await all(inVenue(ctx, "tags").selectAll().where("id", "in", card.tagIds));
	// A party that is late is still to come, and is the likeliest to ring.
	const next = await first(
		ctx.db
			.selectFrom("reservations")
			.select(BOOKING_COLUMNS)
			.where("guestId", "=", guestId)
			.where("status", "in", ACTIVE_STATUSES)
			.where("status", "not in", VISIT_STATUSES)
			.where("endAt", ">", ctx.now)
			.orderBy("startAt")
			.limit(1),
	);
	const { guest } = await withGuest(ctx, { guestId });
	return guest && { ...card, allergies: guest.allergies, tags, nextBooking: next };
}

async function withCaller(ctx, row) {
	const call = await describeCall(ctx, row);
	return { ...call, guest: await callerCard(ctx, call.guestId) };
}

// Calls heard before the clock stepped back would ring again when it reaches their time.
const retireCallsAhead = ({ db, venue, now }) =>
	db
		.updateTable("calls")
		.set({ firstHeardAt: 0 })
		.where("venueId", "=", venue.id)
		.where("firstHeardAt", ">", now + CLOCK_TOLERANCE)
		.execute();

export async function incomingCalls(ctx) {
	const lineConfigured = Boolean(ctx.venue.lineSecretHash);
	const justHeard = lineConfigured
		? await all(callsQuery(ctx).where("firstHeardAt", ">", ctx.now - SHOWN_FOR))
		: [];
	const isAhead = (call) => call.firstHeardAt > ctx.now + CLOCK_TOLERANCE;
	if (justHeard.some(isAhead)) await retireCallsAhead(ctx);
	const shown = justHeard
		.filter((call) => !isAhead(call) && !call.staffId)
		.filter((call) => call.direction !== "out" && call.firstHeardAt - call.startedAt <= TOO_OLD_TO_SHOW)
		.sort((a, b) => b.firstHeardAt - a.firstHeardAt);
	return {
		lineConfigured,
		items: await Promise.all(shown.map((call) => withCaller(ctx, call))),
		next: null,
	};
}

export const getCall = async (ctx, id) =>
	withCaller(ctx, found(await first(callsQuery(ctx).where("id", "=", id)), "call"));
