// A throwaway PostgreSQL on a free loopback port, made from the system's own programs.
import { execFile, execFileSync } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import fs from "node:fs";
import net from "node:net";
import os from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import pg from "pg";

const DEBIAN_VERSIONS = "/usr/lib/postgresql";

/** The folder that holds initdb, pg_ctl and the client programs of the same version. */
export function postgresPrograms() {
	const versions = fs.existsSync(DEBIAN_VERSIONS)
		? fs.readdirSync(DEBIAN_VERSIONS).sort((a, b) => b - a)
		: [];
	const folder = [
		...versions.map((version) => path.join(DEBIAN_VERSIONS, version, "bin")),
		...process.env.PATH.split(path.delimiter),
	].find((candidate) => fs.existsSync(path.join(candidate, "initdb")));
	if (!folder)
		throw new Error("PostgreSQL's initdb was not found. Install PostgreSQL, or put its programs on PATH.");
	return folder;
}

// PostgreSQL refuses to run as root.
function clusterOwner() {
	if (process.getuid?.() !== 0) return undefined;
	const idOf = (flag) => Number(execFileSync("id", [flag, "postgres"]));
	return { uid: idOf("-u"), gid: idOf("-g") };
}

export async function freePort() {
	const probe = net.createServer().listen(0, "127.0.0.1");
	await once(probe, "listening");
	const { port } = probe.address();
	await once(probe.close(), "close");
	return port;
}

/** `pause` stops the server and drops its connections; `resume` starts it again at the same address. */
export async function startCluster() {
	const programs = postgresPrograms();
	const owner = clusterOwner();
	const folder = fs.mkdtempSync(path.join(os.tmpdir(), "reservation-book-postgres-"));
	if (owner) fs.chownSync(folder, owner.uid, owner.gid);
	const run = (program, ...args) =>
		promisify(execFile)(path.join(programs, program), ["-D", "data", ...args], { cwd: folder, ...owner });

	const port = await freePort();
	const password = randomBytes(16).toString("hex");
	fs.writeFileSync(path.join(folder, "password"), password);
	await run(
		"initdb",
		"-U",
		"postgres",
		"-A",
		"scram-sha-256",
		"--pwfile=password",
		"-E",
		"UTF8",
		"--locale=C",
		"-N",
	);
	fs.appendFileSync(
		path.join(folder, "data", "postgresql.conf"),
		`listen_addresses = '127.0.0.1'\nport = ${port}\nunix_socket_directories = ''\n`,
	);

	const resume = () => run("pg_ctl", "-l", "log", "-w", "start");
	const pause = () => run("pg_ctl", "-m", "fast", "-w", "stop");
	await resume();
	return {
		url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
		pause,
		resume,
		async stop() {
			if (fs.existsSync(path.join(folder, "data", "postmaster.pid"))) await pause();
			fs.rmSync(folder, { recursive: true });
		},
	};
}

async function administer(adminUrl, statement) {
	const client = new pg.Client(adminUrl);
	await client.connect();
	await client.query(statement).finally(() => client.end());
}

/** An empty database of its own on the server that `adminUrl` names. */
export async function createDatabase(adminUrl) {
	const name = `reservation_book_${randomBytes(8).toString("hex")}`;
	await administer(adminUrl, `create database ${name}`);
	return {
		url: Object.assign(new URL(adminUrl), { pathname: name }).href,
		drop: () => administer(adminUrl, `drop database if exists ${name} with (force)`),
	};
}
