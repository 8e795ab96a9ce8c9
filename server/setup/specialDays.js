// Dates with hours of their own. They are part of the venue, so that every rule and device has them.
import { isDeepStrictEqual } from "node:util";
import { addDays, specialDaySchema } from "@reservation-book/rules";
import { v7 as newId } from "uuid";
import { write } from "../activity/write.js";
import { found, invalid } from "../base/refusals.js";
import { update } from "../db/rows.js";
import { upcomingWhere } from "../reservations/affected.js";
import { venueWhere } from "../venue/venues.js";
import { isLeftOutside } from "./outsideHours.js";

const MOST_KEPT = 400;

const without = (venue, id) => ({ ...venue, specialDays: venue.specialDays.filter((day) => day.id !== id) });

function assertAlone({ from, to }, others) {
	const other = others.find((day) => day.from <= to && from <= day.to);
	if (!other) return;
	const dates = other.from === other.to ? other.from : `${other.from} to ${other.to}`;
	throw invalid(
		other.from <= from ? "from" : "to",
		`${other.reason ?? "Another special day"} already covers ${dates}. Change that one, or choose other dates.`,
	);
}

/** The oldest makes room, once it is over. */
function withRoom(days, today) {
	if (days.length < MOST_KEPT) return days;
	if (days[0].to < today) return days.slice(1);
	throw invalid("from", `A venue has at most ${MOST_KEPT} special days ahead. Remove one first.`);
}

const specialDayOf = (venue, id) =>
	found(
		venue.specialDays.find((day) => day.id === id),
		"special day",
	);

const missingFrom = (others, days) =>
	days.filter(
		(day) =>
			!isDeepStrictEqual(
				day,
				others.find(({ id }) => id === day.id),
			),
	);

/** The log gets the days that leave the list and those that join it, since turnover needs past ones. */
async function saveList(ctx, current, specialDays) {
	const [left, joined] = [
		missingFrom(specialDays, current.specialDays),
		missingFrom(current.specialDays, specialDays),
	];
	if (left.length + joined.length === 0) return current;
	await update(ctx.db, "venues", current.id, { specialDays });
	const [before, after] = [left, joined].map((days) => ({
		specialDays: days.map(({ from, to, hours }) => ({ from, to, hours })),
	}));
	ctx.log({ action: "edit", entity: "venue", id: current.id, before, after });
	return { ...current, specialDays };
}

/** The bookings that pass `test`, of those on `days` or a day beside them, where a late close can reach. */
function upcomingNear(ctx, days, test) {
	const spans = days.map(({ from, to }) => ({ from: addDays(from, -1), to: addDays(to, 1) }));
	const isNear = (date) => spans.some(({ from, to }) => from <= date && date <= to);
	return upcomingWhere(ctx, (booking) => isNear(booking.serviceDate) && test(booking));
}

async function keepSpecialDay(ctx, current, { id = newId(), from, to, hours, reason = null }) {
	const day = { id, from, to, hours, reason };
	const usual = without(current, id);
	assertAlone(day, usual.specialDays);
	const specialDays = [...withRoom(usual.specialDays, ctx.today), day];
	specialDays.sort((a, b) => (a.from < b.from ? -1 : 1));
	const saved = await saveList(ctx, current, specialDays);
	const former = current.specialDays.filter((other) => other.id === id);
	// Comparing with the usual hours too gives a repeat the list that its lost reply had.
	const affected = await upcomingNear(ctx, [day, ...former], (booking) =>
		[current, usual].some((before) => isLeftOutside(booking, before, saved)),
	);
	return { day: { ...day, affected }, isNew: usual.specialDays.length === current.specialDays.length };
}

/** A known `id` replaces that special day. */
export const saveSpecialDay = (ctx, day) =>
	write(ctx, async (ctx) => keepSpecialDay(ctx, await venueWhere(ctx.db, "id", ctx.venue.id), day));

export const editSpecialDay = (ctx, id, changes) =>
	write(ctx, async (ctx) => {
		const current = await venueWhere(ctx.db, "id", ctx.venue.id);
		const { data, error } = specialDaySchema.safeParse({ ...specialDayOf(current, id), ...changes });
		if (error) throw invalid(error.issues[0].path[0], error.issues[0].message);
		return (await keepSpecialDay(ctx, current, data)).day;
	});

export const removeSpecialDay = (ctx, id) =>
	write(ctx, async (ctx) => {
		const current = await venueWhere(ctx.db, "id", ctx.venue.id);
		const day = specialDayOf(current, id);
		const saved = await saveList(ctx, current, without(current, id).specialDays);
		return { affected: await upcomingNear(ctx, [day], (booking) => isLeftOutside(booking, current, saved)) };
	});
