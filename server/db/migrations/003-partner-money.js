// Terms, bills and replaced bookings, and a booking link for each partner.
import { currencyOf } from "@reservation-book/rules";
import { sql } from "kysely";
import { isSqlite } from "../connect.js";

const statements = ({ key, float }) => [
	`alter table venues add column currency text`,
	`alter table partners add column "linkKey" text`,
	`create unique index partners_by_link on partners ("linkKey") where "linkKey" is not null`,
	`alter table "waitEntries" add column "partnerRef" text`,
	`alter table reservations add column "replacedBy" ${key}`,
	`alter table reservations add column "billAmount" bigint`,
	// A card's counters are read from this index alone.
	`drop index reservations_of_guest`,
	`create index reservations_of_guest on reservations ("guestId", status, "arrivedSize", "replacedBy", "serviceDate")
		where "guestId" is not null`,
	`create table "partnerTerms" (
		id ${key} primary key, "venueId" ${key} not null references venues,
		"partnerId" ${key} not null references partners, "from" ${key} not null,
		"perBooking" bigint not null, "perCover" bigint not null, percent ${float} not null, unique ("partnerId", "from"))`,
];

export async function up(db) {
	const types = isSqlite(db)
		? { key: "text", float: "real" }
		: { key: `text collate "C"`, float: "double precision" };
	for (const statement of statements(types)) await sql.raw(statement).execute(db);
	for (const { id, country } of await db.selectFrom("venues").select(["id", "country"]).execute()) {
		await db
			.updateTable("venues")
			.set({ currency: currencyOf(country) })
			.where("id", "=", id)
			.execute();
	}
}
