import { useTranslation } from "react-i18next";
import { POLL_MS } from "../../../constants/tokens";
import { useLiveQuery } from "../../../hooks/useLiveQuery";
import { usePeriod } from "../../../hooks/usePeriod";
import { useTheme } from "../../../hooks/useTheme";
import { statsQuery } from "../../../services/reports";
import { formatPeriod } from "../../../utils/format";
import { PeriodPicker } from "../../calendar";
import { Bars } from "../../reports";
import { Figures, NotLoaded, Page, Screen } from "../../ui";

const ratioText = (ratio, format) => (ratio === null ? "–" : format(ratio));

function Results({ stats }) {
	const { t } = useTranslation();
	const theme = useTheme();
	const figures = [
		{ icon: "people", color: theme.success, label: t("outcome.covers"), value: stats.covers },
		{ icon: "calendar", color: theme.accent, label: t("outcome.bookings"), value: stats.bookings },
		{
			icon: "eye-off",
			color: theme.status.noshow,
			label: t("stats.noShowRate"),
			value: ratioText(stats.noShowRate, (rate) => `${(rate * 100).toFixed(1)}%`),
		},
		{
			icon: "person",
			color: theme.info,
			label: t("stats.averageParty"),
			value: ratioText(stats.averagePartySize, (size) => size.toFixed(1)),
		},
		{
			icon: "sync",
			label: t("stats.turnover"),
			value: ratioText(stats.turnover, (turns) => turns.toFixed(2)),
		},
	];
	return (
		<>
			<Figures items={figures} tileWidth={140} />
			<Bars
				title={t("stats.bySource")}
				rows={stats.bySource.map((row) => ({ ...row, key: row.source, label: t(`source.${row.source}`) }))}
			/>
			<Bars
				title={t("stats.byStaff")}
				rows={stats.byStaff.map((row) => ({
					...row,
					key: String(row.staffId),
					label: row.staffId ? row.name : t("stats.online"),
				}))}
			/>
		</>
	);
}

export default function Statistics() {
	const { t } = useTranslation();
	const periodState = usePeriod(["today", "week", "thisMonth", "lastMonth"]);
	const { period } = periodState;
	const query = statsQuery(period);
	const stats = useLiveQuery(query, { enabled: Boolean(period), refetchInterval: POLL_MS.slow });
	return (
		<Screen
			title={t("screens.Statistics")}
			subtitle={period ? formatPeriod(period) : " "}
			dataKey={query.queryKey}
		>
			<Page>
				<PeriodPicker state={periodState} />
				{period && (stats.data ? <Results stats={stats.data} /> : <NotLoaded query={stats} />)}
			</Page>
		</Screen>
	);
}
