import { queryClient } from "../src/config/queryClient";
import { get, getFile, send, TIMEOUT_MS } from "./http";

export const slowQuery = (path, query) => ({
	queryKey: [path, query],
	queryFn: () => get(path, query, { timeoutMs: TIMEOUT_MS.report }),
});

export const reportQuery = (report) => slowQuery("/reports", { ...report, format: "json" });
export const statsQuery = (period) => slowQuery("/stats", period);

export const reportFile = (report) => getFile("/reports", report);

/** The report as it is now, not as it was at the last poll. */
export const freshReport = (report) => reportQuery(report).queryFn();

/** The row shows its bill at once. Amounts follow with the refetch after every write. */
export async function saveBill(id, billAmount) {
	await send("PATCH", `/reservations/${id}`, { billAmount });
	const withBill = (row) => (row.id === id ? { ...row, billAmount } : row);
	queryClient.setQueriesData(
		{ queryKey: ["/reports", { type: "partner" }] },
		(known) => known && { ...known, rows: known.rows.map(withBill) },
	);
}
