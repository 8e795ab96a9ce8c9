// What waits for the staff's answer: online requests and missed calls.
import { sql } from "kysely";

const STATEMENTS = [
	`create index reservations_unanswered on reservations ("venueId", "startAt")
		where "createdBy" is null and status = 'pending'`,
	`create index calls_missed on calls ("venueId", "serviceDate")
		where "durationSec" = 0 and coalesce(direction, 'in') = 'in'`,
];

export async function up(db) {
	for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
}
