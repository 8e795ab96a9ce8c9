// How many people a day brings, and when.
import { MINUTE } from "@reservation-book/rules";
import { t } from "../src/config/i18n";
import { formatPeople, joinFacts } from "./format";

export const HALF_HOUR = 30 * MINUTE;

export const headCountOf = ({ arrivedSize, partySize }) => arrivedSize ?? partySize;

export const loadOf = (bookings) => ({
	count: bookings.length,
	covers: bookings.reduce((sum, booking) => sum + headCountOf(booking), 0),
});

export const formatLoad = ({ count, covers }) =>
	joinFacts(t("common.bookings", { count }), formatPeople(covers));

/** The people who arrive in each half hour from `startAt`. */
export function coversByHalfHour(bookings, { startAt, hours }) {
	const covers = Array(hours * 2).fill(0);
	for (const booking of bookings) {
		covers[Math.floor((booking.startAt - startAt) / HALF_HOUR)] += headCountOf(booking);
	}
	return covers;
}

/** A party that starts outside the hours counts for the nearest period, so that the periods add up to the day. */
export function loadByPeriod(bookings, periods) {
	const distance = (period, { startAt }) => Math.max(period.startAt - startAt, startAt + 1 - period.endAt);
	const periodOf = (booking) =>
		periods.reduce((best, period) => (distance(period, booking) < distance(best, booking) ? period : best));
	return periods.map((period) => ({
		...period,
		...loadOf(bookings.filter((booking) => periodOf(booking) === period)),
	}));
}
