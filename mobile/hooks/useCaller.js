import { readPhone } from "@reservation-book/rules";
import { useQuery } from "@tanstack/react-query";
import { guestByPhoneQuery } from "../services/guests";
import { useDebounced } from "./useDebounced";
import { useVenue } from "./useVenue";

/** Whose number is being typed: a `partner`'s, a known `guest`'s, or nobody's yet. */
export function useCaller(typed) {
	const { venue, partners } = useVenue();
	const { phone = null } = readPhone(typed, venue.country);
	const partner = partners.find(({ phones }) => phones.includes(phone)) ?? null;
	const isSettled = useDebounced(phone) === phone;
	const { data } = useQuery({
		...guestByPhoneQuery(phone),
		enabled: isSettled && phone !== null && !partner,
	});
	return { partner, guest: partner ? null : (data ?? null) };
}
