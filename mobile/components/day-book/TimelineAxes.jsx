// The grid's fixed parts: the hours above, the table names at the left, and the rules between.
import { HOUR } from "@reservation-book/rules";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStyles } from "../../hooks/useStyles";
import { useVenue } from "../../hooks/useVenue";
import { formatTime } from "../../utils/format";
import { GRID, widthOf } from "../../utils/timelineLayout";
import { Text } from "../ui";

const countTo = (length) => Array.from({ length }, (_, at) => at);

export const HourLabels = memo(function HourLabels({ startAt, hours }) {
	const styles = useStyles(stylesFor);
	const { venue } = useVenue();
	return countTo(hours).map((hour) => (
		<Text key={hour} variant="caption" maxFontSizeMultiplier={1.4} style={styles.hour}>
			{formatTime(startAt + hour * HOUR, venue)}
		</Text>
	));
});

export const HourRules = memo(function HourRules({ hours }) {
	const styles = useStyles(stylesFor);
	return countTo(hours * 2).map((half) => (
		<View
			key={half}
			style={[styles.rule, half % 2 === 0 && styles.hourRule, { left: half * GRID.halfHourWidth }]}
		/>
	));
});

export const TableName = memo(function TableName({ table, index }) {
	const { t } = useTranslation();
	const styles = useStyles(stylesFor);
	return (
		<View style={[styles.name, { top: index * GRID.rowHeight }]}>
			<Text variant="label" tone="text" numberOfLines={2} maxFontSizeMultiplier={1.2}>
				{table.label}
			</Text>
			<Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.2}>
				{table.active ? t("table.seats", table) : t("table.removed")}
			</Text>
		</View>
	);
});

const stylesFor = (theme) =>
	StyleSheet.create({
		hour: { width: widthOf(HOUR), paddingLeft: 6, fontWeight: "700" },
		rule: { position: "absolute", top: 0, bottom: 0, width: 1, backgroundColor: theme.rule },
		hourRule: { backgroundColor: theme.border },
		name: {
			position: "absolute",
			left: 0,
			right: 0,
			height: GRID.rowHeight,
			justifyContent: "center",
			paddingLeft: 8,
			borderBottomWidth: 1,
			borderColor: theme.border,
		},
	});
