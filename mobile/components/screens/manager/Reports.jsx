// Opens on last month's partners, since that is what month end asks for.
import { useTranslation } from "react-i18next";
import { useKeptPeriod } from "../../../hooks/usePeriod";
import { formatPeriod } from "../../../utils/format";
import { PeriodPicker } from "../../calendar";
import { UncreditedRequests } from "../../numbers";
import { ExportButtons, PartnersOverview } from "../../reports";
import { Card, Page, Screen, Segmented, Text } from "../../ui";

export default function Reports({ navigation, route: { params } }) {
	const { t } = useTranslation();
	const type = params?.type === "venue" ? "venue" : "partners";
	const periodState = useKeptPeriod(["lastMonth", "thisMonth"]);
	const { period } = periodState;
	const types = [
		{ value: "partners", icon: "business-outline", label: t("settings.partners.title") },
		{ value: "venue", icon: "restaurant-outline", label: t("reportType.venue") },
	];
	return (
		<Screen title={t("screens.Reports")} subtitle={period ? formatPeriod(period) : " "}>
			<Page>
				<Segmented items={types} value={type} onChange={(chosen) => navigation.setParams({ type: chosen })} />
				<PeriodPicker state={periodState} />
				{type === "partners" && period && (
					<>
						<UncreditedRequests period={period} />
						<PartnersOverview period={period} />
					</>
				)}
				{type === "venue" && (
					<Card title={t("reportType.venue")}>
						<Text>{t("report.venueHint")}</Text>
						<ExportButtons report={period && { type, ...period }} />
					</Card>
				)}
			</Page>
		</Screen>
	);
}
