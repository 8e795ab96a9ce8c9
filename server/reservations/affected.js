// Changing hours or blocking tables cancels nothing. The reply lists the bookings that now need a look.
import { listOf } from "../base/shapes.js";
import { bookingsNotEnded } from "./active.js";
import { BOOKING } from "./replies.js";

export const AFFECTED = listOf(BOOKING);

/** The active bookings that have not ended and pass `test`, earliest first. */
export const upcomingWhere = async (ctx, test) =>
	(await bookingsNotEnded(ctx)).filter(test).sort((a, b) => a.startAt - b.startAt || (a.id < b.id ? -1 : 1));
