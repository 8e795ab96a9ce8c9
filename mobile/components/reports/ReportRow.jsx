// One booking of a partner's report, as the partner will read it.
import { formatMoney } from "@reservation-book/rules";
import { useTranslation } from "react-i18next";
import { useTheme } from "../../hooks/useTheme";
import { openBookingById } from "../../src/stores/useOpenBookingStore";
import { formatDay, formatPeople, joinFacts } from "../../utils/format";
import { StatusBadge } from "../bookings";
import { Badge, Button, ListRow, Stack, Text } from "../ui";

export default function ReportRow({ row, actions }) {
	const { t } = useTranslation();
	const theme = useTheme();
	const name = row.guestName ?? t("booking.noName");
	const toReplacement = row.replacedBy && (
		<Button
			kind="quiet"
			label={t("report.replacement")}
			aria-label={`${t("report.replacement")}: ${name}`}
			onPress={() => openBookingById(row.replacedBy)}
		/>
	);
	return (
		<ListRow
			title={name}
			subtitle={joinFacts(
				`${formatDay(row.date)}, ${row.time}`,
				formatPeople(row.partySize),
				row.replacedBy ? t("report.notCounted") : t("report.covers", { count: row.covers }),
				row.partnerRef,
			)}
			actions={actions || toReplacement}
			onPress={() => openBookingById(row.id)}
		>
			<Stack wraps gap={8}>
				<StatusBadge status={row.status} outcome={row.outcome} />
				{row.outcome === "came" && row.amount !== null && (
					<Text variant="strong">{formatMoney(row.amount, row.currency)}</Text>
				)}
				{row.billMissing && <Badge icon="warning" color={theme.accent} label={t("bill.missingOnRow")} />}
			</Stack>
		</ListRow>
	);
}
