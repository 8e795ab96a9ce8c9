// A booking in any list. It opens the booking's detail.
// On a guest's card the date stands for the name, and the card itself for the marks.
import { useVenue } from "../../hooks/useVenue";
import { openBooking } from "../../src/stores/useOpenBookingStore";
import { formatBookedDay, formatPeople, formatTime, joinFacts, partyName } from "../../utils/format";
import { marksOf } from "../../utils/guestMarks";
import { MarkLine } from "../guests";
import { ListRow } from "../ui";
import BookingBadges from "./BookingBadges";

export default function BookingRow({
	booking,
	showsDate,
	isOnCard,
	actions,
	children,
	onOpen = openBooking,
}) {
	const { venue, tableLabels, tagsOf } = useVenue();
	const { partySize, tableIds, partnerRef } = booking;
	const [day, time] = [formatBookedDay(booking, venue), formatTime(booking.startAt, venue)];
	return (
		<ListRow
			title={isOnCard ? `${day}, ${time}` : joinFacts(time, partyName(booking))}
			subtitle={joinFacts(showsDate && day, formatPeople(partySize), tableLabels(tableIds), partnerRef)}
			actions={actions}
			onPress={() => onOpen(booking)}
		>
			<BookingBadges booking={booking} />
			{!isOnCard && <MarkLine {...marksOf(booking, { tagsOf })} />}
			{children}
		</ListRow>
	);
}
