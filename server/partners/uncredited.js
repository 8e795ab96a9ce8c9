// Online requests that came with a partner's number, and are in no partner's report.
import { text } from "../base/shapes.js";
import { requireOwn } from "../db/ownership.js";
import { all, inVenue } from "../db/rows.js";
import { BOOKING, BOOKING_COLUMNS } from "../reservations/replies.js";

export const UNCREDITED = BOOKING.extend({ contactPartnerId: text });

export async function listUncredited(ctx, { from, to, partnerId }) {
	let numbers = inVenue(ctx, "partnerPhones");
	if (partnerId) {
		await requireOwn(ctx, "partners", partnerId, "partnerId");
		numbers = numbers.where("partnerId", "=", partnerId);
	}
	return all(
		inVenue(ctx, "reservations")
			.select(BOOKING_COLUMNS)
			.select(numbers.select("partnerId").whereRef("phone", "=", "contactPhone").as("contactPartnerId"))
			.where("serviceDate", ">=", from)
			.where("serviceDate", "<=", to)
			.where("source", "=", "online")
			.where("status", "<>", "cancelled")
			.where("replacedBy", "is", null)
			.where("contactPhone", "in", numbers.select("phone"))
			.orderBy("startAt")
			.orderBy("id"),
	);
}
