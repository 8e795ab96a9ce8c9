import { MINUTE, tableNames } from "@reservation-book/rules";
import { useEffect, useState } from "react";
import { t } from "../src/config/i18n";
import { showToast } from "../src/stores/useOverlayStore";

/** A sentence on the last time that a `useSeating` chose another table by itself, or null. */
export function useTableChange({ isAutomatic, tables, partySize, visit: { startAt } }) {
	const names = tableNames(tables);
	const [last, setLast] = useState({ names, partySize, startAt });

	if (names && (names !== last.names || partySize !== last.partySize || startAt !== last.startAt)) {
		const isChanged = isAutomatic && Boolean(last.names) && names !== last.names;
		// A visit that starts now moves on with the clock.
		const isSameRequest = partySize === last.partySize && Math.abs(startAt - last.startAt) <= MINUTE;
		const message = isChanged ? t("choice.changed", { from: last.names, to: names }) : null;
		setLast({ names, partySize, startAt, message, alert: isSameRequest ? message : null });
	}

	// Nothing done here caused it, and the tables may be scrolled out of view.
	useEffect(() => {
		if (last.alert) showToast("warning", last.alert);
	}, [last]);

	return (isAutomatic && names && last.message) || null;
}
