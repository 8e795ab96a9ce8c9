import { get, getFile, TIMEOUT_MS } from "./http";

const slowQuery = (path, query) => ({
	queryKey: [path, query],
	queryFn: () => get(path, query, { timeoutMs: TIMEOUT_MS.report }),
});

export const reportQuery = (report) => slowQuery("/reports", { ...report, format: "json" });
export const statsQuery = (period) => slowQuery("/stats", period);

export const reportFile = (report) => getFile("/reports", report);
