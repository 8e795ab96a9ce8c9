import { useTranslation } from "react-i18next";
import { useBookingEdit } from "../../hooks/useBookingEdit";
import { useVenue } from "../../hooks/useVenue";
import { formatPeople, formatSpan, joinFacts, partyName } from "../../utils/format";
import { TableDialog } from "../bookings";

export default function MoveTableDialog({ booking, onClose }) {
	const { t } = useTranslation();
	const { venue } = useVenue();
	const { id, serviceDate, partySize } = booking;
	const edit = useBookingEdit(booking);
	return (
		<TableDialog
			title={t("booking.move")}
			subtitle={joinFacts(partyName(booking), formatPeople(partySize), formatSpan(booking, venue))}
			party={{ id, date: serviceDate, visit: booking, partySize, chosenIds: booking.tableIds }}
			saveLabel={t("booking.moveHere")}
			save={({ tableIds }, finishIds) => edit({ tableIds, finishIds })}
			onClose={onClose}
		/>
	);
}
