// Instants are epoch milliseconds, dates and JSON are text, and flags are 0 or 1.
import { sql } from "kysely";
import { isSqlite } from "../connect.js";

const tables = ({ key, sequence, float }) => [
	`create table accounts (id ${key} primary key, email text not null unique)`,
	`create table "signInCodes" (
		email text primary key, "codeHash" text not null, "expiresAt" bigint not null, tries integer not null)`,
	`create table sessions (
		"tokenHash" text primary key, "accountId" ${key} not null references accounts, "lastUsedAt" bigint not null)`,
	`create table throttles (key text primary key, hits integer not null, "resetAt" bigint not null)`,
	`create table venues (
		id ${key} primary key, slug text not null unique, name text not null, timezone text not null,
		country text not null, hours text not null, "defaultDurationMin" integer not null,
		"slotStepMin" integer not null, "onlineEnabled" integer not null, "onlineMaxParty" integer not null,
		"onlineDaysAhead" integer not null, "lineSecretHash" text unique, revision bigint not null default 0)`,
	`create table staff (
		id ${key} primary key, "venueId" ${key} not null references venues,
		"accountId" ${key} not null references accounts, name text not null, role text not null,
		active integer not null, unique ("venueId", "accountId"))`,
	`create unique index staff_in_one_venue on staff ("accountId") where active = 1`,
	`create table invites (
		id ${key} primary key, "venueId" ${key} not null references venues, email text not null,
		name text not null, role text not null, "invitedBy" ${key} not null references staff,
		"expiresAt" bigint not null, unique (email, "venueId"))`,
	`create table halls (
		id ${key} primary key, "venueId" ${key} not null references venues, name text not null,
		"sortOrder" integer not null, active integer not null)`,
	`create table tables (
		id ${key} primary key, "venueId" ${key} not null references venues,
		"hallId" ${key} not null references halls, label text not null, "minSeats" integer not null,
		"maxSeats" integer not null, shape text not null, x ${float} not null, y ${float} not null,
		w ${float} not null, h ${float} not null, combinable integer not null, active integer not null)`,
	`create index tables_of_venue on tables ("venueId")`,

	`create table guests (
		seq ${sequence}, id ${key} not null unique, "venueId" ${key} not null references venues, name text,
		birthday text, "listStatus" text not null, "listReason" text, "adConsent" integer not null,
		"searchKey" ${key} not null, "createdAt" bigint not null)`,
	`create index guests_by_name on guests ("venueId", "searchKey", id)`,
	`create table "guestPhones" (
		"venueId" ${key} not null references venues, phone text not null,
		"guestId" ${key} not null references guests (id) on delete cascade, position integer not null,
		primary key ("venueId", phone))`,
	`create index phones_of_guest on "guestPhones" ("guestId", position, phone)`,
	`create table tags (
		id ${key} primary key, "venueId" ${key} not null references venues, name text not null, color text not null)`,
	`create table "guestTags" (
		"guestId" ${key} not null references guests (id) on delete cascade,
		"tagId" ${key} not null references tags on delete cascade, primary key ("guestId", "tagId"))`,
	`create index guests_with_tag on "guestTags" ("tagId")`,
	`create table "guestNotes" (
		id ${key} primary key, "guestId" ${key} not null references guests (id) on delete cascade,
		kind text not null, text text not null, "staffId" ${key} references staff, "createdAt" bigint not null)`,
	`create index notes_of_guest on "guestNotes" ("guestId")`,

	`create table partners (
		id ${key} primary key, "venueId" ${key} not null references venues, name text not null, contact text,
		"commissionNote" text, archived integer not null)`,
	`create table "partnerPhones" (
		"venueId" ${key} not null references venues, phone text not null,
		"partnerId" ${key} not null references partners, position integer not null, primary key ("venueId", phone))`,
	`create table "partnerFiles" (
		seq ${sequence}, "partnerId" ${key} not null references partners, "fromDate" text not null,
		"toDate" text not null, format text not null, at bigint not null,
		"staffId" ${key} not null references staff, snapshot text not null)`,
	`create index files_of_period on "partnerFiles" ("partnerId", "fromDate", "toDate")`,

	`create table reservations (
		seq ${sequence}, id ${key} not null unique, "venueId" ${key} not null references venues,
		"guestId" ${key} references guests (id), "guestName" text, phone text, "contactPhone" text,
		"guestDeleted" integer not null, "partySize" integer not null, "arrivedSize" integer,
		"startAt" bigint not null, "endAt" bigint not null, "serviceDate" ${key} not null,
		"tableIds" text not null, source text not null, "partnerId" ${key} references partners,
		"partnerRef" text, status text not null, note text, wishes text,
		"heldFromCard" integer not null, "adConsent" integer not null,
		"seenAt" bigint, "seatedAt" bigint, "closedAt" bigint, "createdBy" ${key} references staff,
		"createdAt" bigint not null, "updatedAt" bigint not null, version integer not null,
		"requestHash" text, "searchKey" text not null,
		check ("endAt" - "startAt" between 900000 and 28800000),
		check ((source = 'partner') = ("partnerId" is not null)))`,
	`create index reservations_by_day on reservations ("venueId", "serviceDate", "startAt", id)`,
	`create index reservations_of_guest on reservations ("guestId", status) where "guestId" is not null`,
	`create index reservations_of_partner on reservations ("partnerId", "serviceDate") where "partnerId" is not null`,
	`create index reservations_last_sent on reservations ("partnerId", "createdAt") where "partnerId" is not null`,
	`create index reservations_by_reference on reservations ("partnerId", lower("partnerRef"))
		where "partnerRef" is not null`,
	`create index reservations_active on reservations ("venueId", "startAt")
		where status in ('pending', 'confirmed', 'seated')`,
	`create index reservations_seated on reservations ("venueId", "endAt") where status = 'seated'`,
	`create index reservations_unseen on reservations ("venueId", "startAt")
		where "createdBy" is null and "seenAt" is null`,
	`create table holds (
		"tableId" ${key} not null references tables, "startAt" bigint not null, "endAt" bigint not null,
		"reservationId" ${key} not null, primary key ("tableId", "startAt", "reservationId"))`,

	`create table "waitEntries" (
		id ${key} primary key, "venueId" ${key} not null references venues, "guestName" text, phone text,
		"partySize" integer not null, "wantedAt" bigint, source text not null,
		"partnerId" ${key} references partners, "addedAt" bigint not null, "serviceDate" text not null,
		state text not null, "reservationId" ${key} references reservations (id))`,
	`create index wait_entries_by_day on "waitEntries" ("venueId", "serviceDate")`,
	`create table calls (
		id ${key} primary key, "venueId" ${key} not null references venues, "externalId" text not null,
		direction text, "fromNumber" text, "toNumber" text, "reportedStartAt" bigint, "durationSec" integer,
		"recordingUrl" text, "firstHeardAt" bigint not null, "startedAt" bigint not null,
		"serviceDate" ${key} not null, phone text, "staffId" ${key} references staff,
		"guestDeleted" integer not null, unique ("venueId", "externalId"))`,
	`create index calls_by_day on calls ("venueId", "serviceDate", "startedAt")`,
	`create index calls_just_heard on calls ("venueId", "firstHeardAt")`,
	`create index calls_of_phone on calls ("venueId", phone)`,
	`create table activity (
		seq ${sequence}, id ${key} not null, "venueId" ${key} not null references venues,
		"staffId" ${key} references staff, action text not null, entity text not null,
		"entityId" ${key} not null, at bigint not null, "serviceDate" ${key} not null, changes text not null)`,
	`create index activity_by_day on activity ("venueId", "serviceDate", seq)`,
	`create index activity_of_staff on activity ("staffId", "serviceDate", seq)`,
	`create index activity_of_entity on activity ("entityId")`,
];

// Triggers keep one hold per table of each active reservation, whoever writes the row.
const releaseHolds = (tableIds) => `delete from holds
	where "tableId" in (select value from ${tableIds}(old."tableIds"))
	and "startAt" = old."startAt" and "reservationId" = old.id`;
const takeHolds = (tableIds) => `insert into holds ("tableId", "startAt", "endAt", "reservationId")
	select value, new."startAt", new."endAt", new.id from ${tableIds}(new."tableIds")
	where new.status in ('pending', 'confirmed', 'seated')`;
const HOLD_COLUMNS = `"startAt", "endAt", "tableIds", status`;

// No visit is longer than 480 minutes, which bounds the scan.
const sqliteOverlapGuard = (event) => `create trigger holds_guard_${event} before ${event} on holds
	when exists (select 1 from holds where "tableId" = new."tableId"
		and "startAt" > new."startAt" - 28800000 and "startAt" < new."endAt" and "endAt" > new."startAt"
		and "reservationId" <> new."reservationId")
	begin select raise(abort, 'holds_never_overlap'); end`;

function sqliteSearch(table) {
	const index = `${table}_search`;
	// With two spaces added, every letter starts a trigram, so a one-letter term can be looked up too.
	const padded = (row) => `${row}."searchKey" || '  '`;
	const add = `insert into ${index} (rowid, "searchKey") values (new.seq, ${padded("new")})`;
	const remove = `insert into ${index} (${index}, rowid, "searchKey") values ('delete', old.seq, ${padded("old")})`;
	return [
		`create view ${index}_text as select seq, ${padded(table)} as "searchKey" from ${table}`,
		`create virtual table ${index} using fts5 ("searchKey", content = '${index}_text', content_rowid = 'seq',
			columnsize = 0, tokenize = 'trigram case_sensitive 1')`,
		`create virtual table ${table}_trigrams using fts5vocab (${index}, instance)`,
		`insert into ${index} (${index}, rank) values ('secure-delete', 1)`,
		`create trigger ${index}_insert after insert on ${table} begin ${add}; end`,
		`create trigger ${index}_delete after delete on ${table} begin ${remove}; end`,
		`create trigger ${index}_update after update of "searchKey" on ${table}
			when old."searchKey" <> new."searchKey" begin ${remove}; ${add}; end`,
	];
}

const SQLITE = [
	...tables({ key: "text", sequence: "integer primary key", float: "real" }),
	sqliteOverlapGuard("insert"),
	sqliteOverlapGuard("update"),
	`create trigger holds_take after insert on reservations begin ${takeHolds("json_each")}; end`,
	`create trigger holds_retake after update of ${HOLD_COLUMNS} on reservations
		begin ${releaseHolds("json_each")}; ${takeHolds("json_each")}; end`,
	...sqliteSearch("guests"),
	...sqliteSearch("reservations"),
];

const POSTGRES = [
	"create extension if not exists btree_gist",
	"create extension if not exists pg_trgm",
	...tables({ key: `text collate "C"`, sequence: "bigserial primary key", float: "double precision" }),
	`alter table holds add constraint holds_never_overlap
		exclude using gist ("tableId" with =, int8range("startAt", "endAt") with &&)`,
	`create function ids_in(list text) returns table (value text) language sql immutable
		as $$ select json_array_elements_text(list::json) $$`,
	`create function keep_holds() returns trigger language plpgsql as $$ begin
		if tg_op = 'UPDATE' then ${releaseHolds("ids_in")}; end if;
		${takeHolds("ids_in")};
		return null;
	end $$`,
	`create trigger holds_keep after insert or update of ${HOLD_COLUMNS} on reservations
		for each row execute function keep_holds()`,
	`create index guests_search on guests using gin ("searchKey" gin_trgm_ops)`,
	`create index reservations_search on reservations using gin ("searchKey" gin_trgm_ops)`,
];

export async function up(db) {
	for (const statement of isSqlite(db) ? SQLITE : POSTGRES) await sql.raw(statement).execute(db);
}
