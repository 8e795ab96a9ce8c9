// What the log needs to keep a name that has since changed, and to find it again when its guest is deleted.
import { sql } from "kysely";
import { isSqlite } from "../connect.js";

const statements = (key) => [
	`alter table activity add column subject text`,
	`alter table activity add column "formerGuestId" ${key}`,
	`alter table activity add column "formerPhone" text`,
	`create index activity_of_former_guest on activity ("formerGuestId") where "formerGuestId" is not null`,
	`create index activity_of_former_phone on activity ("venueId", "formerPhone") where "formerPhone" is not null`,
];

export async function up(db) {
	for (const statement of statements(isSqlite(db) ? "text" : `text collate "C"`))
		await sql.raw(statement).execute(db);
}
