import { useTranslation } from "react-i18next";
import { useVenue } from "../../hooks/useVenue";
import { editBooking } from "../../services/reservations";
import { formatPeople, formatSpan, joinFacts, partyName } from "../../utils/format";
import { TableDialog } from "../bookings";

export default function MoveTableDialog({ booking, onClose }) {
	const { t } = useTranslation();
	const { venue } = useVenue();
	const { id, serviceDate, partySize, version } = booking;
	return (
		<TableDialog
			title={t("booking.move")}
			subtitle={joinFacts(partyName(booking), formatPeople(partySize), formatSpan(booking, venue))}
			party={{ id, date: serviceDate, visit: booking, partySize, chosenIds: booking.tableIds }}
			saveLabel={t("booking.moveHere")}
			save={({ tableIds }) => editBooking(id, { tableIds, version })}
			onClose={onClose}
		/>
	);
}
