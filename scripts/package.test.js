// Installs the packed file outside the checkout, as an operator would. It needs the npm registry.
import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import {
	assertBookIsSound,
	bookingNumber,
	newFolder,
	onSqlite,
	openDatabase,
	runBackup,
	runCommand,
	startProcess,
} from "../server/test/durability/support.js";
import { ok, openVenue } from "../server/test/support/client.js";
import { readPdf } from "../server/test/support/files.js";

const ROOT = fileURLToPath(new URL("..", import.meta.url));

const npm = async (cwd, ...args) => (await promisify(execFile)("npm", args, { cwd })).stdout.trim();

async function pack(folder) {
	const printed = await npm(ROOT, "pack", "--silent", "--pack-destination", folder);
	return path.join(folder, printed.split("\n").at(-1));
}

test("the installed command serves the API and the web app, makes a PDF and restores a backup", async (t) => {
	const folder = newFolder(t);
	const manifest = { private: true, allowScripts: { "better-sqlite3": true } };
	fs.writeFileSync(path.join(folder, "package.json"), JSON.stringify(manifest));
	// Set PACKAGE to try another source, such as a git URL.
	await npm(folder, "install", "--no-audit", "--no-fund", process.env.PACKAGE || (await pack(folder)));
	const command = [path.join(folder, "node_modules/.bin/reservation-book")];

	const env = onSqlite(t);
	const server = await startProcess(t, env, { command, cwd: folder });
	const { manager, tables, venue } = await openVenue(server);
	const booking = await ok(manager.post("/reservations", bookingNumber(0, tables)));

	const [, script] = /<script[^>]* src="(\/app\/[^"]+)"/.exec(await ok(manager.get("/app")));
	assert.match((await manager.get(script)).headers["content-type"], /javascript/);
	await ok(manager.patch("/venue", { onlineEnabled: true }));
	assert.match(await ok(manager.get(`/book/${venue.slug}`)), /Test Kitchen/);
	const report = await manager.get("/reports?type=venue&format=pdf&from=2040-01-01&to=2040-01-31");
	assert.match(await readPdf(report.bytes), /Guest 0/);

	const restored = { DATA_DIR: newFolder(t) };
	await runCommand(restored, ["restore", await runBackup(env, newFolder(t), command)], command);
	await assertBookIsSound(await openDatabase(t, restored), [booking.id]);
	assert.equal(await server.stop(), 0);
});
