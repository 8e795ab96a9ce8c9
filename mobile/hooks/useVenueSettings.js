import { editVenue } from "../services/venue";
import { t } from "../src/config/i18n";
import { showToast } from "../src/stores/useOverlayStore";
import { useSavingForm } from "./useSavingForm";
import { useVenue } from "./useVenue";

/** A form over those of the venue's fields that `schema` has. */
export function useVenueSettings(schema) {
	const { venue } = useVenue();
	const saving = useSavingForm({
		schema,
		defaultValues: schema.parse(venue),
		async save(values) {
			saving.form.reset(schema.parse(await editVenue(saving.changedOf(values))));
			showToast("success", t("common.saved"));
		},
	});
	return saving;
}
