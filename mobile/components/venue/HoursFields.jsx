import { WEEKDAYS } from "@reservation-book/rules";
import { useState } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { USUAL_HOURS } from "../../utils/venueForm";
import { Card, Chip, Field, Stack, Text, TextField, Toggle } from "../ui";

const allAlike = (hours) => WEEKDAYS.every((day) => hours[day] && String(hours[day]) === String(hours.mon));

export default function HoursFields({ form }) {
	const { t } = useTranslation();
	const hours = useWatch({ control: form.control, name: "hours" });
	const { errors, isSubmitted } = useFormState({ control: form.control });
	const [isSameEveryDay, setIsSameEveryDay] = useState(() => allAlike(hours));

	function setHours(days, span) {
		const changed = Object.fromEntries(days.map((day) => [day, span]));
		form.setValue("hours", { ...hours, ...changed }, { shouldDirty: true, shouldValidate: isSubmitted });
	}

	function handleSame(isOn) {
		setIsSameEveryDay(isOn);
		if (isOn) setHours(WEEKDAYS, WEEKDAYS.map((day) => hours[day]).find(Boolean) ?? USUAL_HOURS);
	}

	function renderRow(days) {
		const [span, problems] = [hours[days[0]], errors.hours?.[days[0]]];
		const day = isSameEveryDay ? t("hours.everyDay") : t(`weekday.${days[0]}`);
		const timeField = (end, spokenLabel) => (
			<TextField
				fills
				kind="time"
				spokenLabel={spokenLabel}
				value={span[end]}
				onChange={(time) => setHours(days, end ? [span[0], time] : [time, span[1]])}
			/>
		);
		return (
			<Field key={days[0]} error={(problems?.[0] ?? problems?.[1])?.message}>
				<Stack isRow gap={8}>
					{isSameEveryDay ? (
						<Text variant="strong" style={styles.day}>
							{day}
						</Text>
					) : (
						<Chip
							role="checkbox"
							label={day}
							isChosen={Boolean(span)}
							onPress={() => setHours(days, span ? null : USUAL_HOURS)}
							style={styles.day}
						/>
					)}
					{span ? (
						<>
							{timeField(0, t("hours.opens", { day }))}
							<Text tone="secondary">–</Text>
							{timeField(1, t("hours.closes", { day }))}
						</>
					) : (
						<Text tone="secondary">{t("hours.closed")}</Text>
					)}
				</Stack>
			</Field>
		);
	}

	return (
		<Card title={t("hours.title")}>
			<Toggle label={t("hours.same")} value={isSameEveryDay} onChange={handleSame} />
			{isSameEveryDay ? renderRow(WEEKDAYS) : WEEKDAYS.map((day) => renderRow([day]))}
			<Text variant="small" tone="muted">
				{t("hours.hint")}
				{!isSameEveryDay && ` ${t("hours.closeHint")}`}
			</Text>
		</Card>
	);
}

const styles = StyleSheet.create({ day: { width: 104 } });
