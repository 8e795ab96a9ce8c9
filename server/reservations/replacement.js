// A party that is booked again on the day it missed counts once. Call these inside `write`.
import { isMissed } from "@reservation-book/rules";
import { conflict } from "../base/refusals.js";
import { getOwn, requireOwn } from "../db/ownership.js";
import { first, inVenue } from "../db/rows.js";
import { asSaved } from "./replies.js";
import { updateBooking } from "./store.js";

export function assertNotReplaced(ctx, booking) {
	if (!booking.replacedBy) return;
	throw conflict(
		"replaced",
		"This party has been booked again already. Open the booking that replaced this one.",
		asSaved(ctx, booking),
	);
}

/** The booking that a new one on this date replaces, or null. */
export async function originalOf(ctx, againOf, serviceDate) {
	if (!againOf) return null;
	const original = await requireOwn(ctx, "reservations", againOf, "againOf");
	assertNotReplaced(ctx, original);
	return isMissed(original) && original.serviceDate === serviceDate ? original : null;
}

export const setReplacement = (ctx, original, replacedBy) =>
	updateBooking(ctx, original, { replacedBy }, "edit");

/** A booking that leaves its day is another visit, so the one that it replaced counts again. Returns its id. */
export async function releaseOriginal(ctx, { id, serviceDate }) {
	const replaced = await first(
		inVenue(ctx, "reservations")
			.selectAll()
			.where("serviceDate", "=", serviceDate)
			.where("replacedBy", "=", id),
	);
	if (replaced) await setReplacement(ctx, replaced, null);
	return replaced?.id;
}

/** For a booking that is back on its day, unless the original has been reopened or booked again since. */
export async function replaceAgain(ctx, originalId, { id, serviceDate }) {
	const original = await getOwn(ctx, "reservations", originalId);
	if (isMissed(original) && original.serviceDate === serviceDate) await setReplacement(ctx, original, id);
}
