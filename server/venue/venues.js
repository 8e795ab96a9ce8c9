import { serviceDateOf } from "@reservation-book/rules";
import { documentOf, flag, listOf, number, record, text, texts } from "../base/shapes.js";
import { keptPerDatabase } from "../db/kept.js";
import { first, preparedFirst } from "../db/rows.js";

export const SPECIAL_DAY = record({
	id: text,
	from: text,
	to: text,
	hours: texts,
	reason: text,
});

const SHOWN = {
	id: text,
	slug: text,
	name: text,
	phone: text,
	address: text,
	timezone: text,
	country: text,
	currency: text,
	hours: documentOf("Opening times by weekday, or null for closed"),
	lastSeatingMin: number,
	specialDays: listOf(SPECIAL_DAY),
	defaultDurationMin: number,
	slotStepMin: number,
	onlineEnabled: flag,
	onlineMaxParty: number,
	onlineDaysAhead: number,
	onlineLeadMin: number,
	onlineMaxCoversPerSlot: number,
	guestDeletions: number,
};

export const VENUE = record({ ...SHOWN, lineConfigured: flag, publicUrl: text });

const VENUE_COLUMNS = [...Object.keys(SHOWN), "lineSecretHash", "revision"].map(
	(column) => `venues.${column}`,
);

export const venueWhere = (db, column, value) =>
	first(db.selectFrom("venues").select(VENUE_COLUMNS).where(column, "=", value));

const MOST_KEPT = 1000;
const keptVenues = keptPerDatabase(MOST_KEPT);

const venueById = preparedFirst((db, { id }) =>
	db.selectFrom("venues").select(VENUE_COLUMNS).where("id", "=", id),
);

/** Every request needs its venue, which is read again only once a write has moved its revision on. */
export async function venueAt(db, id, revision) {
	const kept = keptVenues(db);
	if (kept.get(id)?.revision === revision) return kept.get(id);
	const venue = Object.freeze(await venueById(db, { id }));
	kept.set(id, venue);
	return venue;
}

/** The part of `ctx` that places a request at a venue. */
export const atVenue = (venue, now) => ({ venue, today: serviceDateOf(now, venue) });

export const describeVenue = (venue, { publicUrl }) => ({
	...venue,
	lineConfigured: Boolean(venue.lineSecretHash),
	publicUrl,
});
