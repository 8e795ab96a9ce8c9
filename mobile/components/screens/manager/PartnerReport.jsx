// One partner's period: what is still open, the totals, the files made, and every row.
import { useTranslation } from "react-i18next";
import { POLL_MS } from "../../../constants/tokens";
import { useLiveQuery } from "../../../hooks/useLiveQuery";
import { usePeriod } from "../../../hooks/usePeriod";
import { useVenue } from "../../../hooks/useVenue";
import { reportQuery } from "../../../services/reports";
import { formatPeriod } from "../../../utils/format";
import { PeriodPicker } from "../../calendar";
import { SeparatorChoice } from "../../files";
import { ExportButtons, FilesMade, ReportRow, Totals, UnresolvedRow } from "../../reports";
import { Banner, List, Screen, Stack, Text } from "../../ui";

// The rest come up as these are settled.
const UNRESOLVED_SHOWN = 20;

const renderRow = (row) => <ReportRow row={row} />;

export default function PartnerReport({ route: { params } }) {
	const { t } = useTranslation();
	const { partnerName } = useVenue();
	const periodState = usePeriod(["lastMonth", "thisMonth"], params);
	const { period } = periodState;
	const report = period && { type: "partner", partnerId: params.partnerId, ...period };
	const preview = useLiveQuery(reportQuery(report), {
		enabled: Boolean(report),
		refetchInterval: POLL_MS.slow,
	});
	const { rows, totals, exports } = preview.data ?? {};
	const unresolved = rows?.filter((row) => row.unresolved) ?? [];

	const header = (
		<Stack gap={16}>
			<PeriodPicker state={periodState} />
			{unresolved.length > 0 && (
				<Banner
					title={t("report.unresolved", { count: unresolved.length })}
					message={t("report.unresolvedHint")}
				>
					{unresolved.slice(0, UNRESOLVED_SHOWN).map((row) => (
						<UnresolvedRow key={row.id} row={row} />
					))}
				</Banner>
			)}
			{rows && (
				<>
					<Totals totals={totals} />
					<FilesMade files={exports} rows={rows} />
					<SeparatorChoice />
					<Text variant="section" role="heading">
						{t("outcome.bookings")}
					</Text>
				</>
			)}
		</Stack>
	);
	return (
		<Screen
			title={partnerName(params.partnerId) ?? t("source.partner")}
			subtitle={period ? formatPeriod(period) : " "}
			footer={<ExportButtons report={report} />}
		>
			<List
				query={preview}
				items={report ? (rows ?? null) : []}
				header={header}
				renderRow={renderRow}
				empty={report && <Text tone="secondary">{t("report.empty")}</Text>}
			/>
		</Screen>
	);
}
