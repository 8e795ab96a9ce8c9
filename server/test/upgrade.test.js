// Books that earlier releases wrote, and the requests that they answered, on today's server.
import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { fileURLToPath } from "node:url";
import { sql } from "kysely";
import { isSqlite } from "../db/connect.js";
import { MIGRATIONS } from "../db/migrate.js";
import { emptyStorage, newIdBlanker, recordOf, storageOf, withFieldsOf } from "./durability/fixture/saved.js";
import { assertFileIsSound, fileOf, openDatabase, runCommand, startInProcess } from "./durability/support.js";
import { clientOf, ok } from "./support/client.js";
import { dumpDatabase } from "./support/dump.js";
import { refused } from "./support/expect.js";
import { postgresPrograms } from "./support/postgresCluster.js";
import { berlin } from "./support/testApp.js";

const FIRST = "001-first-release";
const RELEASED_FORMATS = [FIRST, "015-inbox"];

const IS_RANDOM = /^(token|secret|slug|manageUrl|key|url|path)$/;

// The changelog names each of these differences from the first release.
const withoutUnconfirmedConsent = (card) =>
	card?.name === "Una Unconfirmed" && card.adConsent
		? { ...card, adConsent: typeof card.adConsent === "number" ? 0 : false }
		: card;
const withColumns = (csv, ...added) => csv.replace(/\r\n/g, () => `,${added.shift()}\r\n`);
const CHANGED_REPLIES = {
	"GET /stats": (body) => ({ ...body, turnover: 0 }),
	"GET /guests/export": (csv) => withColumns(csv, "lastVisitOn,email"),
	"GET /reports": (csv) => withColumns(csv, "outcome,replacedBy,billAmount,amount,currency", "open,,,,"),
	"PATCH /reservations/:id": (body, { guestId }) => ({ ...body, guestId }),
	"POST /reservations/:id/status": (body) => ({ ...body, startAt: berlin("12:00"), endAt: berlin("14:00") }),
};
// One party on one of four tables, over the four days that were open.
const TURNOVER = 1 / 4 / 4;
const readToday = (reply) =>
	JSON.parse(JSON.stringify(reply), (key, value) =>
		key === "turnover" ? TURNOVER : withoutUnconfirmedConsent(value),
	);

async function upgrade(t, format, env) {
	const record = recordOf(format);
	const server = await startInProcess(t, env ?? (await storageOf(t, format)), () => record.now);
	const [manager, hostess] = ["manager", "hostess"].map((who) => clientOf(server.send, record.tokens[who]));
	return { ...record, ...server, manager, hostess };
}

async function assertReadsAsBefore(format, { replies, manager, db }) {
	for (const [url, recorded] of Object.entries(replies)) {
		const expected = format === FIRST ? readToday(recorded) : recorded;
		assert.deepEqual(withFieldsOf(recorded, await ok(manager.get(url))), expected, url);
	}
	if (isSqlite(db)) await assertFileIsSound(db);
}

/** By table. Search keys and their indexes are made from the rest, and the searches in `replies` try them. */
async function rowsOf(db) {
	const tables = Object.keys(await dumpDatabase(db)).filter(
		(name) => !/^kysely|_search|_trigrams/.test(name),
	);
	const rows = {};
	for (const table of tables)
		rows[table] = (await db.selectFrom(table).selectAll().execute()).map(({ searchKey, ...row }) => row);
	return rows;
}

async function schemaOf({ db }) {
	const query = isSqlite(db)
		? sql`select name, sql from sqlite_master order by name`
		: sql`select concat_ws(' ', table_name, column_name, data_type, is_nullable, column_default) as part
				from information_schema.columns where table_schema = 'public'
			union select indexdef from pg_indexes where schemaname = 'public'
			union select pg_get_triggerdef(oid) from pg_trigger where not tgisinternal order by 1`;
	return (await query.execute(db)).rows;
}

test("today's format has a fixture", () =>
	assert.equal(Object.keys(MIGRATIONS).at(-1), RELEASED_FORMATS.at(-1), "Run durability/fixture/make.js"));

for (const format of RELEASED_FORMATS) {
	test(`${format}: every row keeps its values`, async (t) => {
		const env = await storageOf(t, format);
		const { signInCodes = [], ...before } = await rowsOf(await openDatabase(t, env));
		const server = await upgrade(t, format, env);
		const after = await rowsOf(server.db);

		const asText = (rows) => rows.map((row) => JSON.stringify(row)).sort();
		for (const [table, rows] of Object.entries(before)) {
			if (format === FIRST) assert.notEqual(rows.length, 0, `The fixture has no ${table}`);
			const kept = after[table].map((row) => withFieldsOf(rows[0], row));
			assert.deepEqual(asText(kept), asText(rows.map(withoutUnconfirmedConsent)), table);
		}
		const codes = after.sentCodes.map(({ codeHash }) => codeHash);
		for (const { codeHash } of signInCodes) assert.ok(codes.includes(codeHash));
		const fresh = await startInProcess(t, await emptyStorage(t));
		assert.deepEqual(await schemaOf(server), await schemaOf(fresh), "Add a migration; never edit an old one");
	});

	test(`${format}: staff stay signed in, read what they did before, and book on`, async (t) => {
		const server = await upgrade(t, format);
		await assertReadsAsBefore(format, server);

		const { guestId, phone, tableIds } = server.replies["/reservations?q=v-1"].items[0];
		const draft = { phone, partySize: 6, source: "phone", tableIds };
		const book = (time) => server.hostess.post("/reservations", { ...draft, startAt: berlin(time) });
		await refused(book("20:00"), 409, "overlap");
		assert.equal((await ok(book("21:00"))).guestId, guestId);
	});

	test(`${format}: a request to each route is answered as it was`, async (t) => {
		const { requests, send, db } = await upgrade(t, format);
		const { reservations: bookings } = await rowsOf(db);
		const blankIds = newIdBlanker([await dumpDatabase(db), requests.map(({ body }) => body)]);
		const comparable = (reply) =>
			JSON.parse(JSON.stringify(blankIds(reply)), (key, value) =>
				IS_RANDOM.test(key) ? typeof value : value,
			);

		for (const { route, token, method, url, body, reply: recorded } of requests) {
			const ask = (sent) => clientOf(send, token).request(method, url, sent);
			const change = format === FIRST && CHANGED_REPLIES[route];
			if (change)
				recorded.body = change(
					recorded.body,
					bookings.find(({ id }) => url.endsWith(id)),
				);
			if (format === FIRST && route === "PUT /tables") {
				await refused(ask(body), 422, "invalid");
				const [table] = body.items;
				for (const one of [table, recorded.body.items.find(({ id }) => id === table.id)])
					Object.assign(one, { x: 0, w: 30 });
			}
			assert.deepEqual(comparable(withFieldsOf(recorded, await ask(body))), comparable(recorded), route);
		}
	});
}

test("a number that the first release gave to a card and a partner stays with both", async (t) => {
	const { manager } = await upgrade(t, FIRST);
	const phone = "+493023125101";
	const [card] = (await ok(manager.get(`/guests?phone=${encodeURIComponent(phone)}`))).items;
	const partner = (await ok(manager.get("/partners"))).items.find(({ phones }) => phones.includes(phone));
	assert.deepEqual([card.name, partner.name], ["Carla Concierge", "Concierge Desk"]);

	const both = { phones: [phone], name: "Renamed" };
	assert.deepEqual((await ok(manager.patch(`/guests/${card.id}`, both))).phones, [phone]);
	assert.deepEqual((await ok(manager.patch(`/partners/${partner.id}`, both))).phones, [phone]);
});

const KILLED_UPGRADE = fileURLToPath(new URL("durability/fixture/killedUpgrade.js", import.meta.url));

test("a kill during the upgrade leaves the book as it was, and the next start upgrades it", async (t) => {
	const env = await storageOf(t, FIRST);
	const before = await dumpDatabase(await openDatabase(t, await storageOf(t, FIRST)));
	const PATH = env.DATABASE_URL ? postgresPrograms() + path.delimiter + process.env.PATH : process.env.PATH;

	for (const name of ["002-sign-in-codes", "010-search-keys", Object.keys(MIGRATIONS).at(-1)]) {
		const start = runCommand({ ...env, PATH }, [name], [process.execPath, KILLED_UPGRADE]);
		await assert.rejects(start, { signal: "SIGKILL" });
	}
	if (!env.DATABASE_URL) {
		assert.match(fs.readdirSync(path.join(env.DATA_DIR, "backups"))[0], /before-002/);
		assert.ok(fs.statSync(`${fileOf(env)}-wal`).size > 0, "Nothing unfinished had reached the disk");
	}
	assert.deepEqual(await dumpDatabase(await openDatabase(t, env)), before);
	await assertReadsAsBefore(FIRST, await upgrade(t, FIRST, env));
});
