import { useState } from "react";
import { formValuesOf, guestFormSchema } from "../utils/guestForm";
import { useMoment } from "./useMoment";
import { useSavingForm } from "./useSavingForm";
import { useVenue } from "./useVenue";

/**
 * A card's form, which calls `save(values, changed)`.
 * `otherId` is the card that stood in the way of a save, for as long as that refusal shows.
 */
export function useGuestForm(card, save) {
	const { venue } = useVenue();
	const { today } = useMoment();
	const [clash, setClash] = useState(null);
	const saving = useSavingForm({
		schema: guestFormSchema(venue, today),
		defaultValues: formValuesOf(card),
		save: (values) =>
			save(values, saving.changedOf(values)).catch((error) => {
				setClash(error);
				throw error;
			}),
	});
	return { saving, otherId: saving.problem === clash?.message ? clash?.guestId : undefined };
}
