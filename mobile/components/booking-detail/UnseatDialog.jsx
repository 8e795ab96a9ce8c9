// Undoes Seat when the booked table has gone to someone else since.
import { bookedStartOf, MINUTE, serviceDateOf } from "@reservation-book/rules";
import { useTranslation } from "react-i18next";
import { useVenue } from "../../hooks/useVenue";
import { unseatBooking } from "../../services/reservations";
import { formatPeople, joinFacts, partyName } from "../../utils/format";
import { TableDialog } from "../bookings";
import { Banner } from "../ui";

export default function UnseatDialog({ booking, onClose }) {
	const { t } = useTranslation();
	const { venue } = useVenue();
	const { id, partySize } = booking;
	const startAt = bookedStartOf(booking);
	const party = {
		id,
		partySize,
		date: serviceDateOf(startAt, venue),
		visit: { startAt, endAt: startAt + booking.endAt - booking.startAt },
		// Seat may have cut the visit short, and only the server knows its booked length.
		wishedEndAt: startAt + venue.defaultDurationMin * MINUTE,
	};
	return (
		<TableDialog
			title={t("seat.undoSeat")}
			subtitle={joinFacts(partyName(booking), formatPeople(partySize))}
			party={party}
			explain={() => <Banner message={t("seat.bookedTableGone")} />}
			saveLabel={t("seat.undoSeat")}
			save={({ tableIds }) => unseatBooking(id, { tableIds })}
			onClose={onClose}
		/>
	);
}
