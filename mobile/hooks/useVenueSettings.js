import { editVenue } from "../services/venue";
import { t } from "../src/config/i18n";
import { askFirst, showToast } from "../src/stores/useOverlayStore";
import { useSavingForm } from "./useSavingForm";
import { useVenue } from "./useVenue";

const mayMoveTo = (timezone) =>
	askFirst({
		title: t("venue.zoneQuestion", { zone: timezone.replace(/_/g, " ") }),
		message: t("venue.zoneMessage"),
		label: t("venue.zoneChange"),
	});

/** A form over those of the venue's fields that `schema` has. `onAffected` gets the bookings left outside. */
export function useVenueSettings(schema, onAffected) {
	const { venue } = useVenue();
	const saving = useSavingForm({
		schema,
		defaultValues: schema.parse(venue),
		async save(values) {
			const changes = saving.changedOf(values);
			if (changes.timezone && !(await mayMoveTo(changes.timezone))) return;
			const saved = await editVenue(changes);
			saving.form.reset(schema.parse(saved));
			onAffected?.(saved.affected);
			showToast("success", t("common.saved"));
		},
	});
	return saving;
}
