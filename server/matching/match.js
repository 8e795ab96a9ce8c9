// Checks a partner's own list against the book. It only reads.
import { getOwn } from "../db/ownership.js";
import { namesIn } from "../reports/bookingRows.js";
import { otherBookings, ownBookings } from "./ourBookings.js";
import { eachInTurn, keyed, markRepeats, pair, sharesName } from "./pairing.js";
import { isMarkedAbsent, THEIR_LIST, theirBookings } from "./theirList.js";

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
	const others = await loadOthers(rows.filter(({ booking }) => !booking));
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
	const own = await ownBookings(ctx, rows, scope, partners);
	const inPeriod = await pairAll(rows, own, scope, (waiting) => otherBookings(ctx, waiting, scope, partners));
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
