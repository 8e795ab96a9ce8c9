import { outcomesOf, totalsOf } from "@reservation-book/rules";
import { groupedBookings, namesIn, ONLINE_TAKER } from "./bookingRows.js";
import { datesIn, daysToCompare } from "./periods.js";
import { venueHistory } from "./venueHistory.js";

export const BREAKDOWNS = ["source", "createdBy"];

const ratio = (part, whole) => (whole === 0 ? null : part / whole);

const sumOf = (days, valueOf) => days.reduce((sum, day) => sum + valueOf(day), 0);

function groupsOf(items, column) {
	const groups = new Map(items.map((item) => [item[column], []]));
	for (const item of items) groups.get(item[column]).push(item);
	return groups;
}

const breakdown = (items, column, now) =>
	[...groupsOf(items, column)]
		.map(([key, group]) => ({ key, ...totalsOf(group, now) }))
		.sort((a, b) => b.bookings - a.bookings || String(a.key).localeCompare(String(b.key)));

/** Each day's totals, with the `finished` bookings and the `tables` that it adds to the turnover. */
async function daysOf(ctx, period, venueOn) {
	const groups = groupsOf(await groupedBookings(ctx, period, ["serviceDate"]), "serviceDate");
	return datesIn(period).map((date) => {
		const totals = totalsOf(groups.get(date) ?? [], ctx.now);
		const { finished } = totals.byStatus;
		const { tables, isOpen } = venueOn(date);
		const turns = date <= ctx.today && (isOpen || finished > 0);
		return {
			date,
			...totals,
			...outcomesOf(totals),
			finished: turns ? finished : 0,
			tables: turns ? tables : 0,
		};
	});
}

function figuresOf(days) {
	const total = (name) => sumOf(days, (day) => day[name]);
	return {
		covers: total("covers"),
		bookings: total("bookings"),
		noShowRate: ratio(total("noShows"), total("came") + total("noShows")),
		averagePartySize: ratio(total("covers"), total("came")),
		turnover: ratio(total("finished"), total("tables")),
	};
}

async function comparisonOf(ctx, period, daysSoFar, venueOn) {
	const { current, previous } = daysToCompare(period, ctx.today);
	return {
		current: { ...current, ...figuresOf(daysSoFar) },
		previous: { ...previous, ...figuresOf(await daysOf(ctx, previous, venueOn)) },
	};
}

/** `items` are the period's bookings, grouped by `BREAKDOWNS`. */
export async function statisticsOf(ctx, { from, to }, items) {
	const period = { from, to };
	const venueOn = await venueHistory(ctx);
	const days = await daysOf(ctx, period, venueOn);
	const daysSoFar = days.filter(({ date }) => date <= ctx.today);
	const staffNames = await namesIn(ctx, "staff");
	return {
		...figuresOf(days),
		bookingsAfterToday: sumOf(days.slice(daysSoFar.length), ({ bookings }) => bookings),
		comparison: daysSoFar.length > 0 ? await comparisonOf(ctx, period, daysSoFar, venueOn) : null,
		byDay: days.map(({ date, bookings, covers }) => ({ date, bookings, covers })),
		bySource: breakdown(items, "source", ctx.now).map(({ key, bookings, covers }) => ({
			source: key,
			bookings,
			covers,
		})),
		byStaff: breakdown(items, "createdBy", ctx.now).map(({ key, bookings, covers }) => ({
			staffId: key,
			name: staffNames.get(key) ?? ONLINE_TAKER,
			bookings,
			covers,
		})),
	};
}

export const statistics = async (ctx, period) =>
	statisticsOf(ctx, period, await groupedBookings(ctx, period, BREAKDOWNS));
