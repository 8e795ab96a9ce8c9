import closeWithGrace from "close-with-grace";
import { buildApp } from "./app.js";
import { createBackups } from "./backups/automatic.js";
import { openBook } from "./backups/openBook.js";
import { finishPurges } from "./db/purge.js";

const SHUTDOWN_GRACE_MS = 30_000;

// Browsers keep connections open, used or not, and `close` would wait for each to time out.
function trackRequests(server) {
	let inFlight = 0;
	let isStopping = false;
	const hangUpIfDone = () => isStopping && inFlight === 0 && server.closeAllConnections();
	server.on("request", (request, response) => {
		inFlight++;
		response.once("close", () => {
			inFlight--;
			hangUpIfDone();
		});
	});
	server.on("connection", hangUpIfDone);
	return {
		hangUpWhenDone() {
			isStopping = true;
			hangUpIfDone();
		},
	};
}

/** Migrates, listens, and on a signal finishes the requests in flight. Returns the address. */
export async function serve(settings, { prepare } = {}) {
	const db = await openBook(settings);
	await finishPurges(db);
	await prepare?.(db);
	const backups = createBackups({ db, settings });
	// Requests are not logged: their addresses hold guests' names and phones.
	const app = await buildApp({ db, settings, backups, logger: { level: "warn", stream: process.stderr } });
	const requests = trackRequests(app.server);
	await app.listen({ port: settings.port, host: settings.host });
	backups.start();

	closeWithGrace({ delay: SHUTDOWN_GRACE_MS }, async ({ err }) => {
		if (err) console.error(err);
		requests.hangUpWhenDone();
		await app.close();
		await backups.stop();
		await db.destroy();
	});
	return app.listeningOrigin;
}
