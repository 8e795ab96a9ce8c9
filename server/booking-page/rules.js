// The online rules. Whichever of them refuses a guest, the answer is the same, so that it reveals nothing.
import { addDays, MINUTE, serviceDateOf, slotsOn, slotsWithRoom } from "@reservation-book/rules";
import { networkOf } from "../auth/throttle.js";
import { conflict, Refusal } from "../base/refusals.js";
import { hashOf } from "../base/secrets.js";
import { cardWithPhone } from "../cards/link.js";
import { partnerWithPhone } from "../cards/partnerPhones.js";
import { all, inVenue } from "../db/rows.js";
import { IS_ACTIVE, IS_ONLINE_REQUEST } from "../reservations/active.js";
import { floorOn } from "../reservations/dayFloor.js";

const MOST_UPCOMING_PER_PHONE = 3;
const MOST_UNCONFIRMED = { ownPage: 5, partnerLink: 20 };
// 18 bits tell a venue's senders apart, and fit too many addresses to lead back to one.
const MARK_LENGTH = 3;

const noTables = () => conflict("no_tables", "Sorry, no tables available for this request.");

export const lastOnlineDate = ({ venue, today }) => addDays(today, venue.onlineDaysAhead);

/** The starts at which the party keeps within the venue's limit. Every booking counts, staff's too. */
async function withinCoverLimit(ctx, starts, partySize, booking) {
	const { onlineMaxCoversPerSlot: most, slotStepMin } = ctx.venue;
	if (most === null || starts.length === 0) return starts;
	const step = slotStepMin * MINUTE;
	const arrivals = await all(
		inVenue(ctx, "reservations")
			.select(["id", "startAt", "partySize"])
			.where(IS_ACTIVE)
			.where("startAt", ">=", starts[0])
			.where("startAt", "<", starts.at(-1) + step),
	);
	const othersAt = (start) =>
		arrivals
			.filter(({ id, startAt }) => id !== booking?.id && start <= startAt && startAt < start + step)
			.reduce((covers, other) => covers + other.partySize, 0);
	const addsNobody = (start) => booking?.startAt === start && partySize <= booking.partySize;
	return starts.filter((start) => addsNobody(start) || othersAt(start) + partySize <= most);
}

const withoutBooking = (takenSpans, { id }) =>
	new Map([...takenSpans].map(([tableId, spans]) => [tableId, spans.filter((span) => span.id !== id)]));

/** The times on offer, each with its tables. A `booking` that is being changed is never in its own way. */
export async function onlineSlots(ctx, { date, partySize, startAt: wanted }, booking = null) {
	const { venue, now, today } = ctx;
	if (!venue.onlineEnabled || partySize > venue.onlineMaxParty || date < today || date > lastOnlineDate(ctx))
		return [];
	const durationMin = booking ? (booking.endAt - booking.startAt) / MINUTE : venue.defaultDurationMin;
	const inTime = slotsOn(date, venue, durationMin).filter(
		(startAt) =>
			startAt > now && startAt >= now + venue.onlineLeadMin * MINUTE && (wanted ?? startAt) === startAt,
	);
	const starts = await withinCoverLimit(ctx, inTime, partySize, booking);
	if (starts.length === 0) return [];
	const floor = await floorOn(ctx, date);
	const takenSpans = booking ? withoutBooking(floor.takenSpans, booking) : floor.takenSpans;
	return slotsWithRoom(starts, { ...floor, takenSpans, partySize, durationMin, isOnline: true });
}

const upcomingRequests = (ctx) =>
	inVenue(ctx, "reservations").where(IS_ACTIVE).where("startAt", ">", ctx.now).where(IS_ONLINE_REQUEST);

export const upcomingRequestsOf = (ctx, phone) =>
	all(
		upcomingRequests(ctx)
			.selectAll()
			.where((eb) => eb("phone", "=", phone).or("contactPhone", "=", phone)),
	);

async function hasTooMany(ctx, phone) {
	const numberOwner = await partnerWithPhone(ctx, phone);
	if (numberOwner && !numberOwner.archived) return false;
	return (await upcomingRequestsOf(ctx, phone)).length >= MOST_UPCOMING_PER_PHONE;
}

/** The visit, as { startAt, endAt, tableIds }, for a new request or for a change of `booking`. */
export async function visitOrRefuse(ctx, { phone, partySize, startAt }, booking = null) {
	const { venue } = ctx;
	const [slot] = await onlineSlots(ctx, { date: serviceDateOf(startAt, venue), partySize, startAt }, booking);
	const card = phone && (await cardWithPhone(ctx, phone));
	const isOverLimit = !booking && (await hasTooMany(ctx, phone));
	if (!slot || card?.listStatus === "black" || isOverLimit) throw noTables();
	const length = booking ? booking.endAt - booking.startAt : venue.defaultDurationMin * MINUTE;
	return { ...slot, endAt: startAt + length };
}

/**
 * What a new request keeps of its sender's network, which may hold only so many unconfirmed ones.
 * Call it before `visitOrRefuse`, so that its answer cannot depend on the phone.
 */
export async function networkMarkOrRefuse(ctx, { partnerId }) {
	const way = partnerId ? "partnerLink" : "ownPage";
	const mark = `${way} ${hashOf(`${ctx.venue.id} ${networkOf(ctx)}`).slice(0, MARK_LENGTH)}`;
	const held = await all(
		upcomingRequests(ctx).select("id").where("status", "=", "pending").where("networkMark", "=", mark),
	);
	if (held.length < MOST_UNCONFIRMED[way]) return mark;
	throw new Refusal(
		429,
		"too_many",
		`${MOST_UNCONFIRMED[way]} requests from your network are still waiting to be confirmed. Please call us, or try again later.`,
	);
}
