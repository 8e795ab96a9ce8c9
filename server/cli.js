#!/usr/bin/env node
import { parseArgs } from "node:util";
import { isDamage, storageProblem } from "./db/failures.js";
import { readSettings } from "./settings.js";

const USAGE = `Usage: reservation-book [command]

  serve              Serve the API, the web app and the booking page (the default)
  demo               Serve a made-up venue from memory
  backup [folder]    Write a checked copy of the database into a folder: BACKUP_DIR or ./backups unless named
  restore FILE       Put a backup in place of the database, and keep the old data
  ring [--secret S] [--phone P]
                     Send one call to a running server; the demo needs neither option

Settings come from the environment: PORT, HOST, DATA_DIR, DATABASE_URL, BACKUP_DIR, SMTP_URL,
MAIL_FROM, PUBLIC_URL, TRUST_PROXY and VENUE_SIGNUP.`;

const ANY_ADDRESS = ["0.0.0.0", "::"];

async function start(settings, options) {
	const { serve } = await import("./serve.js");
	console.log(`Reservation Book is ready at ${await serve(settings, options)}`);
	if (!settings.smtpUrl) console.log("No mail server is set, so sign-in codes appear here.");
}

const COMMANDS = {
	serve: (settings) => start(settings),

	async demo(settings) {
		const [{ IN_MEMORY }, { fillDemo }, { STAFF }] = await Promise.all([
			import("./db/sqlite.js"),
			import("./demo/fill.js"),
			import("./demo/madeUp.js"),
		]);
		console.log("Filling a made-up venue. It is kept in memory, and lost when you stop.");
		const inMemory = {
			...settings,
			database: { file: IN_MEMORY },
			backups: { isAutomatic: false },
			smtpUrl: undefined,
		};
		await start(inMemory, { prepare: (db) => fillDemo({ db, settings: inMemory, now: Date.now() }) });
		console.log(`Manager: ${STAFF.manager.email}\nHostess: ${STAFF.hostess.email}`);
	},

	async backup(settings, { path = settings.backups.commandFolder }) {
		const { backUp } = await import("./backups/commands.js");
		console.log((await backUp(settings.database, path)).summary);
	},

	async restore(settings, { path }) {
		if (!path) throw new Error(`Name the backup to restore.\n\n${USAGE}`);
		const { restore } = await import("./backups/commands.js");
		console.log((await restore(settings.database, path)).summary);
	},

	async ring({ host, port }, options) {
		const [{ ring }, { LINE_SECRET, REGULAR_PHONE }] = await Promise.all([
			import("./calls/ring.js"),
			import("./demo/madeUp.js"),
		]);
		const reachable = ANY_ADDRESS.includes(host) ? "localhost" : host;
		const address = `http://${reachable.includes(":") ? `[${reachable}]` : reachable}:${port}`;
		await ring({ address, secret: LINE_SECRET, phone: REGULAR_PHONE, ...options });
	},
};

function explain(error) {
	if (error.code === "EADDRINUSE") return `Port ${error.port} is in use. Set PORT to another.`;
	if (isDamage(error) && !error.isOfSource) return storageProblem(error);
	return error.message || error.code;
}

try {
	const { values, positionals } = parseArgs({
		allowPositionals: true,
		options: { help: { type: "boolean", short: "h" }, secret: { type: "string" }, phone: { type: "string" } },
	});
	const [command = "serve", path] = positionals;
	if (values.help) console.log(USAGE);
	else if (!Object.hasOwn(COMMANDS, command))
		throw new Error(`There is no command "${command}".\n\n${USAGE}`);
	else await COMMANDS[command](readSettings(process.env), { ...values, path });
} catch (error) {
	console.error(explain(error));
	process.exit(1);
}
