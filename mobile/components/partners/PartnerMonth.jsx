// A partner's bookings, covers and commission in one month. It opens that month's report.
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { POLL_MS } from "../../constants/tokens";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useMoney } from "../../hooks/useMoney";
import { reportQuery } from "../../services/reports";
import { formatDay, joinFacts } from "../../utils/format";
import { ListRow } from "../ui";

export default function PartnerMonth({ partnerId, title, month }) {
	const { t } = useTranslation();
	const money = useMoney();
	const navigation = useNavigation();
	const { data, error } = useLiveQuery(reportQuery({ type: "partner", partnerId, ...month }), {
		refetchInterval: POLL_MS.slow,
	});
	const counts =
		data &&
		joinFacts(
			t("common.bookings", { count: data.totals.bookings }),
			t("report.covers", { count: data.totals.covers }),
			data.totals.amount !== null && money(data.totals.amount),
			data.totals.billsMissing > 0 && t("bill.missing", { count: data.totals.billsMissing }),
		);
	return (
		<ListRow
			icon="document-text-outline"
			title={joinFacts(title, formatDay(month.from, "LLLL yyyy"))}
			subtitle={counts ?? error?.message ?? t("common.loading")}
			onPress={() => navigation.navigate("PartnerReport", { partnerId, ...month })}
		/>
	);
}
