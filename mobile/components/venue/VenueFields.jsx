// The venue's details, for Venue Setup and for Settings.
import { LIMITS, SLOT_STEPS } from "@reservation-book/rules";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { countryOf, countryOptions, zoneOptions } from "../../utils/venueForm";
import { Bound, Card, ChoiceField, SelectField, Stepper, TextField } from "../ui";
import HoursFields from "./HoursFields";

export default function VenueFields({ form, children }) {
	const { t } = useTranslation();
	const { control } = form;
	const [zones, countries] = useMemo(() => [zoneOptions(), countryOptions()], []);

	function handleZone(timezone) {
		const options = { shouldDirty: true, shouldValidate: true };
		form.setValue("timezone", timezone, options);
		if (countryOf(timezone)) form.setValue("country", countryOf(timezone), options);
	}

	return (
		<>
			<Card title={t("venue.details")} gap={16}>
				<Bound control={control} name="name" as={TextField} kind="name" label={t("venue.name")} />
				{children}
				<Bound
					control={control}
					name="timezone"
					as={SelectField}
					options={zones}
					label={t("venue.zone")}
					onChange={handleZone}
				/>
				<Bound
					control={control}
					name="country"
					as={SelectField}
					options={countries}
					label={t("venue.country")}
					hint={t("venue.countryHint")}
				/>
			</Card>
			<HoursFields form={form} />
			<Card title={t("venue.bookings")} gap={16}>
				<Bound
					control={control}
					name="defaultDurationMin"
					as={Stepper}
					label={t("venue.visit")}
					min={LIMITS.minDurationMin}
					max={LIMITS.maxDurationMin}
					step={15}
				/>
				<Bound
					control={control}
					name="slotStepMin"
					as={ChoiceField}
					label={t("venue.step")}
					options={SLOT_STEPS.map((minutes) => ({ value: minutes, label: t("time.minutes", { minutes }) }))}
				/>
			</Card>
		</>
	);
}
