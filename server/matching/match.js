// Checks a partner's own list against the book. It only reads.
import { setImmediate as letOthersRun } from "node:timers/promises";
import { addDays, coversOf, guestLabel, outcomeOf, wallClock } from "@reservation-book/rules";
import { getOwn } from "../db/ownership.js";
import { inVenue } from "../db/rows.js";
import { inBatches } from "../reports/batches.js";
import { namesIn } from "../reports/bookingRows.js";
import { eachInTurn, keyed, markRepeats, pair, sharesName } from "./pairing.js";
import { isMarkedAbsent, THEIR_LIST, theirBookings } from "./theirList.js";

const DATES_PER_QUERY = 500;
const NEARBY_DAYS = 62;
const READ = [
	...["id", "serviceDate", "startAt", "guestName", "guestDeleted", "partnerRef", "partnerId", "source"],
	...["status", "partySize", "arrivedSize"],
];

function asOurs(booking, { timezone }, partners) {
	const outcome = outcomeOf(booking);
	const { date: calendarDate, time } = wallClock(booking.startAt, timezone);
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
async function load(ctx, query, partners) {
	const bookings = [];
	const after = (last) =>
		query
			.where("replacedBy", "is", null)
			.where("serviceDate", ">=", last?.serviceDate ?? "")
			.select(READ);
	for await (const batch of inBatches(after, ["serviceDate", "startAt", "id"])) {
		bookings.push(...batch.map((booking) => asOurs(booking, ctx.venue, partners)));
		await letOthersRun();
	}
	return bookings;
}

/** Other sources' bookings that the unpaired rows could be about. */
async function loadOthers(ctx, rows, { partnerId, from, to }, partners) {
	const waiting = rows.filter(({ booking }) => !booking).map(({ record }) => record);
	const dates = [...new Set(waiting.map(({ date }) => date).filter(Boolean))];
	const queries = [];
	for (let at = 0; at < dates.length; at += DATES_PER_QUERY)
		queries.push(
			inVenue(ctx, "reservations").where("serviceDate", "in", dates.slice(at, at + DATES_PER_QUERY)),
		);
	if (waiting.some(({ reference }) => reference)) {
		queries.push(
			inVenue(ctx, "reservations")
				.where("partnerRef", "is not", null)
				.where("serviceDate", ">=", addDays(from, -NEARBY_DAYS))
				.where("serviceDate", "<=", addDays(to, NEARBY_DAYS)),
		);
	}
	const others = new Map();
	for (const query of queries) {
		for (const booking of await load(ctx, query, partners))
			if (booking.record.partnerId !== partnerId) others.set(booking.record.id, booking);
	}
	return [...others.values()];
}

const isWithin = ({ date }, { from, to }) => date >= from && date <= to;

function differencesOf(theirs, ours, scope) {
	const didNotCome = ours.outcome === "noshow" || ours.outcome === "cancelled";
	const isAbsent = isMarkedAbsent(theirs);
	// Our own export gives 0 covers until a party has come.
	const isCounted = theirs.people !== null && (theirs.people > 0 || ours.outcome === "came");
	const differs = {
		date: theirs.date !== null && !ours.dates.includes(theirs.date),
		people: !didNotCome && !isAbsent && isCounted && theirs.people !== ours.people,
		outcome: didNotCome ? !isAbsent && theirs.people !== 0 : isAbsent,
		source: ours.partnerId !== scope.partnerId,
		period: !isWithin(ours, scope),
		unreadable: theirs.problems.some(({ field }) => field !== "reference"),
	};
	return Object.keys(differs).filter((kind) => differs[kind]);
}

async function pairAll(rows, own, scope, loadOthers) {
	const daysApart = ({ date }, ours) => Math.abs(Date.parse(date ?? scope.from) - Date.parse(ours.date));
	const costOf = ({ record: theirs }, { record: ours }) =>
		differencesOf(theirs, ours, scope).length + daysApart(theirs, ours) / 1e13;
	const closest = (row, bookings) =>
		bookings.reduce((best, booking) => (costOf(row, booking) < costOf(row, best) ? booking : best));
	const onlyNamesake = (row, bookings) => {
		const namesakes = bookings.filter((booking) => sharesName(row, booking));
		return namesakes.length === 1 && namesakes[0];
	};
	// Two partners may use the same numbers, so a reference alone counts only if the row says no more.
	const ifNothingAgainst = (row, bookings) =>
		row.record.name || row.record.date ? onlyNamesake(row, bookings) : closest(row, bookings);
	const inPeriod = own.filter(({ record }) => isWithin(record, scope));

	// The surest first, since a reference such as a room number comes again and again.
	await pair(rows, own, ["reference", "date", "name"], closest);
	await pair(rows, own, ["reference", "date"], closest);
	await pair(rows, inPeriod, ["reference", "name"], closest);
	await pair(rows, inPeriod, ["reference"], closest);
	await pair(rows, own, ["date", "name"], closest);
	await pair(rows, own, ["date"], onlyNamesake);
	await pair(rows, own, ["reference", "name"], closest);
	const others = await loadOthers();
	await pair(rows, others, ["reference", "date", "name"], closest);
	await pair(rows, others, ["date", "name"], closest);
	await pair(rows, own, ["reference"], closest);
	await pair(rows, others, ["reference"], ifNothingAgainst);
	await pair(rows, others, ["reference", "date"], (row, found) => !row.record.name && closest(row, found));
	return inPeriod;
}

export async function matchList(ctx, partnerId, query, bytes) {
	await getOwn(ctx, "partners", partnerId);
	const { reading, rows: read } = await ctx.files.read(ctx, bytes, THEIR_LIST, query);
	const rows = [];
	await eachInTurn(theirBookings(read), (row) => rows.push(keyed(row, { ...row, dates: [row.date] })));

	const scope = { partnerId, from: query.from, to: query.to };
	const partners = await namesIn(ctx, "partners");
	const own = await load(ctx, ctx.db.selectFrom("reservations").where("partnerId", "=", partnerId), partners);
	const inPeriod = await pairAll(rows, own, scope, () => loadOthers(ctx, rows, scope, partners));
	await markRepeats(rows);

	const lists = { matched: [], differing: [], onlyTheirs: [] };
	await eachInTurn(rows, ({ record: theirs, booking, by, repeats = null }) => {
		if (!booking) return lists.onlyTheirs.push({ ...theirs, repeats });
		const differences = differencesOf(theirs, booking.record, scope);
		lists[differences.length > 0 ? "differing" : "matched"].push({
			theirs,
			ours: booking.record,
			by,
			differences,
		});
	});
	const onlyOurs = inPeriod.filter(({ isPaired }) => !isPaired).map(({ record }) => record);
	return { ...lists, onlyOurs, reading };
}
