// One day of the week strip or the calendar, with how many bookings it has.
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { RADIUS } from "../../constants/tokens";
import { useStyles } from "../../hooks/useStyles";
import { useTheme } from "../../hooks/useTheme";
import { formatDay } from "../../utils/format";
import { Text, Touch } from "../ui";

export default function DayCell({ date, bookings, isChosen, isToday, showsWeekday, onPress }) {
	const { t } = useTranslation();
	const theme = useTheme();
	const styles = useStyles(stylesFor);
	const accent = isChosen || isToday ? theme.toneOf(theme.accent).text : undefined;
	const day = formatDay(date, "cccc d LLLL");
	return (
		<Touch
			role="radio"
			aria-checked={isChosen}
			aria-label={bookings ? `${day}, ${t("common.bookings", { count: bookings })}` : day}
			onPress={() => onPress(date)}
			style={[styles.cell, isChosen && styles.chosen]}
		>
			{showsWeekday && (
				<Text variant="section" color={accent} maxFontSizeMultiplier={1.2}>
					{formatDay(date, "ccc")}
				</Text>
			)}
			<Text variant="strong" color={accent} maxFontSizeMultiplier={1.4} style={isToday && styles.today}>
				{Number(date.slice(8))}
			</Text>
			<Text variant="caption" color={theme.toneOf(theme.success).text} maxFontSizeMultiplier={1.2}>
				{bookings || " "}
			</Text>
		</Touch>
	);
}

const stylesFor = (theme) =>
	StyleSheet.create({
		cell: {
			flex: 1,
			// Seven must fit the narrowest phone.
			minWidth: 0,
			alignItems: "center",
			justifyContent: "center",
			paddingVertical: 2,
			borderRadius: RADIUS.sm,
			borderWidth: 1,
			borderColor: "transparent",
		},
		chosen: {
			borderColor: theme.toneOf(theme.amber).border,
			backgroundColor: theme.toneOf(theme.amber).fill,
		},
		today: { textDecorationLine: "underline" },
	});
