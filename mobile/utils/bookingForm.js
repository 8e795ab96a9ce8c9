// Between a booking and the form that makes or edits it.
import {
	addDays,
	bookingInputs,
	dateField,
	durationField,
	instantOnServiceDate,
	isDayClosedTo,
	LIMITS,
	MINUTE,
	NEEDS_NAME_OR_PHONE,
	needsNameOrPhone,
	nightOf,
	phoneFieldFor,
	readTimeOfDay,
	slotsOn,
	toIso,
	wallClock,
	WEEKDAYS,
	withPartnerRule,
} from "@reservation-book/rules";
import { z } from "zod";
import { t } from "../src/config/i18n";
import { formatDay, formatTime } from "./format";

const USUAL_TIME = "19:00";
const PLAIN_FIELDS = Object.keys(bookingInputs);

// A field that is typed reads "" as no value, and its input cannot hold null.
const blankOf = (field) => (bookingInputs[field].safeParse("").success ? "" : null);
const BLANK_VALUES = Object.fromEntries(PLAIN_FIELDS.map((field) => [field, blankOf(field)]));

/** Staff may book right up to closing time. */
export const startsOn = (date, venue) => slotsOn(date, venue, LIMITS.minDurationMin);

export const bookingFormSchema = (venue, saved) =>
	withPartnerRule(
		z.looseObject({
			...bookingInputs,
			phone: phoneFieldFor(venue.country),
			date: dateField,
			durationMin: durationField,
		}),
	).refine(
		(values) =>
			values.guestName ||
			values.phone ||
			!needsNameOrPhone(values) ||
			(saved && !saved.guestName && !saved.phone),
		{ path: ["guestName"], error: NEEDS_NAME_OR_PHONE },
	);

export const valuesOf = (booking, venue) => ({
	...Object.fromEntries(PLAIN_FIELDS.map((field) => [field, booking[field] ?? BLANK_VALUES[field]])),
	date: nightOf(booking.startAt, venue),
	time: formatTime(booking.startAt, venue),
	durationMin: Math.round((booking.endAt - booking.startAt) / MINUTE),
	tableIds: booking.tableIds,
	nameFromCard: booking.nameFromCard,
	seatNow: false,
});

// Today's next slot, or the usual time on another day. Once today's slots are over, the next open day.
function suggestedStart(wanted, venue, { now, today }) {
	const timesOn = (date) =>
		startsOn(date, venue)
			.filter((startAt) => date !== today || startAt >= now)
			.map((startAt) => formatTime(startAt, venue));
	const days = wanted === today ? WEEKDAYS.map((_, ahead) => addDays(today, ahead)) : [wanted];
	const date = days.find((day) => timesOn(day).length > 0) ?? wanted;
	const times = timesOn(date);
	return { date, time: date !== today && times.includes(USUAL_TIME) ? USUAL_TIME : (times[0] ?? USUAL_TIME) };
}

/** `tableIds` is null while the form chooses the table. */
export function newValues({ date: given, time, tableId, phone = "", partnerId = null }, venue, moment) {
	const date = dateField.safeParse(given).data ?? moment.today;
	return {
		...BLANK_VALUES,
		phone,
		partySize: 2,
		...(time ? { date, time } : suggestedStart(date, venue, moment)),
		durationMin: venue.defaultDurationMin,
		tableIds: tableId ? [tableId] : null,
		source: partnerId ? "partner" : "phone",
		partnerId,
		seatNow: false,
	};
}

/**
 * A no-show who turns up today is seated now. Any other day keeps its time, to put the record right,
 * unless that day is closed to this role. The form chooses the same tables while they are free.
 */
export const valuesToBookAgain = (booking, venue, { now, today, role }) => ({
	...valuesOf(booking, venue),
	...(isDayClosedTo(booking, { role, today }) && suggestedStart(today, venue, { now, today })),
	phone: booking.phone ?? booking.contactPhone ?? "",
	tableIds: null,
	wishedIds: booking.tableIds,
	againOf: booking.id,
	seatNow: booking.serviceDate === today && booking.startAt <= now,
});

export const isSeatingNow = (values, saved) => !saved && (values.seatNow || values.source === "walkin");

/** When the visit would be: { startAt, endAt }, or { problem }. An untouched time keeps its instant. */
export function visitOf(values, { saved, venue, now }) {
	const before = saved && valuesOf(saved, venue);
	const time = readTimeOfDay(values.time);
	let startAt = now;
	if (before?.date === values.date && before.time === time) startAt = saved.startAt;
	else if (!isSeatingNow(values, saved))
		startAt = time && instantOnServiceDate(values.date, time, venue, now);
	if (startAt === null) return { problem: time ? "skipped" : "unreadable" };

	const isAsLong = before?.durationMin === values.durationMin;
	const minutes = durationField.safeParse(values.durationMin).data ?? venue.defaultDurationMin;
	return { startAt, endAt: startAt + (isAsLong ? saved.endAt - saved.startAt : minutes * MINUTE) };
}

/** A start by its real day: "Sat 3 Apr, 00:30 (Fri night)". `today` goes without saying. */
export function nameStart(startAt, venue, today) {
	const { date, time } = wallClock(startAt, venue.timezone);
	const night = nightOf(startAt, venue);
	const moment = `${formatDay(date)}, ${time}`;
	if (night !== date) return t("choice.inNightOf", { moment, day: formatDay(night, "ccc") });
	return date === today ? time : moment;
}

/** A form remembers its partner while another source is tried, but must not send it. */
export const attributionOf = ({ source, partnerId, partnerRef }) =>
	source === "partner" ? { source, partnerId, partnerRef } : { source, partnerId: null, partnerRef: null };

const plainFieldsOf = (values) => ({
	...Object.fromEntries(PLAIN_FIELDS.map((field) => [field, values[field]])),
	...attributionOf(values),
});

export const createRequest = (values, { visit, tableIds }) => ({
	...plainFieldsOf(values),
	tableIds,
	durationMin: values.durationMin,
	againOf: values.againOf,
	...(isSeatingNow(values) ? { seatNow: true } : { startAt: toIso(visit.startAt) }),
});

/** Only what differs, so that a colleague's other changes stand. */
export function editRequest(values, { visit, tableIds }, saved) {
	const changed = Object.entries(plainFieldsOf(values)).filter(([field, value]) => value !== saved[field]);
	const isMoved = visit.startAt !== saved.startAt || visit.endAt !== saved.endAt;
	return {
		...Object.fromEntries(changed),
		// Left out, a card's name would stay behind with its phone, though it was typed again.
		...(saved.nameFromCard && values.phone !== saved.phone && { guestName: values.guestName }),
		// Left out, the reference would be cleared with the change of partner.
		...(values.partnerId !== saved.partnerId && attributionOf(values)),
		...(isMoved && { startAt: toIso(visit.startAt), endAt: toIso(visit.endAt) }),
		...(String(tableIds) !== String(saved.tableIds) && { tableIds }),
		version: saved.version,
	};
}

/** After a colleague's edit: their values for every field that was not touched here. */
export function rebased(typed, before, after) {
	// A reference is never taken over from another partner.
	const isTouched = (field) =>
		String(typed[field]) !== String(before[field]) || (field === "partnerRef" && isTouched("partnerId"));
	return Object.fromEntries(
		Object.keys(typed).map((field) => [field, (isTouched(field) ? typed : after)[field]]),
	);
}
