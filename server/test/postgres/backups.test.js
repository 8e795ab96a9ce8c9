import assert from "node:assert/strict";
import { once } from "node:events";
import fs from "node:fs";
import net from "node:net";
import path from "node:path";
import { after, test } from "node:test";
import {
	assertBookIsSound,
	at,
	atEnd,
	bookingNumber,
	newFolder,
	openDatabase,
	runBackup,
	runCommand,
	startProcess,
} from "../durability/support.js";
import { ok, openVenue } from "../support/client.js";
import { createDatabase, postgresPrograms, startCluster } from "../support/postgresCluster.js";

const cluster = await startCluster();
after(() => cluster.stop());

const onPostgres = async () => ({
	DATABASE_URL: (await createDatabase(cluster.url)).url,
	PATH: postgresPrograms() + path.delimiter + process.env.PATH,
});

/** The cluster has no socket of its own. Returns the folder of one that leads to it. */
async function socketFolder(t, port) {
	const folder = newFolder(t);
	const relay = net.createServer((client) => {
		const database = net.connect(port, "127.0.0.1");
		for (const side of [client, database]) side.on("error", () => {});
		client.pipe(database).pipe(client);
	});
	await once(relay.listen(path.join(folder, `.s.PGSQL.${port}`)), "listening");
	atEnd(t, () => relay.close());
	return folder;
}

test("backup accepts every form of DATABASE_URL that the server does", async (t) => {
	const env = await onPostgres();
	await openVenue(await startProcess(t, env));
	const { password, port, pathname } = new URL(env.DATABASE_URL);
	const socket = await socketFolder(t, port);
	const urls = [
		`postgres://postgres:${password}@${pathname}?host=${socket}&port=${port}`,
		`postgresql://${pathname}?host=${socket}&port=${port}&user=postgres&password=${password}`,
		`postgres://postgres:${password}@${encodeURIComponent(socket)}:${port}${pathname}`,
		`${env.DATABASE_URL}?ssl=0&statement_timeout=9000&application_name=my book`,
	];
	for (const DATABASE_URL of urls) {
		const db = await openDatabase(t, { DATABASE_URL });
		assert.equal((await db.selectFrom("venues").select("id").execute()).length, 1);
		const printed = await runCommand({ ...env, DATABASE_URL }, ["backup", newFolder(t)]);
		assert.match(
			printed,
			/Checked: 1 venue, 0 bookings, 0 guests, from PostgreSQL database reservation_book_/,
		);
		assert.ok(!printed.includes(password));
	}
});

test("a dump is checked, shown to the manager, and restored only into an empty database", async (t) => {
	const BACKUP_DIR = newFolder(t);
	const [env, fresh] = [{ ...(await onPostgres()), BACKUP_DIR }, await onPostgres()];
	await assert.rejects(runBackup(env, BACKUP_DIR), /is empty/);
	assert.deepEqual(fs.readdirSync(BACKUP_DIR), []);
	const { manager, tables } = await openVenue(await startProcess(t, env));
	const { id } = await ok(manager.post("/reservations", bookingNumber(0, tables)));
	const backup = await runBackup(env, BACKUP_DIR);
	assert.ok((await ok(manager.get("/backups"))).lastAt);

	await assert.rejects(runCommand(env, ["restore", backup]), /is not empty, and stays as it is/);
	const cutOff = path.join(newFolder(t), "cut-off.dump");
	fs.writeFileSync(cutOff, fs.readFileSync(backup).subarray(0, -200));
	await assert.rejects(runCommand(fresh, ["restore", cutOff]), /cannot be read as a PostgreSQL dump/);

	assert.match(await runCommand(fresh, ["restore", backup]), /^Restored 1 venue, 1 booking, 1 guest from/);
	await assertBookIsSound(await openDatabase(t, fresh), [id]);
	await ok(at(await startProcess(t, fresh), manager).post("/reservations", bookingNumber(1, tables)));
});
