// How a block reads, and how its form becomes a request.
import {
	addDays,
	blockSchema,
	blockSpanProblem,
	dateField,
	instantAt,
	readTimeOfDay,
	serviceDateOf,
	serviceDaySpan,
	toIso,
	wallClock,
} from "@reservation-book/rules";
import { z } from "zod";
import { t } from "../src/config/i18n";
import { formatDay, formatMoment, formatSpan } from "./format";

export function formatBlockSpan(block, venue) {
	const [first, last] = [block.startAt, block.endAt - 1].map((at) => wallClock(at, venue.timezone).date);
	if (first === last) return `${formatDay(first)}, ${formatSpan(block, venue)}`;
	return `${formatMoment(block.startAt, venue)} – ${formatMoment(block.endAt, venue)}`;
}

/** A hall whose tables are all blocked goes by its name. */
export function nameBlocked(tableIds, { halls, activeTables, tableLabels }) {
	const names = halls.flatMap((hall) => {
		const tables = activeTables.filter(({ hallId }) => hallId === hall.id);
		const blocked = tables.filter(({ id }) => tableIds.includes(id));
		return tables.length > 1 && blocked.length === tables.length
			? hall.name
			: blocked.map(({ label }) => label);
	});
	return names.join(", ") || tableLabels(tableIds);
}

const NIGHT_ENDS = "06:00";

/** Null when it is no moment. 24:00 is the midnight that ends the date. */
function typedInstant(date, typedTime, { timezone }) {
	const time = readTimeOfDay(typedTime);
	if (!time || !dateField.safeParse(date).success) return null;
	const isNextDay = time < "01:00" && /^24(\D?\d\d)?\D*$/.test(typedTime.trim());
	return instantAt(isNextDay ? addDays(date, 1) : date, time, timezone);
}

/** 19:00 until 02:00 on one date ends the next morning. */
export function typedSpan({ startDate, startTime, endDate, endTime }, venue) {
	const [startAt, endAt] = [typedInstant(startDate, startTime, venue), typedInstant(endDate, endTime, venue)];
	const isOvernight =
		endAt !== null && endAt < startAt && endDate === startDate && readTimeOfDay(endTime) <= NIGHT_ENDS;
	return { startAt, endAt: isOvernight ? typedInstant(addDays(endDate, 1), endTime, venue) : endAt };
}

/** The fields for this end. A night keeps its start's date, so that typing 22:00 over 02:00 means tonight. */
export function endFields({ startDate, startTime }, endAt, venue) {
	const { date, time: endTime } = wallClock(endAt, venue.timezone);
	const isSameNight = typedSpan({ startDate, startTime, endDate: startDate, endTime }, venue).endAt === endAt;
	return { endDate: isSameNight ? startDate : date, endTime };
}

export const endOfDay = (instant, venue) => serviceDaySpan(serviceDateOf(instant, venue), venue).endAt;

export function restOfDayFields(startAt, venue) {
	const { date: startDate, time: startTime } = wallClock(startAt, venue.timezone);
	return { startDate, startTime, ...endFields({ startDate, startTime }, endOfDay(startAt, venue), venue) };
}

// Checked like any time, but kept as typed, or 24:00 would lose its day.
const timeAsTyped = z.string().refine((typed) => readTimeOfDay(typed), { error: () => t("blocks.noTime") });

export const blockFormSchema = (venue, now) =>
	blockSchema
		.pick({ tableIds: true, reason: true })
		.extend({ startDate: dateField, startTime: timeAsTyped, endDate: dateField, endTime: timeAsTyped })
		.transform(({ startDate, startTime, endDate, endTime, ...block }, { issues }) => {
			const refuse = (field, message) => void issues.push({ code: "custom", path: [field], message });
			const { startAt, endAt } = typedSpan({ startDate, startTime, endDate, endTime }, venue);
			if (startAt === null) return refuse("startTime", t("booking.time.skipped"));
			if (endAt === null) return refuse("endTime", t("booking.time.skipped"));
			const endField = startDate === endDate ? "endTime" : "endDate";
			const problem = blockSpanProblem({ startAt, endAt });
			if (problem) return refuse(endField, problem.message);
			if (endAt <= now) return refuse(endField, t("warning.in_past"));
			return { ...block, startAt: toIso(startAt), endAt: toIso(endAt) };
		});
