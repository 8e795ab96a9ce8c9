import { addDays, isActive } from "@reservation-book/rules";
import { useMemo } from "react";
import { aroundQuery, dayQuery } from "../services/reservations";
import { useLiveQuery } from "./useLiveQuery";
import { useMoment } from "./useMoment";

/** What `around` adds to a day's own list: the bookings of the days either side. */
export function ofOtherDays(date, dayBookings = [], around = []) {
	const ownIds = new Set(dayBookings.map(({ id }) => id));
	return around.filter(({ id, serviceDate }) => serviceDate !== date && !ownIds.has(id));
}

/**
 * The active bookings that could be in the way on a date, kept up to date.
 * Today's own come from the list that the Day Book shows, so the Floor Plan cannot disagree with it.
 */
export function useBookingsAround(date) {
	const { today } = useMoment();
	const isToday = date === today;
	const queries = {
		around: aroundQuery(date, isToday || date === addDays(today, 1)),
		day: dayQuery(today, true),
	};
	const around = useLiveQuery(queries.around);
	const day = useLiveQuery(queries.day, { enabled: isToday });
	const [own, others] = [isToday ? day.data : null, around.data];

	const data = useMemo(() => {
		if (!isToday) return others;
		return own && [...ofOtherDays(date, own, others), ...own.filter(isActive)];
	}, [date, isToday, own, others]);

	const { error, refetch } = isToday ? day : around;
	return { queryKey: queries[isToday ? "day" : "around"].queryKey, query: { data, error, refetch } };
}
