// What a partner's period is worth: its statement, the book's own figure, and the corrections still to be paid.
import { useTranslation } from "react-i18next";
import { useMoney } from "../../hooks/useMoney";
import { namePeriod } from "../../utils/format";
import { CommissionCard } from "../reports";
import { Banner, Button, Card, Text } from "../ui";
import Adjustments, { SumLine } from "./Adjustments";
import StatementCard from "./StatementCard";

/** `monthEnd` is a `useMonthEnd` whose report has loaded. */
export default function PeriodMoney({ monthEnd }) {
	const { t } = useTranslation();
	const money = useMoney();
	const { preview, statements, statement, overlapping, canClose, isRunning } = monthEnd;
	const { totals } = preview.data;
	const waiting = statements.data?.waiting ?? [];
	const corrections = waiting.reduce((sum, { amount }) => sum + amount, 0);
	const periods = overlapping.map(namePeriod).join(", ");
	return (
		<>
			{statement && <StatementCard key={statement.id} statement={statement} />}
			{totals.amount !== null && (!statement || statement.isChanged) && (
				<CommissionCard
					title={statement ? t("report.commissionNow") : t("report.commission")}
					totals={totals}
				>
					{isRunning && <Text variant="small">{t("closing.notOver")}</Text>}
					{periods !== "" && <Text variant="small">{t("closing.overlaps", { periods })}</Text>}
				</CommissionCard>
			)}
			{waiting.length > 0 && (
				<Card title={t("statement.waiting")} gap={8}>
					<Text variant="small">{t("statement.waitingHint")}</Text>
					<Adjustments lines={waiting} />
					<SumLine label={t("statement.adjustments")} value={money(corrections)} />
					{canClose && (
						<SumLine
							isTotal
							label={t("statement.wouldBe")}
							value={money((totals.amount ?? 0) + corrections)}
						/>
					)}
				</Card>
			)}
			{totals.amount !== null && statements.error && !statements.data && (
				<Banner tone="error" title={t("statement.notLoaded")} message={statements.error.message}>
					<Button kind="secondary" label={t("common.retry")} onPress={statements.refetch} />
				</Banner>
			)}
		</>
	);
}
