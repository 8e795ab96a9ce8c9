// A partner's bookings and covers in one month. It opens that month's report.
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { POLL_MS } from "../../constants/tokens";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { reportQuery } from "../../services/reports";
import { formatDay, joinFacts } from "../../utils/format";
import { ListRow } from "../ui";

export default function PartnerMonth({ partnerId, title, month }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { data, error } = useLiveQuery(reportQuery({ type: "partner", partnerId, ...month }), {
		refetchInterval: POLL_MS.slow,
	});
	const counts =
		data &&
		joinFacts(
			t("common.bookings", { count: data.totals.bookings }),
			t("report.covers", { count: data.totals.covers }),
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
