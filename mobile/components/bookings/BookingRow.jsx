// A booking in any list. It opens the booking's detail.
import { useVenue } from "../../hooks/useVenue";
import { openBooking } from "../../src/stores/useOpenBookingStore";
import { formatDay, formatPeople, formatTime, joinFacts, partyName } from "../../utils/format";
import { ListRow } from "../ui";
import BookingBadges from "./BookingBadges";

export default function BookingRow({ booking, showsDate, actions, onOpen = openBooking }) {
	const { venue, tableLabels } = useVenue();
	const { serviceDate, partySize, tableIds, partnerRef } = booking;
	return (
		<ListRow
			title={`${formatTime(booking.startAt, venue)}  ${partyName(booking)}`}
			subtitle={joinFacts(
				showsDate && formatDay(serviceDate, "ccc d LLL yyyy"),
				formatPeople(partySize),
				tableLabels(tableIds),
				partnerRef,
			)}
			actions={actions}
			onPress={() => onOpen(booking)}
		>
			<BookingBadges booking={booking} />
		</ListRow>
	);
}
