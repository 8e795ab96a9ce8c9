import { addDays, weekdayOf, WEEKDAYS } from "@reservation-book/rules";
import { countsQuery } from "../services/reservations";
import { useLiveQuery } from "./useLiveQuery";

export function weekOf(date) {
	const monday = addDays(date, -WEEKDAYS.indexOf(weekdayOf(date)));
	return WEEKDAYS.map((_, day) => addDays(monday, day));
}

/** A function from a date in the period to its number of bookings. */
export function useDayCounts(period) {
	const { data } = useLiveQuery(countsQuery(period));
	return (date) => data?.find((day) => day.date === date)?.bookings;
}
