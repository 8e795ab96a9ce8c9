// Labelled bars. `rows` are { key, label, bookings, covers, isLater? }, and a later one has no covers yet.
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStyles } from "../../hooks/useStyles";
import { joinFacts } from "../../utils/format";
import { Stack, Text } from "../ui";

export default function Bars({ rows }) {
	const { t } = useTranslation();
	const styles = useStyles(stylesFor);
	const most = Math.max(1, ...rows.map(({ bookings }) => bookings));
	return (
		<Stack gap={14}>
			{rows.length === 0 && <Text tone="secondary">{t("report.empty")}</Text>}
			{rows.map(({ key, label, bookings, covers, isLater }) => (
				<Stack key={key} gap={6}>
					<Stack wraps gap={4} style={styles.line}>
						<Text variant="strong">{label}</Text>
						<Text variant="small">
							{joinFacts(
								t("common.bookings", { count: bookings }),
								isLater ? t("stats.later") : t("report.covers", { count: covers }),
							)}
						</Text>
					</Stack>
					<View style={styles.track}>
						<View style={[styles.bar, isLater && styles.later, { width: `${(100 * bookings) / most}%` }]} />
					</View>
				</Stack>
			))}
		</Stack>
	);
}

const stylesFor = (theme) =>
	StyleSheet.create({
		line: { justifyContent: "space-between" },
		track: { borderRadius: 3, backgroundColor: theme.border },
		bar: { height: 6, borderRadius: 3, backgroundColor: theme.amber },
		later: { backgroundColor: theme.secondary },
	});
