import { isDeepStrictEqual } from "node:util";
import { bookingFieldsWhere, toIso, venueEditSchema } from "@reservation-book/rules";
import { v7 as newId } from "uuid";

// Only these fields keep their values in the log. The rest could say something about a guest.
const VALUES_KEPT = {
	reservation: bookingFieldsWhere(({ logged }) => logged === "value"),
	waitEntry: ["partySize", "wantedAt", "source", "partnerId", "partnerRef", "state", "reservationId"],
	venue: Object.keys(venueEditSchema.shape),
	staff: ["name", "role", "active"],
	invite: ["name", "role"],
	hall: ["name", "sortOrder"],
	table: ["label", "hallId", "minSeats", "maxSeats", "shape", "combinable", "active"],
	block: ["tableIds", "startAt", "endAt"],
	guest: ["otherId"],
	tag: ["name", "color"],
	partner: ["name", "archived"],
	terms: ["from", "perBooking", "perCover", "percent"],
	statement: ["partnerId", "number", "from", "to", "total", "sentOn", "paidOn"],
	report: ["type", "format", "from", "to", "partnerId", "rows"],
	call: ["direction", "durationSec"],
};

const INSTANTS = [...bookingFieldsWhere(({ type }) => type === "instant"), "wantedAt"];

// Logged with their currency, which the venue may change later.
const MONEY = ["billAmount", "perBooking", "perCover", "amount", "adjustments", "total"];

/** The fields of `wanted` that were given and differ from `current`. */
export const differences = (current, wanted) =>
	Object.fromEntries(
		Object.entries(wanted).filter(
			([field, value]) => value !== undefined && !isDeepStrictEqual(value, current[field] ?? null),
		),
	);

export const isEmpty = (changes) => Object.keys(changes).length === 0;

function describeChanges(entity, before, after, currency) {
	const changes = {};
	for (const field in differences(before, after)) {
		const shown = (value = null) => (INSTANTS.includes(field) ? toIso(value) : value);
		const isKept = VALUES_KEPT[entity]?.includes(field);
		changes[field] = isKept ? { from: shown(before[field]), to: shown(after[field]) } : {};
		if (isKept && MONEY.includes(field)) changes[field].currency = currency;
	}
	return changes;
}

export const activityRow = (ctx, { action, entity, id, before = {}, after = {} }) => ({
	id: newId(),
	venueId: ctx.venue.id,
	staffId: ctx.staff?.id ?? null,
	action,
	entity,
	entityId: id,
	at: ctx.now,
	serviceDate: ctx.today,
	changes: describeChanges(entity, before, after, ctx.venue.currency),
});
