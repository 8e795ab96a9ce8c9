// The online requests that wait for staff, and what staff should know before they answer one.
import { ACTIVE_STATUSES, byStart, foldText, isActive, isUnanswered, LIMITS } from "@reservation-book/rules";
import { write } from "../activity/write.js";
import { requireOwn } from "../db/ownership.js";
import { all, inVenue, isAmong } from "../db/rows.js";
import { IS_ONLINE_REQUEST, IS_PENDING, IS_UNSEEN } from "./active.js";
import { moveTo } from "./moves.js";
import { BOOKING_COLUMNS } from "./replies.js";

const among = ({ db }, column, values) => isAmong(db, column, JSON.stringify(values));

const activeBookingsOf = (ctx, guestIds) =>
	all(
		ctx.db
			.selectFrom("reservations")
			.select(["id", "guestId", "guestName", "serviceDate", "partnerId"])
			.where(among(ctx, "guestId", guestIds))
			.where("status", "in", ACTIVE_STATUSES)
			.orderBy("startAt"),
	);

// A partner's own number has no card. Through its link, a concierge may give any one number for many guests.
function mayRepeat(request, other) {
	if (other.id === request.id || other.serviceDate !== request.serviceDate) return false;
	if (!request.partnerId || request.partnerId !== other.partnerId) return true;
	return foldText(request.guestName ?? "") === foldText(other.guestName ?? "");
}

const logOf = (ctx, ids) =>
	all(
		ctx.db
			.selectFrom("activity")
			.select(["entityId", "staffId", "changes"])
			.where(among(ctx, "entityId", ids))
			.where("action", "not in", ["create", "seen"])
			.orderBy("seq"),
	);

// A party can be seated from a list, without a look at its booking.
const isAnswer = ({ staffId, changes }) => staffId && changes.status && changes.status.to !== "seated";

/** What the guest has done since staff last answered, or null. */
function guestChangeIn(log) {
	const changes = log
		.slice(log.findLastIndex(isAnswer) + 1)
		.filter(({ staffId }) => !staffId)
		.map((row) => row.changes);
	if (changes.length === 0) return null;
	function moved(field) {
		const steps = changes.flatMap((change) => change[field] ?? []);
		const [from, to] = [steps[0]?.from, steps.at(-1)?.to];
		return from === to ? null : { from, to };
	}
	return {
		startAt: moved("startAt"),
		partySize: moved("partySize"),
		wishes: changes.some(({ wishes }) => wishes),
		cancelled: changes.some(({ status }) => status?.to === "cancelled"),
	};
}

function grouped(rows, key) {
	const groups = new Map(rows.map((row) => [row[key], []]));
	for (const row of rows) groups.get(row[key]).push(row);
	return (value) => groups.get(value) ?? [];
}

/** Adds `guestChange` and `possibleDuplicateOf` to online requests. */
export async function withRequestNotes(ctx, requests) {
	if (requests.length === 0) return [];
	const guestIds = requests.flatMap(({ guestId }) => guestId ?? []);
	const ids = requests.map(({ id }) => id);
	const bookingsOf = grouped(await activeBookingsOf(ctx, guestIds), "guestId");
	const rowsOf = grouped(await logOf(ctx, ids), "entityId");
	const twinOf = (request) => bookingsOf(request.guestId).find((other) => mayRepeat(request, other));
	return requests.map((request) => ({
		...request,
		guestChange: guestChangeIn(rowsOf(request.id)),
		possibleDuplicateOf: (isActive(request) && twinOf(request)?.id) || null,
	}));
}

/** Requests that are pending or unseen. Past the limit, those left longest ago give way. */
export async function listInbox(ctx) {
	const latest = (condition) =>
		all(
			inVenue(ctx, "reservations")
				.select(BOOKING_COLUMNS)
				.where(IS_ONLINE_REQUEST)
				.where(condition)
				.orderBy("startAt", "desc")
				.limit(LIMITS.inboxRequests),
		);
	const found = [...(await latest(IS_UNSEEN)), ...(await latest(IS_PENDING))];
	const requests = new Map(found.map((request) => [request.id, request]));
	return withRequestNotes(ctx, [...requests.values()].sort(byStart));
}

/** Cancels the requests that are still pending as the caller saw them, and leaves the others as they are. */
export const declineRequests = (ctx, requests) =>
	write(ctx, async (ctx) => {
		const [declined, skipped] = [[], []];
		for (const [id, version] of new Map(requests.map(({ id, version }) => [id, version]))) {
			const booking = await requireOwn(ctx, "reservations", id, "requests");
			const isAsSeen = version === undefined || version === booking.version;
			if (isUnanswered(booking) && isAsSeen) declined.push(await moveTo(ctx, booking, "cancelled"));
			else skipped.push(booking);
		}
		return { declined, skipped };
	});
