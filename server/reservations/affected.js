// Changing hours or blocking tables cancels nothing. The reply lists the bookings that now need a look.
import { byStart } from "@reservation-book/rules";
import { listOf } from "../base/shapes.js";
import { bookingsByIds, visitsNotEnded } from "./active.js";
import { BOOKING } from "./replies.js";

export const AFFECTED = listOf(BOOKING);

/**
 * The active bookings that have not ended and pass `test`, earliest first.
 * There can be thousands, so `test` gets only their times, tables, status and sizes.
 */
export async function upcomingWhere(ctx, test) {
	const ids = (await visitsNotEnded(ctx)).filter(test).map(({ id }) => id);
	return (await bookingsByIds(ctx, ids)).sort(byStart);
}
