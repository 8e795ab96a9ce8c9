// Saving a booking with its activity row. Call these inside `write`.
import {
	blankFields,
	BOOKING_FIELDS,
	bookingFieldsWhere,
	serviceDateOf,
	shortSearchKey,
} from "@reservation-book/rules";
import { insert, update } from "../db/rows.js";

const BLANK = { ...blankFields(Object.keys(BOOKING_FIELDS)), version: 1 };

const LOGGED_FIELDS = bookingFieldsWhere(({ logged }) => logged);

const logged = (fields) => Object.fromEntries(LOGGED_FIELDS.map((field) => [field, fields[field]]));

export const bookingSearchKey = ({ guestName, partnerRef, phone, contactPhone }) =>
	shortSearchKey([guestName, partnerRef], [phone, contactPhone]);

export const newBooking = ({ venue, staff, now }, fields) => ({
	...BLANK,
	venueId: venue.id,
	serviceDate: serviceDateOf(fields.startAt, venue),
	seatedAt: fields.status === "seated" ? now : null,
	createdBy: staff?.id ?? null,
	createdAt: now,
	updatedAt: now,
	...fields,
});

export async function insertBooking(ctx, booking) {
	await insert(ctx.db, "reservations", { ...booking, searchKey: bookingSearchKey(booking) });
	ctx.log({ action: "create", entity: "reservation", id: booking.id, after: logged(booking) });
	return booking;
}

export async function updateBooking(ctx, current, changes, action) {
	const stored = {
		...changes,
		searchKey: bookingSearchKey({ ...current, ...changes }),
		updatedAt: ctx.now,
		version: current.version + 1,
	};
	await update(ctx.db, "reservations", current.id, stored);
	ctx.log({ action, entity: "reservation", id: current.id, before: current, after: logged(changes) });
	return { ...current, ...stored };
}
