// An updated app may start with no server, on what an earlier release kept. This adds what that lacks.
import { blankFields, bookingFieldsWhere, currencyOf, outcomeOf } from "@reservation-book/rules";

const BLANK_BOOKING = blankFields(bookingFieldsWhere(({ shown }) => shown));
const INSTANTS = bookingFieldsWhere(({ type, shown }) => shown && type === "instant");

const upgradeVenue = (kept) => ({
	currency: currencyOf(kept.country),
	lastSeatingMin: null,
	specialDays: [],
	phone: null,
	address: null,
	onlineLeadMin: 30,
	onlineMaxCoversPerSlot: null,
	...kept,
});

function upgradeBooking(kept) {
	const booking = { ...BLANK_BOOKING, outcome: outcomeOf(kept), ...kept };
	for (const field of INSTANTS)
		if (typeof booking[field] === "string") booking[field] = Date.parse(booking[field]);
	return booking;
}

// By the first part of the query's key.
const UPGRADES = {
	me: (me) => ({ ...me, venue: me.venue && upgradeVenue(me.venue) }),
	tables: (tables) => tables.map((table) => ({ online: true, ...table })),
	bookings: (bookings) => bookings.map(upgradeBooking),
};

export function upgradeKept(entry) {
	const upgrade = UPGRADES[entry.queryKey[0]];
	return upgrade ? { ...entry, state: { ...entry.state, data: upgrade(entry.state.data) } } : entry;
}

/** The first release had no blocks, and the app does not start without their list. */
export function addMissingLists(queryClient) {
	const tables = queryClient.getQueryState(["tables"]);
	if (tables && !queryClient.getQueryState(["blocks"]))
		queryClient.setQueryData(["blocks"], [], { updatedAt: tables.dataUpdatedAt });
}
