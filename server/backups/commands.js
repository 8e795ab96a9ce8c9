// Backup and restore on either database. Each returns the lines to print.
import fs from "node:fs";
import path from "node:path";
import { makePrivateFolder } from "../db/privateFolder.js";
import { describeCounts } from "./contents.js";
import { backupName, writeWhole } from "./folder.js";

const engineFor = (location) => (location.url ? import("./postgres.js") : import("./sqlite.js"));

/** Writes a consistent, checked copy into `folder`. */
export async function backUp(location, folder, { at = Date.now(), occasion } = {}) {
	const engine = await engineFor(location);
	const file = path.resolve(folder, backupName(at, occasion, engine.extension));
	makePrivateFolder(folder);
	const { counts } = await writeWhole(file, (partial) => engine.copy(location, partial));
	const summary = `Backup written to ${file}\nChecked: ${describeCounts(counts)}, from ${engine.describe(location)}`;
	return { file, summary };
}

export async function restore(location, named) {
	const backup = path.resolve(named);
	if (!fs.statSync(backup, { throwIfNoEntry: false })?.isFile()) {
		throw new Error(`There is no backup file at ${backup}.`);
	}
	const engine = await engineFor(location);
	const { counts, oldData } = await engine.restore(location, backup);
	const lines = [
		`Restored ${describeCounts(counts)} from ${backup} into ${engine.describe(location)}`,
		oldData && `The old data is kept in ${oldData}`,
	];
	return { summary: lines.filter(Boolean).join("\n") };
}
