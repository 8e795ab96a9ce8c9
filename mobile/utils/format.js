// How dates, times and bookings read. Times are always the venue's.
import { calendarDay, formatPhone, MINUTE, monthOf, wallClock } from "@reservation-book/rules";
import { t } from "../src/config/i18n";

const dayTexts = new Map();

/** `pattern` is luxon's. The few days on screen are remembered, as formatting is slow. */
export function formatDay(date, pattern = "ccc d LLL") {
	const key = date + pattern;
	if (!dayTexts.has(key)) dayTexts.set(key, calendarDay(date).toFormat(pattern));
	return dayTexts.get(key);
}

export const formatDate = (date) => formatDay(date, "d LLL yyyy");

export const formatPeriod = ({ from, to }) =>
	from === to ? formatDate(from) : `${formatDate(from)} – ${formatDate(to)}`;

/** A whole month goes by its name. */
export function namePeriod(period) {
	const { from, to } = monthOf(period.from);
	return from === period.from && to === period.to ? formatDay(from, "LLLL yyyy") : formatPeriod(period);
}

export const formatTime = (instant, { timezone }) => wallClock(instant, timezone).time;

/** A booking's day in the book. "Fri 2 Apr, 00:30" alone would read as Friday morning. */
export function formatBookedDay({ serviceDate, startAt }, { timezone }) {
	const day = formatDay(serviceDate, "ccc d LLL yyyy");
	return wallClock(new Date(startAt).getTime(), timezone).date > serviceDate
		? t("time.nightOf", { day })
		: day;
}

export const formatSpan = ({ startAt, endAt }, venue) =>
	`${formatTime(startAt, venue)}–${formatTime(endAt, venue)}`;

export function formatMoment(instant, { timezone }) {
	const { date, time } = wallClock(new Date(instant).getTime(), timezone);
	return `${formatDate(date)}, ${time}`;
}

export function formatElapsed(milliseconds) {
	const total = Math.max(0, Math.floor(milliseconds / MINUTE));
	const [hours, minutes] = [Math.floor(total / 60), total % 60];
	if (total === 0) return t("time.underAMinute");
	if (hours === 0) return t("time.minutes", { minutes });
	if (minutes === 0) return t("time.hours", { hours });
	return t("time.hoursAndMinutes", { hours, minutes });
}

export const formatPeople = (count) => t("common.people", { count });

export function partyName({ guestName, guestDeleted, phone, source }) {
	if (guestDeleted) return t("deletedGuest");
	if (guestName || phone) return guestName ?? formatPhone(phone);
	return source === "walkin" ? t("source.walkin") : t("booking.noName");
}

/** A call's `title`, and its `number` when that is not the title already. */
export function callerName({ partner, guestName, phone, guestDeleted }) {
	const [name, number] = [partner?.name ?? guestName, phone && formatPhone(phone)];
	if (guestDeleted) return { title: t("deletedGuest") };
	return name ? { title: name, number } : { title: number ?? t("call.unknown") };
}

export const cardName = ({ name, phone }) => name ?? (phone ? formatPhone(phone) : t("booking.noName"));

export const joinFacts = (...facts) => facts.filter(Boolean).join(" · ");

export const formatVisits = ({ visits, noShows }) =>
	joinFacts(t("guest.visitCount", { count: visits }), t("guest.noShowCount", { count: noShows }));

export const formatSeconds = (seconds) =>
	`${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, "0")}`;
