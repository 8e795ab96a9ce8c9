import { useState } from "react";
import { useVenue } from "./useVenue";

/** The hall on show, the first unless another was chosen, and its tables. */
export function useHall() {
	const { halls, activeTables } = useVenue();
	const [chosenId, chooseHall] = useState(null);
	const hall = halls.find(({ id }) => id === chosenId) ?? halls[0];
	return { hall, tables: activeTables.filter(({ hallId }) => hallId === hall.id), chooseHall };
}
