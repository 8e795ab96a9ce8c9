import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { sql } from "kysely";
import { connect } from "../../db/connect.js";
import { storageProblem } from "../../db/failures.js";
import { migrate, MIGRATIONS } from "../../db/migrate.js";
import { readSettings } from "../../settings.js";
import {
	assertBookIsSound,
	at,
	atEnd,
	bookingNumber,
	openDatabase,
	startProcess,
} from "../durability/support.js";
import { ok, openVenue } from "../support/client.js";
import { refused } from "../support/expect.js";
import { createDatabase } from "../support/postgresCluster.js";
import { startRelay } from "./relay.js";

const PROMISED_MS = 15_000;
const STATS = "/stats?from=2040-01-01&to=2040-01-31";
const LONGER_THAN_ANY_LIMIT = sql`select pg_sleep(16)`;
const MORE_THAN_THE_POOL = 25;

const inTime = (pending) =>
	Promise.race([pending, sleep(PROMISED_MS, null, { ref: false }).then(() => assert.fail("It hangs"))]);

const many = (make) => Array.from({ length: MORE_THAN_THE_POOL }, (_, number) => make(number));

async function newDatabase(t) {
	const { url, drop } = await createDatabase(process.env.TEST_DATABASE_URL);
	atEnd(t, drop);
	const relay = await startRelay(t, url);
	return { relay, direct: { DATABASE_URL: url }, relayed: { DATABASE_URL: relay.url } };
}

async function venueBehindRelay(t) {
	const database = await newDatabase(t);
	const server = await startProcess(t, database.relayed);
	return { ...database, server, ...(await openVenue(server)) };
}

async function reportConnection(t, env) {
	const db = await connect({ ...readSettings(env).database, readonly: true });
	atEnd(t, () => void db.destroy());
	return db;
}

async function untilHealthy(client) {
	while ((await client.get("/health")).status !== 200) await sleep(100);
}

// Most of each test is waiting.
describe("PostgreSQL never hangs", { concurrency: 6 }, () => {
	test("a long migration runs to its end, while a second process waits for it", async (t) => {
		const { direct } = await newDatabase(t);
		async function up(db) {
			await LONGER_THAN_ANY_LIMIT.execute(db);
			await sleep(6000);
			await sql`create table slowly_made as select 1 as one`.execute(db);
		}
		const both = [await openDatabase(t, direct), await openDatabase(t, direct)];
		await Promise.all(both.map((db) => migrate(db, { ...MIGRATIONS, "999-slow": { up } })));
		assert.deepEqual((await sql`select * from slowly_made`.execute(both[0])).rows, [{ one: 1 }]);
	});

	test("a report's long query runs to its end", async (t) => {
		const db = await reportConnection(t, (await newDatabase(t)).direct);
		assert.equal((await LONGER_THAN_ANY_LIMIT.execute(db)).rows.length, 1);
	});

	test("a silent database gives every request a 503, and work goes on when it is back", async (t) => {
		const { relay, direct, manager, tables } = await venueBehindRelay(t);
		await ok(manager.get(STATS));
		const bookings = many((number) => bookingNumber(number, tables));
		const silenced = relay.after('update "venues"', relay.silence);
		const writes = bookings.map((booking) => manager.post("/reservations", booking));
		await silenced;
		const reads = ["/health", "/tables", STATS].map((url) => manager.get(url));
		await inTime(Promise.all([...writes, ...reads].map((reply) => refused(reply, 503, "unavailable"))));

		relay.mend();
		await inTime(untilHealthy(manager));
		for (const booking of bookings) await ok(manager.post("/reservations", booking));
		const ids = bookings.map(({ id }) => id);
		await assertBookIsSound(await openDatabase(t, direct), ids);
	});

	test("reports running or queued when the database goes silent get a 503", async (t) => {
		const { relay, direct, manager } = await venueBehindRelay(t);
		const db = await openDatabase(t, direct);
		await Promise.all([ok(manager.get(STATS)), ok(manager.get(STATS))]);
		const reports = await db.transaction().execute(async (holder) => {
			await sql`lock table reservations`.execute(holder);
			const waiting = many(() => manager.get(STATS));
			await sleep(1000);
			relay.silence();
			return waiting;
		});
		await inTime(Promise.all(reports.map((reply) => refused(reply, 503, "unavailable"))));
	});

	test("a process frozen inside a write holds up neither reads, bookings nor a start", async (t) => {
		const { relay, direct, server, manager, tables } = await venueBehindRelay(t);
		const other = at(await startProcess(t, direct), manager);
		const frozen = relay.after('insert into "reservations"', () => server.child.kill("SIGSTOP"));
		const interrupted = bookingNumber(100, tables);
		const lateReply = manager.post("/reservations", interrupted);
		lateReply.catch(() => {});
		await frozen;

		const writes = many((number) => other.post("/reservations", bookingNumber(number, tables)));
		const reads = ["/health", "/tables", STATS].map((url) => ok(other.get(url)));
		const [replies] = await inTime(Promise.all([Promise.all(writes), startProcess(t, direct), ...reads]));
		for (const { status } of replies) assert.ok([201, 503].includes(status), `Got ${status}`);
		const saved = replies.filter(({ status }) => status === 201).map(({ body }) => body.id);
		assert.notEqual(saved.length, 0);

		server.child.kill("SIGCONT");
		await refused(inTime(lateReply), 503, "unavailable");
		const db = await openDatabase(t, direct);
		assert.equal((await assertBookIsSound(db, saved)).length, saved.length);
		await ok(manager.post("/reservations", interrupted));
	});

	test("a lock that is never let go gives queued writers a 503, and leaves reads working", async (t) => {
		const { direct, manager, tables } = await venueBehindRelay(t);
		const holder = await reportConnection(t, direct);
		await holder.transaction().execute(async (db) => {
			await sql`select 1 from venues for update`.execute(db);
			const writes = many((number) => manager.post("/reservations", bookingNumber(number, tables)));
			const refusals = inTime(Promise.all(writes.map((reply) => refused(reply, 503, "unavailable"))));
			await Promise.all([refusals, sleep(500).then(() => ok(manager.get("/health")))]);
		});
		await ok(manager.post("/reservations", bookingNumber(0, tables)));
	});

	test("a write that timed out is not committed by the next one", async (t) => {
		const { relay, direct, manager, tables } = await venueBehindRelay(t);
		relay.loseAnswerTo('insert into "reservations"');
		await refused(inTime(manager.post("/reservations", bookingNumber(0, tables))), 503, "unavailable");
		const { id } = await ok(inTime(manager.post("/reservations", bookingNumber(1, tables))));
		assert.equal((await assertBookIsSound(await openDatabase(t, direct), [id])).length, 1);
	});

	for (const [how, lose] of Object.entries({
		silence: (relay) => relay.loseAnswerTo("commit"),
		"a dropped connection": (relay) => relay.after("commit", ({ near }) => near.destroy()),
	})) {
		test(`a commit whose answer is lost to ${how} says that it may be saved, and a retry saves once`, async (t) => {
			const { relay, direct, manager, tables } = await venueBehindRelay(t);
			const booking = bookingNumber(0, tables);
			lose(relay);
			const { message } = await refused(inTime(manager.post("/reservations", booking)), 503, "unavailable");
			assert.match(message, /may have been saved/);
			await ok(manager.post("/reservations", booking));
			assert.equal((await assertBookIsSound(await openDatabase(t, direct), [booking.id])).length, 1);
		});
	}

	test("a report whose own connection dies is given up, though the database answers others", async (t) => {
		const { relay, relayed } = await newDatabase(t);
		const db = await reportConnection(t, relayed);
		relay.loseAnswerTo("select 42");
		await assert.rejects(inTime(sql`select 42`.execute(db)), (error) => Boolean(storageProblem(error)));
		await sleep(1500);
		assert.deepEqual((await sql`select 1 as one`.execute(db)).rows, [{ one: 1 }]);
	});

	test("a server stops cleanly while its database is silent", async (t) => {
		const { relay, server, manager, tables } = await venueBehindRelay(t);
		await ok(manager.get(STATS));
		const silenced = relay.after('update "venues"', relay.silence);
		const reply = refused(manager.post("/reservations", bookingNumber(0, tables)), 503, "unavailable");
		await silenced;
		const [code] = await inTime(Promise.all([server.stop(), reply]));
		assert.equal(code, 0);
	});

	test("a start that meets silence ends with the reason", async (t) => {
		const { relay, relayed } = await newDatabase(t);
		const silenced = relay.after("pg_advisory_lock", relay.silence);
		const start = assert.rejects(startProcess(t, relayed), /database is not answering/);
		await silenced;
		await inTime(start);
		await assert.rejects(inTime(startProcess(t, relayed)), /database is not answering/);
	});
});
