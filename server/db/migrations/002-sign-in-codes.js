// An address can have several codes at once, each with a long twin, and a limit knows when it began.
import { sql } from "kysely";

const STATEMENTS = [
	`create table "sentCodes" (
		id text primary key, email text not null, "codeHash" text not null, "longHash" text,
		"expiresAt" bigint not null)`,
	`insert into "sentCodes" (id, email, "codeHash", "expiresAt")
		select "codeHash", email, "codeHash", "expiresAt" from "signInCodes" where tries < 5`,
	`drop table "signInCodes"`,
	`create index codes_of_address on "sentCodes" (email)`,
	`alter table throttles add column "startedAt" bigint not null default 0`,
	`create index throttles_by_start on throttles ("startedAt")`,
	`create index throttles_by_end on throttles ("resetAt")`,
];

export async function up(db) {
	for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
}
