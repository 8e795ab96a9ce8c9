import { useState } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useMoment } from "../../hooks/useMoment";
import { useSavingForm } from "../../hooks/useSavingForm";
import { useVenue } from "../../hooks/useVenue";
import { addSpecialDay, editSpecialDay, removeSpecialDay } from "../../services/venue";
import { namePeriod } from "../../utils/format";
import { newId } from "../../utils/newId";
import { commonestHours, specialDayFormSchema } from "../../utils/venueForm";
import { Bound, DateField, FormDialog, RemoveButton, Stack, TextField, Toggle } from "../ui";
import PeriodFields from "./PeriodFields";

/** `day` is empty for a new one. `onDone` gets the bookings that the change leaves outside. */
export default function SpecialDayDialog({ day, onDone, onClose }) {
	const { t } = useTranslation();
	const { venue } = useVenue();
	const { today } = useMoment();
	const [id] = useState(() => day.id ?? newId());
	const [openHours, setOpenHours] = useState(() => day.hours ?? commonestHours(venue.hours));
	const saving = useSavingForm({
		schema: specialDayFormSchema,
		defaultValues: {
			from: day.from ?? today,
			to: day.to ?? today,
			hours: day.hours ?? null,
			reason: day.reason ?? "",
		},
		follows: Boolean(day.id),
		async save(values) {
			const saved = day.id ? editSpecialDay(id, saving.changedOf(values)) : addSpecialDay({ ...values, id });
			onDone((await saved).affected);
		},
	});
	const { form, control } = saving;
	const [from, to, hours] = useWatch({ control, name: ["from", "to", "hours"] });
	const { errors, isSubmitted } = useFormState({ control });
	const set = (name, value) => form.setValue(name, value, { shouldDirty: true, shouldValidate: isSubmitted });

	// One day stays one day while its date is chosen.
	function handleFrom(date) {
		set("from", date);
		set("to", to === from ? date : to);
	}

	function handleHours(changed) {
		setOpenHours(changed);
		set("hours", changed);
	}

	const removal = day.id && (
		<RemoveButton
			label={t("specialDays.remove")}
			question={t("specialDays.removeQuestion", { dates: namePeriod(day) })}
			message={t("specialDays.removeMessage")}
			onRemove={async () => onDone((await removeSpecialDay(id)).affected)}
		/>
	);
	return (
		<FormDialog title={t("specialDays.one")} saving={saving} otherAction={removal} onClose={onClose}>
			<Stack isRow style={styles.dates}>
				<Bound
					fills
					control={control}
					name="from"
					as={DateField}
					label={t("specialDays.from")}
					onChange={handleFrom}
				/>
				<Bound fills control={control} name="to" as={DateField} label={t("specialDays.to")} />
			</Stack>
			<Toggle
				label={t("specialDays.closed")}
				value={!hours}
				onChange={(isClosed) => set("hours", isClosed ? null : openHours)}
			/>
			{hours && (
				<PeriodFields
					day={t("specialDays.one")}
					hours={hours}
					problems={errors.hours}
					onChange={handleHours}
				/>
			)}
			<Bound control={control} name="reason" as={TextField} label={t("specialDays.reason")} />
		</FormDialog>
	);
}

const styles = StyleSheet.create({ dates: { alignItems: "flex-start" } });
