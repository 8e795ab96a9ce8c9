// Reading calls. The guest is matched when a call is read, so a card made later shows earlier calls.
import { ACTIVE_STATUSES, MINUTE, toIso } from "@reservation-book/rules";
import { sql } from "kysely";
import { CLOCK_TOLERANCE } from "../auth/throttle.js";
import { requireOwn } from "../db/ownership.js";
import { pageOf } from "../db/paging.js";
import { all, first, inVenue } from "../db/rows.js";
import { findCard } from "../guests/cards.js";
import { found } from "../http/refusals.js";
import { BOOKING_COLUMNS, presentBooking } from "../reservations/present.js";

const SHOWN_FOR = MINUTE;
const TOO_OLD_TO_SHOW = 2 * MINUTE;
const PAGE_SIZE = 100;

const ownerOfNumber = (table, column) =>
	sql`(select ${sql.ref(column)} from ${sql.table(table)} where "venueId" = calls."venueId" and phone = calls.phone)`;

const callsQuery = (ctx) =>
	inVenue(ctx, "calls")
		.selectAll()
		.select([
			ownerOfNumber("guestPhones", "guestId").as("guestId"),
			ownerOfNumber("partnerPhones", "partnerId").as("partnerId"),
		]);

const nameOf = async ({ db }, table, id) =>
	id && (await first(db.selectFrom(table).select("name").where("id", "=", id)))?.name;

function stateOf({ direction, durationSec }) {
	if (durationSec === null) return "ringing";
	return direction !== "out" && durationSec === 0 ? "missed" : "ended";
}

async function presentCall(ctx, { reportedStartAt, firstHeardAt, ...call }) {
	const guestId = call.partnerId ? null : call.guestId;
	return {
		...call,
		direction: call.direction ?? "in",
		startedAt: toIso(call.startedAt),
		state: stateOf(call),
		missed: stateOf(call) === "missed",
		guestId,
		guestName: (await nameOf(ctx, "guests", guestId)) ?? null,
		partner: call.partnerId && { id: call.partnerId, name: await nameOf(ctx, "partners", call.partnerId) },
	};
}

async function callerCard(ctx, guestId) {
	const card = guestId && (await findCard(ctx, guestId));
	if (!card) return null;
	const tags =
		card.tagIds.length === 0
			? []
			: await all(inVenue(ctx, "tags").selectAll().where("id", "in", card.tagIds));
	const next = await first(
		ctx.db
			.selectFrom("reservations")
			.select(BOOKING_COLUMNS)
			.where("guestId", "=", guestId)
			.where("status", "in", ACTIVE_STATUSES)
			.where("endAt", ">", ctx.now)
			.orderBy("startAt")
			.limit(1),
	);
	return { ...card, tags, nextBooking: next && presentBooking(next) };
}

// Recordings are part of the archive, which is for managers.
async function presentForOverlay(ctx, row) {
	const { recordingUrl, ...call } = await presentCall(ctx, row);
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
		.filter((call) => !isAhead(call))
		.filter((call) => call.direction !== "out" && call.firstHeardAt - call.startedAt <= TOO_OLD_TO_SHOW)
		.sort((a, b) => b.firstHeardAt - a.firstHeardAt);
	return {
		lineConfigured,
		items: await Promise.all(shown.map((call) => presentForOverlay(ctx, call))),
		next: null,
	};
}

export const getCall = async (ctx, id) =>
	presentForOverlay(ctx, found(await first(callsQuery(ctx).where("id", "=", id)), "call"));

export async function listCalls(ctx, { from, to, guestId, cursor }) {
	let query = callsQuery(ctx);
	if (from) query = query.where("serviceDate", ">=", from);
	if (to) query = query.where("serviceDate", "<=", to);
	if (guestId) {
		await requireOwn(ctx, "guests", guestId, "guestId");
		query = query.where(
			"phone",
			"in",
			ctx.db.selectFrom("guestPhones").select("phone").where("guestId", "=", guestId),
		);
	}
	const by = guestId ? ["startedAt", "id"] : ["serviceDate", "startedAt", "id"];
	const { items, next } = await pageOf(query, { by, direction: "desc", size: PAGE_SIZE, cursor });
	return { items: await Promise.all(items.map((call) => presentCall(ctx, call))), next };
}
