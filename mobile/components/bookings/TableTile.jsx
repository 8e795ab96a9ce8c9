import { StyleSheet } from "react-native";
import { RADIUS } from "../../constants/tokens";
import { useStyles } from "../../hooks/useStyles";
import { useTheme } from "../../hooks/useTheme";
import { t } from "../../src/config/i18n";
import { joinFacts } from "../../utils/format";
import { Text, Touch } from "../ui";

/** `caution` says why a table that is not taken should still be thought twice about. */
export default function TableTile({ table, hallName, isChosen, isTaken, caution, onPress }) {
	const theme = useTheme();
	const styles = useStyles(stylesFor);
	const caption = isTaken ? t("table.taken") : (caution ?? t("table.seats", table));
	const captionColor = isTaken ? theme.error : caution && theme.accent;
	return (
		<Touch
			role="checkbox"
			aria-checked={isChosen}
			aria-label={joinFacts(table.label, caption, hallName)}
			onPress={onPress}
			style={[styles.tile, captionColor && styles.taken, isChosen && styles.chosen]}
		>
			<Text
				variant="strong"
				color={isChosen ? theme.toneOf(theme.accent).text : undefined}
				tone={isTaken ? "secondary" : "text"}
				numberOfLines={1}
			>
				{table.label}
			</Text>
			<Text
				variant="caption"
				color={captionColor && theme.toneOf(captionColor).text}
				tone={isChosen ? "text" : undefined}
			>
				{caption}
			</Text>
			{Boolean(hallName) && (
				<Text variant="caption" tone={isChosen ? "text" : undefined} numberOfLines={1}>
					{hallName}
				</Text>
			)}
		</Touch>
	);
}

const stylesFor = (theme) =>
	StyleSheet.create({
		tile: {
			minWidth: 74,
			maxWidth: 150,
			alignItems: "center",
			paddingVertical: 8,
			paddingHorizontal: 8,
			borderRadius: RADIUS.sm,
			borderWidth: 2,
			borderColor: theme.border,
			backgroundColor: theme.raised,
		},
		taken: { borderStyle: "dashed", backgroundColor: "transparent" },
		chosen: { borderColor: theme.accent, backgroundColor: theme.toneOf(theme.amber).fill },
	});
