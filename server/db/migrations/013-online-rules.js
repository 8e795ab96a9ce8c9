// How guests reach the venue, and what limits their requests.
import { sql } from "kysely";

const STATEMENTS = [
	`alter table venues add column phone text`,
	`alter table venues add column address text`,
	`alter table venues add column "onlineLeadMin" integer not null default 30`,
	`alter table venues add column "onlineMaxCoversPerSlot" integer`,
	`alter table tables add column online integer not null default 1`,
	`alter table reservations add column "networkMark" text`,
];

export async function up(db) {
	for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
}
