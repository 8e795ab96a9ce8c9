import { useQuery } from "@tanstack/react-query";
import { staffQuery } from "../services/staff";
import { useVenue } from "./useVenue";

/** A function from a staff id to a name. Only managers may read the staff list. */
export function useStaffNames() {
	const { isManager } = useVenue();
	const { data } = useQuery({ ...staffQuery, enabled: isManager });
	return (id) => data?.find((member) => member.id === id)?.name;
}
