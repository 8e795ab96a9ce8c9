import closeWithGrace from "close-with-grace";
import { buildApp } from "./app.js";
import { connect } from "./db/connect.js";
import { migrate } from "./db/migrate.js";

const SHUTDOWN_GRACE_MS = 30_000;

/** Migrates, listens, and on a signal finishes the requests in flight. Returns the address. */
export async function serve(settings, { prepare } = {}) {
	const db = await connect(settings.database);
	await migrate(db);
	await prepare?.(db);
	// Requests are not logged: their addresses hold guests' names and phones.
	const app = await buildApp({ db, settings, logger: { level: "warn", stream: process.stderr } });
	await app.listen({ port: settings.port, host: settings.host });

	closeWithGrace({ delay: SHUTDOWN_GRACE_MS }, async ({ err }) => {
		if (err) console.error(err);
		await app.close();
		await db.destroy();
	});
	return app.listeningOrigin;
}
