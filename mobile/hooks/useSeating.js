import {
	bestTables,
	clashesWith,
	freeTables,
	seatingProblem,
	takenSpansByTable,
} from "@reservation-book/rules";
import { useMemo } from "react";
import { aroundQuery } from "../services/reservations";
import { useLiveQuery } from "./useLiveQuery";
import { useMoment } from "./useMoment";
import { useVenue } from "./useVenue";

/** The bookings that could be in the way on a date, kept up to date. */
export function useBookingsAround(date) {
	const { today } = useMoment();
	const query = aroundQuery(date, date === today);
	return { queryKey: query.queryKey, query: useLiveQuery(query) };
}

/**
 * Where a party could sit during `visit`, by the rules that the server will apply.
 * `chosenIds` is null to take the best free tables, if possible ones free until `wishedEndAt`.
 * The booking `id` is never in its own way.
 */
export function useSeating({ id, date, visit: { startAt, endAt }, wishedEndAt, partySize, chosenIds }) {
	const { activeTables, tablesOf } = useVenue();
	const moment = useMoment();
	const { query } = useBookingsAround(date);
	const bookings = query.data;
	const others = useMemo(() => bookings?.filter((booking) => booking.id !== id) ?? [], [bookings, id]);
	const takenSpans = useMemo(() => takenSpansByTable(others, moment), [others, moment]);

	return useMemo(() => {
		const visit = { startAt, endAt };
		const free = freeTables(activeTables, takenSpans, visit);
		const freeForLonger = wishedEndAt ? freeTables(free, takenSpans, { startAt, endAt: wishedEndAt }) : [];
		const best = bookings ? (bestTables(freeForLonger, partySize) ?? bestTables(free, partySize)) : null;
		const tables = chosenIds ? tablesOf(chosenIds) : (best ?? []);
		const tableIds = tables.map((table) => table.id);
		return {
			isLoaded: Boolean(bookings),
			isAutomatic: !chosenIds,
			partySize,
			visit,
			others,
			takenSpans,
			free,
			best,
			tables,
			tableIds,
			problem: seatingProblem(partySize, tables),
			clashes: clashesWith({ ...visit, tableIds }, others),
		};
	}, [
		activeTables,
		bookings,
		chosenIds,
		endAt,
		others,
		partySize,
		startAt,
		tablesOf,
		takenSpans,
		wishedEndAt,
	]);
}
