// A booking's status, whether it is overdue, and where it came from.
import { isUnresolved, MINUTE } from "@reservation-book/rules";
import { useTranslation } from "react-i18next";
import { SOURCE_ICONS } from "../../constants/icons";
import { useMoment } from "../../hooks/useMoment";
import { useTheme } from "../../hooks/useTheme";
import { useVenue } from "../../hooks/useVenue";
import { formatElapsed } from "../../utils/format";
import { Badge, Stack } from "../ui";
import StatusBadge from "./StatusBadge";

export default function BookingBadges({ booking, namesEverySource }) {
	const { t } = useTranslation();
	const theme = useTheme();
	const { partnerName } = useVenue();
	const { now, today } = useMoment();
	const { status, source, partnerId, startAt, endAt, serviceDate } = booking;

	function overdue() {
		const isStayingOn = status === "seated" && serviceDate >= today;
		if (isUnresolved(booking, now)) {
			return isStayingOn ? t("booking.over", { time: formatElapsed(now - endAt) }) : t("outcome.unresolved");
		}
		const isLate = ["pending", "confirmed"].includes(status) && now >= startAt + MINUTE;
		return isLate && t("booking.late", { time: formatElapsed(now - startAt) });
	}

	return (
		<Stack wraps gap={6}>
			<StatusBadge status={status} outcome={booking.outcome} />
			{overdue() && <Badge icon="time" label={overdue()} color={theme.error} />}
			{(namesEverySource || source !== "phone") && (
				<Badge
					icon={SOURCE_ICONS[source]}
					label={partnerName(partnerId) ?? t(`source.${source}`)}
					color={partnerId ? theme.accent : undefined}
				/>
			)}
		</Stack>
	);
}
