// The rows that the partner report and the venue report share.
import {
	bookedStartOf,
	bookingFieldsWhere,
	Commission,
	coversOf,
	earningOf,
	guestLabel,
	isOnlineRequest,
	isUnresolved,
	outcomeOf,
	SOURCE_WORDS,
	toIso,
	wallClock,
} from "@reservation-book/rules";
import { sql } from "kysely";
import { all, inVenue } from "../db/rows.js";
import { termsByPartner } from "../partners/terms.js";
import { BATCH_ROWS, inBatches } from "./batches.js";
import { assertQueryFits } from "./rowLimits.js";

export const ONLINE_TAKER = SOURCE_WORDS.online;

export const PARTNER_COLUMNS = [
	"date",
	"time",
	"guestName",
	"partySize",
	"covers",
	"status",
	"partnerRef",
	"partner",
	"takenBy",
	"createdAt",
	"id",
	"source",
	"partnerId",
	"startAt",
	"outcome",
	"replacedBy",
	"billAmount",
	"amount",
	"currency",
];

// Phones, notes and wishes are never read, so no file can hold them.
const READ = bookingFieldsWhere(({ counted }) => counted);

export function bookingsIn(ctx, { from, to, partnerId }) {
	const bookings = partnerId
		? ctx.db.selectFrom("reservations").where("partnerId", "=", partnerId)
		: inVenue(ctx, "reservations");
	return bookings.where("serviceDate", ">=", from).where("serviceDate", "<=", to);
}

const byBookedTime = (a, b) =>
	a.serviceDate === b.serviceDate
		? bookedStartOf(a) - bookedStartOf(b)
		: a.serviceDate < b.serviceDate
			? -1
			: 1;

export async function* bookingBatches(ctx, period, makeRow) {
	// Moving the period's start lets the index skip what has been read.
	const after = (last) => bookingsIn(ctx, { ...period, from: last?.serviceDate ?? period.from }).select(READ);
	let unfinishedDay = [];
	for await (const batch of inBatches(after, ["serviceDate", "startAt", "id"])) {
		const bookings = [...unfinishedDay, ...batch].sort(byBookedTime);
		// Seat moves starts within a day, so a full batch keeps its last day back to be sorted whole.
		const lastDay = bookings.findIndex(({ serviceDate }) => serviceDate === batch.at(-1)?.serviceDate);
		unfinishedDay = batch.length === BATCH_ROWS && lastDay > 0 ? bookings.splice(lastDay) : [];
		yield bookings.map(makeRow);
	}
	if (unfinishedDay.length > 0) yield unfinishedDay.map(makeRow);
}

/** Groups of bookings that count alike, ready for `totalsOf`. */
export const groupedBookings = (ctx, period, columns) =>
	all(
		bookingsIn(ctx, period)
			.where("replacedBy", "is", null)
			.select([...columns, "status", "partySize", "arrivedSize"])
			.select([
				sql`count(*)`.as("count"),
				sql`min("endAt")`.as("endAt"),
				sql`"endAt" <= ${ctx.now}`.as("isPast"),
			])
			.groupBy([...columns, "status", "partySize", "arrivedSize", "isPast"]),
	);

export async function namesIn(ctx, table, column = "name") {
	const records = await all(inVenue(ctx, table).select(["id", column]));
	return new Map(records.map((record) => [record.id, record[column]]));
}

export const takerOf = (booking, staffNames) =>
	isOnlineRequest(booking) ? ONLINE_TAKER : staffNames.get(booking.createdBy);

/** `makeRow(booking)` gives a report's row, and adds what it earns to `commission`. */
export async function rowMaker(ctx, { partnerId }) {
	const [partners, staff] = [await namesIn(ctx, "partners"), await namesIn(ctx, "staff")];
	const terms = await termsByPartner(ctx);
	const commission = new Commission(partnerId ? terms.has(partnerId) : terms.size > 0);
	function moneyOf(booking) {
		const earning = earningOf(booking, terms.get(booking.partnerId));
		commission.add(earning);
		const { amount, needsBill, billMissing } = earning;
		const currency = (amount ?? booking.billAmount) === null ? null : ctx.venue.currency;
		return { billAmount: booking.billAmount, needsBill, billMissing, amount, currency };
	}
	const makeRow = (booking) => ({
		date: booking.serviceDate,
		time: wallClock(bookedStartOf(booking), ctx.venue.timezone).time,
		guestName: guestLabel(booking),
		partySize: booking.partySize,
		covers: coversOf(booking),
		status: booking.status,
		partnerRef: booking.partnerRef,
		partner: partners.get(booking.partnerId) ?? null,
		takenBy: takerOf(booking, staff),
		createdAt: toIso(booking.createdAt),
		id: booking.id,
		source: booking.source,
		partnerId: booking.partnerId,
		startAt: toIso(bookedStartOf(booking)),
		unresolved: isUnresolved(booking, ctx.now),
		outcome: outcomeOf(booking),
		replacedBy: booking.replacedBy,
		...moneyOf(booking),
	});
	return { makeRow, commission };
}

export const assertFitsFormat = (ctx, request) =>
	assertQueryFits(request.format, bookingsIn(ctx, request), "period");
