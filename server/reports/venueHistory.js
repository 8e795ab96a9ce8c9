// The tables and hours that a venue had on past days, found by undoing its logged changes.
import { hoursOn, specialDayOn } from "@reservation-book/rules";
import { HAS_OUTCOME } from "../cards/read.js";
import { all, inVenue } from "../db/rows.js";
import { bookingsIn } from "./bookingRows.js";

/** The logged changes of one field, oldest first, as { id, date, from, to }. */
async function changesOf(ctx, ids, field) {
	const rows = await all(
		ctx.db
			.selectFrom("activity")
			.select(["entityId", "serviceDate", "changes"])
			.where("entityId", "in", ids)
			.where("changes", "like", `%"${field}":%`)
			.orderBy("seq"),
	);
	return rows
		.filter(({ changes }) => changes[field])
		.map(({ entityId, serviceDate, changes }) => ({ id: entityId, date: serviceDate, ...changes[field] }));
}

/** For each day on which tables were removed, how many of them had served a party that day. */
async function usedBeforeRemoval(ctx, removals) {
	const used = new Map();
	for (const day of new Set(removals.map(({ date }) => date))) {
		const finished = await all(
			bookingsIn(ctx, { from: day, to: day })
				.select("tableIds")
				.where("status", "=", "finished")
				.where(HAS_OUTCOME.came),
		);
		const served = new Set(finished.flatMap(({ tableIds }) => tableIds));
		used.set(day, removals.filter(({ id, date }) => date === day && served.has(id)).length);
	}
	return used;
}

async function tableHistory(ctx) {
	const tables = await all(inVenue(ctx, "tables").select(["id", "active"]));
	const changes = await changesOf(ctx, inVenue(ctx, "tables").select("id"), "active");
	const lastOfEachDay = new Map(changes.map((change) => [change.id + change.date, change]));
	const removals = [...lastOfEachDay.values()].filter(({ from, to }) => from && !to);
	const used = await usedBeforeRemoval(ctx, removals);

	const added = new Map();
	for (const { date, from, to } of changes) added.set(date, (added.get(date) ?? 0) + (to ?? 0) - (from ?? 0));
	const activeNow = tables.filter(({ active }) => active).length;
	const tablesOn = (day) =>
		[...added].reduce((count, [date, more]) => (date > day ? count - more : count), activeNow) +
		(used.get(day) ?? 0);
	return { tablesOn, firstDay: [...added.keys()].sort().find((day) => tablesOn(day) > 0) };
}

/** The special day that a date had when it ended, if that has left the list since. */
function formerSpecialDay(date, changes) {
	const among = (specialDays) => specialDayOn(date, { specialDays });
	const next = changes.find((change) => change.date > date && (among(change.from) || among(change.to)));
	return among(next?.from);
}

/** Gives a function from a date to its { tables, isOpen }. Days before the first table are like that first day. */
export async function venueHistory(ctx) {
	const { venue } = ctx;
	const { tablesOn, firstDay = ctx.today } = await tableHistory(ctx);
	const hourChanges = await changesOf(ctx, [venue.id], "hours");
	const specialChanges = await changesOf(ctx, [venue.id], "specialDays");
	return (date) => {
		const day = date < firstDay ? firstDay : date;
		const hours = hourChanges.find((change) => change.date > day)?.from ?? venue.hours;
		const special = specialDayOn(date, venue) ?? formerSpecialDay(date, specialChanges);
		return { tables: tablesOn(day), isOpen: Boolean(special ? special.hours : hoursOn(date, { hours })) };
	};
}
