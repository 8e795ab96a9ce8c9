import { addDays, MINUTE } from "@reservation-book/rules";
import { useEffect } from "react";
import { dayQuery } from "../services/reservations";
import { queryClient } from "../src/config/queryClient";
import { isKeptDay } from "./useKeptDays";
import { useLiveQuery } from "./useLiveQuery";
import { useMoment } from "./useMoment";

const PREFETCH_AFTER_MS = 400;

/** A day's bookings, kept up to date. The days either side load too, so that stepping to them is instant. */
export function useDayBookings(date) {
	const { today } = useMoment();
	const query = dayQuery(date, isKeptDay(date, today));

	useEffect(() => {
		const prefetch = (day) =>
			queryClient.prefetchQuery({ ...dayQuery(day, isKeptDay(day, today)), staleTime: MINUTE });
		const timer = setTimeout(() => [1, -1].forEach((by) => prefetch(addDays(date, by))), PREFETCH_AFTER_MS);
		return () => clearTimeout(timer);
	}, [date, today]);

	return { day: useLiveQuery(query), queryKey: query.queryKey };
}
