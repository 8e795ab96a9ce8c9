import { DAY } from "@reservation-book/rules";
import { QueryClient } from "@tanstack/react-query";

// "always": by default a write made offline would be queued and replayed, which could overbook.
export const queryClient = new QueryClient({
	defaultOptions: {
		queries: { networkMode: "always", retry: false, gcTime: DAY },
		mutations: { networkMode: "always", retry: false, gcTime: 0 },
	},
});

/** Reloads what is on screen, and marks the rest as old. */
export const refreshAll = () => void queryClient.invalidateQueries();

/** Calls `work` once what has just changed in the queries is on screen. */
export const afterDrawing = (work) => void setTimeout(() => requestAnimationFrame(() => setTimeout(work)));
