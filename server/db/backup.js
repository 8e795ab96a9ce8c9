import { execFile } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { promisify } from "node:util";
import { sql } from "kysely";
import { connect } from "./connect.js";
import { makePrivateFolder } from "./privateFolder.js";

// `backup()` restarts on every write and may never finish. VACUUM INTO reads one snapshot.
async function copySqlite({ file }, target) {
	if (!fs.existsSync(file)) throw new Error(`There is no database at ${file}. Check DATA_DIR.`);
	const db = await connect({ file, readonly: true });
	try {
		await sql`vacuum into ${target}`.execute(db);
	} finally {
		await db.destroy();
	}
}

async function dumpPostgres({ url }, target) {
	// Other users of the machine can read a command line, so the password goes by environment.
	const address = new URL(url);
	const password = address.password && { PGPASSWORD: decodeURIComponent(address.password) };
	address.password = "";
	const args = ["--format=custom", "--no-owner", `--file=${target}`, `--dbname=${address}`];
	await promisify(execFile)("pg_dump", args, { env: { ...process.env, ...password } }).catch((error) => {
		throw error.code === "ENOENT"
			? new Error("pg_dump is missing. Install PostgreSQL's client tools.")
			: error;
	});
}

// A new name survives a power cut only once its folder is synced. Windows has no such call.
function syncFolder(folder) {
	if (process.platform === "win32") return;
	const descriptor = fs.openSync(folder, "r");
	fs.fsyncSync(descriptor);
	fs.closeSync(descriptor);
}

/** Writes a consistent copy into `folder` and returns its path. */
export async function backUp(location, folder) {
	const stamp = new Date().toISOString().replace(/[:.]/g, "-");
	const target = path.resolve(folder, `reservation-book-${stamp}.${location.url ? "dump" : "sqlite"}`);
	// A copy that was cut short must never look like a backup.
	const partial = `${target}.partial`;
	makePrivateFolder(folder);
	const descriptor = fs.openSync(partial, "wx", 0o600);
	try {
		await (location.url ? dumpPostgres : copySqlite)(location, partial);
		fs.fsyncSync(descriptor);
		fs.renameSync(partial, target);
		syncFolder(folder);
	} finally {
		fs.closeSync(descriptor);
		fs.rmSync(partial, { force: true });
	}
	return target;
}
