// Tables taken out of use for a while.
import { sql } from "kysely";
import { isSqlite } from "../connect.js";

const statements = ({ key }) => [
	`create table blocks (
		id ${key} primary key, "venueId" ${key} not null references venues,
		"tableIds" text not null, "startAt" bigint not null, "endAt" bigint not null, reason text)`,
	`create index blocks_by_end on blocks ("venueId", "endAt")`,
];

export async function up(db) {
	const key = isSqlite(db) ? "text" : `text collate "C"`;
	for (const statement of statements({ key })) await sql.raw(statement).execute(db);
}
