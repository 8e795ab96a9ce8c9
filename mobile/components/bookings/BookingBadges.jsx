// A booking's status, whether it is overdue, and where it came from.
import { isLate, isUnresolved, occupies } from "@reservation-book/rules";
import { StyleSheet } from "react-native";
import { SOURCE_ICONS } from "../../constants/icons";
import { useMoment } from "../../hooks/useMoment";
import { useTheme } from "../../hooks/useTheme";
import { useVenue } from "../../hooks/useVenue";
import { t } from "../../src/config/i18n";
import { formatElapsed } from "../../utils/format";
import { Badge, PlainView, Stack } from "../ui";
import StatusBadge from "./StatusBadge";

export default function BookingBadges({ booking, namesEverySource, isOneLine }) {
	const theme = useTheme();
	const { partnerName } = useVenue();
	const moment = useMoment();
	const { now } = moment;
	const { status, source, partnerId, startAt, endAt } = booking;

	function overdue() {
		const isStayingOn = occupies(booking, moment);
		if (isUnresolved(booking, now)) {
			return isStayingOn ? t("booking.over", { time: formatElapsed(now - endAt) }) : t("outcome.unresolved");
		}
		return isLate(booking, now) && t("booking.late", { time: formatElapsed(now - startAt) });
	}

	return (
		<Stack isRow wraps={!isOneLine} gap={6}>
			<StatusBadge status={status} outcome={booking.outcome} />
			{overdue() && <Badge icon="time" label={overdue()} color={theme.error} />}
			{(namesEverySource || source !== "phone") && (
				<PlainView style={styles.source}>
					<Badge
						icon={SOURCE_ICONS[source]}
						label={partnerName(partnerId) ?? t(`source.${source}`)}
						color={partnerId ? theme.accent : undefined}
					/>
				</PlainView>
			)}
		</Stack>
	);
}

const styles = StyleSheet.create({ source: { flexShrink: 1, maxWidth: "100%" } });
