import { spreadOut } from "@reservation-book/rules";
import { useMemo, useState } from "react";
import { useVenue } from "./useVenue";

/** The hall on show, the first unless another was chosen, and its tables. */
export function useHall() {
	const { halls, activeTables } = useVenue();
	const [chosenId, chooseHall] = useState(null);
	const hall = halls.find(({ id }) => id === chosenId) ?? halls[0];
	const tables = useMemo(
		() => spreadOut(activeTables.filter(({ hallId }) => hallId === hall.id)),
		[activeTables, hall],
	);
	return { hall, tables, chooseHall };
}
