// Draws a `usePeriod`.
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Choices, DateField, Stack } from "../ui";

export default function PeriodPicker({ state }) {
	const { t } = useTranslation();
	const { presets, preset, dates, problem, choosePreset, changeDates } = state;
	const dateField = (end) => (
		<DateField
			fills
			label={t(`period.${end}`)}
			value={dates[end]}
			error={problem?.field === end && problem.message}
			onChange={(date) => changeDates({ [end]: date })}
		/>
	);
	return (
		<Stack>
			<Choices
				label={t("period.title")}
				options={[...presets, "custom"].map((value) => ({ value, label: t(`period.${value}`) }))}
				value={preset}
				onChange={choosePreset}
			/>
			{preset === "custom" && (
				<Stack isRow style={styles.dates}>
					{dateField("from")}
					{dateField("to")}
				</Stack>
			)}
		</Stack>
	);
}

const styles = StyleSheet.create({ dates: { alignItems: "flex-start" } });
