// The bookings that a partner's rows could be about.
import { setImmediate as letOthersRun } from "node:timers/promises";
import { addDays, bookedStartOf, coversOf, guestLabel, outcomeOf, wallClock } from "@reservation-book/rules";
import { inVenue } from "../db/rows.js";
import { inBatches } from "../reports/batches.js";
import { keyed, personKey, referenceKey } from "./pairing.js";

const NEARBY_DAYS = 62;
const READ = [
	"id",
	"serviceDate",
	"startAt",
	"guestName",
	"guestDeleted",
	"partnerRef",
	"partnerId",
	"source",
	"status",
	"partySize",
	"arrivedSize",
	"bookedAt",
];

function asOurs(booking, { timezone }, partners) {
	const outcome = outcomeOf(booking);
	const { date: calendarDate, time } = wallClock(bookedStartOf(booking), timezone);
	const record = {
		...booking,
		date: booking.serviceDate,
		time,
		guestName: guestLabel(booking),
		people: outcome === "came" ? coversOf(booking) : booking.partySize,
		outcome,
		partner: partners.get(booking.partnerId) ?? null,
		// A partner may list a table after midnight under either day.
		dates: [...new Set([booking.serviceDate, calendarDate])],
	};
	return keyed(record, { reference: booking.partnerRef, name: booking.guestName, dates: record.dates });
}

/** A replaced booking is left out, since the one that replaced it stands for the party. */
async function load(ctx, query, partners, isWanted) {
	const bookings = [];
	const after = (last) =>
		(last ? query.where("serviceDate", ">=", last.serviceDate) : query)
			.where("replacedBy", "is", null)
			.select(READ);
	for await (const batch of inBatches(after, ["serviceDate", "startAt", "id"])) {
		bookings.push(...batch.filter(isWanted).map((booking) => asOurs(booking, ctx.venue, partners)));
		await letOthersRun();
	}
	return bookings;
}

const bookingsOf = (ctx, partnerId) => ctx.db.selectFrom("reservations").where("partnerId", "=", partnerId);

const keysIn = (rows, part) => new Set(rows.map(({ keys }) => keys[part][0]).filter(Boolean));

/** The partner's bookings of the period, and those of any other time that a row could be about. */
export function ownBookings(ctx, rows, { partnerId, from, to }, partners) {
	const [references, dates] = [keysIn(rows, "reference"), keysIn(rows, "date")];
	const isWanted = ({ serviceDate, partnerRef }) =>
		(serviceDate >= from && serviceDate <= to) ||
		dates.has(serviceDate) ||
		references.has(referenceKey(partnerRef));
	return load(ctx, bookingsOf(ctx, partnerId), partners, isWanted);
}

/** Other sources' bookings with a row's name on a row's date, or with its reference near the period. */
export async function otherBookings(ctx, rows, { partnerId, from, to }, partners) {
	const references = keysIn(rows, "reference");
	const namesByDate = new Map();
	for (const {
		keys: {
			date: [date],
			name: [name],
		},
	} of rows)
		if (date && name) namesByDate.set(date, (namesByDate.get(date) ?? new Set()).add(name));

	const found = new Map();
	async function search(query, isWanted) {
		for (const booking of await load(ctx, query, partners, isWanted)) found.set(booking.record.id, booking);
	}
	for (const [date, names] of namesByDate) {
		const isNamed = (booking) => booking.partnerId !== partnerId && names.has(personKey(booking.guestName));
		await search(inVenue(ctx, "reservations").where("serviceDate", "=", date), isNamed);
	}
	for (const otherId of references.size > 0 ? partners.keys() : []) {
		if (otherId === partnerId) continue;
		const nearby = bookingsOf(ctx, otherId)
			.where("serviceDate", ">=", addDays(from, -NEARBY_DAYS))
			.where("serviceDate", "<=", addDays(to, NEARBY_DAYS));
		await search(nearby, ({ partnerRef }) => references.has(referenceKey(partnerRef)));
	}
	return [...found.values()];
}
