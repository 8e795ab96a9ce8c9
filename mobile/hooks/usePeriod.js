import { addDays, monthOf, periodSchema } from "@reservation-book/rules";
import { useState } from "react";
import { useMoment } from "./useMoment";

const PRESETS = {
	today: (today) => ({ from: today, to: today }),
	week: (today) => ({ from: addDays(today, -6), to: today }),
	thisMonth: (today) => monthOf(today),
	lastMonth: (today) => monthOf(today, -1),
};

/**
 * State for `PeriodPicker`. It starts on `start` if given, else on the first of `presets`.
 * `period` is null while a custom one is not valid.
 */
export function usePeriod(presets, start) {
	const { today } = useMoment();
	const [choice, setChoice] = useState(() => {
		if (!start?.from) return { preset: presets[0] };
		const preset = presets.find(
			(name) => PRESETS[name](today).from === start.from && PRESETS[name](today).to === start.to,
		);
		return preset ? { preset } : { preset: "custom", dates: { from: start.from, to: start.to } };
	});
	const dates = choice.dates ?? PRESETS[choice.preset](today);
	const { error } = periodSchema.safeParse(dates);
	return {
		presets,
		preset: choice.preset,
		dates,
		period: error ? null : dates,
		problem: error && { field: error.issues[0].path[0], message: error.issues[0].message },
		choosePreset: (preset) => setChoice(preset === "custom" ? { preset, dates } : { preset }),
		changeDates: (changes) => setChoice({ preset: "custom", dates: { ...dates, ...changes } }),
	};
}
