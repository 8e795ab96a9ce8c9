// Closed periods, and the rows and corrections that each one froze.
import { sql } from "kysely";
import { isSqlite } from "../connect.js";

const statements = ({ key }) => [
	`create table statements (
		id ${key} primary key, "venueId" ${key} not null references venues,
		"partnerId" ${key} not null references partners, number integer not null,
		"from" ${key} not null, "to" ${key} not null, currency text not null,
		amount bigint not null, adjustments bigint not null, total bigint not null,
		totals text not null, settled text not null,
		"closedAt" bigint not null, "sentOn" text, "paidOn" text, withdrawn integer not null,
		unique ("partnerId", number))`,
	// A part is printed on one statement and is about one period: its own for rows, an earlier one for corrections.
	`create table "statementParts" (
		"statementId" ${key} not null references statements, position integer not null,
		"periodId" ${key} not null references statements, packed text not null,
		primary key ("statementId", position))`,
	`create index statement_parts_of_period on "statementParts" ("periodId")`,
];

export async function up(db) {
	const key = isSqlite(db) ? "text" : `text collate "C"`;
	for (const statement of statements({ key })) await sql.raw(statement).execute(db);
}
