// The day before, the day itself (which opens the calendar), and the day after.
import { addDays } from "@reservation-book/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useMoment } from "../../hooks/useMoment";
import { formatDay } from "../../utils/format";
import { Button, IconButton, Stack } from "../ui";
import CalendarDialog from "./CalendarDialog";

export default function DayStepper({ date, onChange }) {
	const { t } = useTranslation();
	const { today } = useMoment();
	const [isChoosing, setIsChoosing] = useState(false);
	const dated = formatDay(date, date.slice(0, 4) === today.slice(0, 4) ? "ccc d LLL" : "ccc d LLL yyyy");
	const label = date === today ? t("calendar.today", { day: formatDay(date, "d LLL") }) : dated;
	return (
		<Stack isRow gap={6} style={styles.stepper}>
			<IconButton
				icon="chevron-back"
				label={t("calendar.dayBefore")}
				onPress={() => onChange(addDays(date, -1))}
			/>
			<Stack fills>
				<Button
					kind="secondary"
					label={label}
					aria-label={t("calendar.open", { label })}
					onPress={() => setIsChoosing(true)}
				/>
			</Stack>
			<IconButton
				icon="chevron-forward"
				label={t("calendar.dayAfter")}
				onPress={() => onChange(addDays(date, 1))}
			/>
			{isChoosing && <CalendarDialog date={date} onChange={onChange} onClose={() => setIsChoosing(false)} />}
		</Stack>
	);
}

const styles = StyleSheet.create({ stepper: { flexGrow: 1, flexShrink: 1 } });
