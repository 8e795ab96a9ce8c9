import { HOUR, serviceDateOf, serviceDaySpan, wallClock } from "@reservation-book/rules";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useMoment } from "../../hooks/useMoment";
import { useSavingForm } from "../../hooks/useSavingForm";
import { useVenue } from "../../hooks/useVenue";
import { addBlock } from "../../services/blocks";
import { blockFormSchema, typedInstant } from "../../utils/blocks";
import { newId } from "../../utils/newId";
import { Bound, Choices, DateField, FormDialog, Stack, TextField } from "../ui";
import BlockedTablesField from "./BlockedTablesField";

const endOfDay = (instant, venue) => serviceDaySpan(serviceDateOf(instant, venue), venue).endAt;

function MomentFields({ control, name, dateLabel, timeLabel }) {
	return (
		<Stack isRow style={styles.moment}>
			<View style={styles.date}>
				<Bound control={control} name={`${name}Date`} as={DateField} label={dateLabel} />
			</View>
			<View style={styles.time}>
				<Bound control={control} name={`${name}Time`} as={TextField} kind="time" label={timeLabel} />
			</View>
		</Stack>
	);
}

function UsualLengths({ form }) {
	const { t } = useTranslation();
	const { venue } = useVenue();
	const { startDate, startTime, endDate, endTime } = useWatch({ control: form.control });
	const startAt = typedInstant(startDate, startTime, venue);
	if (startAt === null) return null;

	function chooseEnd(endAt) {
		const { date, time } = wallClock(endAt, venue.timezone);
		const options = { shouldValidate: form.formState.isSubmitted };
		form.setValue("endDate", date, options);
		form.setValue("endTime", time, options);
	}

	const hours = [1, 2].map((hours) => ({ value: startAt + hours * HOUR, label: t("time.hours", { hours }) }));
	const day = { value: endOfDay(startAt, venue), label: t("blocks.restOfDay") };
	return (
		<Choices
			label={t("blocks.length")}
			options={[...hours.filter(({ value }) => value !== day.value), day]}
			value={typedInstant(endDate, endTime, venue)}
			onChange={chooseEnd}
		/>
	);
}

/** `onAdded` gets the bookings that the new block catches. */
export default function AddBlockDialog({ hallId, onAdded, onClose }) {
	const { t } = useTranslation();
	const { venue } = useVenue();
	const { now } = useMoment();
	const [id] = useState(newId);
	const [start, end] = [now, endOfDay(now, venue)].map((instant) => wallClock(instant, venue.timezone));
	const saving = useSavingForm({
		schema: blockFormSchema(venue, now),
		defaultValues: {
			tableIds: [],
			startDate: start.date,
			startTime: start.time,
			endDate: end.date,
			endTime: end.time,
			reason: "",
		},
		save: (block) => addBlock({ id, ...block }).then(onAdded),
	});
	const { control, form } = saving;
	return (
		<FormDialog
			title={t("blocks.add")}
			subtitle={t("blocks.meaning")}
			saving={saving}
			saveLabel={t("blocks.save")}
			onClose={onClose}
		>
			<Bound control={control} name="tableIds" as={BlockedTablesField} hallId={hallId} />
			<MomentFields
				control={control}
				name="start"
				dateLabel={t("blocks.startDate")}
				timeLabel={t("blocks.startTime")}
			/>
			<UsualLengths form={form} />
			<MomentFields
				control={control}
				name="end"
				dateLabel={t("blocks.endDate")}
				timeLabel={t("blocks.endTime")}
			/>
			<Bound control={control} name="reason" as={TextField} label={t("blocks.reason")} />
		</FormDialog>
	);
}

const styles = StyleSheet.create({
	moment: { alignItems: "flex-start" },
	date: { flex: 3, minWidth: 0 },
	time: { flex: 2, minWidth: 0 },
});
