// Labelled bars. `rows` are { key, label, bookings, covers }.
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStyles } from "../../hooks/useStyles";
import { joinFacts } from "../../utils/format";
import { Card, Stack, Text } from "../ui";

export default function Bars({ title, rows }) {
	const { t } = useTranslation();
	const styles = useStyles(stylesFor);
	const most = Math.max(...rows.map(({ bookings }) => bookings));
	return (
		<Card title={title} gap={14}>
			{rows.length === 0 && <Text tone="secondary">{t("report.empty")}</Text>}
			{rows.map(({ key, label, bookings, covers }) => (
				<Stack key={key} gap={6}>
					<Stack wraps gap={4} style={styles.line}>
						<Text variant="strong">{label}</Text>
						<Text variant="small">
							{joinFacts(t("common.bookings", { count: bookings }), t("report.covers", { count: covers }))}
						</Text>
					</Stack>
					<View style={styles.track}>
						<View style={[styles.bar, { width: `${(100 * bookings) / most}%` }]} />
					</View>
				</Stack>
			))}
		</Card>
	);
}

const stylesFor = (theme) =>
	StyleSheet.create({
		line: { justifyContent: "space-between" },
		track: { borderRadius: 3, backgroundColor: theme.border },
		bar: { height: 6, borderRadius: 3, backgroundColor: theme.amber },
	});
