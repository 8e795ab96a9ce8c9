import assert from "node:assert/strict";
import fs from "node:fs";
import { test } from "node:test";
import { clientOf, ok } from "../support/client.js";
import { withFieldsOf } from "./fixture/saved.js";
import {
	assertFileIsSound,
	bookingNumber,
	fileOf,
	newFolder,
	readFixture,
	startInProcess,
} from "./support.js";

// An open day with no finished booking has a turnover of 0, where the first release gave none.
const MEANT_TO_DIFFER = { "/stats?from=2040-01-01&to=2040-01-31": { turnover: 0 } };

test("the sample that the first release shipped opens whole", async (t) => {
	const { now, token, replies } = JSON.parse(readFixture("001-first-release.json"));
	const env = { DATA_DIR: newFolder(t) };
	fs.writeFileSync(fileOf(env), readFixture("001-first-release.sqlite"));
	const server = await startInProcess(t, env, () => now);
	const manager = clientOf(server.send, token);

	for (const [url, recorded] of Object.entries(replies)) {
		const expected = { ...recorded, ...MEANT_TO_DIFFER[url] };
		assert.deepEqual(withFieldsOf(recorded, await ok(manager.get(url))), expected, url);
	}

	const tables = Object.fromEntries(replies["/tables"].items.map(({ label, id }) => [label, id]));
	assert.equal((await manager.post("/reservations", bookingNumber(3, tables))).status, 409);
	assert.equal((await manager.post("/reservations", bookingNumber(4, tables))).status, 201);
	await assertFileIsSound(server.db);
});
