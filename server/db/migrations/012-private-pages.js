// What finds a request's private page, and what tells a form that is sent again.
import { sql } from "kysely";

const STATEMENTS = [
	`alter table reservations add column "pageHash" text`,
	`create unique index reservations_by_page on reservations ("pageHash") where "pageHash" is not null`,
	`create table "sentForms" (hash text primary key, "keepUntil" bigint not null)`,
	`create index sent_forms_by_age on "sentForms" ("keepUntil")`,
];

export async function up(db) {
	for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
}
