// A service date names an evening: the hours after midnight belong to the day that opened.
import { addDays, instantAt, instantNear, MINUTE, minutesOfDay, wallClock, weekdayOf } from "./time.js";

const NIGHT_ENDS_MIN = 6 * 60;
const EARLY_ARRIVAL_MIN = 2 * 60;

export const specialDayOn = (date, venue) =>
	venue.specialDays?.find(({ from, to }) => from <= date && date <= to) ?? null;

/** Opening and closing times in turn, or null when the venue is closed that day. */
export function hoursOn(date, venue) {
	const special = specialDayOn(date, venue);
	return special ? special.hours : (venue.hours[weekdayOf(date)] ?? null);
}

/** A day's hours as [open, close] pairs. */
export const pairsOf = (hours) =>
	(hours ?? []).flatMap((open, index) => (index % 2 === 0 ? [[open, hours[index + 1]]] : []));

// Only a day's last period can pass midnight.
function isAfterMidnightOf(date, time, venue) {
	const hours = hoursOn(date, venue);
	return Boolean(hours) && hours.at(-1) <= hours.at(-2) && time < hours.at(-1);
}

export function serviceDateOf(instant, venue) {
	const { date, time } = wallClock(instant, venue.timezone);
	const dayBefore = addDays(date, -1);
	return isAfterMidnightOf(dayBefore, time, venue) ? dayBefore : date;
}

// The small hours mean the night to come, unless the venue is about to open in them.
function isInNightOf(date, time, venue) {
	const opens = hoursOn(date, venue)?.[0];
	const dayBegins = Math.min(NIGHT_ENDS_MIN, opens ? minutesOfDay(opens) - EARLY_ARRIVAL_MIN : Infinity);
	return minutesOfDay(time) < dayBegins;
}

/**
 * Friday at 00:30 is Saturday morning, even past Friday's close. Null if the clock skips the time.
 * Given `now`, someone who is already in Friday's own small hours means those.
 */
export function instantOnServiceDate(date, time, venue, now) {
	const on = (day) => instantAt(day, time, venue.timezone);
	if (isAfterMidnightOf(date, time, venue)) return on(addDays(date, 1));
	if (!isInNightOf(date, time, venue)) return on(date);
	const clock = now && wallClock(now, venue.timezone);
	const isUnderWay = clock && clock.date === date && isInNightOf(date, clock.time, venue);
	const isOwn = isUnderWay && !isAfterMidnightOf(addDays(date, -1), time, venue);
	return on(isOwn ? date : addDays(date, 1));
}

/** The date that a form shows for an instant: the one from which `instantOnServiceDate` gives it back. */
export function nightOf(instant, venue) {
	const { date, time } = wallClock(instant, venue.timezone);
	const dayBefore = addDays(date, -1);
	const isNight = isInNightOf(date, time, venue) && isInNightOf(dayBefore, time, venue);
	return isNight ? dayBefore : serviceDateOf(instant, venue);
}

/** Empty when the venue is closed that day. */
export const periodsOn = (date, venue) =>
	pairsOf(hoursOn(date, venue)).map(([open, close]) => ({
		startAt: instantNear(date, open, venue.timezone),
		endAt: instantNear(close <= open ? addDays(date, 1) : date, close, venue.timezone),
	}));

/** From the first opening to the last close. Null when the venue is closed that day. */
export function openingSpan(date, venue) {
	const periods = periodsOn(date, venue);
	return periods.length > 0 ? { startAt: periods[0].startAt, endAt: periods.at(-1).endAt } : null;
}

/** Covers every instant that can have this service date. */
export function serviceDaySpan(date, venue) {
	const midnight = instantNear(addDays(date, 1), "00:00", venue.timezone);
	return {
		startAt: instantNear(date, "00:00", venue.timezone),
		endAt: Math.max(midnight, openingSpan(date, venue)?.endAt ?? midnight),
	};
}

/** For each period, the first and last moment at which a visit of this length may start. */
function seatingWindows(date, venue, length) {
	const periods = periodsOn(date, venue);
	const following = [...periods, ...periodsOn(addDays(date, 1), venue)];
	const margin = typeof venue.lastSeatingMin === "number" ? venue.lastSeatingMin * MINUTE : length;
	return periods.map(({ startAt, endAt }) => {
		// A venue that reopens the moment it closes never asks a party to leave.
		let closesAt = endAt;
		for (const next of following) if (next.startAt <= closesAt) closesAt = Math.max(closesAt, next.endAt);
		const lastOwn = serviceDateOf(endAt, venue) === date ? endAt : endAt - 1;
		return { first: startAt, last: Math.min(lastOwn, closesAt - margin) };
	});
}

export const isWithinHours = ({ startAt, endAt }, venue) =>
	seatingWindows(serviceDateOf(startAt, venue), venue, endAt - startAt).some(
		({ first, last }) => first <= startAt && startAt <= last,
	);

const minutesPastStep = (instant, venue) =>
	Number(wallClock(instant, venue.timezone).time.slice(3)) % venue.slotStepMin;

export const isOnSlotStep = (instant, venue) =>
	instant % MINUTE === 0 && minutesPastStep(instant, venue) === 0;

/** The starts on the slot step that the date's periods and the last seating allow. */
export function slotsOn(date, venue, durationMin) {
	const slotByTime = new Map();
	for (const { first, last } of seatingWindows(date, venue, durationMin * MINUTE)) {
		let startAt = first;
		while (!isOnSlotStep(startAt, venue)) startAt += MINUTE;
		for (; startAt <= last; startAt += venue.slotStepMin * MINUTE) {
			const { time } = wallClock(startAt, venue.timezone);
			if (!slotByTime.has(time)) slotByTime.set(time, startAt);
		}
	}
	return [...slotByTime.values()];
}
