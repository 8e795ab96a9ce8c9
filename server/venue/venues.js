import { serviceDateOf } from "@reservation-book/rules";
import { documentOf, flag, number, record, text } from "../base/shapes.js";
import { first } from "../db/rows.js";

const SHOWN = {
	id: text,
	slug: text,
	name: text,
	timezone: text,
	country: text,
	currency: text,
	hours: documentOf("Opening times by weekday, or null for closed"),
	defaultDurationMin: number,
	slotStepMin: number,
	onlineEnabled: flag,
	onlineMaxParty: number,
	onlineDaysAhead: number,
};

export const VENUE = record({ ...SHOWN, lineConfigured: flag, publicUrl: text });

export const VENUE_COLUMNS = [...Object.keys(SHOWN), "lineSecretHash", "revision"].map(
	(column) => `venues.${column}`,
);

export const venueWhere = (db, column, value) =>
	first(db.selectFrom("venues").select(VENUE_COLUMNS).where(column, "=", value));

/** The part of `ctx` that places a request at a venue. */
export const atVenue = (venue, now) => ({ venue, today: serviceDateOf(now, venue) });

export const describeVenue = (venue, { publicUrl }) => ({
	...venue,
	lineConfigured: Boolean(venue.lineSecretHash),
	publicUrl,
});
