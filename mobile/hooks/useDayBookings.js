import { addDays, MINUTE, occupies } from "@reservation-book/rules";
import { useEffect, useMemo } from "react";
import { aroundQuery, dayQuery } from "../services/reservations";
import { queryClient } from "../src/config/queryClient";
import { ofOtherDays } from "./useBookingsAround";
import { isKeptDay } from "./useKeptDays";
import { useLiveQuery } from "./useLiveQuery";
import { useMoment } from "./useMoment";

const PREFETCH_AFTER_MS = 400;

const NONE = [];

/**
 * A day's bookings, kept up to date. The days either side load too, so that stepping to them is instant.
 * For today, `carriedOver` is the parties of an earlier day that still sit at their tables.
 */
export function useDayBookings(date) {
	const moment = useMoment();
	const { today } = moment;
	const query = dayQuery(date, isKeptDay(date, today));

	useEffect(() => {
		const prefetch = (day) =>
			queryClient.prefetchQuery({ ...dayQuery(day, isKeptDay(day, today)), staleTime: MINUTE });
		const timer = setTimeout(() => [1, -1].forEach((by) => prefetch(addDays(date, by))), PREFETCH_AFTER_MS);
		return () => clearTimeout(timer);
	}, [date, today]);

	const day = useLiveQuery(query);
	const around = useLiveQuery(aroundQuery(today, true), { enabled: date === today }).data;
	const carriedOver = useMemo(() => {
		if (date !== today) return NONE;
		const seated = ofOtherDays(today, day.data, around).filter(
			(booking) => booking.serviceDate < today && occupies(booking, moment),
		);
		return seated.length > 0 ? seated : NONE;
	}, [around, date, day.data, moment, today]);

	return { day, carriedOver, queryKey: query.queryKey };
}
