import { isDeepStrictEqual } from "node:util";
import { bookingFieldsWhere, toIso, venueEditSchema } from "@reservation-book/rules";
import { v7 as newId } from "uuid";

/** Their old and new values are kept when they change, until the guest is deleted. */
export const PERSONAL_VALUES = {
	reservation: bookingFieldsWhere(({ personal, logged }) => personal && logged),
	waitEntry: ["guestName", "phone"],
	guest: ["name", "phones", "email", "listStatus", "listReason", "noteKind", "note"],
};

// These keep their values for good. Any other field is logged by name only.
const VALUES_KEPT = {
	reservation: bookingFieldsWhere(({ personal, logged }) => !personal && logged === "value"),
	waitEntry: ["partySize", "wantedAt", "source", "partnerId", "partnerRef", "state", "reservationId"],
	venue: [...Object.keys(venueEditSchema.shape), "specialDays"],
	staff: ["name", "role", "active"],
	invite: ["name", "role"],
	hall: ["name", "sortOrder"],
	table: ["label", "hallId", "minSeats", "maxSeats", "shape", "combinable", "online", "active"],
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

// A new record holds its own personal values, and the first change of one logs it.
const keepsValue = (action, entity, field) =>
	VALUES_KEPT[entity]?.includes(field) || (action !== "create" && PERSONAL_VALUES[entity]?.includes(field));

function describeChanges({ action, entity, before = {}, after = {} }, currency) {
	const changes = {};
	for (const field in differences(before, after)) {
		const shown = (value = null) => (INSTANTS.includes(field) ? toIso(value) : value);
		const isKept = keepsValue(action, entity, field);
		changes[field] = isKept ? { from: shown(before[field]), to: shown(after[field]) } : {};
		if (isKept && MONEY.includes(field)) changes[field].currency = currency;
	}
	return changes;
}

// Another phone may take a booking off its card, and the guest's deletion must still find its rows.
function departure({ entity, before, after }) {
	if (entity !== "reservation" || !before?.guestId) return null;
	if (after.phone === undefined || after.phone === before.phone) return null;
	return { formerGuestId: before.guestId, formerPhone: after.phone ? null : before.phone };
}

export const activityRow = (ctx, entry) => ({
	id: newId(),
	venueId: ctx.venue.id,
	staffId: ctx.staff?.id ?? null,
	action: entry.action,
	entity: entry.entity,
	entityId: entry.id,
	at: ctx.now,
	serviceDate: ctx.today,
	changes: describeChanges(entry, ctx.venue.currency),
	...departure(entry),
});
