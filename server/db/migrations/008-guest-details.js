// A card's e-mail address, the last word on consent, and the visits that an earlier system counted.
import { sql } from "kysely";

const STATEMENTS = [
	`alter table guests add column email text`,
	`alter table guests add column "consentAt" bigint`,
	`alter table guests add column "consentBy" text`,
	`alter table guests add column "earlierVisits" integer not null default 0`,
	`alter table guests add column "earlierVisitOn" text`,
];

export async function up(db) {
	for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
}
