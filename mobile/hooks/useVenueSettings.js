import { formatPhone } from "@reservation-book/rules";
import { editVenue } from "../services/venue";
import { t } from "../src/config/i18n";
import { askFirst, showToast } from "../src/stores/useOverlayStore";
import { editedOf } from "../utils/formEdits";
import { useSavingForm } from "./useSavingForm";
import { useVenue } from "./useVenue";

const mayMoveTo = (timezone) =>
	askFirst({
		title: t("venue.zoneQuestion", { zone: timezone.replace(/_/g, " ") }),
		message: t("venue.zoneMessage"),
		label: t("venue.zoneChange"),
	});

// Each weekday goes by itself, so that a colleague's change to another day stays.
function changesIn({ form, changedOf }, values) {
	const { hours, ...changes } = changedOf(values);
	if (!hours) return changes;
	const weekdayHours = editedOf(hours, form.getValues("hours"), form.formState.defaultValues.hours);
	return { ...changes, weekdayHours };
}

/** A form over those of the venue's fields that `schema` has. `onAffected` gets the bookings left outside. */
export function useVenueSettings(schema, onAffected) {
	const { venue } = useVenue();
	function asTyped(stored) {
		const shown = {
			...stored,
			phone: stored.phone ? formatPhone(stored.phone) : "",
			address: stored.address ?? "",
		};
		return Object.fromEntries(Object.keys(schema.shape).map((name) => [name, shown[name]]));
	}
	const saving = useSavingForm({
		schema,
		defaultValues: asTyped(venue),
		follows: true,
		async save(values) {
			const changes = changesIn(saving, values);
			if (changes.timezone && !(await mayMoveTo(changes.timezone))) return;
			const saved = await editVenue(changes);
			saving.form.reset(asTyped(saved));
			onAffected?.(saved.affected);
			showToast("success", t("common.saved"));
		},
	});
	return saving;
}
