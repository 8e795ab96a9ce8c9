import { LIMITS, MINUTE } from "@reservation-book/rules";
import { memo, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useMoment } from "../../hooks/useMoment";
import { useVenue } from "../../hooks/useVenue";
import { DayStepper } from "../calendar";
import { Bound, Field, Stack, Stepper, TextField, Toggle } from "../ui";
import TimeSlots from "./TimeSlots";

const setterOf = (form, field) => (value) => {
	form.setValue(field, value, { shouldDirty: true, shouldValidate: form.formState.isSubmitted });
	form.clearErrors("time");
};

function WhenFields({ form, values, saved, isNow, seating }) {
	const { t } = useTranslation();
	const { venue } = useVenue();
	const { today } = useMoment();
	const { control } = form;
	const [setDate, setTime] = useMemo(() => [setterOf(form, "date"), setterOf(form, "time")], [form]);
	const durationMin = (seating.visit.endAt - seating.visit.startAt) / MINUTE || venue.defaultDurationMin;
	const maySeatNow = !saved && values.source !== "walkin" && (values.date === today || values.seatNow);
	return (
		<>
			{!isNow && saved?.status !== "seated" && (
				<Field label={t("booking.when")}>
					<DayStepper date={values.date} onChange={setDate} />
					<TimeSlots date={values.date} durationMin={durationMin} seating={seating} onChange={setTime} />
				</Field>
			)}
			<Stack isRow style={styles.pair}>
				{!isNow && (
					<Bound control={control} name="time" as={TextField} fills kind="time" label={t("booking.start")} />
				)}
				<Bound
					control={control}
					name="durationMin"
					as={Stepper}
					fills
					label={t("booking.duration")}
					min={LIMITS.minDurationMin}
					max={LIMITS.maxDurationMin}
					step={15}
				/>
			</Stack>
			{maySeatNow && <Bound control={control} name="seatNow" as={Toggle} label={t("booking.seatNow")} />}
		</>
	);
}

export default memo(WhenFields);

const styles = StyleSheet.create({ pair: { alignItems: "flex-start" } });
