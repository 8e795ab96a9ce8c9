import { useTranslation } from "react-i18next";
import { POLL_MS } from "../../../constants/tokens";
import { useLiveQuery } from "../../../hooks/useLiveQuery";
import { useMoment } from "../../../hooks/useMoment";
import { usePeriod } from "../../../hooks/usePeriod";
import { statsQuery } from "../../../services/reports";
import { formatPeriod } from "../../../utils/format";
import { PeriodPicker } from "../../calendar";
import { Bars, Comparison, DayBars, Headline } from "../../statistics";
import { Card, NotLoaded, Page, Screen } from "../../ui";

function Results({ stats }) {
	const { t } = useTranslation();
	const { today } = useMoment();
	return (
		<>
			<Headline stats={stats} today={today} />
			{stats.byDay.length > 1 && <DayBars byDay={stats.byDay} today={today} />}
			{stats.comparison && <Comparison {...stats.comparison} today={today} />}
			<Card title={t("stats.bySource")}>
				<Bars
					rows={stats.bySource.map((row) => ({ ...row, key: row.source, label: t(`source.${row.source}`) }))}
				/>
			</Card>
			<Card title={t("stats.byStaff")}>
				<Bars
					rows={stats.byStaff.map((row) => ({
						...row,
						key: String(row.staffId),
						label: row.staffId ? row.name : t("stats.online"),
					}))}
				/>
			</Card>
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
