import { serviceDateOf } from "@reservation-book/rules";
import { useMemo } from "react";
import { useClockStore } from "../src/stores/useClockStore";
import { useVenue } from "./useVenue";

/** The server's { now, today }, which changes once a minute. */
export function useMoment() {
	const { venue } = useVenue();
	const now = useClockStore((clock) => clock.now);
	return useMemo(() => ({ now, today: serviceDateOf(now, venue) }), [now, venue]);
}
