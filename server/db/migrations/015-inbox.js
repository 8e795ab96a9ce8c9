import { sql } from "kysely";

export const up = (db) =>
	sql`create index reservations_unanswered on reservations ("venueId", "startAt")
		where "createdBy" is null and status = 'pending'`.execute(db);
