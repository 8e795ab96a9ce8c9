import { getItems } from "./http";
import { readBooking } from "./reservations";

export const uncreditedQuery = (filters) => ({
	queryKey: ["uncredited", filters],
	queryFn: () => getItems("/partners/uncredited", filters, readBooking),
});
