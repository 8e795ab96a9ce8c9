// One booking of a partner's report, as the partner will read it.
import { useTranslation } from "react-i18next";
import { openBookingById } from "../../src/stores/useOpenBookingStore";
import { formatDay, formatPeople, joinFacts } from "../../utils/format";
import { StatusBadge } from "../bookings";
import { ListRow, Stack } from "../ui";

export default function ReportRow({ row, actions }) {
	const { t } = useTranslation();
	return (
		<ListRow
			title={row.guestName ?? t("booking.noName")}
			subtitle={joinFacts(
				`${formatDay(row.date)}, ${row.time}`,
				formatPeople(row.partySize),
				t("report.covers", { count: row.covers }),
				row.partnerRef,
			)}
			actions={actions}
			onPress={() => openBookingById(row.id)}
		>
			<Stack isRow>
				<StatusBadge status={row.status} />
			</Stack>
		</ListRow>
	);
}
