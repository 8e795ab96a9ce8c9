import { LIMITS, WEEKDAYS } from "@reservation-book/rules";
import { useState } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { commonestHours, daysUnlike } from "../../utils/venueForm";
import { Card, Chip, Text, Toggle } from "../ui";
import OptionalNumberField from "./OptionalNumberField";
import PeriodFields from "./PeriodFields";

const USUAL_LAST_SEATING_MIN = 60;

const each = (days, hoursOf) => Object.fromEntries(days.map((day) => [day, hoursOf(day)]));

export default function HoursFields({ form }) {
	const { t } = useTranslation();
	const hours = useWatch({ control: form.control, name: "hours" });
	const { errors, isSubmitted, isDirty } = useFormState({ control: form.control });
	const areDaysAlike = daysUnlike(hours, commonestHours(hours)).length === 0;
	const [isSameEveryDay, setIsSameEveryDay] = useState(areDaysAlike);
	// The days' own hours, which come back when the switch is turned off again.
	const [setAside, setSetAside] = useState({});
	// A colleague has given a day its own hours, which one row would hide.
	if (isSameEveryDay && !areDaysAlike) {
		setIsSameEveryDay(false);
		setSetAside({});
	}
	const asideNames = Object.keys(setAside).map((day) => t(`weekday.${day}`));

	const change = (changed) =>
		form.setValue("hours", { ...hours, ...changed }, { shouldDirty: true, shouldValidate: isSubmitted });

	function handleSame(isOn) {
		const shared = commonestHours(hours);
		setIsSameEveryDay(isOn);
		setSetAside(isOn ? each(daysUnlike(hours, shared), (day) => hours[day]) : {});
		change(isOn ? each(WEEKDAYS, () => shared) : setAside);
	}

	function renderRow(days) {
		const own = hours[days[0]];
		const day = isSameEveryDay ? t("hours.everyDay") : t(`weekday.${days[0]}`);
		const setHours = (changed) => change(each(days, () => changed));
		const leading = isSameEveryDay ? (
			<Text variant="strong">{day}</Text>
		) : (
			<Chip
				role="checkbox"
				label={day}
				isChosen={Boolean(own)}
				onPress={() => setHours(own ? null : commonestHours(hours))}
			/>
		);
		const problems = errors.hours?.[days[0]];
		return (
			<PeriodFields
				key={days[0]}
				day={day}
				leading={leading}
				hours={own}
				problems={problems}
				onChange={setHours}
			/>
		);
	}

	return (
		<Card title={t("hours.title")}>
			<Toggle
				label={t("hours.same")}
				hint={isDirty && asideNames.length > 0 && t("hours.replaces", { days: asideNames.join(", ") })}
				value={isSameEveryDay}
				onChange={handleSame}
			/>
			{isSameEveryDay ? renderRow(WEEKDAYS) : WEEKDAYS.map((day) => renderRow([day]))}
			<Text variant="small" tone="muted">
				{t("hours.hint")}
				{!isSameEveryDay && ` ${t("hours.closeHint")}`}
			</Text>
			<OptionalNumberField
				control={form.control}
				name="lastSeatingMin"
				usual={USUAL_LAST_SEATING_MIN}
				switchLabel={t("hours.lastSeating")}
				hintOn={t("hours.lastSeatingOn")}
				hintOff={t("hours.lastSeatingOff")}
				label={t("hours.lastSeatingMin")}
				min={0}
				max={LIMITS.maxDurationMin}
				step={15}
			/>
		</Card>
	);
}
