// Seat can move a visit, so a booking remembers its booked time and what Undo puts back.
import { sql } from "kysely";

const STATEMENTS = [
	`alter table reservations add column "bookedAt" bigint`,
	`alter table reservations add column "seatedFrom" text`,
	`alter table reservations add column "beforeSeat" text`,
];

export async function up(db) {
	for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
}
