// The venue's details, for Venue Setup and for Settings.
import { currencyOf, LIMITS, SLOT_STEPS } from "@reservation-book/rules";
import { useMemo } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { countryOf, countryOptions, currencyOptions, zoneOptions } from "../../utils/venueForm";
import { Bound, Card, ChoiceField, SelectField, Stepper, TextField } from "../ui";
import HoursFields from "./HoursFields";

const AS_TYPED = { shouldDirty: true, shouldValidate: true };

/** While the venue `isNew`, its currency follows its country. Later that is only suggested. */
export default function VenueFields({ form, isNew, children, afterHours }) {
	const { t } = useTranslation();
	const { control } = form;
	const [zones, countries] = useMemo(() => [zoneOptions(), countryOptions()], []);

	const [country, currency] = useWatch({ control, name: ["country", "currency"] });
	const usual = currencyOf(country);

	function handleCountry(chosen) {
		form.setValue("country", chosen, AS_TYPED);
		if (isNew && currency === usual) form.setValue("currency", currencyOf(chosen), AS_TYPED);
	}

	function handleZone(timezone) {
		form.setValue("timezone", timezone, AS_TYPED);
		if (countryOf(timezone)) handleCountry(countryOf(timezone));
	}

	return (
		<>
			<Card title={t("venue.details")} gap={16}>
				<Bound control={control} name="name" as={TextField} kind="name" label={t("venue.name")} />
				{children}
				{!isNew && (
					<>
						<Bound
							control={control}
							name="phone"
							as={TextField}
							kind="phone"
							label={t("venue.phone")}
							hint={t("venue.shownToGuests")}
						/>
						<Bound
							control={control}
							name="address"
							as={TextField}
							kind="name"
							label={t("venue.address")}
							hint={t("venue.shownToGuests")}
						/>
					</>
				)}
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
					onChange={handleCountry}
				/>
				<Bound
					control={control}
					name="currency"
					as={SelectField}
					options={currencyOptions()}
					label={t("currency.label")}
					hint={country && currency !== usual ? t("currency.unusual", { usual }) : t("currency.hint")}
				/>
			</Card>
			<HoursFields form={form} />
			{afterHours}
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
