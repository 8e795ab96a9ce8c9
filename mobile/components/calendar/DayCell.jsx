// One day of the week strip or the calendar, with how many bookings it has.
// A closed day is struck through, and a special day has a dot.
import { hoursOn, specialDayOn } from "@reservation-book/rules";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS } from "../../constants/tokens";
import { useStyles } from "../../hooks/useStyles";
import { useTheme } from "../../hooks/useTheme";
import { useVenue } from "../../hooks/useVenue";
import { t } from "../../src/config/i18n";
import { formatDay } from "../../utils/format";
import { Text, Touch } from "../ui";

function DayCell({ date, bookings, isChosen, isToday, showsWeekday, onPress }) {
	const theme = useTheme();
	const styles = useStyles(stylesFor);
	const accent = isChosen || isToday ? theme.toneOf(theme.accent).text : undefined;
	const { venue } = useVenue();
	const [special, isClosed] = [specialDayOn(date, venue), !hoursOn(date, venue)];
	const spoken = [
		formatDay(date, "cccc d LLLL"),
		isClosed ? t("hours.closed") : special && t("specialDays.otherHours"),
		special?.reason,
		bookings && t("common.bookings", { count: bookings }),
	];
	return (
		<Touch
			role="radio"
			aria-checked={isChosen}
			aria-label={spoken.filter(Boolean).join(", ")}
			onPress={() => onPress(date)}
			style={[styles.cell, isChosen && styles.chosen]}
		>
			{showsWeekday && (
				<Text variant="section" color={accent} maxFontSizeMultiplier={1.2}>
					{formatDay(date, "ccc")}
				</Text>
			)}
			<Text
				variant="strong"
				color={accent}
				tone={isClosed ? "muted" : undefined}
				maxFontSizeMultiplier={1.4}
				style={[isToday && styles.today, isClosed && styles.closed]}
			>
				{Number(date.slice(8))}
			</Text>
			<Text variant="caption" color={theme.toneOf(theme.success).text} maxFontSizeMultiplier={1.2}>
				{bookings || " "}
			</Text>
			{special && <View style={[styles.dot, { backgroundColor: isClosed ? theme.error : theme.amber }]} />}
		</Touch>
	);
}

export default memo(DayCell);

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
		closed: { textDecorationLine: "line-through" },
		dot: { position: "absolute", top: 4, right: 4, width: 6, height: 6, borderRadius: 3 },
		today: { textDecorationLine: "underline" },
	});
