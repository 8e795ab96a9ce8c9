import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { POLL_MS } from "../../constants/tokens";
import { isClosable, useClosingForAll } from "../../hooks/useClosing";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useMoment } from "../../hooks/useMoment";
import { useVenue } from "../../hooks/useVenue";
import { reportQuery } from "../../services/reports";
import { namePeriod } from "../../utils/format";
import { Button, Card, Chip, EmptyState, NotLoaded, Stack } from "../ui";
import ExportButtons from "./ExportButtons";
import PartnerTotals from "./PartnerTotals";

export default function PartnersOverview({ period }) {
	const { t } = useTranslation();
	const { partners } = useVenue();
	const navigation = useNavigation();
	const report = { type: "partners", ...period };
	const overview = useLiveQuery(reportQuery(report), { refetchInterval: POLL_MS.slow });
	const { today } = useMoment();
	const closing = useClosingForAll(period);
	const open = (partnerId) => navigation.navigate("PartnerReport", { partnerId, ...period });

	if (partners.length === 0) {
		return (
			<EmptyState icon="business-outline" title={t("partners.empty")} hint={t("partners.emptyHint")}>
				<Button
					label={t("partners.manage")}
					onPress={() => navigation.navigate("Settings", { section: "partners" })}
				/>
			</EmptyState>
		);
	}
	if (!overview.data) return <NotLoaded query={overview} />;

	const { rows, totals } = overview.data;
	const unlisted = partners.filter(({ id }) => !rows.some(({ partnerId }) => partnerId === id));
	return (
		<>
			{period.to < today && rows.some(isClosable) && (
				<Button
					writes
					icon="checkmark-circle"
					label={t("closing.forAll", { period: namePeriod(period) })}
					isBusy={closing.isRunning}
					onPress={closing.run}
				/>
			)}
			<Stack gap={8}>
				{rows.map((row) => (
					<PartnerTotals
						key={row.partnerId}
						title={row.archived ? t("partner.archivedName", { name: row.partner }) : row.partner}
						totals={row}
						onPress={() => open(row.partnerId)}
					/>
				))}
				<PartnerTotals title={t("report.total")} totals={totals} />
			</Stack>
			{unlisted.length > 0 && (
				<Card title={t("report.otherArchived")}>
					<Stack wraps gap={8}>
						{unlisted.map(({ id, name }) => (
							<Chip key={id} label={name} onPress={() => open(id)} />
						))}
					</Stack>
				</Card>
			)}
			<Card title={t("report.overviewFile")}>
				<ExportButtons kind="secondary" report={report} />
			</Card>
		</>
	);
}
