// Opens on last month's partners, since that is what month end asks for.
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { usePeriod } from "../../../hooks/usePeriod";
import { formatPeriod } from "../../../utils/format";
import { PeriodPicker } from "../../calendar";
import { SeparatorChoice } from "../../files";
import { ExportButtons, PartnersOverview } from "../../reports";
import { Card, Page, Screen, Segmented, Text } from "../../ui";

export default function Reports() {
	const { t } = useTranslation();
	const [type, setType] = useState("partners");
	const periodState = usePeriod(["lastMonth", "thisMonth"]);
	const { period } = periodState;
	const types = [
		{ value: "partners", icon: "business-outline", label: t("settings.partners.title") },
		{ value: "venue", icon: "restaurant-outline", label: t("reportType.venue") },
	];
	return (
		<Screen title={t("screens.Reports")} subtitle={period ? formatPeriod(period) : " "}>
			<Page>
				<Segmented items={types} value={type} onChange={setType} />
				<PeriodPicker state={periodState} />
				{type === "partners" && period && <PartnersOverview period={period} />}
				{type === "venue" && (
					<Card title={t("reportType.venue")}>
						<Text>{t("report.venueHint")}</Text>
						<ExportButtons report={period && { type, ...period }} />
					</Card>
				)}
				<SeparatorChoice />
			</Page>
		</Screen>
	);
}
