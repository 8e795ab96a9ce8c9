// One day's opening periods. `problems` are the form's errors for `hours`.
import { MINUTE, MOST_PERIODS, pairsOf } from "@reservation-book/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStyles } from "../../hooks/useStyles";
import { formatElapsed } from "../../utils/format";
import { overnightMinutes, withPeriodAdded } from "../../utils/venueForm";
import { Field, IconButton, Stack, Text, TextField } from "../ui";
import { inputStylesFor } from "../ui/inputStyles";

export default function PeriodFields({ day, leading, hours, problems, onChange }) {
	const { t } = useTranslation();
	const input = useStyles(inputStylesFor);
	const periods = pairsOf(hours);

	function renderPeriod([opens, closes], index) {
		const at = index * 2;
		const name = index === 0 ? day : t("hours.period", { day, number: index + 1 });
		const minutes = overnightMinutes(opens, closes);
		const timeField = (position, spokenLabel) => (
			<TextField
				fills
				kind="time"
				style={[input.box, input.text, styles.time]}
				spokenLabel={spokenLabel}
				aria-invalid={Boolean(problems?.[position])}
				value={hours[position]}
				onChange={(time) => onChange(hours.map((old, other) => (other === position ? time : old)))}
			/>
		);
		return (
			<Field
				key={index}
				error={(problems?.[at] ?? problems?.[at + 1])?.message}
				hint={minutes && t("hours.overnight", { length: formatElapsed(minutes * MINUTE) })}
			>
				<Stack isRow gap={6}>
					{leading && <View style={styles.day}>{index === 0 && leading}</View>}
					{timeField(at, t("hours.opens", { day: name }))}
					<Text tone="secondary">–</Text>
					{timeField(at + 1, t("hours.closes", { day: name }))}
					{index === 0 ? (
						<IconButton
							icon="add"
							label={t("hours.addPeriod", { day })}
							disabled={periods.length === MOST_PERIODS}
							onPress={() => onChange(withPeriodAdded(hours))}
						/>
					) : (
						<IconButton
							icon="close"
							label={t("hours.removePeriod", { day: name })}
							onPress={() => onChange(periods.filter((_, other) => other !== index).flat())}
						/>
					)}
				</Stack>
			</Field>
		);
	}

	if (hours) return <Stack gap={6}>{periods.map(renderPeriod)}</Stack>;
	return (
		<Stack isRow gap={6}>
			<View style={styles.day}>{leading}</View>
			<Text tone="secondary">{t("hours.closed")}</Text>
		</Stack>
	);
}

const styles = StyleSheet.create({
	day: { width: 104 },
	// Two times share a phone's row with the day, so large text needs the padding's room.
	time: { paddingHorizontal: 0, textAlign: "center" },
});
