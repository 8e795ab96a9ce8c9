// A month of service dates. It never touches the device's own zone.
import { addDays, monthOf } from "@reservation-book/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDayCounts, weekOf } from "../../hooks/useDayCounts";
import { useMoment } from "../../hooks/useMoment";
import { formatDay } from "../../utils/format";
import { Button, Dialog, IconButton, Stack, Text } from "../ui";
import DayCell from "./DayCell";

// Always six, so that the arrows stay under the thumb from month to month.
const WEEKS = [0, 1, 2, 3, 4, 5];

export default function CalendarDialog({ date, onChange, onClose }) {
	const { t } = useTranslation();
	const { today } = useMoment();
	const [month, setMonth] = useState(() => monthOf(date));
	const countOn = useDayCounts(month);
	const weeks = WEEKS.map((week) => weekOf(addDays(month.from, week * 7)));

	function handleChoose(day) {
		onChange(day);
		onClose();
	}

	const footer = <Button kind="secondary" label={t("common.today")} onPress={() => handleChoose(today)} />;
	return (
		<Dialog title={t("calendar.title")} width={400} footer={footer} onClose={onClose}>
			<Stack isRow>
				<IconButton
					icon="chevron-back"
					label={t("calendar.monthBefore")}
					onPress={() => setMonth(monthOf(month.from, -1))}
				/>
				<Text variant="heading" isCentred style={styles.share}>
					{formatDay(month.from, "LLLL yyyy")}
				</Text>
				<IconButton
					icon="chevron-forward"
					label={t("calendar.monthAfter")}
					onPress={() => setMonth(monthOf(month.from, 1))}
				/>
			</Stack>
			<Stack gap={2}>
				<Stack isRow gap={0}>
					{weeks[0].map((day) => (
						<Text key={day} variant="section" isCentred style={styles.share}>
							{formatDay(day, "ccc")}
						</Text>
					))}
				</Stack>
				{weeks.map((week) => (
					<Stack key={week[0]} isRow gap={0} style={styles.week}>
						{week.map((day) =>
							day < month.from || day > month.to ? (
								<View key={day} style={styles.share} />
							) : (
								<DayCell
									key={day}
									date={day}
									bookings={countOn(day)}
									isChosen={day === date}
									isToday={day === today}
									onPress={handleChoose}
								/>
							),
						)}
					</Stack>
				))}
			</Stack>
		</Dialog>
	);
}

const styles = StyleSheet.create({ share: { flex: 1 }, week: { minHeight: 44 } });
