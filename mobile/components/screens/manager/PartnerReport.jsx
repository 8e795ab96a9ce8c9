// One partner's period: what is still open, what it is worth, its statement and files, and every row.
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useBillRun } from "../../../hooks/useBillRun";
import { useBills } from "../../../hooks/useBills";
import { useMonthEnd } from "../../../hooks/useMonthEnd";
import { useKeptPeriod } from "../../../hooks/usePeriod";
import { useVenue } from "../../../hooks/useVenue";
import { formatPeriod } from "../../../utils/format";
import { PeriodPicker } from "../../calendar";
import { CheckTheirList } from "../../matching";
import { UncreditedRequests } from "../../numbers";
import {
	BillField,
	CommissionCard,
	ExportButtons,
	FilesMade,
	MissingBills,
	ReportRow,
	Totals,
	UnresolvedRow,
	UnsavedBills,
} from "../../reports";
import { MonthEndButton, PeriodMoney, StatementList } from "../../statements";
import { Banner, Button, Card, List, Screen, Stack, Text } from "../../ui";

// The rest come up as these are settled.
const UNRESOLVED_SHOWN = 20;

function Unresolved({ rows }) {
	const { t } = useTranslation();
	const unresolved = rows.filter((row) => row.unresolved);
	if (unresolved.length === 0) return null;
	return (
		<Banner title={t("report.unresolved", { count: unresolved.length })} message={t("report.unresolvedHint")}>
			{unresolved.slice(0, UNRESOLVED_SHOWN).map((row) => (
				<UnresolvedRow key={row.id} row={row} />
			))}
		</Banner>
	);
}

export default function PartnerReport({ route: { params } }) {
	const { t } = useTranslation();
	const { partnerName } = useVenue();
	const { partnerId } = params;
	const periodState = useKeptPeriod(["lastMonth", "thisMonth"]);
	const { period } = periodState;
	const monthEnd = useMonthEnd(partnerId, period);
	const { report, preview, statements, statement } = monthEnd;
	const { rows, totals, exports } = preview.data ?? {};
	const bills = useBills();
	const run = useBillRun(rows);
	// A list with a new key starts at its top.
	const [openedId, setOpenedId] = useState(null);
	const hasMonthEnd = Boolean(statement) || monthEnd.canClose;

	function handleOpen(other) {
		periodState.choosePeriod(other);
		setOpenedId(other.id);
	}

	function handleEndRun() {
		bills.saveAll();
		run.end();
	}

	const header = (
		<Stack gap={16}>
			<PeriodPicker state={periodState} />
			{rows && (
				<>
					<Unresolved rows={rows} />
					<UncreditedRequests period={period} partnerId={partnerId} />
					<MissingBills rows={rows} onFill={run.start} />
					<PeriodMoney monthEnd={monthEnd} />
					<Totals totals={totals} />
					{statements.data && (
						<StatementList statements={statements.data} shown={statement} onOpen={handleOpen} />
					)}
					{hasMonthEnd && (
						<Card title={t("report.ownFile")}>
							<ExportButtons kind="secondary" report={report} />
						</Card>
					)}
					{(!hasMonthEnd || exports.length > 0) && <FilesMade files={exports} rows={rows} />}
					<CheckTheirList partnerId={partnerId} period={period} />
					<Text variant="section" role="heading">
						{t("outcome.bookings")}
					</Text>
				</>
			)}
		</Stack>
	);

	function mainAction() {
		if (bills.failed.length > 0) return <UnsavedBills bills={bills} />;
		if (run.firstId) return <Button kind="secondary" label={t("bill.showAll")} onPress={handleEndRun} />;
		if (!hasMonthEnd) return <ExportButtons report={report} />;
		return (
			<MonthEndButton statement={statement} partnerId={partnerId} period={period} saveBills={bills.saveAll} />
		);
	}

	return (
		<Screen
			title={partnerName(partnerId) ?? t("source.partner")}
			subtitle={period ? formatPeriod(period) : " "}
			footer={mainAction()}
		>
			<List
				key={run.firstId ?? `all ${openedId}`}
				// Android would detach a bill that is out of sight, and the cursor could not go on to it.
				removeClippedSubviews={false}
				query={preview}
				items={report ? (run.shown ?? null) : []}
				header={
					run.firstId ? totals && <CommissionCard title={t("report.commission")} totals={totals} /> : header
				}
				renderRow={(row) => (
					<ReportRow row={row} actions={row.needsBill && <BillField row={row} bills={bills} run={run} />} />
				)}
				empty={report && <Text tone="secondary">{t("report.empty")}</Text>}
			/>
		</Screen>
	);
}
