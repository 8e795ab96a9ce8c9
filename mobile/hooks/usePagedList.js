import { useInfiniteQuery } from "@tanstack/react-query";
import { POLL_MS } from "../constants/tokens";
import { useIsSubscribed } from "./useIsInView";

const select = ({ pages }) => pages.flatMap(({ items }) => items);

/** Like `useLiveQuery`, with the loaded pages as one list. */
export const usePagedList = (query, options) =>
	useInfiniteQuery({
		...query,
		select,
		refetchInterval: POLL_MS.slow,
		subscribed: useIsSubscribed(),
		...options,
	});
