// The last seating, and the dates that have hours of their own.
import { sql } from "kysely";

const STATEMENTS = [
	`alter table venues add column "lastSeatingMin" integer`,
	`alter table venues add column "specialDays" text not null default '[]'`,
];

export async function up(db) {
	for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
}
