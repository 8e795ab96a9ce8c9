import { useState } from "react";
import { editBooking } from "../services/reservations";

/**
 * Saves changes against the booking as it was when a dialog opened, not as polling has since made it.
 * After a `stale` refusal, which the user has then read, the next save goes through.
 */
export function useBookingEdit(booking) {
	const [version, setVersion] = useState(booking.version);
	return (changes) =>
		editBooking(booking.id, { ...changes, version }).catch((error) => {
			if (error.code === "stale") setVersion(error.reservation.version);
			throw error;
		});
}
