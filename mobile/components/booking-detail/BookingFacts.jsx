import { formatPhone } from "@reservation-book/rules";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useVenue } from "../../hooks/useVenue";
import { guestQuery } from "../../services/guests";
import { formatPeople, joinFacts } from "../../utils/format";
import { BookingBadges } from "../bookings";
import { KnownGuest } from "../guests";
import { Divider, Fact, Stack } from "../ui";

export default function BookingFacts({ booking }) {
	const { t } = useTranslation();
	const { tableLabels } = useVenue();
	const { guestId, partySize, arrivedSize, phone, contactPhone, partnerRef } = booking;
	const { data: guest } = useQuery({ ...guestQuery(guestId), enabled: Boolean(guestId) });
	return (
		<Stack gap={8}>
			<BookingBadges namesEverySource booking={booking} />
			<Fact icon="people-outline">
				{joinFacts(
					formatPeople(partySize),
					arrivedSize && t("booking.came", { arrivedSize }),
					tableLabels(booking.tableIds),
				)}
			</Fact>
			<Fact icon="call-outline">{phone && formatPhone(phone)}</Fact>
			<Fact icon="business-outline">
				{contactPhone && t("booking.via", { phone: formatPhone(contactPhone) })}
			</Fact>
			<Fact icon="pricetag-outline">{partnerRef && t("booking.referenceIs", { partnerRef })}</Fact>
			<Fact icon="heart-outline">{booking.wishes}</Fact>
			<Fact icon="create-outline">{booking.note}</Fact>
			{guest && <Divider />}
			{guest && <KnownGuest guest={guest} bookingId={booking.id} />}
		</Stack>
	);
}
