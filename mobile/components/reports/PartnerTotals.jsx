// One partner's line of the overview.
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useTheme } from "../../hooks/useTheme";
import { ListRow, Stack, Text } from "../ui";

const COUNTS = ["bookings", "came", "noShows", "cancelled", "unresolved", "covers"];

export default function PartnerTotals({ title, totals, onPress }) {
	const { t } = useTranslation();
	const theme = useTheme();
	return (
		<ListRow title={title} onPress={onPress}>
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
	besideNoChevron: { marginRight: 30 },
	count: { flexGrow: 1, flexBasis: 80 },
	number: { fontSize: 17, fontWeight: "800" },
});
