import { first } from "../db/rows.js";

export const VENUE_COLUMNS = [
	...["id", "slug", "name", "timezone", "country", "hours", "defaultDurationMin", "slotStepMin"],
	...["onlineEnabled", "onlineMaxParty", "onlineDaysAhead", "lineSecretHash", "revision"],
].map((column) => `venues.${column}`);

export const venueWhere = (db, column, value) =>
	first(db.selectFrom("venues").select(VENUE_COLUMNS).where(column, "=", value));

export const presentVenue = ({ lineSecretHash, revision, ...venue }, { publicUrl }) => ({
	...venue,
	lineConfigured: Boolean(lineSecretHash),
	publicUrl,
});
