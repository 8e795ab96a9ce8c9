// What deleting a guest needs to find all of them quickly, and consent as the first release should have kept it.
import { sql } from "kysely";
import { isSqlite } from "../connect.js";

const tables = (key) => [
	`alter table venues add column "guestDeletions" integer not null default 0`,
	`create table "formerPhones" (
		"venueId" ${key} not null references venues, phone text not null,
		"guestId" ${key} not null references guests (id) on delete cascade, primary key ("venueId", phone))`,
	`create index former_phones_of_guest on "formerPhones" ("guestId")`,
	`create index calls_from on calls ("venueId", "fromNumber")`,
	`create index calls_to on calls ("venueId", "toNumber")`,
	`create index wait_entries_of_phone on "waitEntries" ("venueId", phone)`,
	`create index wait_entries_of_booking on "waitEntries" ("reservationId")`,
];

// Triggers remember whose a number last was, whoever takes it off the card, until a card has it again.
const REMEMBER = `insert into "formerPhones" ("venueId", phone, "guestId")
	select old."venueId", old.phone, id from guests where id = old."guestId"`;
const FORGET = `delete from "formerPhones" where "venueId" = new."venueId" and phone = new.phone`;

const SQLITE = [
	...tables("text"),
	`create trigger phones_leave after delete on "guestPhones" begin ${REMEMBER}; end`,
	`create trigger phones_join after insert on "guestPhones" begin ${FORGET}; end`,
];

const POSTGRES = [
	...tables(`text collate "C"`),
	`create function keep_former_phones() returns trigger language plpgsql as $$ begin
		if tg_op = 'DELETE' then ${REMEMBER}; else ${FORGET}; end if;
		return null;
	end $$`,
	`create trigger phones_move after insert or delete on "guestPhones"
		for each row execute function keep_former_phones()`,
];

const TICKED = `reservations request where request."adConsent" = 1`;
const TAKEN_ON = ["confirmed", "seated", "finished"];
const WAS_CONFIRMED = `(request.status in ('${TAKEN_ON.join("', '")}') or exists (
	select 1 from activity where "entityId" = request.id
	and (${TAKEN_ON.map((status) => `changes like '%"to":"${status}"%'`).join(" or ")})))`;
const LAST_EDIT = `(select max(at) from activity where "entityId" = guests.id and changes like '%"adConsent"%')`;
const LAST_CONFIRMED = `(select max(request."createdAt") from ${TICKED}
	and request."guestId" = guests.id and ${WAS_CONFIRMED})`;
const EDIT_WAS_A_CONFIRMATION = `exists (select 1 from ${TICKED} and request."guestId" = guests.id
	and exists (select 1 from activity where "entityId" = request.id and action = 'status' and at = ${LAST_EDIT}))`;

const CONSENT = [
	`update guests set "consentAt" = ${LAST_EDIT},
		"consentBy" = case when "adConsent" = 1 and ${EDIT_WAS_A_CONFIRMATION} then 'online' else 'staff' end
		where "consentAt" is null and ${LAST_EDIT} is not null`,
	`update guests set "consentAt" = ${LAST_CONFIRMED}, "consentBy" = 'online'
		where "adConsent" = 1 and "consentAt" is null and ${LAST_CONFIRMED} is not null`,
	// A request whose phone was corrected has left the card that it made, but they share their instant.
	`update guests set "adConsent" = 0 where "adConsent" = 1 and "consentAt" is null
		and (id in (select "guestId" from ${TICKED}) or "createdAt" in (select request."createdAt" from ${TICKED}))`,
];

export async function repairConsent(db) {
	for (const statement of CONSENT) await sql.raw(statement).execute(db);
}

export async function up(db) {
	for (const statement of isSqlite(db) ? SQLITE : POSTGRES) await sql.raw(statement).execute(db);
	await repairConsent(db);
}
