// One row of the activity log: who did what, when, and from what to what. A booking's row opens it.
import { useTranslation } from "react-i18next";
import { useVenue } from "../../hooks/useVenue";
import { openBookingById } from "../../src/stores/useOpenBookingStore";
import { describeAction, describeChanges } from "../../utils/describeChanges";
import { formatBookedDay, formatMoment, formatTime } from "../../utils/format";
import { Card, Icon, Stack, Text, Touch } from "../ui";

function WhichBooking({ booking, venue }) {
	const { t } = useTranslation();
	const day = formatBookedDay(booking, venue);
	const time = formatTime(Date.parse(booking.startAt), venue);
	return (
		<Stack isRow gap={4}>
			<Text variant="caption" style={{ flex: 1 }}>
				{t("activity.booking", { day, time })}
			</Text>
			<Icon name="chevron-forward" size={18} />
		</Stack>
	);
}

export default function ActivityRow({ entry, staffName }) {
	const venueData = useVenue();
	const { action, at, booking } = entry;
	const lines = describeChanges(entry, venueData);
	const card = (
		<Card gap={4}>
			<Text variant="caption">{formatMoment(at, venueData.venue)}</Text>
			<Text variant="strong">{describeAction(entry, staffName)}</Text>
			{lines.length > 0 && (
				<Text variant="small">{lines.join(["edit", "correctNote"].includes(action) ? "\n" : " · ")}</Text>
			)}
			{booking && <WhichBooking booking={booking} venue={venueData.venue} />}
		</Card>
	);
	return booking ? <Touch onPress={() => openBookingById(booking.id)}>{card}</Touch> : card;
}
