// An online request in the inbox. With `isChosen` it is a checkbox, and otherwise it opens the booking.
import { isUnseen } from "@reservation-book/rules";
import { useTranslation } from "react-i18next";
import { useTheme } from "../../hooks/useTheme";
import { useVenue } from "../../hooks/useVenue";
import { formatTime, joinFacts, partyName } from "../../utils/format";
import { describeGuestChange } from "../../utils/guestChange";
import { BookingRow } from "../bookings";
import { Badge, Chip, Stack, Text } from "../ui";

export default function InboxRow({ booking, isChosen, onPress }) {
	const { t } = useTranslation();
	const theme = useTheme();
	const { venue } = useVenue();
	const { guestChange, possibleDuplicateOf } = booking;
	const change = guestChange && describeGuestChange(guestChange, venue);
	const badges = [
		isUnseen(booking) && { icon: "notifications", label: t("inbox.new"), color: theme.info },
		change && { icon: "create-outline", label: change.title, color: theme.accent },
		possibleDuplicateOf && { icon: "repeat", label: t("inbox.duplicate"), color: theme.error },
	].filter(Boolean);
	const checkbox = isChosen !== undefined && (
		<Chip
			role="checkbox"
			icon={isChosen ? "checkmark-circle" : undefined}
			label={t("inbox.decline")}
			aria-label={t("inbox.declineOne", {
				name: joinFacts(formatTime(booking.startAt, venue), partyName(booking)),
			})}
			isChosen={isChosen}
			onPress={() => onPress(booking)}
		/>
	);
	return (
		<BookingRow showsDate booking={booking} actions={checkbox} onOpen={onPress}>
			{badges.length > 0 && (
				<Stack isRow wraps gap={6}>
					{badges.map((badge) => (
						<Badge key={badge.label} {...badge} />
					))}
				</Stack>
			)}
			{Boolean(change?.message) && (
				<Text variant="small" tone="text">
					{change.message}
				</Text>
			)}
		</BookingRow>
	);
}
