import { useNavigation, useRoute } from "@react-navigation/native";
import { addDays, monthOf, periodSchema } from "@reservation-book/rules";
import { useEffect, useState } from "react";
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
	function choiceOf({ from, to = "" }) {
		const preset = presets.find(
			(name) => PRESETS[name](today).from === from && PRESETS[name](today).to === to,
		);
		return preset ? { preset } : { preset: "custom", dates: { from, to } };
	}
	const [choice, setChoice] = useState(() => (start?.from ? choiceOf(start) : { preset: presets[0] }));
	const dates = choice.dates ?? PRESETS[choice.preset](today);
	const { error } = periodSchema.safeParse(dates);
	return {
		presets,
		preset: choice.preset,
		dates,
		period: error ? null : dates,
		problem: error && { field: error.issues[0].path[0], message: error.issues[0].message },
		choosePreset: (preset) => setChoice(preset === "custom" ? { preset, dates } : { preset }),
		choosePeriod: (period) => setChoice(choiceOf(period)),
		changeDates: (changes) => setChoice({ preset: "custom", dates: { ...dates, ...changes } }),
	};
}

/** A `usePeriod` that is kept in its screen's address, so that a reload comes back to it. */
export function useKeptPeriod(presets) {
	const navigation = useNavigation();
	const state = usePeriod(presets, useRoute().params);
	const { from, to } = state.period ?? {};
	useEffect(() => {
		if (from) navigation.setParams({ from, to });
	}, [navigation, from, to]);
	return state;
}
