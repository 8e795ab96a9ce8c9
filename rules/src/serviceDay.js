// A service date names an evening: the hours after midnight belong to the day that opened.
import { addDays, instantAt, instantNear, MINUTE, wallClock, weekdayOf } from "./time.js";

const hoursOn = (date, venue) => venue.hours[weekdayOf(date)];

function isAfterMidnightOf(date, time, venue) {
	const hours = hoursOn(date, venue);
	return Boolean(hours) && hours[1] <= hours[0] && time < hours[1];
}

export function serviceDateOf(instant, venue) {
	const { date, time } = wallClock(instant, venue.timezone);
	const dayBefore = addDays(date, -1);
	return isAfterMidnightOf(dayBefore, time, venue) ? dayBefore : date;
}

/** Friday at 00:30 is Saturday morning if Friday closes at 02:00. Null if the clock skips it. */
export function instantOnServiceDate(date, time, venue) {
	const day = isAfterMidnightOf(date, time, venue) ? addDays(date, 1) : date;
	return instantAt(day, time, venue.timezone);
}

/** Null when the venue is closed that day. */
export function openingSpan(date, venue) {
	const hours = hoursOn(date, venue);
	if (!hours) return null;
	const [open, close] = hours;
	return {
		startAt: instantNear(date, open, venue.timezone),
		endAt: instantNear(close <= open ? addDays(date, 1) : date, close, venue.timezone),
	};
}

/** Covers every instant that can have this service date. */
export function serviceDaySpan(date, venue) {
	const midnight = instantNear(addDays(date, 1), "00:00", venue.timezone);
	return {
		startAt: instantNear(date, "00:00", venue.timezone),
		endAt: Math.max(midnight, openingSpan(date, venue)?.endAt ?? midnight),
	};
}

// A venue that reopens the moment it closes never asks a party to leave.
function unbrokenOpening(date, venue) {
	const span = openingSpan(date, venue);
	const next = span && openingSpan(addDays(date, 1), venue);
	return next && next.startAt <= span.endAt ? { ...span, endAt: next.endAt } : span;
}

export function isWithinHours({ startAt, endAt }, venue) {
	const open = unbrokenOpening(serviceDateOf(startAt, venue), venue);
	return open !== null && open.startAt <= startAt && endAt <= open.endAt;
}

export function isOnSlotStep(instant, venue) {
	const minutes = Number(wallClock(instant, venue.timezone).time.slice(3));
	return instant % MINUTE === 0 && minutes % venue.slotStepMin === 0;
}

/** The starts on the slot step whose whole visit is inside that date's opening hours. */
export function slotsOn(date, venue, durationMin) {
	const span = openingSpan(date, venue);
	if (!span) return [];
	const lastStart = Math.min(span.endAt - MINUTE, unbrokenOpening(date, venue).endAt - durationMin * MINUTE);
	let startAt = span.startAt;
	while (!isOnSlotStep(startAt, venue)) startAt += MINUTE;

	const slotByTime = new Map();
	for (; startAt <= lastStart; startAt += venue.slotStepMin * MINUTE) {
		const { time } = wallClock(startAt, venue.timezone);
		if (!slotByTime.has(time)) slotByTime.set(time, startAt);
	}
	return [...slotByTime.values()];
}
