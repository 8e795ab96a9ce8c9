import { sql } from "kysely";
import { connect } from "../db/connect.js";
import { assertHoldsABook, assertRestorable, COUNTED, skipUsedRevisions } from "./contents.js";
import { parametersOf, runTool, runToolOn } from "./postgresTools.js";

export const extension = "dump";

export function describe(location) {
	const { database, host, port } = parametersOf(location);
	return `PostgreSQL database ${database} at ${host}:${port}`;
}

/** Unpacks every row, which is the one check that a dump allows. */
async function checkedContents(dump) {
	const counts = {};
	const migrations = [];
	let table = null;
	function onLine(line) {
		if (!table) {
			table = /^COPY \S+\.(\S+) /.exec(line)?.[1];
			if (Object.hasOwn(COUNTED, table)) counts[table] = 0;
		} else if (line === "\\.") table = null;
		else if (table === "kysely_migration") migrations.push(line.split("\t")[0]);
		else if (Object.hasOwn(counts, table)) counts[table]++;
	}
	await runTool("pg_restore", ["--data-only", "--file=-", dump], { onLine }).catch((error) => {
		throw new Error(`${dump} cannot be read as a PostgreSQL dump: ${error.message}`);
	});
	return { counts, migrations };
}

export async function copy(location, target) {
	await runToolOn(location, "pg_dump", ["--format=custom", "--no-owner", `--file=${target}`]);
	const contents = await checkedContents(target);
	assertHoldsABook(contents, describe(location));
	return contents;
}

/** Only into an empty database, so the old data stays where it is and no server can be using this one. */
export async function restore(location, backup) {
	const contents = await checkedContents(backup);
	assertRestorable(contents, backup);
	const db = await connect(location);
	try {
		const { rows } = await sql`select 1 from pg_tables where schemaname = current_schema()`.execute(db);
		if (rows.length > 0) {
			throw new Error(
				`${describe(location)} is not empty, and stays as it is. ` +
					"Stop the server, create an empty database, put it in DATABASE_URL, then restore.",
			);
		}
		await runToolOn(location, "pg_restore", [
			"--no-owner",
			"--no-privileges",
			"--single-transaction",
			backup,
		]);
		await sql.raw(skipUsedRevisions()).execute(db);
	} finally {
		await db.destroy();
	}
	return { counts: contents.counts };
}
