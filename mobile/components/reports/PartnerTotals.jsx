// One partner's line of the overview.
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useMoney } from "../../hooks/useMoney";
import { useTheme } from "../../hooks/useTheme";
import { Badge, ListRow, Stack, Text } from "../ui";
import StateBadge from "./StateBadge";

const COUNTS = ["bookings", "came", "noShows", "cancelled", "unresolved", "covers"];

function Owed({ totals: { amount, state, statementId, billsMissing, unpaid } }) {
	const { t } = useTranslation();
	const theme = useTheme();
	const money = useMoney();
	if (amount === null && !statementId && !unpaid) return null;
	return (
		<Stack wraps gap={8} style={styles.owed}>
			{amount !== null && <Text variant="figure">{money(amount)}</Text>}
			{state && <StateBadge state={state} />}
			{billsMissing > 0 && (
				<Badge icon="warning" color={theme.accent} label={t("bill.missing", { count: billsMissing })} />
			)}
			{Boolean(unpaid) && (
				<Badge icon="cash-outline" label={t("statement.unpaid", { amount: money(unpaid) })} />
			)}
		</Stack>
	);
}

export default function PartnerTotals({ title, totals, onPress }) {
	const { t } = useTranslation();
	const theme = useTheme();
	return (
		<ListRow title={title} onPress={onPress}>
			<Owed totals={totals} />
			<Stack wraps gap={6} style={!onPress && styles.besideNoChevron}>
				{COUNTS.map((count) => {
					const color = count === "unresolved" && totals[count] > 0 ? theme.error : undefined;
					return (
						<Stack key={count} gap={0} style={styles.count}>
							<Text variant="strong" color={color} style={styles.number}>
								{totals[count]}
							</Text>
							<Text variant="caption" color={color}>
								{t(`outcome.${count}`)}
							</Text>
						</Stack>
					);
				})}
			</Stack>
		</ListRow>
	);
}

const styles = StyleSheet.create({
	owed: { marginBottom: 4 },
	besideNoChevron: { marginRight: 30 },
	count: { flexGrow: 1, flexBasis: 80 },
	number: { fontSize: 17, fontWeight: "800" },
});
