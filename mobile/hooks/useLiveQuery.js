import { useQuery } from "@tanstack/react-query";
import { POLL_MS } from "../constants/tokens";
import { useIsSubscribed } from "./useIsInView";

/** A query that polls while its screen is in view, and refreshes when it comes back into view. */
export const useLiveQuery = (query, options) =>
	useQuery({ ...query, refetchInterval: POLL_MS.book, subscribed: useIsSubscribed(), ...options });
