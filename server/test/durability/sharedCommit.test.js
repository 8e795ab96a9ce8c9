import assert from "node:assert/strict";
import { test } from "node:test";
import { sql } from "kysely";
import { inSharedCommit } from "../../db/sharedCommit.js";
import { onSqlite, openDatabase } from "./support.js";

async function writeTogether(t, works) {
	const db = await openDatabase(t, onSqlite(t));
	await sql`create table items (id integer primary key, parent references items deferrable initially deferred)`.execute(
		db,
	);
	const outcomes = await Promise.allSettled(works.map((work) => inSharedCommit(db, work)));
	const rows = await db.selectFrom("items").select("id").execute();
	return { errors: outcomes.map(({ reason }) => reason?.message), ids: rows.map(({ id }) => id) };
}

const adding =
	(id, parent = null) =>
	(db) =>
		db.insertInto("items").values({ id, parent }).execute();

test("a write that fails is undone alone", async (t) => {
	const failing = (db) => adding(2)(db).then(() => Promise.reject(new Error("No")));
	assert.deepEqual(await writeTogether(t, [adding(1), failing, adding(3)]), {
		errors: [undefined, "No", undefined],
		ids: [1, 3],
	});
});

test("when the commit fails, none of its writes is acknowledged", async (t) => {
	assert.deepEqual(await writeTogether(t, [adding(1), adding(2, 99)]), {
		errors: Array(2).fill("FOREIGN KEY constraint failed"),
		ids: [],
	});
});

test("when SQLite drops the transaction midway, none of its writes is acknowledged or kept", async (t) => {
	const dropping = (db) => sql`insert or rollback into items (id) values (1)`.execute(db);
	assert.deepEqual(await writeTogether(t, [adding(1), dropping, adding(3)]), {
		errors: Array(3).fill("UNIQUE constraint failed: items.id"),
		ids: [],
	});
});
