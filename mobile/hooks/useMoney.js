import { formatMoney } from "@reservation-book/rules";
import { useVenue } from "./useVenue";

/** Formats minor units in the venue's currency. */
export function useMoney() {
	const { currency } = useVenue().venue;
	return (amount) => formatMoney(amount, currency);
}
