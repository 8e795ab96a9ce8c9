// From when until when, with the usual lengths one tap away and the result in words.
import { HOUR } from "@reservation-book/rules";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useVenue } from "../../hooks/useVenue";
import { endFields, endOfDay, formatBlockSpan, typedSpan } from "../../utils/blocks";
import { Bound, Choices, DateField, Fact, Stack, TextField } from "../ui";

function MomentFields({ control, name, dateProps, timeLabel }) {
	return (
		<Stack isRow style={styles.moment}>
			<View style={styles.date}>
				<Bound control={control} name={`${name}Date`} as={DateField} {...dateProps} />
			</View>
			<View style={styles.time}>
				<Bound control={control} name={`${name}Time`} as={TextField} kind="time" label={timeLabel} />
			</View>
		</Stack>
	);
}

export default function BlockSpanFields({ form }) {
	const { t } = useTranslation();
	const { venue } = useVenue();
	const { control } = form;
	const typed = useWatch({ control });
	const span = typedSpan(typed, venue);

	function set(fields) {
		for (const [name, value] of Object.entries(fields)) form.setValue(name, value, { shouldDirty: true });
		if (form.formState.isSubmitted) form.trigger();
	}

	// A block within one date moves with it.
	const changeStartDate = (startDate) =>
		set({ startDate, ...(typed.endDate === typed.startDate && { endDate: startDate }) });

	function usualEnds() {
		const day = { value: endOfDay(span.startAt, venue), label: t("blocks.restOfDay") };
		const hours = [1, 2].map((hours) => ({
			value: span.startAt + hours * HOUR,
			label: t("time.hours", { hours }),
		}));
		return [...hours.filter(({ value }) => value !== day.value), day];
	}

	return (
		<>
			<MomentFields
				control={control}
				name="start"
				dateProps={{ label: t("blocks.startDate"), onChange: changeStartDate }}
				timeLabel={t("blocks.startTime")}
			/>
			<MomentFields
				control={control}
				name="end"
				dateProps={{ label: t("blocks.endDate") }}
				timeLabel={t("blocks.endTime")}
			/>
			{span.startAt !== null && (
				<Choices
					label={t("blocks.length")}
					options={usualEnds()}
					value={span.endAt}
					onChange={(endAt) => set(endFields(typed, endAt, venue))}
				/>
			)}
			{span.startAt !== null && span.endAt > span.startAt && (
				<Fact icon="time-outline" variant="small">
					{formatBlockSpan(span, venue)}
				</Fact>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	moment: { alignItems: "flex-start" },
	date: { flex: 3, minWidth: 0 },
	time: { flex: 2, minWidth: 0 },
});
