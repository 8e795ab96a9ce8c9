// A closed period with its frozen figures, and what has become of it.
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAction } from "../../hooks/useAction";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useMoney } from "../../hooks/useMoney";
import { useVenue } from "../../hooks/useVenue";
import { statementFile, statementQuery, withdrawStatement } from "../../services/statements";
import { askFirst } from "../../src/stores/useOverlayStore";
import { formatDate, formatMoment, joinFacts } from "../../utils/format";
import { FileButtons } from "../files";
import { StateBadge, Working } from "../reports";
import { Banner, Button, Card, Divider, NotLoaded, Stack, Text } from "../ui";
import Adjustments, { SumLine } from "./Adjustments";
import MarkDialog from "./MarkDialog";

const MARKS = ["sentOn", "paidOn"];

function WithdrawButton({ statement }) {
	const { t } = useTranslation();
	const { number, sentOn } = statement;
	const { run, isRunning } = useAction(async () => {
		const isSure = await askFirst({
			title: t("statement.askWithdraw", { number }),
			message: sentOn ? t("statement.withdrawSentHint") : t("statement.withdrawHint"),
			label: t("statement.withdraw"),
		});
		if (isSure) await withdrawStatement(statement);
	});
	return <Button writes kind="quiet" label={t("statement.withdraw")} disabled={isRunning} onPress={run} />;
}

export default function StatementCard({ statement }) {
	const { t } = useTranslation();
	const { venue } = useVenue();
	const money = useMoney();
	const [mark, setMark] = useState(null);
	const { id, number, billsMissing, total } = statement;
	const frozen = useLiveQuery(statementQuery(id), { refetchInterval: false });
	return (
		<Card title={t("statement.title", { number })} action={<StateBadge state={statement.state} />}>
			<SumLine
				isTotal
				label={total < 0 ? t("statement.owedToUs") : t("statement.total")}
				value={money(total)}
			/>
			<Text variant="small">
				{joinFacts(
					t("statement.closedAt", { moment: formatMoment(statement.closedAt, venue) }),
					billsMissing > 0 && t("bill.missing", { count: billsMissing }),
				)}
			</Text>
			{frozen.data ? (
				<Working working={frozen.data.working} currency={statement.currency} />
			) : (
				<NotLoaded query={frozen} />
			)}
			{frozen.data?.lines.length > 0 && (
				<Stack gap={8}>
					<SumLine label={t("statement.amount")} value={money(statement.amount)} />
					<SumLine label={t("statement.adjustments")} value={money(statement.adjustments)} />
					<Adjustments lines={frozen.data.lines} />
				</Stack>
			)}
			{statement.isChanged && (
				<Banner title={t("statementState.changed")} message={t("statement.changedHint")} />
			)}
			<Stack wraps gap={8}>
				{MARKS.map((name) => (
					<Button
						key={name}
						fills
						writes
						kind="secondary"
						icon={statement[name] ? "checkmark" : undefined}
						label={
							statement[name]
								? t(`statement.${name}.done`, { day: formatDate(statement[name]) })
								: t(`statement.${name}.mark`)
						}
						onPress={() => setMark(name)}
					/>
				))}
			</Stack>
			<Divider />
			<FileButtons kind="secondary" fetchFile={(options) => statementFile(id, options)} />
			{statement.canWithdraw && <WithdrawButton statement={statement} />}
			{mark && <MarkDialog statement={statement} name={mark} onClose={() => setMark(null)} />}
		</Card>
	);
}
