// A partner's statements but the one `shown`, latest first. One opens its period.
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useMoney } from "../../hooks/useMoney";
import { joinFacts, namePeriod } from "../../utils/format";
import { StateBadge } from "../reports";
import { Button, ListRow, Stack, Text } from "../ui";

const FIRST_SHOWN = 3;

export default function StatementList({ statements, shown, onOpen }) {
	const { t } = useTranslation();
	const money = useMoney();
	const [isWhole, setIsWhole] = useState(false);
	const others = statements.items.filter(({ id }) => id !== shown?.id);
	if (others.length === 0) return null;
	// However old, an unpaid one stays in sight.
	const listed = others.filter(({ paidOn }, at) => isWhole || at < FIRST_SHOWN || !paidOn);
	return (
		<Stack gap={8}>
			<Text variant="section" role="heading">
				{joinFacts(
					t("statement.others"),
					statements.unpaid && t("statement.unpaidInAll", { amount: money(statements.unpaid) }),
				)}
			</Text>
			{listed.map((statement) => (
				<ListRow
					key={statement.id}
					title={joinFacts(namePeriod(statement), money(statement.total))}
					onPress={() => onOpen(statement)}
				>
					<Stack wraps gap={8}>
						<Text variant="small">{t("statement.title", { number: statement.number })}</Text>
						<StateBadge state={statement.state} />
						{statement.isChanged && <StateBadge state="changed" />}
					</Stack>
				</ListRow>
			))}
			{listed.length < others.length && (
				<Button kind="quiet" label={t("common.showMore")} onPress={() => setIsWhole(true)} />
			)}
		</Stack>
	);
}
