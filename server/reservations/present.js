import { tableNames, toIso, wallClock } from "@reservation-book/rules";

const MOST_NAMED = 5;

/** What lists read. The other columns are the server's own. */
export const BOOKING_COLUMNS = [
	...[
		"id",
		"venueId",
		"guestId",
		"guestName",
		"phone",
		"contactPhone",
		"guestDeleted",
		"partySize",
		"arrivedSize",
	],
	...[
		"startAt",
		"endAt",
		"serviceDate",
		"tableIds",
		"source",
		"partnerId",
		"partnerRef",
		"status",
		"note",
		"wishes",
	],
	...["seenAt", "seatedAt", "closedAt", "createdBy", "createdAt", "updatedAt", "version"],
];

export const presentBooking = (booking) => ({
	id: booking.id,
	venueId: booking.venueId,
	guestId: booking.guestId,
	guestName: booking.guestName,
	phone: booking.phone,
	contactPhone: booking.contactPhone,
	guestDeleted: booking.guestDeleted,
	partySize: booking.partySize,
	arrivedSize: booking.arrivedSize,
	startAt: toIso(booking.startAt),
	endAt: toIso(booking.endAt),
	serviceDate: booking.serviceDate,
	tableIds: booking.tableIds,
	source: booking.source,
	partnerId: booking.partnerId,
	partnerRef: booking.partnerRef,
	status: booking.status,
	note: booking.note,
	wishes: booking.wishes,
	seenAt: toIso(booking.seenAt),
	seatedAt: toIso(booking.seatedAt),
	closedAt: toIso(booking.closedAt),
	createdBy: booking.createdBy,
	createdAt: toIso(booking.createdAt),
	updatedAt: toIso(booking.updatedAt),
	version: booking.version,
});

export const guestLabel = ({ guestName, guestDeleted }) => (guestDeleted ? "Deleted guest" : guestName);

/** For a message: "Ada (T1, 2027-03-04 19:00–21:00)". Only the given tables are named. */
export function nameBookings(bookings, { timezone }, tables) {
	const names = bookings.slice(0, MOST_NAMED).map((booking) => {
		const start = wallClock(booking.startAt, timezone);
		const where = tableNames(tables.filter(({ id }) => booking.tableIds.includes(id)));
		const when = `${start.date} ${start.time}–${wallClock(booking.endAt, timezone).time}`;
		return `${guestLabel(booking) ?? `a party of ${booking.partySize}`} (${where}, ${when})`;
	});
	const more = bookings.length - names.length;
	return names.join(", ") + (more > 0 ? ` and ${more} more` : "");
}
