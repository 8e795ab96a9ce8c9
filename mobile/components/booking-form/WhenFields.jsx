import { LIMITS, MINUTE } from "@reservation-book/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useMoment } from "../../hooks/useMoment";
import { useVenue } from "../../hooks/useVenue";
import { DayStepper } from "../calendar";
import { Bound, Field, Stack, Stepper, TextField, Toggle } from "../ui";
import TimeSlots from "./TimeSlots";

export default function WhenFields({ state: { saving, values, saved, isNow, seating } }) {
	const { t } = useTranslation();
	const { venue } = useVenue();
	const { today } = useMoment();
	const { control, form } = saving;
	const set = (field) => (value) => {
		form.setValue(field, value, { shouldDirty: true, shouldValidate: form.formState.isSubmitted });
		form.clearErrors("time");
	};
	const durationMin = (seating.visit.endAt - seating.visit.startAt) / MINUTE || venue.defaultDurationMin;
	const maySeatNow = !saved && values.source !== "walkin" && (values.date === today || values.seatNow);
	return (
		<>
			{!isNow && saved?.status !== "seated" && (
				<Field label={t("booking.when")}>
					<DayStepper date={values.date} onChange={set("date")} />
					<TimeSlots date={values.date} durationMin={durationMin} seating={seating} onChange={set("time")} />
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

const styles = StyleSheet.create({ pair: { alignItems: "flex-start" } });
