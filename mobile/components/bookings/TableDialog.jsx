// Asks for a party's tables, then calls `save(seating, finishIds)`.
import { useWatch } from "react-hook-form";
import { z } from "zod";
import { useSavingForm } from "../../hooks/useSavingForm";
import { assertSeatable, makingRoom, tableJustTaken, useSeating } from "../../hooks/useSeating";
import { useVenue } from "../../hooks/useVenue";
import { Bound, Dialog, SaveBar } from "../ui";
import TableChooser from "./TableChooser";

const anyChoice = z.looseObject({});

/**
 * `party` is what `useSeating` takes. `explain(seating)` may add a line above the tables, and
 * `waysOut(seating)` buttons above Save. `saveLabel` is a text, or a function of the seating.
 */
export default function TableDialog({ party, saveLabel, explain, waysOut, save, onClose, ...dialog }) {
	const venueData = useVenue();
	const saving = useSavingForm({
		schema: anyChoice,
		defaultValues: { tableIds: party.chosenIds ?? null },
		save: () => trySeating(),
	});
	const seating = useSeating({
		...party,
		chosenIds: useWatch({ control: saving.control, name: "tableIds" }),
	});

	async function trySeating() {
		assertSeatable(seating, venueData);
		const result = await makingRoom((finishIds) => save(seating, finishIds)).catch((error) => {
			throw error.code === "overlap" ? tableJustTaken() : error;
		});
		if (result?.id) onClose();
	}

	const footer = (
		<>
			{waysOut?.(seating)}
			<SaveBar saving={saving} label={typeof saveLabel === "function" ? saveLabel(seating) : saveLabel} />
		</>
	);
	return (
		<Dialog footer={footer} onClose={onClose} {...dialog}>
			{explain?.(seating)}
			<Bound control={saving.control} name="tableIds" as={TableChooser} seating={seating} />
		</Dialog>
	);
}
