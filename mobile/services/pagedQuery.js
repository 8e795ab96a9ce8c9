import { getPage } from "./http";

/** Options for `usePagedList`. */
export const pagedQuery = (queryKey, path, query, readItem) => ({
	queryKey,
	queryFn: ({ pageParam }) => getPage(path, { ...query, cursor: pageParam }, readItem),
	initialPageParam: null,
	getNextPageParam: ({ next }) => next,
});
