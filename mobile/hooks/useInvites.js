import { useQuery } from "@tanstack/react-query";
import { meQuery } from "../services/account";

/** Other venues' invites to this account, the venue that joining would delete, and what stands in the way. */
export function useInvites() {
	const {
		invites = [],
		venue,
		obstacleToJoining,
	} = useQuery({ ...meQuery, refetchOnMount: false }).data ?? {};
	return {
		invites: invites.filter(({ venueId }) => venueId !== venue?.id),
		ownVenue: venue,
		obstacle: obstacleToJoining,
	};
}
