import { formatMoney, formatPhone, serviceDateOf } from "@reservation-book/rules";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useKnownGuest } from "../../hooks/useKnownGuest";
import { useVenue } from "../../hooks/useVenue";
import { guestQuery } from "../../services/guests";
import { openBookingById } from "../../src/stores/useOpenBookingStore";
import { formatPeople, joinFacts } from "../../utils/format";
import { dueTime } from "../../utils/walkIn";
import { BookingBadges } from "../bookings";
import { GuestWarnings, KnownGuest } from "../guests";
import { Banner, Button, Divider, Fact, PhoneLink, Stack } from "../ui";

export default function BookingFacts({ booking }) {
	const { t } = useTranslation();
	const { venue, tableLabels } = useVenue();
	const { guestId, partySize, arrivedSize, phone, contactPhone, partnerRef, billAmount, replacedBy } =
		booking;
	const booked = booking.bookedAt && {
		startAt: booking.bookedAt,
		serviceDate: serviceDateOf(booking.bookedAt, venue),
	};
	const card = useQuery({ ...guestQuery(guestId), enabled: Boolean(guestId) });
	const known = useKnownGuest(card, { booking });
	return (
		<Stack gap={8}>
			<GuestWarnings known={known} />
			<BookingBadges namesEverySource booking={booking} />
			<Fact icon="people-outline">
				{joinFacts(
					formatPeople(partySize),
					arrivedSize !== null && t("booking.came", { count: arrivedSize }),
					tableLabels(booking.tableIds),
				)}
			</Fact>
			<Fact icon="time-outline">
				{booked && t("seat.bookedFor", { time: dueTime(booked, booking.serviceDate, venue) })}
			</Fact>
			<PhoneLink phone={phone} />
			{contactPhone && (
				<PhoneLink
					phone={contactPhone}
					icon="business-outline"
					label={t("booking.via", { phone: formatPhone(contactPhone) })}
				/>
			)}
			<Fact icon="pricetag-outline">{partnerRef && t("booking.referenceIs", { partnerRef })}</Fact>
			<Fact icon="cash-outline">
				{Number.isInteger(billAmount) &&
					t("booking.billIs", { amount: formatMoney(billAmount, venue.currency) })}
			</Fact>
			<Fact icon="heart-outline">{booking.wishes}</Fact>
			<Fact icon="create-outline">{booking.note}</Fact>
			{replacedBy && (
				<Banner tone="info" icon="repeat" message={t("booking.replacedHint")}>
					<Button
						kind="secondary"
						label={t("booking.openReplacement")}
						onPress={() => openBookingById(replacedBy)}
					/>
				</Banner>
			)}
			{known?.guest && <Divider />}
			<KnownGuest known={known} bookingId={booking.id} />
		</Stack>
	);
}
