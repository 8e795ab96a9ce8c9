// The one way that bookings are counted, in every preview, file and statistic.
import { coversOf, isUnresolved, outcomeOf, STATUSES } from "./status.js";

/** An item is a booking, or stands for `count` bookings that are alike. */
export function totalsOf(items, now) {
	const byStatus = Object.fromEntries(STATUSES.map((status) => [status, 0]));
	const totals = { bookings: 0, covers: 0, unresolved: 0, byStatus };
	for (const item of items) {
		const outcome = outcomeOf(item);
		if (outcome === "replaced") continue;
		const count = item.count ?? 1;
		totals.bookings += count;
		totals.covers += coversOf(item) * count;
		if (isUnresolved(item, now)) totals.unresolved += count;
		byStatus[outcome === "noshow" ? outcome : item.status] += count;
	}
	return totals;
}

/** Four counts that add up to the bookings. */
export const outcomesOf = ({ byStatus }) => ({
	came: byStatus.seated + byStatus.finished,
	noShows: byStatus.noshow,
	cancelled: byStatus.cancelled,
	open: byStatus.pending + byStatus.confirmed,
});
