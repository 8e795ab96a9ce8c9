import { addDays, MINUTE } from "@reservation-book/rules";
import { useEffect } from "react";
import { forgetDeletedGuests } from "../services/deletedGuests";
import { aroundQuery, dayQuery } from "../services/reservations";
import { waitlistQuery } from "../services/waitlist";
import { queryClient } from "../src/config/queryClient";
import { forgetDaysBefore } from "../src/storage/keptData";
import { useIsOffline } from "../src/stores/useConnectionStore";
import { useMoment } from "./useMoment";
import { useVenue } from "./useVenue";

const DAYS_AHEAD = 7;

export const isKeptDay = (date, today) => date >= today && date <= addDays(today, DAYS_AHEAD);

/** Loads the Waiting List, today and the next 7 days every minute, so that they are at hand offline. */
export function useKeptDays() {
	const { today } = useMoment();
	const isOffline = useIsOffline();
	const { id, guestDeletions } = useVenue().venue;

	useEffect(() => {
		if (isOffline) return;
		const days = Array.from({ length: DAYS_AHEAD + 1 }, (_, ahead) => addDays(today, ahead));
		const queries = [
			waitlistQuery,
			...days.slice(0, 2).map((date) => aroundQuery(date, true)),
			...days.map((date) => dayQuery(date, true)),
		];
		let isStopped = false;
		// One at a time, to leave the connection free for what is on screen.
		async function load() {
			// If it fails, the next load tries again.
			await forgetDeletedGuests({ id, guestDeletions }, queries).catch(() => {});
			for (const query of queries) if (!isStopped) await queryClient.prefetchQuery(query);
		}
		load();
		forgetDaysBefore(today);
		const timer = setInterval(load, MINUTE);
		return () => {
			isStopped = true;
			clearInterval(timer);
		};
	}, [today, isOffline, id, guestDeletions]);
}
