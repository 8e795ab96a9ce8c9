import assert from "node:assert/strict";
import fs from "node:fs";
import { test } from "node:test";
import { gunzipSync } from "node:zlib";
import { sql } from "kysely";
import { clientOf, ok } from "../support/client.js";
import { assertFileIsSound, bookingNumber, fileOf, newFolder, onSqlite, startInProcess } from "./support.js";

const readFixture = (file) => gunzipSync(fs.readFileSync(new URL(`fixture/${file}.gz`, import.meta.url)));

// A later version may add fields to a reply, but must keep those that were there.
function withFieldsOf(recorded, value) {
	if (typeof recorded !== "object" || !recorded || !value) return value;
	if (Array.isArray(value)) return value.map((item, at) => withFieldsOf(recorded[at], item));
	return Object.fromEntries(
		Object.keys(recorded).map((key) => [key, withFieldsOf(recorded[key], value[key])]),
	);
}

const schemaOf = async ({ db }) =>
	(await sql`select name, sql from sqlite_master order by name`.execute(db)).rows;

// An open day with no finished booking has a turnover of 0, where the first release gave none.
const MEANT_TO_DIFFER = { "/stats?from=2040-01-01&to=2040-01-31": { turnover: 0 } };

const RELEASED_FORMATS = ["001-first-release"];

for (const format of RELEASED_FORMATS) {
	test(`a database of format ${format} opens whole`, async (t) => {
		const { now, token, replies } = JSON.parse(readFixture(`${format}.json`));
		const env = { DATA_DIR: newFolder(t) };
		fs.writeFileSync(fileOf(env), readFixture(`${format}.sqlite`));
		const server = await startInProcess(t, env, () => now);
		const manager = clientOf(server.send, token);

		const fresh = await startInProcess(t, onSqlite(t));
		assert.deepEqual(await schemaOf(server), await schemaOf(fresh), "Add a migration; never edit an old one");
		for (const [url, recorded] of Object.entries(replies)) {
			const expected = { ...recorded, ...MEANT_TO_DIFFER[url] };
			assert.deepEqual(withFieldsOf(recorded, await ok(manager.get(url))), expected, url);
		}

		const tables = Object.fromEntries(replies["/tables"].items.map(({ label, id }) => [label, id]));
		assert.equal((await manager.post("/reservations", bookingNumber(3, tables))).status, 409);
		assert.equal((await manager.post("/reservations", bookingNumber(4, tables))).status, 201);
		await assertFileIsSound(server.db);
	});
}
