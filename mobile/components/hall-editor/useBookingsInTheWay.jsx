import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AffectedDialog } from "../bookings";

/** `attempt(work, title)` turns a refusal that names bookings into `rows`, a dialog to open them from. */
export function useBookingsInTheWay() {
	const { t } = useTranslation();
	const [refusal, setRefusal] = useState(null);

	const attempt = (work, title) =>
		work.catch((error) => {
			if (error.code !== "in_use") throw error;
			setRefusal({ title, bookings: error.reservations });
		});

	const rows = refusal && (
		<AffectedDialog {...refusal} message={t("halls.moveFirst")} onClose={() => setRefusal(null)} />
	);
	return { attempt, rows };
}
