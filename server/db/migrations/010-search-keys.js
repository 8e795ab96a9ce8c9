// Search keys lose their spaces and gain written-out umlauts. Bookings and cards learn which came from which.
// The keys are made by today's rules from columns named here, so a later change of the rules is safe.
import { searchKey, shortSearchKey } from "@reservation-book/rules";
import { sql } from "kysely";
import { isSqlite } from "../connect.js";

const BATCH = 5000;

const IS_ACTIVE = `reservations.status in ('pending', 'confirmed', 'seated')`;

const ORIGINS = [
	`alter table reservations add column "nameFromCard" integer not null default 0`,
	`alter table guests add column "firstBookingId" text`,
	`update reservations set "nameFromCard" = 1 where ${IS_ACTIVE} and "createdBy" is not null and exists (
		select 1 from guests where guests.id = "guestId" and name = "guestName"
		and guests."createdAt" < reservations."createdAt")`,
	`update guests set "firstBookingId" = reservations.id from reservations
		where "guestId" = guests.id and ${IS_ACTIVE} and reservations."createdAt" <= guests."createdAt"`,
];

const run = (db, statement) => sql.raw(statement).execute(db);

/** Building a trigram index anew is many times quicker than changing it row by row. */
async function withoutIndex(db, table, work) {
	const index = `${table}_search`;
	if (!isSqlite(db)) {
		await run(db, `drop index ${index}`);
		await work();
		return run(db, `create index ${index} on ${table} using gin ("searchKey" gin_trgm_ops)`);
	}
	const { rows } = await run(db, `select sql from sqlite_schema where name = '${index}_update'`);
	await run(db, `drop trigger ${index}_update`);
	await work();
	await run(db, `insert into ${index} (${index}) values ('rebuild')`);
	// Otherwise the next thousands of bookings would merge its pieces.
	await run(db, `insert into ${index} (${index}) values ('optimize')`);
	return run(db, rows[0].sql);
}

async function rewriteKeys(db, table, columns, keyOf) {
	for (let last = 0; ;) {
		const batch = db.selectFrom(table).select(["seq", ...columns]);
		const rows = await batch.where("seq", ">", last).orderBy("seq").limit(BATCH).execute();
		if (rows.length === 0) return;
		const keys = JSON.stringify(Object.fromEntries(rows.map((row) => [row.seq, keyOf(row)])));
		const pairs = isSqlite(db) ? sql`json_each(${keys})` : sql`json_each_text(${keys}::json)`;
		await sql`update ${sql.table(table)} set "searchKey" = made.value from ${pairs} as made
			where seq = cast(made.key as bigint) and seq > ${last} and seq <= ${rows.at(-1).seq}
			and "searchKey" <> made.value`.execute(db);
		last = rows.at(-1).seq;
	}
}

const CARD_PHONES = sql`(select string_agg(phone, ',' order by position) from "guestPhones" where "guestId" = guests.id)`;

const cardKey = ({ name, phones }) => searchKey([name ?? "~"], phones?.split(",") ?? []);

// A regular's bookings share one key, and reading a phone is the slow part.
function bookingKeys() {
	const made = new Map();
	return ({ guestName, partnerRef, phone, contactPhone }) => {
		const parts = [
			[guestName, partnerRef],
			[phone, contactPhone],
		];
		const same = JSON.stringify(parts);
		if (!made.has(same)) made.set(same, shortSearchKey(...parts));
		return made.get(same);
	};
}

export async function up(db) {
	for (const statement of ORIGINS) await run(db, statement);
	await withoutIndex(db, "guests", () =>
		rewriteKeys(db, "guests", ["name", CARD_PHONES.as("phones")], cardKey),
	);
	await withoutIndex(db, "reservations", () =>
		rewriteKeys(db, "reservations", ["guestName", "partnerRef", "phone", "contactPhone"], bookingKeys()),
	);
}
