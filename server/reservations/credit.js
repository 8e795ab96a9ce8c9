// Crediting a partner with bookings that were made with its number. Call these inside `write`.
import { conflict } from "../base/refusals.js";
import { assertPartnerFits } from "./checks.js";
import { assertMayChange } from "./corrections.js";
import { asSaved } from "./replies.js";
import { updateBooking } from "./store.js";

export const creditTo = (partnerId) => ({ source: "partner", partnerId });

export async function creditRequest(ctx, booking, partnerId) {
	await assertPartnerFits(ctx, creditTo(partnerId), { mayBeArchived: booking.partnerId === partnerId });
	if (booking.partnerId === partnerId) return booking;
	if (booking.partnerId) {
		throw conflict("stale", "This booking is another partner's by now. Check it.", asSaved(ctx, booking));
	}
	assertMayChange(ctx, booking, creditTo(partnerId));
	return updateBooking(ctx, booking, creditTo(partnerId), "edit");
}
