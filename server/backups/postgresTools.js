// Runs pg_dump and pg_restore against the database that the server would reach.
import { spawn } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { createInterface } from "node:readline";
import { text } from "node:stream/consumers";
import tls from "node:tls";
import pg from "pg";

/** pg reads URLs that PostgreSQL's own tools refuse, so they are given its reading and never the URL. */
export const parametersOf = ({ url }) => new pg.Client({ connectionString: url }).connectionParameters;

function trustedByNode() {
	const extra = process.env.NODE_EXTRA_CA_CERTS;
	return [...tls.rootCertificates, extra ? fs.readFileSync(extra, "utf8") : ""].join("\n");
}

function tlsEnvironment(ssl, folder) {
	if (!ssl) return { PGSSLMODE: "disable" };
	function saved(name, pem) {
		if (!pem) return undefined;
		fs.writeFileSync(path.join(folder, name), pem, { mode: 0o600 });
		return path.join(folder, name);
	}
	const identity = { PGSSLCERT: saved("cert", ssl.cert), PGSSLKEY: saved("key", ssl.key) };
	if (ssl.rejectUnauthorized === false) return { ...identity, PGSSLMODE: "require" };
	return {
		...identity,
		PGSSLMODE: ssl.checkServerIdentity ? "verify-ca" : "verify-full",
		PGSSLROOTCERT: saved("roots", ssl.ca ?? trustedByNode()),
	};
}

export async function runTool(program, args, { env, onLine = () => {} } = {}) {
	const child = spawn(program, args, { env: { ...process.env, ...env }, stdio: ["ignore", "pipe", "pipe"] });
	createInterface({ input: child.stdout }).on("line", onLine);
	const [[code], complaint] = await Promise.all([once(child, "close"), text(child.stderr)]).catch((error) => {
		throw error.code === "ENOENT"
			? new Error(`${program} is missing. Install PostgreSQL's client tools.`)
			: error;
	});
	if (code !== 0) throw new Error(complaint.trim() || `${program} was stopped.`);
}

/** Other users of the machine can read a command line, so the connection goes by environment. */
export async function runToolOn(location, program, args) {
	const { host, port, user, password, database, options, ssl } = parametersOf(location);
	const folder = fs.mkdtempSync(path.join(os.tmpdir(), "reservation-book-"));
	try {
		const env = {
			PGHOST: host,
			PGPORT: port,
			PGUSER: user,
			PGPASSWORD: password ?? undefined,
			PGDATABASE: database,
			PGOPTIONS: options,
			PGCONNECT_TIMEOUT: 10,
			...tlsEnvironment(ssl, folder),
		};
		await runTool(program, ["--no-password", "--dbname=postgresql://", ...args], { env });
	} finally {
		fs.rmSync(folder, { recursive: true });
	}
}
