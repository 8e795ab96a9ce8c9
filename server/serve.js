import closeWithGrace from "close-with-grace";
import { buildApp } from "./app.js";
import { connect } from "./db/connect.js";
import { migrate } from "./db/migrate.js";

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
	const db = await connect(settings.database);
	await migrate(db);
	await prepare?.(db);
	// Requests are not logged: their addresses hold guests' names and phones.
	const app = await buildApp({ db, settings, logger: { level: "warn", stream: process.stderr } });
	const requests = trackRequests(app.server);
	await app.listen({ port: settings.port, host: settings.host });

	closeWithGrace({ delay: SHUTDOWN_GRACE_MS }, async ({ err }) => {
		if (err) console.error(err);
		requests.hangUpWhenDone();
		await app.close();
		await db.destroy();
	});
	return app.listeningOrigin;
}
