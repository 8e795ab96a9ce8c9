import fs from "node:fs";
import path from "node:path";

// The database, its side files and its backups.
const OUR_FILE = /^reservation-book.*\.(sqlite|dump)\b/;
const OUR_FOLDER = /^(backups|replaced-.+)$/;

function keepFromOthers(file) {
	try {
		const { mode } = fs.statSync(file);
		if (mode & 0o077) fs.chmodSync(file, mode & 0o700);
	} catch (error) {
		// The file has just gone, belongs to another user, or is on a disk that keeps no modes.
		if (!["ENOENT", "EPERM", "ENOTSUP", "EROFS"].includes(error.code)) throw error;
	}
}

/** Makes a folder that only its owner can read. One that also holds other things keeps its own mode. */
export function makePrivateFolder(folder) {
	fs.mkdirSync(folder, { recursive: true, mode: 0o700 });
	const entries = fs.readdirSync(folder, { withFileTypes: true });
	const ours = entries.filter((entry) =>
		entry.isDirectory() ? OUR_FOLDER.test(entry.name) : entry.isFile() && OUR_FILE.test(entry.name),
	);
	for (const { name } of ours.filter((entry) => entry.isFile())) keepFromOthers(path.join(folder, name));
	if (ours.length === entries.length) keepFromOthers(folder);
}
