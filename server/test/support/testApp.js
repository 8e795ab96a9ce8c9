// The real app without a socket, on a database of its own and a clock that the test sets.
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { after } from "node:test";
import { DateTime } from "luxon";
import { buildApp } from "../../app.js";
import { connect } from "../../db/connect.js";
import { migrate } from "../../db/migrate.js";
import { IN_MEMORY } from "../../db/sqlite.js";
import { readSettings } from "../../settings.js";
import { clientOf } from "./client.js";

/** A Thursday. */
export const TODAY = "2027-03-04";

/** "19:00" today, or "2027-03-27 19:00", on a clock in Berlin. Worked out without the rules under test. */
export function berlin(when) {
	const local = when.includes(" ") ? when.replace(" ", "T") : `${TODAY}T${when}`;
	return DateTime.fromISO(local, { zone: "Europe/Berlin" }).toUTC().toISO();
}

async function newStorage() {
	if (process.env.TEST_DATABASE_URL) {
		const { createDatabase } = await import("./postgresCluster.js");
		const { url, drop } = await createDatabase(process.env.TEST_DATABASE_URL);
		return { env: { DATABASE_URL: url }, drop };
	}
	const folder = fs.mkdtempSync(path.join(os.tmpdir(), "reservation-book-test-"));
	return { env: { DATA_DIR: folder }, drop: () => fs.rmSync(folder, { recursive: true }) };
}

/**
 * Closes itself when the file's tests are over. `env` holds settings.
 * Codes are caught unless `realMailer` is set. `beside` is another app whose database this one shares.
 */
export async function startApp({ env, realMailer = false, inMemory = false, beside } = {}) {
	const storage = beside || inMemory ? { env: beside?.storageEnv, drop() {} } : await newStorage();
	const settings = {
		...readSettings({ ...storage.env, ...env }),
		...(inMemory && { database: { file: IN_MEMORY } }),
	};
	const db = await connect(settings.database);
	await migrate(db);

	const codes = new Map();
	const server = {
		db,
		settings,
		storageEnv: storage.env,
		now: Date.parse(berlin("12:00")),
		ip: "192.0.2.1",
		errorLog: [],
		send: (request) => app.inject({ ...request, remoteAddress: server.ip }),
		codeFor: (email) => codes.get(email)?.code,
		longCodeFor: (email) => codes.get(email).longCode,
	};
	const app = await buildApp({
		db,
		settings,
		clock: () => server.now,
		logger: { level: "error", stream: { write: (line) => server.errorLog.push(line) } },
		...(!realMailer && { mailer: { sendCode: (email, code, more) => codes.set(email, { code, ...more }) } }),
	});
	server.anonymous = clientOf(server.send);
	after(async () => {
		await app.close();
		await db.destroy();
		await storage.drop();
	});
	return server;
}
