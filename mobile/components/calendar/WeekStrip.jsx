import { addDays } from "@reservation-book/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useDayCounts, weekOf } from "../../hooks/useDayCounts";
import { useMoment } from "../../hooks/useMoment";
import { useScreenSize } from "../../hooks/useScreenSize";
import { Card, IconButton } from "../ui";
import DayCell from "./DayCell";

export default function WeekStrip({ date, onChange }) {
	const { t } = useTranslation();
	const { today } = useMoment();
	const { isPhone } = useScreenSize();
	const days = weekOf(date);
	const countOn = useDayCounts({ from: days[0], to: days.at(-1) });
	const arrow = (icon, label, by) =>
		!isPhone && (
			<IconButton
				isBare
				tone="accent"
				icon={icon}
				label={label}
				onPress={() => onChange(addDays(date, by))}
			/>
		);
	return (
		<Card isRow gap={0} style={styles.strip}>
			{arrow("chevron-back", t("calendar.weekBefore"), -7)}
			{days.map((day) => (
				<DayCell
					key={day}
					showsWeekday
					date={day}
					bookings={countOn(day)}
					isChosen={day === date}
					isToday={day === today}
					onPress={onChange}
				/>
			))}
			{arrow("chevron-forward", t("calendar.weekAfter"), 7)}
		</Card>
	);
}

const styles = StyleSheet.create({ strip: { padding: 4 } });
