// The real server on a SQLite file and a loopback port, with a clock that a test can set.
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { buildApp } from "../../server/app.js";
import { connect } from "../../server/db/connect.js";
import { migrate } from "../../server/db/migrate.js";
import { readSettings } from "../../server/settings.js";
import { overHttp } from "../../server/test/support/client.js";
import { LAN_HOST } from "./chromium.js";

export async function startLiveServer(startTime) {
	const folder = fs.mkdtempSync(path.join(os.tmpdir(), "reservation-book-"));
	const settings = readSettings({ DATA_DIR: folder });
	const db = await connect(settings.database);
	await migrate(db);

	const codes = new Map();
	let offset = Date.parse(startTime) - Date.now();
	const clock = () => Date.now() + offset;
	let [app, port] = [null, 0];

	async function resume() {
		app = await buildApp({
			db,
			settings,
			clock,
			mailer: { sendCode: (email, code) => codes.set(email, code) },
		});
		await app.listen({ host: "127.0.0.1", port });
		({ port } = app.server.address());
	}

	async function pause() {
		const closing = app?.close();
		app?.server.closeAllConnections();
		app = null;
		await closing;
	}

	await resume();
	return {
		db,
		settings,
		clock,
		pause,
		resume,
		address: `http://${LAN_HOST}:${port}`,
		send: overHttp(`http://127.0.0.1:${port}`),
		codeFor: (email) => codes.get(email),
		setTime: (time) => (offset = Date.parse(time) - Date.now()),
		async stop() {
			await pause();
			await db.destroy();
			fs.rmSync(folder, { recursive: true });
		},
	};
}
